import { writeFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import { startScreenReader } from './screen-reader';

// The screen reader is a script of the test's own, which the pages' policy would refuse.
test.use({ bypassCSP: true });

async function signIn(popup, email) {
  await popup.locator('#email').waitFor();
  const emailPage = await startScreenReader(popup);
  await emailPage.type(/^textbox, Email address.*required/, email);
  await emailPage.activate(/^button, Send code/);
  await popup.locator('#code').waitFor();
  const codePage = await startScreenReader(popup);
  await codePage.readTo(/^textbox, Code/);
  const [code] = /\d{6}/.exec((await codePage.transcript()).at(-1));
  await codePage.type(/^textbox, Code/, code);
  await codePage.activate(/^button, Sign in/);
}

test('a blind rider signs in, books, rides and rates through a screen reader, with no map', async ({
  page,
  app,
  backend,
}, testInfo) => {
  test.slow();
  await backend.fleet({ paused: true });
  const rider = await backend.addRider({ accessibilityNeeds: ['low_vision'] });
  const { from, to } = await rider.ends();
  await app.open('/', { settings: { hideMaps: true } });
  await page.getByRole('heading', { level: 1 }).waitFor();
  const reader = await startScreenReader(page);
  const arrivesAt = (title) => reader.hears(new RegExp(`^heading, ${title}.*level 1`));

  try {
    const opened = page.waitForEvent('popup');
    await reader.activate(/^button, Sign in/);
    await signIn(await opened, rider.email);
    await arrivesAt('Hello, Sample');

    await reader.activate(/^button, Where to\?/);
    for (const [question, stop] of [
      ['Where to', to],
      ['Where from', from],
    ]) {
      await arrivesAt(question);
      await reader.type(/^searchbox, Search stops and places/, stop.name);
      await reader.hears(/^polite: \d+ results?/);
      await reader.activate(new RegExp(`^button, ${stop.name}`));
    }

    await arrivesAt('Your trip');
    await reader.activate(/^button, More passengers/);
    await reader.hears(/^polite: .*2 passengers.*Total: 2 dollars/);
    await reader.readTo(/^We will arrange a note to the driver/);
    await reader.activate(/^button, Find rides/);

    await arrivesAt('Choose a ride');
    await reader.activate(
      /^button, Choose ride 1 of \d.*pickup between .* drop-off at .*2 dollars/i,
    );
    await arrivesAt('Confirm your ride');
    await reader.readTo(/Total: 2 dollars/);
    await reader.activate(/^button, Book ride for 2 dollars/);
    await arrivesAt('Your (ride is booked|van is)');

    const [{ id }] = await rider.get('/trips?scope=upcoming');
    await backend.tripEvent(id, 'assigned');
    await reader.readTo(/R,? D,? E,? \d,? \d,? \d/);
    await reader.readTo(/^button, Cancel trip/);
    await backend.tripEvent(id, 'arrived');
    await reader.hears(/^polite: Your van is here.*Plate: R,? D,? E.*It waits until/);
    await reader.activate(/^button, Find my van/);
    await arrivesAt('Find my van');
    await reader.readTo(/Show this to the driver/);
    await reader.activate(/^button, Back/);
    await backend.tripEvent(id, 'boarded');
    await reader.hears(/^polite: You are on board/);
    await backend.tripEvent(id, 'completed');
    await reader.hears(/^polite: You have arrived/);

    await arrivesAt('Rate trip');
    await reader.activate(/^radio, 5 stars/);
    await reader.activate(/^button, Send rating/);
    await reader.hears(/^polite: Thank you/);
    expect(await rider.get(`/trips/${id}`)).toMatchObject({ rating: 5, fareCents: 200 });

    const phrases = await reader.transcript();
    const tripNews = phrases.filter((phrase) => /^polite: You/.test(phrase));
    expect(tripNews).toEqual([...new Set(tripNews)]);
    expect(
      phrases.filter((phrase) => /^polite: .*seconds left|\bMap of|\d (min|ft|mi)\b/.test(phrase)),
    ).toEqual([]);
  } finally {
    writeFileSync(testInfo.outputPath('transcript.txt'), (await reader.transcript()).join('\n'));
  }
});
