import { type AccessibilityNeed, MINUTE, SECOND } from '@rideshare/rules';

import type { Ask } from './types';

const BOARDING = 40 * SECOND;
const EACH_FURTHER_PERSON = 10 * SECOND;
/** The ramp goes down and up, and the chair is secured. */
const WHEELCHAIR = 2 * MINUTE;
const ASSISTED = 40 * SECOND;
const ASSISTED_NEEDS: readonly AccessibilityNeed[] = [
  'step_free',
  'short_walk',
  'low_vision',
  'service_animal',
  'wayfinding_help',
];
const EXTRA_BOARDING_TIME = 3 * MINUTE;

/** A shared ride may take this many times the direct drive, plus the allowance. */
const DETOUR_MULTIPLE = 2;
const DETOUR_ALLOWANCE = 8 * MINUTE;

/** How long the vehicle stands at each end of the ride. */
export function boardingTimeFor({ needs, arrangements }: Ask): number {
  const assistance = needs.some((need) => ASSISTED_NEEDS.includes(need)) ? ASSISTED : 0;
  return (
    BOARDING +
    (arrangements.seats - 1) * EACH_FURTHER_PERSON +
    (arrangements.wheelchairSpaces > 0 ? WHEELCHAIR : assistance) +
    (arrangements.hasExtraBoardingTime ? EXTRA_BOARDING_TIME : 0)
  );
}

export function longestRideFor(directDrive: number, boardingTime: number): number {
  return boardingTime + directDrive * DETOUR_MULTIPLE + DETOUR_ALLOWANCE;
}
