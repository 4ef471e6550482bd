import { HOUR, type Point } from '@rideshare/rules';
import { distance } from 'geokdbush';

import type { TravelModel } from '../../service/service';

/** Milliseconds to drive between two points. */
export function travelTime(travel: TravelModel, from: Point, to: Point): number {
  // A quote asks hundreds of times, and unlike `metresBetween` this allocates nothing.
  const kilometres = distance(from.lon, from.lat, to.lon, to.lat) * travel.detourFactor;
  return Math.round((kilometres / travel.speedKmh) * HOUR);
}
