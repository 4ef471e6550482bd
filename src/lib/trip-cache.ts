import { isActive, type Trip } from '@rideshare/rules';
import { type InfiniteData, queryOptions } from '@tanstack/react-query';

import { queryClient } from './query-client';
import { useSessionStore } from './session-store';
import { fetchTrip, fetchUpcomingTrips } from './trips-api';

export const tripKeys = {
  all: ['trips'] as const,
  upcoming: ['trips', 'upcoming'] as const,
  past: ['trips', 'past'] as const,
  one: (id: string) => ['trips', 'one', id] as const,
};

type TripListener = (trip: Trip, before: Trip) => void;
const listeners = new Set<TripListener>();

/** Hears each new version of a trip that was already known. Answers the way to stop. */
export function onTripChange(listener: TripListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function cachedTrip(id: string): Trip | undefined {
  return queryClient.getQueryData<Trip>(tripKeys.one(id));
}

// A trip that no screen shows must still be remembered, or its next change would seem its first.
queryClient.setQueryDefaults([...tripKeys.all, 'one'], { gcTime: Infinity });

function cachedUpcoming(): Trip[] | undefined {
  return queryClient.getQueryData<Trip[]>(tripKeys.upcoming);
}

function asUpcoming(trips: Trip[]): Trip[] {
  return trips
    .filter((trip) => isActive(trip.state))
    .sort((a, b) => Date.parse(a.pickupWindowStart) - Date.parse(b.pickupWindowStart));
}

function storeInPast(trip: Trip): void {
  const past = queryClient.getQueryData<InfiniteData<Trip[]>>(tripKeys.past);
  if (!past?.pages.flat().some(({ id }) => id === trip.id)) {
    void queryClient.invalidateQueries({ queryKey: tripKeys.past });
    return;
  }
  const pages = past.pages.map((page) => page.map((old) => (old.id === trip.id ? trip : old)));
  queryClient.setQueryData(tripKeys.past, { ...past, pages });
}

/** Puts a trip in every list that shows it, and answers the newest version known. */
export function storeTrip(received: Trip): Trip {
  // An answer can arrive after its rider has signed out.
  if (received.riderId !== useSessionStore.getState().riderId) return received;
  const known = cachedTrip(received.id);
  // Answers and socket events overtake each other; the version says which is later.
  const trip = known && known.version > received.version ? known : received;
  queryClient.setQueryData(tripKeys.one(trip.id), trip);
  const others = cachedUpcoming()?.filter(({ id }) => id !== trip.id);
  if (others) queryClient.setQueryData(tripKeys.upcoming, asUpcoming([...others, trip]));
  if (!isActive(trip.state)) storeInPast(trip);
  if (known && trip.version > known.version) listeners.forEach((hear) => hear(trip, known));
  return trip;
}

/**
 * A known trip that the list lacks has either ended or was booked while the list was on its way,
 * so the server is asked which.
 */
async function loadUpcoming(): Promise<Trip[]> {
  const listed = await fetchUpcomingTrips();
  const missing = queryClient
    .getQueriesData<Trip>({ queryKey: [...tripKeys.all, 'one'] })
    .flatMap(([, trip]) => (trip && isActive(trip.state) ? [trip] : []))
    .filter((trip) => !listed.some(({ id }) => id === trip.id));
  const rechecked = await Promise.all(missing.map(({ id }) => fetchTrip(id).catch(() => null)));
  return asUpcoming([...listed, ...rechecked.filter((trip) => trip !== null)].map(storeTrip));
}

export const upcomingTripsQuery = queryOptions({
  queryKey: tripKeys.upcoming,
  queryFn: loadUpcoming,
});

export async function loadTrip(id: string): Promise<Trip> {
  return storeTrip(await fetchTrip(id));
}
