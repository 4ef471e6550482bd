// Takes the README's pictures from the web app, on the sample service.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, expect } from '@playwright/test';

import { appIn } from '../e2e/support/app';
import { createBackend } from '../e2e/support/backend';
import { bookingPages } from '../e2e/support/booking-pages';
import { LAUNCH_OPTIONS, PHONE } from '../e2e/support/browser';
import { startStandIn } from '../e2e/support/stand-in';
import { ensureBuilt } from './lib/build.mjs';
import { ROOT } from './lib/shell.mjs';

const FOLDER = join(ROOT, 'docs/screenshots');
/** A Tuesday, at ten in the morning in the sample town. */
const MORNING = '2027-03-09T10:00:00-06:00';

async function takePictures(browser, backend) {
  await backend.setClock(MORNING);
  const page = await browser.newPage({
    ...PHONE,
    baseURL: backend.url,
    reducedMotion: 'reduce',
  });
  const booking = bookingPages({ page });
  async function snap(name, colorScheme = 'light') {
    await page.emulateMedia({ colorScheme });
    await page.mouse.move(0, 0);
    // The map draws over several frames, and nothing in the page says when it has finished.
    await page.waitForTimeout(1000);
    await page.screenshot({ path: join(FOLDER, `${name}.png`) });
  }

  await page.goto('/');
  await expect(booking.button('Sign in')).toBeEnabled();
  await snap('welcome');

  const rider = await backend.addRider({ accessibilityNeeds: ['step_free'] });
  const stops = await rider.get('/stops');
  const stop = (name) => stops.find((one) => one.name === name);
  const { lat, lon } = stop('Public Library');
  const college = stop('Community College');
  await rider.post('/places', { label: 'Work', lat: college.lat, lon: college.lon });
  await appIn(page).open('/home', { rider, location: { lat: lat + 0.0012, lon: lon + 0.0016 } });
  await page.getByTestId('van-live').first().waitFor({ state: 'attached' });
  await snap('home');

  await booking.whereTo.click();
  await booking.pickStop(stop('Community Hospital'));
  await booking.findRides();
  await snap('offers');

  await booking.chooseFirstOffer();
  await snap('confirm');

  const tripId = await booking.book();
  await backend.advance(30);
  await page.reload();
  await page.getByTestId('van-live').waitFor();
  await snap('trip', 'dark');

  await expect(async () => {
    await backend.advance(15);
    expect((await rider.get(`/trips/${tripId}`)).arrivedAt).not.toBeNull();
  }).toPass({ intervals: [0], timeout: 60_000 });
  await page.goto(`/ride/${tripId}/van`);
  await expect(booking.heading('Find my van')).toBeVisible();
  await snap('find-van');
}

if (!process.env.RIDESHARE_WEB_DIR) await ensureBuilt();
mkdirSync(FOLDER, { recursive: true });
const standIn = await startStandIn();
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  await takePictures(browser, createBackend(standIn.url));
} finally {
  await browser.close();
  await standIn.stop();
}
