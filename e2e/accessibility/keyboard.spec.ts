import { expect, test } from '../support/fixtures';

const MOST_TABS = 60;

/** Runs in the page: what is wrong with how the focus shows, if anything. */
function findFocusFault() {
  const focused = document.activeElement;
  if (focused === document.body) return null;
  const name = focused.ariaLabel ?? focused.textContent.slice(0, 40);
  const { outlineStyle, outlineWidth } = getComputedStyle(focused);
  if (outlineStyle === 'none' || parseFloat(outlineWidth) < 2) return `No focus ring: ${name}`;
  const { left, top, width, height } = focused.getBoundingClientRect();
  const isUncovered = [0.1, 0.5, 0.9].some((down) =>
    focused.contains(document.elementFromPoint(left + width / 2, top + height * down)),
  );
  return isUncovered ? null : `Focus is covered: ${name}`;
}

/** Presses Tab until the control has the focus, and checks that each stop on the way shows it. */
async function tabTo(control) {
  const page = control.page();
  await expect(control).toBeVisible();
  for (let tabs = 0; tabs < MOST_TABS; tabs += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    await expect.poll(() => page.evaluate(findFocusFault), { timeout: 3000 }).toBeNull();
  }
  throw new Error(`Tab never reaches ${control}`);
}

async function press(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(field, words) {
  await tabTo(field);
  await field.page().keyboard.type(words);
}

test('a new rider signs in, adds a card, books, rides and rates by keyboard alone', async ({
  page,
  app,
  backend,
  booking,
}) => {
  test.slow();
  await backend.fleet({ paused: true });
  const { from, to } = await (await backend.addRider()).ends();
  const arriveAt = (title) => expect(booking.heading(title)).toBeFocused();
  async function openPopup(control) {
    const opened = page.waitForEvent('popup');
    await press(control);
    return opened;
  }
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open('/');

  const signIn = await openPopup(booking.button('Sign in'));
  await type(signIn.getByLabel('Email address'), 'keys@example.org\n');
  await type(signIn.getByLabel('Code'), await signIn.locator('#sandbox-code').innerText());
  await signIn.keyboard.down('Enter');

  await arriveAt('Set up your profile');
  await type(page.getByLabel('First name'), 'Sample');
  await type(page.getByLabel('Mobile number'), '202 555 0134');
  await press(page.getByRole('checkbox', { name: 'Short walks only' }), 'Space');
  await press(booking.button('Save and continue'));

  await arriveAt('Hello, Sample');
  await press(booking.whereTo);
  for (const [title, stop] of [
    ['Where to?', to],
    ['Where from?', from],
  ]) {
    await expect(booking.heading(title)).toBeVisible();
    await type(page.getByRole('searchbox'), stop.name);
    await press(booking.button(stop.name).first());
  }

  await arriveAt('Your trip');
  await press(booking.button('More passengers'));
  await press(booking.submit);
  const cardPage = await openPopup(
    page.getByRole('dialog').getByRole('button', { name: 'Add a card' }),
  );
  await tabTo(cardPage.getByRole('button', { name: 'Save working card' }));
  await cardPage.keyboard.down('Enter');

  await arriveAt('Choose a ride');
  await press(booking.offers.first());
  await arriveAt('Confirm your ride');
  await press(booking.confirm);
  const id = await booking.bookedTripId();

  await press(booking.button('Cancel trip'));
  await press(booking.button('Keep trip'));
  await expect(booking.button('Cancel trip')).toBeFocused();
  for (const event of ['assigned', 'arrived']) await backend.tripEvent(id, event);
  await press(booking.button('Find my van'));
  await arriveAt('Find my van');
  await press(booking.button('Back'));
  for (const event of ['boarded', 'completed']) await backend.tripEvent(id, event);

  await arriveAt('Rate trip');
  await press(page.getByRole('radio', { name: '1 star' }), 'ArrowLeft');
  await press(booking.button('Send rating'));
  await arriveAt('Hello, Sample');

  const rider = await backend.addRider({ email: 'keys@example.org', card: null });
  expect(await rider.get(`/trips/${id}`)).toMatchObject({ passengers: 2, rating: 5 });
});
