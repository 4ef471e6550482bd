import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { stopsInView } from '@/components/map/stops-in-view';

import { goTo, openApp, press, see, setAppState, untilSocketIs, walkTo } from './support/app';
import { device } from './support/device';
import { network } from './support/network';
import { bookTrip, createRider, server, STOPS } from './support/server';

const mockBuild = {};
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const readConfig = () => ({ ...actual.default.expoConfig, extra: mockBuild });
  const constants = Object.create(actual.default, { expoConfig: { get: readConfig } });
  return { ...actual, __esModule: true, default: constants };
});

beforeEach(() => {
  mockBuild.hasAndroidMapsKey = true;
});

const METRES_PER_DEGREE = 111_195;
const southOf = ({ lat, lon }, metres) => ({ lat: lat - metres / METRES_PER_DEGREE, lon });
const polls = () => network.requests.filter((request) => request === 'GET /vehicles').length;

/** A trip whose van is assigned, with the simulated fleet stopped so that only the test moves it. */
async function follow({ settings, ...request } = {}) {
  await server.control('fleet', { paused: true });
  const rider = await createRider();
  const { id } = await bookTrip(rider, request);
  await server.tripEvent({ id }, 'assigned');
  const trip = await rider.api('GET', `/trips/${id}`);
  await openApp({ rider, path: `/ride/${id}`, settings });
  await screen.findByText(trip.vehicle.plate);
  return { rider, trip };
}

test('Acceptance check 9: a van that is silent for 70 seconds is greyed out and "last seen"', async () => {
  const { trip } = await follow();
  await screen.findByTestId('van-live', { includeHiddenElements: true });
  await untilSocketIs('up');
  await server.control('fleet', { silence: trip.vehicleId });
  await server.advance(70);

  await screen.findByTestId('van-stale', { includeHiddenElements: true });
  expect(screen.getByText('last seen 1 min ago', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByTestId('van-live', { includeHiddenElements: true })).toBeNull();
});

test('Field case: an old position is spoken as "last seen", on the marker and in the list', async () => {
  await server.control('fleet', { paused: true });
  await openApp({ rider: await createRider(), path: '/nearby' });
  await press('Vans', 'tab');
  await untilSocketIs('up');
  await server.control('fleet', { silence: 'van-1' });
  await server.advance(70);

  await screen.findByRole('img', { name: /plate R D E, 2 1 4\. last seen 1 minute ago/ });
  await screen.findByLabelText(
    /plate R D E, 2 1 4, [\d.]+ (feet|miles?) \w+, last seen 1 minute ago/,
  );
  await waitFor(() => expect(screen.getAllByRole('img', { name: /last seen/ })).toHaveLength(1));
});

test('Field case: minutes and distances are spoken in full, and the way follows the rider', async () => {
  const from = southOf(STOPS.college, 120);
  device.location = { status: 'granted', point: from };
  const { rider, trip } = await follow({ from, inMinutes: 65 });
  const eta = Date.parse((await rider.api('GET', `/trips/${trip.id}`)).etaPickup);
  await untilSocketIs('up');
  await server.control('clock', { set: new Date(eta - 10.9 * 60_000) });
  await screen.findByLabelText('Pickup in about 11 minutes');

  await walkTo(southOf(trip.pickupStop, 120));
  await screen.findByLabelText(
    'The stop is 390 feet north of you, in a straight line. Allow 3 minutes.',
  );
  await walkTo(southOf(trip.pickupStop, -60));
  await screen.findByLabelText(/^The stop is 200 feet south of you/);
  await walkTo(southOf(trip.pickupStop, 5));
  await screen.findByText('You are at the stop.');
  expect(device.announcements.join()).not.toMatch(/The stop is|Pickup in about/);
});

test('Field case: with the map hidden, a trip is followed to its end', async () => {
  const { trip } = await follow({ settings: { hideMaps: true } });
  expect(screen.queryByTestId('zone-map')).toBeNull();
  await screen.findByLabelText(/^[\d.]+ (feet|miles?) from your stop$/);

  await server.tripEvent(trip, 'arrived');
  await see('Your van is here');
  expect(screen.getByLabelText(/^It waits for you until \d/)).toBeTruthy();
  await press('Find my van');
  await screen.findByText('Sample');
  expect(screen.getByLabelText(/van, plate R D E, \d \d \d$/)).toBeTruthy();
  const felt = device.vibrations.length;
  await press('Feel the arrival signal');
  expect(device.vibrations.length).toBeGreaterThan(felt);

  await server.tripEvent(trip, 'boarded');
  await see('You are on board');
  expect(screen.queryByRole('button', { name: 'Cancel trip' })).toBeNull();
  await server.tripEvent(trip, 'completed');
  await see('Rate trip');
});

test.each([true, false])(
  'only Android needs a maps key to show the map (has one: %s)',
  async (hasAndroidMapsKey) => {
    mockBuild.hasAndroidMapsKey = hasAndroidMapsKey;
    await follow();
    const maps = hasAndroidMapsKey || Platform.OS !== 'android' ? 1 : 0;
    expect(screen.queryAllByTestId('zone-map')).toHaveLength(maps);
    await waitFor(() => expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(maps));
  },
);

test('Field case: a van that never comes makes no no-show and no charge', async () => {
  const { trip } = await follow();
  await untilSocketIs('up');
  const windowEnd = Date.parse(trip.pickupWindowEnd);
  await server.control('clock', { set: new Date(windowEnd + 5 * 60_000) });
  await screen.findByText('Running late');
  expect(screen.getByText('Cancel for free until you board.')).toBeTruthy();

  await server.control('clock', { set: new Date(windowEnd + 30 * 60_000) });
  await screen.findByText(/^No van could reach you/);
  await screen.findByText(/^You were not charged\. We/);
  expect(await server.ledger()).toMatchObject([{ state: 'voided' }]);
});

test('without the socket, positions are polled while a map shows, and not once it is hidden', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const pass = async (seconds) => {
    const before = polls();
    await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
    await server.now();
    return polls() - before;
  };
  await server.control('sockets', { down: true });
  await openApp({ rider: await createRider(), path: '/nearby' });
  await screen.findAllByRole('img', { name: /van, plate/ });
  expect(await pass(6)).toBeGreaterThan(0);

  await setAppState('background');
  expect(await pass(12)).toBe(0);
  await setAppState('active');
  await goTo('/help');
  await see('Help');
  await server.now();
  expect(await pass(12)).toBe(0);
});

test('stops are drawn only where a thumb can tell them apart, bus stops first', () => {
  const stops = [
    { id: 'crowded', kind: 'virtual', lon: 100, lat: 100 },
    { id: 'bus', kind: 'bus', lon: 120, lat: 100 },
    { id: 'apart', kind: 'virtual', lon: 200, lat: 100 },
    { id: 'off the map', kind: 'bus', lon: 400, lat: 100 },
  ];
  const view = { width: 300, height: 300, toPixel: ({ lat, lon }) => ({ x: lon, y: lat }) };
  const shownAt = (metresPerPixel) =>
    stopsInView(stops, { ...view, metresPerPixel }).map(({ stop }) => stop.id);
  expect(shownAt(3)).toEqual(['bus', 'apart']);
  expect(shownAt(30)).toEqual([]);
});
