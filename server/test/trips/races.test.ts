import { DAY, HOUR } from '@rideshare/rules';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { openDatabase, START } from '../support/harness';
import { need } from '../support/needs';
import { postgresBin, startPostgres } from '../support/postgres';
import { bookRide, ledgerOf, offersFor, reload, runUntil, sendEvent } from '../support/rides';
import { serverFor } from '../support/server-per-test';
import { corner, testService, van } from '../support/test-service';

// The embedded database runs one query at a time, so only PostgreSQL can show a race.
let postgres;
beforeEach(async (context) => {
  need(context, postgresBin, 'PostgreSQL');
  postgres ??= await startPostgres();
});
afterAll(() => postgres?.stop());

let databaseCount = 0;

/** Three servers that share a new database and nothing else, as separate processes would. */
async function cluster(service) {
  const name = `race_${(databaseCount += 1)}`;
  const admin = await openDatabase(postgres.url);
  await admin.db.execute(sql.raw(`create database ${name}`));
  await admin.close();
  const servers = [];
  while (servers.length < 3) {
    const database = await openDatabase(postgres.url.replace(/postgres$/, name));
    onTestFinished(() => database.close());
    servers.push(await serverFor(service, { database }));
  }
  /** Sends every booking at once, spread over the servers. */
  const race = (bookings) =>
    Promise.all(
      bookings.map(([rider, offer], index) =>
        servers[index % 3].client(rider.token).post('/trips', { proposalId: offer.id }),
      ),
    );
  return { server: servers[0], servers, race };
}

function tally(values) {
  return values.reduce((counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }), {});
}
const outcomes = (answers) => tally(answers.map(({ status, body }) => body.error?.code ?? status));

async function openHolds(server) {
  await runUntil(server);
  return (await ledgerOf(server)).filter((line) => !line.startsWith('voided'));
}

test('twenty presses on one offer make one trip and one hold', async () => {
  const { server, race } = await cluster();
  const rider = await server.addRider();
  const [offer] = await offersFor(rider);
  const answers = await race(Array(20).fill([rider, offer]));

  expect(outcomes(answers)).toEqual({ 201: 20 });
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  expect(await ledgerOf(server)).toEqual(['authorised 100']);
});

test.for([
  ['now', 1, () => undefined],
  ['scheduled', 5, (index) => START + DAY + index * HOUR],
])('twenty devices cannot pass the limit on %s rides', async ([, limit, timeOf]) => {
  const { server, race } = await cluster();
  const rider = await server.addRider();
  const bookings = [];
  for (let index = 0; index < 20; index += 1) {
    bookings.push([rider, (await offersFor(rider, { at: timeOf(index) }))[0]]);
  }
  expect(outcomes(await race(bookings))).toEqual({ 201: limit, trip_limit: 20 - limit });
  expect(await openHolds(server)).toHaveLength(limit);
});

test('two offers of one request make one trip', async () => {
  // The nearest stop is unconfirmed, so a step-free rider is offered a farther one as well.
  const stops = testService().stops.map((stop) =>
    stop.id === 'stop-2-2' ? { ...stop, access: 'unknown', accessible: false } : stop,
  );
  const { server, race } = await cluster({ stops });
  const rider = await server.addRider({ accessibilityNeeds: ['step_free'] });
  const offers = await offersFor(rider, { at: START + DAY });
  expect(offers.length).toBeGreaterThan(1);
  expect(outcomes(await race(offers.map((offer) => [rider, offer])))[201]).toBe(1);
  expect(await openHolds(server)).toHaveLength(1);
});

test.for([
  ['seats', 3, []],
  ['wheelchair space', 1, ['wheelchair']],
])('twenty riders racing for the last %s never overfill the van', async ([, room, needs]) => {
  const { server, race } = await cluster({ vehicles: [van(1, { capacity: 3 })] });
  const ride = { at: START + DAY, from: corner(0, 0), to: corner(10, 10) };
  const bookings = [];
  while (bookings.length < 20) {
    const rider = await server.addRider({ accessibilityNeeds: needs });
    bookings.push([rider, (await offersFor(rider, ride))[0]]);
  }
  expect(outcomes(await race(bookings))).toEqual({ 201: room, proposal_unavailable: 20 - room });
  expect((await server.dispatch.get('/dispatch/runs')).body[0].stops).toHaveLength(room * 2);
  expect(await openHolds(server)).toHaveLength(room);
});

test('of cancelling and boarding at once, exactly one wins', async () => {
  const { server, servers } = await cluster();
  for (let round = 0; round < 10; round += 1) {
    const rider = await server.addRider();
    const trip = await bookRide(rider, { at: START + DAY + round * HOUR });
    const [cancel, board] = await Promise.all([
      rider.post(`/trips/${trip.id}/cancel`),
      sendEvent(servers[1], trip, 'boarded'),
    ]);
    expect(outcomes([cancel, board])).toEqual({ 200: 1, invalid_state: 1 });
    expect((await reload(rider, trip)).state).toBe(cancel.status === 200 ? 'cancelled' : 'onboard');
  }
});

test('of booking and deleting the account at once, exactly one wins', async () => {
  const { server, servers } = await cluster();
  let booked = 0;
  for (let round = 0; round < 10; round += 1) {
    const rider = await server.addRider();
    const [offer] = await offersFor(rider, { at: START + DAY + round * HOUR });
    const booking = rider.post('/trips', { proposalId: offer.id });
    // Each round's deletion lands at a later step of the booking.
    for (let call = 0; call < round * 2; call += 1) await rider.get('/riders/me');
    const deletion = await servers[1].client(rider.token).delete('/riders/me');
    const { status } = await booking;
    expect(deletion.status === 409 ? [201] : [401, 404, 409]).toContain(status);
    if (status === 201) booked += 1;
  }
  expect(await openHolds(server)).toHaveLength(booked);
});

test('no lock is held while the card processor is called', async () => {
  const { server } = await cluster();
  const rider = await server.addRider();
  const { processor, db } = server.context;
  const { authorise } = processor;
  const open = [];
  processor.authorise = async (order) => {
    const { rows } = await db.execute(
      sql`select pid from pg_stat_activity where state = 'idle in transaction'`,
    );
    open.push(rows.length);
    return authorise(order);
  };
  await bookRide(rider);
  expect(open).toEqual([0]);
});
