import { randomUUID } from 'node:crypto';

import { DAY, SECOND } from '@rideshare/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createHyperswitch } from '../../src/payments/hyperswitch/hyperswitch';
import { customerIdOf, newProcessorId } from '../../src/payments/ids';
import { startFakeHyperswitch } from '../support/fake-hyperswitch';
import { START, startServer } from '../support/harness';

async function sandbox(clock) {
  const { app, context, close } = await startServer({ clock });
  async function completePage(url, kind) {
    const card = kind === 'working' ? 'tok_visa' : 'tok_declined';
    return (await app.inject({ method: 'POST', url, payload: { card } })).headers.location;
  }
  return { processor: context.processor, completePage, close };
}

async function hyperswitch(clock) {
  const fake = await startFakeHyperswitch(clock);
  const processor = createHyperswitch({ url: fake.url, apiKey: fake.apiKey });
  return { processor, completePage: fake.completeLink, close: fake.close };
}

describe.each([
  ['the sandbox', sandbox],
  ['the Hyperswitch adapter', hyperswitch],
])('%s keeps the processor contract', (_name, start) => {
  const clock = { time: START, now: () => clock.time };
  let processor, completePage, close;
  beforeAll(async () => ({ processor, completePage, close } = await start(clock)));
  afterAll(() => close());

  async function saveCard(kind = 'working', customerId = customerIdOf(randomUUID())) {
    const setup = { customerId, returnUrl: 'rideshare://callback', language: 'es' };
    const back = await completePage(await processor.openCardPage(setup), kind);
    const token = new URL(back).searchParams.get('token');
    return { customerId, back, token, card: await processor.claimCard(customerId, token) };
  }

  function orderOn({ customerId, card }) {
    const holdId = newProcessorId('pay');
    return { holdId, customerId, cardReference: card.reference, amountCents: 250 };
  }

  async function placeHold() {
    return (await processor.authorise(orderOn(await saveCard()))).id;
  }

  test('the card page returns a token that only its customer can claim', async () => {
    const { customerId, back, token, card } = await saveCard();
    expect(back).toMatch(/^rideshare:\/\/callback\?token=/);
    expect(card).toEqual({
      reference: expect.any(String),
      brand: 'Visa',
      last4: '4242',
      expMonth: 12,
      expYear: 2045,
    });
    expect(await processor.claimCard(customerId, token)).toEqual(card);
    expect(await processor.claimCard(customerIdOf('another'), token)).toBeNull();
    expect(await processor.claimCard(customerId, newProcessorId('tok'))).toBeNull();
  });

  test('a page that was never completed gives no card', async () => {
    const customerId = customerIdOf(randomUUID());
    const setup = { customerId, returnUrl: 'rideshare://callback', language: 'en' };
    const [token] = /tok_\w+/.exec(await processor.openCardPage(setup));
    expect(await processor.claimCard(customerId, token)).toBeNull();
  });

  test('one id makes one hold, however often it is sent', async () => {
    clock.time += SECOND;
    const order = orderOn(await saveCard());
    const hold = { id: order.holdId, amountCents: 250, state: 'authorised' };
    const answers = await Promise.all([1, 2, 3].map(() => processor.authorise(order)));
    expect(answers).toEqual([hold, hold, hold]);
    expect(await processor.listHolds(clock.time)).toEqual([hold]);
  });

  test.each([
    [['capture', 'capture'], 'captured'],
    [['void', 'void'], 'voided'],
    [['capture', 'void'], 'captured'],
    [['void', 'capture'], 'voided'],
    [['refund'], 'authorised'],
    [['capture', 'refund', 'refund'], 'refunded'],
    [['capture', 'refund', 'capture'], 'refunded'],
  ])('%j leaves a hold %s', async (calls, state) => {
    const id = await placeHold();
    let answer;
    for (const call of calls) answer = await processor[call](id);
    expect(answer).toEqual({ id, amountCents: 250, state });
    expect(await processor.findHold(id)).toEqual(answer);
  });

  test('sending the order again does not revive a voided hold', async () => {
    const order = orderOn(await saveCard());
    await processor.authorise(order);
    await processor.void(order.holdId);
    expect((await processor.authorise(order)).state).toBe('voided');
  });

  test("a declining card, and another customer's, are declined", async () => {
    const stolen = { ...orderOn(await saveCard()), customerId: customerIdOf('another') };
    expect((await processor.authorise(stolen)).state).toBe('declined');
    const order = orderOn(await saveCard('declining'));
    expect((await processor.authorise(order)).state).toBe('declined');
    expect((await processor.capture(order.holdId)).state).toBe('declined');
  });

  test('a hold lasts four days and has lapsed after six', async () => {
    const [early, late] = [await placeHold(), await placeHold()];
    clock.time += 4 * DAY;
    expect((await processor.capture(early)).state).toBe('captured');
    clock.time += 2 * DAY;
    expect((await processor.capture(late)).state).toBe('lapsed');
    expect((await processor.refund(early)).state).toBe('refunded');
  });

  test.each([
    ['a card', ({ card }) => processor.removeCard(card.reference)],
    ['a customer', ({ customerId }) => processor.removeCustomer(customerId)],
  ])('removing %s can be repeated, ends new holds and keeps old ones', async (_what, remove) => {
    const saved = await saveCard();
    const { id } = await processor.authorise(orderOn(saved));
    await remove(saved);
    await remove(saved);
    expect(await processor.claimCard(saved.customerId, saved.token)).toBeNull();
    expect((await processor.authorise(orderOn(saved))).state).toBe('declined');
    expect((await processor.capture(id)).state).toBe('captured');
  });

  test('an unknown hold is not found and cannot be captured', async () => {
    const id = newProcessorId('pay');
    expect(await processor.findHold(id)).toBeNull();
    await expect(processor.capture(id)).rejects.toThrow();
  });

  test('the list has every hold since a time, oldest first, across pages', async () => {
    await placeHold();
    const since = (clock.time += SECOND);
    const saved = await saveCard();
    const placed = [];
    for (let count = 0; count < 120; count += 1) {
      placed.push(await processor.authorise(orderOn(saved)));
      clock.time += SECOND;
    }
    expect(await processor.listHolds(since)).toEqual(placed);
  });
});
