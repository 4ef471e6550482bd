import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

type Prepared = { etag: string; bodies: Record<string, Buffer> };

/** Brotli's best quality takes seconds on a large zone, to save a tenth. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

async function prepare(value: unknown): Promise<Prepared> {
  const identity = Buffer.from(JSON.stringify(value));
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(identity, BROTLI),
    promisify(gzip)(identity),
  ]);
  const etag = `W/"${createHash('sha256').update(identity).digest('base64url')}"`;
  return { etag, bodies: { br, gzip: gzipped, identity } };
}

/** Answers with a value that never changes: serialised and compressed once, on first use. */
export function constantAnswer(
  value: unknown,
): (request: FastifyRequest, reply: FastifyReply) => Promise<never> {
  let prepared: Promise<Prepared> | undefined;

  return async (request, reply) => {
    const { etag, bodies } = await (prepared ??= prepare(value));
    const vary = [reply.getHeader('vary'), 'accept-encoding'].filter(Boolean).join(', ');
    reply.headers({ etag, vary, 'cache-control': 'private, no-cache' });
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send() as never;

    const accepted = new Negotiator(request).encodings();
    const encoding = ['br', 'gzip'].find((name) => accepted.includes(name));
    if (encoding) reply.header('content-encoding', encoding);
    return reply
      .type('application/json; charset=utf-8')
      .send(bodies[encoding ?? 'identity']) as never;
  };
}
