import type { Point } from '@rideshare/rules';
import { Accuracy, watchPositionAsync } from 'expo-location';

const STEP_METRES = 5;

/** Answers the way to stop. */
export function watchPosition(onMove: (point: Point) => void): () => void {
  const watch = watchPositionAsync(
    { accuracy: Accuracy.High, distanceInterval: STEP_METRES },
    ({ coords }) => onMove({ lat: coords.latitude, lon: coords.longitude }),
  ).catch(() => null);
  return () => void watch.then((subscription) => subscription?.remove());
}
