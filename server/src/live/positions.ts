import { toIso, type VehiclePosition } from '@rideshare/rules';

import type { Position } from './live';

/** Five decimals are about a metre, and more would only spend the rider's data. */
function toMetre(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

export function toVehiclePosition(id: string, position: Position): VehiclePosition {
  return {
    id,
    lat: toMetre(position.lat),
    lon: toMetre(position.lon),
    heading: Math.round(position.heading) % 360,
    updatedAt: toIso(position.updatedAt),
  };
}
