import { expect, test } from './support/fixtures';

test.use({ service: { chargeLateCancellation: true } });

const MINUTE = 60_000;
const heading = (page, name) => page.getByRole('heading', { name, level: 1 });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const text = (page, words) => page.getByRole('main').getByText(words).first();

/** Only the tests move the vans. */
test.beforeEach(({ backend }) => backend.fleet({ paused: true }));

async function bookAhead(backend, minutesAway) {
  const rider = await backend.addRider();
  const trip = await rider.book({ requestedTime: (await backend.now()) + 65 * MINUTE });
  await backend.setClock(Date.parse(trip.pickupWindowStart) - minutesAway * MINUTE);
  return { rider, trip };
}

async function bookAndReport(backend, ...events) {
  const rider = await backend.addRider();
  const { id } = await rider.book();
  for (const event of events) await backend.tripEvent(id, event);
  return { rider, trip: await rider.get(`/trips/${id}`) };
}

test('Acceptance check 8: cancelling 30 minutes ahead cancels the trip and voids the hold', async ({
  page,
  app,
  backend,
}) => {
  const { rider, trip } = await bookAhead(backend, 30);
  await app.open(`/ride/${trip.id}`, { rider });
  await expect(text(page, /Cancel for free before .*\s+After that it costs \$1\.00/)).toBeVisible();
  await button(page, 'Cancel trip').click();
  await expect(page.getByRole('dialog')).toContainText('Canceling is free.');
  await button(page, 'Cancel for free').click();

  await expect(heading(page, 'Trip canceled')).toBeFocused();
  await expect(text(page, 'You were not charged.')).toBeVisible();
  expect(await rider.get(`/trips/${trip.id}`)).toMatchObject({ state: 'cancelled' });
  expect(await backend.payments()).toMatchObject([{ amountCents: 100, state: 'voided' }]);
});

test('a cancellation that turns late while its sheet is open is charged only once the rider agrees', async ({
  page,
  app,
  backend,
}) => {
  const { rider, trip } = await bookAhead(backend, 12);
  await app.open(`/ride/${trip.id}`, { rider });
  await button(page, 'Cancel trip').click();
  // Turning the phone lays the screen out afresh, and must leave the sheet as it was.
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('zone-map')).toHaveCSS('height', '256px');
  await backend.advance(150);
  await button(page, 'Cancel for free').click();
  await expect(page.getByRole('dialog')).toContainText('The cost of canceling has changed');
  expect(await backend.payments()).toMatchObject([{ state: 'authorised' }]);

  await button(page, 'Cancel and pay $1.00').click();
  await expect(text(page, 'You canceled this trip close to the pickup time.')).toBeVisible();
  await expect(text(page, 'You were charged $1.00 on Visa ending in 4242.')).toBeVisible();
  expect(await backend.payments()).toMatchObject([{ amountCents: 100, state: 'captured' }]);
});

test('Field case: a van that never comes makes no no-show and no charge', async ({
  page,
  app,
  backend,
}) => {
  const { rider, trip } = await bookAndReport(backend, 'assigned');
  await backend.setClock(Date.parse(trip.pickupWindowEnd) + 5 * MINUTE);
  await app.open(`/ride/${trip.id}`, { rider });
  await expect(text(page, /^Running late$/)).toBeVisible();
  await expect(text(page, 'Cancel for free until you board.')).toBeVisible();

  await backend.advance(25 * 60);
  await expect(text(page, 'No van could reach you')).toBeVisible();
  await expect(text(page, 'You were not charged.')).toBeVisible();
  expect(await backend.payments()).toMatchObject([{ state: 'voided' }]);
});

test('a rider who misses a waiting van is told so, and that the fare was charged', async ({
  page,
  app,
  backend,
}) => {
  const { rider, trip } = await bookAndReport(backend, 'assigned', 'arrived');
  const leaves = Date.parse(trip.pickupWindowEnd) + 5 * MINUTE;
  const clock = new Date(leaves).toLocaleTimeString('en-US', {
    timeZone: 'America/Chicago',
    timeStyle: 'short',
  });
  await app.open(`/ride/${trip.id}`, { rider });
  await expect(text(page, /^It waits for you until/)).toContainText(clock);

  await backend.setClock(leaves);
  await expect(heading(page, 'Pickup missed')).toBeVisible();
  await button(page, 'View receipt').click();
  await expect(heading(page, 'Receipt')).toBeVisible();
  await expect(text(page, 'You were charged $1.00')).toBeVisible();
});

test('Field case: minutes and distances are spoken in full, and the way follows the rider', async ({
  page,
  app,
  backend,
}) => {
  const { rider, trip } = await bookAhead(backend, 20);
  const { lat, lon } = trip.pickupStop;
  await backend.setClock(Date.parse(trip.etaPickup) - 10.95 * MINUTE);
  await app.open(`/ride/${trip.id}`, { rider, location: { lat: lat - 120 / 111_195, lon } });
  await expect(text(page, 'Pickup in about 11 minutes')).toBeAttached();
  await expect(text(page, 'The stop is 390 feet north of you, in a straight line.')).toBeAttached();

  await page.context().setGeolocation({ latitude: lat, longitude: lon });
  await expect(text(page, 'You are at the stop.')).toBeVisible();
  await expect(page.locator('#announcements')).not.toContainText(/at the stop|Pickup in about/);
});

test('a trip is rated by keyboard, once, and the rating can be skipped', async ({
  page,
  app,
  backend,
}) => {
  const { rider, trip } = await bookAndReport(backend, 'assigned', 'boarded', 'completed');
  await app.open(`/ride/${trip.id}`, { rider });
  await button(page, 'Rate trip').click();
  await button(page, 'Skip').click();
  await expect(page).toHaveURL(/\/home$/);

  await page.goto(`/ride/${trip.id}/receipt`);
  await button(page, 'Rate trip').click();
  await expect(heading(page, 'Rate trip')).toBeFocused();
  await expect(page.getByRole('radio')).toHaveCount(5);
  for (const key of ['Tab', 'ArrowRight', 'ArrowRight', 'Tab']) await page.keyboard.press(key);
  await expect(page.getByRole('radio', { name: '3 stars' })).toBeChecked();
  await page.keyboard.type('A little <b>late</b>');
  await button(page, 'Send rating').press('Enter');
  await expect(page).toHaveURL(/\/home$/);

  await page.goto(`/ride/${trip.id}/receipt`);
  await expect(text(page, 'You rated this trip 3 out of 5.')).toBeVisible();
  await expect(text(page, 'A little <b>late</b>')).toBeVisible();
  await expect(button(page, 'Rate trip')).toHaveCount(0);
});

test('My trips is not empty while it loads, pages through the past, and books a return', async ({
  page,
  app,
  backend,
  booking,
}) => {
  const rider = await backend.addRider();
  const ends = await rider.ends();
  for (let count = 0; count < 21; count += 1) {
    await rider.post(`/trips/${(await rider.book(ends)).id}/cancel`, {});
  }
  let answer;
  const loading = new Promise((resolve) => (answer = resolve));
  await page.route(/scope=past/, (route) => loading.then(() => route.continue()));
  await app.open('/my-trips', { rider });
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText(/No (past )?trips yet/)).toHaveCount(0);
  answer();

  const cards = page.getByRole('link', { name: /^Canceled/ });
  await expect(cards).toHaveCount(20);
  await button(page, 'Show older trips').click();
  await expect(cards.nth(20)).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'Book return').click();
  await expect(booking.from).toContainText(ends.to.name);
  await expect(booking.to).toContainText(ends.from.name);
});
