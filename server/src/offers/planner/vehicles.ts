import { type FleetVehicle, hasRamp, isPositionStale, MINUTE } from '@rideshare/rules';

import type { Fleet, Ride, Run } from './types';

const DROPS_OUT_AFTER = 5 * MINUTE;

export type Load = Pick<Ride, 'seats' | 'wheelchairSpaces'>;

export function hasRoomFor(vehicle: FleetVehicle, load: Load): boolean {
  return load.seats <= vehicle.capacity && load.wheelchairSpaces <= vehicle.wheelchairSpaces;
}

export function canCarry(vehicle: FleetVehicle, ride: Ride): boolean {
  return hasRoomFor(vehicle, ride) && (hasRamp(vehicle) || !ride.needsRamp);
}

/** Whether the ride would keep a ramp from riders who need one. */
export function wastesRamp(vehicle: FleetVehicle, ride: Ride): boolean {
  return hasRamp(vehicle) && !ride.needsRamp;
}

export function isReporting(fleet: Fleet, { position }: Run): boolean {
  return position !== null && !isPositionStale(position.updatedAt, fleet.now);
}

export function hasDroppedOut(fleet: Fleet, { position }: Run): boolean {
  return fleet.now - Math.max(position?.updatedAt ?? 0, fleet.listeningSince) >= DROPS_OUT_AFTER;
}

/** A vehicle that has left the service file keeps its run, with no seats, until that is empty. */
export function isRetired({ vehicle }: Run): boolean {
  return vehicle.capacity === 0;
}
