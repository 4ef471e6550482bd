import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { wipeAnswers } from '@/lib/offline-database';

import { quitApp } from './app';
import { resetDevice } from './device';
import { network } from './network';
import { server } from './server';

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, which is never inside act().
const logError = console.error;
console.error = (...parts) => /not wrapped in act/.test(parts[0]) || logError(...parts);

beforeEach(async () => {
  resetDevice();
  Object.assign(network, { isUp: true, requests: [] });
  await server.control('reset');
});

afterEach(async () => {
  jest.useRealTimers();
  await quitApp();
  await AsyncStorage.clear();
  await wipeAnswers();
});

afterAll(() => network.close());
