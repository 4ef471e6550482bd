import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { useSettings } from '@/lib/settings-store';

/** Without a key, Google's map view ends the app with no error that JavaScript could catch. */
function lacksKey(): boolean {
  return Platform.OS === 'android' && Constants.expoConfig?.extra?.hasAndroidMapsKey === false;
}

/** A map that has failed stays away until the app starts again. */
const useMapHealth = create(() => ({ hasFailed: false }));

export function noteMapFailure(): void {
  useMapHealth.setState({ hasFailed: true });
}

export function useIsMapShown(): boolean {
  const hideMaps = useSettings((settings) => settings.hideMaps);
  const hasFailed = useMapHealth((health) => health.hasFailed);
  return !hideMaps && !hasFailed && !lacksKey();
}
