import { metresBetween } from '@rideshare/rules';

/** Books two people from the first stop to one a ride away, the afternoon after the tests' day. */
export async function bookRide(rider, stops) {
  const [origin] = stops;
  const destination = stops.find((stop) => metresBetween(origin, stop) > 900);
  const request = await rider.post('/requests', {
    originLat: origin.lat,
    originLon: origin.lon,
    destLat: destination.lat,
    destLon: destination.lon,
    passengers: 2,
    enhancedOptions: [],
    mode: 'scheduled',
    requestedTime: '2027-01-14T20:00:00Z',
  });
  const proposals = await rider.get(`/requests/${request.body.id}/proposals`);
  return (await rider.post('/trips', { proposalId: proposals.body[0].id })).body;
}
