import { DAY, HOUR, MINUTE } from '@rideshare/rules';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { addPaymentsCommand } from '../../src/cli/payments';
import { sandboxHolds } from '../../src/payments/sandbox/tables';
import { payments } from '../../src/payments/tables';
import { START } from '../support/harness';
import { bookRide, drive, runUntil } from '../support/rides';
import { declineHolds, finishRide, intercept, LATER, start, timeOut } from './support';

async function reconcileOn({ context }, ...args) {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => undefined });
  addPaymentsCommand(program, (work) => work(context));
  const print = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  try {
    await program.parseAsync(['payments', 'reconcile', ...args], { from: 'user' });
    return { output: print.mock.calls.join('\n'), code: process.exitCode ?? 0 };
  } finally {
    print.mockRestore();
    process.exitCode = undefined;
  }
}

async function kindsOn(server, ...args) {
  const { output, code } = await reconcileOn(server, '--json', ...args);
  return { kinds: JSON.parse(output).differences.map(({ kind }) => kind), code };
}

async function booked(ride = LATER) {
  const server = await start();
  const rider = await server.addRider();
  return { server, rider, trip: await bookRide(rider, ride) };
}

test('finds nothing among held, charged, voided and unfinished payments', async () => {
  const { server, rider, trip } = await booked();
  const others = [];
  for (const hours of [4, 6, 8]) others.push(await bookRide(rider, { at: START + hours * HOUR }));
  await drive(server, others[0], 'cancelled');
  await finishRide(server, trip);
  await drive(server, others[1], 'boarded', 'completed');
  expect(await reconcileOn(server)).toEqual({
    output: 'Holds checked: 4. To look into: 0.',
    code: 0,
  });
});

test('names the hold, the trip and both sides of a difference', async () => {
  const { server, trip } = await booked();
  await finishRide(server, trip);
  await server.sandbox.processor.refund(trip.paymentIntentId);
  expect(await reconcileOn(server)).toEqual({
    output:
      `${trip.paymentIntentId}  The states differ. Ours: $1.00 captured. ` +
      `Processor: $1.00 refunded. Trip ${trip.id}.\nHolds checked: 1. To look into: 1.`,
    code: 1,
  });
});

test.each([
  ['missing', (db, isIts) => db.delete(sandboxHolds).where(isIts)],
  ['amount', (db, isIts) => db.update(sandboxHolds).set({ amountCents: 101 }).where(isIts)],
  ['state', (db, isIts) => db.update(sandboxHolds).set({ state: 'captured' }).where(isIts)],
  [
    'unknown',
    (db) =>
      db
        .insert(sandboxHolds)
        .values({ id: 'pay_other', amountCents: 5, state: 'captured', placedAt: START }),
  ],
])("lists a difference of the kind '%s'", async (kind, alter) => {
  const { server, trip } = await booked();
  await alter(server.context.db, eq(sandboxHolds.id, trip.paymentIntentId));
  expect(await kindsOn(server)).toEqual({ kinds: [kind], code: 1 });
});

test('lists a capture that keeps failing', async () => {
  const { server, trip } = await booked();
  intercept(server, { capture: timeOut });
  await finishRide(server, trip);
  for (let minute = 0; minute < 5; minute += 1) await runUntil(server, server.clock.time + MINUTE);
  expect(await kindsOn(server)).toEqual({ kinds: ['stuck'], code: 1 });
});

test('lists a fare that was never collected, however long ago', async () => {
  const { server, trip } = await booked({ at: START + 7 * DAY });
  declineHolds(server);
  await finishRide(server, trip);
  server.clock.time += 400 * DAY;
  expect(await kindsOn(server, '--days', '1')).toEqual({ kinds: ['capture_failed'], code: 0 });
});

test('still lists a refused capture once the fare is no longer owed', async () => {
  const { server, trip } = await booked();
  const refuse = async (_call, id) => ({
    ...(await server.sandbox.processor.void(id)),
    state: 'declined',
  });
  intercept(server, { capture: refuse });
  await finishRide(server, trip);
  await server.context.db.update(payments).set({ goal: 'void', state: 'voided' });
  server.clock.time += 400 * DAY;
  expect(await kindsOn(server, '--days', '1')).toEqual({ kinds: ['capture_failed'], code: 0 });
});

test('a bad number of days, or a processor that is down, gets one clear line', async () => {
  const { server } = await booked();
  await expect(reconcileOn(server, '--days', '0')).rejects.toThrow('from 1 to 3650');
  intercept(server, { listHolds: timeOut });
  await expect(reconcileOn(server)).rejects.toThrow('The records could not be compared: Timed out');
});
