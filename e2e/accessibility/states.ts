import { expect } from '@playwright/test';

import { signIn as signUp } from '../support/hosted-pages';

const MINUTE = 60_000;

/**
 * Every screen and state of the app, as tours that go from one to the next. A state is its route in
 * src/app, its name, and the way there, which ends in something that shows only once it is reached.
 */
export function toursOf({ page, app, backend, booking }) {
  const button = (name) => page.getByRole('button', { name }).last();
  const text = (words) => page.getByText(words).filter({ visible: true }).first();
  const heading = (name) => page.getByRole('heading', { name }).first();
  const sheet = (name) => page.getByRole('dialog', { name });
  let rider, ends, trip;

  const step =
    (...actions) =>
    async () => {
      let shown;
      for (const action of actions) shown = await action();
      await expect(shown).toBeVisible();
    };
  const go = (path) => () => page.goto(path.replace('[id]', trip?.id));
  const open = (path, settings) => () => app.open(path.replace('[id]', trip.id), { settings });
  const press = (name) => () => button(name).click();
  const pick = (role, name) => () => page.getByRole(role, { name }).click();
  const escape = () => page.keyboard.press('Escape');
  const report = (type) => () => backend.tripEvent(trip.id, type);
  const fault = (method, path, more) => () => backend.fault({ method, path, ...more });
  const sees = (words) => () => text(words);
  const seesButton = (name) => () => button(name);
  const seesSheet = (name) => () => sheet(name);
  const seesHeading = (name) => () => heading(name);
  const signIn = (details, path) => async () => {
    await backend.fleet({ paused: true });
    rider = await backend.addRider(details);
    ends = await rider.ends();
    await app.open(path, { rider, location: ends.from });
  };
  const book = (minutesAhead) => async () => {
    const requestedTime = minutesAhead && (await backend.now()) + minutesAhead * MINUTE;
    trip = await rider.book({ requestedTime });
  };
  const expireIn = (days) => async () => {
    const expires = new Date((await backend.now()) + days * 24 * 60 * MINUTE)
      .toISOString()
      .slice(0, 10);
    await backend.dispatch.put(`/dispatch/paratransit/${rider.id}`, { state: 'approved', expires });
  };
  const savePlace = () =>
    rider.post('/places', { label: 'W'.repeat(30), lat: ends.to.lat, lon: ends.to.lon });
  const search = (words) => () => page.getByRole('searchbox').fill(words);
  // The app may learn the time, and leave the offers, before the press.
  const chooseLate = () => booking.offers.or(text('Those offers expired')).first().click();
  const sendUnreadableNotice = () =>
    page.route('**/notifications', async (route) =>
      route.fulfill({
        response: await route.fetch(),
        status: 200,
        json: [{ id: 'n', type: 'reminder', tripId: null, sentAt: 'never' }],
      }),
    );
  const goOffline = () => page.context().setOffline(true);
  const approved = { isApproved: true, accessibilityNeeds: ['wheelchair', 'low_vision'] };

  // prettier-ignore
  const tours = {
    'signed out': [
      ['index', 'Welcome', () => app.open('/'), seesButton('Sign in')],
      ['help', 'Help', go('/help'), seesButton(/^Call/)],
      ['terms', 'Terms', go('/terms'), () => page.getByRole('heading', { level: 2 }).first()],
      ['+not-found', 'unknown address', go('/nowhere'), () => page.getByRole('main').getByRole('button').last()],
      ['callback', 'passes straight on', go('/callback'), seesButton('Sign in')],
      ['profile', 'Profile setup', () => signUp(page, 'new@example.org'), seesButton('Save and continue')],
    ],
    'a new account': [
      ['(tabs)/my-trips', 'no trips', signIn({ card: null }, '/my-trips'), sees(/^No trips yet/)],
      ['(tabs)/settings', 'Settings', pick('tab', 'Settings'), seesButton('Sign out')],
      ['(tabs)/settings', 'sign-out sheet', press('Sign out'), seesSheet('Sign out?')],
      ['display', 'Display', escape, press('Language and display'), sees('Hide maps')],
      ['inbox', 'no notices', press('Back'), press(/^Notices/), sees('No notices yet')],
      ['cards', 'no cards', press('Back'), press('Payment methods'), sees('No cards yet')],
      ['saved-places', 'no places', press('Back'), press('Saved places'), sees('No saved places yet')],
      ['paratransit', 'no ID', press('Back'), press('Paratransit status'), seesButton('Add your ID')],
      ['paratransit', 'ID sheet with an error', press('Add your ID'), press('Send for checking'), sees('Fill this in.')],
      ['paratransit', 'pending', () => page.getByRole('textbox').fill('TEST-1'), press('Send for checking'), sees(/^We are checking/)],
      ['paratransit', 'rejected', () => backend.dispatch.put(`/dispatch/paratransit/${rider.id}`, { state: 'rejected' }), go('/paratransit'), sees(/^We could not confirm this ID/)],
      ['delete-account', 'Delete account', go('/delete-account'), sees('This cannot be undone')],
      ['delete-account', 'deletion sheet', press('Delete my account'), seesSheet('Delete your account?')],
      ['profile', 'profile with an error', go('/settings'), press(/^Profile/), () => page.getByLabel('First name').fill(''), press(/^Save/), sees('Fill this in.')],
      ['profile', 'unsaved changes sheet', press('Back'), seesSheet('Leave without saving?')],
    ],
    'an account in use': [
      ['paratransit', 'approved', signIn(approved, '/paratransit'), seesButton('Remove ID')],
      ['paratransit', 'remove-ID sheet', press('Remove ID'), seesSheet('Remove your ID?')],
      ['paratransit', 'ends soon', expireIn(10), go('/paratransit'), sees(/^Your approval ends soon/)],
      ['paratransit', 'expired', () => backend.dispatch.put(`/dispatch/paratransit/${rider.id}`, { state: 'expired' }), go('/paratransit'), sees(/^Call us to renew/)],
      ['cards', 'cards, one expired', () => rider.post('/payment-methods', { token: 'tok_expired' }), go('/cards'), sees(/^Expired \d/)],
      ['cards', 'delete-card sheet', press(/^Delete /), seesSheet('Delete this card?')],
      ['saved-places', 'a long name', savePlace, go('/saved-places'), seesButton(/^Rename /)],
      ['saved-places', 'rename sheet', press(/^Rename /), seesSheet('Rename this place')],
      ['saved-places', 'delete-place sheet', escape, press(/^Delete /), seesSheet('Delete this place?')],
      ['delete-account', 'deletion blocked', book(120), go('/delete-account'), sees('You cannot delete your account yet')],
      ['delete-account', 'notice banner', report('assigned'), () => page.getByTestId('notice-banner')],
      ['inbox', 'notices', go('/inbox'), () => page.getByRole('main').getByText(/on the way/).first()],
      ['inbox', 'error', fault('GET', '/notifications', { status: 404, code: 'not_found', times: 99 }), go('/inbox'), sees('This did not load')],
      ['cards', 'loading', () => page.route('**/payment-methods', () => {}), go('/cards'), () => page.getByRole('progressbar')],
      ['inbox', 'crash', sendUnreadableNotice, go('/inbox'), seesHeading('Something went wrong')],
    ],
    booking: [
      ['(tabs)/home', 'Home', signIn({ ...approved, card: null }, '/home'), () => button(ends.from.name)],
      ['book/place', 'place picker', press(/^Where to\?/), seesButton('Choose on the map')],
      ['book/place', 'map sheet', press('Choose on the map'), seesButton('Use this place')],
      ['book/place', 'no results', escape, search('zzzzzz'), sees('Nothing matches that')],
      ['book/place', 'results', () => search(ends.to.name)(), () => button(ends.to.name)],
      ['book/index', 'Trip request', () => booking.pickStop(ends.to), sees('Enhanced options')],
      ['book/index', 'a date too far ahead', () => booking.schedule('2099-01-01', '10:00'), seesButton(/^Schedule for/)],
      ['book/index', 'times sheet', press('See available times'), seesSheet('Available times')],
      ['book/index', 'card-first sheet', press(/^Use \w/), press('Find rides'), seesSheet('Add a card first?')],
      ['book/offers', 'no offer', fault('POST', '/requests', { status: 409, code: 'no_vehicle' }), press('See rides first'), seesHeading('No ride found')],
      ['book/offers', 'offers', () => rider.post('/payment-methods', { token: 'tok_declined' }), go('/book'), press('Find rides'), () => booking.offers.first()],
      ['book/index', 'offers expired', () => backend.advance(120), chooseLate, sees('Those offers expired')],
      ['book/confirm', 'Payment confirm', booking.findRides, booking.chooseFirstOffer, () => booking.confirm],
      ['book/confirm', 'declined', press(/^Book ride/), () => page.getByRole('main').getByText(/declined/)],
      ['book/confirm', 'checking the booking', fault('POST', '/trips', { status: 500, times: 99 }), press(/^Book ride/), sees('Waiting for an answer')],
    ],
    'a ride': [
      ['nearby', 'stops', signIn(approved, '/nearby'), () => button(ends.from.name)],
      ['nearby', 'vans', pick('tab', 'Vans'), sees(/ramp/)],
      ['(tabs)/home', 'with a next trip', book(120), go('/home'), sees('Your next trip')],
      ['ride/[id]/index', 'booked', go('/ride/[id]'), seesButton('Cancel trip')],
      ['ride/[id]/index', 'cancel sheet, maps hidden', open('/ride/[id]', { hideMaps: true }), press('Cancel trip'), seesSheet('Cancel this trip?')],
      ['ride/[id]/index', 'dispatched', report('assigned'), open('/ride/[id]', { hideMaps: false }), seesHeading(/^Your van is (on the way|almost there)/)],
      ['ride/[id]/index', 'the van is here', () => backend.setClock(trip.pickupWindowStart), report('arrived'), seesHeading('Your van is here')],
      ['ride/[id]/van', 'Find my van', go('/ride/[id]/van'), sees('Show this to the driver')],
      ['ride/[id]/index', 'on board', report('boarded'), go('/ride/[id]'), seesHeading('You are on board')],
      ['ride/[id]/index', 'completed', report('completed'), go('/ride/[id]'), seesHeading('You have arrived')],
      ['ride/[id]/rate', 'Rate trip', press('Rate trip'), seesButton('Skip')],
      ['ride/[id]/receipt', 'receipt', go('/ride/[id]/receipt'), sees('Trip number')],
    ],
    'rides that go wrong': [
      ['ride/[id]/index', 'late van, last seen', signIn({}, '/home'), book(120), report('assigned'), () => backend.setClock(Date.parse(trip.pickupWindowEnd) + MINUTE), go('/ride/[id]'), sees(/Canceling is free/)],
      ['ride/[id]/index', 'cancelled', report('cancelled'), seesHeading('Trip canceled')],
      ['ride/[id]/index', 'missed', book(120), report('assigned'), () => backend.setClock(trip.pickupWindowStart), report('arrived'), () => backend.advance(20 * 60), go('/ride/[id]'), seesHeading('Pickup missed')],
      ['(tabs)/my-trips', 'past trips', book(120), go('/my-trips'), pick('tab', 'Past'), () => page.getByRole('link', { name: /^Canceled/ })],
      ['(tabs)/my-trips', 'offline', pick('tab', 'Upcoming'), () => page.getByRole('link', { name: /^Booked/ }).waitFor(), goOffline, () => page.getByTestId('offline-banner').last()],
      ['ride/[id]/index', 'offline', pick('link', /^Booked/), sees('You need a connection to do this.')],
    ],
  };

  return Object.fromEntries(
    Object.entries(tours).map(([tour, states]) => [
      tour,
      states.map(([route, name, ...actions]) => ({ route, name, reach: step(...actions) })),
    ]),
  );
}
