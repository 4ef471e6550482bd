import type { Point } from '@rideshare/rules';

export function toLatLng({ lat, lon }: Point): [lat: number, lng: number] {
  return [lat, lon];
}
