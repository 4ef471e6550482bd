import { type Insertion, runWith } from './insertion';
import { findRide, withoutRide } from './progress';
import { bestInsertion, type Search } from './search';
import { CAREFUL, type Caution, TIGHT, timelineOf } from './timeline';
import type { Fleet, Ride, Run } from './types';
import { isReporting } from './vehicles';
import { inSameWindow } from './windows';

export function insertInto(
  fleet: Fleet,
  runs: readonly Run[],
  search: Search,
  caution: Caution,
): Insertion | null {
  const timelines = runs.map((run) => timelineOf(fleet, run, caution));
  return bestInsertion(timelines, search);
}

/** Books a promise: on the vehicle that was quoted if it still can, else on another. */
export function placeRide(fleet: Fleet, ride: Ride, preferredVehicleId: string): Run | null {
  const runs = fleet.runs.filter((run) => !ride.isImmediate || isReporting(fleet, run));
  const preferred = runs.filter(({ vehicle }) => vehicle.id === preferredVehicleId);
  const search = inSameWindow(ride);
  const insertion =
    insertInto(fleet, preferred, search, CAREFUL) ??
    insertInto(fleet, runs, search, CAREFUL) ??
    insertInto(fleet, preferred, search, TIGHT) ??
    insertInto(fleet, runs, search, TIGHT);
  return insertion && runWith(insertion);
}

/**
 * A dispatcher's own assignment. The ride may become late, but no other ride does. Null if the
 * vehicle cannot carry the party, or the party has boarded another.
 */
export function moveRide(fleet: Fleet, tripId: string, vehicleId: string): Run[] | null {
  const source = fleet.runs.find((run) => findRide(run, tripId));
  const target = fleet.runs.find(({ vehicle }) => vehicle.id === vehicleId);
  const current = source && findRide(source, tripId);
  if (!source || !target || !current) return null;
  if (source === target) return [];
  if (current.boardedAt !== null) return null;

  const ride = { ...current, arrivedAt: null, isPinned: true, wasDelayed: false };
  const insertion =
    insertInto(fleet, [target], inSameWindow(ride), CAREFUL) ??
    insertInto(fleet, [target], { ride, latest: Infinity, promise: () => ride }, TIGHT);
  return insertion && [withoutRide(source, tripId), runWith(insertion)];
}
