import { metresBetween, MINUTE, walkMinutesFor } from '@rideshare/rules';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import {
  moveRide,
  placeRide,
  planOffers,
  repairFleet,
  withArrival,
  withBoarding,
  withoutRide,
  withRuns,
} from '../../src/offers/planner';
import * as shortlisting from '../../src/offers/planner/shortlist';
import { randomEnds } from '../simulation/demand';
import { seededRandom } from '../simulation/random';
import { driveMs } from '../simulation/roads';
import { generatedTown } from '../simulation/town';
import { askFor, fleetOf, inMinutes, NOW, runAt, standingUntil } from './support';

const service = generatedTown(seededRandom(7), { stops: 120, sideMetres: 3500 });
const SEEDED = { seed: 20270113, numRuns: 60 };

const anyAsk = fc
  .record({
    seed: fc.nat(),
    needs: fc.subarray(['wheelchair', 'step_free', 'short_walk', 'low_vision'], { maxLength: 2 }),
    enhancedOptions: fc.subarray(['companion', 'extra_boarding_time', 'door_side_pickup']),
    passengers: fc.integer({ min: 1, max: 4 }),
    requestedTime: fc.option(fc.integer({ min: 15, max: 90 }).map(inMinutes), { freq: 2 }),
    acceptsEarlier: fc.constant(true),
  })
  .map(({ seed, ...ask }) => askFor({ ...ask, ...randomEnds(seededRandom(seed), service) }));
const manyAsks = fc.array(anyAsk, { minLength: 10, maxLength: 25 });

/** Books the last offer for each ask on three vans, calling `inspect` on the way. */
function bookAll(asks, inspect = () => {}) {
  let fleet = fleetOf([1, 2, 3].map((number) => runAt(number, service.stops[number])));
  asks.forEach((ask, index) => {
    const offers = planOffers(fleet, service, ask);
    if (!Array.isArray(offers)) return;
    inspect(offers, ask);
    const { ride, vehicle } = offers.at(-1);
    const run = placeRide(fleet, { ...ride, tripId: `trip-${index}` }, vehicle.id);
    expect(run.vehicle).toBe(vehicle);
    fleet = withRuns(fleet, [run]);
  });
  return fleet;
}

const tripIdsIn = (runs) =>
  runs.flatMap(({ visits }) =>
    visits.filter(({ kind }) => kind === 'dropoff').map(({ ride }) => ride.tripId),
  );

function expectRoomForAll({ vehicle, visits }) {
  const aboard = new Set(visits.map(({ ride }) => ride).filter((ride) => ride.boardedAt !== null));
  for (const { kind, ride } of visits) {
    if (kind === 'dropoff') expect(aboard.delete(ride)).toBe(true);
    else aboard.add(ride);
    const total = (field) => [...aboard].reduce((sum, rider) => sum + rider[field], 0);
    expect(total('seats')).toBeLessThanOrEqual(vehicle.capacity);
    expect(total('wheelchairSpaces')).toBeLessThanOrEqual(vehicle.wheelchairSpaces);
    if (ride.needsRamp) expect(vehicle.wheelchairSpaces).toBeGreaterThan(0);
  }
  expect(aboard.size).toBe(0);
}

function expectPromisesKept({ position, visits }, slowdown) {
  const boardings = new Map();
  let [place, time] = [position, NOW];
  for (const { kind, ride } of visits) {
    time += driveMs(service.travel, place, ride[kind]) * slowdown;
    const limit = kind === 'pickup' ? ride.windowEnd : boardings.get(ride) + ride.longestRide;
    expect(time).toBeLessThanOrEqual(limit + 100);
    if (kind === 'pickup') {
      time = Math.max(time, ride.windowStart);
      boardings.set(ride, time);
    }
    [place, time] = [ride[kind], time + ride.boardingTime];
  }
}

function expectSoundOffer(offer, ask) {
  const { ride, pickupStop, dropoffStop, walkMetres, dropoffWalkMetres } = offer;
  expect(pickupStop.id).not.toBe(dropoffStop.id);
  expect(Math.max(walkMetres, dropoffWalkMetres)).toBeLessThanOrEqual(800);
  expect(walkMetres + dropoffWalkMetres - 1).toBeLessThan(
    metresBetween(ask.origin, ask.destination),
  );
  expect([ride.windowStart % MINUTE, ride.windowEnd - ride.windowStart]).toEqual([0, 10 * MINUTE]);
  expect(ride.windowStart).toBeGreaterThanOrEqual(inMinutes(walkMinutesFor(walkMetres, ask.needs)));
  expect(ride.windowStart < (ask.requestedTime ?? NOW)).toBe(
    offer.reasons.includes('earlier_window'),
  );
  expect(offer.etaPickup).toBeGreaterThanOrEqual(ride.windowStart);
  expect(offer.etaPickup).toBeLessThanOrEqual(ride.windowEnd);
  expect(offer.etaDropoff - offer.etaPickup).toBeLessThanOrEqual(ride.longestRide);
  if (ask.arrangements.isStepFree) {
    expect([pickupStop.access, dropoffStop.access]).not.toContain('no');
  }
}

test('offers are sound, truly labelled, and none is worse than another in every way', () => {
  const check = (offers, ask) => {
    const unconfirmed = ({ pickupStop, dropoffStop }) =>
      [pickupStop, dropoffStop].filter(({ access }) => access !== 'yes').length;
    const measures = {
      soonest: (offer) => offer.ride.windowStart,
      least_walking: (offer) => offer.walkMetres + offer.dropoffWalkMetres,
      earliest_arrival: (offer) => offer.etaDropoff,
      step_free: (offer) => (ask.arrangements.isStepFree ? unconfirmed(offer) : 0),
      earlier_window: (offer) => Number(offer.ride.windowStart >= ask.requestedTime),
      later_window: (offer) => Number(offer.ride.windowStart <= ask.requestedTime),
    };
    expect([1, 2, 3]).toContain(offers.length);
    for (const offer of offers) {
      expectSoundOffer(offer, ask);
      expect(offer.reasons).not.toEqual([]);
      for (const other of offers.filter((candidate) => candidate !== offer)) {
        expect(Object.values(measures).some((of) => of(offer) < of(other))).toBe(true);
        expect(offer.reasons.filter((why) => measures[why](other) < measures[why](offer))).toEqual(
          [],
        );
      }
    }
  };
  fc.assert(
    fc.property(manyAsks, (asks) => void bookAll(asks, check)),
    SEEDED,
  );
});

test('passing over stops that could not pay off changes no offer', () => {
  const offersFor = (asks) => {
    const all = [];
    bookAll(asks, (offers) => all.push(offers));
    return all;
  };
  const samples = fc.sample(manyAsks, { ...SEEDED, numRuns: 20 });
  const worthSearching = vi.spyOn(shortlisting, 'couldBeShortlisted');
  const pruned = samples.map(offersFor);
  expect(worthSearching).toHaveReturnedWith(false);
  worthSearching.mockReturnValue(true);
  const exhaustive = samples.map(offersFor);
  worthSearching.mockRestore();
  expect(pruned).toEqual(exhaustive);
});

test('every promise holds in traffic from 20% faster to 20% slower, whoever cancels', () => {
  fc.assert(
    fc.property(manyAsks, fc.uniqueArray(fc.nat(24)), (asks, cancelled) => {
      const fleet = bookAll(asks);
      expect(repairFleet(fleet)).toEqual([]);
      for (const booked of fleet.runs) {
        const left = cancelled.reduce((run, index) => withoutRide(run, `trip-${index}`), booked);
        for (const run of [booked, left]) {
          expectRoomForAll(run);
          for (const slowdown of [0.8, 1, 1.2]) expectPromisesKept(run, slowdown);
        }
      }
    }),
    SEEDED,
  );
});

test('repairs and assignments lose no ride, overfill no van, and settle', () => {
  const silentIds = fc.subarray(['van-1', 'van-2', 'van-3']);
  const moves = fc.array(fc.tuple(fc.nat(9), fc.integer({ min: 1, max: 3 })), { maxLength: 3 });
  fc.assert(
    fc.property(manyAsks, fc.nat(40), silentIds, moves, (asks, minutes, silent, assignments) => {
      const booked = bookAll(asks);
      let fleet = standingUntil(booked, inMinutes(minutes), silent);
      for (const [trip, van] of assignments) {
        fleet = withRuns(fleet, moveRide(fleet, `trip-${trip}`, `van-${van}`) ?? []);
      }
      for (let tick = 0; tick < 4; tick += 1) {
        fleet = withRuns(fleet, repairFleet(fleet));
        expect(tripIdsIn(fleet.runs).sort()).toEqual(tripIdsIn(booked.runs).sort());
        fleet.runs.forEach(expectRoomForAll);
        const ended = fleet.runs.flatMap(({ visits }) =>
          visits.filter(({ ride }) => ride.windowEnd <= fleet.now),
        );
        expect(ended).toEqual([]);
      }
      expect(repairFleet(fleet)).toEqual([]);
    }),
    SEEDED,
  );
});

test('any waiting party can be reported first without overfilling the plan', () => {
  fc.assert(
    fc.property(manyAsks, (asks) => {
      for (const run of bookAll(asks).runs) {
        for (const { ride } of run.visits) {
          expectRoomForAll(withArrival(run, ride.tripId, NOW));
          expectRoomForAll(withBoarding(withoutRide(run, ride.tripId), ride, NOW));
        }
      }
    }),
    { ...SEEDED, numRuns: 15 },
  );
});
