import { HOUR, MINUTE, type ServiceZone, type Stop, type Streets } from '@rideshare/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { stopsKey, zoneKey } from '@/lib/query-keys';
import { fetchExactPolygon, fetchStops, fetchStreets, fetchZone } from '@/lib/zone-api';

import { useHasSession } from './use-session';

/** Under the zone's key, so that it goes stale with the zone. */
const exactPolygonKey = [...zoneKey, 'polygon'] as const;
const streetsKey = ['service', 'streets'] as const;

/** These change only when the operator loads a new service file, and can be large. */
const RARELY_CHANGES = { staleTime: HOUR, gcTime: Infinity };

export function useZone(): UseQueryResult<ServiceZone> {
  // Sooner than the others, because it holds the fare.
  return useQuery({
    ...RARELY_CHANGES,
    staleTime: 10 * MINUTE,
    queryKey: zoneKey,
    queryFn: fetchZone,
  });
}

/**
 * The zone for telling a rider that a place is outside it: undefined until its exact edge has
 * loaded. If that fails it keeps `isOutline`, and only the server may refuse a place.
 */
export function useExactZone(): ServiceZone | undefined {
  const zone = useZone().data;
  const { data: polygon, isFetched } = useQuery({
    ...RARELY_CHANGES,
    queryKey: exactPolygonKey,
    queryFn: fetchExactPolygon,
    enabled: zone?.isOutline === true,
  });
  if (!zone?.isOutline) return zone;
  if (polygon) return { ...zone, polygon, isOutline: undefined };
  return isFetched ? zone : undefined;
}

export function useStops(): UseQueryResult<Stop[]> {
  const enabled = useHasSession();
  return useQuery({ ...RARELY_CHANGES, queryKey: stopsKey, queryFn: fetchStops, enabled });
}

export function useStreets(): UseQueryResult<Streets> {
  const enabled = useHasSession();
  return useQuery({ ...RARELY_CHANGES, queryKey: streetsKey, queryFn: fetchStreets, enabled });
}
