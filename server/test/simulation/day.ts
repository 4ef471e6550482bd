import { arrangementsFor, HOUR, instantAt, POSITION_INTERVAL } from '@rideshare/rules';

import {
  findRide,
  placeRide,
  planOffers,
  repairFleet,
  withoutRide,
  withRuns,
} from '../../src/offers/planner';
import { randomRequests } from './demand';
import { createDriver } from './driver';
import { seededRandom } from './random';

/** The least and most by which a drive's time is multiplied. */
export const TRAFFIC = { onTime: [1, 1], uneven: [0.8, 1.2], slow: [1.2, 1.2] };

const WEDNESDAY = '2027-01-13';

/**
 * Plays a day from 07:00 to 19:00 through the planner, and returns what happened to each request.
 * `breakdown` is `{ vehicleId, afterHours }`: that van stops and falls silent once it is empty.
 */
export function simulateDay(service, { seed, traffic, requests = 400, breakdown = null }) {
  const random = seededRandom(seed);
  const opening = instantAt({ date: WEDNESDAY, time: '07:00' }, service.zone.timezone);
  const trips = randomRequests(random, service, opening, requests);
  const events = [];
  const drivers = service.vehicles.map((vehicle) =>
    createDriver({
      vehicle,
      place: random.pick(service.stops),
      travel: service.travel,
      traffic: () => random.between(...traffic),
      record: (event) => events.push(event),
    }),
  );

  let now = trips[0].askedAt;
  let runs = service.vehicles.map((vehicle) => ({ vehicle, position: null, visits: [] }));
  let agenda = trips.map((trip) => ({ at: trip.askedAt, act: () => ask(trip) }));
  const fleet = () => ({ now, listeningSince: trips[0].askedAt, travel: service.travel, runs });
  const replace = (changed) => {
    ({ runs } = withRuns(fleet(), changed));
  };

  function ask(trip) {
    trip.askedAt = now;
    const arrangements = arrangementsFor(trip.needs, trip);
    const answer = planOffers(fleet(), service, { ...trip, arrangements });
    if (!Array.isArray(answer)) {
      trip.refusal = answer.code;
      return;
    }
    trip.offers = answer;
    agenda.push({ at: now + trip.thinksFor, act: () => book(trip) });
  }

  function book(trip) {
    const offer = trip.offers[Math.floor(trip.choice * trip.offers.length)];
    const run = placeRide(fleet(), { ...offer.ride, tripId: trip.id }, offer.vehicle.id);
    if (!run) {
      trip.refusal = 'proposal_unavailable';
      return;
    }
    replace([run]);
    trip.booked = offer;
    if (trip.cancelsAfter === null) return;
    const at = now + trip.cancelsAfter * (offer.ride.windowStart - now);
    agenda.push({ at, act: () => cancel(trip) });
  }

  function cancel(trip) {
    const run = runs.find((candidate) => findRide(candidate, trip.id)?.arrivedAt === null);
    if (!run) return;
    replace([withoutRide(run, trip.id)]);
    trip.isCancelled = true;
  }

  const isBrokenDown = ({ vehicle, visits }) =>
    vehicle.id === breakdown?.vehicleId &&
    now >= opening + breakdown.afterHours * HOUR &&
    visits.every(({ ride }) => ride.arrivedAt === null);

  const isBusy = () => agenda.length > 0 || runs.some(({ visits }) => visits.length > 0);
  while (isBusy() && now < opening + 14 * HOUR) {
    const before = now;
    // Nothing moves overnight, so the clock goes straight to the next request.
    const next = Math.min(opening - HOUR, ...(now < opening ? agenda.map(({ at }) => at) : []));
    now = Math.max(now + POSITION_INTERVAL, next);
    runs = runs.map((run, index) => {
      if (isBrokenDown(run)) return run;
      const { visits } = drivers[index].work(run, before, now);
      const { lat, lon } = drivers[index].place();
      return { vehicle: run.vehicle, visits, position: { lat, lon, updatedAt: now } };
    });
    replace(repairFleet(fleet()));
    const due = agenda.filter(({ at }) => at <= now);
    if (due.length > 0) agenda = agenda.filter(({ at }) => at > now);
    for (const { act } of due) act();
  }
  return { trips, events };
}
