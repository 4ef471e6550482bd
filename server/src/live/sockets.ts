import { MINUTE, POSITION_INTERVAL } from '@rideshare/rules';
import { and, gt, sql } from 'drizzle-orm';

import { findSession } from '../auth/sessions';
import { sessions } from '../auth/tables';
import type { Context } from '../context';
import { allowedOrigins } from '../http/browser-policy';
import type { App } from '../http/types';
import type { Job } from '../jobs';
import { type Hub, ROOMS } from './hub';

export const SOCKETS_PER_SESSION = 20;

/** Lets signed-in riders open sockets on the app's port. */
export function acceptSockets(app: App, context: Context, hub: Hub): void {
  const { io } = hub;
  io.attach(app.server, { cors: { origin: allowedOrigins(context.settings) } });
  // The HTTP server cannot finish closing while a socket is open. Clients reconnect by themselves.
  app.addHook('preClose', async () => void io.engine.close());

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    try {
      const session = typeof token === 'string' && (await findSession(context, token));
      if (!session) return next(new Error('unauthorised'));
      const open = io.sockets.adapter.rooms.get(ROOMS.session(session.id))?.size ?? 0;
      if (open >= SOCKETS_PER_SESSION) return next(new Error('rate_limited'));
      socket.data = { sessionId: session.id, riderId: session.rider.id };
      next();
    } catch (error) {
      context.log.error({ err: error }, 'A socket handshake failed');
      next(new Error('server_error'));
    }
  });

  io.on('connection', (socket) => {
    let watched: string | null = null;
    function watch(isWatching: boolean, onlyVehicleId?: string): void {
      const onlyId = typeof onlyVehicleId === 'string' ? onlyVehicleId : null;
      const room = onlyId === null ? ROOMS.vehicles : ROOMS.vehicle(onlyId);
      if (isWatching && watched === room) return;
      if (watched) void socket.leave(watched);
      watched = isWatching ? room : null;
      if (!isWatching) return;
      void socket.join(room);
      const wanted = hub.fleetPositions().filter(({ id }) => onlyId === null || id === onlyId);
      socket.emit('vehicle:position', wanted);
    }
    void socket.join([ROOMS.rider(socket.data.riderId), ROOMS.session(socket.data.sessionId)]);
    socket.on('vehicle:watch', watch);
    watch(socket.handshake.auth.watchVehicles !== false);
  });
}

/** Catches sessions that expired, or that ended while this process could not hear the others. */
async function dropEndedSessions({ db, clock }: Context, hub: Hub): Promise<void> {
  const sockets = [...hub.io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  const ids = sockets.map((socket) => socket.data.sessionId);
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(sql`${sessions.id} = any(${sql.param(ids)})`, gt(sessions.expiresAt, clock.now())));
  const current = new Set(rows.map((row) => row.id));
  for (const socket of sockets) {
    if (!current.has(socket.data.sessionId)) socket.disconnect();
  }
}

export function sessionCheckJob(hub: Hub): Job {
  return { name: 'sockets', every: MINUTE, run: (context) => dropEndedSessions(context, hub) };
}

export function positionTickJob(hub: Hub): Job {
  return { name: 'positions', every: POSITION_INTERVAL, run: async () => hub.tick() };
}
