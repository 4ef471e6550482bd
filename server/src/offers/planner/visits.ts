import type { Point } from '@rideshare/rules';

import type { Visit } from './types';
import type { Load } from './vehicles';

const EMPTY: Load = { seats: 0, wheelchairSpaces: 0 };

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

export function loadOnBoard(visits: readonly Visit[]): Load {
  return visits
    .filter(({ ride }) => ride.boardedAt !== null)
    .reduce((load, { ride }) => loadAfter(load, { kind: 'pickup', ride }), EMPTY);
}
