import { expect, test } from './support/fixtures';
import { addCard } from './support/hosted-pages';

const title = (page) => page.getByRole('heading', { level: 1 });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByRole('main').getByText(text);

async function riderWithTrip(backend, profile) {
  await backend.fleet({ paused: true });
  const rider = await backend.addRider(profile);
  return { rider, trip: await rider.book({ requestedTime: (await backend.now()) + 7_200_000 }) };
}

/** Opens the app, and waits until it has read which notices are old news. */
async function openListening(app, page, path, options) {
  const caughtUp = page.waitForResponse('**/notifications');
  await app.open(path, options);
  await caughtUp;
}

/** Everything said from now on. The page itself clears each line after a while. */
async function listen(page) {
  await page.evaluate(() => {
    window.said = [];
    new MutationObserver((changes) => {
      for (const { addedNodes } of changes)
        window.said.push(...[...addedNodes].map((line) => line.textContent));
    }).observe(document.querySelector('#announcements'), { childList: true });
  });
  return async (start) =>
    (await page.evaluate(() => window.said)).filter((words) => words.startsWith(start));
}

test('Field case: a phone number is stored the same however it is typed', async ({
  app,
  backend,
  page,
}) => {
  const rider = await backend.addRider({ phone: '+12025550199' });
  await app.open('/settings', { rider });
  for (const typed of ['202.555.0134', '+1 202 555 0134', '(202) 555-0134']) {
    await button(page, 'Profile').click();
    await page.getByLabel('Mobile number').fill(typed);
    await button(page, 'Save').click();
    await expect(title(page)).toHaveText('Settings');
    expect((await rider.get('/riders/me')).phone).toBe('+12025550134');
  }
});

test('a card is added in a popup, and going back without one changes nothing', async ({
  app,
  backend,
  page,
}) => {
  const rider = await backend.addRider({ card: null });
  await app.open('/cards', { rider });
  for (const choice of ['Go back without a card', 'Save working card']) {
    await expect(shown(page, 'No cards yet')).toBeVisible();
    await addCard(page, choice);
  }
  await expect(shown(page, 'Visa ending in 4242 added.')).toBeVisible();
  expect(await rider.get('/payment-methods')).toMatchObject([{ isDefault: true }]);
});

test('a place is found, named and saved by keyboard, as plain text', async ({
  app,
  backend,
  page,
}) => {
  await app.open('/saved-places', { rider: await backend.addRider() });
  await button(page, 'Add a place').press('Enter');
  await page.getByRole('searchbox').fill('public library');
  const result = page.getByRole('button', { name: /^Public Library/ });
  await expect(result).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(result).toBeFocused();
  await page.keyboard.press('Enter');
  await page.getByLabel('Name', { exact: true }).fill('<b>{{stop}}</b> $t(a)');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Rename <b>{{stop}}</b> $t(a)')).toBeVisible();
  await expect(shown(page, 'Near Public Library')).toBeVisible();

  // The button that the sheet would give the focus back to goes with the place.
  await button(page, 'Delete <b>{{stop}}</b> $t(a)').press('Enter');
  await button(page, 'Delete place').press('Enter');
  await expect(shown(page, 'No saved places yet')).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
});

test('Acceptance check 12: deleting the account is blocked, with the reason, until the trip has ended', async ({
  app,
  backend,
  page,
}) => {
  const { rider, trip } = await riderWithTrip(backend);
  await app.open('/delete-account', { rider });
  await expect(shown(page, 'You have a trip that has not ended.')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();

  await page.getByRole('link', { name: trip.dropoffStop.name }).click();
  await button(page, 'Cancel trip').click();
  await button(page, 'Cancel for free').click();
  await expect(title(page)).toHaveText('Trip canceled');
  await page.goBack();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account was deleted.')).toBeVisible();
  await expect(rider.get('/riders/me')).rejects.toThrow('401');
});

test('Field case: each change of a trip is announced exactly once, on any screen', async ({
  app,
  backend,
  page,
}) => {
  const rider = await backend.addRider();
  await openListening(app, page, '/settings', { rider });
  const said = await listen(page);
  await backend.fleet({ paused: true });
  const trip = await rider.book();

  await backend.tripEvent(trip.id, 'assigned');
  const { vehicleId } = await rider.get(`/trips/${trip.id}`);
  const { lat, lon } = trip.pickupStop;
  await backend.dispatch.post('/dispatch/positions', [{ vehicleId, lat, lon, heading: 0 }]);
  await backend.advance(5);
  await expect(page.getByTestId('notice-banner')).toContainText('Your van is almost there');
  await backend.tripEvent(trip.id, 'arrived');
  await expect(page.getByTestId('notice-banner')).toContainText(/Plate: RDE \d+\. It waits until/);
  await backend.tripEvent(trip.id, 'boarded');
  await expect(page.getByTestId('notice-banner')).toHaveCount(0);

  for (const start of ['You are on board', 'Your van is here', 'Your van is almost there']) {
    await expect.poll(() => said(start)).toHaveLength(1);
  }
});

test('Field case: a trip that dispatch cancels while the socket is down shows as canceled on reconnecting', async ({
  app,
  backend,
  page,
}) => {
  const { rider, trip } = await riderWithTrip(backend);
  await openListening(app, page, '/my-trips', { rider });
  await expect(page.getByRole('link', { name: trip.dropoffStop.name })).toBeVisible();
  await backend.sockets({ down: true });
  await backend.tripEvent(trip.id, 'cancelled');
  await backend.sockets({ down: false });

  await expect(page.getByRole('link', { name: trip.dropoffStop.name })).toHaveCount(0);
  await page.getByRole('button', { name: /^We had to cancel your ride/ }).click();
  await expect(title(page)).toHaveText('Trip canceled');
});
