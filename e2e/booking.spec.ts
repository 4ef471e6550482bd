import { expect, test } from './support/fixtures';

const ENHANCED = /Wheelchair-accessible vehicle|attendant|Extra boarding time|Door-side pickup/;

test('Acceptance check 2: each offer for 2 passengers shows $2.00', async ({
  backend,
  booking,
  page,
}) => {
  await booking.openRequest();
  await booking.button('More passengers').click();
  await booking.findRides();

  for (const offer of await booking.offers.all()) {
    await expect(offer).toContainText('$2.00');
    await expect(offer).toHaveAccessibleName(
      /^Choose ride \d of \d.* pickup between .* 2 dollars\.$/,
    );
  }
  await booking.chooseFirstOffer();
  await expect(booking.confirm).toHaveText('Book ride for $2.00');
  await booking.confirm.dblclick();
  await booking.bookedTripId();
  expect(await backend.payments()).toMatchObject([{ amountCents: 200, state: 'authorised' }]);

  await page.goBack();
  await expect(booking.heading('Hello, Sample')).toBeVisible();
  await expect(booking.text('Your next trip')).toBeVisible();
  await expect(booking.button('Finish your trip request')).toBeHidden();
});

test('Acceptance check 3: a destination outside the zone disables Submit', async ({
  booking,
  page,
}) => {
  await booking.openRequest();
  await booking.to.click();
  await booking.button('Choose on the map').click();
  const map = page.getByRole('dialog').getByTestId('zone-map');
  await expect(map.locator('.map-zone').first()).toBeVisible();
  await map.click({ position: { x: 30, y: 30 } });
  await booking.button('Use this place').click();

  await expect(page.getByRole('main').getByText(/^Outside the service area/)).toBeVisible();
  await expect(booking.submit).toBeDisabled();
  await expect(booking.submit).toHaveAccessibleDescription(/Change the start or the destination/);
});

test('Acceptance check 4: a date 8 days ahead is refused, with a way out', async ({
  backend,
  booking,
  page,
}) => {
  await backend.setClock('2027-01-13T18:00:00Z');
  await booking.openRequest();
  await booking.schedule('2027-01-21', '12:00');

  await expect(
    page.getByRole('main').getByText(/too far ahead.*Latest pickup: Wed, Jan 20/),
  ).toBeVisible();
  await expect(booking.submit).toBeDisabled();
  await booking.button(/^Schedule for Wed, Jan 20/).click();
  await expect(booking.submit).toBeEnabled();
});

test('Acceptance check 5: an offer chosen after 2 minutes leads back to the request', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const { rider, ends } = await booking.openRequest();
  await booking.button('More passengers').click();
  await booking.findRides();
  // Any answer would tell the app the time, and it would go back before the rider could choose.
  const held = [];
  await page.route('**', (route) => held.push(route));
  await backend.advance(120);
  await booking.offers.first().click();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await page.unrouteAll();

  await expect(booking.heading('Your trip')).toBeVisible();
  await expect(page.getByRole('main').getByText('Those offers expired')).toBeVisible();
  await expect(booking.from).toContainText(ends.from.name);
  await expect(booking.to).toContainText(ends.to.name);
  expect(await rider.get('/trips?scope=upcoming')).toEqual([]);
  await booking.findRides();
  await expect(booking.offers.first()).toContainText('$2.00');
});

test('Acceptance check 6: a general rider sees no enhanced options', async ({ booking, page }) => {
  await booking.openRequest({ accessibilityNeeds: ['wheelchair'] });

  await expect(booking.text(/We will arrange a wheelchair space/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expect(page.getByText(ENHANCED)).toHaveCount(0);
});

test('Acceptance check 7: an approved rider gets the accessible vehicle that they ask for', async ({
  booking,
  page,
}) => {
  const { rider, ends } = await booking.openRequest({ isApproved: true });
  const option = page.getByRole('checkbox', { name: 'Wheelchair-accessible vehicle' });
  await option.click();
  const path = `/trips/${await booking.finish()}`;

  await expect.poll(async () => (await rider.get(path)).vehicle?.wheelchairAccessible).toBe(true);
  expect((await rider.get(path)).enhancedOptions).toEqual(['wheelchair_vehicle']);

  await booking.button('Back').click();
  await booking.fillRequest(ends);
  await expect(option).toBeChecked();
});

test('Acceptance check 11: a declined card makes no trip, and another books the same offer', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const rider = await backend.addRider({ card: 'tok_declined' });
  const spare = await rider.post('/payment-methods', { token: 'tok_visa' });
  await app.open('/home', { rider });
  await booking.fillRequest(await rider.ends());
  await booking.findRides();
  await booking.chooseFirstOffer();
  await booking.confirm.click();

  await expect(page.getByRole('main').getByText(/Your card was declined/)).toBeVisible();
  await expect(booking.heading('Confirm your ride')).toBeVisible();
  expect(await rider.get('/trips?scope=upcoming')).toEqual([]);

  const spareCard = page.getByRole('radio', { name: spare.last4 });
  await expect(spareCard).toBeInViewport({ ratio: 1 });
  await spareCard.click();
  const trip = await rider.get(`/trips/${await booking.book()}`);
  expect(trip.card.last4).toBe(spare.last4);
});

test('presses that come faster than the screen is drawn each count, in order', async ({
  booking,
}) => {
  await booking.openRequest();
  const looksPressed = await booking.button('More passengers').evaluate(async (button) => {
    button.click();
    button.click();
    await Promise.resolve();
    return Number(button.ownerDocument.defaultView.getComputedStyle(button).opacity) < 1;
  });
  expect(looksPressed).toBe(true);
  await booking.findRides();
  await expect(booking.offers.first()).toContainText('$3.00');
});
