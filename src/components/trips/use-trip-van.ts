import type { Trip, Vehicle } from '@rideshare/rules';
import { useIsFocused } from 'expo-router';

import { useVehicle } from '@/hooks/use-vehicles';

/** The trip's van at its latest known position; null until it has reported one. */
export function useTripVan({ vehicle, vehicleId }: Trip): Vehicle | null {
  const live = useVehicle(vehicleId, useIsFocused());
  if (!vehicle) return null;
  const { lat, lon, heading = 0, updatedAt } = vehicle;
  if (lat === undefined || lon === undefined || updatedAt === undefined) return live ?? null;
  const isLiveNewer = live && Date.parse(live.updatedAt) >= Date.parse(updatedAt);
  return isLiveNewer ? live : { ...vehicle, lat, lon, heading, updatedAt };
}
