import { SECOND, SERVER_TIME_HEADER, toIso } from '@rideshare/rules';
import fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { guardRequest } from '../auth/guard';
import { authRoutes } from '../auth/routes';
import type { Context } from '../context';
import { dispatchRoutes } from '../dispatch/routes';
import { vehicleRoutes } from '../live/routes';
import { noticeRoutes } from '../notices/routes';
import { offerRoutes } from '../offers/routes';
import { paymentRoutes } from '../payments/routes';
import { riderRoutes } from '../riders/routes';
import { serviceRoutes } from '../service/routes';
import { tripRoutes } from '../trips/routes';
import { ApiError } from './api-error';
import { acceptBodies } from './bodies';
import { applyBrowserPolicy } from './browser-policy';
import { answerError } from './error-handler';
import { healthRoutes } from './health';
import { createLimits, MAX_BODY_BYTES } from './limits';
import { describeApi } from './openapi';
import { enforceShapes } from './shapes';
import type { App, Routes } from './types';
import { serveWebApp } from './web-app';

const API_ROUTES: Routes[] = [
  healthRoutes,
  authRoutes,
  riderRoutes,
  serviceRoutes,
  vehicleRoutes,
  offerRoutes,
  tripRoutes,
  paymentRoutes,
  noticeRoutes,
  dispatchRoutes,
];

export async function buildApp(context: Context, extraRoutes: Routes[] = []): Promise<App> {
  const { clock, log, settings } = context;
  const app = fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own lines hold the query string and the caller's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: (_address, hop) => hop < settings.proxyHops,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30 * SECOND,
    // A call on an open connection is still answered while the server drains.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();
  enforceShapes(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(new ApiError({ code: 'not_found' })));
  await applyBrowserPolicy(app, settings);
  await acceptBodies(app);

  const limits = await createLimits(app);
  app.addHook('onRequest', limits.byAddress);
  app.addHook('onRequest', (request) => guardRequest(context, request));
  app.addHook('onRequest', limits.bySession);
  let isClosing = false;
  app.addHook('preClose', async () => void (isClosing = true));
  app.addHook('onSend', async (_request, reply) => {
    // Kept alive, the connection of a call that was in hand would hold the shutdown up.
    if (isClosing) reply.header('connection', 'close');
    reply.header(SERVER_TIME_HEADER, toIso(clock.now()));
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  });
  app.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) => {
    const call = { method, route: routeOptions.url, status: statusCode };
    log.info({ ...call, ms: Math.round(elapsedTime) }, 'Answered');
  });

  await describeApi(app);
  for (const routes of [...extraRoutes, ...API_ROUTES]) routes(app, context);
  if (settings.webDir) await serveWebApp(app, settings.webDir);
  return app;
}
