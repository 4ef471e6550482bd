import { MINUTE } from '@rideshare/rules';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { sendPage } from '../http/page';
import { noContent, type Routes } from '../http/types';
import { authorisationQueryShape, createOAuth, tokenRequestShape, tokenShape } from './oauth';
import { isAllowedRedirect } from './redirects';
import { signOut } from './sessions';
import { badLinkPage, emailPage } from './sign-in-pages';
import { signInFormShape, takeStep } from './sign-in-steps';

/** Many riders can share a carrier's address. The tight limits are those for each email address. */
const config = { access: 'public', rateLimit: { max: 600, timeWindow: MINUTE } } as const;

export const authRoutes: Routes = (app, context) => {
  const oauth = createOAuth(context);

  /** A link that the app did not make gets a page, and never a redirect. */
  async function refuseBadLink(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    const link = authorisationQueryShape.safeParse(request.query);
    if (link.success && isAllowedRedirect(context, request, link.data.redirect_uri)) return;
    const { ui_locales } = authorisationQueryShape.pick({ ui_locales: true }).parse(request.query);
    return sendPage(reply.code(400), badLinkPage(context, ui_locales));
  }

  app.get(
    '/auth/authorize',
    {
      config,
      preValidation: refuseBadLink,
      schema: {
        summary: 'The sign-in page (OAuth code flow with PKCE)',
        querystring: authorisationQueryShape,
      },
    },
    ({ query }, reply) =>
      sendPage(reply, emailPage(context, { email: '', language: query.ui_locales })),
  );

  app.post(
    '/auth/authorize',
    {
      config,
      preValidation: refuseBadLink,
      schema: {
        summary: "The sign-in page's forms. The last one redirects to the app with a code",
        consumes: ['application/x-www-form-urlencoded'],
        querystring: authorisationQueryShape,
        body: signInFormShape,
      },
    },
    async ({ query, body }, reply) => {
      const result = await takeStep(context, body, query.ui_locales);
      if ('page' in result) return sendPage(reply.code(result.status), result.page);
      return reply.redirect(await oauth.authorise(query, result.provenEmail), 303);
    },
  );

  app.post(
    '/auth/session',
    {
      config,
      schema: {
        summary: 'Exchange an authorization code and its verifier for a session token',
        consumes: ['application/x-www-form-urlencoded'],
        body: tokenRequestShape,
        response: { 200: tokenShape },
      },
    },
    (request) => oauth.exchange(request),
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'End this session, and its sockets', response: noContent } },
    async ({ session }, reply) => {
      await signOut(context, session.id);
      return reply.code(204).send(null);
    },
  );
};
