import { expect, test } from './support/fixtures';

const vans = (page) => page.getByRole('img', { name: /van, plate/ });

test.beforeEach(({ backend }) => backend.fleet({ paused: true }));

async function openTrip({ app, backend }, options) {
  const rider = await backend.addRider();
  const { id } = await rider.book();
  await backend.tripEvent(id, 'assigned');
  await app.open(`/ride/${id}`, { rider, ...options });
  return rider.get(`/trips/${id}`);
}

test('Acceptance check 9: a van that is silent for 70 seconds is greyed out and "last seen"', async ({
  page,
  app,
  backend,
}) => {
  const trip = await openTrip({ app, backend });
  await expect(page.getByTestId('van-live')).toHaveCSS('border-color', 'rgb(248, 184, 27)');
  await backend.fleet({ silence: trip.vehicleId });
  await backend.advance(70);
  await expect(page.getByTestId('van-stale')).toHaveCSS('border-color', 'rgb(107, 114, 128)');
  await expect(vans(page)).toHaveText('last seen 1 min ago');

  await backend.fleet({ silence: null });
  await expect(page.getByTestId('van-live')).toBeVisible();
});

test('Field case: an old position is spoken as "last seen", on the marker and in the list', async ({
  page,
  app,
  backend,
}) => {
  await backend.fleet({ silence: 'van-1' });
  await backend.advance(70);
  await app.open('/nearby', { rider: await backend.addRider() });
  await page.getByRole('tab', { name: 'Vans' }).click();
  await expect(page.getByRole('img', { name: /last seen/ })).toHaveAccessibleName(
    /plate R D E, 2 1 4\. last seen 1 minute ago$/,
  );
  await expect(
    page.getByText(/plate R D E, 2 1 4, [\d.]+ (feet|miles?) \w+, last seen 1 minute ago/),
  ).toBeAttached();
});

for (const cause of ['hidden', 'unable to load']) {
  test(`Field case: with the map ${cause}, a trip is followed to its end`, async ({
    page,
    app,
    backend,
  }) => {
    const hideMaps = cause === 'hidden';
    if (!hideMaps) await page.route(/leaflet-surface.*\.js/, (route) => route.abort());
    const trip = await openTrip({ app, backend }, { settings: { hideMaps } });
    await expect(page.getByText(/(feet|miles?) from your stop/)).toBeAttached();
    await expect(page.getByTestId('zone-map')).toHaveCount(0);

    const headings = {
      arrived: 'Your van is here',
      boarded: 'You are on board',
      completed: 'Rate trip',
    };
    for (const [event, name] of Object.entries(headings)) {
      await backend.tripEvent(trip.id, event);
      await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    }
  });
}

test('without the socket, positions are polled while a map shows, and not once it is hidden', async ({
  page,
  app,
  backend,
}) => {
  let polls = 0;
  page.on('request', (request) => request.url().endsWith('/vehicles') && (polls += 1));
  await backend.sockets({ down: true });
  await backend.fleet({ silence: 'van-1' });
  await page.clock.install();
  await app.open('/nearby', { rider: await backend.addRider() });
  const van = page.getByRole('img', { name: /R D E, 2 1 4/ });
  const before = await van.boundingBox();

  await backend.dispatch.post('/dispatch/positions', [
    { vehicleId: 'van-1', lat: 38.73, lon: -100.28, heading: 0 },
  ]);
  await page.clock.fastForward(5000);
  await expect.poll(() => van.boundingBox()).not.toEqual(before);

  await page.getByRole('button', { name: 'Help' }).click();
  await expect(page.getByRole('heading', { name: 'Help', level: 1 })).toBeFocused();
  polls = 0;
  await page.clock.fastForward(30_000);
  await page.evaluate(() => fetch('/health'));
  expect(polls).toBe(0);
});

test('the map takes four tab stops, lets the keyboard leave, and has a button for each gesture', async ({
  page,
  app,
  backend,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/nearby', { rider: await backend.addRider() });
  await expect(vans(page)).toHaveCount(6);
  const spread = async () => {
    const [first, last] = [
      await vans(page).first().boundingBox(),
      await vans(page).last().boundingBox(),
    ];
    return Math.hypot(first.x - last.x, first.y - last.y);
  };
  const framed = await spread();

  await page.getByRole('group', { name: /^Map view/ }).focus();
  for (const name of ['Recenter the map', 'Zoom in', 'Zoom out']) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name })).toBeFocused();
  }
  await page.keyboard.press('Tab');
  await expect(page.getByTestId('zone-map').locator(':focus')).toHaveCount(0);

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(async () => (await spread()) / framed).toBeCloseTo(2, 0);
  await page.getByRole('button', { name: 'Recenter the map' }).click();
  await expect.poll(async () => (await spread()) / framed).toBeCloseTo(1, 1);
});

test('the map credits the source of its streets', async ({ page, app, backend }) => {
  await page.route('**/streets', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { attribution: '© <b>Sample</b> mappers', lines: [] },
    }),
  );
  await app.open('/nearby', { rider: await backend.addRider() });
  await expect(page.getByTestId('zone-map').getByText('© <b>Sample</b> mappers')).toBeVisible();
});
