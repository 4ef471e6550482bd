import { MINUTE } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import {
  findRide,
  forecastRun,
  travelTime,
  withArrival,
  withBoarding,
  withoutRide,
} from '../../src/offers/planner';
import { corner } from '../support/test-service';
import {
  dropoffOf,
  fleetOf,
  inMinutes,
  NOW,
  oneByOne,
  orderOf,
  pickupOf,
  rideFor,
  runAt,
  town,
} from './support';

const a = rideFor('a', corner(2, 2), corner(2, 6), 0);
const b = rideFor('b', corner(2, 4), corner(2, 8), 4);
const tomorrow = rideFor('z', corner(2, 7), corner(0, 0), 24 * 60);
const runOf = (visits) => runAt(1, corner(2, 0), { visits });
const shared = runOf([pickupOf(a), pickupOf(b), dropoffOf(a), dropoffOf(b)]);
const twoBlocks = travelTime(town.travel, corner(2, 0), corner(2, 2));

describe("drivers' reports", () => {
  test('in the planned order keep the plan', () => {
    const arrived = withArrival(shared, 'a', inMinutes(2));
    const boarded = withBoarding(arrived, a, inMinutes(3));
    expect([arrived, boarded, withoutRide(boarded, 'a')].map(orderOf)).toEqual([
      '+a +b -a -b',
      '+b -a -b',
      '+b -b',
    ]);
    expect(findRide(boarded, 'a')).toMatchObject({
      arrivedAt: inMinutes(2),
      boardedAt: inMinutes(3),
    });
  });

  test('change nothing when repeated', () => {
    const boarded = withBoarding(shared, a, NOW);
    expect(withBoarding(boarded, a, inMinutes(1))).toBe(boarded);
    expect(withArrival(boarded, 'a', inMinutes(1))).toBe(boarded);
    expect(withoutRide(boarded, 'other')).toBe(boarded);
  });

  test('out of order bring that pickup to the front', () => {
    expect(orderOf(withArrival(shared, 'b', NOW))).toBe('+b +a -a -b');
  });

  test('out of order never leave a plan that overfills the van', () => {
    const [first, second] = [a, b].map((ride) => ({ ...ride, seats: 4 }));
    const run = runOf(oneByOne(first, second));
    expect(orderOf(withArrival(run, 'b', NOW))).toBe('+b -b +a -a');
    expect(orderOf(withBoarding(run, second, NOW))).toBe('-b +a -a');
  });

  test('put back the drop-off of a rider who was given up on, along the way and today', () => {
    expect(orderOf(withBoarding(runOf(oneByOne(b, tomorrow)), a, NOW))).toBe('+b -a -b +z -z');
    expect(orderOf(withBoarding(runOf(oneByOne(tomorrow)), a, NOW))).toBe('-a +z -z');
    expect(orderOf(withBoarding(runOf([]), a, NOW))).toBe('-a');
  });
});

describe('the forecast', () => {
  const forecastOf = (run, now = NOW) => forecastRun(fleetOf([run], now), run);

  test('adds driving and time at stops, and waits for a window to open', () => {
    const later = { ...b, windowStart: inMinutes(8) };
    const [first, second, third] = forecastOf(
      runOf([pickupOf(a), pickupOf(later), dropoffOf(a), dropoffOf(later)]),
    );
    expect(first).toMatchObject({ arrival: NOW + twoBlocks, start: NOW + twoBlocks });
    expect(second).toMatchObject({ arrival: NOW + 2 * twoBlocks + MINUTE, start: inMinutes(8) });
    expect(third.arrival).toBe(inMinutes(9) + twoBlocks);
  });

  test('has an empty van arrive just in time', () => {
    expect(forecastOf(runOf(oneByOne(tomorrow)))[0].arrival).toBe(tomorrow.windowStart);
  });

  test('slips while a van waits for its rider', () => {
    const waiting = withArrival({ ...shared, position: { ...a.pickup, updatedAt: NOW } }, 'a', NOW);
    const [first, second] = forecastOf(waiting, inMinutes(6));
    expect([first.arrival, second.arrival]).toEqual([NOW, inMinutes(6) + twoBlocks]);
  });
});
