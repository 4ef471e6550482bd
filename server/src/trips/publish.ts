import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { type TripRow, trips } from './tables';
import { viewTrips } from './view';

/** Reads the trip after commit, so that the rider sees everything the transaction did. */
export function publishTrip(tx: Transaction, context: Context, tripId: string): void {
  tx.afterCommit(() => {
    viewTrips(context.db, context, { where: eq(trips.id, tripId), limit: 1 })
      .then((found) => found.forEach((trip) => context.live.sendTrip(trip)))
      // The app also polls, so a lost event only delays the news.
      .catch((error: unknown) => context.log.warn({ err: error }, 'A trip event was not sent'));
  });
}

/** Writes to a trip, raises its version and tells its rider. Undefined if the trip is gone. */
export async function touchTrip(
  tx: Transaction,
  context: Context,
  tripId: string,
  change: Partial<TripRow> = {},
): Promise<TripRow | undefined> {
  const [trip] = await tx
    .update(trips)
    .set({ ...change, version: sql`${trips.version} + 1`, updatedAt: context.clock.now() })
    .where(eq(trips.id, tripId))
    .returning();
  if (trip) publishTrip(tx, context, tripId);
  return trip;
}
