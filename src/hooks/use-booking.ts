import { type BookingInput, SECOND, type Trip } from '@rideshare/rules';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { type ApiError, isUnanswered } from '@/lib/api-error';
import { bookTrip } from '@/lib/booking-api';
import { finishDraft } from '@/lib/draft-store';
import { hapticSuccess, hapticWarning } from '@/lib/haptics';
import { dropOffers, useOfferStore } from '@/lib/offer-store';
import { queryClient } from '@/lib/query-client';
import { storeTrip } from '@/lib/trip-cache';

import { cardsKey } from './use-cards';
import { reloadRuleInputs } from './use-offers';

const bookingKey = ['booking'] as const;
const LONGEST_PAUSE = 8 * SECOND;

function shouldAskAgain(_failures: number, error: ApiError): boolean {
  const { unanswered, isFirstTry } = useOfferStore.getState();
  // Being told to slow down says nothing about an earlier try whose answer was lost.
  const isUnknown = isUnanswered(error) || (error.code === 'rate_limited' && !isFirstTry);
  if (!unanswered || !isUnknown) return false;
  useOfferStore.setState({ isFirstTry: false });
  return true;
}

function onBooked(trip: Trip): void {
  // The rider has signed out meanwhile.
  if (!useOfferStore.getState().unanswered) return;
  storeTrip(trip);
  hapticSuccess();
  router.dismissTo('/home');
  router.push(`/ride/${trip.id}`);
  finishDraft(trip);
  useOfferStore.setState({ unanswered: null });
}

function onRefused(error: ApiError): void {
  const { unanswered, isFirstTry } = useOfferStore.getState();
  if (!unanswered) return;
  if (error.code === 'unauthorised') {
    // If an earlier try may have worked, the question is asked again after signing in.
    if (isFirstTry) useOfferStore.setState({ unanswered: null });
    return;
  }
  hapticWarning();
  if (error.code === 'proposal_expired') dropOffers('expired');
  useOfferStore.setState({ unanswered: null, failure: error });
  reloadRuleInputs();
  void queryClient.invalidateQueries({ queryKey: cardsKey });
}

type Booking = {
  book: (input: BookingInput) => void;
  /** The first try is on its way. */
  isSending: boolean;
  /** An answer was lost, and the same booking is repeated until the server says what became of it. */
  isChecking: boolean;
  failure: ApiError | null;
  /** The refusal came only after checking, so the rider may have left the screen that shows it. */
  hasFailedLate: boolean;
};

/** Any screen that uses this also takes up a booking that a restart left unanswered. */
export function useBooking(): Booking {
  const unanswered = useOfferStore((state) => state.unanswered);
  const isFirstTry = useOfferStore((state) => state.isFirstTry);
  const failure = useOfferStore((state) => state.failure);
  const { mutate } = useMutation({
    mutationKey: bookingKey,
    mutationFn: bookTrip,
    retry: shouldAskAgain,
    retryDelay: (failures) => Math.min(2 ** failures * SECOND, LONGEST_PAUSE),
    onSuccess: onBooked,
    onError: onRefused,
  });

  useEffect(() => {
    if (!unanswered || isFirstTry) return;
    if (queryClient.isMutating({ mutationKey: bookingKey }) === 0) mutate(unanswered);
  }, [unanswered, isFirstTry, mutate]);

  return {
    book: (input) => {
      if (useOfferStore.getState().unanswered) return;
      useOfferStore.setState({ unanswered: input, isFirstTry: true, failure: null, news: null });
      mutate(input);
    },
    isSending: unanswered !== null && isFirstTry,
    isChecking: unanswered !== null && !isFirstTry,
    failure,
    hasFailedLate: failure !== null && !isFirstTry,
  };
}
