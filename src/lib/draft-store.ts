import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type EnhancedOption,
  metresBetween,
  type Point,
  type TripEnd,
  type TripMode,
} from '@rideshare/rules';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onRiderForgotten, riderStorageKey } from './rider-storage';

export type EndName = 'origin' | 'destination';

export type Draft = {
  /** Null means wherever the device is, if it knows. */
  origin: TripEnd | null;
  destination: TripEnd | null;
  passengers: number;
  /** As last chosen. The rider may have lost the right to some of them since. */
  enhancedOptions: EnhancedOption[];
  mode: TripMode;
  /** The pickup on the zone's wall clock, kept as entered even when it cannot be booked. */
  date: string;
  time: string;
};

type DraftState = {
  draft: Draft;
  recentPlaces: TripEnd[];
  /** The rider chose to see offers first, so this trip does not ask for a card again. */
  hasSkippedCard: boolean;
  /** The card chosen for this trip; null for the default. */
  cardId: string | null;
  /** Set by "Book again", for Trip request to send itself once it opens. Never stored. */
  isRepeat: boolean;
  isLoaded: boolean;
};

const MAX_RECENT_PLACES = 5;
const SAME_PLACE_METRES = 30;

const BLANK_TRIP = { origin: null, destination: null, passengers: 1, date: '', time: '' };

function blankState(): Omit<DraftState, 'isLoaded'> {
  return {
    draft: { ...BLANK_TRIP, enhancedOptions: [], mode: 'now' },
    recentPlaces: [],
    hasSkippedCard: false,
    cardId: null,
    isRepeat: false,
  };
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ ...blankState(), isLoaded: false }), {
    name: riderStorageKey('draft'),
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isLoaded: _isLoaded, isRepeat: _isRepeat, ...kept }) => kept,
    onRehydrateStorage: () => () => useDraftStore.setState({ isLoaded: true }),
  }),
);

onRiderForgotten(() => void useDraftStore.setState(blankState()));

export function isSamePlace(a: Point, b: Point): boolean {
  return metresBetween(a, b) < SAME_PLACE_METRES;
}

export function editDraft(changes: Partial<Draft>): void {
  useDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
}

/** Begins another trip. The enhanced options and the mode carry over unless they are given. */
export function restartDraft(given: Partial<Draft> = {}, isRepeat = false): void {
  useDraftStore.setState(({ draft }) => ({
    draft: { ...draft, ...BLANK_TRIP, ...given },
    hasSkippedCard: false,
    cardId: null,
    isRepeat,
  }));
}

/** Clears the draft that became `trip`, but not another that was begun while its answer was awaited. */
export function finishDraft(trip: Record<EndName, Point>): void {
  const { origin, destination } = useDraftStore.getState().draft;
  const isAnother =
    (origin && !isSamePlace(origin, trip.origin)) ||
    (destination && !isSamePlace(destination, trip.destination));
  if (!isAnother) restartDraft({ mode: 'now' });
}

export function skipCard(): void {
  useDraftStore.setState({ hasSkippedCard: true });
}

export function rememberPlace(place: TripEnd): void {
  useDraftStore.setState(({ recentPlaces }) => ({
    recentPlaces: [place, ...recentPlaces.filter((old) => !isSamePlace(old, place))].slice(
      0,
      MAX_RECENT_PLACES,
    ),
  }));
}
