import { MINUTE, OFFER_LIFETIME, walkMinutesFor } from '@rideshare/rules';

import type { Service } from '../../service/service';
import { rideOf } from './insertion';
import { boardingTimeFor, longestRideFor } from './ride-terms';
import { findPlacements } from './search';
import type { Candidate } from './shortlist';
import type { StopChoice, StopPair } from './stops';
import type { Timeline } from './timeline';
import { travelTime } from './travel';
import type { Ask, Fleet, PlannedOffer, Ride } from './types';
import { ceilToMinute, floorToMinute, inSameOrLaterWindow } from './windows';

/** How much later than the rider could be at the stop a pickup is still worth offering. */
export const LONGEST_WAIT = { now: 30 * MINUTE, scheduled: 20 * MINUTE };

export type Quote = {
  fleet: Fleet;
  service: Service;
  ask: Ask;
  stops: StopChoice;
  timelines: readonly Timeline[];
  isOpen: (instant: number) => boolean;
};

/** The ride between two stops, in the earliest window that the rider could make. */
function wantedRide({ fleet, service, ask }: Quote, pair: StopPair, walkMinutes: number): Ride {
  const pickup = { lat: pair.pickup.stop.lat, lon: pair.pickup.stop.lon };
  const dropoff = { lat: pair.dropoff.stop.lat, lon: pair.dropoff.stop.lon };
  const boardingTime = boardingTimeFor(ask);
  const windowStart = Math.max(
    ceilToMinute(fleet.now + walkMinutes * MINUTE),
    floorToMinute(ask.requestedTime ?? fleet.now),
  );
  return {
    tripId: '',
    pickup,
    dropoff,
    windowStart,
    windowEnd: windowStart + service.zone.pickupWindowMinutes * MINUTE,
    longestRide: longestRideFor(travelTime(fleet.travel, pickup, dropoff), boardingTime),
    boardingTime,
    seats: ask.arrangements.seats,
    wheelchairSpaces: ask.arrangements.wheelchairSpaces,
    needsRamp: ask.arrangements.isStepFree,
    arrivedAt: null,
    boardedAt: null,
    isImmediate: ask.requestedTime === null,
  };
}

/** What a pair of stops would offer with a vehicle there on time and nobody else on board. */
type Ideal = Omit<PlannedOffer, 'vehicle'>;

export function idealFor(quote: Quote, pair: StopPair): Ideal {
  const { ask, fleet } = quote;
  const walkMetres = Math.round(pair.pickup.metres);
  const dropoffWalkMetres = Math.round(pair.dropoff.metres);
  const walkMinutes = walkMinutesFor(walkMetres, ask.needs);
  const ride = wantedRide(quote, pair, walkMinutes);
  const drive = travelTime(fleet.travel, ride.pickup, ride.dropoff);
  return {
    ride,
    pickupStop: pair.pickup.stop,
    dropoffStop: pair.dropoff.stop,
    etaPickup: ride.windowStart,
    etaDropoff: ride.windowStart + ride.boardingTime + drive,
    walkMetres,
    walkMinutes,
    dropoffWalkMetres,
    dropoffWalkMinutes: walkMinutesFor(dropoffWalkMetres, ask.needs),
    reasons: [],
  };
}

/** The ways in which the fleet could give that ride, or one like it a little later. */
export function candidatesFor({ ask, timelines, isOpen }: Quote, ideal: Ideal): Candidate[] {
  const isNow = ask.requestedTime === null;
  const search = inSameOrLaterWindow(ideal.ride, {
    latest: ideal.ride.windowStart + LONGEST_WAIT[isNow ? 'now' : 'scheduled'],
    // A vehicle does not set off for a ride now until the rider has made up their mind.
    spare: isNow ? OFFER_LIFETIME : 0,
    followsVehicle: isNow,
  });
  const placements = findPlacements(timelines, {
    ...search,
    promise: (pickup) => {
      const ride = search.promise(pickup);
      return ride && isOpen(ride.windowStart) ? ride : null;
    },
  });
  return placements.map(({ insertion, cost }) => {
    const offer = {
      vehicle: insertion.timeline.run.vehicle,
      ...ideal,
      ride: rideOf(insertion),
      etaPickup: insertion.pickup.start,
      etaDropoff: insertion.dropoff.start,
    };
    return { offer, cost };
  });
}
