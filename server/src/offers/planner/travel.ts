import { HOUR, metresBetween, type Point } from '@rideshare/rules';

import type { TravelModel } from '../../service/service';

/** Milliseconds to drive between two points that lie this far apart in a straight line. */
export function timeToCover(travel: TravelModel, metres: number): number {
  return Math.round(((metres * travel.detourFactor) / (travel.speedKmh * 1000)) * HOUR);
}

export function travelTime(travel: TravelModel, from: Point, to: Point): number {
  return timeToCover(travel, metresBetween(from, to));
}
