import { availableOptions, type Eligibility } from './eligibility';
import { isInsideZone, metresBetween } from './geo';
import { checkPickupTime } from './hours';
import type { TripRequestInput } from './shapes/booking';
import type { Point } from './shapes/common';
import type { Refusal } from './shapes/errors';
import type { ServiceZone, ZonePolygon } from './shapes/zone';
import { SECOND } from './time';

export const MIN_TRIP_METRES = 200;
export const OFFER_LIFETIME = 90 * SECOND;
export const OFFER_WARNING = 30 * SECOND;

/** Rounding in the distance formula must not turn exactly 200 m into too close. */
const DISTANCE_TOLERANCE_METRES = 0.001;

/** Checks whichever ends have been chosen so far. */
export function checkTripEnds(
  polygon: ZonePolygon,
  origin: Point | null,
  destination: Point | null,
): Refusal | null {
  if (origin && !isInsideZone(origin, polygon)) return { code: 'outside_zone', end: 'origin' };
  if (destination && !isInsideZone(destination, polygon)) {
    return { code: 'outside_zone', end: 'destination' };
  }
  if (!origin || !destination) return null;
  const metres = metresBetween(origin, destination) + DISTANCE_TOLERANCE_METRES;
  return metres < MIN_TRIP_METRES ? { code: 'too_close' } : null;
}

export function endsOf(request: TripRequestInput): { origin: Point; destination: Point } {
  return {
    origin: { lat: request.originLat, lon: request.originLon },
    destination: { lat: request.destLat, lon: request.destLon },
  };
}

/** Null for a ride now, whatever `requestedTime` holds. */
export function requestedInstant(request: TripRequestInput): number | null {
  return request.mode === 'scheduled' && request.requestedTime
    ? Date.parse(request.requestedTime)
    : null;
}

export function checkOptions(
  zone: ServiceZone,
  rider: Eligibility,
  request: TripRequestInput,
  now: number,
): Refusal | null {
  const allowed = availableOptions(rider, zone, now);
  const isAllowed = request.enhancedOptions.every((option) => allowed.includes(option));
  return isAllowed ? null : { code: 'not_eligible' };
}

/** Every rule that needs no knowledge of the fleet. */
export function checkTripRequest(
  zone: ServiceZone,
  rider: Eligibility,
  request: TripRequestInput,
  now: number,
): Refusal | null {
  const { origin, destination } = endsOf(request);
  return (
    checkTripEnds(zone.polygon, origin, destination) ??
    checkOptions(zone, rider, request, now) ??
    checkPickupTime(zone, requestedInstant(request), now)
  );
}
