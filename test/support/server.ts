import { createBackend } from '../../e2e/support/backend';
import { bookFirstOffer } from '../shared/rider-calls';
import { network } from './network';

export const STOPS = {
  transitCenter: { lat: 38.74072, lon: -100.26138 },
  library: { lat: 38.74384, lon: -100.2691 },
  hospital: { lat: 38.7466, lon: -100.24786 },
  college: { lat: 38.74252, lon: -100.27603 },
};

/** Goes round the app's network, so it works while the app is offline. */
const backend = createBackend(network.serverUrl);

export const server = {
  control: (name, body = {}) => backend.api.post(`/_standin/${name}`, body),
  advance: backend.advance,
  now: backend.now,
  ledger: backend.payments,
  dispatch: backend.dispatch.send,
  tripEvent: (trip, type, details) => backend.tripEvent(trip.id, type, details),
};

/** `profile: null` leaves it to be set up. The other keys are those of the backend's `addRider`. */
export async function createRider({ email = 'rider@example.org', profile = {}, ...rest } = {}) {
  const rider = await backend.addRider({
    email,
    hasProfile: Boolean(profile),
    ...rest,
    ...profile,
  });
  return { ...rider, api: rider.send };
}

/** Books the first offer: for now, or for `inMinutes` from the server's now. */
export async function bookTrip(rider, { inMinutes, ...ride } = {}) {
  const at = inMinutes && (await server.now()) + inMinutes * 60_000;
  return bookFirstOffer(rider, { from: STOPS.library, to: STOPS.hospital, at, ...ride });
}
