import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { SECOND } from '@rideshare/rules';

import type { App } from '../http/types';
import { CommandError } from './command-error';

export type Endpoint = { host: string; port: number };

export const LOOPBACK = '127.0.0.1';
const SHUTDOWN_DEADLINE = 25 * SECOND;

function explainListenError(error: NodeJS.ErrnoException, { host, port }: Endpoint): never {
  if (error.code === 'EADDRINUSE') {
    throw new CommandError(`Port ${port} is in use. Stop what is using it, or pass --port.`);
  }
  if (error.syscall) throw new CommandError(`Cannot listen on ${host}:${port} (${error.code}).`);
  throw error;
}

/** Finds a busy port before the slow work of starting, and before any job has run. */
export async function checkEndpoint(endpoint: Endpoint): Promise<void> {
  const probe = createServer().listen(endpoint.port, endpoint.host);
  await once(probe, 'listening').catch((error) => explainListenError(error, endpoint));
  await once(probe.close(), 'close');
}

/** Resolves to the port, which the system chooses when 0 is asked for. */
export async function listen(app: App, endpoint: Endpoint): Promise<number> {
  const { host, port } = endpoint;
  await app.listen({ host, port }).catch((error) => explainListenError(error, endpoint));
  return (app.server.address() as AddressInfo).port;
}

/** Resolves on SIGINT or SIGTERM. Later signals are ignored: npm repeats the terminal's. */
export async function untilStopped(): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE).unref();
}
