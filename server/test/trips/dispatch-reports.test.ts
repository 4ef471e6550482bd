import { HOUR, MINUTE, toIso } from '@rideshare/rules';
import { expect, test } from 'vitest';

import { START } from '../support/harness';
import {
  bookRide,
  drive,
  ledgerOf,
  noticesOf,
  parkVans,
  refusal,
  reload,
  runUntil,
  sendEvent,
} from '../support/rides';
import { serverFor } from '../support/server-per-test';
import { corner } from '../support/test-service';

/** A trip on van-1, as its window opens. */
async function dueTrip() {
  const server = await serverFor();
  const rider = await server.addRider();
  const trip = await bookRide(rider, { at: START + 2 * HOUR });
  const [opens, closes] = [trip.pickupWindowStart, trip.pickupWindowEnd].map(Date.parse);
  await sendEvent(server, trip, 'assigned', { vehicleId: 'van-1' });
  server.clock.time = opens;
  await parkVans(server);
  return { server, rider, trip, opens, closes };
}

test('a van that came can be replaced, and the wait for the next is no no-show', async () => {
  const { server, rider, trip, opens, closes } = await dueTrip();
  await drive(server, trip, 'arrived');
  server.clock.time += MINUTE;
  await sendEvent(server, trip, 'assigned', { vehicleId: 'van-2' });
  for (const vehicleId of ['van-1', undefined]) {
    const repeat = await sendEvent(server, trip, 'arrived', { vehicleId, at: toIso(opens) });
    expect(repeat.body).toMatchObject({ state: 'dispatched', vehicleId: 'van-2' });
  }
  await runUntil(server, closes + 6 * MINUTE);
  expect(await reload(rider, trip)).toMatchObject({ arrivedAt: null, paymentState: 'authorised' });

  await drive(server, trip, 'arrived');
  expect((await noticesOf(rider)).filter((type) => type === 'arrived')).toHaveLength(2);
});

test('a rider may board another van than the one that came first', async () => {
  const { server, trip } = await dueTrip();
  await drive(server, trip, 'arrived');
  await sendEvent(server, trip, 'boarded', { vehicleId: 'van-2' });
  const { body: runs } = await server.dispatch.get('/dispatch/runs');
  expect(runs.filter(({ stops }) => stops.length > 0)).toMatchObject([
    { vehicleId: 'van-2', stops: [{ kind: 'dropoff', tripState: 'onboard' }] },
  ]);
});

test('a ride that was given up for want of reports is put right when they come', async () => {
  const { server, rider, trip, opens, closes } = await dueTrip();
  await runUntil(server, closes + HOUR);
  expect(await sendEvent(server, trip, 'boarded')).toMatchObject(refusal('invalid_state'));
  await sendEvent(server, trip, 'boarded', { at: toIso(opens) });
  await sendEvent(server, trip, 'completed', { at: toIso(closes) });
  await runUntil(server);
  expect(await reload(rider, trip)).toMatchObject({ state: 'completed', cancelReason: null });
  expect((await ledgerOf(server)).sort()).toEqual(['captured 100', 'voided 100']);
});

test('nulls count as omitted, and zero dates break nothing', async () => {
  const { server, rider, trip } = await dueTrip();
  const nulls = { at: null, vehicleId: null, reason: null };
  expect((await sendEvent(server, trip, 'assigned', nulls)).status).toBe(200);
  await sendEvent(server, trip, 'cancelled', { at: '0000-01-01T00:00:00Z' });
  expect((await reload(rider, trip)).endedAt).toBe(trip.createdAt);

  const decision = { state: 'approved', expires: '0000-01-01' };
  const path = `/dispatch/paratransit/${rider.id}`;
  expect((await server.dispatch.put(path, decision)).status).toBe(400);
});

test('an unknown vehicle in a batch of positions silences no other', async () => {
  const { server, rider, trip } = await dueTrip();
  const { lat, lon } = corner(5, 5);
  const batch = ['van-9', 'van-1'].map((vehicleId) => ({ vehicleId, lat, lon, heading: 0 }));
  expect((await server.dispatch.post('/dispatch/positions', batch)).status).toBe(400);
  expect((await reload(rider, trip)).vehicle).toMatchObject({ lat, lon });
});
