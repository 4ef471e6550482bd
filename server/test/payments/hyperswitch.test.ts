import { DAY } from '@rideshare/rules';
import { expect, onTestFinished, test } from 'vitest';

import { createHyperswitch } from '../../src/payments/hyperswitch/hyperswitch';
import { newProcessorId } from '../../src/payments/ids';
import { reconcile } from '../../src/payments/reconcile';
import { startFakeHyperswitch } from '../support/fake-hyperswitch';
import { START } from '../support/harness';
import { bookRide, offersFor, reload, runUntil } from '../support/rides';
import { finishRide, start, LATER } from './support';

async function riderWithCard(kind) {
  const server = await start();
  const fake = await startFakeHyperswitch(server.clock);
  onTestFinished(fake.close);
  const connect = (settings) =>
    createHyperswitch({ url: fake.url, apiKey: fake.apiKey, ...settings });
  server.context.processor = connect({ profileId: 'pro_test' });

  const rider = await server.addRider({
    card: null,
    email: 'sample@example.org',
    firstName: 'Sample',
  });
  const setup = { returnUrl: 'rideshare://callback', language: 'es' };
  const { url } = (await rider.post('/payment-methods/setup', setup)).body;
  const token = new URL(fake.completeLink(url, kind)).searchParams.get('token');
  expect((await rider.post('/payment-methods', { token })).status).toBe(201);
  const statuses = () => fake.payments().map(({ status }) => status);
  return { server, fake, rider, connect, statuses, pageUrl: url };
}

test('a whole account goes through Hyperswitch, which learns nothing of the rider', async () => {
  const { server, fake, rider, statuses, pageUrl } = await riderWithCard('working');
  expect(new URL(pageUrl).searchParams.get('locale')).toBe('es');
  const trip = await bookRide(rider, { at: START + 7 * DAY, passengers: 2 });
  await runUntil(server, START + 4 * DAY);
  await finishRide(server, trip);
  expect(statuses()).toEqual(['cancelled', 'succeeded']);
  expect(await reload(rider, trip)).toMatchObject({ paymentState: 'captured', fareCents: 200 });
  expect(await reconcile(server.context, START)).toEqual({ holdsChecked: 2, differences: [] });

  await rider.delete('/riders/me');
  await runUntil(server);
  expect(fake.cards.size).toBe(0);
  expect(JSON.stringify(fake.received)).not.toMatch(
    new RegExp(`${rider.id}|${trip.id}|sample|555-?0134`, 'i'),
  );
});

test.each([
  ['slow', 201, 'requires_capture'],
  ['declining', 402, 'failed'],
  ['blocked', 402, 'failed'],
  ['challenging', 402, 'cancelled'],
])('booking with a %s bank answers %i', async (kind, status, left) => {
  const { rider, statuses } = await riderWithCard(kind);
  const [offer] = await offersFor(rider, LATER);
  expect((await rider.post('/trips', { proposalId: offer.id })).status).toBe(status);
  expect(statuses()).toEqual([left]);
});

test.each([
  ['hangs', () => new Promise(() => {})],
  ['fails', (_request, reply) => void reply.code(500)],
])('when Hyperswitch acts and then %s, the retry finds the same hold', async (_how, fault) => {
  const { server, fake, rider, connect, statuses } = await riderWithCard('working');
  const [offer] = await offersFor(rider, LATER);
  server.context.processor = connect({ deadline: 300 });
  fake.beforeAnswer = fault;
  expect((await rider.post('/trips', { proposalId: offer.id })).status).toBe(503);
  server.context.processor = connect();
  fake.beforeAnswer = null;
  expect((await rider.post('/trips', { proposalId: offer.id })).status).toBe(201);
  expect(statuses()).toEqual(['requires_capture']);
});

test('a wrong key or path is an error, never a decline or a missing hold', async () => {
  const { fake, connect } = await riderWithCard('working');
  const order = {
    holdId: newProcessorId('pay'),
    customerId: 'cus_1',
    cardReference: 'pm_1',
    amountCents: 100,
  };
  for (const [settings, cause] of [
    [{ apiKey: 'wrong' }, '401'],
    [{ url: `${fake.url}/v9` }, 'IR_02'],
  ]) {
    await expect(connect(settings).authorise(order)).rejects.toThrow(cause);
    await expect(connect(settings).findHold(order.holdId)).rejects.toThrow(cause);
  }
});

test('a wrong business profile is not blamed on the card', async () => {
  const { server, rider, connect } = await riderWithCard('working');
  server.context.processor = connect({ profileId: 'pro_wrong' });
  const [offer] = await offersFor(rider, LATER);
  expect((await rider.post('/trips', { proposalId: offer.id })).status).toBe(503);
});

test('a fare that the acquirer took without Hyperswitch hearing is not taken again', async () => {
  const { server, fake, rider, statuses } = await riderWithCard('working');
  const trip = await bookRide(rider, LATER);
  fake.capturedUnseen.add(fake.payments()[0].payment_id);
  await finishRide(server, trip);
  expect(statuses()).toEqual(['succeeded']);
  expect(await reload(rider, trip)).toMatchObject({ paymentState: 'captured' });
});

test.each([
  ['unseen', 'refunded', (fake, { payment_id }) => fake.capturedUnseen.add(payment_id)],
  ['in part', 'voiding', (_fake, payment) => (payment.status = 'partially_captured')],
])('cancelling a ride whose fare was taken %s leaves it %s', async (_how, paymentState, take) => {
  const { server, fake, rider } = await riderWithCard('working');
  const trip = await bookRide(rider, LATER);
  take(fake, fake.payments()[0]);
  await rider.post(`/trips/${trip.id}/cancel`, {});
  await runUntil(server);
  expect(await reload(rider, trip)).toMatchObject({ paymentState });
});

test('reconcile lists a charge that we have no record of, until it is refunded', async () => {
  const { server, fake } = await riderWithCard('working');
  const { processor } = server.context;
  const [{ customer_id: customerId, payment_method_id: cardReference }] = fake.cards.values();
  const holdId = newProcessorId('pay');
  await processor.authorise({ holdId, customerId, cardReference, amountCents: 100 });
  await processor.capture(holdId);
  const differences = async () => (await reconcile(server.context, START)).differences;
  expect(await differences()).toMatchObject([{ kind: 'unknown', holdId }]);
  await processor.refund(holdId);
  expect(await differences()).toEqual([]);
});
