export const TEST_PROFILE = { firstName: 'Sample', phone: '+12025550134', accessibilityNeeds: [] };

/** The body of `POST /requests`. A time in `at` makes it a scheduled ride. */
export function rideRequest({ from, to, at, ...rest }) {
  return {
    originLat: from.lat,
    originLon: from.lon,
    destLat: to.lat,
    destLon: to.lon,
    passengers: 1,
    enhancedOptions: [],
    mode: at ? 'scheduled' : 'now',
    requestedTime: at && new Date(at).toISOString(),
    ...rest,
  };
}

/** This and `bookFirstOffer` take a strict client, and a ride as `rideRequest` does. */
export async function requestOffers(rider, ride) {
  const { id } = await rider.post('/requests', rideRequest(ride));
  return rider.get(`/requests/${id}/proposals`);
}

export async function bookFirstOffer(rider, ride) {
  const [offer] = await requestOffers(rider, ride);
  return rider.post('/trips', { proposalId: offer.id });
}
