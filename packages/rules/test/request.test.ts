import fc from 'fast-check';
import { expect, test } from 'vitest';

import { corner, testService } from '../../../server/test/support/test-service';
import { checkTripEnds, checkTripRequest } from '../src';

const { zone } = testService();
const NOW = Date.parse('2027-01-13T18:00Z');
const GENERAL = { paratransitState: 'none', paratransitExpires: null };
const APPROVED = { paratransitState: 'approved', paratransitExpires: null };
const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

function check(rider, changes, inZone = zone) {
  const [origin, destination] = [corner(1, 1), corner(5, 5)];
  const ends = {
    originLat: origin.lat,
    originLon: origin.lon,
    destLat: destination.lat,
    destLon: destination.lon,
  };
  return checkTripRequest(
    inZone,
    rider,
    { ...ends, passengers: 1, enhancedOptions: [], mode: 'now', ...changes },
    NOW,
  );
}

test('says which end is outside, as soon as that end is chosen', () => {
  const [inside, outside] = [corner(1, 1), corner(20, 1)];
  expect(checkTripEnds(zone.polygon, outside, null)).toEqual({
    code: 'outside_zone',
    end: 'origin',
  });
  expect(checkTripEnds(zone.polygon, null, outside)).toEqual({
    code: 'outside_zone',
    end: 'destination',
  });
  expect(checkTripEnds(zone.polygon, inside, null)).toBeNull();
  expect(checkTripEnds(zone.polygon, inside, corner(-1, -1))).toBeNull();
});

test('exactly 200 m is far enough and a centimetre less is not, wherever the trip starts', () => {
  const step = fc.double({ min: 0, max: 9, noNaN: true });
  const property = fc.property(step, step, (row, column) => {
    const origin = corner(row, column);
    const north = (metres) => ({ ...origin, lat: origin.lat + metres / METRES_PER_DEGREE });
    expect(checkTripEnds(zone.polygon, origin, north(200))).toBeNull();
    expect(checkTripEnds(zone.polygon, origin, north(199.99))).toEqual({ code: 'too_close' });
  });
  fc.assert(property, { seed: 200 });
});

test('enhanced options need approval, and door-side pickup needs the zone to offer it', () => {
  const doorSide = { enhancedOptions: ['door_side_pickup'] };
  expect(check(GENERAL, { enhancedOptions: ['companion'] })).toEqual({ code: 'not_eligible' });
  expect(check(APPROVED, doorSide)).toBeNull();
  expect(check(APPROVED, doorSide, { ...zone, doorSidePickup: false })).toEqual({
    code: 'not_eligible',
  });
});

test('a requested time counts only for a scheduled ride', () => {
  const requestedTime = '2027-01-21T12:00:00-06:00';
  expect(check(GENERAL, { mode: 'scheduled', requestedTime })?.code).toBe('too_far_ahead');
  expect(check(GENERAL, { mode: 'now', requestedTime })).toBeNull();
});
