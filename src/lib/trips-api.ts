import type { CancelInput, RatingInput, Trip } from '@rideshare/rules';

import { api } from './api';

export const PAST_TRIPS_PAGE = 20;

/** The id may come from a link, so it must not be able to name another path. */
function tripPath(id: string): string {
  return `/trips/${encodeURIComponent(id)}`;
}

export async function fetchUpcomingTrips(): Promise<Trip[]> {
  return (await api.get<Trip[]>('/trips', { params: { scope: 'upcoming' } })).data;
}

/** `before` is the id of the last trip of the previous page. */
export async function fetchPastTrips(before: string | null): Promise<Trip[]> {
  const params = { scope: 'past', limit: PAST_TRIPS_PAGE, before };
  return (await api.get<Trip[]>('/trips', { params })).data;
}

export async function fetchTrip(id: string): Promise<Trip> {
  return (await api.get<Trip>(tripPath(id))).data;
}

export async function cancelTrip(id: string, input: CancelInput): Promise<Trip> {
  return (await api.post<Trip>(`${tripPath(id)}/cancel`, input)).data;
}

export async function rateTrip(id: string, input: RatingInput): Promise<Trip> {
  return (await api.post<Trip>(`${tripPath(id)}/rating`, input)).data;
}
