import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { MINUTE } from '@rideshare/rules';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createBackend } from '../../../e2e/support/backend';
import { httpClient, strict } from '../../../test/shared/api-client';
import { bookFirstOffer } from '../../../test/shared/rider-calls';
import { writeSampleService } from '../../../test/shared/sample-service';
import { bundledCommand } from '../support/command';
import { signInThroughPage } from '../support/sign-in-page';

const { cwd, run, start } = bundledCommand();

async function expectOneLine(args, line, env) {
  const { code, stdout, stderr } = await run(args, env);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(line)]);
  expect([code, stdout]).toEqual([1, '']);
}

describe('one clear line', () => {
  test('for a busy port', async () => {
    const other = createServer().listen(0, '127.0.0.1');
    await once(other, 'listening');
    onTestFinished(() => void other.close());
    const { port } = other.address();
    await expectOneLine(['demo', '--port', String(port)], `^Port ${port} is in use`);
  });

  test('for a port that is no number', () =>
    expectOneLine(['demo', '--port', '80x'], /0 to 65535/));

  test('for a service file that is missing or broken', async () => {
    writeFileSync(join(cwd, 'broken.json'), '{ "name": ');
    await expectOneLine(['stand-in', '--port', '0', '--service', 'absent.json'], /absent\.json/);
    await expectOneLine(['demo', '--port', '0', '--service', 'broken.json'], /broken\.json/);
  });

  test('for a desk command with no database', () =>
    expectOneLine(['paratransit', 'list'], /Set DATABASE_URL/));
});

describe('serve', () => {
  const namedIn = ({ stderr }) => stderr.match(/(?<=^ {2})\S+/gm);

  test('names every missing setting at once', async () => {
    const result = await run(['serve']);
    expect(result.code).toBe(1);
    expect(namedIn(result)).toEqual([
      '--service',
      'DATABASE_URL',
      'PUBLIC_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'DISPATCH_KEY',
      'HYPERSWITCH_URL',
      'HYPERSWITCH_API_KEY',
    ]);
  });

  test('needs no card processor for free rides, and repeats no malformed secret', async () => {
    const service = writeSampleService(cwd, { flatFareCents: 0, paratransitFareCents: 0 });
    const result = await run(['serve', '--service', service], {
      DATABASE_URL: 'mysql://user:hunter2@127.0.0.1/rides',
      PUBLIC_URL: 'https://ride.example.org/app',
      SMTP_URL: 'smtp://127.0.0.1:2525',
      MAIL_FROM: 'rides@example.org',
      DISPATCH_KEY: 'hunter2',
      PROXY_HOPS: 'yes',
    });
    expect(namedIn(result)).toEqual(['DATABASE_URL', 'PUBLIC_URL', 'DISPATCH_KEY', 'PROXY_HOPS']);
    expect(result.stderr).not.toContain('hunter2');
  });
});

test('stand-in prints the port that it chose, and ends cleanly', async () => {
  const standIn = await start(['stand-in', '--port', '0']);
  const rider = await createBackend(standIn.url).addRider();
  expect((await rider.book()).fareCents).toBe(100);
  expect(await standIn.stop()).toMatchObject({ code: 0, stderr: '' });
});

test('demo speeds a ride up, keeps it and the time through a kill, and locks its folder', async () => {
  const first = await start(['demo', '--port', '0', '--speed', '60']);
  expect((await httpClient(first.url).post('/_standin/clock', { advanceSeconds: 1 })).status).toBe(
    404,
  );
  expect((await httpClient(first.url, 'stand-in').get('/dispatch/runs')).status).toBe(401);
  const token = await signInThroughPage(first.url, { step: 'sample' });
  const before = httpClient(first.url, token);
  const stops = (await before.get('/stops')).body;
  const [from, to] = ['Transit Center', 'Public Library'].map((wanted) =>
    stops.find(({ name }) => name === wanted),
  );
  const trip = await bookFirstOffer(strict(before), { from, to });
  await before.put('/riders/me', {
    ...(await before.get('/riders/me')).body,
    paratransitId: 'P-1',
  });

  await Promise.all([
    expectOneLine(['demo', '--port', '0'], /data folder .* is in use/),
    expect
      .poll(async () => (await before.get(`/trips/${trip.id}`)).body.state, { timeout: 50_000 })
      .toBe('completed'),
  ]);
  await first.stop('SIGKILL');

  const second = await start(['demo', '--port', '0']);
  await expect.poll(() => second.stdout).toContain('--speed 10');
  const { body: kept, headers } = await httpClient(second.url, token).get(`/trips/${trip.id}`);
  expect(kept.state).toBe('completed');
  expect(Date.parse(kept.arrivedAt) - Date.parse(kept.createdAt)).toBeLessThan(6 * MINUTE);
  expect(headers.get('x-server-time') > kept.endedAt).toBe(true);
  expect((await second.stop('SIGINT')).code).toBe(0);
  expect((await run(['paratransit', 'list'])).stdout).toContain('ID "P-1"');
  const otherService = writeSampleService(cwd, { name: 'Other town' });
  await expectOneLine(['paratransit', 'list', '--service', otherService], /Set DATABASE_URL/);
}, 120_000);
