import type { Rider } from '@rideshare/rules';

import { queryClient } from './query-client';
import { riderKey } from './query-keys';
import { fetchRider } from './rider-api';
import { forgetRider } from './rider-storage';
import { revokeSession } from './session-api';
import { NO_SESSION, useSessionStore } from './session-store';

export function noteProfile(rider: Rider): Rider {
  if (rider.id === useSessionStore.getState().riderId) {
    useSessionStore.setState({ hasProfile: rider.firstName !== '' });
  }
  return rider;
}

/** The service's own data stays: it is the same for everyone, and Welcome shows some of it. */
function dropRiderQueries(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'service' });
}

useSessionStore.subscribe((session, before) => {
  if (before.token && !session.token) dropRiderQueries();
});

export async function beginSession(token: string): Promise<void> {
  const rider = await fetchRider(token);
  if (rider.id !== useSessionStore.getState().riderId) await forgetRider();
  dropRiderQueries();
  queryClient.setQueryData(riderKey, rider);
  useSessionStore.setState({
    ...NO_SESSION,
    token,
    riderId: rider.id,
    hasProfile: rider.firstName !== '',
  });
}

export async function clearDevice({ wasDeleted = false } = {}): Promise<void> {
  useSessionStore.setState({ ...NO_SESSION, wasDeleted });
  await forgetRider();
}

/** Works offline too: the device forgets the token, and the server lets it expire. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState();
  await clearDevice();
  if (token) await revokeSession(token).catch(() => undefined);
}
