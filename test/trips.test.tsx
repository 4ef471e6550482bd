import { PAYMENT_STATES } from '@rideshare/rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { storeTrip } from '@/lib/trip-cache';

import { goTo, openApp, press, see, type } from './support/app';
import { bookTrip, createRider, server } from './support/server';

async function bookedTrip(request) {
  await server.control('fleet', { paused: true });
  const rider = await createRider();
  return { rider, trip: await bookTrip(rider, request) };
}

async function completedTrip() {
  const { rider, trip } = await bookedTrip({ passengers: 2 });
  for (const event of ['assigned', 'arrived', 'boarded', 'completed'])
    await server.tripEvent(trip, event);
  return { rider, trip };
}

/** Shows the app a state of the trip that the sample service cannot reach by itself. */
const pretend = (trip, changes) =>
  act(async () => void storeTrip({ ...trip, version: trip.version + 1000, ...changes }));

test('Acceptance check 8: cancelling 30 minutes ahead cancels the trip and voids the hold', async () => {
  const { rider, trip } = await bookedTrip({ inMinutes: 65 });
  await server.control('clock', {
    set: new Date(Date.parse(trip.pickupWindowStart) - 30 * 60_000),
  });
  await openApp({ rider, path: `/ride/${trip.id}` });
  await press('Cancel trip');
  await screen.findByText('Canceling is free.');
  await press('Cancel for free');

  await see('Trip canceled');
  await screen.findByText(/^You were not charged\. We/);
  expect(await rider.api('GET', `/trips/${trip.id}`)).toMatchObject({ state: 'cancelled' });
  expect(await server.ledger()).toMatchObject([{ amountCents: 100, state: 'voided' }]);
});

test('a late cancellation shows its cost on the button that confirms it, and can be called off', async () => {
  const { rider, trip } = await bookedTrip();
  await openApp({ rider, path: `/ride/${trip.id}` });
  await screen.findByText('Cancel for free until you board.');
  await pretend(trip, { chargeLateCancellation: true });
  await screen.findByLabelText('Canceling now costs 1 dollar.');

  await press('Cancel trip');
  await screen.findByRole('button', { name: 'Cancel and pay $1.00' });
  await press('Keep trip');
  expect(screen.queryByText('Cancel this trip?')).toBeNull();
  expect(await rider.api('GET', `/trips/${trip.id}`)).toMatchObject({ state: 'booked' });
});

test('a rating needs stars, keeps a long or unsent comment, and is given once', async () => {
  const { rider, trip } = await completedTrip();
  await openApp({ rider, path: `/ride/${trip.id}/rate` });
  expect(await screen.findByRole('button', { name: 'Send rating' })).toBeDisabled();
  await press('4 stars, Good', 'radio');
  await type('Comment (optional)', 'x'.repeat(501));
  await press('Send rating');
  await screen.findByText('This is too long. Make it shorter.');

  await type('Comment (optional)', 'Smooth ride');
  await server.control('faults', {
    method: 'POST',
    path: '/trips/:id/rating',
    times: 1,
    status: 500,
  });
  await press('Send rating');
  await screen.findByText(/^Something went wrong/);
  await press('Send rating');
  await screen.findByRole('button', { name: /^Where to\?/ });
  expect(await rider.api('GET', `/trips/${trip.id}`)).toMatchObject({
    rating: 4,
    comment: 'Smooth ride',
  });

  await goTo(`/ride/${trip.id}/rate`);
  await screen.findByText('You rated this trip 4 out of 5.');
  expect(screen.queryByRole('radio', { name: /star/ })).toBeNull();
});

test('a receipt itemises the fare and says, in every payment state, whether it was charged', async () => {
  const { rider, trip } = await completedTrip();
  await server.ledger();
  await openApp({ rider, path: '/my-trips' });
  await press('Past', 'tab');
  await press(/^Completed, .*From Public Library to Community Hospital, 2 dollars$/, 'link');
  await see('Receipt');
  await screen.findByText('2 × $1.00', { includeHiddenElements: true });

  const sentences = {
    none: /^This ride is free/,
    authorised: /^\$2\.00 is held on Visa ending in 4242/,
    lapsed: /^We could not renew the hold/,
    capturing: /^We are charging \$2\.00/,
    captured: /^You were charged \$2\.00 on Visa ending in 4242/,
    capture_failed: /^We could not charge \$2\.00.*unpaid/,
    voiding: /^You were not charged\. We are releasing/,
    voided: /^You were not charged\. We released/,
    refunding: /^We are refunding \$2\.00/,
    refunded: /^We refunded \$2\.00/,
  };
  const ended = await rider.api('GET', `/trips/${trip.id}`);
  for (const paymentState of PAYMENT_STATES) {
    await pretend(ended, { paymentState });
    await screen.findByText(sentences[paymentState]);
  }
  await pretend(ended, {
    state: 'cancelled',
    cancelledBy: 'dispatch',
    cancelReason: 'Road <b>closed</b>',
  });
  await screen.findByText('The operator canceled this trip: Road <b>closed</b>');
});

test('My trips says that it is empty only once it knows, pages through the past, and books a return', async () => {
  await server.control('fleet', { paused: true });
  const rider = await createRider();
  await openApp({ rider, path: '/my-trips' });
  await screen.findByText('No trips yet – book your first ride.');

  await openApp();
  for (let count = 0; count < 21; count += 1) {
    const trip = await bookTrip(rider);
    await rider.api('POST', `/trips/${trip.id}/cancel`, {});
  }
  await openApp({ rider, path: '/my-trips' });
  expect(screen.queryByText(/^No trips yet/)).toBeNull();
  await screen.findByText('No upcoming trips');
  await press('Past', 'tab');
  const cards = () => screen.getAllByLabelText(/^Canceled, .*Not charged$/);
  // A failing toHaveLength would print every card's tree, which takes seconds on each try.
  await waitFor(() => expect(cards().length).toBe(20));
  // By label, because finding a role among 20 cards takes seconds.
  const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
  // A trip ends while the page is on its way, which reloads the list.
  const late = await bookTrip(rider);
  await server.control('faults', { method: 'GET', path: '/trips', times: 1, delayMs: 2000 });
  await pressLabel('Show older trips');
  await rider.api('POST', `/trips/${late.id}/cancel`, {});
  await waitFor(() => expect(cards().length).toBe(22));
  expect(screen.queryByLabelText('Show older trips')).toBeNull();

  fireEvent.press(cards().at(-1));
  await pressLabel('Book return');
  await screen.findByLabelText(/^From: .*Community Hospital/);
  expect(screen.getByLabelText(/^To: .*Public Library/)).toBeTruthy();
});
