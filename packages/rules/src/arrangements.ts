import type { Party } from './fare';
import type { AccessibilityNeed } from './shapes/rider';
import type { FleetVehicle } from './shapes/zone';

/** What a rider's needs and options ask of the plan. */
export type Arrangements = {
  seats: number;
  wheelchairSpaces: number;
  /** Stops without steps, and a van with a ramp. */
  isStepFree: boolean;
  nearestStopOnly: boolean;
  isDoorSide: boolean;
  hasExtraBoardingTime: boolean;
};

export function arrangementsFor(needs: readonly AccessibilityNeed[], party: Party): Arrangements {
  const options = party.enhancedOptions;
  const usesWheelchair = needs.includes('wheelchair') || options.includes('wheelchair_vehicle');
  return {
    seats: party.passengers + (options.includes('companion') ? 1 : 0),
    wheelchairSpaces: usesWheelchair ? 1 : 0,
    isStepFree: usesWheelchair || needs.includes('step_free'),
    nearestStopOnly: needs.includes('short_walk'),
    isDoorSide: options.includes('door_side_pickup'),
    hasExtraBoardingTime: options.includes('extra_boarding_time'),
  };
}

export function hasRamp(vehicle: FleetVehicle): boolean {
  return vehicle.wheelchairSpaces > 0;
}

const USUAL_METRES_PER_SECOND = 1.25;
const METRES_PER_SECOND: Partial<Record<AccessibilityNeed, number>> = {
  wheelchair: 0.9,
  step_free: 0.9,
  short_walk: 0.7,
  low_vision: 0.9,
  wayfinding_help: 0.9,
};
/** Streets are longer than the straight line that distances are measured on. */
const WALK_DETOUR = 1.25;

/** Whole minutes to cover a straight-line distance, at the pace of the rider's slowest need. */
export function walkMinutesFor(metres: number, needs: readonly AccessibilityNeed[]): number {
  const pace = Math.min(
    USUAL_METRES_PER_SECOND,
    ...needs.map((need) => METRES_PER_SECOND[need] ?? USUAL_METRES_PER_SECOND),
  );
  return Math.ceil((metres * WALK_DETOUR) / pace / 60);
}
