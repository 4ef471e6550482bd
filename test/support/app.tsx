import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Modal } from 'react-native';

import { useConnectionStore } from '@/lib/connection-store';
import { queryClient } from '@/lib/query-client';

import { device, deviceEvents, stores } from './device';
import { network } from './network';

const settle = () => act(() => new Promise((resolve) => setImmediate(resolve)));

/** Ends the app as the system would: memory is lost, and the disk stays as it was. */
export async function quitApp() {
  await cleanupAsync();
  await settle();
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  device.isDiskFrozen = true;
  for (const store of stores) store.setState(store.getInitialState(), true);
  queryClient.clear();
  focusManager.setFocused(undefined);
  await settle();
  await AsyncStorage.clear();
  if (disk.length > 0) await AsyncStorage.multiSet(disk);
  device.isDiskFrozen = false;
}

/** Starts the whole route tree at `path`: signed in as `rider`, or as the disk has it. */
export async function openApp({ rider, path = '/', settings } = {}) {
  const routes = getMockContext('./src/app');
  routes.keys().forEach(routes);
  await quitApp();
  const save = (key, state) => AsyncStorage.setItem(key, JSON.stringify({ state, version: 0 }));
  if (settings) await save('settings', settings);
  if (rider) {
    await save('session', { token: rider.token, riderId: rider.id, hasProfile: rider.hasProfile });
  }
  for (const store of stores) await store.persist?.rehydrate();
  render(<ExpoRoot context={routes} location={path} />);
  await screen.findAllByRole('heading');
}

export const goTo = (path) => act(async () => router.push(path));

/** Waits until the control is there and enabled, then presses it. An open sheet covers the rest. */
export async function press(name, role = 'button') {
  const control = await waitFor(() => {
    const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
    return (sheet ? within(sheet) : screen).getByRole(role, { name, disabled: false });
  });
  fireEvent.press(control);
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** Waits for a screen's or a section's heading. */
export const see = (name) => screen.findByRole('heading', { name });

export const untilSocketIs = (state) =>
  waitFor(() => expect(useConnectionStore.getState().isSocketUp).toBe(state === 'up'));

async function setNetwork(isUp) {
  network.isUp = isUp;
  if (!isUp) network.dropConnections();
  await waitFor(() => {
    deviceEvents.network.emit({ isConnected: isUp });
    expect(useConnectionStore.getState().isOffline).toBe(!isUp);
  });
}

/** For an app that is open. To start one offline, set `network.isUp = false` first. */
export const goOffline = () => setNetwork(false);
export const goOnline = () => setNetwork(true);

export const setAppState = (state) => act(async () => deviceEvents.appState.emit(state));

export async function walkTo(point) {
  device.location.point = point;
  await act(async () => deviceEvents.position.emit(point));
}
