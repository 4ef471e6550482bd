import { expect } from 'vitest';

import { strict } from '../../../test/shared/api-client';
import { requestOffers, rideRequest } from '../../../test/shared/rider-calls';
import { runPaymentWork } from '../../src/payments/worker';
import { tendTrips } from '../../src/trips/timers';
import { corner } from './test-service';

/** Reports the whole fleet at one point, by default the corner where `tripRequest` starts. */
export async function parkVans(server, at = corner(2, 2)) {
  const positions = server.context.service.vehicles.map(({ id }) => ({
    vehicleId: id,
    lat: at.lat,
    lon: at.lon,
    heading: 0,
  }));
  expect((await server.dispatch.post('/dispatch/positions', positions)).status).toBe(204);
}

const USUAL_ENDS = { from: corner(2, 2), to: corner(7, 6) };

/** A request's body, by default for a ride now across the test town. */
export function tripRequest(ride) {
  return rideRequest({ ...USUAL_ENDS, ...ride });
}

export function offersFor(rider, ride) {
  return requestOffers(strict(rider), { ...USUAL_ENDS, ...ride });
}

export async function bookRide(rider, ride) {
  const [offer] = await offersFor(rider, ride);
  const booking = await rider.post('/trips', { proposalId: offer.id });
  expect(booking).toMatchObject({ status: 201 });
  return booking.body;
}

export async function approve(server, rider, expires) {
  const decision = { state: 'approved', expires };
  expect((await server.dispatch.put(`/dispatch/paratransit/${rider.id}`, decision)).status).toBe(
    200,
  );
}

export function sendEvent(server, trip, type, details) {
  return server.dispatch.post(`/dispatch/trips/${trip.id}/events`, { type, ...details });
}

/** Reports each step in turn, and expects it to be accepted. */
export async function drive(server, trip, ...types) {
  for (const type of types)
    expect(await sendEvent(server, trip, type)).toMatchObject({ status: 200 });
}

/** Sets the clock, and does the trip and payment work that is then due. */
export async function runUntil(server, time = server.clock.time) {
  server.clock.time = time;
  await tendTrips(server.context);
  await runPaymentWork(server.context);
}

export async function reload(rider, trip) {
  return (await rider.get(`/trips/${trip.id}`)).body;
}

/** The types of the rider's notices, oldest first. */
export async function noticesOf(rider) {
  return (await rider.get('/notifications')).body.map(({ type }) => type).reverse();
}

/** The sandbox's ledger as `state cents` lines. */
export async function ledgerOf(server) {
  return (await server.sandbox.ledger()).map(({ state, amountCents }) => `${state} ${amountCents}`);
}

export function refusal(code, details) {
  return { status: 409, body: { error: { code, ...details } } };
}
