import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE } from '@rideshare/rules';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error';
import type { App } from './types';

export const MAX_BODY_BYTES = 256 * 1024;
export const CALLS_PER_SESSION = 1200;
/** A mobile carrier puts many riders behind one address, and each makes about 30 calls a minute. */
export const CALLS_PER_ADDRESS = 12_000;

type Limit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function sessionId(request: FastifyRequest): string | undefined {
  return request.session?.id;
}

/**
 * Each process counts calls a minute for itself. A route may add a `config.rateLimit` of its own,
 * which counts by session where there is one and by address elsewhere.
 */
export async function createLimits(app: App): Promise<{ byAddress: Limit; bySession: Limit }> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    keyGenerator: (request) => sessionId(request) ?? normalizeIP(request.ip),
  });

  function limit(max: number, isExempt: (request: FastifyRequest) => boolean): Limit {
    const count = app.createRateLimit({ max, allowList: isExempt });
    return async (request, reply) => {
      const result = await count(request);
      if (result.isAllowed || !result.isExceeded) return;
      reply.header('retry-after', result.ttlInSeconds);
      throw new ApiError({ code: 'rate_limited' });
    };
  }

  return {
    // Loopback is the operator's own tools, or a proxy that stands for every rider at once.
    byAddress: limit(CALLS_PER_ADDRESS, ({ ip }) => /^(::1$|(::ffff:)?127\.)/.test(ip)),
    bySession: limit(CALLS_PER_SESSION, (request) => !sessionId(request)),
  };
}
