import { expect, test } from './support/fixtures';
import { reportNetworkChange } from './support/network';

const TRANSIT_CENTER = { lat: 38.74072, lon: -100.26138 };
const WORK = { label: 'Work', lat: 38.7466, lon: -100.24786 };

const announcements = (page) => page.locator('#announcements');

test('Field case: with maps hidden and no location, booking completes and speaks the new total', async ({
  booking,
  page,
}) => {
  await booking.openRequest({}, { hideMaps: true });
  await booking.button('More passengers').click();
  await expect(announcements(page)).toContainText(
    '2 passengers at 1 dollar each. Total: 2 dollars.',
  );
  await expect(page.getByTestId('zone-map')).toHaveCount(0);
  await booking.finish();
});

test('Field case: the whole pickup window shows at 200% text, 320 wide, in Spanish', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const rider = await backend.addRider();
  await rider.post('/places', WORK);
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open('/home', {
    rider,
    location: TRANSIT_CENTER,
    settings: { language: 'es', textScale: 2 },
  });
  await booking.button('Viajar a Work').click();
  // Home has the same switch.
  await expect(booking.heading('Su viaje')).toBeVisible();
  await page.getByRole('radio', { name: 'Programar' }).click();
  await booking.button('Buscar viajes').click();

  const window = page.getByTestId('pickup-window').first();
  await window.scrollIntoViewIfNeeded();
  await expect(window).toHaveText(/\d:\d\d.*–.*\d:\d\d/);
  await expect(window).toBeInViewport({ ratio: 0.99 });
  expect(await window.evaluate((node) => node.scrollWidth <= node.clientWidth)).toBe(true);
});

test.describe('on a device in another timezone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('Field case: a time that daylight saving skips is refused', async ({
    backend,
    booking,
    page,
  }) => {
    await backend.setClock('2027-03-12T18:00:00Z');
    const { rider } = await booking.openRequest();
    await booking.schedule('2027-03-14', '02:30');
    await expect(page.getByRole('main').getByText(/That time does not exist/)).toBeVisible();
    await expect(booking.submit).toBeDisabled();

    await booking.button('See available times').click();
    await expect(page.getByRole('radio', { name: /^2:\d\d\sAM/ })).toHaveCount(0);
    await page.getByRole('radio', { name: /^3:30\sAM/ }).click();
    await booking.button(/^Use Sun, Mar 14, 3:30\sAM\sCDT/).click();
    const trip = await rider.get(`/trips/${await booking.finish()}`);
    const minutesOff =
      (Date.parse(trip.pickupWindowStart) - Date.parse('2027-03-14T08:30Z')) / 60_000;
    expect(Math.abs(minutesOff)).toBeLessThanOrEqual(10);
  });
});

test('Field case: a fresh offer has 90 s on a phone whose clock is 4 minutes fast', async ({
  backend,
  booking,
  page,
}) => {
  await page.clock.install({ time: (await backend.now()) + 4 * 60_000 });
  await booking.openRequest();
  await booking.findRides();
  await expect(page.getByRole('timer')).toContainText(/(90|[78]\d) s left to book/);
});

test('Field case: a lost answer to a booking ends in one trip and one hold, across a restart', async ({
  backend,
  booking,
  page,
}) => {
  const { rider, ends } = await booking.openRequest();
  await booking.findRides();
  await booking.chooseFirstOffer();
  await backend.fault({ method: 'POST', path: '/trips', dropResponse: true, times: 1000 });
  await booking.confirm.click();
  const checking = page.getByRole('main').getByText('Checking your booking');
  await expect(checking).toBeVisible();

  await page.goto('/home');
  await expect(checking).toBeVisible();
  await booking.fillRequest({ from: ends.to, to: ends.from });
  await expect(booking.submit).toBeDisabled();
  await backend.clearFaults();
  const id = await booking.bookedTripId();
  expect(await rider.get('/trips?scope=upcoming')).toMatchObject([{ id }]);
  expect(await backend.payments()).toMatchObject([{ state: 'authorised' }]);

  // The request that was begun meanwhile is still there.
  await booking.button('Back').click();
  await expect(booking.button('Finish your trip request')).toContainText(ends.from.name);
});

test('a saved place takes 4 presses, a nearby stop 4, and a repeat 3', async ({
  app,
  backend,
  booking,
}) => {
  const rider = await backend.addRider();
  await rider.post('/places', WORK);
  await app.open('/home', { rider, location: TRANSIT_CENTER });
  await expect(booking.button(/Go here$/).first()).toBeVisible();

  const count = async (start, finish) => {
    booking.presses = 0;
    await booking.press(start);
    await rider.post(`/trips/${await finish()}/cancel`, {});
    await booking.button('Back').click();
    await expect(booking.text('Your next trip')).toBeHidden();
    return booking.presses;
  };
  const chooseAndBook = () => booking.chooseFirstOffer().then(booking.book);

  expect(await count(booking.button('Ride to Work'), booking.finish)).toBe(4);
  expect(await count(booking.button(/Go here$/).first(), booking.finish)).toBe(4);
  expect(await count(booking.button(/^Book again: .* to Work/), chooseAndBook)).toBe(3);
});

test('a saved place takes 5 presses with location denied, and a swipe chooses an offer', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const rider = await backend.addRider();
  await rider.post('/places', WORK);
  await rider.post('/places', { label: 'Apartment', ...TRANSIT_CENTER });
  await app.open('/home', { rider });
  await booking.press(booking.button('Ride to Work'));
  await expect(booking.heading('Where from?')).toBeVisible();
  await booking.press(booking.button('Apartment'));
  await booking.findRides();

  const box = await booking.offers.first().boundingBox();
  await page.mouse.move(box.x + 250, box.y + 100);
  await page.mouse.down();
  await page.mouse.move(box.x + 60, box.y + 100, { steps: 8 });
  await expect
    .poll(async () => (await booking.offers.first().boundingBox()).x)
    .toBeLessThan(box.x - 90);
  await page.mouse.up();
  await expect(booking.heading('Confirm your ride')).toBeVisible();
  await booking.book();
  expect(booking.presses + 1).toBe(5);
});

test('a slow rider refreshes the offers ten times, is warned once for each, and books', async ({
  backend,
  booking,
  page,
}) => {
  await booking.openRequest({}, { hideMaps: true });
  await booking.findRides();
  const timer = page.getByRole('timer');
  const warnings = announcements(page).getByText(/Less than 30 seconds/);

  for (let round = 1; round <= 10; round += 1) {
    if (round === 6) await booking.chooseFirstOffer();
    await page.evaluate(() => document.getElementById('announcements').replaceChildren());
    await backend.advance(59);
    await expect(async () => {
      // Moving the device's clock too would count the minute twice if an answer came first.
      await reportNetworkChange(page);
      await expect(warnings).toHaveCount(1, { timeout: 3000 });
    }).toPass({ timeout: 15_000 });
    await booking.refresh.click();
    await expect(timer).toContainText(/[6-9]\d s left/);
  }
  await expect(
    page.getByRole('main').getByText(/Offer refreshed. Your pickup is between/),
  ).toBeVisible();
  await booking.book();
});
