import { DAY, MINUTE } from '@rideshare/rules';
import { describe, expect, test, vi } from 'vitest';

import { MOST_CARDS } from '../../src/payments/cards';
import { customerIdOf } from '../../src/payments/ids';
import { sandboxCards } from '../../src/payments/sandbox/tables';
import { allRows } from '../support/all-rows';
import { START } from '../support/harness';
import { bookRide, drive, ledgerOf, refusal, reload, runUntil } from '../support/rides';
import { finishRide, intercept, LATER, start, timeOut } from './support';

const returnUrl = 'rideshare://callback';

async function withRider(card = null) {
  const server = await start();
  const rider = await server.addRider({ card });
  const add = async (token) => (await rider.post('/payment-methods', { token })).body;
  const list = async () => (await rider.get('/payment-methods')).body;
  const remove = ({ id }) => rider.delete(`/payment-methods/${id}`);
  return { server, rider, add, list, remove };
}

describe('the card page', () => {
  function submit({ app }, url, card) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return app.inject({ method: 'POST', url, headers, payload: `card=${card}` });
  }

  test('gives a token that saves one card, for its own rider alone', async () => {
    const { server, rider, add, list } = await withRider();
    const { url } = (await rider.post('/payment-methods/setup', { returnUrl })).body;
    const { statusCode, headers } = await submit(server, url, 'tok_visa');
    expect(statusCode).toBe(303);
    const token = headers.location.replace(`${returnUrl}?token=`, '');

    const stranger = await server.addRider({ card: null });
    expect((await stranger.post('/payment-methods', { token })).status).toBe(404);
    const card = await add(token);
    await submit(server, url, 'tok_declined');
    expect(await add(token)).toEqual(card);
    expect(await list()).toMatchObject([{ brand: 'Visa', last4: '4242', isDefault: true }]);
    expect((await bookRide(rider, LATER)).paymentState).toBe('authorised');
  });

  test("speaks the rider's language, and has no field for a number", async () => {
    const { server, rider } = await withRider();
    const { url } = (await rider.post('/payment-methods/setup', { returnUrl, language: 'es' }))
      .body;
    const page = (await server.client().get(url)).body;
    expect(page).toContain('<html lang="es">');
    expect(page).toContain('Guardar tarjeta válida');
    expect(page).not.toContain('<input');
  });

  test('says what to do at an address that is no longer in use', async () => {
    const server = await start();
    expect(await server.client().get('/sandbox/cards/tok_gone')).toMatchObject({
      status: 404,
      body: expect.stringContaining('add the card again'),
    });
  });

  test('opens ten times a minute for one rider', async () => {
    const { rider } = await withRider();
    const statuses = [];
    for (let count = 0; count < 11; count += 1) {
      statuses.push((await rider.post('/payment-methods/setup', { returnUrl })).status);
    }
    expect(statuses).toEqual([...Array(10).fill(200), 429]);
  });

  test('returns only to the app', async () => {
    const { rider } = await withRider();
    const setup = await rider.post('/payment-methods/setup', {
      returnUrl: 'https://example.org/callback',
    });
    expect(setup).toMatchObject({
      status: 400,
      body: { error: { fields: [{ path: 'returnUrl' }] } },
    });
  });
});

describe('saved cards', () => {
  test('a card number is refused before it reaches the processor, and is not repeated', async () => {
    const { server, rider } = await withRider();
    const claimCard = vi.fn();
    intercept(server, { claimCard });
    const answer = await rider.post('/payment-methods', { token: '4242424242424242' });
    expect(answer.status).toBe(400);
    expect(JSON.stringify(answer.body)).not.toContain('4242');
    expect(claimCard).not.toHaveBeenCalled();
  });

  test('a processor that is down saves nothing and says so', async () => {
    const { server, add, list } = await withRider();
    intercept(server, { claimCard: timeOut });
    expect(await add('tok_visa')).toMatchObject({ error: { code: 'processor_unavailable' } });
    expect(await list()).toEqual([]);
  });

  test('the first is the default until the rider chooses another', async () => {
    const { rider, add, list } = await withRider('tok_declined');
    const second = await add('tok_visa');
    expect((await list()).map(({ isDefault }) => isDefault)).toEqual([true, false]);
    await rider.patch(`/payment-methods/${second.id}`, { isDefault: true });
    expect((await list()).map(({ isDefault }) => isDefault)).toEqual([false, true]);
    expect((await rider.get('/riders/me')).body.defaultPaymentMethodId).toBe(second.id);
    expect((await bookRide(rider, LATER)).card.last4).toBe('4242');
  });

  test('an expired card is flagged, and gives way as the default', async () => {
    const { add, list } = await withRider('tok_expired');
    await add('tok_visa');
    expect(await list()).toMatchObject([
      { isExpired: true, isDefault: false },
      { isExpired: false, isDefault: true },
    ]);
  });

  test('a card saved again with a new expiry is brought up to date', async () => {
    const { server, add, list } = await withRider();
    const card = { reference: 'pm_1', brand: 'Visa', last4: '1111', expMonth: 1 };
    for (const expYear of [2026, 2031]) {
      intercept(server, { claimCard: async () => ({ ...card, expYear }) });
      await add(`tok_${expYear}`);
    }
    expect(await list()).toMatchObject([{ expYear: 2031, isExpired: false, isDefault: true }]);
  });

  test('deleting the default passes it to the newest valid card, and at last to none', async () => {
    const { server, rider, add, list, remove } = await withRider();
    const [first, second, expired] = [
      await add('tok_visa'),
      await add('tok_visa'),
      await add('tok_expired'),
    ];
    await remove(first);
    expect(await list()).toMatchObject([{ id: second.id, isDefault: true }, { isDefault: false }]);
    await remove(second);
    await remove(expired);
    expect((await rider.get('/riders/me')).body.defaultPaymentMethodId).toBeNull();
    await runUntil(server);
    expect(await server.context.db.$count(sandboxCards)).toBe(0);
  });

  test('a card cannot be deleted until its trip is paid for, but another can', async () => {
    const { server, rider, add, remove } = await withRider();
    const [used, spare] = [await add('tok_visa'), await add('tok_visa')];
    const trip = await bookRide(rider, LATER);
    expect(await remove(used)).toMatchObject(refusal('card_in_use'));
    expect((await remove(spare)).status).toBe(204);
    await finishRide(server, trip);
    expect((await remove(used)).status).toBe(204);
    await runUntil(server);
    expect((await reload(rider, trip)).card).toEqual({ brand: 'Visa', last4: '4242' });
  });

  test("another rider's card can be neither chosen nor deleted", async () => {
    const { server, list } = await withRider('tok_visa');
    const [card] = await list();
    const stranger = await server.addRider();
    expect((await stranger.patch(`/payment-methods/${card.id}`, { isDefault: true })).status).toBe(
      404,
    );
    expect((await stranger.delete(`/payment-methods/${card.id}`)).status).toBe(404);
    expect(await list()).toEqual([card]);
  });

  test(`a rider may save ${MOST_CARDS}`, async () => {
    const { add, list } = await withRider();
    for (let count = 0; count < MOST_CARDS; count += 1) await add('tok_visa');
    expect(await add('tok_visa')).toMatchObject({ error: { code: 'invalid_state' } });
    expect(await list()).toHaveLength(MOST_CARDS);
  });
});

describe('deleting an account', () => {
  async function everythingStored({ context: { db } }) {
    return JSON.stringify(await allRows(db));
  }

  test('forgets the rider at once, collects the last fare, then forgets the customer', async () => {
    const { server, rider, list } = await withRider('tok_visa');
    const [card] = await list();
    await rider.post('/payment-methods/setup', { returnUrl });
    // Its hold lapses, so collecting the fare needs the card after the account has gone.
    const trip = await bookRide(rider, { at: START + 6 * DAY });
    server.clock.time = START + 6 * DAY;
    await drive(server, trip, 'boarded', 'completed');
    expect((await rider.delete('/riders/me')).status).toBe(204);

    const stored = await everythingStored(server);
    for (const trace of [rider.id, trip.id, trip.proposalId, card.id, '"4242"', 'Visa']) {
      expect(stored).not.toContain(trace);
    }
    intercept(server, { capture: timeOut });
    await runUntil(server);
    intercept(server);
    await runUntil(server, server.clock.time + MINUTE);
    expect(await ledgerOf(server)).toEqual(['lapsed 100', 'captured 100']);
    expect(await everythingStored(server)).not.toMatch(
      new RegExp(`${customerIdOf(rider.id)}|tok_`),
    );
  });
});
