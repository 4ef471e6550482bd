import { expect, test } from '../support/fixtures';

test.beforeEach(({ backend }) => backend.fleet({ paused: true }));

/** The pickup as dispatch sees it, with its van. */
async function plannedPickup(backend, tripId) {
  const runs = await backend.dispatch.get('/dispatch/runs');
  return runs
    .flatMap(({ vehicle, stops }) => stops.map((stop) => ({ ...stop, vehicle })))
    .find((stop) => stop.tripId === tripId && stop.kind === 'pickup');
}

async function rideToTheEnd({ backend, booking }, tripId) {
  await backend.tripEvent(tripId, 'arrived');
  await expect(booking.heading('Your van is here')).toBeVisible();
  for (const event of ['boarded', 'completed']) await backend.tripEvent(tripId, event);
  await expect(booking.heading('Rate trip')).toBeVisible();
}

test('a wheelchair user without approval rides a van with a ramp, between step-free stops, at the flat fare', async ({
  page,
  backend,
  booking,
}) => {
  await booking.openRequest({ accessibilityNeeds: ['wheelchair'] });
  await expect(booking.text(/^We will arrange a wheelchair space.*step-free stops/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await booking.findRides();
  await expect(booking.offers.first()).toHaveAccessibleName(/step-free.*step-free.*has a ramp/i);
  await booking.chooseFirstOffer();
  const id = await booking.book();

  await backend.tripEvent(id, 'assigned');
  await expect(booking.text('Has a ramp').first()).toBeVisible();
  const pickup = await plannedPickup(backend, id);
  expect(pickup).toMatchObject({ accessibilityNeeds: ['wheelchair'], stop: { access: 'yes' } });
  expect(pickup.vehicle.wheelchairSpaces).toBeGreaterThan(0);

  await rideToTheEnd({ backend, booking }, id);
  await expect.poll(backend.payments).toMatchObject([{ amountCents: 100, state: 'captured' }]);
});

test('an approved rider is picked up at the door with an attendant, who rides free', async ({
  page,
  app,
  backend,
  booking,
}) => {
  const rider = await backend.addRider({ isApproved: true });
  const { from, to } = await rider.ends();
  const door = { lat: from.lat + 0.0007, lon: from.lon + 0.0007 };
  await app.open('/home', { rider, location: door });
  await expect(booking.button(from.name).first()).toBeVisible();
  await booking.whereTo.click();
  await booking.pickStop(to);
  for (const name of ['Personal care attendant', 'Door-side pickup']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(booking.text(/pickup at your door.*a seat for your attendant/)).toBeVisible();
  await booking.findRides();
  await booking.chooseFirstOffer();
  await expect(page.getByRole('main').getByText(/Your attendant rides free/)).toBeAttached();
  const id = await booking.book();

  await backend.tripEvent(id, 'assigned');
  await expect(booking.text('The van comes to you. No walk.').first()).toBeVisible();
  const pickup = await plannedPickup(backend, id);
  expect(pickup).toMatchObject({ passengers: 1, seats: 2 });
  expect(pickup.enhancedOptions.toSorted()).toEqual(['companion', 'door_side_pickup']);
  expect(pickup.stop.lat).toBeCloseTo(door.lat, 4);
  expect(pickup.stop.lon).toBeCloseTo(door.lon, 4);

  await rideToTheEnd({ backend, booking }, id);
  await expect.poll(backend.payments).toMatchObject([{ amountCents: 50, state: 'captured' }]);
});
