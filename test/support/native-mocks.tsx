/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
import 'react-native-gesture-handler/jestSetup';

import { AccessibilityInfo, AppState, Vibration } from 'react-native';

import { device as mockDevice, deviceEvents as mockEvents, stores as mockStores } from './device';

AppState.addEventListener = (type, listener) =>
  type === 'change' ? mockEvents.appState.listen(listener) : { remove() {} };
AccessibilityInfo.announceForAccessibility = (words) => mockDevice.announcements.push(words);
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;
Vibration.vibrate = (pattern) => mockDevice.vibrations.push(pattern);

// The real library, which also lists the stores that it makes.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const create = (creator) => {
    if (!creator) return create;
    const store = zustand.create(creator);
    mockStores.add(store);
    return store;
  };
  return { ...zustand, create };
});

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => []) }));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener) => mockEvents.network.listen(listener).remove,
}));

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  loadAsync: async () => {},
  isLoaded: () => true,
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `rideshare://${path.replace(/^\//, '')}`,
  addEventListener: () => ({ remove() {} }),
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: () => ({ type: 'failed' }),
  openAuthSessionAsync: async (page) => {
    const url = await mockDevice.browse?.(page);
    return url ? { type: 'success', url } : { type: 'cancel' };
  },
}));

function mockPermission(name) {
  const read = async () => {
    const { status } = mockDevice[name];
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  };
  const ask = async () => {
    if (mockDevice[name].status === 'undetermined')
      mockDevice[name].status = mockDevice[name].answer;
    return read();
  };
  return { read, ask };
}

jest.mock('expo-location', () => {
  const toFix = ({ lat, lon }) => ({ coords: { latitude: lat, longitude: lon } });
  return {
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: mockPermission('location').read,
    requestForegroundPermissionsAsync: mockPermission('location').ask,
    getCurrentPositionAsync: async () => toFix(mockDevice.location.point),
    watchPositionAsync: async (_options, onMove) =>
      mockEvents.position.listen((point) => onMove(toFix(point))),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: mockPermission('alerts').read,
  requestPermissionsAsync: mockPermission('alerts').ask,
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: (listener) =>
    mockEvents.alertPress.listen((content) => listener({ notification: { request: { content } } })),
  scheduleNotificationAsync: async ({ identifier, content, trigger }) => {
    if (!trigger.date) mockDevice.alerts.shown.push(content);
    else mockDevice.alerts.scheduled.set(identifier, { ...content, identifier, at: trigger.date });
  },
  getAllScheduledNotificationsAsync: async () => [...mockDevice.alerts.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => mockDevice.alerts.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockDevice.alerts.scheduled.clear(),
  dismissAllNotificationsAsync: async () => mockDevice.alerts.shown.splice(0),
}));

jest.mock('react-native-maps', () => require('./maps'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
