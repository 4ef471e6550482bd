import { dirname, join } from 'node:path';

import { expect } from '@playwright/test';

const PACKAGE = dirname(require.resolve('@guidepup/virtual-screen-reader/package.json'));
const ADDRESS = '/virtual-screen-reader.js';

/** Runs in the page: reads on from the cursor, at most once round, until a phrase matches. */
async function readUntil(pattern) {
  for (let ends = 0; ends < 2;) {
    const phrase = await window.reader.lastSpokenPhrase();
    if (pattern.test(phrase)) return phrase;
    if (phrase === 'end of document' || phrase.startsWith('end of dialog')) ends += 1;
    await window.reader.next();
  }
}

/** A rider who knows the page only by what a screen reader says, and acts only through it. */
export async function startScreenReader(page) {
  await page.route(`**${ADDRESS}`, (route) =>
    route.fulfill({ path: join(PACKAGE, 'lib/esm/index.browser.js') }),
  );
  await page.addScriptTag({
    type: 'module',
    content: `import { virtual } from '${ADDRESS}';
      await virtual.start({ container: document.body });
      window.reader = virtual;`,
  });
  await page.waitForFunction(() => window.reader);

  const transcript = () => page.evaluate(() => window.reader.spokenPhraseLog());
  async function readTo(pattern) {
    await expect
      .poll(() => page.evaluate(readUntil, pattern), `reads ${pattern}`)
      .toEqual(expect.any(String));
  }
  return {
    transcript,
    readTo,
    /** Said unasked: by a move of focus, or as an announcement. */
    hears: (pattern) => expect.poll(transcript).toContainEqual(expect.stringMatching(pattern)),
    async activate(pattern) {
      await readTo(pattern);
      // Not awaited in the page, which the press may replace.
      await page.evaluate(() => void window.reader.act());
    },
    async type(pattern, words) {
      await readTo(pattern);
      await page.evaluate((text) => window.reader.type(text), words);
    },
  };
}
