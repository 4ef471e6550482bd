import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@rideshare/rules';
import helmet from 'helmet';

import type { Settings } from '../context';
import type { App } from './types';

/** The other origins whose pages may call the API and open sockets. */
export function allowedOrigins({ appOrigins, isSandbox }: Settings): (string | RegExp)[] {
  const developmentServer = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
  return isSandbox ? [...appOrigins, developmentServer] : appOrigins;
}

export async function applyBrowserPolicy(app: App, settings: Settings): Promise<void> {
  // Helmet's Fastify plugin would build this anew for every call.
  const setHeaders = helmet({
    // The web app's policy. The sign-in and card pages replace it with their own.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // An opener policy would cut the sign-in popup off from the app.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: settings.publicUrl?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(cors, {
    origin: allowedOrigins(settings),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'retry-after'],
    maxAge: 7200,
  });
}
