import { timingSafeEqual } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { findSession, hashSecret, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say needs a rider's session. */
    access?: 'public' | 'dispatch';
  }
  interface FastifyRequest {
    /** Set on every route that needs a rider's session. */
    session: Session;
  }
}

function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(given)), Buffer.from(hashSecret(expected)));
}

export async function guardRequest(context: Context, request: FastifyRequest): Promise<void> {
  const { access } = request.routeOptions.config;
  if (access === 'public' || request.is404) return;
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError({ code: 'unauthorised' });
  if (access === 'dispatch') {
    if (isSameSecret(token, context.settings.dispatchKey)) return;
    throw new ApiError({ code: 'unauthorised' });
  }
  const session = await findSession(context, token);
  if (!session) throw new ApiError({ code: 'unauthorised' });
  request.session = session;
}
