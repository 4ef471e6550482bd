import { isWaiting, type Trip, type TripState } from '@rideshare/rules';

/** The trip's state as a rider sees it: `arriving` is not yet "here". */
export type Phase = TripState | 'here';

export function phaseOf(trip: Trip): Phase {
  return isWaiting(trip.state) && trip.arrivedAt ? 'here' : trip.state;
}

export function canRate(trip: Trip): boolean {
  return trip.state === 'completed' && trip.rating === null;
}

/** When an ended trip took place, or would have. */
export function timeOfRide(trip: Trip): string {
  return trip.boardedAt ?? trip.pickupWindowStart;
}
