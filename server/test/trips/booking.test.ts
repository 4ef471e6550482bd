import { DAY, DOOR_STOP_ID, HOUR, MINUTE, SECOND, toIso } from '@rideshare/rules';
import { describe, expect, test } from 'vitest';

import { sweepRequests } from '../../src/offers/requests';
import { START } from '../support/harness';
import {
  approve,
  bookRide,
  drive,
  ledgerOf,
  offersFor,
  parkVans,
  refusal,
  reload,
  runUntil,
  tripRequest,
} from '../support/rides';
import { serverFor } from '../support/server-per-test';
import { corner, van } from '../support/test-service';

describe('asking for a ride', () => {
  test('each broken rule is refused with its cause', async () => {
    const serviceHours = [3, 4].map((weekday) => ({ weekday, open: '07:00', close: '19:00' }));
    const server = await serverFor({ zone: { serviceHours, maxWalkMetres: 150 } });
    const rider = await server.addRider();
    const ask = (ride) => rider.post('/requests', tripRequest(ride));

    expect(await ask({ to: corner(20, 2) })).toMatchObject(
      refusal('outside_zone', { end: 'destination' }),
    );
    expect(await ask({ to: corner(2.4, 2) })).toMatchObject(refusal('too_close'));
    expect(await ask({ at: START + HOUR - SECOND })).toMatchObject(refusal('too_soon'));
    expect(await ask({ at: START + 8 * DAY })).toMatchObject(refusal('too_far_ahead'));
    expect(await ask({ at: START + 7 * HOUR })).toMatchObject(
      refusal('outside_hours', { nextOpening: '2027-01-14T13:00:00.000Z' }),
    );
    expect(await ask({ enhancedOptions: ['companion'] })).toMatchObject(refusal('not_eligible'));
    expect(await ask({ from: corner(2.5, 2.5) })).toMatchObject(
      refusal('no_stop_nearby', { end: 'origin' }),
    );
    for (const malformed of [{ passengers: 5 }, { passengers: 1.5 }, { mode: 'scheduled' }]) {
      expect(await ask(malformed)).toMatchObject({ status: 400 });
    }

    server.clock.time += 61 * SECOND;
    expect(await ask()).toMatchObject(refusal('no_vehicle'));
    expect(await ask({ at: START + DAY })).toMatchObject({ status: 201 });
  });

  test('offers that have yet to be fetched are for their rider only, while signed in', async () => {
    const server = await serverFor();
    const [owner, other] = [await server.addRider(), await server.addRider()];
    const { body } = await owner.post('/requests', tripRequest());
    const path = `/requests/${body.id}/proposals`;

    expect((await other.get(path)).status).toBe(404);
    await owner.delete('/auth/session');
    expect((await owner.get(path)).status).toBe(401);
  });

  test('offers stay the same, last 90 seconds and are forgotten after a day', async () => {
    const server = await serverFor();
    const [early, late] = [await server.addRider(), await server.addRider()];
    const [[earlyOffer], lateOffers] = [await offersFor(early), await offersFor(late)];
    const again = () => late.get(`/requests/${lateOffers[0].requestId}/proposals`);

    server.clock.time += 89 * SECOND;
    await parkVans(server);
    expect((await again()).body).toEqual(lateOffers);
    expect(await early.post('/trips', { proposalId: earlyOffer.id })).toMatchObject({
      status: 201,
    });

    server.clock.time += SECOND;
    expect(await late.post('/trips', { proposalId: lateOffers[0].id })).toMatchObject(
      refusal('proposal_expired'),
    );
    expect(await ledgerOf(server)).toEqual(['authorised 100']);

    server.clock.time += DAY;
    await sweepRequests(server.context);
    expect((await again()).status).toBe(404);
  });
});

describe('booking', () => {
  test('the trip is the offer, and a fare sent by the client is ignored', async () => {
    const server = await serverFor();
    const rider = await server.addRider();
    const [offer] = await offersFor(rider, { passengers: 2, fareCents: 1, destLabel: '<b>Work' });
    const { body: trip } = await rider.post('/trips', { proposalId: offer.id, fareCents: 1 });

    const { id, requestId, reasons, expiresAt, etaDropoff, hasRamp, ...promise } = offer;
    expect(trip).toMatchObject({ ...promise, proposalId: id, state: 'booked', fareCents: 200 });
    expect(trip).toMatchObject({ vehicle: null, destination: { label: '<b>Work' } });
    expect(await ledgerOf(server)).toEqual(['authorised 200']);
  });

  test('Field case: a repeated booking is one trip and one hold, even long after', async () => {
    const server = await serverFor();
    const rider = await server.addRider();
    const trip = await bookRide(rider);
    for (const wait of [0, 2 * MINUTE, 2 * DAY]) {
      server.clock.time += wait;
      await sweepRequests(server.context);
      const repeat = await rider.post('/trips', { proposalId: trip.proposalId });
      expect(repeat).toMatchObject({ status: 201, body: { id: trip.id } });
    }
    expect(await ledgerOf(server)).toEqual(['authorised 100']);
  });

  test('the limits are one ride now and five scheduled, counting only active trips', async () => {
    const server = await serverFor();
    const rider = await server.addRider();
    const tryBooking = async (ride) =>
      rider.post('/trips', { proposalId: (await offersFor(rider, ride))[0].id });
    const now = await bookRide(rider);
    const scheduled = [];
    for (const day of [1, 2, 3, 4, 5])
      scheduled.push(await bookRide(rider, { at: START + day * DAY }));

    await drive(server, now, 'boarded');
    expect(await tryBooking()).toMatchObject(refusal('trip_limit'));
    expect(await tryBooking({ at: START + 6 * DAY })).toMatchObject(refusal('trip_limit'));
    expect(await ledgerOf(server)).toHaveLength(6);

    await drive(server, now, 'completed');
    await rider.post(`/trips/${scheduled[0].id}/cancel`);
    expect((await tryBooking()).status).toBe(201);
    expect((await tryBooking({ at: START + 6 * DAY })).status).toBe(201);
  });

  test('a promise that the fleet can no longer keep is refused, and its hold released', async () => {
    const server = await serverFor({ vehicles: [van(1, { capacity: 4 })] });
    const [first, second] = [await server.addRider(), await server.addRider()];
    const ride = { passengers: 4, at: START + DAY, from: corner(0, 0), to: corner(10, 10) };
    const [offer] = await offersFor(second, ride);
    await bookRide(first, ride);

    expect(await second.post('/trips', { proposalId: offer.id })).toMatchObject(
      refusal('proposal_unavailable'),
    );
    await runUntil(server);
    expect((await ledgerOf(server)).sort()).toEqual(['authorised 400', 'voided 400']);
  });

  test('an offer made before the rider added a need is not sold', async () => {
    const server = await serverFor();
    const rider = await server.addRider();
    const [offer] = await offersFor(rider);
    const profile = { firstName: 'Test', phone: '2025550134', accessibilityNeeds: ['wheelchair'] };
    await rider.put('/riders/me', profile);
    expect(await rider.post('/trips', { proposalId: offer.id })).toMatchObject(
      refusal('proposal_unavailable'),
    );
  });
});

describe('riders with disabilities', () => {
  test('a wheelchair user without approval gets a wheelchair space at the flat fare', async () => {
    const server = await serverFor({ vehicles: [van(2), van(4), van(1)] });
    const rider = await server.addRider({ accessibilityNeeds: ['wheelchair'] });
    const trip = await bookRide(rider);
    await drive(server, trip, 'assigned');
    expect(await reload(rider, trip)).toMatchObject({
      fareCents: 100,
      enhancedOptions: [],
      vehicle: { id: 'van-1', wheelchairAccessible: true },
    });
  });

  test('dispatch sees needs and options, and each option changes the plan', async () => {
    const server = await serverFor();
    const [plain, approved] = [
      await server.addRider(),
      await server.addRider({ accessibilityNeeds: ['low_vision'], paratransitId: 'P-1' }),
    ];
    await approve(server, approved);
    const enhancedOptions = [
      'wheelchair_vehicle',
      'companion',
      'extra_boarding_time',
      'door_side_pickup',
    ];
    const from = corner(2.3, 2.3);
    const trips = [
      await bookRide(plain, { from }),
      await bookRide(approved, { from, enhancedOptions }),
    ];

    const { body: runs } = await server.dispatch.get('/dispatch/runs');
    const pickups = runs.flatMap(({ vehicle, stops }) =>
      stops.map((stop) => ({ ...stop, vehicle })),
    );
    const [usual, enhanced] = trips.map(({ id }) => pickups.find(({ tripId }) => tripId === id));
    expect(enhanced).toMatchObject({
      accessibilityNeeds: ['low_vision'],
      enhancedOptions,
      passengers: 1,
      seats: 2,
      stop: { id: DOOR_STOP_ID, ...from },
      vehicle: { wheelchairSpaces: 1 },
    });
    expect(enhanced.boardingSeconds).toBeGreaterThan(usual.boardingSeconds);
    expect(trips[1]).toMatchObject({ walkMetres: 0, fareCents: 100 });
  });
});

test('past trips come latest first, in pages that neither skip nor repeat', async () => {
  const server = await serverFor({ zone: { flatFareCents: 0 } });
  const rider = await server.addRider({ card: null });
  const ended = [];
  for (const pause of [0, 0, SECOND, 0, SECOND]) {
    server.clock.time += pause;
    const trip = await bookRide(rider);
    ended.push((await rider.post(`/trips/${trip.id}/cancel`)).body);
  }
  const [later, sooner] = [
    await bookRide(rider, { at: START + 2 * DAY }),
    await bookRide(rider, { at: START + DAY }),
  ];
  const list = async (query) => (await rider.get(`/trips?${query}`)).body;

  const first = await list('scope=past&limit=3');
  const past = [...first, ...(await list(`scope=past&limit=3&before=${first[2].id}`))];
  expect(past.map(({ id }) => id).sort()).toEqual(ended.map(({ id }) => id).sort());
  expect(past.map(({ endedAt }) => endedAt)).toEqual(
    [2, 1, 1, 0, 0].map((seconds) => toIso(START + seconds * SECOND)),
  );
  expect(await list('scope=upcoming')).toMatchObject([{ id: sooner.id }, { id: later.id }]);
  expect(await list('')).toHaveLength(7);
});
