import { isInsideZone } from '@rideshare/rules';

import { expect, test } from './support/fixtures';

const [WEST, SOUTH, EAST, NORTH] = [-100.29, 38.72, -100.23, 38.758];
const TOOTH_HEIGHT = 0.000004;

/** A northern edge of 4,000 teeth, each under half a metre high, which an outline smooths away. */
const edge = Array.from({ length: 8001 }, (_, index) => [
  WEST + ((EAST - WEST) * index) / 8000,
  NORTH + (index % 2) * TOOTH_HEIGHT,
]);
const polygon = {
  type: 'Polygon',
  coordinates: [[[WEST, SOUTH], ...edge, [EAST, SOUTH], [WEST, SOUTH]]],
};

test.use({ service: { polygon } });

test('a large zone starts as an outline, and a trip is judged by its exact edge', async ({
  app,
  backend,
  booking,
  page,
}) => {
  const inTooth = { lon: edge[4001][0], lat: NORTH + TOOTH_HEIGHT / 2 };
  expect(isInsideZone(inTooth, (await backend.api.get('/zone?polygon=outline')).polygon)).toBe(
    false,
  );
  const rider = await backend.addRider();
  await rider.post('/places', { ...inTooth, label: 'On the edge' });

  const fetched = [];
  page.on('request', (request) => fetched.push(new URL(request.url()).href.split('/').at(-1)));
  await app.open('/home', { rider });
  await expect(page.locator('.map-zone')).toBeVisible();
  expect(fetched).toContain('zone?polygon=outline');
  expect(fetched).not.toContain('zone');

  await booking.button('Ride to On the edge').click();
  await booking.pickStop((await rider.ends()).from);
  await expect(booking.submit).toBeEnabled();
  expect(fetched).toContain('zone');

  // Without the exact edge, the question is left to the server.
  await page.route('**/zone', (route) => route.abort());
  await page.reload();
  await expect(booking.submit).toBeEnabled();
});
