import { DAY, HOUR, metresBetween, MINUTE, SECOND } from '@rideshare/rules';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startStandIn } from '../support/stand-in';
import { corner } from '../support/test-service';

let backend;
let rider;

beforeAll(async () => void (backend = await startStandIn()));
afterAll(() => backend.close());
beforeEach(async () => {
  await backend.reset();
  rider = await backend.addRider();
});

const reread = (trip) => rider.get(`/trips/${trip.id}`);
const vanOf = async (id) => (await rider.get('/vehicles')).find((van) => van.id === id);

describe('the simulated fleet', () => {
  test('takes a ride through every state, at the pace of the travel model', async () => {
    const booked = await rider.book({ from: corner(0, 0), to: corner(0, 5) });
    const seen = [booked];
    while (seen.at(-1).state !== 'completed' && seen.length < 200) {
      await backend.advance(15);
      seen.push(await reread(booked));
    }

    const states = [...new Set(seen.map(({ state }) => state))];
    expect(states).toEqual(['booked', 'dispatched', 'arriving', 'onboard', 'completed']);
    const trip = seen.at(-1);
    const [arrived, boarded, ended] = [trip.arrivedAt, trip.boardedAt, trip.endedAt].map(
      Date.parse,
    );
    expect(trip.isDelayed).toBe(false);
    expect(arrived).toBeLessThan(Date.parse(booked.pickupWindowEnd));
    expect(boarded - arrived).toBeGreaterThanOrEqual(45 * SECOND);
    const drive = ((metresBetween(trip.pickupStop, trip.dropoffStop) * 1.3) / 32_000) * HOUR;
    expect(ended - boarded).toBeGreaterThan(drive - SECOND);
    expect(ended - boarded).toBeLessThan(drive + 15 * SECOND);
    expect(metresBetween(await vanOf(trip.vehicleId), trip.dropoffStop)).toBeLessThan(2);
    expect(await backend.payments()).toMatchObject([{ amountCents: 100, state: 'captured' }]);
  });

  test('plays out a ride six days off within one move of the clock', async () => {
    const booked = await rider.book({ requestedTime: Date.now() + 6 * DAY });
    await backend.advance((7 * DAY) / SECOND);

    const trip = await reread(booked);
    expect(trip).toMatchObject({ state: 'completed', paymentState: 'captured', isDelayed: false });
    expect(trip.boardedAt >= booked.pickupWindowStart).toBe(true);
    expect(trip.boardedAt <= booked.pickupWindowEnd).toBe(true);
    const reminder = (await rider.get('/notifications')).find(({ type }) => type === 'reminder');
    const notice = Date.parse(booked.pickupWindowStart) - Date.parse(reminder.sentAt);
    expect(Math.abs(notice - 30 * MINUTE)).toBeLessThan(2 * MINUTE);
  });

  test('serves many riders at once without making any late', async () => {
    const trips = [];
    for (let i = 0; i < 6; i++) {
      const other = await backend.addRider();
      trips.push([other, await other.book({ from: corner(i, 2), to: corner(10 - i, 8) })]);
    }
    await backend.advance(3600);
    for (const [other, { id }] of trips) {
      expect(await other.get(`/trips/${id}`)).toMatchObject({
        state: 'completed',
        isDelayed: false,
      });
    }
  });

  test('stands still when paused, but goes on reporting', async () => {
    await backend.fleet({ paused: true });
    const trip = await rider.book();
    const before = await rider.get('/vehicles');
    const now = await backend.advance(120);

    const after = await rider.get('/vehicles');
    expect(after.map(({ lat, lon }) => [lat, lon])).toEqual(
      before.map(({ lat, lon }) => [lat, lon]),
    );
    for (const van of after) expect(now - Date.parse(van.updatedAt)).toBeLessThan(10 * SECOND);
    expect((await reread(trip)).state).toBe('booked');

    await backend.fleet({ paused: false });
    await backend.advance(1800);
    expect((await reread(trip)).state).toBe('completed');
  });

  test("silences one van's positions until told otherwise", async () => {
    await backend.fleet({ silence: 'van-2' });
    const now = await backend.advance(70);
    const stale = (await rider.get('/vehicles')).filter(
      ({ updatedAt }) => now - Date.parse(updatedAt) > MINUTE,
    );
    expect(stale.map(({ id }) => id)).toEqual(['van-2']);

    await backend.fleet({ silence: null });
    expect(Date.parse((await vanOf('van-2')).updatedAt)).toBeGreaterThanOrEqual(now);
    await expect(backend.fleet({ silence: 'van-99' })).rejects.toThrow('404');
  });
});

describe('the clock', () => {
  test('runs on from where it is set, in the past too, and rides still work there', async () => {
    const past = Date.parse('2024-03-06T18:00:00Z');
    const answered = await backend.setClock(past);
    expect(answered - past).toBeGreaterThanOrEqual(0);
    expect(answered - past).toBeLessThan(MINUTE);

    const trip = await rider.book();
    expect(Date.parse(trip.createdAt)).toBeGreaterThan(answered);
    await backend.advance(1800);
    expect((await reread(trip)).state).toBe('completed');
  });

  test.each([{}, { advanceSeconds: -1 }, { set: 'noon' }])('refuses %j', async (body) => {
    await expect(backend.api.post('/_standin/clock', body)).rejects.toThrow('invalid_input');
  });
});

describe('faults', () => {
  test('refuse the stated number of matching calls, and no others', async () => {
    await backend.fault({
      method: 'get',
      path: '/trips',
      times: 2,
      status: 409,
      code: 'trip_limit',
    });
    await rider.get('/riders/me');
    await expect(rider.get('/trips?scope=past')).rejects.toThrow(/409.*trip_limit/);
    await expect(rider.get('/trips')).rejects.toThrow(/409.*trip_limit/);
    expect(await rider.get('/trips')).toEqual([]);
  });

  test('fail a call without doing its work, until they are cleared', async () => {
    await backend.fault({ method: 'POST', path: '/trips', times: 5, status: 500 });
    await expect(rider.book()).rejects.toThrow(/500.*server_error/);
    expect(await backend.payments()).toEqual([]);
    await backend.clearFaults();
    expect((await rider.book()).state).toBe('booked');
  });

  test("do the work and lose the answer, matching a route's pattern", async () => {
    const trip = await rider.book({ requestedTime: Date.now() + DAY });
    await backend.fault({ method: 'POST', path: '/trips/:id/cancel', dropResponse: true });
    await expect(rider.post(`/trips/${trip.id}/cancel`)).rejects.toThrow('Parse Error');
    expect((await reread(trip)).state).toBe('cancelled');
  });

  test('delay a call', async () => {
    await backend.fault({ method: 'GET', path: '/zone', delayMs: 300 });
    const started = performance.now();
    expect((await rider.get('/zone')).name).toBe('Test town');
    expect(performance.now() - started).toBeGreaterThan(290);
  });
});

test('a reset forgets riders, payments, faults and the time', async () => {
  await rider.book();
  await backend.advance(DAY / SECOND);
  await backend.fault({ method: 'GET', path: '/zone', status: 500 });
  await backend.reset();

  await expect(rider.get('/riders/me')).rejects.toThrow('401');
  expect(await backend.payments()).toEqual([]);
  expect((await backend.api.get('/zone')).name).toBe('Test town');
  expect(Math.abs((await backend.now()) - Date.now())).toBeLessThan(MINUTE);
});
