import type { Point } from '../shapes/common';

/** A match, and what decides its rank: the lower the better, in the order of these fields. */
export type Ranked<T> = {
  place: T;
  alias: string | null;
  cost: number;
  tieBreak: number;
  order: number;
};

function isBetter<T>(a: Ranked<T>, b: Ranked<T>): boolean {
  return (a.cost - b.cost || a.tieBreak - b.tieBreak || a.order - b.order) < 0;
}

/**
 * Adds a match to a sorted list of at most `limit`, with each place once. One letter can match
 * every stop, and sorting them all would take longer than the search.
 */
export function keepBest<T>(best: Ranked<T>[], match: Ranked<T>, limit: number): void {
  const worst = best[limit - 1];
  if (worst && !isBetter(match, worst)) return;
  const rival = best.find(({ place }) => place === match.place);
  if (rival && isBetter(rival, match)) return;
  if (rival) best.splice(best.indexOf(rival), 1);
  const at = best.findIndex((other) => isBetter(match, other));
  best.splice(at < 0 ? best.length : at, 0, match);
  best.splice(limit);
}

/** Grows with distance. A flat map orders a city's stops as the globe does, at far less cost. */
export function distanceRankFrom(origin: Point): (point: Point) => number {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  return ({ lat, lon }) => (lat - origin.lat) ** 2 + ((lon - origin.lon) * lonScale) ** 2;
}
