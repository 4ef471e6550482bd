import { ARRIVING_WITHIN, type Point, SECOND } from '@rideshare/rules';

import type { TravelModel } from '../../service/service';
import { travelTime } from './travel';
import type { Fleet, Ride, Run, Visit } from './types';
import { isReporting, type Load } from './vehicles';
import { isAwaited, isReached, loadAfter, loadOnBoard, placeOf } from './visits';

/** How much a plan allows for things going wrong. */
export type Caution = {
  /** Promises must hold with every drive taking this many times as long. */
  slowdown: number;
  /** A vehicle is not turned away from a rider whom it is about to reach within this time. */
  committedWithin: number;
};

export const CAREFUL: Caution = { slowdown: 1.2, committedWithin: ARRIVING_WITHIN };
/** The last resort for keeping a promise that has already been made. */
export const TIGHT: Caution = { slowdown: 1, committedWithin: 0 };

const AT_THE_STOP = 10 * SECOND;

/** A vehicle about to drive on. Each time is kept twice: as expected, and in slow traffic. */
export type Departure = {
  /** Null where the vehicle has never reported a position. */
  place: Point | null;
  leave: number;
  slowLeave: number;
  load: Load;
};

export type Step = Departure & {
  visit: Visit;
  /** Expected driving time from the step before. */
  drive: number;
  start: number;
  slowStart: number;
};

export type Timeline = {
  run: Run;
  now: number;
  travel: TravelModel;
  caution: Caution;
  isReporting: boolean;
  outset: Departure;
  steps: Step[];
};

export function driveTo(travel: TravelModel, from: Departure, place: Point): number {
  return from.place ? travelTime(travel, from.place, place) : 0;
}

/** When service at a visit starts, for a vehicle that is free to set off at `leave`. */
export function startOf({ kind, ride }: Visit, leave: number, drive: number): number {
  if (kind === 'dropoff') return leave + drive;
  return Math.max(ride.arrivedAt ?? leave + drive, ride.windowStart);
}

export function stepTo(from: Departure, visit: Visit, drive: number, caution: Caution): Step {
  const start = startOf(visit, from.leave, drive);
  const slowStart = startOf(visit, from.slowLeave, drive * caution.slowdown);
  return {
    visit,
    drive,
    start,
    slowStart,
    place: placeOf(visit),
    leave: Math.max(from.leave, start + visit.ride.boardingTime),
    slowLeave: Math.max(from.slowLeave, slowStart + visit.ride.boardingTime),
    load: loadAfter(from.load, visit),
  };
}

/** A run's steps for a vehicle that starts with all the time in the world. */
type Schedule = { travel: TravelModel; caution: Caution; onBoard: Load; steps: Step[] };

const schedules = new WeakMap<readonly Visit[], Schedule[]>();

function scheduleOf(visits: readonly Visit[], travel: TravelModel, caution: Caution): Schedule {
  const known = schedules.get(visits) ?? [];
  const match = known.find((other) => other.travel === travel && other.caution === caution);
  if (match) return match;
  const onBoard = loadOnBoard(visits);
  let from: Departure = { place: null, leave: 0, slowLeave: 0, load: onBoard };
  const steps = visits.map((visit) => {
    const step = stepTo(from, visit, driveTo(travel, from, placeOf(visit)), caution);
    from = step;
    return step;
  });
  const schedule = { travel, caution, onBoard, steps };
  schedules.set(visits, [...known, schedule]);
  return schedule;
}

function standAt(from: Departure, visit: Visit, { position }: Run, caution: Caution): Step {
  const step = stepTo(from, visit, 0, caution);
  // A driver may give up on an absent rider and move on before the pickup leaves the run.
  return position && position.updatedAt > step.start ? { ...step, place: position } : step;
}

/**
 * Where the vehicle is now matters only until it next has time to spare. From there on the cached
 * schedule holds, so a week of bookings costs a quote next to nothing.
 */
export function timelineOf(fleet: Fleet, run: Run, caution: Caution): Timeline {
  const { now, travel } = fleet;
  const schedule = scheduleOf(run.visits, travel, caution);
  const outset = { place: run.position, leave: now, slowLeave: now, load: schedule.onBoard };
  const steps = schedule.steps.slice();
  let from: Departure = outset;
  for (const [index, scheduled] of schedule.steps.entries()) {
    const { visit } = scheduled;
    const step: Step = isReached(visit)
      ? standAt(from, visit, run, caution)
      : stepTo(from, visit, driveTo(travel, from, placeOf(visit)), caution);
    steps[index] = step;
    const isOnSchedule = step.leave === scheduled.leave && step.slowLeave === scheduled.slowLeave;
    if (isOnSchedule && !isReached(visit)) break;
    from = step;
  }
  return { run, now, travel, caution, isReporting: isReporting(fleet, run), outset, steps };
}

export function departureBefore(timeline: Timeline, index: number): Departure {
  return index === 0 ? timeline.outset : (timeline.steps[index - 1] ?? timeline.outset);
}

/** The ride whose party may be getting out now. Nobody reports when that began. */
export function dropoffUnderWay({ steps: [first] }: Timeline): Ride | null {
  return first?.visit.kind === 'dropoff' && first.drive < AT_THE_STOP ? first.visit.ride : null;
}

type Forecast = { visit: Visit; arrival: number; start: number };

/** When the vehicle reaches each visit, and when boarding or alighting starts there. */
export function forecastRun(fleet: Fleet, run: Run): Forecast[] {
  const timeline = timelineOf(fleet, run, TIGHT);
  return timeline.steps.map(({ visit, drive, start }, index) => {
    if (isReached(visit)) return { visit, arrival: visit.ride.arrivedAt ?? start, start };
    const from = departureBefore(timeline, index);
    const leavesJustInTime = isAwaited(visit) && from.load.seats === 0;
    return { visit, arrival: leavesJustInTime ? start : from.leave + drive, start };
  });
}
