import axios from 'axios';

import { network } from './network';

export const STOPS = {
  transitCenter: { lat: 38.74072, lon: -100.26138 },
  library: { lat: 38.74384, lon: -100.2691 },
  hospital: { lat: 38.7466, lon: -100.24786 },
  college: { lat: 38.74252, lon: -100.27603 },
};

/** Goes round the app's network, so it works while the app is offline. */
function caller(token) {
  return async (method, url, data) => {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const request = { baseURL: network.serverUrl, method, url, data, headers, proxy: false };
    const answer = await axios({ ...request, validateStatus: null });
    if (answer.status < 400) return answer.data;
    throw new Error(`${method} ${url}: ${answer.status} ${JSON.stringify(answer.data)}`);
  };
}

const call = caller(null);

export const server = {
  control: (name, body = {}) => call('POST', `/_standin/${name}`, body),
  advance: (advanceSeconds) => server.control('clock', { advanceSeconds }),
  now: async () => Date.parse((await server.advance(0)).now),
  ledger: () => call('GET', '/_standin/payments'),
  dispatch: caller('stand-in'),
  tripEvent: (trip, type, more = {}) =>
    server.dispatch('POST', `/dispatch/trips/${trip.id}/events`, { type, ...more }),
};

/** `profile: null` leaves it to be set up, and `card: null` adds none. */
export async function createRider({
  email = 'rider@example.org',
  profile = {},
  card = 'tok_visa',
  isApproved = false,
} = {}) {
  const { token } = await server.control('sign-in', { email });
  const api = caller(token);
  if (profile) {
    const usual = { firstName: 'Sample', phone: '+12025550134', accessibilityNeeds: [] };
    const paratransitId = isApproved ? 'TEST-1' : undefined;
    await api('PUT', '/riders/me', { ...usual, paratransitId, ...profile });
  }
  if (card) await api('POST', '/payment-methods', { token: card });
  const { id } = await api('GET', '/riders/me');
  if (isApproved)
    await server.dispatch('PUT', `/dispatch/paratransit/${id}`, { state: 'approved' });
  return { id, token, email, hasProfile: Boolean(profile), api };
}

/** Books the first offer: for now, or for `inMinutes` from the server's now. */
export async function bookTrip(
  rider,
  { from = STOPS.library, to = STOPS.hospital, inMinutes, ...more } = {},
) {
  const when = inMinutes
    ? { mode: 'scheduled', requestedTime: new Date((await server.now()) + inMinutes * 60_000) }
    : { mode: 'now' };
  const ends = { originLat: from.lat, originLon: from.lon, destLat: to.lat, destLon: to.lon };
  const request = await rider.api('POST', '/requests', {
    ...ends,
    passengers: 1,
    ...when,
    ...more,
  });
  const [offer] = await rider.api('GET', `/requests/${request.id}/proposals`);
  return rider.api('POST', '/trips', { proposalId: offer.id });
}
