import { isWaiting } from '@rideshare/rules';

import type { TripChange } from '../trips/change-trip';
import type { TripRow } from '../trips/tables';
import type { TripEvent } from './shapes';

/** Each judge gives the change, nothing for a repeat, or null for an event that cannot be. */
type Judge = (trip: TripRow, at: number, event: TripEvent) => TripChange | null;

/** A vehicle that comes after the window has ended takes the window with it. */
function arrival(trip: TripRow, at: number): TripChange {
  const came = { arrivedAt: at, etaPickup: at, dispatchedAt: trip.dispatchedAt ?? at };
  if (at <= trip.pickupWindowEnd) return came;
  const length = trip.pickupWindowEnd - trip.pickupWindowStart;
  return { ...came, pickupWindowStart: at, pickupWindowEnd: at + length, isDelayed: true };
}

function happenedBeforeEnd(trip: TripRow, at: number): boolean {
  return trip.endedAt !== null && at < trip.endedAt;
}

const JUDGES: Record<TripEvent['type'], Judge> = {
  assigned(trip, at) {
    if (trip.dispatchedAt !== null) return {};
    return trip.state === 'booked' ? { state: 'dispatched', dispatchedAt: at } : null;
  },

  arrived(trip, at) {
    if (trip.arrivedAt !== null) return {};
    return isWaiting(trip.state) ? { ...arrival(trip, at), state: 'arriving' } : null;
  },

  boarded(trip, at) {
    if (trip.boardedAt !== null) return {};
    const correctsNoShow = trip.state === 'no_show' && happenedBeforeEnd(trip, at);
    if (!isWaiting(trip.state) && !correctsNoShow) return null;
    const dispatchedAt = trip.dispatchedAt ?? at;
    const arrivedAt = trip.arrivedAt ?? at;
    return { state: 'onboard', dispatchedAt, arrivedAt, boardedAt: at, endedAt: null };
  },

  completed(trip, at) {
    if (trip.state === 'completed') return {};
    if (trip.state !== 'onboard') return null;
    const endedAt = Math.max(at, trip.boardedAt ?? at);
    return { state: 'completed', endedAt, etaDropoff: endedAt };
  },

  cancelled(trip, at, { reason }) {
    // The rider must not pay for a trip that dispatch had already given up.
    const overturns =
      (trip.state === 'no_show' || trip.cancelledBy === 'rider') && happenedBeforeEnd(trip, at);
    if (isWaiting(trip.state) || overturns) {
      const cancelReason = reason || 'dispatch';
      return { state: 'cancelled', endedAt: at, cancelledBy: 'dispatch', cancelReason };
    }
    return trip.state === 'cancelled' ? {} : null;
  },
};

/** What an event that happened at `at` does to a trip, however late it is reported. */
export function judgeEvent(trip: TripRow, event: TripEvent, at: number): TripChange | null {
  return JUDGES[event.type](trip, at, event);
}
