import type { Proposal, TripRequestInput } from '@rideshare/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { type ApiError, toApiError } from '@/lib/api-error';
import { requestProposals } from '@/lib/booking-api';
import { type Quote, renewQuote, useOfferStore } from '@/lib/offer-store';
import { queryClient } from '@/lib/query-client';
import { riderKey, zoneKey } from '@/lib/query-keys';
import { tripKeys } from '@/lib/trip-cache';

async function fetchQuote(request: TripRequestInput): Promise<Quote> {
  try {
    return { request, offers: await requestProposals(request), refusal: null };
  } catch (error) {
    const { code, details } = toApiError(error);
    if (code !== 'no_vehicle' && code !== 'no_stop_nearby') throw error;
    return { request, offers: [], refusal: { code, ...details } };
  }
}

/** The app runs the same rules, so a refusal by the server means that what it knows is stale. */
export function reloadRuleInputs(): void {
  for (const queryKey of [riderKey, zoneKey, tripKeys.upcoming]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function useQuote(): UseMutationResult<Quote, ApiError, TripRequestInput> {
  return useMutation({ mutationFn: fetchQuote, onError: reloadRuleInputs });
}

export type OfferRefresh = {
  /** `chosen` is the offer to keep, if the same ride can still be had. */
  refresh: (chosen?: Proposal) => void;
  isRefreshing: boolean;
  error: ApiError | null;
};

export function useOfferRefresh(): OfferRefresh {
  const { mutate, isPending, error } = useQuote();
  return {
    refresh: (chosen) => {
      const { quote } = useOfferStore.getState();
      if (!quote || isPending) return;
      mutate(quote.request, {
        onSuccess: (fresh) => {
          if (useOfferStore.getState().quote === quote) renewQuote(fresh, chosen);
        },
      });
    },
    isRefreshing: isPending,
    error,
  };
}

/** Steps back to an earlier booking screen once this one has nothing left to show. */
export function useStepBack(to: '/book' | '/book/offers' | null): void {
  const isFocused = useIsFocused();
  const isLoaded = useOfferStore((state) => state.isLoaded);
  useEffect(() => {
    if (to && isFocused && isLoaded) router.dismissTo(to);
  }, [to, isFocused, isLoaded]);
}
