import type { ClientEvents, ServerEvents } from '@rideshare/rules';
import { io, type Socket } from 'socket.io-client';

import { useConnectionStore } from './connection-store';
import { env } from './env';
import { useSessionStore } from './session-store';

let vehicleWatchers = 0;

/** WebSocket only: long polling would need sticky sessions, and the app has its own polling. */
export const liveSocket: Socket<ServerEvents, ClientEvents> = io(env.apiUrl, {
  autoConnect: false,
  transports: ['websocket'],
  auth: (send) => send({ token: useSessionStore.getState().token, watchVehicles: false }),
});

liveSocket.on('connect', () => {
  if (vehicleWatchers > 0) liveSocket.emit('vehicle:watch', true);
  useConnectionStore.setState({ isSocketUp: true });
});
liveSocket.on('disconnect', () => useConnectionStore.setState({ isSocketUp: false }));

/** Positions flow for as long as anyone watches. Answers the way to stop. */
export function watchVehicles(): () => void {
  vehicleWatchers += 1;
  if (vehicleWatchers === 1 && liveSocket.connected) liveSocket.emit('vehicle:watch', true);
  return () => {
    vehicleWatchers -= 1;
    if (vehicleWatchers === 0 && liveSocket.connected) liveSocket.emit('vehicle:watch', false);
  };
}
