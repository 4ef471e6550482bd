import type { TripMode } from './shapes/booking';
import type { Refusal } from './shapes/errors';
import type { Trip, TripState } from './shapes/trip';
import { MINUTE, SECOND } from './time';

const WAITING_STATES = ['booked', 'dispatched', 'arriving'] as const;
const ACTIVE_STATES = [...WAITING_STATES, 'onboard'] as const;

const TRIP_LIMITS: Record<TripMode, number> = { now: 1, scheduled: 5 };
export const ARRIVING_WITHIN = 3 * MINUTE;
export const FREE_CANCELLATION_NOTICE = 10 * MINUTE;
export const NO_SHOW_GRACE = 5 * MINUTE;
/** How long after the promised window dispatch gives up on a vehicle that has not come. */
export const GIVE_UP_AFTER = 30 * MINUTE;
export const REMINDER_NOTICE = 30 * MINUTE;
export const POSITION_INTERVAL = 5 * SECOND;
const POSITION_STALE_AFTER = 60 * SECOND;

/** The rider has not boarded, and the trip has not ended. */
export function isWaiting(state: TripState): boolean {
  return WAITING_STATES.some((waiting) => waiting === state);
}

export function isActive(state: TripState): boolean {
  return ACTIVE_STATES.some((active) => active === state);
}

/** `activeModes` holds the mode of each of the rider's active trips. */
export function checkTripLimit(activeModes: readonly TripMode[], mode: TripMode): Refusal | null {
  const count = activeModes.filter((active) => active === mode).length;
  return count < TRIP_LIMITS[mode] ? null : { code: 'trip_limit' };
}

/** The moment at which a rider who has not boarded a waiting vehicle becomes a no-show. */
export function waitsUntil(trip: Pick<Trip, 'pickupWindowEnd'>): number {
  return Date.parse(trip.pickupWindowEnd) + NO_SHOW_GRACE;
}

type CancellationTerms = {
  isLate: boolean;
  chargeCents: number;
  /** Cancelling is free before this instant; null when it is free until boarding. */
  freeUntil: number | null;
};

type Cancellable = Pick<
  Trip,
  'pickupWindowStart' | 'pickupWindowEnd' | 'fareCents' | 'chargeLateCancellation'
> &
  Partial<Pick<Trip, 'isDelayed' | 'arrivedAt'>>;

/** What a rider's cancellation at `now` would cost. It takes an offer as well as a trip. */
export function cancellationTerms(trip: Cancellable, now: number): CancellationTerms {
  const isOverdue = !trip.arrivedAt && now > Date.parse(trip.pickupWindowEnd);
  if (trip.isDelayed || isOverdue) return { isLate: false, chargeCents: 0, freeUntil: null };
  const lateFrom = Date.parse(trip.pickupWindowStart) - FREE_CANCELLATION_NOTICE;
  const isLate = now >= lateFrom;
  const canCharge = trip.chargeLateCancellation && trip.fareCents > 0;
  return {
    isLate,
    chargeCents: isLate && canCharge ? trip.fareCents : 0,
    freeUntil: canCharge ? lateFrom : null,
  };
}

export function isPositionStale(updatedAt: string | number, now: number): boolean {
  return now - new Date(updatedAt).getTime() > POSITION_STALE_AFTER;
}
