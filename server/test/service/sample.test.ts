import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { serviceZoneShape, stopShape, streetsShape } from '@rideshare/rules';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { SAMPLE_SERVICE_FILE } from '../../src/paths';
import { loadService } from '../../src/service/load-service';
import { openDatabase, startServer } from '../support/harness';
import { bookRide } from './book-ride';

const service = await loadService(SAMPLE_SERVICE_FILE);

test('the sample is labelled, strands nobody, and has every kind of stop and van', () => {
  expect(service.zone).toMatchObject({ isSample: true, flatFareCents: 100 });
  expect(service.warnings).toEqual([]);
  expect(new Set(service.stops.map(({ access }) => access)).size).toBe(3);
  expect(new Set(service.stops.map(({ kind }) => kind)).size).toBe(2);
  expect(service.vehicles.map(({ wheelchairSpaces }) => wheelchairSpaces)).toEqual([
    1, 0, 1, 0, 1, 0,
  ]);
});

describe('over HTTP', () => {
  let server;
  let rider;
  beforeAll(async () => {
    server = await startServer({ service });
    rider = await server.addRider({ card: null });
  });
  afterAll(() => server.close());

  test('the zone is public; stops and streets need a rider; all keep to their shapes', async () => {
    const stranger = server.client();
    expect((await stranger.get('/zone')).body).toEqual(serviceZoneShape.parse(service.zone));
    expect((await stranger.get('/stops')).status).toBe(401);
    expect((await rider.get('/stops?q=')).body).toEqual(stopShape.array().parse(service.stops));
    expect((await rider.get('/streets')).body).toEqual(streetsShape.parse(service.streets));
  });

  test('stops are searched by name and by landmark', async () => {
    const first = async (query) => (await rider.get(`/stops?q=${query}`)).body[0]?.name;
    expect(await first('libary')).toBe('Public Library');
    expect(await first('pena+park')).toBe('Peña Blvd & Hospital Dr');
    expect(await first('zebra')).toBeUndefined();
    expect((await rider.get(`/stops?q=${'a'.repeat(201)}`)).status).toBe(400);
  });

  test.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['gzip, br;q=0', 'gzip', gunzipSync],
  ])('a client that accepts %j gets %s', async (accepted, encoding, decompress) => {
    const response = await server.app.inject({
      url: '/zone',
      headers: { 'accept-encoding': accepted },
    });
    expect(response.headers['content-encoding']).toBe(encoding);
    expect(JSON.parse(decompress(response.rawPayload))).toEqual(service.zone);
  });

  test('an answer that the client already has is not sent again', async () => {
    const statusWith = async (etag) =>
      (await server.app.inject({ url: '/zone', headers: { 'if-none-match': etag } })).statusCode;
    expect(await statusWith((await server.app.inject('/zone')).headers.etag)).toBe(304);
    expect(await statusWith('W/"older"')).toBe(200);
  });
});

test('a booked trip keeps its stops and fare when the server restarts on a changed service', async () => {
  const database = await openDatabase();
  onTestFinished(() => database.close());
  const before = await startServer({ database, service });
  const rider = await before.addRider();
  const booked = await bookRide(rider, service.stops);
  await before.close();

  const changed = { ...service, zone: { ...service.zone, flatFareCents: 300 }, stops: [] };
  const after = await startServer({ database, service: changed });
  const { body: trip } = await after.client(rider.token).get(`/trips/${booked.id}`);
  await after.close();
  expect(booked.fareCents).toBe(200);
  expect(trip).toEqual(booked);
});
