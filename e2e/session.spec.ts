import { expect, test } from './support/fixtures';
import { openSignIn, signIn } from './support/hosted-pages';

const title = (page) => page.getByRole('heading', { level: 1 });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const inTwoHours = async (backend) => (await backend.now()) + 2 * 3_600_000;

/** Every file that SQLite has written, as text. */
function readOfflineFiles(page) {
  return page.evaluate(async () => {
    const read = async (entry) => {
      if (entry.kind === 'file') return (await entry.getFile()).text();
      return (await Promise.all((await Array.fromAsync(entry.values())).map(read))).join('');
    };
    return read(await navigator.storage.getDirectory()).catch(String);
  });
}

const untilSaved = (page, text) =>
  expect.poll(async () => (await readOfflineFiles(page)).includes(text)).toBe(true);

/** The paths that the service worker has stored, once it has stored them all. */
function readStoredPaths(page) {
  return page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

test('Acceptance check 1: a new rider signs in, sets up a profile, and sees the zone and no trips', async ({
  app,
  page,
}) => {
  await app.open('/');
  await signIn(page, 'new@example.org');
  await expect(title(page)).toHaveText('Set up your profile');

  await button(page, 'Save and continue').click();
  await expect(page.getByLabel('First name')).toBeFocused();
  await expect(page.getByLabel('First name')).toHaveAccessibleDescription('Fill this in.');
  await page.getByLabel('First name').fill('Sample');
  await page.getByLabel('Mobile number').fill('(202) 555-0134');
  await page.getByRole('checkbox', { name: 'I cannot use steps' }).click();
  await page.getByLabel('Paratransit ID (optional)').fill('TEST-1');
  await button(page, 'Save and continue').click();

  await expect(page.locator('.map-zone')).toBeVisible();
  await page.getByRole('tab', { name: 'My trips' }).click();
  await expect(page.getByText('No trips yet – book your first ride.')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, 'Paratransit status')).toHaveAccessibleDescription('Pending');
});

test('a sign-in that is closed or fails can be tried again, and an ended session leads back to it', async ({
  app,
  backend,
  page,
}) => {
  const rider = await backend.addRider();
  const retryMessage = page.getByRole('main').getByText('Sign-in did not finish. Try again.');
  await app.open('/');
  await (await openSignIn(page)).close();
  await expect(retryMessage).toBeVisible();

  await backend.fault({ method: 'POST', path: '/auth/session', status: 500 });
  await signIn(page, rider.email);
  await expect(retryMessage).toBeVisible();
  await signIn(page, rider.email);
  await expect(page).toHaveURL('/home');

  await rider.delete('/riders/me');
  await expect(page.getByRole('main').getByText('You were signed out.')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('Acceptance check 10: offline, the trip shows under the Offline banner with Cancel off, after a restart too', async ({
    app,
    backend,
    page,
  }) => {
    const rider = await backend.addRider();
    const trip = await rider.book({ requestedTime: await inTwoHours(backend) });
    await app.open('/my-trips', { rider });
    await untilSaved(page, trip.id);
    await untilSaved(page, 'serviceHours');
    const stored = await readStoredPaths(page);
    expect(stored.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/index.html']);
    await page.context().setOffline(true);
    await expect(page.getByTestId('offline-banner')).toBeVisible();

    await page.reload();
    await expect(page.getByTestId('offline-banner')).toBeVisible();
    await page.getByRole('link', { name: trip.dropoffStop.name }).click();
    await expect(button(page, 'Cancel trip')).toBeDisabled();
    expect(await page.locator('#announcements').textContent()).not.toContain('did not load');

    await page.context().setOffline(false);
    await expect(button(page, 'Cancel trip')).toBeEnabled();
    await expect(page.getByTestId('offline-banner')).toHaveCount(0);

    // With a connection the page is the server's, which is how a new release arrives.
    await page
      .context()
      .route('/', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Newer</h1>' }));
    await page.goto('/');
    await expect(title(page)).toHaveText('Newer');
  });
});

test('Field case: a cancellation tried offline is not sent on reconnecting', async ({
  app,
  backend,
  page,
}) => {
  const rider = await backend.addRider();
  const trip = await rider.book({ requestedTime: await inTwoHours(backend) });
  await app.open(`/ride/${trip.id}`, { rider });
  await button(page, 'Cancel trip').click();
  // The connection drops with the cancellation. Any sooner, and the app could disable it first.
  let isDown = false;
  await page.route('**/*', (route) => {
    isDown ||= route.request().url().endsWith('/cancel');
    return isDown ? route.abort() : route.continue();
  });
  await button(page, 'Cancel for free').click();
  await expect(button(page, 'Cancel for free')).toBeDisabled();
  // Said inside the sheet, since a screen reader may ignore the page behind it.
  await expect(page.getByRole('dialog').locator('[aria-live]')).toContainText('no connection');

  const methods = new Set();
  page.on('request', (request) => methods.add(request.method()));
  const caughtUp = page.waitForResponse(`**/trips/${trip.id}`);
  await page.unrouteAll();
  await caughtUp;
  await expect(button(page, 'Cancel for free')).toBeEnabled();
  expect([...methods]).toEqual(['GET']);
  expect((await rider.get(`/trips/${trip.id}`)).state).toBe('booked');
});

test('a second tab works without the offline copy, and signing out there clears both', async ({
  app,
  backend,
  page,
}) => {
  const rider = await backend.addRider();
  const trip = await rider.book({ requestedTime: await inTwoHours(backend) });
  await app.open('/my-trips', { rider });
  await untilSaved(page, trip.id);

  const second = await page.context().newPage();
  await second.goto('/my-trips');
  await expect(second.getByRole('link', { name: trip.dropoffStop.name })).toBeVisible();
  await second.getByRole('tab', { name: 'Settings' }).click();
  await button(second, 'Sign out').click();
  await button(second.getByRole('dialog'), 'Sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();

  const traces = new RegExp([rider.token, rider.id, rider.email, trip.id].join('|'));
  await expect.poll(async () => traces.test(await readOfflineFiles(page))).toBe(false);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(traces);
});
