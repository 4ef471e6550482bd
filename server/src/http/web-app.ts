import { extname } from 'node:path';

import serveFiles from '@fastify/static';

import type { App } from './types';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Answers each GET that no API route matches, with a file of the web app or with its page. */
export async function serveWebApp(app: App, webDir: string): Promise<void> {
  await app.register(serveFiles, {
    root: webDir,
    serve: false,
    preCompressed: true,
    setHeaders: (reply, path) => {
      const isHashed = CONTENT_HASH.test(path.slice(webDir.length));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { summary: 'The web app', hide: true } },
    ({ params: { '*': path }, headers }, reply) => {
      if (extname(path)) return reply.sendFile(path);
      // The app routes its own pages, but a mistyped API call must not get HTML.
      const isPageLoad = path === '' || headers.accept?.includes('text/html');
      return isPageLoad ? reply.sendFile('index.html') : reply.callNotFound();
    },
  );
}
