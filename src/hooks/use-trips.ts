import {
  type CancelInput,
  isActive,
  POSITION_INTERVAL,
  type RatingInput,
  SECOND,
  type Trip,
} from '@rideshare/rules';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { queryClient } from '@/lib/query-client';
import { loadTrip, storeTrip, tripKeys, upcomingTripsQuery } from '@/lib/trip-cache';
import { cancelTrip, fetchPastTrips, PAST_TRIPS_PAGE, rateTrip } from '@/lib/trips-api';

import { useAlertPermission } from './use-alert-permission';
import { useIsSocketUp } from './use-connection';
import { useHasSession } from './use-session';

const POLL_WITHOUT_ALERTS = 20 * SECOND;

export function useUpcomingTrips(): UseQueryResult<Trip[]> {
  return useQuery({ ...upcomingTripsQuery, enabled: useHasSession() });
}

export function usePastTrips(): UseInfiniteQueryResult<Trip[]> {
  return useInfiniteQuery({
    queryKey: tripKeys.past,
    queryFn: ({ pageParam }) => fetchPastTrips(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page.length < PAST_TRIPS_PAGE ? null : page.at(-1)?.id),
    select: ({ pages }) => pages.flat(),
    enabled: useHasSession(),
  });
}

/** `isFollowing` polls an active trip whenever the socket or notifications cannot be relied on. */
export function useTrip(id: string, { isFollowing = false } = {}): UseQueryResult<Trip> {
  const isSocketUp = useIsSocketUp();
  const lacksAlerts = useAlertPermission().status !== 'granted';
  return useQuery({
    queryKey: tripKeys.one(id),
    queryFn: () => loadTrip(id),
    enabled: useHasSession(),
    refetchInterval: ({ state: { data: trip } }) => {
      if (!isFollowing || !trip || !isActive(trip.state)) return false;
      if (!isSocketUp) return POSITION_INTERVAL;
      return lacksAlerts && POLL_WITHOUT_ALERTS;
    },
  });
}

type ForTrip<Input> = Input & { tripId: string };

function useTripChange<Input>(
  change: (tripId: string, input: Omit<ForTrip<Input>, 'tripId'>) => Promise<Trip>,
): UseMutationResult<Trip, ApiError, ForTrip<Input>> {
  return useMutation({
    mutationFn: async ({ tripId, ...input }: ForTrip<Input>) =>
      storeTrip(await change(tripId, input)),
    // A refusal means that the trip has moved on, and a lost answer that it may have.
    onError: (_error, { tripId }) =>
      void queryClient.invalidateQueries({ queryKey: tripKeys.one(tripId) }),
  });
}

export function useCancelTrip(): UseMutationResult<Trip, ApiError, ForTrip<CancelInput>> {
  return useTripChange<CancelInput>(cancelTrip);
}

export function useRateTrip(): UseMutationResult<Trip, ApiError, ForTrip<RatingInput>> {
  return useTripChange<RatingInput>(rateTrip);
}
