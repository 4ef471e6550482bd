import { brotliCompressSync, constants } from 'node:zlib';

import { expectNoAxeViolations, expectSoundLayout } from './support/audit';
import { expect, test } from './support/fixtures';

const title = (page) => page.getByRole('heading', { level: 1 });
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('Welcome describes the service, and keeps a change of language', async ({ app, page }) => {
  await app.open('/cards');
  await expect(title(page)).toHaveText('Public transit that comes when you ask');
  await expect(page.getByText('$1.00 per person')).toBeVisible();
  await expect(page.getByText('Sample service')).toBeVisible();

  await button(page, 'Español').click();
  await expect(button(page, 'Iniciar sesión')).toBeVisible();
  await page.reload();
  await expect(button(page, 'English')).toHaveAttribute('lang', 'en');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  await button(page, 'Términos de uso').click();
  await expect(title(page)).toBeFocused();
  await expect(page).toHaveTitle('Términos de uso – On Demand Rideshare');
});

test('Welcome works within 700 KB of compressed script', async ({ app, page }) => {
  const scripts = [];
  page.on(
    'response',
    (response) => /\.(js|wasm)$/.test(response.url()) && scripts.push(response.body()),
  );
  await app.open('/');
  await expect(button(page, 'Sign in')).toBeEnabled();
  await expect(page.getByText('Sample service')).toBeVisible();
  // The build compresses at the highest quality, which is smaller but takes many seconds.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 5 };
  const sizes = (await Promise.all(scripts)).map(
    (script) => brotliCompressSync(script, { params }).length,
  );
  expect(sizes.length).toBeGreaterThan(0);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(700_000);
});

test('Help retries when the service does not answer, then gives its phone', async ({
  app,
  backend,
  page,
}) => {
  await backend.fault({ method: 'GET', path: '/zone', status: 500, times: 50 });
  await app.open('/help');
  await expect(page.getByText('This did not load', { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);
  await backend.clearFaults();
  await button(page, 'Try again').click();
  await expect(page.getByRole('button', { name: /^Call \(\d{3}\)/ })).toBeVisible();
});

test('an unknown address leads a rider back to Home', async ({ app, backend, page }) => {
  await app.open('/nowhere', { rider: await backend.addRider() });
  await expect(title(page)).toHaveText('Page not found');
  await button(page, 'Back to the app').click();
  await expect(page).toHaveURL('/home');
  await page.goto('/');
  await expect(page).toHaveURL('/home');
});

test('tabs, switches, sheets and choices all work by keyboard', async ({ app, backend, page }) => {
  await app.open('/home', { rider: await backend.addRider() });
  await expect(title(page)).toBeFocused();
  await page.getByRole('tab', { name: 'Settings' }).press('Space');
  await expect(title(page)).toHaveText('Settings');
  await expect(title(page)).toBeFocused();
  await expect(page.locator('h1:visible')).toHaveCount(1);

  const toggle = page.getByRole('switch').first();
  await toggle.press('Space');
  await expect(toggle).not.toBeChecked();
  await expect(toggle).toHaveCSS('outline-style', 'solid');

  await button(page, 'Sign out').press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading')).toBeFocused();
  await expectNoAxeViolations(page);
  for (const key of [...Array(6).fill('Tab'), ...Array(6).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(button(page, 'Sign out')).toBeFocused();

  await button(page, 'Language and display').press('Enter');
  await expect(title(page)).toBeFocused();
  await page.getByRole('radio', { name: 'Same as my device' }).press('ArrowUp');
  await expect(page.getByRole('radio', { name: 'High contrast' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'High contrast' })).toBeFocused();
});

test('a tab keeps its scroll position while another screen is open', async ({
  app,
  backend,
  page,
}) => {
  await app.open('/settings', { rider: await backend.addRider() });
  await expect(title(page)).toBeFocused();
  await button(page, 'Sign out').scrollIntoViewIfNeeded();
  await button(page, 'Help').first().click();
  await button(page, 'Back').click();
  await expect(title(page)).toBeFocused();
  await expect(button(page, 'Sign out')).toBeInViewport();
});

test('a sheet closes by a drag and by its backdrop', async ({ app, backend, page }) => {
  await app.open('/settings', { rider: await backend.addRider() });
  const sheet = page.getByRole('dialog');
  const handle = page.getByTestId('sheet-handle');
  // The gesture's script loads late, and a sheet opened before it has no handle.
  await expect(async () => {
    if (await sheet.isVisible()) await button(page, 'Close').click();
    await expect(sheet).toBeHidden();
    await button(page, 'Sign out').click();
    await expect(handle).toBeVisible({ timeout: 500 });
  }).toPass();
  const { y } = await handle.boundingBox();
  await page.mouse.move(195, y + 10);
  await page.mouse.down();
  await page.mouse.move(195, y + 200, { steps: 8 });
  await page.mouse.up();
  await expect(sheet).toBeHidden();

  await button(page, 'Sign out').click();
  await expect(sheet).toBeVisible();
  await page.mouse.click(195, 100);
  await expect(sheet).toBeHidden();
});

test('the colours follow the system', async ({ app, page }) => {
  await app.open('/terms');
  await expect(title(page)).toHaveCSS('color', 'rgb(46, 43, 94)');
  await page.emulateMedia({ contrast: 'more' });
  await expect(title(page)).toHaveCSS('color', 'rgb(0, 0, 0)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title(page)).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('the layout audit finds a small target and clipped text', async ({ page }) => {
  await page.setContent('<button>Go</button><p style="width:40px;overflow:hidden">Paratransit</p>');
  await expect(expectSoundLayout(page)).rejects.toThrow(/Small target: Go.*Clipped: Paratransit/s);
});
