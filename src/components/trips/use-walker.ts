import { HOUR, isWaiting, MINUTE, type Point, type Trip } from '@rideshare/rules';
import { useIsFocused } from 'expo-router';

import { useDeviceLocation } from '@/hooks/use-device-location';
import { useNow } from '@/hooks/use-now';

type Walker = {
  /** Where the rider is now, or null when the walk is still measured from the trip's origin. */
  point: Point | null;
  /** Set while asking for the location could help. */
  locate: (() => void) | null;
};

/** Follows the rider to the stop. Long before pickup, where they are says nothing of the walk. */
export function useWalker(trip: Trip): Walker {
  const now = useNow(MINUTE);
  const isFocused = useIsFocused();
  const isSoon = isWaiting(trip.state) && Date.parse(trip.pickupWindowStart) - now < HOUR;
  const { point, status, locate } = useDeviceLocation({ isWatching: isSoon && isFocused });
  return {
    point: isSoon ? point : null,
    locate: isSoon && status === 'unasked' ? () => void locate() : null,
  };
}
