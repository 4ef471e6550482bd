import { HOUR, metresBetween, type Point } from '@rideshare/rules';

import type { TravelModel } from '../../service/service';

/** Milliseconds to drive between two points. */
export function travelTime(travel: TravelModel, from: Point, to: Point): number {
  const kilometres = (metresBetween(from, to) * travel.detourFactor) / 1000;
  return Math.round((kilometres / travel.speedKmh) * HOUR);
}
