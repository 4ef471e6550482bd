import type { BookingInput, Proposal, Trip, TripRequest, TripRequestInput } from '@rideshare/rules';

import { api } from './api';

export async function requestProposals(input: TripRequestInput): Promise<Proposal[]> {
  const { data: request } = await api.post<TripRequest>('/requests', input);
  return (await api.get<Proposal[]>(`/requests/${request.id}/proposals`)).data;
}

/** Safe to repeat: an offer makes at most one trip, and a repeat answers with that trip. */
export async function bookTrip(input: BookingInput): Promise<Trip> {
  return (await api.post<Trip>('/trips', input)).data;
}
