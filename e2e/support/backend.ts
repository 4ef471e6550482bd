import { randomUUID } from 'node:crypto';

import { metresBetween } from '@rideshare/rules';

import { httpClient, strict } from '../../test/shared/api-client';
import { bookFirstOffer, TEST_PROFILE } from '../../test/shared/rider-calls';

/** Two step-free stops with names of their own: one in the middle of the service, one 1.5 km off. */
function pickEnds(stops) {
  const usable = stops.filter((stop) => stop.access !== 'no' && !stop.twin);
  const confirmed = usable.filter((stop) => stop.accessible);
  const pool = confirmed.length > 1 ? confirmed : usable;
  const mean = (key) => pool.reduce((sum, stop) => sum + stop[key], 0) / pool.length;
  const best = (cost) => pool.reduce((a, b) => (cost(b) < cost(a) ? b : a));
  const middle = { lat: mean('lat'), lon: mean('lon') };
  const from = best((stop) => metresBetween(stop, middle));
  return { from, to: best((stop) => Math.abs(metresBetween(stop, from) - 1500)) };
}

/** Everything that a test does to a running stand-in from outside the app. */
export function createBackend(url) {
  const clientFor = (token) => strict(httpClient(url, token));
  const api = clientFor();
  const dispatch = clientFor('stand-in');

  /**
   * A rider with a profile and a card, and a client that calls the API as them. `card: null` adds
   * none; `isApproved` makes an approved paratransit rider; `hasProfile: false` leaves the profile
   * to be set up; other keys go into it.
   */
  async function addRider({
    email = `${randomUUID()}@example.org`,
    card = 'tok_visa',
    isApproved = false,
    hasProfile = true,
    expires,
    ...profile
  } = {}) {
    const { token } = await api.post('/_standin/sign-in', { email });
    const client = clientFor(token);
    const paratransitId = isApproved ? 'SAMPLE-1' : undefined;
    const { id } = await (hasProfile
      ? client.put('/riders/me', { ...TEST_PROFILE, paratransitId, ...profile })
      : client.get('/riders/me'));
    if (card) await client.post('/payment-methods', { token: card });
    if (isApproved)
      await dispatch.put(`/dispatch/paratransit/${id}`, { state: 'approved', expires });

    const ends = async () => pickEnds(await client.get('/stops'));

    /** Books the first offer. Without `from` and `to`, the trip is between the stops of `ends()`. */
    async function book({ from, to, requestedTime, ...request } = {}) {
      const usual = await ends();
      const [origin, destination] = [from ?? usual.from, to ?? usual.to];
      const labels = { originLabel: origin.name, destLabel: destination.name };
      const ride = { from: origin, to: destination, at: requestedTime };
      return bookFirstOffer(client, { ...ride, ...labels, ...request });
    }

    return { ...client, id, email, token, hasProfile, ends, book };
  }

  const moveClock = async (move) => Date.parse((await api.post('/_standin/clock', move)).now);

  return {
    url,
    api,
    dispatch,
    addRider,
    reset: () => api.post('/_standin/reset'),
    /** Each of these three resolves to the server's time in milliseconds. */
    now: () => moveClock({ advanceSeconds: 0 }),
    advance: (seconds) => moveClock({ advanceSeconds: seconds }),
    setClock: (instant) => moveClock({ set: new Date(instant).toISOString() }),
    fault: (fault) => api.post('/_standin/faults', { times: 1, ...fault }),
    clearFaults: () => api.delete('/_standin/faults'),
    fleet: (control) => api.post('/_standin/fleet', control),
    sockets: (control) => api.post('/_standin/sockets', control),
    payments: () => api.get('/_standin/payments'),
    tripEvent: (tripId, type, details) =>
      dispatch.post(`/dispatch/trips/${tripId}/events`, { type, ...details }),
  };
}
