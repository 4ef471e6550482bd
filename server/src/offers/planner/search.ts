import { HOUR } from '@rideshare/rules';
import { bisector } from 'd3-array';

import { costOf, estimateCost } from './cost';
import { type Insertion, insertionsAt, type Opening } from './insertion';
import {
  departureBefore,
  driveTo,
  dropoffUnderWay,
  type Step,
  stepTo,
  type Timeline,
} from './timeline';
import type { Ride } from './types';
import { canCarry } from './vehicles';
import { isAwaited, isReached } from './visits';

/** Bounds the work on a large fleet. Openings are tried in order of promise. */
const ENOUGH_OPENINGS = 12;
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

export type Placement = { insertion: Insertion; cost: number };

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

function openingsIn(timeline: Timeline, { ride, latest, promise }: Search): Opening[] {
  const { steps, travel, caution } = timeline;
  const openings: Opening[] = [];
  const firstNear = byLeave.left(steps, ride.windowStart - LONGEST_POSTPONEMENT);
  for (
    let index = Math.max(committedSteps(timeline), firstNear);
    index <= steps.length;
    index += 1
  ) {
    const from = departureBefore(timeline, index);
    if (from.leave > latest) break;
    const next = steps[index];
    if (next && lastChanceOf(next) < ride.windowStart) continue;

    const drive = driveTo(travel, from, ride.pickup);
    const soonest = stepTo(from, { kind: 'pickup', ride }, drive, caution);
    const promised = soonest.start <= latest ? promise(soonest) : null;
    if (!promised) continue;
    const pickup = stepTo(from, { kind: 'pickup', ride: promised }, drive, caution);
    openings.push({ timeline, index, pickup });
  }
  return openings;
}

/** The ways in which the vehicles could take a ride, cheapest first. */
export function findPlacements(timelines: readonly Timeline[], search: Search): Placement[] {
  const candidates = timelines
    .filter(({ run }) => canCarry(run.vehicle, search.ride))
    .flatMap((timeline) => openingsIn(timeline, search))
    .map((opening) => ({ opening, estimate: estimateCost(opening) }))
    .sort((a, b) => a.estimate - b.estimate);

  const placements: Placement[] = [];
  let usable = 0;
  for (const { opening } of candidates) {
    const insertions = insertionsAt(opening);
    for (const insertion of insertions) {
      placements.push({ insertion, cost: costOf(insertion) });
    }
    if (insertions.length > 0) usable += 1;
    if (usable === ENOUGH_OPENINGS) break;
  }
  return placements.sort((a, b) => a.cost - b.cost);
}

export function bestInsertion(timelines: readonly Timeline[], search: Search): Insertion | null {
  return findPlacements(timelines, search)[0]?.insertion ?? null;
}
