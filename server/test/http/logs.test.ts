import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { openEmbedded } from '../../src/db/open';
import { createLogger } from '../../src/http/logger';
import { runJob } from '../../src/jobs';
import { startServer } from '../support/harness';

let database, server;
let lines = [];
const logged = () => lines.map((line) => JSON.parse(line));

beforeAll(async () => {
  // A test below alters a table.
  database = await openEmbedded();
  server = await startServer({
    database,
    log: createLogger('info', { write: (line) => lines.push(line) }),
  });
});
afterAll(() => server.close().then(database.close));
beforeEach(() => void (lines = []));

test("a call is logged by its route, without the query, the ids or the caller's address", async () => {
  const rider = await server.addRider();
  lines = [];
  await rider.get('/stops?q=dialysis');
  await rider.get('/trips/private-id');
  await rider.get('/nowhere/dialysis');

  expect(logged()).toMatchObject([
    { level: 'info', method: 'GET', route: '/stops', status: 200 },
    { route: '/trips/:id', status: 404 },
    { status: 404 },
  ]);
  expect(lines.join()).not.toMatch(/dialysis|private-id|127\.0\.0\.1/);
  expect(lines.join()).not.toContain(rider.token);
});

test("a failed query is logged without the rider's data that it carried", async () => {
  const rider = await server.addRider();
  await server.context.db.execute(sql`alter table riders add check (first_name <> 'Secretname')`);
  const { status, body } = await rider.put('/riders/me', {
    firstName: 'Secretname',
    phone: '+12025550177',
    accessibilityNeeds: ['low_vision'],
  });

  expect([status, body.error.code]).toEqual([500, 'server_error']);
  const { err } = logged().find(({ level }) => level === 'error');
  expect(err.message).toContain('update "riders"');
  expect(err.cause.code).toBe('23514');
  expect(err.stack).toMatch(/^ +at /);
  expect(lines.join() + JSON.stringify(body)).not.toMatch(/Secretname|5550177|low_vision|example/);
});

test.each([
  ['a value that PostgreSQL quotes', ({ db }) => db.execute(sql`select ${'Secretname'}::int`)],
  [
    'an address that a mail server refuses',
    async () => {
      const rejected = ['Secretname@example.org'];
      throw Object.assign(new Error(`550 <${rejected[0]}>: no such user`), { rejected });
    },
  ],
])('a failed job is logged without %s', async (_what, run) => {
  await runJob(server.context, { name: 'sample', every: 0, run });
  expect(logged()).toMatchObject([{ level: 'error', job: 'sample' }]);
  expect(lines.join()).not.toContain('Secretname');
});
