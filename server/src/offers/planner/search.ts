import { HOUR } from '@rideshare/rules';
import { bisector } from 'd3-array';

import { costOf, pickupCost } from './cost';
import { type Insertion, insertionsAt } from './insertion';
import {
  departureBefore,
  driveTo,
  dropoffUnderWay,
  startOf,
  type Step,
  stepTo,
  type Timeline,
} from './timeline';
import type { Ride, Visit } from './types';
import { canCarry } from './vehicles';
import { isAwaited, isReached } from './visits';

/** Bounds the work on a large fleet. Gaps are tried in order of promise. */
const ENOUGH_GAPS = 12;
/** No visit is put off by more than this to make room, so earlier ones need not be looked at. */
const LONGEST_POSTPONEMENT = HOUR;

const byLeave = bisector((step: Step) => step.leave);

export type Search = {
  /** Its window is the earliest that is wanted. */
  ride: Ride;
  /** No pickup later than this is of use. */
  latest: number;
  /** The ride as it would be promised for this pickup, or null if the pickup will not do. */
  promise: (pickup: Step) => Ride | null;
};

type Placement = { insertion: Insertion; cost: number };

/** How many steps at the head of a run nothing may go before. */
function committedSteps(timeline: Timeline): number {
  const { steps, now, caution } = timeline;
  let count = dropoffUnderWay(timeline) ? 1 : 0;
  for (const [index, { visit, start }] of steps.entries()) {
    if (!isReached(visit) && start >= now + caution.committedWithin) break;
    if (visit.kind === 'pickup') count = index + 1;
  }
  return count;
}

/** No plan that keeps its promises starts this step later. */
function lastChanceOf({ visit, slowStart }: Step): number {
  const { windowEnd, longestRide } = visit.ride;
  return isAwaited(visit) ? Math.max(windowEnd, slowStart) : slowStart + longestRide;
}

/** A place in a run from which the vehicle could reach the pickup in time. */
type Gap = { timeline: Timeline; index: number; drive: number; estimate: number };

function gapsIn(timeline: Timeline, { ride, latest }: Search): Gap[] {
  const { steps, travel } = timeline;
  const visit: Visit = { kind: 'pickup', ride };
  const gaps: Gap[] = [];
  const firstNear = byLeave.left(steps, ride.windowStart - LONGEST_POSTPONEMENT);
  const first = Math.max(committedSteps(timeline), firstNear);
  for (let index = first; index <= steps.length; index += 1) {
    const from = departureBefore(timeline, index);
    if (from.leave > latest) break;
    const next = steps[index];
    if (next && lastChanceOf(next) < ride.windowStart) continue;

    const drive = driveTo(travel, from, ride.pickup);
    const start = startOf(visit, from.leave, drive);
    if (start > latest) continue;
    gaps.push({ timeline, index, drive, estimate: pickupCost(timeline, ride, start, drive) });
  }
  return gaps;
}

function insertionsIn({ timeline, index, drive }: Gap, search: Search): Insertion[] {
  const pickupOf = (ride: Ride): Step =>
    stepTo(departureBefore(timeline, index), { kind: 'pickup', ride }, drive, timeline.caution);
  const promised = search.promise(pickupOf(search.ride));
  return promised ? insertionsAt({ timeline, index, pickup: pickupOf(promised) }) : [];
}

/** The ways in which the vehicles could take a ride, cheapest first. */
export function findPlacements(timelines: readonly Timeline[], search: Search): Placement[] {
  const gaps: Gap[] = [];
  for (const timeline of timelines) {
    if (canCarry(timeline.run.vehicle, search.ride)) gaps.push(...gapsIn(timeline, search));
  }

  const placements: Placement[] = [];
  let usable = 0;
  for (const gap of gaps.sort((a, b) => a.estimate - b.estimate)) {
    const insertions = insertionsIn(gap, search);
    for (const insertion of insertions) {
      placements.push({ insertion, cost: costOf(insertion) });
    }
    if (insertions.length > 0) usable += 1;
    if (usable === ENOUGH_GAPS) break;
  }
  return placements.sort((a, b) => a.cost - b.cost);
}

export function bestInsertion(timelines: readonly Timeline[], search: Search): Insertion | null {
  return findPlacements(timelines, search)[0]?.insertion ?? null;
}
