import { act, screen, waitFor } from '@testing-library/react-native';

import { startNoticeDelivery } from '@/lib/notice-delivery';
import { useNoticeStore } from '@/lib/notice-store';
import { serverNow } from '@/lib/server-clock';
import { cachedTrip, storeTrip } from '@/lib/trip-cache';

import { openApp, press, see, setAppState, untilSocketIs } from './support/app';
import { device, deviceEvents } from './support/device';
import { network } from './support/network';
import { createScriptedPushChannel } from './support/scripted-push-channel';
import { bookTrip, createRider, server } from './support/server';

const said = (start) => device.announcements.filter((words) => words.startsWith(start));
const untilSaid = (start) => waitFor(() => expect(said(start)).not.toHaveLength(0));
const untilCaughtUp = () => waitFor(() => expect(useNoticeStore.getState().hasCaughtUp).toBe(true));

/** A trip for later, with the simulated fleet stopped so that only the test changes it. */
async function openWithTrip({ path, settings } = {}) {
  await server.control('fleet', { paused: true });
  const rider = await createRider();
  const trip = await bookTrip(rider, { inMinutes: 120 });
  await openApp({ rider, path: path ?? `/ride/${trip.id}`, settings });
  await untilSocketIs('up');
  await untilCaughtUp();
  return { rider, trip };
}

test('Field case: a trip that enters arriving is announced exactly once, as is each later state', async () => {
  await server.control('fleet', { paused: true });
  const rider = await createRider();
  const trip = await bookTrip(rider);
  await openApp({ rider, path: `/ride/${trip.id}` });
  await untilSocketIs('up');
  await untilCaughtUp();

  await server.tripEvent(trip, 'assigned');
  const { vehicleId } = await rider.api('GET', `/trips/${trip.id}`);
  const { lat, lon } = trip.pickupStop;
  await server.dispatch('POST', '/dispatch/positions', [{ vehicleId, lat, lon, heading: 0 }]);
  await server.advance(5);
  await untilSaid('Your van is almost there');
  await server.tripEvent(trip, 'boarded');
  await untilSaid('You are on board');
  await server.tripEvent(trip, 'completed');
  await untilSaid('You have arrived');

  for (const start of ['Your van is almost there', 'You are on board', 'You have arrived']) {
    expect(said(start)).toHaveLength(1);
  }
});

test('on any screen, a van that is here is shown, felt and spoken with its plate and how long it waits', async () => {
  const off = {
    dispatched: false,
    arriving: false,
    delayed: false,
    cancelled: false,
    reminder: false,
  };
  const { rider, trip } = await openWithTrip({ path: '/settings', settings: { notices: off } });
  await server.tripEvent(trip, 'assigned');
  await waitFor(() => expect(useNoticeStore.getState().toldIds).toHaveLength(1));
  expect(screen.queryByTestId('notice-banner')).toBeNull();
  await server.tripEvent(trip, 'arrived');

  const { vehicle } = await rider.api('GET', `/trips/${trip.id}`);
  await screen.findByText(new RegExp(`Plate: ${vehicle.plate}. It waits until .*\\d:\\d\\d`));
  expect(device.announcements).toEqual([
    expect.stringMatching(
      /^Your van is here\. Color: \w+\. Plate: R D E, \d \d \d\. It waits until/,
    ),
  ]);
  expect(device.vibrations).toHaveLength(1);

  await press(/^Your van is here/);
  await see('Your van is here');
  expect(screen.queryByTestId('notice-banner')).toBeNull();
});

test('Field case: a trip that dispatch cancels while the socket is down shows as canceled on reconnecting', async () => {
  const { trip } = await openWithTrip();
  await server.control('sockets', { down: true });
  await untilSocketIs('down');
  await server.tripEvent(trip, 'cancelled');
  await server.control('sockets', { down: false });

  await untilSocketIs('up');
  await see('Trip canceled');
  await untilSaid('We had to cancel');

  await openApp({ path: '/inbox' });
  await screen.findByRole('button', { name: 'We had to cancel your ride' });
  await untilSocketIs('up');
  expect(said('We had to cancel')).toHaveLength(1);
  expect(screen.queryByTestId('offline-banner')).toBeNull();
});

test('in the background a notice is a system notification that opens its trip, and positions stop', async () => {
  device.alerts.status = 'granted';
  const { trip } = await openWithTrip({ path: '/home' });
  await waitFor(() => expect(network.requests).toContain('GET /vehicles'));
  await setAppState('background');
  network.requests = [];
  await server.control('sockets', { down: true });
  await untilSocketIs('down');
  await server.control('sockets', { down: false });
  await server.tripEvent(trip, 'assigned');

  await waitFor(() =>
    expect(device.alerts.shown).toMatchObject([{ title: 'Your van is on the way' }]),
  );
  expect(said('Your van')).toEqual([]);
  expect(network.requests).not.toContain('GET /vehicles');

  await setAppState('active');
  await act(async () => deviceEvents.alertPress.emit(device.alerts.shown[0]));
  await see('Your van is on the way');
});

test('a reminder is scheduled once allowed, follows its toggle, and is withdrawn on cancel', async () => {
  const { rider, trip } = await openWithTrip({ path: '/settings' });
  const untilScheduled = (count) => waitFor(() => expect(device.alerts.scheduled.size).toBe(count));
  expect(device.alerts.scheduled.size).toBe(0);

  await press('Allow notifications');
  await untilScheduled(1);
  const [reminder] = device.alerts.scheduled.values();
  const due = Date.parse(trip.pickupWindowStart) - 30 * 60_000 + Date.now() - serverNow();
  expect(reminder.body).toContain(trip.pickupStop.name);
  expect(Math.abs(reminder.at - due)).toBeLessThan(30_000);

  await press('Reminder before a ride', 'switch');
  await untilScheduled(0);
  await press('Reminder before a ride', 'switch');
  await untilScheduled(1);
  await rider.api('POST', `/trips/${trip.id}/cancel`, {});
  await untilScheduled(0);
});

test('a scripted channel is heard once for each notice, and not for one that is no longer true', async () => {
  const { rider, trip } = await openWithTrip({ path: '/settings' });
  const notice = (id, type, tripId = trip.id) => ({
    id,
    type,
    tripId,
    riderId: rider.id,
    sentAt: trip.createdAt,
  });
  const channel = createScriptedPushChannel([
    notice('1', 'delayed'),
    notice('1', 'delayed'),
    notice('2', 'arrived'),
  ]);
  const stop = startNoticeDelivery(channel);
  channel.send(notice('3', 'paratransit_expiring', null));

  await untilSaid('Your paratransit approval ends soon');
  expect(device.announcements.map((words) => words.split('.')[0])).toEqual([
    'Your van is running late',
    'Your paratransit approval ends soon',
  ]);
  await press('Dismiss this notice');
  expect(screen.queryByTestId('notice-banner')).toBeNull();
  stop();
});

test('an older version of a trip never replaces a newer one', async () => {
  const { trip } = await openWithTrip();
  await server.tripEvent(trip, 'cancelled');
  await see('Trip canceled');
  expect(storeTrip(trip).state).toBe('cancelled');
  expect(cachedTrip(trip.id).state).toBe('cancelled');
});
