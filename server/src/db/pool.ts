import { SECOND } from '@rideshare/rules';
import pg from 'pg';
import type { Logger } from 'pino';

/** A pool that is whole again after PostgreSQL restarts. */
export function createPool(url: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    // A process that hangs, or is cut off, must not keep the fleet lock from the others.
    idle_in_transaction_session_timeout: 30 * SECOND,
  });
  const borrowed = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  // A dropped connection is an 'error' event, which ends the process unless something listens.
  pool.on('error', () => log.warn('An idle database connection was dropped'));
  pool.on('connect', (client) => {
    client.on('error', () => undefined);
    // socket.io's adapter never gives a dropped connection back, nor does Drizzle one that drops
    // on BEGIN, so each outage would shrink the pool. Other borrowers still release theirs later.
    client.once('end', () => {
      if (!borrowed.has(client)) return;
      client.release(true);
      client.release = () => undefined;
    });
  });
  return pool;
}
