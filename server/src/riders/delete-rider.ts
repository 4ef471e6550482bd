import { eq, sql } from 'drizzle-orm';

import { authorisationCodes, sessions, signInCodes } from '../auth/tables';
import type { Context } from '../context';
import { editFleet } from '../fleet/edit-fleet';
import { ApiError } from '../http/api-error';
import { forgetRiderPayments } from '../payments/forget-rider';
import { activeTripsOf } from '../trips/find';
import { anonymousReceipts, trips } from '../trips/tables';
import { lockRider } from './lock-rider';
import { riders } from './tables';

/** Takes the fleet lock, so that no booking or late report can start a trip meanwhile. */
export function deleteRider(context: Context, riderId: string): Promise<void> {
  return editFleet(context, async ({ tx }) => {
    const { email } = await lockRider(tx, riderId);
    if ((await tx.$count(trips, activeTripsOf(riderId))) > 0) {
      throw new ApiError({ code: 'active_trip' });
    }

    const { timezone } = context.service.zone;
    await tx.insert(anonymousReceipts).select(
      sql`select gen_random_uuid(), (${trips.pickupWindowStart} at time zone ${timezone})::date,
            (${trips.sold} ->> 'fareCents')::int, ${trips.state}
          from ${trips} where ${eq(trips.riderId, riderId)}`,
    );
    await tx.delete(trips).where(eq(trips.riderId, riderId));
    await forgetRiderPayments(tx, context, riderId);

    if (email) {
      await tx.delete(signInCodes).where(eq(signInCodes.email, email));
      await tx.delete(authorisationCodes).where(eq(authorisationCodes.email, email));
    }
    const ended = await tx.delete(sessions).where(eq(sessions.riderId, riderId)).returning();
    tx.afterCommit(() => context.live.endSessions(ended.map(({ id }) => id)));
    // Places, requests and notices go with the rider, by cascade.
    await tx.delete(riders).where(eq(riders.id, riderId));
  });
}
