import { HOUR, MINUTE, type ServiceZone, type Stop, type Streets } from '@rideshare/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { stopsKey, zoneKey } from '@/lib/query-keys';
import { fetchStops, fetchStreets, fetchZone } from '@/lib/zone-api';

import { useHasSession } from './use-session';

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

export function useStops(): UseQueryResult<Stop[]> {
  const enabled = useHasSession();
  return useQuery({ ...RARELY_CHANGES, queryKey: stopsKey, queryFn: fetchStops, enabled });
}

export function useStreets(): UseQueryResult<Streets> {
  const enabled = useHasSession();
  return useQuery({ ...RARELY_CHANGES, queryKey: streetsKey, queryFn: fetchStreets, enabled });
}
