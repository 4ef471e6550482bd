import { DAY, MINUTE, OFFER_LIFETIME } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import { findRide, moveRide, placeRide, repairFleet, withRuns } from '../../src/offers/planner';
import { corner } from '../support/test-service';
import {
  dropoffOf,
  fleetOf,
  NOW,
  oneByOne,
  orderOf,
  quote,
  rideFor,
  runAt,
  standingUntil,
} from './support';

const ride = rideFor('a', corner(2, 2), corner(2, 8), 2, { isImmediate: true });
const fullVan = oneByOne(
  rideFor('full', corner(2, 0), corner(10, 10), 0, { seats: 6, windowEnd: NOW + MINUTE }),
);

describe('booking', () => {
  const pair = fleetOf([runAt(2, corner(2, 2)), runAt(4, corner(5, 5))]);

  test('uses the quoted van although another is nearer', () => {
    expect(placeRide(pair, ride, 'van-4')).toMatchObject({
      vehicle: { id: 'van-4' },
      visits: oneByOne(ride),
    });
  });

  test('keeps the same promise on another van when the quoted one has filled, or refuses', () => {
    const taken = runAt(2, corner(2, 0), { visits: fullVan });
    expect(findRide(placeRide(withRuns(pair, [taken]), ride, 'van-2'), 'a')).toEqual(ride);
    expect(placeRide(fleetOf([taken]), ride, 'van-2')).toBeNull();
  });

  test('still works in the last second of an offer from across town', () => {
    const fleet = fleetOf([runAt(2, corner(10, 10))]);
    const [offer] = quote(fleet);
    const later = standingUntil(fleet, NOW + OFFER_LIFETIME);
    expect(orderOf(placeRide(later, { ...offer.ride, tripId: 'a' }, 'van-2'))).toBe('+a -a');
  });

  test('turns to a van that has just gone silent only when there is no other', () => {
    const later = standingUntil(pair, NOW + 80_000, ['van-2']);
    expect(placeRide(later, ride, 'van-2').vehicle.id).toBe('van-4');
    expect(placeRide({ ...later, runs: [later.runs[0]] }, ride, 'van-2').vehicle.id).toBe('van-2');
    const droppedOut = fleetOf([runAt(2, corner(2, 2), { heardAt: NOW - 5 * MINUTE })]);
    expect(placeRide(droppedOut, ride, 'van-2')).toBeNull();
  });
});

describe("a dispatcher's assignment", () => {
  const fleetWith = (moved, target) =>
    fleetOf([runAt(1, corner(2, 1), { visits: oneByOne(moved) }), target]);

  test('moves the ride, and changes nothing when repeated', () => {
    const fleet = fleetWith(ride, runAt(2, corner(3, 3)));
    const runs = moveRide(fleet, 'a', 'van-2');
    expect(runs.map(orderOf)).toEqual(['', '+a -a']);
    expect(moveRide(withRuns(fleet, runs), 'a', 'van-2')).toEqual([]);
  });

  test('may make the ride late, and is not undone for that', () => {
    const tomorrow = rideFor('tomorrow', corner(0, 0), corner(5, 5), DAY / MINUTE);
    const busy = runAt(2, corner(2, 0), { visits: [...fullVan, ...oneByOne(tomorrow)] });
    const fleet = fleetWith(ride, busy);
    const repair = repairFleet(withRuns(fleet, moveRide(fleet, 'a', 'van-2')));
    expect(repair.map(orderOf)).toEqual(['+full -full +a -a +tomorrow -tomorrow']);
    expect(findRide(repair[0], 'a').windowEnd).toBeGreaterThan(ride.windowEnd);
  });

  test.for([
    ['seats', { seats: 5 }],
    ['a wheelchair space', { wheelchairSpaces: 1 }],
    ['a ramp', { needsRamp: true }],
  ])('is refused for want of %s', ([, needs]) => {
    const fleet = fleetWith({ ...ride, ...needs }, runAt(2, corner(3, 3), { capacity: 4 }));
    expect(moveRide(fleet, 'a', 'van-2')).toBeNull();
  });

  test('is refused for a party on board, an unknown trip or an unknown van', () => {
    const aboard = runAt(1, corner(2, 3), { visits: [dropoffOf({ ...ride, boardedAt: NOW })] });
    const fleet = fleetOf([aboard, runAt(2, corner(3, 3))]);
    expect(moveRide(fleet, 'a', 'van-2')).toBeNull();
    expect(moveRide(fleet, 'b', 'van-2')).toBeNull();
    expect(moveRide(fleet, 'a', 'van-9')).toBeNull();
  });
});
