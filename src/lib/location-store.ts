import { type Point, SECOND } from '@rideshare/rules';
import * as Location from 'expo-location';
import { create } from 'zustand';

import { onRiderForgotten } from './rider-storage';

export type LocationStatus = 'unknown' | 'unasked' | 'granted' | 'denied';

type LocationState = { status: LocationStatus; point: Point | null; isLocating: boolean };

/** Never persisted. A position leaves the device only as one end of a trip request or a place. */
export const useLocationStore = create<LocationState>(() => ({
  status: 'unknown',
  point: null,
  isLocating: false,
}));

onRiderForgotten(() => useLocationStore.setState({ point: null }));

/** Past this age the rider may be somewhere else, and a ride would be sent to where they were. */
const FIX_LIFETIME = 60 * SECOND;

let fixedAt = 0;
useLocationStore.subscribe((now, before) => {
  if (now.point !== before.point) fixedAt = Date.now();
});

const FIX_TIMEOUT = 15 * SECOND;

/** The last two are for browsers, where expo-location would accept a position of any age. */
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.High,
  maximumAge: 0,
  timeout: FIX_TIMEOUT,
};

async function readPermission(read: () => Promise<{ status: string }>): Promise<boolean> {
  const { status } = await read().catch(() => ({ status: 'denied' }));
  if (status === 'granted') useLocationStore.setState({ status });
  else useLocationStore.setState({ status: status === 'denied' ? status : 'unasked', point: null });
  return status === 'granted';
}

async function takeFix(): Promise<Point | null> {
  const isOld = Date.now() - fixedAt > FIX_LIFETIME;
  useLocationStore.setState({ isLocating: true, ...(isOld && { point: null }) });
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Indoors, a phone can look for satellites without end.
  const fix = await Promise.race([
    Location.getCurrentPositionAsync(FIX_OPTIONS).catch(() => null),
    new Promise<null>((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT, null))),
  ]);
  clearTimeout(timer);
  const point = fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
  useLocationStore.setState({ isLocating: false, point });
  return point;
}

/** Finds the rider only if that needs no question. */
export async function locateIfAllowed(): Promise<void> {
  const isAllowed = await readPermission(Location.getForegroundPermissionsAsync);
  if (isAllowed && !useLocationStore.getState().isLocating) await takeFix();
}

/** Asks for permission if need be, so it belongs in a press. Null when refused or not found. */
export async function locate(): Promise<Point | null> {
  return (await readPermission(Location.requestForegroundPermissionsAsync)) ? takeFix() : null;
}
