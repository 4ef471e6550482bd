import { expect, test } from 'vitest';

import { issueCode } from '../../src/auth/sign-in-codes';
import { allRows } from '../support/all-rows';
import { approve, bookRide, drive, ledgerOf, refusal, runUntil } from '../support/rides';
import { serverFor } from '../support/server-per-test';

test('an account with an active trip cannot be deleted', async () => {
  const server = await serverFor();
  const rider = await server.addRider();
  const trip = await bookRide(rider);
  for (const step of ['assigned', 'arrived', 'boarded', 'completed']) {
    expect(await rider.delete('/riders/me')).toMatchObject(refusal('active_trip'));
    await drive(server, trip, step);
  }
  expect((await rider.delete('/riders/me')).status).toBe(204);
  expect((await rider.get('/riders/me')).status).toBe(401);
  expect(server.sent.endedSessions).toHaveLength(1);
});

test('after deletion no table holds anything of the rider, and the fare is still taken', async () => {
  const server = await serverFor();
  const details = {
    email: 'leaving@example.org',
    firstName: 'Leaving',
    phone: '+12025550177',
    paratransitId: 'PARA-777',
  };
  const rider = await server.addRider({ ...details, accessibilityNeeds: ['service_animal'] });
  await approve(server, rider);
  await issueCode(server.context, details.email);
  const [from, to] = [
    { lat: 41.00731, lon: -89.99052 },
    { lat: 41.02533, lon: -89.97134 },
  ];
  await rider.post('/places', { label: 'Dialysis', ...to });
  const trip = await bookRide(rider, { from, to, enhancedOptions: ['door_side_pickup'] });
  await drive(server, trip, 'assigned', 'arrived', 'boarded', 'completed');
  await rider.post(`/trips/${trip.id}/rating`, { rating: 5, comment: 'A kind driver' });

  const traces = [
    ...Object.values(details),
    ...[from, to].flatMap(Object.values).map(String),
    ...[rider.id, trip.id, 'Dialysis', 'A kind driver', 'service_animal', 'door_side_pickup'],
  ];
  const found = async () => {
    const text = JSON.stringify(await allRows(server.context.db));
    return traces.filter((trace) => text.includes(trace));
  };
  expect(await found()).toEqual(traces);
  await rider.delete('/riders/me');
  expect(await found()).toEqual([]);

  await runUntil(server);
  expect(await ledgerOf(server)).toEqual(['captured 100']);
  expect((await allRows(server.context.db)).anonymous_receipts).toEqual([
    { id: expect.any(String), date: '2027-01-13', fare_cents: 100, state: 'completed' },
  ]);
});
