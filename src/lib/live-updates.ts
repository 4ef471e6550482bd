import { MINUTE, SECOND, type Trip } from '@rideshare/rules';
import { QueryObserver } from '@tanstack/react-query';

import { probeServer } from './api';
import { useConnectionStore } from './connection-store';
import { liveSocket } from './live-socket';
import { queryClient } from './query-client';
import { noticesKey, riderKey } from './query-keys';
import { noteServerStamp } from './server-clock';
import { storeTrip, tripKeys, upcomingTripsQuery } from './trip-cache';
import { storePositions, vehiclesKey } from './vehicle-cache';

/** Even a connected socket can lose an event, while the server's processes lose each other. */
const POLL_WITH_SOCKET = MINUTE;
const POLL_WITHOUT_SOCKET = 15 * SECOND;
const RETRY_AFTER_REFUSAL = 5 * SECOND;

function receiveTrip(trip: Trip): void {
  noteServerStamp(trip.updatedAt);
  storeTrip(trip);
}

/** socket.io does not replay what was sent while it was away. */
function catchUp(): void {
  for (const queryKey of [tripKeys.all, noticesKey, vehiclesKey]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function pollUpcomingTrips(): () => void {
  const options = {
    ...upcomingTripsQuery,
    refetchInterval: () =>
      useConnectionStore.getState().isSocketUp ? POLL_WITH_SOCKET : POLL_WITHOUT_SOCKET,
  };
  const observer = new QueryObserver(queryClient, options);
  const stopObserving = observer.subscribe(() => undefined);
  const stopAdjusting = useConnectionStore.subscribe(() => observer.setOptions(options));
  return () => {
    stopObserving();
    stopAdjusting();
  };
}

/** Keeps a signed-in rider's trips and the fleet current. Answers the way to stop. */
export function startLiveUpdates(): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;

  // socket.io reconnects by itself, except when the server has turned it away.
  const retryIfRefused = (): void => {
    if (liveSocket.active) return;
    // If the reason is that the session has ended, this call's 401 leads back to sign-in.
    void queryClient.invalidateQueries({ queryKey: riderKey, refetchType: 'all' });
    clearTimeout(retry);
    retry = setTimeout(() => liveSocket.connect(), RETRY_AFTER_REFUSAL);
  };
  const onDisconnect = (reason: string): void => {
    if (reason === 'io client disconnect') return;
    void probeServer();
    retryIfRefused();
  };

  liveSocket
    .on('connect', catchUp)
    .on('connect_error', retryIfRefused)
    .on('disconnect', onDisconnect)
    .on('trip:state', receiveTrip)
    .on('vehicle:position', storePositions)
    .connect();
  const stopPolling = pollUpcomingTrips();
  const stopHurrying = useConnectionStore.subscribe((now, before) => {
    const isBack = before.isOffline && !now.isOffline;
    if (isBack && !liveSocket.connected) liveSocket.disconnect().connect();
  });

  return () => {
    clearTimeout(retry);
    stopPolling();
    stopHurrying();
    liveSocket
      .off('connect', catchUp)
      .off('connect_error', retryIfRefused)
      .off('disconnect', onDisconnect)
      .off('trip:state', receiveTrip)
      .off('vehicle:position', storePositions)
      .disconnect();
  };
}
