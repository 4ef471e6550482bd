import { test as base } from '@playwright/test';

import { createBackend } from './backend';
import { bookingPages } from './booking-pages';
import { startStandIn } from './stand-in';

export { expect } from '@playwright/test';

/** Lets a test open the app as a rider would find it on their own device. */
function appIn(page) {
  return {
    /**
     * `rider` is signed in, `settings` holds any of the settings store's keys (language, theme,
     * textScale, hideMaps), and `location` is a point that the browser may share.
     */
    async open(path, { rider, settings, location } = {}) {
      if (location) {
        await page.context().grantPermissions(['geolocation']);
        await page.context().setGeolocation({ latitude: location.lat, longitude: location.lon });
      }
      const session = rider && { token: rider.token, riderId: rider.id, hasProfile: true };
      // Any address of the same origin will do for writing its storage.
      await page.goto('/health');
      await page.evaluate(
        (stores) => {
          for (const [name, state] of Object.entries(stores)) {
            if (state) localStorage.setItem(name, JSON.stringify({ state, version: 0 }));
          }
        },
        { session, settings },
      );
      await page.goto(path);
    },
  };
}

/**
 * Each worker has one stand-in, which is emptied before every test. `test.use({ service })` at the
 * top of a file gives it another service: a file's path, or keys to change in the sample.
 */
export const test = base.extend({
  service: [undefined, { option: true, scope: 'worker' }],
  standIn: [
    async ({ service }, provide) => {
      const standIn = await startStandIn(service);
      await provide(standIn);
      await standIn.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  backend: [
    async ({ standIn }, provide) => {
      const backend = createBackend(standIn.url);
      await backend.reset();
      await provide(backend);
    },
    { auto: true },
  ],
  baseURL: ({ standIn }, provide) => provide(standIn.url),
  app: ({ page }, provide) => provide(appIn(page)),
  booking: ({ page, app, backend }, provide) => provide(bookingPages({ page, app, backend })),
});
