import { metresBetween, type Point } from '@rideshare/rules';

import type { Visit } from './types';
import type { Load } from './vehicles';

export function placeOf({ kind, ride }: Visit): Point {
  return kind === 'pickup' ? ride.pickup : ride.dropoff;
}

/** A pickup that the vehicle has reached. These stand at the head of a run. */
export function isReached({ kind, ride }: Visit): boolean {
  return kind === 'pickup' && ride.arrivedAt !== null;
}

/** A pickup that the vehicle has yet to reach. */
export function isAwaited({ kind, ride }: Visit): boolean {
  return kind === 'pickup' && ride.arrivedAt === null;
}

export function loadAfter(load: Load, { kind, ride }: Visit): Load {
  const sign = kind === 'pickup' ? 1 : -1;
  return {
    seats: load.seats + sign * ride.seats,
    wheelchairSpaces: load.wheelchairSpaces + sign * ride.wheelchairSpaces,
  };
}

type Outline = {
  onBoard: Load;
  /** The straight line to each visit from the one before; 0 for the first. */
  metres: number[];
};

const outlines = new WeakMap<readonly Visit[], Outline>();

/** What a list of visits implies whatever the time and wherever the vehicle is. */
export function outlineOf(visits: readonly Visit[]): Outline {
  const known = outlines.get(visits);
  if (known) return known;
  const outline = {
    onBoard: visits
      .filter(({ ride }) => ride.boardedAt !== null)
      .reduce<Load>((load, { ride }) => loadAfter(load, { kind: 'pickup', ride }), {
        seats: 0,
        wheelchairSpaces: 0,
      }),
    metres: visits.map((visit, index) =>
      metresBetween(placeOf(visits[index - 1] ?? visit), placeOf(visit)),
    ),
  };
  outlines.set(visits, outline);
  return outline;
}
