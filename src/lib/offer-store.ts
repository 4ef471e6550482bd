import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type BookingInput,
  OFFER_WARNING,
  type Proposal,
  type Refusal,
  type TripRequestInput,
} from '@rideshare/rules';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ApiError } from './api-error';
import { onRiderForgotten, riderStorageKey } from './rider-storage';
import { serverNow } from './server-clock';

/** The server's answer to a request: some offers, or the reason why there are none. */
export type Quote = { request: TripRequestInput; offers: Proposal[]; refusal: Refusal | null };

/** What happened to the rider's offers, for the screen that they land on to say. */
export type OfferNews = 'expired' | 'refreshed' | 'choice_gone';

type OfferState = {
  quote: Quote | null;
  chosenId: string | null;
  news: OfferNews | null;
  /** A booking that was sent and has had no answer. Stored, so that a restart asks again. */
  unanswered: BookingInput | null;
  /** False once an answer has been lost, and after a restart: the trip may exist already. */
  isFirstTry: boolean;
  /** Why the last booking was refused. */
  failure: ApiError | null;
  /** The request whose offers the rider has been warned about. */
  warnedAbout: string | null;
  isLoaded: boolean;
};

const NO_OFFERS = { quote: null, chosenId: null, news: null, failure: null };
const NO_BOOKING = { unanswered: null, isFirstTry: false, warnedAbout: null };

export const useOfferStore = create<OfferState>()(
  persist((): OfferState => ({ ...NO_OFFERS, ...NO_BOOKING, isLoaded: false }), {
    name: riderStorageKey('offers'),
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ quote, chosenId, unanswered }) => ({ quote, chosenId, unanswered }),
    onRehydrateStorage: () => () => useOfferStore.setState({ isLoaded: true }),
  }),
);

onRiderForgotten(() => void useOfferStore.setState({ ...NO_OFFERS, ...NO_BOOKING }));

export function selectChosenOffer({ quote, chosenId }: OfferState): Proposal | undefined {
  return quote?.offers.find(({ id }) => id === chosenId);
}

export function isRunningOut(offer: Proposal): boolean {
  return Date.parse(offer.expiresAt) - serverNow() <= OFFER_WARNING;
}

export function showQuote(quote: Quote): void {
  useOfferStore.setState({ ...NO_OFFERS, quote });
}

export function chooseOffer(chosenId: string): void {
  // Payment confirm must go on showing the ride that is being booked.
  if (useOfferStore.getState().unanswered) return;
  useOfferStore.setState({ chosenId, news: null, failure: null });
}

export function dropOffers(news: OfferNews | null = null): void {
  useOfferStore.setState({ ...NO_OFFERS, news });
}

/** A newer offer of the same ride. Only its times may differ, and the rider is told the new ones. */
function isSameRide(a: Proposal, b: Proposal): boolean {
  return (
    a.pickupStopId === b.pickupStopId &&
    a.dropoffStopId === b.dropoffStopId &&
    a.fareCents === b.fareCents &&
    a.chargeLateCancellation === b.chargeLateCancellation &&
    (b.hasRamp || !a.hasRamp)
  );
}

/** Replaces the offers. `chosen` stays chosen if the same ride is still among them. */
export function renewQuote(quote: Quote, chosen?: Proposal): void {
  const same = chosen && quote.offers.find((offer) => isSameRide(chosen, offer));
  const wasEmpty = useOfferStore.getState().quote?.offers.length === 0;
  // Offers that have all gone need no word beyond the screen that says so.
  const news = quote.refusal && !wasEmpty ? null : 'refreshed';
  useOfferStore.setState({
    quote,
    chosenId: same?.id ?? null,
    failure: null,
    news: chosen && !same ? 'choice_gone' : news,
  });
}
