import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { type TripRow, trips } from './tables';

export function ownTrip(riderId: string, tripId: string): SQL | undefined {
  return and(eq(trips.id, tripId), eq(trips.riderId, riderId));
}

export function activeTripsOf(riderId: string): SQL | undefined {
  return and(eq(trips.riderId, riderId), isNull(trips.endedAt));
}

export async function readTrip(db: Database, where: SQL | undefined): Promise<TripRow> {
  const [trip] = await db.select().from(trips).where(where);
  if (!trip) throw new ApiError({ code: 'not_found' });
  return trip;
}
