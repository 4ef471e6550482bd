import { POSITION_INTERVAL, type Vehicle } from '@rideshare/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { watchVehicles } from '@/lib/live-socket';
import { vehiclesKey } from '@/lib/vehicle-cache';
import { fetchVehicles } from '@/lib/vehicles-api';

import { useIsInForeground, useIsSocketUp } from './use-connection';
import { useHasSession } from './use-session';

function useFleet<Part>(
  isVisible: boolean,
  select: (fleet: Vehicle[]) => Part,
  onlyId?: string,
): UseQueryResult<Part> {
  const isInForeground = useIsInForeground();
  const hasSession = useHasSession();
  const isSocketUp = useIsSocketUp();
  const isWatching = isVisible && isInForeground && hasSession;

  useEffect(() => (isWatching ? watchVehicles(onlyId) : undefined), [isWatching, onlyId]);

  return useQuery({
    queryKey: vehiclesKey,
    queryFn: fetchVehicles,
    select,
    enabled: isWatching,
    staleTime: POSITION_INTERVAL,
    refetchInterval: isSocketUp ? false : POSITION_INTERVAL,
    // A hidden screen is not drawn again for the ticks that a visible one asked for.
    subscribed: isVisible,
  });
}

/** Each tick renders the caller again, so call it from the smallest component that will do. */
export function useVehicles(isVisible: boolean): UseQueryResult<Vehicle[]> {
  return useFleet(isVisible, (fleet) => fleet);
}

/** Renders the caller again only when this one van has reported. */
export function useVehicle(id: string | null, isVisible: boolean): Vehicle | undefined {
  const select = (fleet: Vehicle[]): Vehicle | null => fleet.find((van) => van.id === id) ?? null;
  return useFleet(isVisible && id !== null, select, id ?? undefined).data ?? undefined;
}
