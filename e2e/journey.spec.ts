import { join } from 'node:path';

import { metresBetween } from '@rideshare/rules';

import { expect, test } from './support/fixtures';
import { addCard, signIn } from './support/hosted-pages';

const DATA = process.env.RIDESHARE_DATA;

/** Every host that the pages turn to, and every attempt that their security policy stops. */
function watchHosts(page) {
  const hosts = new Set();
  const note = (url) => /^(http|ws)/.test(url) && hosts.add(new URL(url).host);
  page.context().on('request', (request) => note(request.url()));
  page.on('websocket', (socket) => note(socket.url()));
  page.context().on('console', (message) => {
    if (/Content Security Policy/.test(message.text())) hosts.add(message.text());
  });
  return hosts;
}

/** A new rider's first ride. The test only moves the clock: the simulated fleet does the driving. */
async function rideOnce({ page, app, backend, booking }, { from, to }) {
  const { button, heading, text } = booking;
  const hosts = watchHosts(page);

  await test.step('sign in and set up a profile', async () => {
    await app.open('/');
    await signIn(page, 'new@example.org');
    await page.getByLabel('First name').fill('Sample');
    await page.getByLabel('Mobile number').fill('(202) 555-0134');
    await button('Save and continue').click();
    await expect(heading('Hello, Sample')).toBeVisible();
    await expect(page.locator('.map-zone').first()).toBeVisible();
  });

  const tripId = await test.step('add a card and book for two', async () => {
    await booking.fillRequest({ from: { name: from }, to: { name: to } });
    await button('More passengers').click();
    await booking.submit.click();
    await addCard(page);
    await booking.chooseFirstOffer();
    await expect(booking.confirm).toHaveText('Book ride for $2.00');
    return booking.book();
  });
  expect(await backend.payments()).toMatchObject([{ amountCents: 200, state: 'authorised' }]);

  // A second session of the same rider, to read what the server has stored.
  const rider = await backend.addRider({ email: 'new@example.org', card: null });
  const readTrip = () => rider.get(`/trips/${tripId}`);
  /** In steps that are shorter than a van's wait at a stop, so that no state is passed over. */
  async function driveUntil(isReached) {
    for (let step = 0; step < 120; step += 1) {
      const trip = await readTrip();
      if (isReached(trip)) return trip;
      await backend.advance(20);
    }
    throw new Error(`The trip is still ${(await readTrip()).state} after 40 minutes`);
  }

  await test.step('watch the van come', async () => {
    const { vehicle, pickupStop } = await driveUntil((trip) => trip.vehicle);
    await expect(text(vehicle.plate)).toBeVisible();
    await expect(page.getByRole('img', { name: /van, plate/ })).toBeVisible();
    const distance = text(/\b(ft|mi) from your stop$/);
    const atFirst = await distance.innerText();

    const halfway = metresBetween(vehicle, pickupStop) / 2;
    await driveUntil(
      (trip) => trip.state === 'arriving' && metresBetween(trip.vehicle, pickupStop) < halfway,
    );
    await expect(heading('Your van is almost there')).toBeVisible();
    await expect(distance).not.toHaveText(atFirst);

    await driveUntil((trip) => trip.arrivedAt);
    await expect(heading('Your van is here')).toBeVisible();
  });

  await test.step('ride and rate', async () => {
    await driveUntil((trip) => trip.state === 'onboard');
    await expect(heading('You are on board')).toBeVisible();
    await expect(button('Cancel trip')).toHaveCount(0);

    await driveUntil((trip) => trip.state === 'completed');
    await expect(heading('Rate trip')).toBeVisible();
    await page.getByRole('radio', { name: '5 stars' }).click();
    await page.getByLabel('Comment (optional)').fill('Right on time');
    await button('Send rating').click();
    await expect(heading('Hello, Sample')).toBeVisible();
  });

  await page.getByRole('tab', { name: 'My trips' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await page.getByRole('link', { name: /^Completed/ }).click();
  await expect(text('You were charged $2.00 on Visa ending in 4242.').first()).toBeVisible();
  expect(await readTrip()).toMatchObject({
    origin: { label: from },
    destination: { label: to },
    rating: 5,
    comment: 'Right on time',
  });
  expect(await backend.payments()).toMatchObject([{ amountCents: 200, state: 'captured' }]);
  expect([...hosts]).toEqual([new URL(backend.url).host]);
}

test('a new rider books, rides, pays once and rates, on the sample service', ({
  page,
  app,
  backend,
  booking,
}) =>
  rideOnce(
    { page, app, backend, booking },
    { from: 'Community College', to: 'Community Hospital' },
  ));

const onCobb = test.extend({
  service: [DATA && join(DATA, 'cobb/service.json'), { scope: 'worker' }],
});

onCobb.describe(() => {
  onCobb.skip(!DATA, 'RIDESHARE_DATA does not name a folder of real feeds');

  onCobb(
    'a new rider books, rides, pays once and rates, in Cobb County',
    ({ page, app, backend, booking }) =>
      rideOnce(
        { page, app, backend, booking },
        { from: 'Buckhorn Court & Hillside Drive', to: 'Cobb Street & Forest Hill Road' },
      ),
  );
});
