import { isActive, type Trip } from '@rideshare/rules';
import { router } from 'expo-router';

import { type Draft, restartDraft } from '@/lib/draft-store';
import { dropOffers } from '@/lib/offer-store';

type RepeatTrip = {
  /** A ride now goes straight to its offers; a scheduled one stops to ask for its time. */
  bookAgain: (trip: Trip, mode?: Draft['mode']) => void;
  bookReturn: (trip: Trip) => void;
};

/** While a trip is still to end, another like it can only be for later. */
function likelyMode(trip: Trip): Draft['mode'] {
  return isActive(trip.state) ? 'scheduled' : 'now';
}

function open(trip: Trip, changes: Partial<Draft>, isRepeat: boolean): void {
  const { origin, destination, passengers, enhancedOptions } = trip;
  // A trip from before the rider's approval must not wipe the options that they have set since.
  const options = enhancedOptions.length > 0 && { enhancedOptions };
  dropOffers();
  restartDraft({ origin, destination, passengers, ...options, ...changes }, isRepeat);
  router.navigate('/book');
}

const repeatTrip: RepeatTrip = {
  bookAgain: (trip, mode = likelyMode(trip)) => open(trip, { mode }, mode === 'now'),
  bookReturn: (trip) =>
    open(
      trip,
      { origin: trip.destination, destination: trip.origin, mode: likelyMode(trip) },
      false,
    ),
};

export function useRepeatTrip(): RepeatTrip {
  return repeatTrip;
}
