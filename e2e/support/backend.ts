import { randomUUID } from 'node:crypto';

import { metresBetween } from '@rideshare/rules';

/** `get(path)`, `post(path, body)` and so on resolve to the body, and throw on any refusal. */
function createClient(url, token) {
  const call = (method) => async (path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, call(method.toUpperCase())]));
}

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
  const api = createClient(url);
  const dispatch = createClient(url, 'stand-in');

  /**
   * A rider with a profile and a card, and a client that calls the API as them. `card: null` adds
   * none; `isApproved` makes an approved paratransit rider; other keys go into the profile.
   */
  async function addRider({
    email = `${randomUUID()}@example.org`,
    card = 'tok_visa',
    isApproved = false,
    expires,
    ...profile
  } = {}) {
    const { token } = await api.post('/_standin/sign-in', { email });
    const client = createClient(url, token);
    const { id } = await client.put('/riders/me', {
      firstName: 'Sample',
      phone: '+12025550134',
      accessibilityNeeds: [],
      ...(isApproved && { paratransitId: 'SAMPLE-1' }),
      ...profile,
    });
    if (card) await client.post('/payment-methods', { token: card });
    if (isApproved)
      await dispatch.put(`/dispatch/paratransit/${id}`, { state: 'approved', expires });

    const ends = async () => pickEnds(await client.get('/stops'));

    /** Books the first offer. Without `from` and `to`, the trip is between the stops of `ends()`. */
    async function book({ from, to, requestedTime, ...request } = {}) {
      const usual = await ends();
      const [origin, destination] = [from ?? usual.from, to ?? usual.to];
      const { id: requestId } = await client.post('/requests', {
        originLat: origin.lat,
        originLon: origin.lon,
        originLabel: origin.name,
        destLat: destination.lat,
        destLon: destination.lon,
        destLabel: destination.name,
        passengers: 1,
        mode: requestedTime ? 'scheduled' : 'now',
        requestedTime: requestedTime && new Date(requestedTime).toISOString(),
        ...request,
      });
      const [offer] = await client.get(`/requests/${requestId}/proposals`);
      return client.post('/trips', { proposalId: offer.id });
    }

    return { ...client, id, email, token, ends, book };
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
