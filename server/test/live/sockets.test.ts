import { DAY, SECOND } from '@rideshare/rules';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { SOCKETS_PER_SESSION } from '../../src/live/sockets';
import { openSocket, startStandIn } from '../support/stand-in';

let backend;
let rider;

beforeAll(async () => void (backend = await startStandIn()));
afterAll(() => backend.close());
beforeEach(async () => {
  await backend.reset();
  rider = await backend.addRider();
});

async function connect({ token }, auth = {}) {
  const socket = openSocket(backend.url, { token, ...auth });
  await expect.poll(() => socket.connected).toBe(true);
  return socket;
}

/** Events on one socket keep their order, so this one arrives after all that were sent before. */
async function drain(socket) {
  const before = socket.heard('marker').length;
  backend.hub.io.to(socket.id).emit('marker');
  await expect.poll(() => socket.heard('marker').length).toBe(before + 1);
}

test.each([{}, { token: 'unknown' }, { token: 7 }, { token: 'stand-in' }])(
  'a handshake with %j is refused',
  async (auth) => {
    const socket = openSocket(backend.url, auth);
    await expect.poll(() => socket.heard('refused')).toEqual(['unauthorised']);
  },
);

test('the whole fleet comes as one compact event, on connecting and on each tick', async () => {
  backend.hub.positions.set('van-9', {
    lat: 41.01234567,
    lon: -89.9,
    heading: 359.7,
    updatedAt: 0,
  });
  const socket = await connect(rider);
  await drain(socket);
  const [fleet] = socket.heard('vehicle:position');
  expect(fleet).toHaveLength(5);
  expect(fleet.at(-1)).toEqual({
    id: 'van-9',
    lat: 41.01235,
    lon: -89.9,
    heading: 0,
    updatedAt: '1970-01-01T00:00:00.000Z',
  });

  backend.hub.tick();
  await drain(socket);
  expect(socket.heard('vehicle:position').length).toBeGreaterThan(1);
});

test('positions flow only while a socket watches', async () => {
  const socket = await connect(rider, { watchVehicles: false });
  const watchers = () => backend.hub.io.sockets.adapter.rooms.get('vehicles')?.size ?? 0;
  backend.hub.tick();
  await drain(socket);
  expect(socket.heard('vehicle:position')).toEqual([]);

  socket.emit('vehicle:watch', true);
  await expect.poll(() => socket.heard('vehicle:position')[0]).toHaveLength(4);

  socket.emit('vehicle:watch', false);
  await expect.poll(watchers).toBe(0);
  await drain(socket);
  const count = socket.heard('vehicle:position').length;
  backend.hub.tick();
  await drain(socket);
  expect(socket.heard('vehicle:position')).toHaveLength(count);
});

test('a socket that names one vehicle hears only that one', async () => {
  const socket = await connect(rider, { watchVehicles: false });
  socket.emit('vehicle:watch', true, 'van-2');
  await expect.poll(() => socket.heard('vehicle:position').length).toBeGreaterThan(0);
  backend.hub.tick();
  await drain(socket);
  const heard = socket.heard('vehicle:position').flat();
  expect(heard.length).toBeGreaterThan(1);
  expect(new Set(heard.map(({ id }) => id))).toEqual(new Set(['van-2']));
});

test('a trip and its notices reach its own rider only', async () => {
  const [own, other] = [await connect(rider), await connect(await backend.addRider())];
  const trip = await rider.book();
  await backend.advance(1800);
  await Promise.all([drain(own), drain(other)]);

  expect(own.heard('trip:state').at(-1)).toMatchObject({ id: trip.id, state: 'completed' });
  expect(own.heard('notice').map(({ type }) => type)).toContain('arriving');
  expect([...other.heard('trip:state'), ...other.heard('notice')]).toEqual([]);
});

test("signing out ends that session's sockets and no others", async () => {
  const secondDevice = await backend.api.post('/_standin/sign-in', { email: rider.email });
  const [ended, kept] = [await connect(rider), await connect(secondDevice)];
  await rider.delete('/auth/session');
  backend.hub.endSessions([]);

  await expect.poll(() => ended.heard('disconnect')).toEqual(['io server disconnect']);
  await drain(kept);
});

test('a socket ends when its session expires', async () => {
  const socket = await connect(rider);
  await backend.advance((400 * DAY) / SECOND);
  await expect.poll(() => socket.heard('disconnect')).toEqual(['io server disconnect']);
});

test('one session cannot open sockets without limit', async () => {
  await Promise.all(Array.from({ length: SOCKETS_PER_SESSION }, () => connect(rider)));
  const extra = openSocket(backend.url, { token: rider.token });
  await expect.poll(() => extra.heard('refused')).toEqual(['rate_limited']);
});

test('the stand-in can take sockets down while calls still work', async () => {
  const socket = await connect(rider);
  await backend.sockets({ down: true });
  await expect.poll(() => socket.connected).toBe(false);
  socket.connect();
  await expect.poll(() => socket.heard('refused')).toHaveLength(1);
  expect(await rider.get('/vehicles')).toHaveLength(4);

  await backend.sockets({ down: false });
  await connect(rider);
});
