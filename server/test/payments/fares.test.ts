import { DAY, HOUR, MINUTE, nextOpening, SECOND } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import { noProcessor } from '../../src/payments/no-processor';
import { loadService } from '../../src/service/load-service';
import { START } from '../support/harness';
import { realData } from '../support/needs';
import {
  approve,
  bookRide,
  drive,
  ledgerOf,
  offersFor,
  refusal,
  reload,
  runUntil,
} from '../support/rides';
import { testService } from '../support/test-service';
import { finishRide, intercept, LATER, start } from './support';

const startWith = (zone, parts) => start({ service: testService({ zone }), ...parts });
const FARES = { flatFareCents: 250, paratransitFareCents: 125 };

/** The totals on the offers, the trip, the hold, the capture and the receipt, without repeats. */
async function totalsOfRide(server, rider, ride) {
  const offers = await offersFor(rider, { ...LATER, ...ride });
  const trip = (await rider.post('/trips', { proposalId: offers[0].id })).body;
  const held = await server.sandbox.ledger();
  await finishRide(server, trip);
  const receipt = await reload(rider, trip);
  const charged = await server.sandbox.ledger();
  expect(charged.map(({ state }) => state)).toEqual(trip.fareCents > 0 ? ['captured'] : []);
  expect(receipt.fare).toEqual(offers[0].fare);
  const shown = [...offers, trip, receipt].flatMap((one) => [one.fareCents, one.fare.totalCents]);
  return [...new Set([...shown, ...[...held, ...charged].map((hold) => hold.amountCents)])];
}

describe('one figure from offer to receipt', () => {
  test.each([
    [1, 100],
    [2, 200],
    [3, 300],
    [4, 400],
  ])('%i passengers at $1.00 pay %i cents', async (passengers, total) => {
    const server = await start();
    expect(await totalsOfRide(server, await server.addRider(), { passengers })).toEqual([total]);
  });

  test.each([
    ['approved', 125, 250],
    ['approved', null, 500],
    ['approved', 0, 0],
    ['pending', 125, 500],
    ['rejected', 125, 500],
    ['expired', 125, 500],
  ])(
    'a party of two, %s, where the paratransit fare is %s, pays %i',
    async (state, rate, total) => {
      const server = await startWith({ ...FARES, paratransitFareCents: rate });
      const rider = await server.addRider({ paratransitId: 'TEST-1' });
      expect(
        (await server.dispatch.put(`/dispatch/paratransit/${rider.id}`, { state })).status,
      ).toBe(200);
      expect(await totalsOfRide(server, rider, { passengers: 2 })).toEqual([total]);
    },
  );

  test('an attendant, every option and a wheelchair add nothing', async () => {
    const server = await startWith(FARES);
    const accessibilityNeeds = ['wheelchair', 'service_animal'];
    const rider = await server.addRider({ paratransitId: 'TEST-1', accessibilityNeeds });
    await approve(server, rider);
    const enhancedOptions = [
      'companion',
      'wheelchair_vehicle',
      'extra_boarding_time',
      'door_side_pickup',
    ];
    expect(await totalsOfRide(server, rider, { enhancedOptions })).toEqual([125]);
    expect((await rider.get('/trips?scope=past')).body[0].fare.lines).toEqual([
      { kind: 'paratransit', quantity: 1, unitCents: 125, amountCents: 125 },
      { kind: 'attendant', quantity: 1, unitCents: 0, amountCents: 0 },
    ]);
  });

  test('a fare sent by the client is ignored', async () => {
    const server = await start();
    const rider = await server.addRider();
    const [offer] = await offersFor(rider, { ...LATER, fareCents: 1 });
    const booking = await rider.post('/trips', {
      proposalId: offer.id,
      fareCents: 1,
      amountCents: 1,
    });
    expect(booking.body.fareCents).toBe(100);
    expect(await ledgerOf(server)).toEqual(['authorised 100']);
  });
});

describe('a price that changes', () => {
  const MIDNIGHT = Date.parse('2027-01-14T00:00:00-06:00');

  async function riderApprovedUntilMidnight() {
    const server = await startWith(FARES, { time: MIDNIGHT - MINUTE });
    const rider = await server.addRider({ paratransitId: 'TEST-1' });
    await approve(server, rider, '2027-01-14');
    return { server, rider, ride: { at: MIDNIGHT + DAY } };
  }

  test('approval that ends between offer and confirm is quoted again', async () => {
    const { server, rider, ride } = await riderApprovedUntilMidnight();
    const [offer] = await offersFor(rider, ride);
    expect(offer.fareCents).toBe(125);
    server.clock.time = MIDNIGHT;
    expect(await rider.post('/trips', { proposalId: offer.id })).toMatchObject(
      refusal('proposal_unavailable'),
    );
    expect(await ledgerOf(server)).toEqual([]);
    expect((await bookRide(rider, ride)).fareCents).toBe(250);
  });

  test('approval that ends between booking and ride keeps the fare', async () => {
    const { server, rider, ride } = await riderApprovedUntilMidnight();
    server.clock.time = MIDNIGHT - SECOND;
    await finishRide(server, await bookRide(rider, ride));
    expect((await rider.get('/riders/me')).body.paratransitState).toBe('expired');
    expect(await ledgerOf(server)).toEqual(['captured 125']);
  });

  test('a rise while the card is being held refuses the offer and releases the hold', async () => {
    const { server, rider, ride } = await riderApprovedUntilMidnight();
    const [offer] = await offersFor(rider, ride);
    intercept(server, {
      authorise(call) {
        server.clock.time = MIDNIGHT;
        return call();
      },
    });
    expect(await rider.post('/trips', { proposalId: offer.id })).toMatchObject(
      refusal('proposal_unavailable'),
    );
    await runUntil(server);
    expect(await ledgerOf(server)).toEqual(['voided 125']);
  });

  test("the operator's rise refuses open offers and leaves booked trips alone", async () => {
    const server = await start();
    const rider = await server.addRider();
    const trip = await bookRide(rider, LATER);
    const [offer] = await offersFor(rider, { at: START + 5 * HOUR });
    server.context.service = testService({ zone: { flatFareCents: 175 } });
    expect(await rider.post('/trips', { proposalId: offer.id })).toMatchObject(
      refusal('proposal_unavailable'),
    );
    await finishRide(server, trip);
    expect((await reload(rider, trip)).fare.lines[0].unitCents).toBe(100);
    expect(await ledgerOf(server)).toEqual(['captured 100']);
  });

  test("after the operator's cut, an open offer is sold as it was shown", async () => {
    const server = await start();
    const rider = await server.addRider();
    const [offer] = await offersFor(rider, LATER);
    server.context.service = testService({ zone: { flatFareCents: 50 } });
    expect((await rider.post('/trips', { proposalId: offer.id })).body.fareCents).toBe(100);
    expect(await ledgerOf(server)).toEqual(['authorised 100']);
  });
});

describe('a free ride', () => {
  test('needs no card and no processor, to book, finish or cancel', async () => {
    const zone = { flatFareCents: 0, chargeLateCancellation: true };
    const server = await startWith(zone, { processor: noProcessor });
    const rider = await server.addRider({ card: null });
    const ridden = await bookRide(rider, { ...LATER, passengers: 4 });
    const cancelled = await bookRide(rider, { at: START + 5 * HOUR });
    await finishRide(server, ridden);
    await drive(server, cancelled, 'cancelled');
    const free = { fareCents: 0, paymentState: 'none', paymentIntentId: null, card: null };
    expect((await rider.get('/trips?scope=past')).body).toMatchObject([free, free]);
  });

  test("is what Aspen's riders get", async (context) => {
    const service = await loadService(realData(context, 'aspen', 'service.json'), { now: START });
    const server = await start({ service, processor: noProcessor });
    const rider = await server.addRider({ card: null });
    const westToEast = service.stops.toSorted((one, other) => one.lon - other.lon);
    const at = nextOpening(service.zone, START + DAY);
    const trip = await bookRide(rider, { from: westToEast[0], to: westToEast.at(-1), at });
    await finishRide(server, trip);
    expect(await reload(rider, trip)).toMatchObject({
      state: 'completed',
      fareCents: 0,
      paymentState: 'none',
    });
  });

  test('for approved riders only still asks the others for a card', async () => {
    const server = await startWith({ ...FARES, paratransitFareCents: 0 });
    const rider = await server.addRider({ card: null, paratransitId: 'TEST-1' });
    const [offer] = await offersFor(rider, LATER);
    expect(await rider.post('/trips', { proposalId: offer.id })).toMatchObject(
      refusal('card_required'),
    );
    await approve(server, rider);
    expect((await bookRide(rider, LATER)).paymentState).toBe('none');
  });
});
