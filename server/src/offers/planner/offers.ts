import { isOpenAt, MINUTE, OFFER_LIFETIME, type Refusal, walkMinutesFor } from '@rideshare/rules';

import type { Service } from '../../service/service';
import { rideOf } from './insertion';
import { boardingTimeFor, longestRideFor } from './ride-terms';
import { findPlacements } from './search';
import { type Candidate, confirmedFirst, shortlist } from './shortlist';
import { chooseStops, type StopPair } from './stops';
import { CAREFUL, type Timeline, timelineOf } from './timeline';
import { travelTime } from './travel';
import type { Ask, Fleet, PlannedOffer, Ride } from './types';
import { isReporting } from './vehicles';
import { ceilToMinute, floorToMinute, inSameOrLaterWindow } from './windows';

/** How much later than the rider could be at the stop a pickup is still worth offering. */
const LONGEST_WAIT = { now: 30 * MINUTE, scheduled: 20 * MINUTE };

type Quote = {
  fleet: Fleet;
  service: Service;
  ask: Ask;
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

function candidatesFor(quote: Quote, pair: StopPair): Candidate[] {
  const { needs, requestedTime } = quote.ask;
  const walkMetres = Math.round(pair.pickup.metres);
  const dropoffWalkMetres = Math.round(pair.dropoff.metres);
  const walkMinutes = walkMinutesFor(walkMetres, needs);
  const dropoffWalkMinutes = walkMinutesFor(dropoffWalkMetres, needs);
  const wanted = wantedRide(quote, pair, walkMinutes);
  const search = inSameOrLaterWindow(wanted, {
    latest: wanted.windowStart + LONGEST_WAIT[requestedTime === null ? 'now' : 'scheduled'],
    // A vehicle does not set off for a ride now until the rider has made up their mind.
    spare: requestedTime === null ? OFFER_LIFETIME : 0,
    followsVehicle: requestedTime === null,
  });
  const placements = findPlacements(quote.timelines, {
    ...search,
    promise: (pickup) => {
      const ride = search.promise(pickup);
      return ride && quote.isOpen(ride.windowStart) ? ride : null;
    },
  });
  return placements.map(({ insertion, cost }) => {
    const { tripId: _unbooked, ...ride } = rideOf(insertion);
    const offer: PlannedOffer = {
      vehicle: insertion.timeline.run.vehicle,
      ride,
      pickupStop: pair.pickup.stop,
      dropoffStop: pair.dropoff.stop,
      etaPickup: insertion.pickup.start,
      etaDropoff: insertion.dropoff.start,
      walkMetres,
      walkMinutes,
      dropoffWalkMetres,
      dropoffWalkMinutes,
      reasons: [],
    };
    return { offer, cost };
  });
}

/** Reading the zone's clock is slow, and a quote asks about the same few minutes many times. */
function openingHoursOf({ zone }: Service): (instant: number) => boolean {
  const answers = new Map<number, boolean>();
  return (instant) => {
    const isOpen = answers.get(instant) ?? isOpenAt(zone, instant);
    answers.set(instant, isOpen);
    return isOpen;
  };
}

/** One to three promises that the fleet could keep. Nothing is reserved. */
export function planOffers(fleet: Fleet, service: Service, ask: Ask): PlannedOffer[] | Refusal {
  const stops = chooseStops(service, ask);
  if ('code' in stops) return stops;
  const timelines = fleet.runs
    .filter((run) => ask.requestedTime !== null || isReporting(fleet, run))
    .map((run) => timelineOf(fleet, run, CAREFUL));
  const quote = { fleet, service, ask, timelines, isOpen: openingHoursOf(service) };
  const offersBetween = (pairs: readonly StopPair[]): PlannedOffer[] =>
    shortlist(pairs.flatMap((pair) => candidatesFor(quote, pair)));

  const offers = confirmedFirst(offersBetween(stops.confirmed), offersBetween(stops.usable));
  return offers.length > 0 ? offers : { code: 'no_vehicle' };
}
