import { expect } from '@playwright/test';

/** Home and the booking screens, in English. `presses` counts what `press` has pressed. */
export function bookingPages({ page, app, backend }) {
  const button = (name) => page.getByRole('button', { name });
  const heading = (name) => page.getByRole('heading', { name, level: 1 });

  const pages = {
    presses: 0,
    button,
    heading,
    /** Screens that lie under the top one keep their text in the page. */
    text: (text) => page.getByText(text).filter({ visible: true }),
    whereTo: button(/^Where to\?/),
    from: button(/^From: /),
    to: button(/^To: /),
    submit: button('Find rides'),
    offers: button(/^Choose ride \d/),
    refresh: button(/^Refresh/),
    confirm: button(/^Book ride/),

    async press(control) {
      await control.click();
      pages.presses += 1;
    },

    /** On the place picker. */
    async pickStop(stop) {
      await page.getByRole('searchbox').fill(stop.name);
      // The comma tells a result from a notice whose sentence ends in the same stop.
      await pages.press(button(`${stop.name},`).first());
    },

    /** From Home, with location not shared, to a filled Trip request. */
    async fillRequest({ from, to }) {
      await pages.press(pages.whereTo);
      await expect(heading('Where to?')).toBeVisible();
      await pages.pickStop(to);
      await expect(heading('Where from?')).toBeVisible();
      await pages.pickStop(from);
      await expect(heading('Your trip')).toBeVisible();
    },

    /** Signs a new rider in and fills Trip request for them. */
    async openRequest(riderDetails, settings) {
      const rider = await backend.addRider(riderDetails);
      const ends = await rider.ends();
      await app.open('/home', { rider, settings });
      await pages.fillRequest(ends);
      return { rider, ends };
    },

    async schedule(date, time) {
      await page.getByRole('radio', { name: 'Schedule' }).click();
      await page.getByLabel('Pickup date').fill(date);
      await page.getByLabel('Pickup time').fill(time);
    },

    async findRides() {
      await pages.press(pages.submit);
      await expect(pages.offers.first()).toBeVisible();
    },

    async chooseFirstOffer() {
      await pages.press(pages.offers.first());
      await expect(heading('Confirm your ride')).toBeVisible();
    },

    /** Resolves to the new trip's id once Trip status is open. */
    async book() {
      await pages.press(pages.confirm);
      return pages.bookedTripId();
    },

    async bookedTripId() {
      await expect(page).toHaveURL(/\/ride\/[^/]+$/);
      return page.url().split('/').at(-1);
    },

    /** From a filled Trip request to Trip status. */
    async finish() {
      await pages.findRides();
      await pages.chooseFirstOffer();
      return pages.book();
    },
  };
  return pages;
}
