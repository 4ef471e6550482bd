import { isWaiting, SECOND, toIso } from '@rideshare/rules';
import { eq, isNull } from 'drizzle-orm';

import type { Context } from '../context';
import { editFleet, type FleetEdit, replaceRuns } from '../fleet/edit-fleet';
import { readFleet, vehicleIdsOf } from '../fleet/read-fleet';
import { ApiError } from '../http/api-error';
import { forecastRun, moveRide } from '../offers/planner';
import { riders } from '../riders/tables';
import { changeTrip, type TripChange } from '../trips/change-trip';
import { readTrip } from '../trips/find';
import { type TripRow, trips } from '../trips/tables';
import { judgeEvent } from './judge-event';
import type { PlannedRun, PlannedStop, PositionReport, TripEvent, TripProgress } from './shapes';

function unknownVehicle(id: string): ApiError {
  return new ApiError({ code: 'invalid_input', message: `The fleet has no vehicle "${id}".` });
}

export async function listRuns(context: Context): Promise<PlannedRun[]> {
  const fleet = await readFleet(context.db, context);
  const rows = await context.db
    .select({ trip: trips, firstName: riders.firstName, phone: riders.phone })
    .from(trips)
    .innerJoin(riders, eq(riders.id, trips.riderId))
    .where(isNull(trips.endedAt));
  const byId = new Map(rows.map((row) => [row.trip.id, row]));

  return fleet.runs.map((run) => ({
    vehicleId: run.vehicle.id,
    vehicle: run.vehicle,
    stops: forecastRun(fleet, run).flatMap(({ visit: { kind, ride }, arrival }): PlannedStop[] => {
      const row = byId.get(ride.tripId);
      if (!row) return [];
      const { trip, ...contact } = row;
      return [
        {
          ...contact,
          tripId: trip.id,
          kind,
          tripState: trip.state,
          stop: kind === 'pickup' ? trip.sold.pickupStop : trip.sold.dropoffStop,
          eta: toIso(arrival),
          pickupWindowStart: toIso(trip.pickupWindowStart),
          pickupWindowEnd: toIso(trip.pickupWindowEnd),
          arrivedAt: trip.arrivedAt === null ? null : toIso(trip.arrivedAt),
          boardingSeconds: ride.boardingTime / SECOND,
          passengers: trip.passengers,
          seats: ride.seats,
          accessibilityNeeds: trip.needs,
          enhancedOptions: trip.enhancedOptions,
        },
      ];
    }),
  }));
}

/** Positions stay out of the database. An unknown vehicle is an error, but silences no other. */
export function reportPositions(
  { service, clock, live }: Context,
  reports: PositionReport[],
): void {
  const known = vehicleIdsOf(service);
  const heard = reports.filter(({ vehicleId }) => known.has(vehicleId));
  const updatedAt = clock.now();
  live.sharePositions(
    new Map(heard.map(({ vehicleId, ...place }) => [vehicleId, { ...place, updatedAt }])),
  );
  const stranger = reports.find(({ vehicleId }) => !known.has(vehicleId));
  if (stranger) throw unknownVehicle(stranger.vehicleId);
}

/** Moves a waiting ride to the vehicle that an event names, unless a later choice stands. */
function changeOfVehicle(edit: FleetEdit, trip: TripRow, event: TripEvent, at: number): TripChange {
  const { vehicleId, type } = event;
  if (!vehicleId || vehicleId === trip.vehicle.id || type === 'cancelled') return {};
  const vehicle = edit.context.service.vehicles.find(({ id }) => id === vehicleId);
  if (!vehicle) throw unknownVehicle(vehicleId);
  const isOutdated =
    at < (trip.arrivedAt ?? at) || (type !== 'boarded' && at < (trip.dispatchedAt ?? at));
  if (!isWaiting(trip.state) || isOutdated) return {};
  const moved = moveRide(edit.fleet, trip.id, vehicleId);
  if (!moved) {
    const message = 'That vehicle lacks the seats, the ramp or the wheelchair space.';
    throw new ApiError({ code: 'no_vehicle', message });
  }
  replaceRuns(edit, moved);
  // The vehicle that came cannot take the rider, who is now waiting on the operator again.
  const replaced = trip.arrivedAt === null ? {} : { arrivedAt: null, isDelayed: true };
  return { ...replaced, vehicle, state: 'dispatched', dispatchedAt: at };
}

export function recordTripEvent(
  context: Context,
  tripId: string,
  event: TripEvent,
): Promise<TripProgress> {
  const receivedAt = context.clock.now();
  return editFleet(context, async (edit) => {
    const trip = await readTrip(edit.tx, eq(trips.id, tripId));
    const reportedAt = event.at ? Date.parse(event.at) : receivedAt;
    const at = Math.min(Math.max(reportedAt, trip.createdAt), receivedAt);
    const moved = changeOfVehicle(edit, trip, event, at);
    const change = judgeEvent({ ...trip, ...moved }, event, at);
    if (!change) {
      const message = `A trip that is ${trip.state} cannot be ${event.type}.`;
      throw new ApiError({ code: 'invalid_state', message });
    }
    const { id, state, vehicle } = await changeTrip(edit, trip, { ...moved, ...change });
    return { id, state, vehicleId: vehicle.id };
  });
}
