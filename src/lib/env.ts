import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEMO_PORT = 4000;

/** A browser calls the server that served it; a phone in development, the computer running Metro. */
function defaultApiUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return `http://${metroHost ?? 'localhost'}:${DEMO_PORT}`;
}

/** Expo writes `EXPO_PUBLIC_*` values into the bundle when it is built. */
export const env = {
  apiUrl: (process.env.EXPO_PUBLIC_API_URL || defaultApiUrl()).replace(/\/+$/, ''),
};
