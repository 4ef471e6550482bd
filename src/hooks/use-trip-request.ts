import {
  calculateFare,
  type Fare,
  isInsideZone,
  type Rider,
  SECOND,
  type ServiceZone,
  tripRequestInputShape,
} from '@rideshare/rules';
import { router, useNavigation } from 'expo-router';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';

import type { ApiError } from '@/lib/api-error';
import { type DraftReview, reviewDraft } from '@/lib/draft-review';
import { type Draft, skipCard, useDraftStore } from '@/lib/draft-store';
import { dropOffers, showQuote } from '@/lib/offer-store';

import { useCards } from './use-cards';
import { useDeviceLocation } from './use-device-location';
import { useEndNames } from './use-end-names';
import { useNow } from './use-now';
import { useQuote } from './use-offers';
import { useUpcomingTrips } from './use-trips';

export type TripRequestForm = DraftReview & {
  /** With the device's position as its origin, unless the rider has chosen another. */
  draft: Draft;
  isOriginHere: boolean;
  isLocating: boolean;
  fare: Fare;
  now: number;
  submit: () => void;
  isSubmitting: boolean;
  error: ApiError | null;
  cardQuestion: { isOpen: boolean; close: () => void; proceed: () => void };
};

/** The stored draft is the form's values, so nothing that is entered can be lost. */
export function useTripRequest(zone: ServiceZone, rider: Rider): TripRequestForm {
  const stored = useDraftStore((state) => state.draft);
  const isRepeat = useDraftStore((state) => state.isRepeat);
  const { point, isLocating } = useDeviceLocation();
  const { endAtPoint } = useEndNames();
  const upcoming = useUpcomingTrips().data;
  const cards = useCards().data;
  const now = useNow(15 * SECOND);
  const navigation = useNavigation();
  const quoting = useQuote();
  const [isAskingForCard, setIsAskingForCard] = useState(false);

  const here =
    !stored.origin && point && isInsideZone(point, zone.polygon) ? endAtPoint(point) : null;
  const draft = { ...stored, origin: stored.origin ?? here };
  const activeModes = (upcoming ?? []).map(({ mode }) => mode);
  const check = (values: Draft): DraftReview =>
    reviewDraft(values, { zone, rider, activeModes, now });
  const review = check(draft);
  const fare = calculateFare(zone, rider, review.party, now);

  const { submitForm } = useFormik({
    initialValues: draft,
    enableReinitialize: true,
    validate: (values) => {
      const { ends, when, limit } = check(values).problems;
      if (ends) return { destination: ends.code };
      const problem = when ?? limit;
      return problem ? { time: problem.code } : {};
    },
    onSubmit: async (values) => {
      const lacksCard = fare.totalCents > 0 && cards?.every((card) => card.isExpired);
      if (lacksCard && !useDraftStore.getState().hasSkippedCard) return setIsAskingForCard(true);
      if (quoting.isPending) return;
      dropOffers();
      quoting.mutate(tripRequestInputShape.parse(check(values).request), {
        onSuccess: (quote) => {
          if (!navigation.isFocused()) return;
          showQuote(quote);
          router.navigate('/book/offers');
        },
      });
    },
  });

  useEffect(() => {
    if (!isRepeat) return;
    useDraftStore.setState({ isRepeat: false });
    void submitForm();
  }, [isRepeat, submitForm]);

  // An answer, whether it has come or not, is about the trip as it was sent.
  const { reset } = quoting;
  useEffect(() => reset, [stored, reset]);

  return {
    ...review,
    draft,
    isOriginHere: here !== null,
    isLocating: isLocating && !draft.origin,
    fare,
    now,
    submit: () => void submitForm(),
    isSubmitting: quoting.isPending,
    error: quoting.error,
    cardQuestion: {
      isOpen: isAskingForCard,
      close: () => setIsAskingForCard(false),
      proceed: () => {
        skipCard();
        setIsAskingForCard(false);
        void submitForm();
      },
    },
  };
}
