import type { Point } from '@rideshare/rules';

/** expo-location's web watch mixes the browser's ids with its own, and then drops the updates. */
export function watchPosition(onMove: (point: Point) => void): () => void {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) => onMove({ lat: coords.latitude, lon: coords.longitude }),
    null,
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}
