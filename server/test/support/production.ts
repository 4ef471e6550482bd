import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { httpClient, strict } from '../../../test/shared/api-client';
import { TEST_PROFILE } from '../../../test/shared/rider-calls';
import { startFakeHyperswitch } from './fake-hyperswitch';
import { startPostgres } from './postgres';
import { CALLBACK, signInThroughPage, submitSignInForm } from './sign-in-page';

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

  /** Saves a card through the processor's page, for a strict client. */
  async function addCard(rider) {
    const page = await rider.post('/payment-methods/setup', {
      returnUrl: CALLBACK,
      language: 'en',
    });
    const back = new URL(hyperswitch.completeLink(page.url));
    await rider.post('/payment-methods', { token: back.searchParams.get('token') });
  }

  /** Signs up with a mailed code, and saves a profile and a card. Resolves to the token. */
  async function signUp(url, profile) {
    const email = `${randomUUID()}@example.org`;
    await submitSignInForm(url, { step: 'send', email });
    const [code] = /\b\d{6}\b/.exec(inbox.get(email).text);
    const token = await signInThroughPage(url, { step: 'check', email, code });
    const rider = strict(httpClient(url, token));
    await rider.put('/riders/me', { ...TEST_PROFILE, ...profile });
    await addCard(rider);
    return token;
  }

  return {
    postgres,
    hyperswitch,
    addCard,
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
