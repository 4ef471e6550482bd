import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { createBackend } from '../../../e2e/support/backend';
import { buildSandboxServer } from '../../src/stand-in/sandbox-server';
import { openDatabase, silentLog, TEST_SETTINGS } from './harness';
import { testService } from './test-service';

/** The stand-in for the test town, listening in this process, with a client for its controls. */
export async function startStandIn() {
  const database = await openDatabase();
  const { app, hub } = await buildSandboxServer({
    database,
    service: testService(),
    log: silentLog,
    hasControls: true,
    settings: { ...TEST_SETTINGS, dispatchKey: 'stand-in' },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { ...createBackend(url), hub, close: () => app.close().then(database.close) };
}

/** A socket that lasts for one test. `heard(event)` lists the payloads of that event so far. */
export function openSocket(url, auth, options = { reconnection: false }) {
  const socket = io(url, { auth, transports: ['websocket'], forceNew: true, ...options });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.on('connect', () => events.push({ name: 'connect' }));
  socket.on('connect_error', ({ message }) => events.push({ name: 'refused', payload: message }));
  socket.on('disconnect', (reason) => events.push({ name: 'disconnect', payload: reason }));
  onTestFinished(() => void socket.close());
  const heard = (wanted) => events.filter(({ name }) => name === wanted).map((e) => e.payload);
  return Object.assign(socket, { heard });
}
