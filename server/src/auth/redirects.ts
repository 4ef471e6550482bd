import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';

export const PHONE_APP_CALLBACK = 'rideshare://callback';
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function originOf({ settings }: Context, request: FastifyRequest): string {
  return settings.publicUrl ?? `${request.protocol}://${request.host}`;
}

/** Expo's development client, or its web server on this machine. */
function isDevelopmentAddress(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'exp:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
}

/** Whether a sign-in code or a card token may be sent to an address. */
export function isAllowedRedirect(
  context: Context,
  request: FastifyRequest,
  address: string,
): boolean {
  const { appOrigins, isSandbox } = context.settings;
  const webCallbacks = [originOf(context, request), ...appOrigins].map(
    (origin) => `${origin}/callback`,
  );
  if ([PHONE_APP_CALLBACK, ...webCallbacks].includes(address)) return true;
  return isSandbox && isDevelopmentAddress(address);
}
