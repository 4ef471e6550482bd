import { hasRamp, isActive, PAYMENT_STATES, toIso, type Trip } from '@rideshare/rules';
import { eq, type SQL } from 'drizzle-orm';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { payments } from '../payments/tables';
import { type TripRow, trips } from './tables';

type PaymentSummary = { state: string; brand: string | null; last4: string | null };

function isoOrNull(instant: number | null): string | null {
  return instant === null ? null : toIso(instant);
}

function vehicleOf({ live }: Context, trip: TripRow): Trip['vehicle'] {
  if (trip.dispatchedAt === null) return null;
  const position = isActive(trip.state) ? live.positions.get(trip.vehicle.id) : undefined;
  return {
    ...trip.vehicle,
    ...(position && { ...position, updatedAt: toIso(position.updatedAt) }),
    wheelchairAccessible: hasRamp(trip.vehicle),
  };
}

/** Names each field, because sockets send this as it is and the row holds more. */
function toTrip(context: Context, trip: TripRow, payment: PaymentSummary | null): Trip {
  const vehicle = vehicleOf(context, trip);
  return {
    ...trip.sold,
    id: trip.id,
    riderId: trip.riderId,
    proposalId: trip.proposalId,
    state: trip.state,
    version: trip.version,
    mode: trip.mode,
    origin: trip.origin,
    destination: trip.destination,
    passengers: trip.passengers,
    enhancedOptions: trip.enhancedOptions,
    pickupWindowStart: toIso(trip.pickupWindowStart),
    pickupWindowEnd: toIso(trip.pickupWindowEnd),
    etaPickup: toIso(trip.etaPickup),
    etaDropoff: toIso(trip.etaDropoff),
    isDelayed: trip.isDelayed,
    hasRamp: hasRamp(trip.vehicle),
    vehicleId: vehicle?.id ?? null,
    vehicle,
    arrivedAt: isoOrNull(trip.arrivedAt),
    boardedAt: isoOrNull(trip.boardedAt),
    endedAt: isoOrNull(trip.endedAt),
    paymentIntentId: trip.paymentId,
    paymentState: PAYMENT_STATES.find((state) => state === payment?.state) ?? 'none',
    card: payment?.brand && payment.last4 ? { brand: payment.brand, last4: payment.last4 } : null,
    cancelledBy: trip.cancelledBy,
    cancelReason: trip.cancelReason,
    rating: trip.rating,
    comment: trip.comment,
    createdAt: toIso(trip.createdAt),
    updatedAt: toIso(trip.updatedAt),
  };
}

/** Trips as their riders see them. */
export async function viewTrips(
  db: Database,
  context: Context,
  query: { where: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<Trip[]> {
  const rows = await db
    .select({
      trip: trips,
      payment: { state: payments.state, brand: payments.cardBrand, last4: payments.cardLast4 },
    })
    .from(trips)
    .leftJoin(payments, eq(payments.id, trips.paymentId))
    .where(query.where)
    .orderBy(...(query.orderBy ?? []))
    .limit(query.limit);
  return rows.map(({ trip, payment }) => toTrip(context, trip, payment));
}

export async function viewTrip(
  db: Database,
  context: Context,
  where: SQL | undefined,
): Promise<Trip> {
  const [trip] = await viewTrips(db, context, { where, limit: 1 });
  if (!trip) throw new ApiError({ code: 'not_found' });
  return trip;
}
