import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { buildApp } from '../../src/http/app';
import { CALLS_PER_ADDRESS, CALLS_PER_SESSION, MAX_BODY_BYTES } from '../../src/http/limits';
import { startServer } from '../support/harness';

const APP_ORIGIN = 'https://app.example.org';
const SCRIPT = `/js/entry-${'0a'.repeat(16)}.js`;
const PAGE_LOAD = { accept: 'text/html,*/*' };
const webDir = mkdtempSync(join(tmpdir(), 'rideshare-web-'));
let server;

beforeAll(async () => {
  mkdirSync(join(webDir, 'js'));
  writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
  writeFileSync(join(webDir, SCRIPT), 'start()');
  writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync('start()'));
  server = await startServer({
    settings: { webDir, appOrigins: [APP_ORIGIN], isSandbox: false, proxyHops: 1 },
  });
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});

const get = (url, headers) => server.app.inject({ url, headers });

async function post(url, payload) {
  const { token } = await server.addRider();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await server.app.inject({ method: 'POST', url, payload, headers });
  return [response.statusCode, response.json().error.code];
}

describe('answers', () => {
  test('hold only the fields that their shape names, and never a malformed one', async () => {
    const response = { 200: z.array(z.object({ id: z.string() })) };
    const echo = (app) =>
      app.post('/echo', { config: { access: 'public' }, schema: { response } }, ({ body }) => body);
    const app = await buildApp(server.context, [echo]);
    const answerTo = (payload) => app.inject({ method: 'POST', url: '/echo', payload });

    expect((await answerTo([{ id: 'a', needs: ['deaf'] }])).json()).toEqual([{ id: 'a' }]);
    expect((await answerTo([{ id: 1 }])).json().error.code).toBe('server_error');
    await app.close();
  });

  test("carry the server's time and are never cached", async () => {
    const { headers } = await get('/ready');
    expect(Date.parse(headers['x-server-time'])).toBe(server.clock.now());
    expect(headers['cache-control']).toBe('no-store');
  });

  test.each([
    ['/nowhere', 404, 'not_found'],
    ['/js/missing.js', 404, 'not_found'],
    ['/trips/%E0%A4%A', 400, 'invalid_input'],
  ])('to %s are in the error format', async (url, status, code) => {
    const response = await get(url);
    expect([response.statusCode, response.json().error.code]).toEqual([status, code]);
  });

  test('list only the vehicles that have reported a position', async () => {
    const rider = await server.addRider();
    await server.dispatch.post('/dispatch/positions', [
      { vehicleId: 'van-1', lat: 41.01, lon: -89.99, heading: 90 },
    ]);
    expect((await rider.get('/vehicles')).body).toMatchObject([
      { id: 'van-1', plate: 'TEST1', lat: 41.01, capacity: 6, wheelchairAccessible: true },
    ]);
  });
});

describe('bodies', () => {
  test('may be empty', async () => {
    expect(await post('/trips/none/cancel', '')).toEqual([404, 'not_found']);
  });

  test('must be JSON', async () => {
    expect(await post('/places', '{"label":')).toEqual([400, 'invalid_input']);
  });

  test('have a limit', async () => {
    const body = JSON.stringify({ label: 'x'.repeat(MAX_BODY_BYTES) });
    expect(await post('/places', body)).toEqual([413, 'too_large']);
  });
});

describe('call limits', () => {
  test('stop one session, and not its neighbour at the same address', async () => {
    const [busy, neighbour] = [await server.addRider(), await server.addRider()];
    let answered = 0;
    while (answered <= CALLS_PER_SESSION && (await busy.get('/vehicles')).status === 200)
      answered++;

    // Making the rider took two calls.
    expect(answered).toBe(CALLS_PER_SESSION - 2);
    const refused = await get('/vehicles', { authorization: `Bearer ${busy.token}` });
    expect(refused.json().error.code).toBe('rate_limited');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await neighbour.get('/vehicles')).status).toBe(200);
  });

  test('count the address that the proxy saw, whatever the caller claims', async () => {
    const from = async (addresses) =>
      (await get('/health', { 'x-forwarded-for': addresses })).statusCode;
    for (let call = 1; call < CALLS_PER_ADDRESS; call++) await from('203.0.113.7');
    expect(await from('203.0.113.7')).toBe(200);
    expect(await from('127.0.0.1, 203.0.113.7')).toBe(429);
    expect(await from('203.0.113.8')).toBe(200);
  });
});

describe('browsers', () => {
  test('on a listed origin may use every method and read the time', async () => {
    const ask = (origin) =>
      server.app.inject({
        method: 'OPTIONS',
        url: '/riders/me',
        headers: { origin, 'access-control-request-method': 'PUT' },
      });
    const { headers } = await ask(APP_ORIGIN);
    expect(headers['access-control-allow-origin']).toBe(APP_ORIGIN);
    expect(headers['access-control-allow-methods']).toMatch(/PUT, PATCH, DELETE/);
    expect(headers['access-control-expose-headers']).toContain('x-server-time');
    expect((await ask('http://localhost:8081')).headers).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });

  test.each(['/', '/ride/42/receipt'])('get the app at %s, checked each time', async (url) => {
    const { statusCode, body, headers } = await get(url, PAGE_LOAD);
    expect([statusCode, body]).toEqual([200, '<title>App</title>']);
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers).not.toHaveProperty('cross-origin-opener-policy');
  });

  test('get scripts precompressed, to keep for good', async () => {
    const { rawPayload, headers } = await get(SCRIPT, { 'accept-encoding': 'gzip, br' });
    expect(String(brotliDecompressSync(rawPayload))).toBe('start()');
    expect(headers['cache-control']).toContain('immutable');
    expect((await get(SCRIPT)).body).toBe('start()');
  });
});

test('docs/openapi.json is current (`npm run docs:openapi` writes it)', async () => {
  const file = new URL('../../../docs/openapi.json', import.meta.url);
  expect(JSON.parse(readFileSync(file, 'utf8'))).toEqual((await get('/openapi.json')).json());
});
