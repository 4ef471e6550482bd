import { idShape, toIso, type Trip } from '@rideshare/rules';
import { and, asc, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { activeTripsOf, ownTrip, readTrip } from './find';
import { trips } from './tables';
import { viewTrips } from './view';

export const tripListQueryShape = z.object({
  scope: z.enum(['upcoming', 'past']).optional().describe('Omit it for upcoming, then past'),
  limit: z.coerce.number().int().min(1).max(100).default(20),
  before: idShape.optional().describe('The id of the last past trip on the previous page'),
});
type TripListQuery = z.infer<typeof tripListQueryShape>;

async function endedBefore({ db }: Context, riderId: string, tripId: string): Promise<SQL> {
  const { id, endedAt } = await readTrip(db, ownTrip(riderId, tripId));
  if (endedAt === null) {
    throw new ApiError({ code: 'invalid_input', message: '`before` must name a past trip.' });
  }
  return sql`(${trips.endedAt}, ${trips.id}) < (${toIso(endedAt)}, ${id})`;
}

/** Upcoming trips come soonest first, and past ones latest first. */
export async function listTrips(
  context: Context,
  riderId: string,
  { scope, limit, before }: TripListQuery,
): Promise<Trip[]> {
  const { db } = context;
  const upcoming =
    scope === 'past' || before
      ? []
      : await viewTrips(db, context, {
          where: activeTripsOf(riderId),
          orderBy: [asc(trips.pickupWindowStart), asc(trips.id)],
          limit,
        });
  if (scope === 'upcoming') return upcoming;

  const past = await viewTrips(db, context, {
    where: and(
      eq(trips.riderId, riderId),
      isNotNull(trips.endedAt),
      before ? await endedBefore(context, riderId, before) : undefined,
    ),
    orderBy: [desc(trips.endedAt), desc(trips.id)],
    limit: limit - upcoming.length,
  });
  return [...upcoming, ...past];
}
