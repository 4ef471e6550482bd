import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';

/** Carries socket events between processes. `onListening` runs after each reconnection too. */
export function postgresAdapter(
  pool: pg.Pool,
  log: Logger,
  onListening: () => void,
): ReturnType<typeof createAdapter> {
  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // Its one query on this connection is LISTEN.
    client.once('drain', onListening);
    return client;
  }
  return createAdapter({ query: pool.query.bind(pool), connect } as pg.Pool, {
    errorHandler: (error) => log.warn({ err: error }, 'A live event was not shared'),
  });
}
