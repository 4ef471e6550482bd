import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { probeServer } from '@/lib/api';
import { locate, useLocationStore } from '@/lib/location-store';

import { openApp, press, see, type } from './support/app';
import { device } from './support/device';
import { enterCard } from './support/pages';
import { bookTrip, createRider, server, STOPS } from './support/server';

const OFFER = /^Choose ride 1 of/;
const BOOKED = /^Your (ride is booked|van is)/;

const upcoming = (rider) => rider.api('GET', '/trips?scope=upcoming');
const submit = () => screen.getByRole('button', { name: 'Find rides' });

async function pickStop(question, name) {
  await see(question);
  await type('Search stops and places', name);
  await press(new RegExp(`^${name}`));
}

async function openRequest(riderDetails, settings) {
  const rider = await createRider(riderDetails);
  await openApp({ rider, path: '/home', settings });
  await press('Where to?');
  await pickStop('Where to?', 'Community Hospital');
  await pickStop('Where from?', 'Public Library');
  await see('Your trip');
  return rider;
}

async function reachConfirm() {
  await press('Find rides');
  await press(OFFER);
  await see('Confirm your ride');
}

async function book() {
  await press(/^Book ride/);
  await see(BOOKED);
}

/** Turns the system's picker to a wall-clock time. */
async function pickClock(label, wall) {
  await press(new RegExp(`^${label}:`));
  const isAndroid = Platform.OS === 'android';
  const picker = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByTestId('clock-picker').props;
  expect(picker.timeZoneName).toBe('UTC');
  await act(async () => picker.onValueChange({}, new Date(`${wall}Z`)));
  if (!isAndroid) await press('Done');
}

test('Acceptance check 2: each offer for 2 passengers shows $2.00, and a swipe chooses one', async () => {
  const rider = await openRequest();
  await press('More passengers');
  await press('Find rides');

  const offers = await screen.findAllByRole('button', { name: /^Choose ride/ });
  for (const offer of offers) {
    expect(offer).toHaveTextContent(/\$2\.00/);
    expect(offer).toHaveAccessibleName(/pickup between .* step-free.* ramp; 2 dollars\.$/);
  }
  await act(async () =>
    fireGestureHandler(getByGestureTestId('offer-swipe-1'), [
      { state: State.ACTIVE, translationX: -20 },
      { state: State.END, translationX: -140 },
    ]),
  );
  await book();
  expect(await upcoming(rider)).toMatchObject([{ passengers: 2, fareCents: 200 }]);
  await press('Back');
  await see('Your next trip');
});

test('Acceptance check 3: a destination outside the zone disables Submit', async () => {
  await openRequest();
  await press(/^To: /);
  await press('Choose on the map');
  const map = await waitFor(() => screen.UNSAFE_getAllByType('MapView').at(-1));
  fireEvent(map, 'press', { nativeEvent: { coordinate: { latitude: 38.78, longitude: -100.26 } } });
  await press('Use this place');

  await see('Your trip');
  await screen.findByText(/^Outside the service area/);
  expect(submit()).toBeDisabled();
});

test('Acceptance check 4: a date 8 days ahead is refused, with a way out', async () => {
  await server.control('clock', { set: '2027-01-13T18:00:00Z' });
  await openRequest();
  await press('Schedule', 'radio');
  await pickClock('Pickup date', '2027-01-21T12:00');

  await screen.findByText(/too far ahead.*Latest pickup: Wed, Jan 20/);
  expect(submit()).toBeDisabled();
  await press(/^Schedule for Wed, Jan 20/);
  expect(submit()).toBeEnabled();
});

test('Acceptance check 5: an offer chosen after 2 minutes leads back to the request', async () => {
  const rider = await openRequest();
  await press('Find rides');
  await screen.findByRole('button', { name: OFFER });
  await server.advance(120);
  await press(OFFER);

  await screen.findByText('Those offers expired');
  screen.getByRole('button', { name: 'From: Public Library' });
  screen.getByRole('button', { name: 'To: Community Hospital' });
  expect(await upcoming(rider)).toEqual([]);
});

test('Acceptance check 6: a general rider sees no enhanced options', async () => {
  await openRequest({ profile: { accessibilityNeeds: ['wheelchair'] } });
  screen.getByText(/^We will arrange a wheelchair space/);
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('Acceptance check 7: an approved rider gets the accessible vehicle that they ask for', async () => {
  const rider = await openRequest({ isApproved: true });
  await press('Wheelchair-accessible vehicle', 'checkbox');
  await reachConfirm();
  await book();

  await server.advance(10);
  expect(await upcoming(rider)).toMatchObject([
    { enhancedOptions: ['wheelchair_vehicle'], vehicle: { wheelchairAccessible: true } },
  ]);
});

test('Acceptance check 11: a declined card makes no trip, and a new one books the same offer', async () => {
  const rider = await openRequest({ card: 'tok_declined' });
  await reachConfirm();
  await press(/^Book ride/);
  await screen.findByText(/^Your card was declined/);
  await see('Confirm your ride');
  expect(await upcoming(rider)).toEqual([]);

  device.browse = enterCard('tok_visa');
  await press('Add another card');
  await waitFor(() => expect(screen.queryAllByText(/^Your card was declined/).length).toBe(0));
  await book();
});

test('Field case: with maps hidden, the new total is spoken and the draft survives a restart', async () => {
  const rider = await openRequest({}, { hideMaps: true });
  await press('More passengers');
  expect(device.announcements.at(-1)).toMatch(/2 passengers.*Total: 2 dollars\.$/);

  await openApp({ path: '/home' });
  await press('Finish your trip request');
  await reachConfirm();
  expect(screen.UNSAFE_queryAllByType('MapView')).toEqual([]);
  await book();
  expect(await upcoming(rider)).toMatchObject([{ passengers: 2 }]);
});

test('Field case: a time that daylight saving skips is refused', async () => {
  await server.control('clock', { set: '2027-03-12T18:00:00Z' });
  await openRequest();
  await press('Schedule', 'radio');
  await pickClock('Pickup date', '2027-03-14T12:00');
  await pickClock('Pickup time', '2027-03-14T02:30');

  await screen.findByText(/^That time does not exist/);
  expect(submit()).toBeDisabled();
  screen.getByRole('button', { name: /^Schedule for Sun, Mar 14, 3:00\sAM/ });
});

test('Field case: on a phone 4 minutes fast, a slow rider has 90 s for each of ten refreshes', async () => {
  await server.control('clock', { set: new Date(Date.now() - 4 * 60_000) });
  await openRequest({}, { hideMaps: true });
  await press('Find rides');
  const warnings = () => device.announcements.filter((words) => words.startsWith('Less than 30'));

  for (let round = 1; round <= 10; round += 1) {
    await screen.findByLabelText(/^(8\d|90) seconds left/);
    if (round === 6) await press(OFFER);
    await server.advance(62);
    await act(probeServer);
    await waitFor(() => expect(warnings()).toHaveLength(round));
    await press(/^Refresh/);
  }
  await screen.findByLabelText(/^(8\d|90) seconds left/);
  await book();
  expect(warnings()).toHaveLength(10);
});

test('Field case: a lost answer to a booking ends in one trip and one hold, across a restart', async () => {
  const rider = await openRequest();
  await reachConfirm();
  await server.control('faults', { method: 'POST', path: '/trips', times: 1, dropResponse: true });
  await press(/^Book ride/);
  await screen.findByText('Checking your booking');

  await openApp({ path: '/home' });
  await see(BOOKED);
  expect(await upcoming(rider)).toHaveLength(1);
  expect(await server.ledger()).toMatchObject([{ state: 'authorised' }]);
});

test('from Home, a repeat takes 3 presses and a saved place 4', async () => {
  const rider = await createRider();
  await rider.api('POST', '/places', { label: 'School', ...STOPS.college });
  const cancel = (trip) => rider.api('POST', `/trips/${trip.id}/cancel`, {});
  await cancel(await bookTrip(rider));
  device.location = { status: 'granted', point: STOPS.transitCenter };

  for (const presses of [
    [/^Book again: /, OFFER, /^Book ride/],
    ['Ride to School', 'Find rides', OFFER, /^Book ride/],
  ]) {
    await openApp({ rider, path: '/home' });
    for (const name of presses) await press(name);
    await see(BOOKED);
    await cancel((await upcoming(rider))[0]);
  }
});

test('an old position is not a starting point while a new one is being found', async () => {
  device.location = { status: 'granted', point: STOPS.transitCenter };
  await locate();
  const points = [];
  const stop = useLocationStore.subscribe(
    ({ isLocating, point }) => isLocating && points.push(point),
  );
  await locate();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 120_000);
  await locate();
  clock.mockRestore();
  stop();
  expect(points).toEqual([expect.objectContaining({ lat: STOPS.transitCenter.lat }), null]);
});

test('a stop that is not confirmed is never promised to be step-free', async () => {
  const rider = await createRider({ profile: { accessibilityNeeds: ['step_free'] } });
  await openApp({ rider, path: '/home' });
  await press('Where to?');
  await pickStop('Where to?', 'River Rd & 2nd Ave');
  await pickStop('Where from?', 'Fairground Rd & Hospital Dr');
  await press('Find rides');
  await screen.findByRole('button', { name: /^Choose ride 1 of \d, best step-free access/ });
  await press(/^Choose ride 2 of .*not confirmed/);
  await screen.findByText('We will arrange a ramp.');
});
