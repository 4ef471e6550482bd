import {
  ARRIVING_WITHIN,
  GIVE_UP_AFTER,
  HOUR,
  isWaiting,
  NO_SHOW_GRACE,
  SECOND,
} from '@rideshare/rules';
import { and, eq, inArray, isNull, lt, ne, or } from 'drizzle-orm';

import type { Context } from '../context';
import { editFleet, type FleetEdit, replaceRuns } from '../fleet/edit-fleet';
import { type Fleet, repairFleet } from '../offers/planner';
import { isReporting } from '../offers/planner/vehicles';
import { changeTrip, type TripChange } from './change-trip';
import { type Estimate, estimatesOn } from './estimates';
import { type TripRow, trips } from './tables';

/** Trips further off than this are looked at only when their run is planned again. */
const WATCH_AHEAD = HOUR;
/** A smaller drift in an estimate is not worth a write and an event. */
const ETA_TOLERANCE = 30 * SECOND;

/** Only a vehicle that came can make a no-show, so the operator's failure never does. */
function endingDue(trip: TripRow, now: number): TripChange {
  if (!isWaiting(trip.state)) return {};
  if (trip.arrivedAt !== null) {
    const endedAt = trip.pickupWindowEnd + NO_SHOW_GRACE;
    return now >= endedAt ? { state: 'no_show', endedAt } : {};
  }
  const endedAt = Date.parse(trip.sold.pickupWindowEnd) + GIVE_UP_AFTER;
  return now >= endedAt
    ? { state: 'cancelled', endedAt, cancelledBy: 'dispatch', cancelReason: 'no_vehicle' }
    : {};
}

function approachState(
  trip: TripRow,
  { run, etaPickup }: Estimate,
  fleet: Fleet,
): TripRow['state'] {
  const isOnTheWay = trip.state === 'dispatched' || trip.state === 'arriving';
  if (!isOnTheWay || trip.arrivedAt !== null || etaPickup === undefined) return trip.state;
  if (isReporting(fleet, run) && etaPickup - fleet.now < ARRIVING_WITHIN) return 'arriving';
  return run.vehicle.id === trip.vehicle.id ? trip.state : 'dispatched';
}

/** What brings a trip into line with the plan. */
function followPlan(trip: TripRow, estimate: Estimate, fleet: Fleet): TripChange {
  const { now } = fleet;
  const { run, ride, etaPickup = trip.etaPickup, etaDropoff = trip.etaDropoff } = estimate;
  const change: TripChange = {};
  if (run.vehicle.id !== trip.vehicle.id) {
    change.vehicle = run.vehicle;
    if (trip.dispatchedAt !== null) change.dispatchedAt = now;
  }
  if (trip.arrivedAt === null && ride.windowEnd > trip.pickupWindowEnd) {
    change.pickupWindowStart = ride.windowStart;
    change.pickupWindowEnd = ride.windowEnd;
    change.isDelayed = true;
  }
  const state = approachState(trip, estimate, fleet);
  if (state !== trip.state) change.state = state;
  if (trip.remindAt !== null && now >= trip.remindAt && isWaiting(state)) change.remindAt = null;

  const etas = { etaPickup: trip.arrivedAt ?? etaPickup, etaDropoff };
  const drift = Math.max(
    Math.abs(etas.etaPickup - trip.etaPickup),
    Math.abs(etas.etaDropoff - trip.etaDropoff),
  );
  return drift >= ETA_TOLERANCE || Object.keys(change).length > 0 ? { ...change, ...etas } : {};
}

async function tend(edit: FleetEdit): Promise<void> {
  const { tx } = edit;
  const { now } = edit.fleet;
  const near = await tx
    .select()
    .from(trips)
    .where(
      and(
        isNull(trips.endedAt),
        or(
          lt(trips.pickupWindowStart, now + WATCH_AHEAD),
          ne(trips.state, 'booked'),
          eq(trips.isDelayed, true),
        ),
      ),
    );
  const watched = new Map<string, TripRow>();
  for (const trip of near) watched.set(trip.id, await changeTrip(edit, trip, endingDue(trip, now)));

  const repaired = repairFleet(edit.fleet);
  replaceRuns(edit, repaired);
  const unseenIds = repaired
    .flatMap(({ visits }) => visits.map(({ ride }) => ride.tripId))
    .filter((id) => !watched.has(id));
  if (unseenIds.length > 0) {
    const unseen = await tx.select().from(trips).where(inArray(trips.id, unseenIds));
    for (const trip of unseen) watched.set(trip.id, trip);
  }

  for (const run of edit.fleet.runs) {
    if (!run.visits.some(({ ride }) => watched.has(ride.tripId))) continue;
    for (const [id, estimate] of estimatesOn(edit.fleet, run)) {
      const trip = watched.get(id);
      if (trip) await changeTrip(edit, trip, followPlan(trip, estimate, edit.fleet));
    }
  }
}

/** Does all that time alone does to trips. It keeps no state, so a restart loses no timer. */
export function tendTrips(context: Context): Promise<void> {
  return editFleet(context, tend);
}
