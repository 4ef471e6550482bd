import type { Href } from 'expo-router';

/** The only notices without a trip are about paratransit. */
export function noticeDestination(tripId: string | null): Href {
  return tripId ? { pathname: '/ride/[id]', params: { id: tripId } } : '/paratransit';
}
