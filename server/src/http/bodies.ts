import formBody from '@fastify/formbody';

import type { App } from './types';

/** JSON and forms. A call with no body reads as `{}`, whatever content type its client sent. */
export async function acceptBodies(app: App): Promise<void> {
  await app.register(formBody);
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, {}) : parseJson(request, body, done)),
  );
  app.addHook('preValidation', async (request) => {
    request.body ??= {};
  });
}
