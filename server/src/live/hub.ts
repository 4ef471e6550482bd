import type { ClientEvents, ServerEvents, VehiclePosition } from '@rideshare/rules';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import type { Clock } from '../context';
import type { Live, Position } from './live';
import { toVehiclePosition } from './positions';
import { postgresAdapter } from './postgres-adapter';

type PeerEvents = {
  positions: (positions: [vehicleId: string, Position][]) => void;
  'positions:wanted': () => void;
};

export type SocketData = { sessionId: string; riderId: string };

/** `Live`, with the socket server behind it. */
export type Hub = Live & {
  io: Server<ClientEvents, ServerEvents, PeerEvents, SocketData>;
  positions: Map<string, Position>;
  fleetPositions: () => VehiclePosition[];
  /** Sends the whole fleet, as one event, to this process's watching sockets. */
  tick: () => void;
  close: () => Promise<void>;
};

export const ROOMS = {
  vehicles: 'vehicles',
  vehicle: (id: string): string => `vehicle:${id}`,
  rider: (id: string): string => `rider:${id}`,
  session: (id: string): string => `session:${id}`,
};

/** With a pool, events and positions reach every process on that database. */
export async function openHub(clock: Clock, log: Logger, pool: pg.Pool | null): Promise<Hub> {
  // A client sends only its token and the watch toggle.
  const io: Hub['io'] = new Server({ serveClient: false, maxHttpBufferSize: 4096 });
  const positions = new Map<string, Position>();
  let hasMissedPositions = false;

  const hub: Hub = {
    io,
    positions,
    listeningSince: clock.now(),
    sharePositions(moved) {
      for (const [id, position] of moved) positions.set(id, position);
      if (pool) io.serverSideEmit('positions', [...moved]);
    },
    sendTrip: (trip) => io.to(ROOMS.rider(trip.riderId)).emit('trip:state', trip),
    sendNotice: (notice) => io.to(ROOMS.rider(notice.riderId)).emit('notice', notice),
    endSessions(sessionIds) {
      // To socket.io, no rooms means every socket.
      if (sessionIds.length > 0) io.in(sessionIds.map(ROOMS.session)).disconnectSockets();
    },
    fleetPositions: () => Array.from(positions, ([id, at]) => toVehiclePosition(id, at)),
    tick() {
      if (hasMissedPositions) io.serverSideEmit('positions:wanted');
      hasMissedPositions = false;
      const fleet = hub.fleetPositions();
      io.local.to(ROOMS.vehicles).emit('vehicle:position', fleet);
      for (const van of fleet) io.local.to(ROOMS.vehicle(van.id)).emit('vehicle:position', [van]);
    },
    async close() {
      await io.sockets.adapter.close();
      // Lets the last events take their connections before the pool is ended.
      await new Promise(setImmediate);
    },
  };
  if (!pool) return hub;

  io.on('positions:wanted', () => io.serverSideEmit('positions', [...positions]));
  io.on('positions', (heard) => {
    for (const [id, position] of heard) {
      if (position.updatedAt >= (positions.get(id)?.updatedAt ?? 0)) positions.set(id, position);
    }
  });
  await new Promise<void>((resolve) => {
    const adapter = postgresAdapter(pool, log, () => {
      // No vehicle is to blame for the silence while this process could not hear.
      hub.listeningSince = clock.now();
      hasMissedPositions = true;
      resolve();
    });
    io.adapter(adapter);
  });
  return hub;
}
