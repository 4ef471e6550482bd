import { HOUR, MINUTE } from '@rideshare/rules';

import type { Insertion } from './insertion';
import type { Timeline } from './timeline';
import type { Ride } from './types';
import { wastesRamp } from './vehicles';

// Costs are in milliseconds of a rider's wait. The weights were tuned on the simulated day.
const RIDING = 0.5;
const DRIVING = 0.2;
const OTHERS_WAITING = 1.2;
const OTHERS_RIDING = 0.4;
/** Riders who need a ramp have fewer vehicles to choose from, so their wait counts for more. */
const RAMP_RIDER_WAITING = 2;
/** For taking up a vehicle with a ramp without needing one: once, and for the time it is kept. */
const RAMP_TAKEN = 5 * MINUTE;
const RAMP_DRIVING = 0.3;
/** Enough that any vehicle on the road is preferred to one that may not be. */
const SILENT_VEHICLE = HOUR;
/** Further ahead than this, a vehicle's silence says nothing about its next shift. */
const SILENCE_MATTERS_WITHIN = 2 * HOUR;

function waitWeight(ride: Ride): number {
  return ride.needsRamp ? RAMP_RIDER_WAITING : 1;
}

/** The cost of the pickup alone. It is known early, so the most promising are tried first. */
export function pickupCost(
  timeline: Timeline,
  ride: Ride,
  start: number,
  addedDriving: number,
): number {
  const takesRamp = wastesRamp(timeline.run.vehicle, ride);
  const isDoubtful =
    !timeline.isReporting && ride.windowStart - timeline.now < SILENCE_MATTERS_WITHIN;
  return (
    waitWeight(ride) * (start - timeline.now) +
    DRIVING * addedDriving +
    (takesRamp ? RAMP_TAKEN + RAMP_DRIVING * addedDriving : 0) +
    (isDoubtful ? SILENT_VEHICLE : 0)
  );
}

/** Only differences between costs mean anything. */
export function costOf(insertion: Insertion): number {
  const { timeline, index, pickup, dropoff, following } = insertion;
  let addedDriving = pickup.drive + dropoff.drive;
  let harmToOthers = 0;
  following.forEach((step, offset) => {
    const before = timeline.steps[index + offset] ?? step;
    const weight =
      step.visit.kind === 'pickup' ? OTHERS_WAITING * waitWeight(step.visit.ride) : OTHERS_RIDING;
    addedDriving += step.drive - before.drive;
    harmToOthers += weight * (step.start - before.start);
  });
  const riding = dropoff.start - pickup.start;
  const ofPickup = pickupCost(timeline, pickup.visit.ride, pickup.start, addedDriving);
  return ofPickup + RIDING * riding + harmToOthers;
}
