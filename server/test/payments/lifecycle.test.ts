import { DAY, HOUR, MINUTE, SECOND, toIso } from '@rideshare/rules';
import { describe, expect, test, vi } from 'vitest';

import { runPaymentWork } from '../../src/payments/worker';
import { START } from '../support/harness';
import {
  bookRide,
  drive,
  ledgerOf,
  noticesOf,
  offersFor,
  refusal,
  reload,
  runUntil,
  sendEvent,
} from '../support/rides';
import { declineHolds, finishRide, intercept, LATER, loseAnswer, start, timeOut } from './support';

async function offered(profile) {
  const server = await start();
  const rider = await server.addRider(profile);
  const [offer] = await offersFor(rider, LATER);
  const confirm = (paymentMethodId) =>
    rider.post('/trips', { proposalId: offer.id, paymentMethodId });
  const addCard = async () => (await rider.post('/payment-methods', { token: 'tok_visa' })).body;
  return { server, rider, confirm, addCard };
}

async function booked(ride = LATER) {
  const server = await start();
  const rider = await server.addRider();
  const trip = await bookRide(rider, ride);
  const books = async () => [(await reload(rider, trip)).paymentState, ...(await ledgerOf(server))];
  return { server, rider, trip, books };
}

describe('holding the fare', () => {
  test.each(['tok_declined', 'tok_expired'])(
    '%s makes no trip, and another card books the same offer',
    async (card) => {
      const { server, rider, confirm, addCard } = await offered({ card });
      expect(await confirm()).toMatchObject({
        status: 402,
        body: { error: { code: 'card_declined' } },
      });
      expect((await rider.get('/trips?scope=upcoming')).body).toEqual([]);
      const { body: trip } = await confirm((await addCard()).id);
      expect(trip).toMatchObject({ paymentState: 'authorised', card: { last4: '4242' } });
      expect(await server.sandbox.ledger()).toEqual([
        { id: trip.paymentIntentId, amountCents: 100, state: 'authorised' },
      ]);
    },
  );

  test("another rider's card is not found", async () => {
    const { server, confirm } = await offered();
    const [theirs] = (await (await server.addRider()).get('/payment-methods')).body;
    expect((await confirm(theirs.id)).status).toBe(404);
    expect(await ledgerOf(server)).toEqual([]);
  });

  test.each([timeOut, loseAnswer])(
    'a retry shares the hold of a call that got no answer (%#)',
    async (authorise) => {
      const { server, confirm } = await offered();
      intercept(server, { authorise });
      expect(await confirm()).toMatchObject({
        status: 503,
        body: { error: { code: 'processor_unavailable' } },
      });
      intercept(server);
      expect((await confirm()).status).toBe(201);
      await runUntil(server, START + HOUR);
      expect(await ledgerOf(server)).toEqual(['authorised 100']);
    },
  );

  test('turning to another card releases a hold whose answer was lost', async () => {
    const { server, confirm, addCard } = await offered();
    intercept(server, { authorise: loseAnswer });
    await confirm();
    intercept(server);
    expect((await confirm((await addCard()).id)).status).toBe(201);
    await runUntil(server);
    expect(await ledgerOf(server)).toEqual(['voided 100', 'authorised 100']);
  });

  test('a hold that reaches the processor minutes after its booking was given up is voided', async () => {
    const { server, confirm } = await offered();
    let deliver;
    intercept(server, { authorise: (call) => ((deliver = call), timeOut()) });
    await confirm();
    await runUntil(server, START + 3 * MINUTE);
    await deliver();
    await runUntil(server, START + 4 * MINUTE);
    expect(await ledgerOf(server)).toEqual(['voided 100']);
  });

  test('deleting the card while it is being held books nothing', async () => {
    const { server, rider, confirm } = await offered();
    const [card] = (await rider.get('/payment-methods')).body;
    intercept(server, {
      async authorise(call) {
        expect((await rider.delete(`/payment-methods/${card.id}`)).status).toBe(204);
        return call();
      },
    });
    expect(await confirm()).toMatchObject(refusal('proposal_unavailable'));
    await runUntil(server);
    expect(await ledgerOf(server)).toEqual(['voided 100']);
  });
});

describe('settling', () => {
  test('the rider is told of the capture, in a newer version of the trip', async () => {
    const { server, rider, trip, books } = await booked();
    await drive(server, trip, 'boarded', 'completed');
    const before = await reload(rider, trip);
    expect(await books()).toEqual(['capturing', 'authorised 100']);
    await runUntil(server);
    expect(await books()).toEqual(['captured', 'captured 100']);
    expect(server.sent.trips.at(-1)).toMatchObject({
      paymentState: 'captured',
      version: before.version + 1,
    });
  });

  test.each([
    ['before', false, ['voided', 'voided 100']],
    ['after', true, ['refunded', 'refunded 100']],
  ])(
    'a no-show overturned %s a capture whose answer was lost costs nothing',
    async (_when, hasActed, outcome) => {
      const { server, trip, books } = await booked();
      server.clock.time = LATER.at;
      await drive(server, trip, 'arrived');
      intercept(server, { capture: hasActed ? loseAnswer : timeOut });
      await runUntil(server, LATER.at + HOUR);
      await sendEvent(server, trip, 'cancelled', { at: toIso(LATER.at) });
      await runUntil(server);
      expect(await books()).toEqual(outcome);
    },
  );

  test('retries back off to a quarter of an hour, and never stop', async () => {
    const { server, trip, books } = await booked();
    const capture = vi.fn(timeOut);
    intercept(server, { capture });
    await finishRide(server, trip);
    for (const seconds of [2, 4, 8, 16, 32, 64, 128, 256, 512, 900, 900]) {
      capture.mockClear();
      await runUntil(server, server.clock.time + seconds * SECOND - 1);
      expect(capture).not.toHaveBeenCalled();
      await runUntil(server, server.clock.time + 1);
      expect(capture).toHaveBeenCalledOnce();
    }
    intercept(server);
    await runUntil(server, server.clock.time + 15 * MINUTE);
    expect(await books()).toEqual(['captured', 'captured 100']);
  });

  test('a call that hangs holds up neither its trip nor other payments, and is not made twice', async () => {
    const { server, rider, trip, books } = await booked();
    const other = await bookRide(rider, { at: START + 5 * HOUR, passengers: 2 });
    await drive(server, trip, 'boarded', 'completed');
    await drive(server, other, 'cancelled');
    let answer;
    const capture = vi.fn((call) => new Promise((resolve) => (answer = resolve)).then(call));
    intercept(server, { capture });

    const working = runPaymentWork(server.context);
    await expect
      .poll(books, { timeout: 30_000 })
      .toEqual(['capturing', 'authorised 100', 'voided 200']);
    await runPaymentWork({ ...server.context });
    expect((await rider.post(`/trips/${trip.id}/rating`, { rating: 5 })).status).toBe(200);
    answer();
    await working;
    expect(capture).toHaveBeenCalledOnce();
    expect(await books()).toEqual(['captured', 'captured 100', 'voided 200']);
  });
});

describe('a ride that outlasts its hold', () => {
  const NEXT_WEEK = { at: START + 7 * DAY };
  const problems = async (rider) =>
    (await noticesOf(rider)).filter((type) => type === 'payment_problem');

  test('is held again on the fourth day, and charged once', async () => {
    const { server, rider, trip, books } = await booked(NEXT_WEEK);
    await runUntil(server, START + 4 * DAY - SECOND);
    expect(await books()).toEqual(['authorised', 'authorised 100']);
    await runUntil(server, START + 4 * DAY);
    expect(await books()).toEqual(['authorised', 'voided 100', 'authorised 100']);
    await finishRide(server, trip);
    expect(await books()).toEqual(['captured', 'voided 100', 'captured 100']);
    expect(await problems(rider)).toEqual([]);
  });

  test.each([
    [3 * DAY, 1],
    [4 * DAY, 2],
  ])('a pickup %i ms ahead has had %i holds a day before', async (ahead, holds) => {
    const { server } = await booked({ at: START + ahead });
    await runUntil(server, START + ahead - DAY + HOUR);
    expect(await ledgerOf(server)).toHaveLength(holds);
  });

  test('a declined renewal tells the rider once, keeps the ride and is tried again', async () => {
    const { server, rider, trip, books } = await booked(NEXT_WEEK);
    declineHolds(server);
    await runUntil(server, START + 4 * DAY);
    await runUntil(server, START + 5 * DAY);
    expect(await books()).toEqual(['lapsed', 'lapsed 100']);
    expect((await reload(rider, trip)).state).toBe('booked');
    expect(await problems(rider)).toHaveLength(1);
    intercept(server);
    await runUntil(server, START + 6 * DAY);
    expect(await books()).toEqual(['authorised', 'lapsed 100', 'authorised 100']);
  });

  test('a processor that stays down through a renewal tells the rider too', async () => {
    const { server, rider } = await booked(NEXT_WEEK);
    intercept(server, { authorise: timeOut });
    await runUntil(server, START + 4 * DAY);
    expect(await problems(rider)).toHaveLength(0);
    for (let minute = 1; minute <= 8; minute += 1)
      await runUntil(server, server.clock.time + MINUTE);
    expect(await problems(rider)).toHaveLength(1);
  });

  test('cancelling during a renewal whose answer was lost voids both holds', async () => {
    const { server, rider, trip, books } = await booked(NEXT_WEEK);
    intercept(server, { authorise: loseAnswer });
    await runUntil(server, START + 4 * DAY);
    await rider.post(`/trips/${trip.id}/cancel`, {});
    await runUntil(server);
    expect(await books()).toEqual(['voided', 'voided 100', 'voided 100']);
  });

  test('a hold that lapsed unrenewed is replaced at the end of the ride', async () => {
    const { server, trip, books } = await booked(NEXT_WEEK);
    await finishRide(server, trip);
    expect(await books()).toEqual(['captured', 'lapsed 100', 'captured 100']);
  });

  test('if that is declined too, the failure is recorded and not tried for ever', async () => {
    const { server, trip, books } = await booked(NEXT_WEEK);
    declineHolds(server);
    await finishRide(server, trip);
    intercept(server);
    await runUntil(server, START + 30 * DAY);
    expect(await books()).toEqual(['capture_failed', 'lapsed 100']);
  });

  test('a hold whose capture is refused is not replaced, since the fare may have been taken', async () => {
    const { server, trip, books } = await booked(LATER);
    intercept(server, { capture: async (take) => ({ ...(await take()), state: 'declined' }) });
    await finishRide(server, trip);
    await runUntil(server, START + 30 * DAY);
    expect(await books()).toEqual(['capture_failed', 'captured 100']);
  });
});
