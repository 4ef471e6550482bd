import { DAY, HOUR, MINUTE, SECOND, toIso } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import { openDatabase, START } from '../support/harness';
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
import { corner, van } from '../support/test-service';

async function scheduledTrip(service, profile) {
  const server = await serverFor(service);
  const rider = await server.addRider(profile);
  const trip = await bookRide(rider, { at: START + 2 * HOUR });
  const [opens, closes] = [trip.pickupWindowStart, trip.pickupWindowEnd].map(Date.parse);
  /** Moves the clock with every van reporting from one place. */
  const reach = async (time, vansAt) => {
    server.clock.time = time;
    await parkVans(server, vansAt);
    await runUntil(server);
    return reload(rider, trip);
  };
  const cancel = (body) => rider.post(`/trips/${trip.id}/cancel`, body);
  return { server, rider, trip, opens, closes, reach, cancel };
}

test('a trip passes through every state, with each notice once and one capture', async () => {
  const { server, rider, trip, opens, reach } = await scheduledTrip();
  await reach(opens - 30 * MINUTE);
  await drive(server, trip, 'assigned', 'assigned');
  const { state, etaPickup, vehicle } = await reach(opens - 10 * MINUTE);
  expect(state).toBe('dispatched');
  expect(vehicle).toMatchObject({ colour: 'white', capacity: 6, ...corner(2, 2) });

  expect((await reach(Date.parse(etaPickup) - 3 * MINUTE)).state).toBe('dispatched');
  expect(await reach(Date.parse(etaPickup) - 3 * MINUTE + SECOND)).toMatchObject({
    state: 'arriving',
    arrivedAt: null,
  });

  await reach(opens);
  await drive(server, trip, 'arrived', 'arrived', 'boarded');
  expect(await rider.post(`/trips/${trip.id}/cancel`)).toMatchObject(refusal('invalid_state'));
  await drive(server, trip, 'completed');
  const done = await reach(opens + 10 * MINUTE);
  expect(done).toMatchObject({ state: 'completed', paymentState: 'captured' });
  expect(done.vehicle).not.toHaveProperty('lat');

  await drive(server, trip, 'assigned', 'arrived', 'boarded', 'completed');
  expect(await reach(opens + HOUR)).toEqual(done);
  expect(await noticesOf(rider)).toEqual(['reminder', 'dispatched', 'arriving', 'arrived']);
  expect(await ledgerOf(server)).toEqual(['captured 100']);
  expect(server.sent.trips.at(-1)).toEqual(done);
  const { body: runs } = await server.dispatch.get('/dispatch/runs');
  expect(runs.flatMap(({ stops }) => stops)).toEqual([]);
});

test('a trip is rated once, and only when it is completed', async () => {
  const { server, rider, trip } = await scheduledTrip();
  const rate = (body) => rider.post(`/trips/${trip.id}/rating`, body);
  expect(await rate({ rating: 5 })).toMatchObject(refusal('invalid_state'));
  expect(await sendEvent(server, trip, 'completed')).toMatchObject(refusal('invalid_state'));
  await drive(server, trip, 'boarded', 'completed');

  for (const bad of [
    { rating: 0 },
    { rating: 5, comment: 'x'.repeat(501) },
    { rating: 5, comment: '\0' },
  ]) {
    expect((await rate(bad)).status).toBe(400);
  }
  const rating = { rating: 4, comment: 'x'.repeat(500) };
  expect(await rate(rating)).toMatchObject({ status: 200, body: rating });
  expect((await rate(rating)).status).toBe(200);
  expect(await rate({ rating: 1 })).toMatchObject(refusal('invalid_state'));
});

describe('cancelling', () => {
  test.for([
    [601, false, 'rider', 'voided'],
    [600, false, 'rider_late', 'voided'],
    [601, true, 'rider', 'voided'],
    [600, true, 'rider_late', 'captured'],
  ])(
    '%i s before the window, late fee %s: %s, %s',
    async ([seconds, isCharged, reason, payment]) => {
      const { server, opens, reach, cancel } = await scheduledTrip({
        zone: { chargeLateCancellation: isCharged },
      });
      await reach(opens - seconds * SECOND);
      expect(await cancel()).toMatchObject({ body: { state: 'cancelled', cancelReason: reason } });
      expect((await cancel()).status).toBe(200);
      expect(await reach(opens + HOUR)).toMatchObject({
        cancelReason: reason,
        paymentState: payment,
      });
      expect(await ledgerOf(server)).toEqual([`${payment} 100`]);
    },
  );

  test('a cost that the rider has not seen is not charged', async () => {
    const { opens, reach, cancel } = await scheduledTrip({
      zone: { chargeLateCancellation: true },
    });
    await reach(opens - 10 * MINUTE);
    expect(await cancel({ acceptedChargeCents: 0 })).toMatchObject(
      refusal('cancel_cost_changed', { chargeCents: 100 }),
    );
    expect((await cancel({ acceptedChargeCents: 100 })).body.state).toBe('cancelled');
  });

  test("dispatch's cancellation is free, whatever reason it gives", async () => {
    const { server, trip, opens, reach } = await scheduledTrip({
      zone: { chargeLateCancellation: true },
    });
    await reach(opens);
    await sendEvent(server, trip, 'cancelled', { reason: 'rider_late' });
    expect(await reach(opens)).toMatchObject({ cancelledBy: 'dispatch', paymentState: 'voided' });
    expect(await sendEvent(server, trip, 'boarded')).toMatchObject(refusal('invalid_state'));
  });
});

describe('a rider who does not board', () => {
  async function noShow() {
    const scene = await scheduledTrip();
    await scene.reach(scene.opens);
    await drive(scene.server, scene.trip, 'assigned', 'arrived');
    expect((await scene.reach(scene.closes + 299 * SECOND)).state).toBe('arriving');
    expect(await scene.reach(scene.closes + 300 * SECOND)).toMatchObject({
      state: 'no_show',
      paymentState: 'captured',
    });
    scene.server.clock.time += MINUTE;
    return scene;
  }

  test('is a no-show 5 minutes after the window, which a late report of boarding corrects', async () => {
    const { server, trip, closes, reach } = await noShow();
    expect(await sendEvent(server, trip, 'boarded')).toMatchObject(refusal('invalid_state'));
    await sendEvent(server, trip, 'boarded', { at: toIso(closes + 299 * SECOND) });
    const { body: runs } = await server.dispatch.get('/dispatch/runs');
    expect(runs.flatMap(({ stops }) => stops)).toMatchObject([
      { kind: 'dropoff', tripState: 'onboard' },
    ]);

    await drive(server, trip, 'completed');
    expect((await reach(closes + HOUR)).state).toBe('completed');
    expect(await ledgerOf(server)).toEqual(['captured 100']);
  });

  test('is refunded if dispatch had cancelled first', async () => {
    const { server, trip, closes, reach } = await noShow();
    await sendEvent(server, trip, 'cancelled', { at: toIso(closes) });
    expect(await reach(closes + HOUR)).toMatchObject({
      state: 'cancelled',
      paymentState: 'refunded',
    });
  });
});

describe('a vehicle that does not come', () => {
  const farAway = corner(10, 10);

  test('Field case: no no-show and no charge; the window moves, then dispatch gives up', async () => {
    const { server, rider, trip, closes, reach } = await scheduledTrip({ vehicles: [van(1)] });
    await drive(server, trip, 'assigned');
    const late = await reach(closes + 5 * MINUTE, farAway);
    expect(late).toMatchObject({
      state: 'dispatched',
      isDelayed: true,
      paymentState: 'authorised',
    });
    expect(Date.parse(late.pickupWindowEnd)).toBeGreaterThan(server.clock.time);

    expect((await reach(closes + 30 * MINUTE - SECOND, farAway)).state).toBe('dispatched');
    expect(await reach(closes + 30 * MINUTE, farAway)).toMatchObject({
      state: 'cancelled',
      cancelReason: 'no_vehicle',
      paymentState: 'voided',
    });
    expect(await noticesOf(rider)).toEqual(['dispatched', 'reminder', 'delayed', 'cancelled']);
  });

  test('cancelling is free while it is late', async () => {
    const { closes, reach, cancel } = await scheduledTrip({
      zone: { chargeLateCancellation: true },
    });
    await reach(closes, farAway);
    await cancel({ acceptedChargeCents: 0 });
    expect(await reach(closes)).toMatchObject({ cancelReason: 'rider', paymentState: 'voided' });
  });

  test('a late arrival gives the rider a whole window, even if no timer saw the delay', async () => {
    const { server, trip, closes, reach } = await scheduledTrip();
    server.clock.time = closes + 6 * MINUTE;
    await drive(server, trip, 'arrived');
    expect(await reach(closes + 20 * MINUTE)).toMatchObject({ state: 'arriving', isDelayed: true });
    expect((await reach(closes + 21 * MINUTE)).state).toBe('no_show');
  });

  test('after 5 silent minutes another van takes over, and the wheelchair space is kept', async () => {
    const { server, rider, trip, opens, reach } = await scheduledTrip(undefined, {
      accessibilityNeeds: ['wheelchair'],
    });
    await drive(server, trip, 'assigned');
    const { vehicleId } = await reach(opens - 20 * MINUTE);
    const others = server.context.service.vehicles
      .filter(({ id }) => id !== vehicleId)
      .map(({ id }) => ({ vehicleId: id, ...corner(2, 2), heading: 0 }));
    const afterSilence = async (duration) => {
      server.clock.time = opens - 20 * MINUTE + duration;
      await server.dispatch.post('/dispatch/positions', others);
      await runUntil(server);
      return reload(rider, trip);
    };

    expect((await afterSilence(299 * SECOND)).vehicleId).toBe(vehicleId);
    const moved = await afterSilence(300 * SECOND);
    expect(moved.vehicleId).not.toBe(vehicleId);
    expect(moved).toMatchObject({ hasRamp: true, pickupWindowEnd: trip.pickupWindowEnd });
    expect(await noticesOf(rider)).toContain('reassigned');

    await sendEvent(server, trip, 'assigned', { vehicleId, at: toIso(START) });
    expect((await reload(rider, trip)).vehicleId).toBe(moved.vehicleId);
  });
});

test('a dispatcher may choose the vehicle, but not one that cannot carry the rider', async () => {
  const { server, trip } = await scheduledTrip(undefined, { accessibilityNeeds: ['wheelchair'] });
  const assign = (vehicleId) => sendEvent(server, trip, 'assigned', { vehicleId });
  expect(await assign('van-2')).toMatchObject(refusal('no_vehicle'));
  expect((await assign('van-9')).status).toBe(400);
  for (const vehicleId of ['van-3', 'van-1']) {
    expect((await assign(vehicleId)).body).toMatchObject({ state: 'dispatched', vehicleId });
    const { body: runs } = await server.dispatch.get('/dispatch/runs');
    expect(runs.filter(({ stops }) => stops.length > 0)).toMatchObject([{ vehicleId }]);
  }
});

test('a restart with a changed service keeps the stops, the fare and the timers', async () => {
  const database = await openDatabase();
  const before = await serverFor({ vehicles: [van(1)] }, { database });
  const rider = await before.addRider();
  const trip = await bookRide(rider, { at: START + DAY });

  const changed = { vehicles: [van(3)], stops: [], zone: { flatFareCents: 500 } };
  const after = await serverFor(changed, { database });
  await runUntil(after);
  after.clock.time = Date.parse(trip.pickupWindowStart);
  await drive(after, trip, 'arrived');
  await runUntil(after, Date.parse(trip.pickupWindowEnd) + 5 * MINUTE);
  expect(await reload(after.client(rider.token), trip)).toMatchObject({
    state: 'no_show',
    vehicleId: 'van-3',
    pickupStop: trip.pickupStop,
    fareCents: 100,
  });
  expect(await ledgerOf(after)).toEqual(['captured 100']);
  await database.close();
});
