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

/** The timers end a trip for want of a report, so a report that was only late outweighs them. */
function wasEndedByTimer({ state, cancelReason }: TripRow): boolean {
  return state === 'no_show' || cancelReason === 'no_vehicle';
}

/** The arrival of a vehicle that has since been replaced must not lead to a no-show. */
function isOfEarlierVehicle(trip: TripRow, at: number, { vehicleId }: TripEvent): boolean {
  const mayBeAnother = vehicleId ? vehicleId !== trip.vehicle.id : trip.isDelayed;
  return mayBeAnother && at < (trip.dispatchedAt ?? at);
}

const JUDGES: Record<TripEvent['type'], Judge> = {
  assigned(trip, at) {
    if (trip.dispatchedAt !== null) return {};
    return trip.state === 'booked' ? { state: 'dispatched', dispatchedAt: at } : null;
  },

  arrived(trip, at, event) {
    if (trip.arrivedAt !== null || isOfEarlierVehicle(trip, at, event)) return {};
    return isWaiting(trip.state) ? { ...arrival(trip, at), state: 'arriving' } : null;
  },

  boarded(trip, at) {
    if (trip.boardedAt !== null) return {};
    const correctsEnd = wasEndedByTimer(trip) && happenedBeforeEnd(trip, at);
    if (!isWaiting(trip.state) && !correctsEnd) return null;
    const dispatchedAt = trip.dispatchedAt ?? at;
    const arrivedAt = trip.arrivedAt ?? at;
    const reopened = { endedAt: null, cancelledBy: null, cancelReason: null };
    return { ...reopened, state: 'onboard', dispatchedAt, arrivedAt, boardedAt: at };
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
