import { randomUUID } from 'node:crypto';

import pino from 'pino';

import { bearer, clientOver } from '../../../test/shared/api-client';
import { TEST_PROFILE } from '../../../test/shared/rider-calls';
import { signIn } from '../../src/auth/sessions';
import { openEmbedded, openPostgres } from '../../src/db/open';
import { buildApp } from '../../src/http/app';
import { createSandbox } from '../../src/payments/sandbox/sandbox';
import { emptyTables } from '../../src/stand-in/empty-tables';
import { testService } from './test-service';

/** Noon on a Wednesday in the test town. */
export const START = Date.parse('2027-01-13T18:00:00Z');

export const silentLog = pino({ level: process.env.LOG_LEVEL ?? 'silent' });

export const TEST_SETTINGS = {
  publicUrl: null,
  appOrigins: [],
  dispatchKey: 'dispatch-key',
  proxyHops: 0,
  isSandbox: true,
  webDir: null,
};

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
    settings: { ...TEST_SETTINGS, ...settings },
    ...parts,
  };
  const app = await buildApp(context, [sandbox.routes]);

  /** `client(token).post(url, body)` and so on resolve to `{ status, body }`. */
  const client = (token) =>
    clientOver(async (method, url, payload) => {
      const response = await app.inject({ method, url, payload, headers: bearer(token) });
      const isJson = response.headers['content-type']?.includes('json');
      return { status: response.statusCode, body: isJson ? response.json() : response.body };
    });

  /** A signed-in rider with a profile and, unless `card` is null, a card. */
  async function addRider({ card = 'tok_visa', email, ...profile } = {}) {
    const { token, riderId } = await signIn(context, email ?? `${randomUUID()}@example.org`);
    const rider = { id: riderId, token, ...client(token) };
    await rider.put('/riders/me', { ...TEST_PROFILE, firstName: 'Test', ...profile });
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

const spareDatabases = new Set();

/**
 * PostgreSQL, or else an empty embedded database. Starting one of those takes over a second, so
 * closing it only empties it for the next test. That keeps the process alive, so a script uses
 * `openEmbedded`, as does a test that alters tables.
 */
export async function openDatabase(postgresUrl) {
  if (postgresUrl) return openPostgres(postgresUrl, silentLog);
  const [spare] = spareDatabases;
  spareDatabases.delete(spare);
  const database = spare ?? (await openEmbedded());
  const close = () => emptyTables(database.db).then(() => void spareDatabases.add(database));
  return { ...database, close };
}
