import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { SAMPLE_SERVICE_FILE } from '../../src/paths';
import { startFakeHyperswitch } from './fake-hyperswitch';
import { startPostgres } from './postgres';
import { tripRequest } from './rides';

const CALLBACK = 'rideshare://callback';

/** Like the harness's client, over real HTTP. `book` asks for a ride and takes the first offer. */
export function clientFor(url, token) {
  const call = (method) => async (path, payload) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const response = await fetch(url + path, { method, headers, body: JSON.stringify(payload) });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  };
  const [get, post, put] = ['GET', 'POST', 'PUT'].map(call);
  async function offer(ride) {
    const { body } = await post('/requests', tripRequest(ride));
    return (await get(`/requests/${body.id}/proposals`)).body[0];
  }
  const book = async (ride) => post('/trips', { proposalId: (await offer(ride)).id });
  return { get, post, put, delete: call('DELETE'), offer, book };
}

/** Submits one of the sign-in page's forms. */
export function submitSignInForm(url, fields, verifier = 'unused') {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'rideshare-app',
    redirect_uri: CALLBACK,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    state: 'test',
  });
  const body = new URLSearchParams(fields);
  return fetch(`${url}/auth/authorize?${query}`, { method: 'POST', body, redirect: 'manual' });
}

/** Submits the last form of a sign-in, and exchanges the code for a session's token. */
export async function signInThroughPage(url, fields) {
  const verifier = randomBytes(32).toString('base64url');
  const redirect = await submitSignInForm(url, fields, verifier);
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: 'rideshare-app',
    redirect_uri: CALLBACK,
    code: new URL(redirect.headers.get('location')).searchParams.get('code'),
    code_verifier: verifier,
  });
  return (await (await fetch(`${url}/auth/session`, { method: 'POST', body })).json()).access_token;
}

/** Writes the sample's service file into a folder, with some keys replaced. */
export function writeService(folder, overrides = {}) {
  const sample = JSON.parse(readFileSync(SAMPLE_SERVICE_FILE, 'utf8'));
  for (const key of ['polygon', 'stops', 'streets']) {
    sample[key] = join(dirname(SAMPLE_SERVICE_FILE), sample[key]);
  }
  const file = join(folder, 'service.json');
  writeFileSync(file, JSON.stringify({ ...sample, ...overrides }));
  return file;
}

async function startMailServer(inbox) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      inbox.set(mail.to.text, mail);
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** All that `serve` needs, on loopback: PostgreSQL, an SMTP server and the Hyperswitch fake. */
export async function startBackingServices() {
  const inbox = new Map();
  const [postgres, smtp, hyperswitch] = await Promise.all([
    startPostgres(),
    startMailServer(inbox),
    startFakeHyperswitch(),
  ]);

  /** Signs up with a mailed code, and saves a profile and a card. Resolves to the token. */
  async function signUp(url, profile) {
    const email = `${randomUUID()}@example.org`;
    await submitSignInForm(url, { step: 'send', email });
    const [code] = /\b\d{6}\b/.exec(inbox.get(email).text);
    const token = await signInThroughPage(url, { step: 'check', email, code });
    const rider = clientFor(url, token);
    const usual = { firstName: 'Test', phone: '+12025550134', accessibilityNeeds: [] };
    await rider.put('/riders/me', { ...usual, ...profile });
    const page = await rider.post('/payment-methods/setup', {
      returnUrl: CALLBACK,
      language: 'en',
    });
    const back = new URL(hyperswitch.completeLink(page.body.url));
    await rider.post('/payment-methods', { token: back.searchParams.get('token') });
    return token;
  }

  return {
    postgres,
    hyperswitch,
    signUp,
    env: {
      DATABASE_URL: postgres.url,
      PUBLIC_URL: 'https://ride.example.org',
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Rides <rides@example.org>',
      DISPATCH_KEY: randomUUID(),
      HYPERSWITCH_URL: hyperswitch.url,
      HYPERSWITCH_API_KEY: hyperswitch.apiKey,
    },
    stop: () =>
      Promise.all([postgres.stop(), hyperswitch.close(), new Promise((done) => smtp.close(done))]),
  };
}
