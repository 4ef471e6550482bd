import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.RIDESHARE_TEST_RESULTS ?? 'test-results',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    // A page's requests can be intercepted only while no worker stands before them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
});
