import { afterAll, beforeAll, expect, test } from 'vitest';

import { buildApp } from '../../src/http/app';
import { startServer } from '../support/harness';
import { bookRide, offersFor, parkVans } from '../support/rides';
import { corner } from '../support/test-service';

let server;
const routes = [];

beforeAll(async () => {
  server = await startServer();
  const listRoutes = (app) =>
    app.addHook('onRoute', ({ method, url, config }) => {
      if (method !== 'HEAD')
        routes.push({ method: method.toLowerCase(), url, access: config?.access });
    });
  await (await buildApp(server.context, [listRoutes])).close();
});
afterAll(() => server.close());

test('only these routes are public', () => {
  const open = routes.filter(({ access }) => access === 'public');
  expect(open.map(({ method, url }) => `${method} ${url}`).sort()).toEqual([
    'get /auth/authorize',
    'get /health',
    'get /ready',
    'get /zone',
    'post /auth/authorize',
    'post /auth/session',
  ]);
});

test('every other route refuses no token, a made-up token and the wrong kind of token', async () => {
  const rider = await server.addRider();
  const guarded = routes.filter(({ access }) => access !== 'public');
  expect(guarded.length).toBeGreaterThan(25);
  for (const { method, url } of guarded) {
    const wrongKind = url.startsWith('/dispatch/') ? rider : server.dispatch;
    for (const caller of [server.client(), server.client('made-up'), wrongKind]) {
      const { status } = await caller[method](url.replace(/:\w+/, 'any'));
      expect(status, `${method} ${url}`).toBe(401);
    }
  }
});

test("every route that takes an id answers 404 for another rider's", async () => {
  await parkVans(server);
  const [owner, other] = [await server.addRider(), await server.addRider()];
  const trip = await bookRide(owner);
  const [offer] = await offersFor(owner);
  const ids = {
    trips: trip.id,
    requests: offer.requestId,
    places: (await owner.post('/places', { label: 'Home', ...corner(1, 1) })).body.id,
    'payment-methods': (await owner.get('/payment-methods')).body[0].id,
  };
  const anyBody = { label: 'Mine', rating: 1, isDefault: true };

  const withIds = routes.filter(({ access, url }) => !access && url.includes(':'));
  expect(withIds.length).toBeGreaterThan(7);
  for (const { method, url } of withIds) {
    const id = ids[url.split('/')[1]];
    expect(id, `an id for ${url}`).toBeDefined();
    const body = ['post', 'patch'].includes(method) ? anyBody : undefined;
    expect((await other[method](url.replace(':id', id), body)).status, `${method} ${url}`).toBe(
      404,
    );
  }

  const [ownOffer] = await offersFor(other);
  for (const booking of [
    { proposalId: offer.id },
    { proposalId: trip.proposalId },
    { proposalId: ownOffer.id, paymentMethodId: ids['payment-methods'] },
  ]) {
    expect((await other.post('/trips', booking)).status).toBe(404);
  }
  expect((await other.get(`/trips?scope=past&before=${trip.id}`)).status).toBe(404);
  for (const list of ['/trips', '/places', '/notifications']) {
    expect((await other.get(list)).body).toEqual([]);
  }
});
