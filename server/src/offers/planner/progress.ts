import { metresBetween, MINUTE } from '@rideshare/rules';

import type { Fleet, Ride, Run, Visit } from './types';
import { hasRoomFor } from './vehicles';
import { isAwaited, isReached, loadAfter, loadOnBoard, placeOf } from './visits';

/** An unplanned passenger may be taken along to a pickup that is due within this time. */
const DUE_SOON = 5 * MINUTE;

export function findRide(run: Run, tripId: string): Ride | undefined {
  return run.visits.find(({ ride }) => ride.tripId === tripId)?.ride;
}

/** The fleet with some of its runs changed. Of two for one vehicle, the later stands. */
export function withRuns(fleet: Fleet, changed: readonly Run[]): Fleet {
  const latest = (run: Run): Run =>
    changed.findLast(({ vehicle }) => vehicle.id === run.vehicle.id) ?? run;
  return { ...fleet, runs: fleet.runs.map(latest) };
}

export function withoutRide(run: Run, tripId: string): Run {
  if (!findRide(run, tripId)) return run;
  return { ...run, visits: run.visits.filter(({ ride }) => ride.tripId !== tripId) };
}

/** The same order of visits, with one ride's terms replaced. */
export function withRideChanged(run: Run, ride: Ride): Run {
  const visits = run.visits.map((visit) =>
    visit.ride.tripId === ride.tripId ? { ...visit, ride } : visit,
  );
  return { ...run, visits };
}

/** How many of the other visits a party that boards first can sit through. */
function visitsToShare(others: Run, ride: Ride, dueBy: number): number {
  let load = loadAfter(loadOnBoard(others.visits), { kind: 'pickup', ride });
  const first = others.visits.findIndex((visit) => {
    load = loadAfter(load, visit);
    return (
      isAwaited(visit) && (visit.ride.windowStart > dueBy || !hasRoomFor(others.vehicle, load))
    );
  });
  return first === -1 ? others.visits.length : first;
}

function leastDetourIndex(others: Run, ride: Ride, last: number): number {
  const first = others.visits.filter(isReached).length;
  const places = [ride.pickup, ...others.visits.slice(first, last + 1).map(placeOf)];
  const detours = places.slice(0, last - first + 1).map((from, index) => {
    const to = places[index + 1];
    const onward = to ? metresBetween(ride.dropoff, to) - metresBetween(from, to) : 0;
    return metresBetween(from, ride.dropoff) + onward;
  });
  return first + detours.indexOf(Math.min(...detours));
}

/** The run's visits, without the pickup, once this party is the next to board. */
function visitsAfterPickup(run: Run, ride: Ride, at: number): Visit[] {
  const others = withoutRide(run, ride.tripId);
  const planned = run.visits
    .filter((visit) => visit.kind === 'dropoff' || visit.ride.tripId !== ride.tripId)
    .findIndex((visit) => visit.ride.tripId === ride.tripId);
  const boarding = ride.boardedAt ?? Math.max(at, ride.windowStart);
  const isPlanStillGood =
    planned !== -1 && planned <= visitsToShare(others, ride, boarding + ride.longestRide);
  const index = isPlanStillGood
    ? planned
    : leastDetourIndex(others, ride, visitsToShare(others, ride, boarding + DUE_SOON));
  return others.visits.toSpliced(index, 0, { kind: 'dropoff', ride });
}

/** The vehicle is at this ride's pickup, whether or not the plan had it next. */
export function withArrival(run: Run, tripId: string, at: number): Run {
  const waiting = findRide(run, tripId);
  if (!waiting || waiting.arrivedAt !== null || waiting.boardedAt !== null) return run;
  const ride = { ...waiting, arrivedAt: at };
  const visits = visitsAfterPickup(run, ride, at);
  const afterEarlierArrivals = visits.filter(isReached).length;
  return { ...run, visits: visits.toSpliced(afterEarlierArrivals, 0, { kind: 'pickup', ride }) };
}

/** The party is on board, even if the run had given up on it. */
export function withBoarding(run: Run, reported: Ride, at: number): Run {
  const planned = findRide(run, reported.tripId);
  if (planned && planned.boardedAt !== null) return run;
  const waiting = planned ?? reported;
  const ride = { ...waiting, arrivedAt: waiting.arrivedAt ?? at, boardedAt: at };
  return { ...run, visits: visitsAfterPickup(run, ride, at) };
}
