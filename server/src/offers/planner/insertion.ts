import { departureBefore, driveTo, startOf, type Step, stepTo, type Timeline } from './timeline';
import type { Ride, Run, Visit } from './types';
import { hasRoomFor } from './vehicles';
import { isAwaited, placeOf } from './visits';

/** A place in a run for a pickup: before the visit that is now at `index`. */
type Opening = { timeline: Timeline; index: number; pickup: Step };

/** A ride fitted into a run with every earlier promise kept. */
export type Insertion = Opening & {
  /** The drop-off goes before the visit that is now at this index. */
  dropoffIndex: number;
  dropoff: Step;
  /** The other parties' steps from `index` on, as far as the ride affects them. */
  following: Step[];
};

/** A promise that is already at risk, or broken, may stay so but not get worse. */
function keepsWindow(step: Step, before: Step): boolean {
  if (!isAwaited(step.visit)) return true;
  const { windowEnd } = step.visit.ride;
  return (
    step.slowStart <= Math.max(windowEnd, before.slowStart) &&
    step.start <= Math.max(windowEnd, before.start)
  );
}

/**
 * The longest that the ride ending at `steps[end]` could take. That is with boarding as early as
 * allowed, since any wait for a later rider is then longest, so no cancellation can lengthen it.
 */
function worstRideTime(now: number, steps: readonly Step[], end: number, slowdown: number): number {
  const ride = steps[end]?.visit.ride;
  if (!ride) return 0;
  // For a party on board there is no pickup to find, and the steps are followed from the first.
  const pickup = steps.findLastIndex(
    ({ visit }, index) => index < end && visit.ride.tripId === ride.tripId,
  );
  const boarding =
    ride.boardedAt === null
      ? Math.max(ride.windowStart, ride.arrivedAt ?? now)
      : ride.boardedAt - ride.boardingTime;
  let start = boarding;
  let leave = Math.max(now, boarding + ride.boardingTime);
  for (const { visit, drive } of steps.slice(pickup + 1, end + 1)) {
    start = startOf(visit, leave, drive * slowdown);
    leave = Math.max(leave, start + visit.ride.boardingTime);
  }
  return start - boarding;
}

/** `changed` replaces the steps from `index` on, and ends with the vehicle empty. */
function keepsRideTimes(timeline: Timeline, index: number, changed: readonly Step[]): boolean {
  let lastEmpty = index;
  while (lastEmpty > 0 && departureBefore(timeline, lastEmpty).load.seats > 0) lastEmpty -= 1;
  const steps = [...timeline.steps.slice(lastEmpty, index), ...changed];
  const { now, caution, run } = timeline;
  return changed.every(({ visit }, offset) => {
    if (visit.kind === 'pickup') return true;
    const rideTime = (slowdown: number): number =>
      worstRideTime(now, steps, index - lastEmpty + offset, slowdown);
    const { longestRide } = visit.ride;
    if (rideTime(caution.slowdown) <= longestRide) return true;
    const allowed = (slowdown: number): number =>
      Math.max(
        longestRide,
        worstRideTime(now, timeline.steps, run.visits.indexOf(visit), slowdown),
      );
    return [caution.slowdown, 1].every((slowdown) => rideTime(slowdown) <= allowed(slowdown));
  });
}

/** Drops the rider off after `shared`, and follows the run until it is back on its old times. */
function finishInsertion(opening: Opening, shared: readonly Step[]): Insertion | null {
  const { timeline, index, pickup } = opening;
  const { travel, caution, steps } = timeline;
  const { ride } = pickup.visit;
  const from = shared.at(-1) ?? pickup;
  const visit: Visit = { kind: 'dropoff', ride };
  const dropoff = stepTo(from, visit, driveTo(travel, from, ride.dropoff), caution);
  const dropoffIndex = index + shared.length;

  const later: Step[] = [];
  for (let next = dropoffIndex; next < steps.length; next += 1) {
    const before = steps[next];
    if (!before) break;
    const previous = later.at(-1);
    const drive = previous ? before.drive : driveTo(travel, dropoff, placeOf(before.visit));
    const step = stepTo(previous ?? dropoff, before.visit, drive, caution);
    if (!keepsWindow(step, before)) return null;
    later.push(step);
    const isBackOnTime = step.leave <= before.leave && step.slowLeave <= before.slowLeave;
    if (isBackOnTime && step.load.seats === 0) break;
  }
  if (!keepsRideTimes(timeline, index, [pickup, ...shared, dropoff, ...later])) return null;
  return { timeline, index, pickup, dropoffIndex, dropoff, following: [...shared, ...later] };
}

/** Every way to drop off a rider who is picked up at this opening. */
export function insertionsAt(opening: Opening): Insertion[] {
  const { timeline, index, pickup } = opening;
  const insertions: Insertion[] = [];
  const shared: Step[] = [];
  let last = pickup;
  while (hasRoomFor(timeline.run.vehicle, last.load)) {
    const insertion = finishInsertion(opening, shared);
    if (insertion) insertions.push(insertion);

    const before = timeline.steps[index + shared.length];
    if (!before) break;
    const drive =
      last === pickup ? driveTo(timeline.travel, pickup, placeOf(before.visit)) : before.drive;
    last = stepTo(last, before.visit, drive, timeline.caution);
    const isRideTooLong = last.leave - pickup.start > pickup.visit.ride.longestRide;
    if (isRideTooLong || !keepsWindow(last, before)) break;
    shared.push(last);
  }
  return insertions;
}

export function rideOf(insertion: Insertion): Ride {
  return insertion.pickup.visit.ride;
}

export function runWith({ timeline, index, pickup, dropoffIndex, dropoff }: Insertion): Run {
  const { run } = timeline;
  const visits = run.visits
    .toSpliced(dropoffIndex, 0, dropoff.visit)
    .toSpliced(index, 0, pickup.visit);
  return { ...run, visits };
}
