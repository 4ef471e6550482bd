import { test as base } from '@playwright/test';

import { appIn } from './app';
import { createBackend } from './backend';
import { bookingPages } from './booking-pages';
import { startStandIn } from './stand-in';

export { expect } from '@playwright/test';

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
