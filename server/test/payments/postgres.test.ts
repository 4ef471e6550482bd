import { DAY, HOUR } from '@rideshare/rules';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { reconcile } from '../../src/payments/reconcile';
import { runPaymentWork } from '../../src/payments/worker';
import { emptyTables } from '../../src/stand-in/empty-tables';
import { openDatabase, START } from '../support/harness';
import { need } from '../support/needs';
import { postgresBin, startPostgres } from '../support/postgres';
import { bookRide, drive, ledgerOf } from '../support/rides';
import { testService } from '../support/test-service';
import { runWithFaults } from './fault-run';
import { intercept, start } from './support';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const FARE = 175;

let postgres, database;
beforeAll(async () => {
  if (!postgresBin) return;
  postgres = await startPostgres();
  // PostgreSQL itself is never killed here, so waiting for the disk would prove nothing.
  database = await openDatabase(`${postgres.url}?options=-c%20synchronous_commit%3Doff`);
});
beforeEach((context) => {
  need(context, postgresBin, 'PostgreSQL');
  return emptyTables(database.db);
});
afterAll(async () => {
  await database?.close();
  await postgres?.stop();
});

test('four workers at once make each call once', async () => {
  const server = await start({ database });
  const booked = [];
  for (let index = 0; index < 12; index += 1) {
    booked.push(await bookRide(await server.addRider(), { at: START + 6 * DAY + index * HOUR }));
  }
  const calls = vi.fn((call) => call());
  intercept(server, { authorise: calls, capture: calls, void: calls });
  const work = () => Promise.all([1, 2, 3, 4].map(() => runPaymentWork({ ...server.context })));

  server.clock.time = START + 4 * DAY;
  await work();
  for (const trip of booked) await drive(server, trip, 'boarded', 'completed');
  await work();
  expect(calls).toHaveBeenCalledTimes(3 * 12);
  expect(await ledgerOf(server)).toEqual([
    ...Array(12).fill('voided 100'),
    ...Array(12).fill('captured 100'),
  ]);
});

test('riders who delete their accounts while their fares are being captured still pay once', async () => {
  const server = await start({ database });
  const leaving = [];
  for (let index = 0; index < 12; index += 1) {
    const rider = await server.addRider();
    await drive(
      server,
      await bookRide(rider, { at: START + (2 + index) * HOUR }),
      'boarded',
      'completed',
    );
    leaving.push(rider);
  }
  const [, ...deletions] = await Promise.all([
    runPaymentWork(server.context),
    ...leaving.map((rider) => rider.delete('/riders/me')),
  ]);
  expect(deletions.map(({ status }) => status)).toEqual(Array(12).fill(204));
  expect(await ledgerOf(server)).toEqual(Array(12).fill('captured 100'));
});

test(`1,000 trips with a faulty processor and a dying server (seed ${SEED})`, async () => {
  const zone = { flatFareCents: FARE, chargeLateCancellation: true };
  const server = await start({ database, service: testService({ zone }) });
  const run = await runWithFaults(server, database.pool, { seed: SEED, tripCount: 1000 });
  const inState = ({ holds }, state) => holds.filter((hold) => hold.state === state);

  const doubleCharges = run.attempts.filter((one) => inState(one, 'captured').length > 1);
  const strayHolds = run.attempts.filter((one) => inState(one, 'authorised').length > 0);
  const wrongCharges = run.attempts.filter((one) => {
    const isUncollectable = one.state === 'capture_failed' && one.holds.at(-1).state === 'declined';
    const due = one.isOwed && !isUncollectable ? one.passengers * FARE : 0;
    const taken = inState(one, 'captured').reduce((sum, hold) => sum + hold.amountCents, 0);
    return taken !== due || (one.state === 'captured') !== due > 0;
  });
  expect({ doubleCharges, strayHolds, wrongCharges }).toEqual({
    doubleCharges: [],
    strayHolds: [],
    wrongCharges: [],
  });
  const { differences } = await reconcile(server.context, START);
  expect(differences.filter(({ kind }) => kind !== 'capture_failed')).toEqual([]);

  // The run met every fault on every call, every ending, and a kill at every step.
  expect(Object.keys(run.counts)).toHaveLength(4 * 6 + 9 + 1);
  expect(Object.entries(run.sweeps).filter(([, { rounds }]) => rounds === 0)).toEqual([]);
}, 300_000);
