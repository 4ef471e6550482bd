import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY } from '@rideshare/rules';
import pg from 'pg';
import { expect, test } from 'vitest';

import { openDatabase, START } from '../support/harness';
import { need } from '../support/needs';
import { postgresBin, startPostgres } from '../support/postgres';
import { bookRide, drive, ledgerOf, runUntil } from '../support/rides';
import { serverFor } from '../support/server-per-test';

const dumps = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.sql'));

test.for(dumps)('the database of release %s opens whole and carries on', async (name, context) => {
  need(context, postgresBin, 'PostgreSQL');
  const postgres = await startPostgres();
  context.onTestFinished(() => postgres.stop());
  const client = new pg.Client(postgres.url);
  await client.connect();
  await client.query(readFileSync(join(import.meta.dirname, name), 'utf8'));
  await client.end();

  const database = await openDatabase(postgres.url);
  context.onTestFinished(() => database.close());
  const server = await serverFor(undefined, { database, time: START + DAY });
  const rider = server.client('release-token');
  const read = async (path) => (await rider.get(path)).body;

  expect(await read('/riders/me')).toMatchObject({
    email: 'release@example.org',
    accessibilityNeeds: ['wheelchair'],
    paratransitState: 'approved',
    paratransitExpires: '2030-01-01',
  });
  expect(await read('/places')).toMatchObject([{ label: 'Home' }]);
  expect(await read('/payment-methods')).toMatchObject([{ last4: '4242', isDefault: true }]);
  expect(await read('/notifications')).toHaveLength(3);
  const trips = await read('/trips');
  expect(trips).toMatchObject([
    { state: 'booked', enhancedOptions: ['companion'], paymentState: 'authorised' },
    { state: 'completed', fareCents: 200, paymentState: 'captured', comment: 'On time' },
  ]);

  const planned = (await server.dispatch.get('/dispatch/runs')).body.flatMap(({ stops }) => stops);
  expect(planned).toMatchObject([{ kind: 'pickup', seats: 2 }, { kind: 'dropoff' }]);
  await drive(server, trips[0], 'assigned', 'arrived', 'boarded', 'completed');
  await bookRide(rider, { passengers: 3 });
  await runUntil(server);
  expect((await ledgerOf(server)).sort()).toEqual([
    'authorised 300',
    'captured 100',
    'captured 200',
  ]);
});
