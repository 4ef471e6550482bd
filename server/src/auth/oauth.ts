import OAuth2Server from '@node-oauth/oauth2-server';
import { languageShape, MINUTE, SECOND } from '@rideshare/rules';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { PHONE_APP_CALLBACK } from './redirects';
import { hashSecret, SESSION_LIFETIME, signIn } from './sessions';
import { authorisationCodes } from './tables';

const CLIENT = {
  id: 'rideshare-app',
  grants: ['authorization_code'],
  redirectUris: [PHONE_APP_CALLBACK],
};
const AUTHORISATION_LIFETIME = 5 * MINUTE;

/** Checked before the first page, so that a rider never types a code only to be turned away. */
export const authorisationQueryShape = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT.id),
  redirect_uri: z.string().max(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().regex(/^[ -~]{1,200}$/),
  ui_locales: languageShape.catch('en'),
});
type AuthorisationQuery = z.infer<typeof authorisationQueryShape>;

export const tokenRequestShape = z.object({
  grant_type: z.literal('authorization_code'),
  client_id: z.literal(CLIENT.id),
  redirect_uri: z.string(),
  code: z.string(),
  code_verifier: z.string(),
});

export const tokenShape = z.object({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.number(),
});

function modelFor(context: Context): OAuth2Server.AuthorizationCodeModel {
  const { db, clock } = context;
  return {
    getClient: async (id) => id === CLIENT.id && CLIENT,
    // The routes check it, because the allowed addresses depend on the request's own origin.
    validateRedirectUri: async () => true,
    // Bearer tokens are checked by the route guard.
    getAccessToken: async () => false,

    async saveAuthorizationCode(code, client, user) {
      await db.insert(authorisationCodes).values({
        id: hashSecret(code.authorizationCode),
        email: user.email,
        redirectUri: code.redirectUri,
        codeChallenge: code.codeChallenge ?? '',
        expiresAt: clock.now() + AUTHORISATION_LIFETIME,
      });
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const { id, expiresAt } = authorisationCodes;
      const [row] = await db
        .select()
        .from(authorisationCodes)
        .where(and(eq(id, hashSecret(authorizationCode)), gt(expiresAt, clock.now())));
      if (!row) return false;
      return {
        authorizationCode,
        redirectUri: row.redirectUri,
        codeChallenge: row.codeChallenge,
        codeChallengeMethod: 'S256',
        client: CLIENT,
        user: { email: row.email },
        // The library compares this with the machine's clock; the query has already used ours.
        expiresAt: new Date(Date.now() + AUTHORISATION_LIFETIME),
      };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const isCode = eq(authorisationCodes.id, hashSecret(authorizationCode));
      return (await db.delete(authorisationCodes).where(isCode).returning()).length > 0;
    },

    async saveToken(_suggested, client, user) {
      return { accessToken: (await signIn(context, user.email)).token, client, user };
    },
  };
}

type OAuth = {
  /** The address that takes a rider who has proved `email` back to the app. */
  authorise: (query: AuthorisationQuery, email: string) => Promise<string>;
  exchange: (request: FastifyRequest) => Promise<z.infer<typeof tokenShape>>;
};

export function createOAuth(context: Context): OAuth {
  const server = new OAuth2Server({ model: modelFor(context), requirePKCE: true });
  return {
    async authorise(query, email) {
      const response = new OAuth2Server.Response();
      await server.authorize(
        new OAuth2Server.Request({ method: 'GET', headers: {}, query }),
        response,
        {
          authenticateHandler: { handle: () => ({ email }) },
        },
      );
      return response.get('location');
    },

    async exchange({ method, headers, body }) {
      const request = new OAuth2Server.Request({
        method,
        headers: headers as Record<string, string>,
        query: {},
        body,
      });
      try {
        const { accessToken } = await server.token(request, new OAuth2Server.Response());
        const lifetime = SESSION_LIFETIME / SECOND;
        return { access_token: accessToken, token_type: 'Bearer', expires_in: lifetime };
      } catch (error) {
        if (!(error instanceof OAuth2Server.OAuthError) || error.code >= 500) throw error;
        throw new ApiError({ code: 'invalid_input', message: error.message });
      }
    },
  };
}
