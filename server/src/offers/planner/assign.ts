import { type Insertion, runWith } from './insertion';
import { findRide, withoutRide } from './progress';
import { bestInsertion, type Search } from './search';
import { CAREFUL, type Caution, TIGHT, timelineOf } from './timeline';
import type { Fleet, Ride, Run } from './types';
import { hasDroppedOut, isReporting } from './vehicles';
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
  const isQuoted = ({ vehicle }: Run): boolean => vehicle.id === preferredVehicleId;
  const able = fleet.runs.filter((run) => !ride.isImmediate || isReporting(fleet, run));
  // It was reporting when it was quoted, so a gap since then is most likely a dead spot.
  const brieflySilent = fleet.runs.filter((run) => isQuoted(run) && !hasDroppedOut(fleet, run));
  const search = inSameWindow(ride);
  for (const runs of [able, brieflySilent]) {
    for (const caution of [CAREFUL, TIGHT]) {
      const insertion =
        insertInto(fleet, runs.filter(isQuoted), search, caution) ??
        insertInto(fleet, runs, search, caution);
      if (insertion) return runWith(insertion);
    }
  }
  return null;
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
