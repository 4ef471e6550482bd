import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const RULE_SETS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

/** `rules` narrows the run, for a change that can affect only those. */
export async function expectNoAxeViolations(page, rules) {
  // The app has no frames, so axe can run in one step, and needs loading only once a page.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe.withTags(RULE_SETS)).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  expect(found).toEqual([]);
}

/** Runs in the page. The map is left out, since no task needs it. */
function findLayoutFaults() {
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('.sr-only, .leaflet-container');
  const faults = [];

  const controls =
    'button, input, textarea, select, a[href], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';
  for (const control of [...document.querySelectorAll(controls)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5)
      faults.push(`Small target: ${control.ariaLabel ?? control.textContent}`);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (!text.data.trim() || !isShown(text.parentElement)) continue;
    const range = new Range();
    // Each word apart, because the space at the end of a line may hang outside its box.
    const words = [...text.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return range.getBoundingClientRect();
    });
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (display === 'contents' || display === 'inline') continue;
      if (overflowX === 'auto') break;
      const isCutAcross = words.some((word) => word.left < left - 1 || word.right > right + 1);
      const isCutDown =
        overflowY === 'hidden' &&
        words.some((word) => word.top < top - 1 || word.bottom > bottom + 1);
      if (isCutAcross || isCutDown) faults.push(`Clipped: ${text.data}`);
      if (isCutAcross || isCutDown || overflowY === 'auto') break;
    }
  }
  return faults;
}

/** Every target is at least 48 by 48, and no text leaves its box. */
export async function expectSoundLayout(page) {
  await expect.poll(() => page.evaluate(findLayoutFaults), { timeout: 3000 }).toEqual([]);
}
