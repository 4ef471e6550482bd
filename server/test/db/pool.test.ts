import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { openDatabase } from '../support/harness';
import { need } from '../support/needs';
import { postgresBin, startPostgres } from '../support/postgres';

test('a connection that drops on BEGIN or in a transaction costs the pool nothing', async (context) => {
  need(context, postgresBin, 'PostgreSQL');
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const { db, pool, close } = await openDatabase(postgres.url);
  const inTransaction = (query) => db.transaction((tx) => tx.execute(query));

  pool.once('acquire', (client) => client.connection.stream.destroy());
  await expect(inTransaction(sql`select 1`)).rejects.toThrow('begin');
  await expect(inTransaction(sql`select pg_terminate_backend(pg_backend_pid())`)).rejects.toThrow();

  await expect.poll(() => pool.totalCount).toBe(0);
  expect((await inTransaction(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
  await close();
});
