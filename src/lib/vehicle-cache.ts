import type { Vehicle, VehiclePosition } from '@rideshare/rules';

import { queryClient } from './query-client';
import { noteServerStamp } from './server-clock';

export const vehiclesKey = ['vehicles'] as const;

export function storePositions(positions: VehiclePosition[]): void {
  for (const { updatedAt } of positions) noteServerStamp(updatedAt);
  const fleet = queryClient.getQueryData<Vehicle[]>(vehiclesKey) ?? [];
  const unplaced = new Map(positions.map((position) => [position.id, position]));
  const moved = fleet.map((vehicle) => {
    const position = unplaced.get(vehicle.id);
    unplaced.delete(vehicle.id);
    const isNewer = position && Date.parse(position.updatedAt) >= Date.parse(vehicle.updatedAt);
    return isNewer ? { ...vehicle, ...position } : vehicle;
  });
  if (moved.length > 0) queryClient.setQueryData(vehiclesKey, moved);
  // A tick has no plate or colour, so a van that has just come on duty must be fetched.
  if (unplaced.size > 0) {
    void queryClient.invalidateQueries({ queryKey: vehiclesKey }, { cancelRefetch: false });
  }
}
