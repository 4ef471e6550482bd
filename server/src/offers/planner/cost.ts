import { HOUR, MINUTE } from '@rideshare/rules';

import type { Insertion, Opening } from './insertion';
import { hasRamp } from './vehicles';

/** Costs are in milliseconds of the new rider's waiting; these say what else is worth as much. */
export const WEIGHTS = {
  riding: 0.4,
  driving: 0.4,
  othersWaiting: 1,
  othersRiding: 0.3,
  ramp: 6 * MINUTE,
};
/** Enough that any vehicle on the road is preferred to one that may not be. */
const SILENT_VEHICLE = HOUR;
/** Further ahead than this, a vehicle's silence says nothing about its next shift. */
const SILENCE_MATTERS_WITHIN = 2 * HOUR;

/** The part of the cost that is known before a drop-off has been placed. */
function pickupCost({ timeline, pickup }: Opening, wanted: number): number {
  const takesRampVehicle = hasRamp(timeline.run.vehicle) && !pickup.visit.ride.needsRamp;
  const isDoubtful = !timeline.isReporting && wanted - timeline.now < SILENCE_MATTERS_WITHIN;
  const wait = pickup.start - wanted;
  return wait + (takesRampVehicle ? WEIGHTS.ramp : 0) + (isDoubtful ? SILENT_VEHICLE : 0);
}

/** A guess at the cost, for trying the most promising openings first. */
export function estimateCost(opening: Opening, wanted: number): number {
  return pickupCost(opening, wanted) + WEIGHTS.driving * opening.pickup.drive;
}

export function costOf(insertion: Insertion, wanted: number): number {
  return (
    pickupCost(insertion, wanted) +
    WEIGHTS.riding * (insertion.dropoff.start - insertion.pickup.start) +
    WEIGHTS.driving * insertion.addedDriving +
    WEIGHTS.othersWaiting * insertion.pickupDelays +
    WEIGHTS.othersRiding * insertion.dropoffDelays
  );
}
