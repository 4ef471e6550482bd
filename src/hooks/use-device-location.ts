import type { Point } from '@rideshare/rules';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  locate,
  locateIfAllowed,
  type LocationStatus,
  useLocationStore,
} from '@/lib/location-store';
import { watchPosition } from '@/lib/position-watch';

import { useIsInForeground } from './use-connection';

type DeviceLocation = {
  status: LocationStatus;
  point: Point | null;
  isLocating: boolean;
  /** Asks for permission if need be, so it belongs in a press. */
  locate: () => Promise<Point | null>;
};

/** Never asks by itself. `isWatching` follows the rider while the app is in front. */
export function useDeviceLocation({ isWatching = false } = {}): DeviceLocation {
  const location = useLocationStore(useShallow((state) => state));
  const isInForeground = useIsInForeground();
  const shouldWatch = isWatching && isInForeground && location.status === 'granted';

  useEffect(() => {
    if (isInForeground) void locateIfAllowed();
  }, [isInForeground]);

  useEffect(() => {
    if (shouldWatch) return watchPosition((point) => useLocationStore.setState({ point }));
  }, [shouldWatch]);

  return { ...location, locate };
}
