import { DAY, DOOR_STOP_ID, MINUTE, SECOND } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import { travelTime } from '../../src/offers/planner';
import { offset } from '../simulation/roads';
import { corner, testService } from '../support/test-service';
import {
  book,
  dropoffOf,
  fleetOf,
  inMinutes,
  NOW,
  oneByOne,
  orderOf,
  quote,
  rideFor,
  runAt,
  town,
} from './support';

const oneVan = fleetOf([runAt(1, corner(2, 0))]);
const NO_VEHICLE = { code: 'no_vehicle' };

function townWithAccess(accessById, otherwise = 'yes') {
  return testService({
    stops: town.stops.map((stop) => ({ ...stop, access: accessById[stop.id] ?? otherwise })),
  });
}

test('travel time is the straight line, times the detour, at the speed', () => {
  const time = travelTime(
    { speedKmh: 36, detourFactor: 1.5 },
    corner(0, 0),
    offset(corner(0, 0), 1000, 0),
  );
  expect(time).toBe(150 * SECOND);
});

describe('a ride now', () => {
  test('has a window that opens on the minute in which the van is expected', () => {
    const offers = quote(fleetOf([runAt(2, corner(2, 7))]));
    expect(offers[0]).toMatchObject({
      pickupStop: { id: 'stop-2-2' },
      dropoffStop: { id: 'stop-2-8' },
      ride: { windowStart: inMinutes(4), windowEnd: inMinutes(14) },
      walkMetres: 0,
      reasons: ['soonest', 'least_walking', 'earliest_arrival'],
    });
    expect(offers[0].etaPickup).toBe(NOW + travelTime(town.travel, corner(2, 7), corner(2, 2)));
  });

  test('waits for the walk, at the pace of the rider', () => {
    const fleet = fleetOf([runAt(1, corner(2, 2))]);
    const origin = offset(corner(2, 2), 170, 0);
    const [usual] = quote(fleet, { origin });
    const [slow] = quote(fleet, { origin, needs: ['short_walk'] });
    expect([usual.walkMinutes, usual.ride.windowStart]).toEqual([3, inMinutes(3)]);
    expect([slow.walkMinutes, slow.ride.windowStart]).toEqual([6, inMinutes(6)]);
  });

  test.for([
    [60, true],
    [61, false],
  ])('from a van last heard %i s ago is offered: %s', ([seconds, isOffered]) => {
    const fleet = fleetOf([runAt(1, corner(2, 0), { heardAt: NOW - seconds * SECOND })]);
    expect(Array.isArray(quote(fleet))).toBe(isOffered);
  });

  test('is not offered with a window that opens after closing', () => {
    const service = testService({
      zone: { serviceHours: [{ weekday: 3, open: '07:00', close: '10:04' }] },
    });
    expect(quote(oneVan, {}, service)).toHaveLength(1);
    expect(quote(fleetOf([runAt(1, corner(10, 10))]), {}, service)).toEqual(NO_VEHICLE);
  });

  test('can trade a longer walk for a sooner pickup', () => {
    const due = rideFor('a', corner(3, 2), corner(10, 2), 4, {
      windowEnd: inMinutes(6),
      longestRide: 11 * MINUTE,
    });
    const fleet = fleetOf([runAt(2, corner(7, 2), { visits: oneByOne(due) })]);
    const offers = quote(fleet, {
      origin: offset(corner(2, 2), 140, 0),
      destination: corner(10, 2),
    });
    expect(offers.map(({ pickupStop, reasons }) => [pickupStop.id, reasons])).toEqual([
      ['stop-3-2', ['soonest', 'earliest_arrival']],
      ['stop-2-2', ['least_walking']],
    ]);
  });
});

describe('a scheduled ride', () => {
  const requestedTime = NOW + 3 * DAY;

  test('needs no position, and its window holds the time asked for', () => {
    const fleet = fleetOf([runAt(1, null)]);
    expect(quote(fleet)).toEqual(NO_VEHICLE);
    const [{ ride }] = quote(fleet, { requestedTime: requestedTime + 20 * SECOND });
    expect([ride.windowStart, ride.windowEnd]).toEqual([
      requestedTime,
      requestedTime + 10 * MINUTE,
    ]);
  });

  test('holds its seats days ahead, and leaves today free', () => {
    const party = { requestedTime, passengers: 4 };
    const fleet = book(oneVan, 'a', party);
    const [{ ride }] = quote(fleet, party);
    expect(ride.windowStart).toBeGreaterThan(requestedTime);
    expect(orderOf(book(book(fleet, 'b', party), 'c').runs[0])).toBe('+c -c +a -a +b -b');
  });

  describe('at a time that is taken', () => {
    /** The one van is full from `from` minutes ahead, for about `length` minutes. */
    const fullFrom = (from, length) => {
      const terms = {
        seats: 6,
        windowEnd: inMinutes(from + 1),
        boardingTime: (length / 2) * MINUTE,
      };
      const party = rideFor('full', corner(2, 2), corner(2, 3), from, terms);
      return fleetOf([runAt(1, corner(2, 0), { visits: oneByOne(party) })]);
    };
    const choicesAt = (minutes, fleet, acceptsEarlier = true) =>
      quote(fleet, {
        requestedTime: inMinutes(minutes),
        destination: corner(2, 4),
        acceptsEarlier,
      }).map(({ ride, reasons }) => [(ride.windowStart - NOW) / MINUTE, ...reasons]);

    test('is offered the nearest windows after and before it', () => {
      expect(choicesAt(120, fullFrom(120, 16))).toEqual([
        [129, 'later_window'],
        [115, 'earlier_window'],
      ]);
    });

    test('is offered no earlier window unless the request accepts one', () => {
      expect(choicesAt(120, fullFrom(120, 16), false)).toEqual([
        [129, 'soonest', 'least_walking', 'earliest_arrival'],
      ]);
    });

    test('is offered an earlier window where there is no later one', () => {
      expect(choicesAt(120, fullFrom(120, 60))).toEqual([[115, 'earlier_window']]);
    });

    test('is offered no earlier window with less than the least notice', () => {
      expect(choicesAt(64, fullFrom(64, 16)).map(([minutes]) => minutes)).toEqual([73]);
    });
  });

  test('that is due soon goes to a van on the road rather than a silent one', () => {
    const fleet = fleetOf([runAt(2, null), runAt(1, corner(10, 10))]);
    expect(quote(fleet, { requestedTime: inMinutes(60) })[0].vehicle.id).toBe('van-1');
  });
});

describe('sharing', () => {
  test('two parties going the same way ride together', () => {
    const fleet = book(book(oneVan, 'a'), 'b', { origin: corner(2, 4), destination: corner(2, 9) });
    expect(orderOf(fleet.runs[0])).toBe('+a +b -a -b');
  });

  test.for([
    ['seats', { passengers: 4 }],
    ['wheelchair spaces', { needs: ['wheelchair'] }],
  ])('stops where the %s run out', ([, party]) => {
    expect(orderOf(book(book(oneVan, 'a', party), 'b', party).runs[0])).toBe('+a -a +b -b');
  });

  test("never stretches a passenger's ride past its longest", () => {
    const orderWith = (longestRide) => {
      const aboard = rideFor('a', corner(2, 0), corner(2, 8), -2, { boardedAt: NOW, longestRide });
      const fleet = fleetOf([runAt(1, corner(2, 0), { visits: [dropoffOf(aboard)] })]);
      return orderOf(book(fleet, 'b', { origin: corner(4, 2), destination: corner(2, 9) }).runs[0]);
    };
    expect(orderWith(20 * MINUTE)).toBe('+b -a -b');
    expect(orderWith(11 * MINUTE)).toBe('-a +b -b');
  });

  test('a late van is not made later, but its time afterwards is still offered', () => {
    const late = rideFor('a', corner(2, 8), corner(2, 1), -9);
    const fleet = fleetOf([runAt(1, corner(2, 0), { visits: oneByOne(late) })]);
    expect(orderOf(book(fleet, 'b').runs[0])).toBe('+a +b -a -b');
  });

  test('a van that is about to arrive is not turned away', () => {
    const near = rideFor('a', corner(2, 4), corner(2, 8), 0);
    const fleet = fleetOf([runAt(1, corner(2, 2), { visits: oneByOne(near) })]);
    expect(orderOf(book(fleet, 'b').runs[0])).toMatch(/^\+a/);
  });
});

describe('stops', () => {
  test.for(['origin', 'destination'])('none near the %s is refused, naming that end', (end) => {
    expect(quote(oneVan, { [end]: corner(-3, 5) })).toEqual({ code: 'no_stop_nearby', end });
  });

  test('a ride is refused where walking the whole way is shorter', () => {
    const ends = {
      origin: offset(corner(2, 2), 0, -110),
      destination: offset(corner(2, 2), 0, 110),
    };
    expect(quote(oneVan, ends)).toMatchObject({ code: 'no_stop_nearby' });
  });

  test('a step-free rider is never sent to a stop with steps', () => {
    const service = townWithAccess({ 'stop-2-2': 'no', 'stop-2-8': 'no' });
    const [offer] = quote(oneVan, { needs: ['step_free'] }, service);
    expect([offer.pickupStop.access, offer.dropoffStop.access]).toEqual(['yes', 'yes']);
    expect(quote(oneVan, {}, service)[0].pickupStop.id).toBe('stop-2-2');
    expect(quote(oneVan, { needs: ['wheelchair'] }, townWithAccess({}, 'no'))).toMatchObject({
      code: 'no_stop_nearby',
    });
  });

  test('a confirmed stop comes first, and a much nearer unconfirmed one second', () => {
    const service = townWithAccess({ 'stop-2-2': 'unknown' });
    const accessFrom = (origin) =>
      quote(oneVan, { origin, needs: ['wheelchair'] }, service).map((o) => o.pickupStop.access);
    expect(accessFrom(corner(2, 2))).toEqual(['yes', 'unknown']);
    expect(accessFrom(offset(corner(2, 2), 180, 0))).toEqual(['yes']);
  });

  test('unconfirmed stops are used where there are no others', () => {
    const [offer] = quote(oneVan, { needs: ['wheelchair'] }, townWithAccess({}, 'unknown'));
    expect([offer.pickupStop.id, offer.dropoffStop.id]).toEqual(['stop-2-2', 'stop-2-8']);
  });
});

describe('needs and options', () => {
  const mixed = fleetOf([runAt(1, corner(2, 1)), runAt(2, corner(2, 4))]);

  test('a van with a ramp is kept free where another would do', () => {
    expect(quote(mixed).map(({ vehicle }) => vehicle.id)).toEqual(['van-2']);
  });

  test.for(['wheelchair', 'step_free'])('%s gets a van with a ramp, or none', (need) => {
    expect(quote(mixed, { needs: [need] })[0].vehicle.id).toBe('van-1');
    expect(quote(fleetOf([runAt(2, corner(2, 2))]), { needs: [need] })).toEqual(NO_VEHICLE);
  });

  test('a companion takes a seat', () => {
    const small = fleetOf([runAt(1, corner(2, 0), { capacity: 4 })]);
    expect(quote(small, { passengers: 4 })).toHaveLength(1);
    expect(quote(small, { passengers: 4, enhancedOptions: ['companion'] })).toEqual(NO_VEHICLE);
  });

  test('extra boarding time makes the stop three minutes longer', () => {
    const [extra] = quote(oneVan, { enhancedOptions: ['extra_boarding_time'] });
    expect(extra.etaDropoff - quote(oneVan)[0].etaDropoff).toBe(3 * MINUTE);
  });

  test('door-side pickup is at the origin, however far that is from a stop', () => {
    const origin = corner(-3, 5);
    expect(quote(oneVan, { origin, enhancedOptions: ['door_side_pickup'] })).toMatchObject([
      { pickupStop: { id: DOOR_STOP_ID, ...origin }, ride: { pickup: origin }, walkMetres: 0 },
    ]);
  });
});
