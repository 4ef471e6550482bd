import { booking as en } from '../src/locales/en/booking';
import { booking as es } from '../src/locales/es/booking';
import { expectNoAxeViolations, expectSoundLayout } from './support/audit';
import { expect, test } from './support/fixtures';

const LOOKS = [
  { name: 'dark', words: en, settings: { theme: 'dark' }, width: 390 },
  {
    name: 'Spanish at 200% on 320',
    words: es,
    settings: { language: 'es', textScale: 2 },
    width: 320,
  },
];

/** The words of a label up to its first placeholder. */
const startOf = (label) => new RegExp(`^${label.split('{{')[0].replace('?', '\\?')}`);

for (const { name, words, settings, width } of LOOKS) {
  test(`every booking screen passes axe and fits: ${name}`, async ({ app, backend, page }) => {
    test.slow();
    const button = (label) => page.getByRole('button', { name: startOf(label) }).first();
    const audit = async (landmark) => {
      await expect(landmark).toBeVisible();
      await expectNoAxeViolations(page);
      await expectSoundLayout(page);
    };
    const rider = await backend.addRider({
      isApproved: true,
      accessibilityNeeds: ['wheelchair', 'low_vision'],
      card: 'tok_declined',
    });
    const { from, to } = await rider.ends();
    await page.setViewportSize({ width, height: 700 });
    await app.open('/home', { rider, settings, location: from });
    await audit(button(from.name));

    await button(words.home.whereTo).click();
    await audit(button(words.place.onMap));
    await button(words.place.onMap).click();
    await audit(button(words.place.usePin));
    await page.keyboard.press('Escape');
    await page.getByRole('searchbox').fill(to.name);
    await button(to.name).click();

    await page.getByRole('radio', { name: words.mode.scheduled }).click();
    await page.getByLabel(words.when.date).fill('2099-01-01');
    await audit(button(words.when.scheduleFor));
    await button(words.when.browse).click();
    await audit(button(words.when.use));
    await button(words.when.use).click();

    await backend.fault({ method: 'POST', path: '/requests', status: 409, code: 'no_vehicle' });
    await button(words.request.submit).click();
    await audit(page.getByRole('heading', { name: words.noOffer.title }));
    await button(words.noOffer.otherTime).click();
    await button(words.request.submit).click();
    await audit(button(words.offers.chooseSpoken));

    await button(words.offers.chooseSpoken).click();
    await button(words.confirm.bookFor).click();
    await audit(page.getByRole('main').getByText(/declined|rechazada/));
  });
}
