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

export function cachedTrip(id: string): Trip | undefined {
  return queryClient.getQueryData<Trip>(tripKeys.one(id));
}

function cachedUpcoming(): Trip[] | undefined {
  return queryClient.getQueryData<Trip[]>(tripKeys.upcoming);
}

/** Answers and socket events overtake each other; the version says which is later. */
function newestOf(trip: Trip): Trip {
  const known = cachedTrip(trip.id);
  return known && known.version > trip.version ? known : trip;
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
  const trip = newestOf(received);
  queryClient.setQueryData(tripKeys.one(trip.id), trip);
  const others = cachedUpcoming()?.filter(({ id }) => id !== trip.id);
  if (others) queryClient.setQueryData(tripKeys.upcoming, asUpcoming([...others, trip]));
  if (!isActive(trip.state)) storeInPast(trip);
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
