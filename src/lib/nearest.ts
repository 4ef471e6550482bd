import { metresBetween, type Point } from '@rideshare/rules';

/** Nearer than this, a phone's fix is too rough to give a direction. */
export const ARRIVED_METRES = 15;

type Measured<Place> = { place: Place; metres: number };

export function nearestFirst<Place extends Point>(
  places: readonly Place[],
  from: Point,
): Measured<Place>[] {
  return places
    .map((place) => ({ place, metres: metresBetween(from, place) }))
    .sort((a, b) => a.metres - b.metres);
}
