// Draws the app's icons into assets/. Run `npm run icons` after changing the mark or the theme.
import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';
import { themes } from '../src/constants/theme';

const { hero, accent, page: white } = themes.light;

/** A van from the front, on a 100-unit square. Its windows and lamps are holes. */
function van(fill: string, scale: number): string {
  const body = 'M36 18h28q13 0 14 13l2 20v19q0 5-5 5H25q-5 0-5-5V51l2-20q1-13 14-13z';
  const windscreen = 'M34 31h32q4 0 4.4 4l1 11q.4 4-4 4H32.6q-4.4 0-4-4l1-11q.4-4 4.4-4z';
  const lamp = (x: number) => `M${x} 62a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0z`;
  return `<g fill="${fill}" transform="translate(50 50) scale(${scale}) translate(-50 -50.5)">
    <path fill-rule="evenodd" d="${body}${windscreen}${lamp(28)}${lamp(63)}"/>
    <rect x="26" y="70" width="12" height="13" rx="4"/><rect x="62" y="70" width="12" height="13" rx="4"/>
    <rect x="12" y="36" width="6" height="13" rx="3"/><rect x="82" y="36" width="6" height="13" rx="3"/>
  </g>`;
}

function badge(radius: number): string {
  return `<circle cx="50" cy="50" r="${radius}" fill="${accent}"/>${van(hero, radius / 60)}`;
}

const ICONS = [
  ['icon', 1024, `<rect width="100" height="100" fill="${hero}"/>${badge(38)}`],
  // Android crops an adaptive icon to its middle two thirds.
  ['adaptive-icon', 1024, badge(27)],
  ['monochrome-icon', 1024, van(white, 0.6)],
  ['notification-icon', 96, van(white, 1.15)],
  ['splash-icon', 512, badge(50)],
  ['favicon', 96, badge(50)],
] as const;

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const [name, size, drawing] of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
