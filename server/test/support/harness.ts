import { randomUUID } from 'node:crypto';

import pino from 'pino';

import { signIn } from '../../src/auth/sessions';
import { openEmbedded, openPostgres } from '../../src/db/open';
import { buildApp } from '../../src/http/app';
import { createSandbox } from '../../src/payments/sandbox/sandbox';
import { testService } from './test-service';

/** Noon on a Wednesday in the test town. */
export const START = Date.parse('2027-01-13T18:00:00Z');

export const silentLog = pino({ level: process.env.LOG_LEVEL ?? 'silent' });

/**
 * The real app with a clock that tests set, and with mail and live events collected in `sent`.
 * Nothing runs in the background: tests call the jobs. `database` is one from `openDatabase`, to
 * share between servers; otherwise the server has its own, in memory.
 */
export async function startServer({ database, service, settings, time = START, ...parts } = {}) {
  const opened = database ?? (await openDatabase());
  const clock = parts.clock ?? { time, now: () => clock.time };
  const sent = { mail: [], trips: [], notices: [], endedSessions: [] };
  const positions = new Map();
  const sandbox = createSandbox(opened.db, clock);
  const context = {
    db: opened.db,
    clock,
    service: service ?? testService(),
    processor: sandbox.processor,
    mailer: { send: async (mail) => void sent.mail.push(mail) },
    live: {
      listeningSince: clock.now(),
      positions,
      sharePositions: (moved) => moved.forEach((position, id) => positions.set(id, position)),
      sendTrip: (trip) => sent.trips.push(trip),
      sendNotice: (notice) => sent.notices.push(notice),
      endSessions: (ids) => sent.endedSessions.push(...ids),
    },
    log: silentLog,
    settings: {
      publicUrl: null,
      appOrigins: [],
      dispatchKey: 'dispatch-key',
      proxyHops: 0,
      isSandbox: true,
      webDir: null,
      ...settings,
    },
    ...parts,
  };
  const app = await buildApp(context, [sandbox.routes]);

  /** `client(token).post(url, body)` and so on resolve to `{ status, body }`. */
  function client(token) {
    const call = (method) => async (url, payload) => {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const response = await app.inject({ method, url, payload, headers });
      const isJson = response.headers['content-type']?.includes('json');
      return { status: response.statusCode, body: isJson ? response.json() : response.body };
    };
    const methods = ['get', 'post', 'put', 'patch', 'delete'];
    return Object.fromEntries(methods.map((method) => [method, call(method.toUpperCase())]));
  }

  /** A signed-in rider with a profile and, unless `card` is null, a card. */
  async function addRider({ card = 'tok_visa', email, ...profile } = {}) {
    const { token, riderId } = await signIn(context, email ?? `${randomUUID()}@example.org`);
    const rider = { id: riderId, token, ...client(token) };
    await rider.put('/riders/me', {
      firstName: 'Test',
      phone: '+12025550134',
      accessibilityNeeds: [],
      ...profile,
    });
    if (card) await rider.post('/payment-methods', { token: card });
    return rider;
  }

  return {
    app,
    context,
    clock,
    sent,
    sandbox,
    client,
    addRider,
    dispatch: client(context.settings.dispatchKey),
    async close() {
      await app.close();
      if (!database) await opened.close();
    },
  };
}

export function openDatabase(postgresUrl) {
  return postgresUrl ? openPostgres(postgresUrl, silentLog) : openEmbedded();
}
