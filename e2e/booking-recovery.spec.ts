import { expect, test } from './support/fixtures';
import { reportNetworkChange } from './support/network';

const shown = (page, text) => page.getByRole('main').getByText(text);

async function addCardThrough(page, button) {
  const [cardPage] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  return () => cardPage.locator('button[value=tok_visa]').click();
}

test('the draft survives a restart, a 401 and adding a card', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const rider = await backend.addRider({ card: null });
  const { from, to } = await rider.ends();
  await app.open('/home', { rider });
  await booking.fillRequest({ from, to });
  await booking.button('More passengers').click();
  await booking.button('Swap start and destination').click();

  await rider.delete('/auth/session');
  await page.reload();
  await expect(booking.button(/^Sign in/)).toBeVisible();
  const again = await backend.addRider({ email: rider.email, card: null });
  await app.open('/home', { rider: again });
  await booking.button('Finish your trip request').click();
  await booking.submit.click();

  const saveCard = await addCardThrough(page, booking.button('Add a card'));
  await saveCard();
  await booking.chooseFirstOffer();
  expect(await again.get(`/trips/${await booking.book()}`)).toMatchObject({
    passengers: 2,
    origin: { label: to.name },
    destination: { label: from.name },
  });
});

test('a card that takes longer to type than the offer lasts still ends in a booking', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const rider = await backend.addRider({ card: null });
  await app.open('/home', { rider });
  await booking.fillRequest(await rider.ends());
  await booking.submit.click();
  await booking.button('See rides first').click();
  await booking.chooseFirstOffer();

  const saveCard = await addCardThrough(page, booking.button('Add a card'));
  await backend.advance(120);
  await saveCard();
  await expect(shown(page, /Offer refreshed/)).toBeVisible();
  await booking.book();
});

test('no offer, an offer that has gone, and being offline each say what to do', async ({
  app,
  backend,
  booking,
  context,
  page,
}) => {
  const rider = await backend.addRider();
  await app.open('/home', { rider });
  await booking.fillRequest(await rider.ends());
  await backend.fault({ method: 'POST', path: '/requests', status: 409, code: 'no_vehicle' });
  await booking.submit.click();
  await expect(booking.heading('No ride found')).toBeVisible();
  await expect(shown(page, /No van is free/)).toBeVisible();
  await expect(booking.button('Call (202) 555-0100')).toBeVisible();

  await booking.button('Try again').click();
  await booking.chooseFirstOffer();
  await backend.fault({
    method: 'POST',
    path: '/trips',
    status: 409,
    code: 'proposal_unavailable',
  });
  await booking.confirm.click();
  await expect(shown(page, /no longer available/)).toBeVisible();
  await booking.button('See new offers').click();
  await booking.chooseFirstOffer();

  await context.setOffline(true);
  await expect(booking.confirm).toBeDisabled();
  await expect(booking.confirm).toHaveAccessibleDescription(/need a connection/);
  await context.setOffline(false);
  await expect(booking.confirm).toBeEnabled();
  expect(await rider.get('/trips?scope=upcoming')).toEqual([]);
});

test('a connection that drops while the server is being checked is noticed', async ({
  booking,
  context,
  page,
}) => {
  await booking.openRequest({}, { hideMaps: true });
  await booking.findRides();
  await page.route(
    '**/health',
    async (route) => {
      const response = await route.fetch();
      await context.setOffline(true);
      await page.waitForFunction(() => !navigator.onLine);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await reportNetworkChange(page);
  await expect(booking.refresh).toBeDisabled();
});

test('options that the rider may no longer use are dropped, not sent', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const rider = await backend.addRider({ isApproved: true });
  await app.open('/home', { rider });
  await booking.fillRequest(await rider.ends());
  await page.getByRole('checkbox', { name: 'Personal care attendant' }).click();
  await expect(page.locator('#announcements')).toContainText(
    'attendant rides free. Total: 50 cents',
  );

  await backend.dispatch.put(`/dispatch/paratransit/${rider.id}`, { state: 'rejected' });
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  const trip = await rider.get(`/trips/${await booking.finish()}`);
  expect(trip).toMatchObject({ enhancedOptions: [], fareCents: 100 });
});
