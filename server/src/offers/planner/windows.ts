import { MINUTE } from '@rideshare/rules';

import type { Search } from './search';
import type { Ride } from './types';

export function floorToMinute(instant: number): number {
  return Math.floor(instant / MINUTE) * MINUTE;
}

export function ceilToMinute(instant: number): number {
  return Math.ceil(instant / MINUTE) * MINUTE;
}

export function windowLengthOf(ride: Ride): number {
  return ride.windowEnd - ride.windowStart;
}

export function withWindowFrom(ride: Ride, windowStart: number): Ride {
  if (windowStart === ride.windowStart) return ride;
  return { ...ride, windowStart, windowEnd: windowStart + windowLengthOf(ride) };
}

/** Looks for a pickup inside the ride's own window, with `spare` left over. */
export function inSameWindow(ride: Ride, spare = 0): Search {
  const latest = ride.windowEnd - Math.min(spare, windowLengthOf(ride) / 2);
  return { ride, latest, promise: ({ slowStart }) => (slowStart <= latest ? ride : null) };
}

type Slide = {
  latest: number;
  /** How long before the window ends the vehicle must be there, in slow traffic too. */
  spare: number;
  /** Whether the window opens when the vehicle is expected, or stays as early as it can. */
  followsVehicle: boolean;
};

/** Looks for a pickup in the ride's window or a later one of the same length. */
export function inSameOrLaterWindow(ride: Ride, { latest, spare, followsVehicle }: Slide): Search {
  return {
    ride,
    latest,
    promise: ({ start, slowStart }) => {
      const windowStart = Math.max(
        followsVehicle ? floorToMinute(start) : ride.windowStart,
        ceilToMinute(slowStart + spare) - windowLengthOf(ride),
      );
      return withWindowFrom(ride, windowStart);
    },
  };
}
