import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { codeMail } from '../../server/src/auth/code-mail';
import { expectNoAxeViolations } from '../support/audit';
import { expect, test } from '../support/fixtures';
import { auditEveryLook, auditHostedPage } from './looks';
import { toursOf } from './states';

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

const LISTED = toursOf({ booking: {} });

test('every route of the app is in the list of states', () => {
  const routes = readdirSync(join(__dirname, '../../src/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace('.tsx', ''));
  const listed = Object.values(LISTED).flatMap((states) => states.map(({ route }) => route));
  expect(new Set(listed)).toEqual(new Set(routes));
});

test('axe finds a fault, on a page where it is loaded already too', async ({ page }) => {
  await page.setContent('<button></button><p style="color: #ddd">Faint</p>');
  await expect(expectNoAxeViolations(page)).rejects.toThrow(/button-name.*color-contrast/s);
  await expect(expectNoAxeViolations(page, ['color-contrast'])).rejects.toThrow(/color-contrast/);
});

for (const tour of Object.keys(LISTED)) {
  test(`every state passes axe and fits, in every look: ${tour}`, async ({
    page,
    app,
    backend,
    booking,
  }) => {
    const uncaught = [];
    page.on('pageerror', ({ message }) => uncaught.push(message));
    for (const { route, name, reach } of toursOf({ page, app, backend, booking })[tour]) {
      await test.step(`reach ${route}: ${name}`, reach);
      await auditEveryLook(page, `${route}: ${name}`);
    }
    expect(uncaught).toEqual([]);
  });
}

for (const [language, signIn, addCard] of [
  ['en', 'Sign in', 'Add a card'],
  ['es', 'Iniciar sesión', 'Agregar una tarjeta'],
]) {
  test(`the hosted pages and the sign-in email pass axe and fit: ${language}`, async ({
    page,
    app,
    backend,
  }) => {
    const openPopup = async (name) => {
      const opened = page.waitForEvent('popup');
      await page.getByRole('button', { name }).click();
      const popup = await opened;
      await expect(popup.locator('h1')).toBeVisible();
      await expect(popup.locator('html')).toHaveAttribute('lang', language);
      return popup;
    };
    await app.open('/', { settings: { language } });
    const popup = await openPopup(signIn);
    const send = async (field, value, answer) => {
      await popup.locator(field).fill(value);
      await popup.keyboard.press('Enter');
      await expect(popup.locator(answer)).toBeFocused();
    };
    await auditHostedPage(popup, 'email');
    await send('#email', 'nobody', '#email[aria-invalid=true]');
    await auditHostedPage(popup, 'bad email');
    await send('#email', 'sample@example.org', '#code');
    await expect(popup.locator('#code')).toHaveAttribute('autocomplete', 'one-time-code');
    await auditHostedPage(popup, 'code');
    await send('#code', '1', '#code[aria-invalid=true]');
    await auditHostedPage(popup, 'bad code');
    await popup.goto(`${backend.url}/auth/authorize?ui_locales=${language}`);
    await auditHostedPage(popup, 'bad link');
    await popup.close();

    await app.open('/cards', { rider: await backend.addRider({ card: null }) });
    await auditHostedPage(await openPopup(addCard), 'card');

    await page.goto('about:blank');
    await page.setContent(codeMail('sample@example.org', '123456', 'Sample', language).html);
    await auditHostedPage(page, 'email with the code');
  });
}
