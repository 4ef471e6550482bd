import serveFiles from '@fastify/static';

import { ApiError } from './api-error';
import type { App } from './types';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Answers whatever no API route matches: a file of the web app, its page, or 404. */
export async function serveWebApp(app: App, webDir: string | null): Promise<void> {
  if (webDir) {
    await app.register(serveFiles, {
      root: webDir,
      serve: false,
      preCompressed: true,
      setHeaders: (reply, path) => {
        const isHashed = CONTENT_HASH.test(path.slice(webDir.length));
        reply.header(
          'cache-control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    app.get<{ Params: { '*': string } }>(
      '/*',
      { config: { access: 'public' }, schema: { summary: 'The web app', hide: true } },
      (request, reply) => reply.sendFile(request.params['*'] || 'index.html'),
    );
  }

  app.setNotFoundHandler(async (request, reply) => {
    // The app routes its own pages. A missing script or API path must not get HTML instead.
    const isPageLoad = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDir && isPageLoad) return reply.sendFile('index.html');
    throw new ApiError({ code: 'not_found' });
  });
}
