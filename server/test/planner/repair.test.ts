import { MINUTE, SECOND } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import { findRide, repairFleet, withRuns } from '../../src/offers/planner';
import { corner } from '../support/test-service';
import {
  dropoffOf,
  fleetOf,
  inMinutes,
  NOW,
  oneByOne,
  orderOf,
  rideFor,
  runAt,
  standingUntil,
} from './support';

const rideIn = (minutes, overrides) => rideFor('a', corner(2, 2), corner(2, 8), minutes, overrides);
const holderOf = (runs) => runs.find((run) => findRide(run, 'a'));
const windowEndIn = (runs) => findRide(holderOf(runs), 'a').windowEnd;

/** Repairs every five seconds while no van moves, and lists each change. */
function standStill(start, minutes, silentIds = []) {
  const changes = [];
  let fleet = start;
  for (let now = NOW; now <= inMinutes(minutes); now += 5 * SECOND) {
    fleet = standingUntil(fleet, now, silentIds);
    const repair = repairFleet(fleet);
    const promised = windowEndIn(fleet.runs);
    fleet = withRuns(fleet, repair);
    expect(windowEndIn(fleet.runs)).toBeGreaterThan(now);
    if (repair.length === 0) continue;
    const outcome = windowEndIn(repair) > promised ? 'delayed' : 'in time';
    changes.push([holderOf(repair).vehicle.id, outcome]);
  }
  return changes;
}

describe('a late van', () => {
  const late = runAt(1, corner(10, 10), { visits: oneByOne(rideIn(-4, { needsRamp: true })) });

  test('hands its ride to a van that can keep the window and has what the rider needs', () => {
    const repair = repairFleet(fleetOf([late, runAt(2, corner(2, 2)), runAt(3, corner(3, 4))]));
    expect(holderOf(repair).vehicle.id).toBe('van-3');
    expect(findRide(holderOf(repair), 'a')).toMatchObject(findRide(late, 'a'));
    expect(repair).toMatchObject([{ visits: [] }, {}]);
  });

  test('keeps the ride in a later window when no van can', () => {
    const fleet = fleetOf([late, runAt(3, corner(10, 9))]);
    const repair = repairFleet(fleet);
    expect(findRide(repair[0], 'a')).toMatchObject({
      windowStart: inMinutes(9),
      windowEnd: inMinutes(19),
    });
    expect(repairFleet(withRuns(fleet, repair))).toEqual([]);
  });

  test('that is stuck moves the window in steps, not on every tick', () => {
    const stuck = runAt(1, corner(2, 1), { visits: oneByOne(rideIn(0)) });
    expect(standStill(fleetOf([stuck]), 30)).toEqual(Array(3).fill(['van-1', 'delayed']));
  });

  test('that misses a second window loses the ride to a van further away', () => {
    const stuck = runAt(1, corner(2, 1), { visits: oneByOne(rideIn(0)) });
    expect(standStill(fleetOf([stuck, runAt(2, corner(6, 6))]), 20)).toEqual([
      ['van-1', 'delayed'],
      ['van-2', 'delayed'],
    ]);
  });

  test('is not thought late for the time that a slow drop-off has already taken', () => {
    const slow = rideFor('b', corner(0, 0), corner(2, 1), -20, {
      boardingTime: 6 * MINUTE,
      boardedAt: inMinutes(-9),
    });
    const run = runAt(1, corner(2, 1), { visits: [dropoffOf(slow), ...oneByOne(rideIn(-7))] });
    expect(repairFleet(fleetOf([run]))).toEqual([]);
  });
});

describe('a silent van', () => {
  const silentFor = (seconds, visits) =>
    runAt(1, corner(2, 1), { visits, heardAt: NOW - seconds * SECOND });
  const spare = runAt(2, corner(5, 5));

  test('loses its ride after five minutes, and not before', () => {
    const visits = oneByOne(rideIn(5));
    expect(repairFleet(fleetOf([silentFor(299, visits), spare]))).toEqual([]);
    const repair = repairFleet(fleetOf([silentFor(300, visits), spare]));
    expect(repair.map(orderOf)).toEqual(['', '+a -a']);
  });

  test('is not blamed for silence from before the server was listening', () => {
    const fleet = fleetOf([runAt(1, null, { visits: oneByOne(rideIn(5)) }), spare]);
    expect(repairFleet({ ...fleet, listeningSince: inMinutes(-1) })).toEqual([]);
  });

  test.for([
    ['is hours off', oneByOne(rideIn(180))],
    ['it has reached', oneByOne(rideIn(-12, { arrivedAt: inMinutes(-8) }))],
    ['is on board', [dropoffOf(rideIn(-12, { boardedAt: inMinutes(-8) }))]],
  ])('keeps a ride that %s', ([, visits]) => {
    expect(repairFleet(fleetOf([silentFor(400, visits), spare]))).toEqual([]);
  });

  test('gives up a ride that is due, even to a van that will be late', () => {
    const repair = repairFleet(fleetOf([silentFor(400, oneByOne(rideIn(-8))), spare]));
    expect(holderOf(repair).vehicle.id).toBe('van-2');
    expect(windowEndIn(repair)).toBeGreaterThan(rideIn(-8).windowEnd);
  });

  test('with no van to take over never leaves a rider in a window that has ended', () => {
    const fleet = fleetOf([runAt(1, null, { visits: oneByOne(rideIn(0)) }), runAt(2, null)]);
    expect(standStill(fleet, 20)).toEqual(Array(2).fill(['van-1', 'delayed']));
  });
});

test('a van that has left the service loses all its rides at once', () => {
  const visits = oneByOne(rideIn(5), rideFor('b', corner(0, 0), corner(5, 5), 3 * 24 * 60));
  const repair = repairFleet(fleetOf([runAt(1, null, { visits, capacity: 0 }), runAt(2, null)]));
  expect(repair.map(orderOf)).toEqual(['', '+a -a +b -b']);
  expect(repair[1].visits).toMatchObject(visits);
});
