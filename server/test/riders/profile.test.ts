import { DAY, SECOND } from '@rideshare/rules';
import { expect, test } from 'vitest';

import { tendParatransit } from '../../src/riders/paratransit';
import { approve, bookRide, noticesOf, refusal, reload, tripRequest } from '../support/rides';
import { serverFor } from '../support/server-per-test';
import { corner } from '../support/test-service';

const profile = { firstName: 'Test', phone: '+12025550134', accessibilityNeeds: [] };

test('Field case: a phone number is stored one way, however it is typed', async () => {
  const rider = await (await serverFor()).addRider();
  for (const phone of ['(202) 555-0134', '202.555.0134', '+1 202 555 0134']) {
    expect((await rider.put('/riders/me', { ...profile, phone })).body.phone).toBe('+12025550134');
  }
  const { body } = await rider.put('/riders/me', { ...profile, firstName: ' ', phone: '555' });
  expect(body.error.fields).toEqual([
    { path: 'firstName', message: 'required' },
    { path: 'phone', message: 'bad_phone' },
  ]);
});

test('only the operator approves; a new ID is pending, and only null removes it', async () => {
  const server = await serverFor();
  const rider = await server.addRider();
  const save = async (more) => (await rider.put('/riders/me', { ...profile, ...more })).body;
  const decide = (body) => server.dispatch.put(`/dispatch/paratransit/${rider.id}`, body);

  const applied = await save({ paratransitId: 'P-1', paratransitState: 'approved' });
  expect(applied.paratransitState).toBe('pending');
  expect((await server.dispatch.get('/dispatch/paratransit')).body).toMatchObject([
    { riderId: rider.id, paratransitId: 'P-1' },
  ]);
  expect(await decide({ state: 'approved', paratransitId: 'P-0' })).toMatchObject(
    refusal('invalid_state'),
  );

  await approve(server, rider, '2028-01-01');
  await approve(server, rider, '2028-01-01');
  expect((await save()).paratransitState).toBe('approved');
  expect((await save({ paratransitId: ' P-1 ' })).paratransitState).toBe('approved');
  expect(await save({ paratransitId: 'P-2' })).toMatchObject({
    paratransitState: 'pending',
    paratransitExpires: null,
  });
  await decide({ state: 'rejected' });
  expect((await save({ paratransitId: null })).paratransitState).toBe('none');
  expect(await noticesOf(rider)).toEqual(['paratransit_approved', 'paratransit_rejected']);
});

test('an approval warns 30 days ahead, ends at midnight in the zone, and leaves trips alone', async () => {
  const server = await serverFor({ zone: { paratransitFareCents: 50 } });
  const rider = await server.addRider({ paratransitId: 'P-1' });
  await approve(server, rider, '2027-03-01');
  const midnight = Date.parse('2027-03-01T06:00:00Z');
  const noticesAt = async (time) => {
    server.clock.time = time;
    await tendParatransit(server.context);
    return (await noticesOf(rider)).filter((type) => type !== 'paratransit_approved');
  };

  expect(await noticesAt(midnight - 30 * DAY - SECOND)).toEqual([]);
  expect(await noticesAt(midnight - 30 * DAY)).toEqual(['paratransit_expiring']);
  expect(await noticesAt(midnight - SECOND)).toEqual(['paratransit_expiring']);
  const ride = { at: midnight + DAY, enhancedOptions: ['companion'] };
  const trip = await bookRide(rider, ride);

  server.clock.time = midnight;
  expect((await rider.get('/riders/me')).body.paratransitState).toBe('expired');
  expect(await rider.post('/requests', tripRequest(ride))).toMatchObject(refusal('not_eligible'));
  expect(await noticesAt(midnight)).toEqual(['paratransit_expiring', 'paratransit_expired']);
  expect(await reload(rider, trip)).toMatchObject({
    enhancedOptions: ['companion'],
    fareCents: 50,
  });
});

test('places are added, renamed and deleted, within their limits', async () => {
  const rider = await (await serverFor()).addRider();
  const add = (label) => rider.post('/places', { label, ...corner(1, 1) });
  const { body: place } = await add("Mom's; <i>");
  expect((await add("Mom's; <i>")).body).toEqual(place);
  expect((await add('x'.repeat(31))).status).toBe(400);
  await rider.patch(`/places/${place.id}`, { label: 'x'.repeat(30) });
  expect((await rider.get('/places')).body).toEqual([{ ...place, label: 'x'.repeat(30) }]);

  for (let count = 1; count < 50; count += 1) await add(`Place ${count}`);
  expect(await add('One more')).toMatchObject(refusal('place_limit'));
  expect((await rider.delete(`/places/${place.id}`)).status).toBe(204);
  expect((await add('One more')).status).toBe(201);
});
