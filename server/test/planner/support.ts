import { arrangementsFor, MINUTE } from '@rideshare/rules';

import { placeRide, planOffers, withRuns } from '../../src/offers/planner';
import { corner, testService, van } from '../support/test-service';

/** A Wednesday, 10:00 in the test town. A block there takes about a minute to drive. */
export const NOW = Date.parse('2027-01-13T16:00:00Z');
export const town = testService();

export const inMinutes = (minutes) => NOW + minutes * MINUTE;

export function runAt(number, place, { visits = [], heardAt = NOW, ...vehicle } = {}) {
  return {
    vehicle: van(number, vehicle),
    position: place && { ...place, updatedAt: heardAt },
    visits,
  };
}

export function fleetOf(runs, now = NOW) {
  return { now, listeningSince: inMinutes(-60), travel: town.travel, runs };
}

/** The same fleet later on. No van has moved, and all but the silent ones still report. */
export function standingUntil(fleet, now, silentIds = []) {
  const report = (run) =>
    silentIds.includes(run.vehicle.id) || !run.position
      ? run
      : { ...run, position: { ...run.position, updatedAt: now } };
  return { ...fleet, now, runs: fleet.runs.map(report) };
}

export function askFor({ needs = [], passengers = 1, enhancedOptions = [], ...rest } = {}) {
  return {
    origin: corner(2, 2),
    destination: corner(2, 8),
    requestedTime: null,
    needs,
    arrangements: arrangementsFor(needs, { passengers, enhancedOptions }),
    ...rest,
  };
}

export function quote(fleet, ask = {}, service = town) {
  return planOffers(fleet, service, askFor(ask));
}

/** Books the first offer, and returns the fleet that holds it. */
export function book(fleet, tripId, ask = {}) {
  const [offer] = quote(fleet, ask);
  return withRuns(fleet, [placeRide(fleet, { ...offer.ride, tripId }, offer.vehicle.id)]);
}

export function rideFor(tripId, pickup, dropoff, opensInMinutes, overrides = {}) {
  return {
    tripId,
    pickup,
    dropoff,
    windowStart: inMinutes(opensInMinutes),
    windowEnd: inMinutes(opensInMinutes + 10),
    longestRide: 25 * MINUTE,
    boardingTime: MINUTE,
    seats: 1,
    wheelchairSpaces: 0,
    needsRamp: false,
    arrivedAt: null,
    boardedAt: null,
    ...overrides,
  };
}

export const pickupOf = (ride) => ({ kind: 'pickup', ride });
export const dropoffOf = (ride) => ({ kind: 'dropoff', ride });
export const oneByOne = (...rides) => rides.flatMap((ride) => [pickupOf(ride), dropoffOf(ride)]);

/** A run as "+a +b -a -b". */
export function orderOf(run) {
  return run.visits
    .map(({ kind, ride }) => `${kind === 'pickup' ? '+' : '-'}${ride.tripId}`)
    .join(' ');
}
