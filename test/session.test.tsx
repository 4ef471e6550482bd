import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { api } from '@/lib/api';
import { riderStorageKey } from '@/lib/rider-storage';
import { serverNow } from '@/lib/server-clock';

import { goOffline, goOnline, goTo, openApp, press, see, type, untilSocketIs } from './support/app';
import { device } from './support/device';
import { network } from './support/network';
import { signInAs } from './support/pages';
import { bookTrip, createRider, server } from './support/server';
import { openDatabaseAsync } from './support/sqlite';

const savedAnswers = async () => (await openDatabaseAsync()).getAllAsync('SELECT * FROM answers');
const untilSaved = (text) =>
  waitFor(async () => expect(JSON.stringify(await savedAnswers())).toContain(text));

async function signIn(email) {
  device.browse = signInAs(email);
  await press('Sign in');
}

test('Acceptance check 1: a new rider signs in, sets up a profile, and sees the zone and no trips', async () => {
  await openApp();
  await signIn('new@example.org');
  await see('Set up your profile');
  await type('First name', 'Sample');
  await type('Mobile number', '(202) 555-0134');
  await press('I use a wheelchair or scooter', 'checkbox');
  await press('Save and continue');

  await waitFor(() => expect(screen.UNSAFE_getAllByType('Polygon')).not.toHaveLength(0));
  await press('My trips', 'tab');
  await screen.findByText('No trips yet – book your first ride.');
  const rider = await createRider({ email: 'new@example.org', profile: null, card: null });
  expect(await rider.api('GET', '/riders/me')).toMatchObject({
    firstName: 'Sample',
    accessibilityNeeds: ['wheelchair'],
    paratransitState: 'none',
  });
});

test('a sign-in that is closed, or answered with the wrong state, can be tried again', async () => {
  await createRider();
  await openApp();
  await press('Sign in');
  await screen.findByText('Sign-in did not finish. Try again.');

  const browse = jest.fn(async (page) =>
    (await signInAs('rider@example.org')(page)).replace('state=', 'state=other'),
  );
  device.browse = browse;
  await press('Sign in');
  await browse.mock.results[0].value;
  await screen.findByText('Sign-in did not finish. Try again.');
  expect(network.requests).not.toContain('POST /auth/session');

  await signIn('rider@example.org');
  await screen.findByRole('tab', { name: 'Home' });
});

test('a 401 leads to sign-in and keeps what the rider had begun, until another rider signs in', async () => {
  const rider = await createRider();
  await createRider({ email: 'other@example.org' });
  const begun = riderStorageKey('begun');
  await AsyncStorage.setItem(begun, 'a booking');
  await openApp({ rider, path: '/settings' });
  await untilSocketIs('up');

  await rider.api('DELETE', '/auth/session');
  await screen.findByText('You were signed out. Sign in again.');
  await signIn(rider.email);
  await screen.findByRole('tab', { name: 'Home' });
  expect(await AsyncStorage.getItem(begun)).toBe('a booking');

  await server.control('faults', {
    method: 'DELETE',
    path: '/riders/me',
    times: 1,
    status: 401,
    code: 'unauthorised',
  });
  await goTo('/delete-account');
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('You were signed out. Sign in again.');
  await signIn('other@example.org');
  await screen.findByRole('tab', { name: 'Home' });
  expect(await AsyncStorage.getItem(begun)).toBeNull();
});

test('signing out ends the session and leaves nothing of the rider on the device', async () => {
  const rider = await createRider();
  const trip = await bookTrip(rider, { inMinutes: 120 });
  device.alerts.status = 'granted';
  await AsyncStorage.setItem(riderStorageKey('begun'), 'a booking');
  await openApp({ rider, path: '/settings', settings: { theme: 'dark' } });
  await untilSaved(trip.id);
  await waitFor(() => expect(device.alerts.scheduled.size).toBe(1));

  await press('Sign out');
  await see('Sign out?');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  await waitFor(() => expect(rider.api('GET', '/riders/me')).rejects.toThrow('401'));
  const disk = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(disk).not.toMatch(new RegExp(`${rider.token}|${rider.id}|a booking`));
  expect(disk).toContain('dark');
  expect(await savedAnswers()).toEqual([]);
  expect(device.alerts.scheduled.size).toBe(0);
  await untilSocketIs('down');
});

test('Acceptance check 10: started offline, the trip shows under the Offline banner with Cancel off', async () => {
  const rider = await createRider();
  const trip = await bookTrip(rider, { inMinutes: 120 });
  await openApp({ rider, path: '/my-trips' });
  await untilSaved(trip.id);
  await untilSaved('Sample Town');

  network.isUp = false;
  await openApp({ path: '/my-trips' });
  await screen.findByTestId('offline-banner');
  await press(new RegExp(trip.dropoffStop.name), 'link');
  expect(await screen.findByRole('button', { name: 'Cancel trip' })).toBeDisabled();

  await goOnline();
  await screen.findByRole('button', { name: 'Cancel trip', disabled: false });
  expect(screen.queryByTestId('offline-banner')).toBeNull();
});

test('Field case: a cancellation tried offline is not sent on reconnecting', async () => {
  const rider = await createRider();
  const trip = await bookTrip(rider, { inMinutes: 120 });
  await openApp({ rider, path: `/ride/${trip.id}` });
  await press('Cancel trip');
  await untilSocketIs('up');

  // The network goes before the app has noticed, so the button is still on.
  network.isUp = false;
  await press('Cancel for free');
  await screen.findByText(/We cannot reach the service/);
  await goOffline();
  network.requests = [];
  await expect(api.post(`/trips/${trip.id}/cancel`, {})).rejects.toMatchObject({ code: 'offline' });

  await goOnline();
  await untilSocketIs('up');
  await waitFor(() => expect(network.requests).toContain(`GET /trips/${trip.id}`));
  expect(network.requests.filter((request) => request.startsWith('POST'))).toEqual([]);
  expect(await rider.api('GET', `/trips/${trip.id}`)).toMatchObject({ state: 'booked' });
});

test('a slow call shows progress, times out after 15 s and offers a retry', async () => {
  expect(api.defaults.timeout).toBe(15_000);
  await openApp({ rider: await createRider(), path: '/settings' });
  await server.control('faults', {
    method: 'GET',
    path: '/payment-methods',
    times: 1,
    delayMs: 5000,
  });
  const shorten = api.interceptors.request.use((call) =>
    call.url === '/payment-methods' ? { ...call, timeout: 1000 } : call,
  );

  await goTo('/cards');
  await screen.findByRole('progressbar');
  await screen.findByText(/That took too long/);
  api.interceptors.request.eject(shorten);
  expect(screen.queryByTestId('offline-banner')).toBeNull();
  await press('Try again');
  await screen.findByText('Visa ending in 4242');
});

test("the app keeps the server's time, not the device's", async () => {
  await server.advance(3 * 3600);
  await api.get('/health');
  expect(Math.abs(serverNow() - (await server.now()))).toBeLessThan(60_000);
});
