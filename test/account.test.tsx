import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';
import { act, screen, waitFor } from '@testing-library/react-native';

import { reportError, startCrashReports } from '@/lib/crashes';

import { goOffline, goTo, openApp, press, see, type, untilSocketIs } from './support/app';
import { device } from './support/device';
import { enterCard } from './support/pages';
import { bookTrip, createRider, server, STOPS } from './support/server';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({}),
  recordError: jest.fn(),
}));

test('Field case: a phone number is stored the same however it is typed', async () => {
  const rider = await createRider({ profile: { phone: '+12025550199' }, isApproved: true });
  await openApp({ rider, path: '/settings' });
  for (const typed of ['202.555.0134', '+1 202 555 0134', '(202) 555-0134']) {
    await press('Profile');
    await type('Mobile number', typed);
    await press('Save');
    await see('Settings');
    expect(await rider.api('GET', '/riders/me')).toMatchObject({
      phone: '+12025550134',
      paratransitState: 'approved',
    });
  }
});

test('the profile form names each problem, and loses nothing to a failed save or Back', async () => {
  await openApp({ rider: await createRider(), path: '/settings' });
  await press('Profile');
  await type('First name', ' ');
  await type('Mobile number', '555');
  await press('Save');
  await screen.findByText('Fill this in.');
  await screen.findByText(/Enter a full phone number/);

  await type('First name', 'Test');
  await type('Mobile number', '2025550134');
  await server.control('faults', { method: 'PUT', path: '/riders/me', times: 1, status: 500 });
  await press('Save');
  await screen.findByText(/Something went wrong on our side/);
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Test');
  await press('Back');
  await press('Leave');
  await see('Settings');
});

test('cards are added on the processor’s page, made the default and deleted, but not offline or in use', async () => {
  const rider = await createRider({ card: null });
  await openApp({ rider, path: '/cards' });
  await screen.findByText('No cards yet');
  device.browse = enterCard('tok_visa');
  await press('Add a card');
  await screen.findByText('Visa ending in 4242 added.');
  await bookTrip(rider, { inMinutes: 120 });
  device.browse = enterCard('tok_declined');
  await press('Add a card');
  await press('Make default: Visa ending in 0002');
  await screen.findByText('Visa ending in 0002 is now your default.');

  await press('Delete Visa ending in 4242');
  await press('Delete card');
  await screen.findByText(/This card pays for a trip that has not ended/);
  await press('Keep card');
  await press('Delete Visa ending in 0002');
  await press('Delete card');
  await screen.findByText('Visa ending in 0002 deleted.');
  expect(await rider.api('GET', '/payment-methods')).toMatchObject([
    { last4: '4242', isDefault: true },
  ]);

  await goOffline();
  expect(screen.getByRole('button', { name: 'Add a card' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete Visa ending in 4242' })).toBeDisabled();
});

test('a paratransit ID goes from pending to approved to expired, and can be removed', async () => {
  await server.control('clock', { set: '2031-03-01T18:00:00Z' });
  const rider = await createRider();
  const decide = (decision) =>
    server.dispatch('PUT', `/dispatch/paratransit/${rider.id}`, decision);
  await openApp({ rider, path: '/paratransit' });
  await untilSocketIs('up');
  await press('Add your ID');
  await type('Paratransit ID', 'TEST-7');
  await press('Send for checking');
  await see('Pending');
  await screen.findByText('Your ID: TEST-7');

  await decide({ state: 'approved', expires: '2031-06-01' });
  await see('Approved');
  await screen.findByText(/Last valid day: .*May 31, 2031/);
  await decide({ state: 'expired' });
  await see('Expired');
  await screen.findByLabelText(/^Call /);

  await press('Remove ID');
  await see('Remove your ID?');
  await press('Remove ID');
  await see('No ID added');
});

test('places are saved from a search or the current location, renamed and deleted', async () => {
  const rider = await createRider();
  device.location.point = STOPS.college;
  await openApp({ rider, path: '/saved-places' });
  await press('Add a place');
  await type(/^Search/, 'public library');
  await press(/^Public Library/);
  const heardBefore = device.announcements.length;
  await act(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  expect(device.announcements.slice(heardBefore)).toEqual([]);
  await type('Name', 'x'.repeat(31));
  await press('Save');
  await screen.findByText(/This is too long/);
  await type('Name', 'Work');
  await press('Save');
  await screen.findByText('Near Public Library');

  await press('Add a place');
  await press(/current location/i);
  await type('Name', 'Home');
  await press('Save');
  await press('Rename Home');
  await type('Name', 'School');
  await press('Save');
  await screen.findByText('School saved.');
  await press('Delete Work');
  await press('Delete place');
  await screen.findByText('Work deleted.');
  expect(await rider.api('GET', '/places')).toMatchObject([{ label: 'School', ...STOPS.college }]);
});

test('Acceptance check 12: deleting the account is blocked, with the reason, until the trip has ended', async () => {
  const rider = await createRider();
  const trip = await bookTrip(rider, { inMinutes: 120 });
  await openApp({ rider, path: '/settings' });
  await press('Delete account');
  await screen.findByText('You have a trip that has not ended. Finish or cancel it first.');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await untilSocketIs('up');
  await rider.api('POST', `/trips/${trip.id}/cancel`, {});
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('Your account was deleted.');
  await expect(rider.api('GET', '/riders/me')).rejects.toThrow('401');
});

test('the language changes at once and outlasts a restart', async () => {
  await openApp({ rider: await createRider(), path: '/settings' });
  await goTo('/display');
  await press('Español', 'radio');
  await see('Idioma y pantalla');
  await press('Alto contraste', 'radio');
  await openApp({ path: '/display' });
  await screen.findByRole('radio', { name: 'Alto contraste', checked: true });
});

test('crash reports need Firebase’s config, and carry where an error was thrown but not its words', async () => {
  const personal = 'Sample uses a wheelchair\n    at rider@example.org:38:100';
  startCrashReports();
  reportError(new TypeError(personal));
  expect(recordError).not.toHaveBeenCalled();

  const sendCrash = jest.fn();
  let handler = sendCrash;
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockImplementation(() => handler);
  jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation((next) => (handler = next));
  getApps.mockReturnValue([{}]);
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  globalThis.__DEV__ = false;
  startCrashReports();
  globalThis.__DEV__ = true;
  delete globalThis.HermesInternal;
  reportError(Object.assign(new TypeError(personal), { config: { data: personal } }));
  reportError(personal);
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, new SyntaxError(personal));
  handler(new RangeError(personal), true);

  await waitFor(() => expect(recordError).toHaveBeenCalledTimes(3));
  const reports = [...recordError.mock.calls.map((call) => call[1]), sendCrash.mock.calls[0][0]];
  expect(reports.map(({ message }) => message)).toEqual([
    'TypeError',
    'Thrown string',
    'SyntaxError',
    'RangeError',
  ]);
  expect(reports[0].stack).toContain('account.test.tsx');
  for (const report of reports) {
    expect(JSON.stringify({ ...report, stack: report.stack })).not.toMatch(
      /Sample|wheelchair|example/,
    );
  }
});
