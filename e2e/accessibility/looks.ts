import { expect, test } from '@playwright/test';

import { expectNoAxeViolations, expectSoundLayout } from '../support/audit';
import { PHONE } from '../support/browser';

const NARROW = { width: 320, height: 568 };
const LANDSCAPE = { width: 844, height: 390 };
const USUAL = { theme: 'light', language: 'en', textScale: 1, viewport: PHONE.viewport };

/** A theme changes only colours, so the third one needs only axe's colour rules. */
const LOOKS = [
  { ...USUAL, axe: 'all' },
  { theme: 'dark', language: 'es', textScale: 2, viewport: NARROW, axe: 'all' },
  { theme: 'light', language: 'en', textScale: 2, viewport: NARROW },
  {
    theme: 'contrast',
    language: 'en',
    textScale: 2,
    viewport: LANDSCAPE,
    axe: ['color-contrast', 'link-in-text-block'],
  },
];

/** Changes the settings as another tab would, so that the screen keeps its state. */
async function wear(page, { theme, language, textScale, viewport }) {
  await page.setViewportSize(viewport);
  await page.evaluate(
    (state) => {
      localStorage.setItem('settings', JSON.stringify({ state, version: 0 }));
      dispatchEvent(new StorageEvent('storage', { key: 'settings' }));
      return new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
    },
    { theme, language, textScale },
  );
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

/** Records a failure and goes on, so that one run lists every fault. */
async function softly(where, check) {
  const fault = await check().catch((error) => error.message);
  expect.soft(fault, where).toBeUndefined();
}

/** The spacing that WCAG 1.4.12 lets a reader impose. */
const WIDE_SPACING = `* { line-height: 1.5 !important; letter-spacing: 0.12em !important;
  word-spacing: 0.16em !important; }`;

/** Audits what the app is showing in every look, and leaves it in the usual one. */
export async function auditEveryLook(page, name) {
  const sheets = await page.getByRole('dialog').count();
  for (const look of LOOKS) {
    const where = `${name}: ${look.theme}, ${look.language}, ${look.viewport.width} wide`;
    await test.step(where, async () => {
      await wear(page, look);
      await expect(page.getByRole('dialog'), `${where} keeps its sheet`).toHaveCount(sheets);
      await softly(where, () => expectSoundLayout(page));
      if (!look.axe) return;
      const rules = look.axe === 'all' ? undefined : look.axe;
      await softly(where, () => expectNoAxeViolations(page, rules));
    });
  }
  await wear(page, USUAL);
  const spacing = await page.addStyleTag({ content: WIDE_SPACING });
  await softly(`${name}: wide spacing`, () => expectSoundLayout(page));
  await spacing.evaluate((style) => style.remove());
}

/** A hosted page takes its colours and its text size from the browser. */
export async function auditHostedPage(page, name) {
  for (const [colorScheme, viewport, fontSize] of [
    ['light', NARROW, '200%'],
    ['dark', LANDSCAPE, '100%'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
    await softly(`${name}: ${colorScheme}`, () => expectSoundLayout(page));
    await softly(`${name}: ${colorScheme}`, () => expectNoAxeViolations(page));
  }
}
