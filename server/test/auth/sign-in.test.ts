import { createHash } from 'node:crypto';

import { DAY, HOUR, MINUTE } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import { sweepAuth } from '../../src/auth/sweep';
import { allRows } from '../support/all-rows';
import { serverFor } from '../support/server-per-test';

const VERIFIER = 'v'.repeat(50);
const EMAIL = 'test@example.org';
const LINK = {
  response_type: 'code',
  client_id: 'rideshare-app',
  redirect_uri: 'rideshare://callback',
  code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
  code_challenge_method: 'S256',
  state: 'state & more',
};

async function signInPages({ link, isSandbox = false, ...options } = {}) {
  const settings = { isSandbox, publicUrl: 'https://ride.example.org' };
  const server = await serverFor(undefined, { settings, ...options });
  const address = (more) => `/auth/authorize?${new URLSearchParams({ ...LINK, ...link, ...more })}`;
  const post = (url, form) =>
    server.app.inject({
      method: 'POST',
      url,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: String(new URLSearchParams(form)),
    });
  const press = (step, form) => post(address(), { step, email: EMAIL, ...form });
  const mailedCode = async (form) => {
    await press('send', form);
    return server.sent.mail.at(-1).text.match(/\d{6}/)[0];
  };
  const exchange = (redirect, more) =>
    post('/auth/session', {
      grant_type: 'authorization_code',
      client_id: LINK.client_id,
      redirect_uri: LINK.redirect_uri,
      code: new URL(redirect.headers.location).searchParams.get('code'),
      code_verifier: VERIFIER,
      ...more,
    });
  const prove = async (form) => press('check', { ...form, code: await mailedCode(form) });
  const riderAfter = async (redirect) =>
    server.client((await exchange(redirect)).json().access_token);
  return { server, address, post, press, mailedCode, exchange, prove, riderAfter };
}

test('a mailed code signs in one account, however its address is typed', async () => {
  const { server, press, mailedCode, exchange, prove, riderAfter } = await signInPages();
  const code = await mailedCode();
  const redirect = await press('check', { code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });
  expect(new URL(redirect.headers.location).searchParams.get('state')).toBe(LINK.state);
  const token = (await exchange(redirect)).json().access_token;
  const { body: rider } = await server.client(token).get('/riders/me');
  expect(rider).toMatchObject({ email: EMAIL, firstName: '' });
  expect(JSON.stringify(await allRows(server.context.db))).not.toContain(token);

  const again = await riderAfter(await prove({ email: ' Test@Example.ORG ' }));
  expect((await again.get('/riders/me')).body.id).toBe(rider.id);

  expect((await again.delete('/auth/session')).status).toBe(204);
  expect((await again.get('/riders/me')).status).toBe(401);
  expect((await server.client(token).get('/riders/me')).status).toBe(200);
  server.clock.time += 90 * DAY;
  expect((await server.client(token).get('/riders/me')).status).toBe(401);
  await sweepAuth(server.context);
  expect(server.sent.endedSessions).toHaveLength(2);
});

describe('the mailed code', () => {
  test('works once, for 15 minutes, and for its own address only', async () => {
    const { server, press, mailedCode } = await signInPages();
    const code = await mailedCode();
    expect((await press('check', { code, email: 'other@example.org' })).statusCode).toBe(400);
    expect((await press('check', { code })).statusCode).toBe(303);
    expect((await press('check', { code })).statusCode).toBe(400);

    const old = await mailedCode();
    server.clock.time += 15 * MINUTE;
    expect((await press('check', { code: old })).body).toContain('no longer works');
  });

  test('allows five attempts, and an address gets five codes an hour', async () => {
    const { server, press, mailedCode } = await signInPages();
    const code = await mailedCode();
    for (let attempt = 0; attempt < 5; attempt += 1) await press('check', { code: '0' });
    expect((await press('check', { code })).statusCode).toBe(400);

    for (let more = 0; more < 4; more += 1) await mailedCode();
    expect((await press('send')).statusCode).toBe(429);
    expect(server.sent.mail).toHaveLength(5);
    server.clock.time += HOUR;
    expect((await press('send')).statusCode).toBe(200);
  });

  test('that cannot be sent is said so, and costs the rider nothing', async () => {
    const mailer = { send: () => Promise.reject(new Error('refused')) };
    const { press } = await signInPages({ mailer });
    for (let attempt = 0; attempt < 6; attempt += 1) {
      expect((await press('send')).body).toContain('We could not send the email');
    }
  });

  test('is in Spanish when the app is', async () => {
    const { server, press } = await signInPages({ link: { ui_locales: 'es' } });
    expect((await press('send')).body).toContain('Escriba su código');
    expect(server.sent.mail[0].subject).toContain('es su código');
    expect(server.sent.mail[0].html).toContain('<html lang="es">');
  });
});

test('an authorization code needs its verifier and address, works once, and expires', async () => {
  const { server, exchange, prove } = await signInPages();
  const status = async (redirect, more) => (await exchange(redirect, more)).statusCode;
  expect(await status(await prove(), { code_verifier: 'w'.repeat(50) })).toBe(400);
  expect(await status(await prove(), { code_verifier: '' })).toBe(400);
  expect(await status(await prove(), { redirect_uri: 'https://ride.example.org/callback' })).toBe(
    400,
  );

  const [used, kept] = [await prove(), await prove()];
  expect([await status(used), await status(used)]).toEqual([200, 400]);
  server.clock.time += 5 * MINUTE;
  expect(await status(kept)).toBe(400);
});

test("only the app's own addresses receive a redirect", async () => {
  const { server, address, post } = await signInPages();
  const open = async (more) => (await server.app.inject(address(more))).statusCode;
  expect(await open({ redirect_uri: 'https://ride.example.org/callback' })).toBe(200);
  expect(await open({ code_challenge_method: 'plain' })).toBe(400);
  for (const redirect_uri of [
    'https://other.example.org/callback',
    'https://ride.example.org.example.com/callback',
    'http://localhost:8081/callback',
    'exp://localhost/--/callback',
  ]) {
    expect(await open({ redirect_uri })).toBe(400);
    expect((await post(address({ redirect_uri }), { step: 'send', email: EMAIL })).statusCode).toBe(
      400,
    );
  }
  expect(server.sent.mail).toEqual([]);
});

test('what is typed as an address stays text, and reaches no mail', async () => {
  const { server, press } = await signInPages();
  for (const email of [
    '"><b>a@example.org',
    'a@example.org\r\nBcc: b@example.org',
    'a@example.org,b@example.org',
  ]) {
    const page = await press('send', { email });
    expect(page.statusCode).toBe(400);
    expect(page.body).not.toContain('<b>');
  }
  expect(server.sent.mail).toEqual([]);
});

test('sample riders and the code on the page exist only in the sandbox', async () => {
  const production = await signInPages();
  expect((await production.press('sample')).statusCode).toBe(404);
  expect((await production.press('send')).body).not.toContain('sandbox-code');

  const { press, riderAfter } = await signInPages({ isSandbox: true });
  expect((await press('send')).body).toMatch(/id="sandbox-code">\d{6}</);
  await press('sample_paratransit');
  const rider = await riderAfter(await press('sample_paratransit'));
  expect((await rider.get('/riders/me')).body.paratransitState).toBe('approved');
  expect((await rider.get('/payment-methods')).body).toHaveLength(1);
});
