import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { DAY, HOUR, MINUTE } from '@rideshare/rules';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { ROOT } from '../../../scripts/lib/shell.mjs';
import { httpClient, strict } from '../../../test/shared/api-client';
import { bookFirstOffer, requestOffers } from '../../../test/shared/rider-calls';
import { writeSampleService } from '../../../test/shared/sample-service';
import { bundledCommand } from '../support/command';
import { need } from '../support/needs';
import { freePort, postgresBin } from '../support/postgres';
import { startBackingServices } from '../support/production';
import { submitSignInForm } from '../support/sign-in-page';
import { openSocket } from '../support/stand-in';

const PATIENCE = { timeout: 30_000 };
const ENDS = { from: { lat: 38.74072, lon: -100.26138 }, to: { lat: 38.7466, lon: -100.24786 } };
/** Enough vans that their positions pass the 8 kB that one NOTIFY can carry. */
const vehicles = Array.from({ length: 120 }, (_, index) => ({
  id: `van-${index}`,
  plate: `TEST${index}`,
  colour: 'white',
  capacity: 6,
  wheelchairSpaces: 1,
}));

const { cwd, run, start } = bundledCommand();
const serviceFile = writeSampleService(cwd, { vehicles });
/** Two processes on one database. */
const servers = [];
let services;

const env = () => ({ ...services.env, RIDESHARE_SERVICE: serviceFile });
const serve = () => start(['serve', '--port', '0'], env());
const via = (index, token) => httpClient(servers[index].url, token);
const dispatchVia = (index) => via(index, services.env.DISPATCH_KEY);
const signUp = (profile) => services.signUp(servers[0].url, profile);
const book = (token, at) => bookFirstOffer(strict(via(0, token)), { ...ENDS, at });

function parkFleet(index) {
  const positions = vehicles.map(({ id }) => ({ vehicleId: id, ...ENDS.from, heading: 0 }));
  return dispatchVia(index).post('/dispatch/positions', positions);
}

async function follow(index, token) {
  const socket = openSocket(servers[index].url, { token }, { reconnectionDelay: 100 });
  await expect.poll(() => socket.connected, PATIENCE).toBe(true);
  return socket;
}

beforeAll(async () => {
  if (!postgresBin) return;
  services = await startBackingServices();
  // Starting together on an empty database, they race to migrate it.
  servers.push(...(await Promise.all([serve(), serve()])));
});
afterAll(() => services?.stop());
beforeEach((context) => need(context, postgresBin, 'PostgreSQL'));

test('has no controls and no sample accounts, and shows no code', async () => {
  for (const control of ['sign-in', 'clock', 'faults', 'fleet', 'sockets', 'reset']) {
    expect((await via(0).post(`/_standin/${control}`, {})).status).toBe(404);
  }
  expect((await via(0).get('/_standin/payments')).status).toBe(404);
  expect((await via(0, 'stand-in').get('/dispatch/runs')).status).toBe(401);
  for (const step of ['sample', 'sample_paratransit']) {
    expect((await submitSignInForm(servers[0].url, { step })).status).toBe(404);
  }
  const page = await submitSignInForm(servers[0].url, { step: 'send', email: 'test@example.org' });
  expect(page.status).toBe(200);
  expect(await page.text()).not.toContain('id="sandbox-code"');
  const card = await via(0, await signUp()).post('/payment-methods', { token: 'tok_visa' });
  expect(card.status).toBe(404);
});

test("keeps the demo off its database, so no simulated van ends a rider's trip", async () => {
  const { code, stderr } = await run(['demo', '--port', '0'], env());
  expect([code, stderr]).toEqual([1, expect.stringContaining('belongs to `rideshare serve`')]);
});

test('says at its start that the mail server cannot be used', async () => {
  const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
  const server = await start(['serve', '--port', '0'], { ...env(), SMTP_URL });
  await expect.poll(() => server.stdout, PATIENCE).toContain('SMTP_URL cannot be used');
  await server.stop();
});

test('the desk refuses a database that no server has run on, and leaves it as it was', async () => {
  const DATABASE_URL = services.postgres.url.replace(/postgres$/, 'template1');
  const { code, stderr } = await run(['paratransit', 'list'], { ...env(), DATABASE_URL });
  expect([code, stderr]).toEqual([1, expect.stringContaining('Check DATABASE_URL')]);
  const pool = new pg.Pool({ connectionString: DATABASE_URL });
  const { rows } = await pool.query('select relname from pg_stat_user_tables');
  await pool.end();
  expect(rows).toEqual([]);
});

test('a trip booked on one process is followed live on the other', async () => {
  const token = await signUp();
  const socket = await follow(1, token);
  await parkFleet(1);
  await expect
    .poll(async () => (await via(0, token).get('/vehicles')).body.length, PATIENCE)
    .toBe(120);
  const trip = await book(token);

  await promisify(execFile)(
    process.execPath,
    ['examples/dispatch-client.mjs', servers[0].url, '0'],
    {
      cwd: ROOT,
      env: services.env,
    },
  );
  await expect
    .poll(() => socket.heard('trip:state').at(-1)?.paymentState, PATIENCE)
    .toBe('captured');
  const states = socket.heard('trip:state').map(({ state }) => state);
  expect(states).toEqual(
    expect.arrayContaining(['dispatched', 'arriving', 'onboard', 'completed']),
  );
  const { vehicleId, dropoffStop } = socket.heard('trip:state').at(-1);
  await expect
    .poll(
      () =>
        socket
          .heard('vehicle:position')
          .at(-1)
          .find(({ id }) => id === vehicleId),
      PATIENCE,
    )
    .toMatchObject({ lat: dropoffStop.lat, lon: dropoffStop.lon });
  expect(services.hyperswitch.payments()).toMatchObject([
    { amount: trip.fareCents, status: 'succeeded' },
  ]);

  await via(0, token).delete('/auth/session');
  await expect.poll(() => socket.heard('disconnect'), PATIENCE).toEqual(['io server disconnect']);
});

test('the eligibility desk lists and decides, and the rider hears at once', async () => {
  const token = await signUp({ paratransitId: 'P-77' });
  const socket = await follow(1, token);
  const desk = (...args) => run(['paratransit', ...args], env());
  const [{ riderId }] = JSON.parse((await desk('list', '--json')).stdout);

  expect(await desk('approve', riderId, '--id', 'P-78')).toMatchObject({
    code: 1,
    stderr: 'The rider has changed their ID.\n',
  });
  expect((await desk('approve', riderId, '--expires', '2099-01-31')).code).toBe(0);
  expect((await via(0, token).get('/riders/me')).body).toMatchObject({
    paratransitState: 'approved',
    paratransitExpires: '2099-01-31',
  });
  expect((await desk('reject', riderId)).stdout).toContain('rejected');
  await expect
    .poll(() => socket.heard('notice').map(({ type }) => type), PATIENCE)
    .toEqual(['paratransit_approved', 'paratransit_rejected']);
});

test('a changed service file comes into force whole or not at all', async () => {
  const token = await signUp();
  const trip = await book(token, Date.now() + DAY);
  const socket = await follow(0, token);
  const fare = async () => (await via(0).get('/zone')).body.flatFareCents;
  async function reload(line) {
    servers[0].child.kill('SIGHUP');
    await expect.poll(() => servers[0].stdout, PATIENCE).toContain(line);
  }

  writeFileSync(`${cwd}/stops.csv`, 'stop_id,stop_name,stop_lat,stop_lon\n1,Broken,north,0\n');
  writeSampleService(cwd, { vehicles, flatFareCents: 300, stops: 'stops.csv' });
  await reload('was not put in force');
  expect(await fare()).toBe(100);

  writeSampleService(cwd, { vehicles, flatFareCents: 200 });
  await reload('The service file is in force');
  expect(await fare()).toBe(200);
  expect((await via(0, token).get('/vehicles')).body).toHaveLength(120);
  await expect.poll(() => socket.heard('connect').length, PATIENCE).toBe(2);
  const cancelled = await via(0, token).post(`/trips/${trip.id}/cancel`);
  expect(cancelled.body).toMatchObject({ fareCents: 100, pickupStop: trip.pickupStop });

  writeSampleService(cwd, { vehicles });
  servers[0].child.kill('SIGHUP');
  await expect.poll(() => fare().catch(() => null), PATIENCE).toBe(100);
});

test('no acknowledged booking is lost or charged twice as processes and PostgreSQL die', async () => {
  const tokens = await Promise.all(Array.from({ length: 8 }, () => signUp()));
  const earlier = services.hyperswitch.payments().length;
  const acknowledged = [];
  let turn = 0;

  /** Repeats a call on alternate processes until one succeeds, as the app would. */
  const insist = (token, call) =>
    vi.waitUntil(() => call(via(turn++ % 2, token)).catch(() => null), { timeout: 60_000 });
  const accepted = ({ status, body }) => status < 300 && body;

  async function bookOne(token, at) {
    const [{ id }] = await insist(token, (rider) => requestOffers(strict(rider), { ...ENDS, at }));
    const confirm = (rider) => rider.post('/trips', { proposalId: id }).then(accepted);
    acknowledged.push({ token, id: (await insist(token, confirm)).id });
  }

  async function killAndRestart(index) {
    await servers[index].stop('SIGKILL');
    servers[index] = await serve();
  }

  const disasters = [
    () => killAndRestart(0),
    services.postgres.crashAndRestart,
    () => killAndRestart(1),
  ];
  for (const [round, disaster] of disasters.entries()) {
    // It strikes when cards have been held for bookings that are not yet stored.
    let holds = 0;
    let strike;
    services.hyperswitch.beforeAnswer = async ({ body }) => {
      if (body?.capture_method && ++holds === 4) strike = disaster();
    };
    const at = Date.now() + (2 + round) * HOUR;
    await Promise.all(tokens.map((token, index) => bookOne(token, at + index * 5 * MINUTE)));
    await strike;
    expect(strike).toBeDefined();
  }
  services.hyperswitch.beforeAnswer = null;

  for (const token of tokens) {
    const stored = await insist(token, (rider) =>
      rider.get('/trips?scope=upcoming').then(accepted),
    );
    const own = acknowledged.filter((trip) => trip.token === token);
    expect(stored.map(({ id }) => id).sort()).toEqual(own.map(({ id }) => id).sort());
  }
  const socket = await follow(0, tokens[0]);
  for (const { id } of acknowledged) {
    for (const type of ['boarded', 'completed']) {
      const report = (dispatch) => dispatch.post(`/dispatch/trips/${id}/events`, { type });
      await insist(services.env.DISPATCH_KEY, (dispatch) => report(dispatch).then(accepted));
    }
  }
  const charges = () => services.hyperswitch.payments().slice(earlier);
  await expect
    .poll(() => charges().map(({ amount, status }) => `${amount} ${status}`), PATIENCE)
    .toEqual(Array(tokens.length * disasters.length).fill('100 succeeded'));

  // The first process outlived the database's restart, and hears the second again.
  await parkFleet(1);
  await expect.poll(() => socket.heard('vehicle:position').at(-1), PATIENCE).toHaveLength(120);
  await expect
    .poll(async () => (await run(['payments', 'reconcile'], env())).code, PATIENCE)
    .toBe(0);
}, 180_000);

test('shutting down finishes the booking in hand, and the logs hold nothing personal', async () => {
  const token = await signUp({ firstName: 'Secretname' });
  const socket = await follow(0, token);
  services.hyperswitch.beforeAnswer = async () => {
    servers[0].child.kill('SIGTERM');
    await vi.waitUntil(() => servers[0].stdout.includes('Shutting down'), PATIENCE);
  };
  expect(await book(token, Date.now() + DAY)).toMatchObject({ state: 'booked' });

  const { code, stdout, stderr } = await servers[0].ended;
  expect([code, stderr]).toEqual([0, '']);
  expect(socket.heard('disconnect')).toEqual(['transport close']);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).level),
  ).toContain('info');
  expect(stdout).not.toMatch(/Secretname|5550134|@example\.org|100\.26/);
});
