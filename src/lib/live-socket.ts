import type { ClientEvents, ServerEvents } from '@rideshare/rules';
import { io, type Socket } from 'socket.io-client';

import { useConnectionStore } from './connection-store';
import { env } from './env';
import { useSessionStore } from './session-store';

const watchers = new Set<{ vehicleId: string | undefined }>();

/** WebSocket only: long polling would need sticky sessions, and the app has its own polling. */
export const liveSocket: Socket<ServerEvents, ClientEvents> = io(env.apiUrl, {
  autoConnect: false,
  transports: ['websocket'],
  auth: (send) => send({ token: useSessionStore.getState().token, watchVehicles: false }),
});

/** Following a trip needs one van, which is a fraction of the data of the whole fleet. */
function askForPositions(): void {
  if (!liveSocket.connected) return;
  const ids = [...new Set([...watchers].map(({ vehicleId }) => vehicleId))];
  liveSocket.emit('vehicle:watch', ids.length > 0, ids.length === 1 ? ids[0] : undefined);
}

liveSocket.on('connect', () => {
  askForPositions();
  useConnectionStore.setState({ isSocketUp: true });
});
liveSocket.on('disconnect', () => useConnectionStore.setState({ isSocketUp: false }));

/** Positions flow for as long as anyone watches. Answers the way to stop. */
export function watchVehicles(vehicleId?: string): () => void {
  const watcher = { vehicleId };
  watchers.add(watcher);
  askForPositions();
  return () => {
    watchers.delete(watcher);
    askForPositions();
  };
}
