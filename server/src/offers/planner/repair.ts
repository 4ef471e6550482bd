import { GIVE_UP_AFTER, MINUTE } from '@rideshare/rules';

import { insertInto } from './assign';
import { type Insertion, runWith } from './insertion';
import { findRide, withoutRide, withRideChanged, withRuns } from './progress';
import { CAREFUL, dropoffUnderWay, type Step, TIGHT, timelineOf } from './timeline';
import type { Fleet, Ride, Run } from './types';
import { hasDroppedOut, isReporting, isRetired } from './vehicles';
import { isAwaited } from './visits';
import {
  floorToMinute,
  inSameOrLaterWindow,
  inSameWindow,
  windowLengthOf,
  withWindowFrom,
} from './windows';

/** A silent vehicle may only be parked, so it keeps its rides until they are this close. */
const TAKE_OVER_WITHIN = 30 * MINUTE;
/** From here on, a later window on a reporting vehicle is better than hoping for a silent one. */
const STOP_HOPING_WITHIN = 10 * MINUTE;
/** Forecasts waver by about this much, so a smaller miss is not announced until it happens. */
const FORECAST_NOISE = MINUTE;
/** A late rider is asked to look for a different vehicle only to gain at least this. */
const WORTH_A_CHANGE = 3 * MINUTE;

type Trouble = {
  run: Run;
  ride: Ride;
  /** When its own vehicle would pick the ride up. */
  expected: number;
  /** Its vehicle cannot be counted on to come at all. */
  isStranded: boolean;
};

function troubleAt(fleet: Fleet, run: Run, { visit, start }: Step): Trouble | null {
  if (!isAwaited(visit)) return null;
  const { ride } = visit;
  const isSoon = ride.windowStart - fleet.now <= TAKE_OVER_WITHIN;
  const isStranded = isRetired(run) || (isSoon && hasDroppedOut(fleet, run));
  const isLate = start > ride.windowEnd || fleet.now >= ride.windowEnd;
  return isStranded || isLate ? { run, ride, expected: start, isStranded } : null;
}

function troublesIn(fleet: Fleet, run: Run): Trouble[] {
  const timeline = timelineOf(fleet, run, TIGHT);
  // A drop-off under way may be nearly over, and no rider should be told of a delay that is not one.
  const leaving = dropoffUnderWay(timeline);
  const { steps } = leaving ? timelineOf(fleet, withoutRide(run, leaving.tripId), TIGHT) : timeline;
  return steps.flatMap((step) => troubleAt(fleet, run, step) ?? []);
}

/** The runs that may take a troubled ride, its own without it. */
function takersOf(fleet: Fleet, { run, ride, isStranded }: Trouble): Run[] {
  const own = withoutRide(run, ride.tripId);
  if (ride.isPinned && !isStranded) return [own];
  const isAnyBetter = isRetired(run) || ride.windowStart - fleet.now > TAKE_OVER_WITHIN;
  const others = fleet.runs.filter(
    (other) => other !== run && (isAnyBetter || isReporting(fleet, other)),
  );
  return isStranded ? others : [own, ...others];
}

/** Whether the rider must now be told of a later window. */
function isWindowLost(fleet: Fleet, { ride, expected }: Trouble): boolean {
  return fleet.now >= ride.windowEnd || expected > ride.windowEnd + FORECAST_NOISE;
}

/** The latest pickup for which it is worth moving a ride whose window no vehicle can keep. */
function latestWorthMoving(fleet: Fleet, trouble: Trouble): number | null {
  const { run, ride, expected, isStranded } = trouble;
  if (isStranded) {
    const isHopeless = isRetired(run) || ride.windowStart - fleet.now <= STOP_HOPING_WITHIN;
    return isHopeless ? Math.max(fleet.now, ride.windowEnd) + GIVE_UP_AFTER : null;
  }
  if (!isWindowLost(fleet, trouble)) return null;
  // A vehicle that misses a second window is probably stuck, however near it seems.
  return ride.wasDelayed ? expected + windowLengthOf(ride) : expected - WORTH_A_CHANGE;
}

function replan(fleet: Fleet, trouble: Trouble): Insertion | null {
  const takers = takersOf(fleet, trouble);
  const ride = { ...trouble.ride, wasDelayed: false };
  const inTime =
    insertInto(fleet, takers, inSameWindow(ride, FORECAST_NOISE), CAREFUL) ??
    insertInto(fleet, takers, inSameWindow(ride, FORECAST_NOISE), TIGHT);
  if (inTime) return inTime;

  const latest = latestWorthMoving(fleet, trouble);
  if (latest === null) return null;
  const others = takers.filter(({ vehicle }) => vehicle.id !== trouble.run.vehicle.id);
  const search = inSameOrLaterWindow(ride, { latest, spare: FORECAST_NOISE, followsVehicle: true });
  return insertInto(fleet, others, search, CAREFUL);
}

/** The runs that change, later ones replacing earlier ones. */
function remedy(fleet: Fleet, trouble: Trouble): Run[] {
  const { run, ride, expected } = trouble;
  const insertion = replan(fleet, trouble);
  if (insertion) return [withoutRide(run, ride.tripId), runWith(insertion)];
  if (!isWindowLost(fleet, trouble)) return [];
  // The new window opens a little early, so that a vehicle that makes up time need not wait.
  const windowStart = floorToMinute(expected - windowLengthOf(ride) / 5);
  return [withRideChanged(run, { ...withWindowFrom(ride, windowStart), wasDelayed: true })];
}

/** Plans again the rides that their vehicles will miss, soonest first. Gives the changed runs. */
export function repairFleet(fleet: Fleet): Run[] {
  const tripIds = fleet.runs
    .flatMap((run) => troublesIn(fleet, run))
    .sort((a, b) => a.ride.windowEnd - b.ride.windowEnd)
    .map(({ ride }) => ride.tripId);

  let current = fleet;
  for (const tripId of tripIds) {
    // Moving one ride off a late vehicle often puts the next one right.
    const run = current.runs.find((candidate) => findRide(candidate, tripId));
    const trouble = run && troublesIn(current, run).find(({ ride }) => ride.tripId === tripId);
    if (trouble) current = withRuns(current, remedy(current, trouble));
  }
  return current.runs.filter((run, index) => run !== fleet.runs[index]);
}
