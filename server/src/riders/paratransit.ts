import { randomUUID } from 'node:crypto';

import {
  addDaysToDate,
  EXPIRY_WARNING_DAYS,
  type NoticeType,
  paratransitStateAt,
  wallClockAt,
} from '@rideshare/rules';
import { and, asc, eq, lte, notExists, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { transact, type Transaction } from '../db/database';
import type { Application, Decision } from '../dispatch/shapes';
import { ApiError } from '../http/api-error';
import { sendNotice } from '../notices/notices';
import { notices } from '../notices/tables';
import { riders } from './tables';

const application = {
  riderId: riders.id,
  firstName: riders.firstName,
  phone: riders.phone,
  paratransitId: riders.paratransitId,
  paratransitState: riders.paratransitState,
  paratransitExpires: riders.paratransitExpires,
};

function tell(
  tx: Transaction,
  context: Context,
  riderId: string,
  type: NoticeType,
  occasion: string = randomUUID(),
): Promise<void> {
  return sendNotice(tx, context, { riderId, type, tripId: null, occasion });
}

export function listPendingApplications({ db }: Context): Promise<Application[]> {
  return db
    .select(application)
    .from(riders)
    .where(eq(riders.paratransitState, 'pending'))
    .orderBy(asc(riders.createdAt));
}

/** Trips that are already booked keep their options and their fare, whatever is decided. */
export function decideParatransit(
  context: Context,
  riderId: string,
  decision: Decision,
): Promise<Application> {
  return transact(context.db, async (tx) => {
    const isRider = eq(riders.id, riderId);
    const [before] = await tx.select(application).from(riders).where(isRider).for('no key update');
    if (!before) throw new ApiError({ code: 'not_found', message: 'No rider has that id.' });
    if (decision.paratransitId && decision.paratransitId !== before.paratransitId) {
      throw new ApiError({ code: 'invalid_state', message: 'The rider has changed their ID.' });
    }

    const paratransitExpires = decision.expires ?? null;
    const paratransitState = paratransitStateAt(
      { paratransitState: decision.state, paratransitExpires },
      context.service.zone.timezone,
      context.clock.now(),
    );
    await tx.update(riders).set({ paratransitState, paratransitExpires }).where(isRider);

    const isNews =
      paratransitState !== before.paratransitState ||
      paratransitExpires !== before.paratransitExpires;
    if (isNews && paratransitState !== 'pending' && paratransitState !== 'none') {
      await tell(tx, context, riderId, `paratransit_${paratransitState}`);
    }
    return { ...before, paratransitState, paratransitExpires };
  });
}

/** Ends approvals on their date, and warns riders ahead of it. */
export function tendParatransit(context: Context): Promise<void> {
  const today = wallClockAt(context.clock.now(), context.service.zone.timezone).date;
  const isApproved = eq(riders.paratransitState, 'approved');
  const expiryDate = sql<string>`to_char(${riders.paratransitExpires}, 'YYYY-MM-DD')`;

  return transact(context.db, async (tx) => {
    const expired = await tx
      .update(riders)
      .set({ paratransitState: 'expired' })
      .where(and(isApproved, lte(riders.paratransitExpires, today)))
      .returning({ id: riders.id });
    for (const { id } of expired) await tell(tx, context, id, 'paratransit_expired');

    const warning = tx
      .select({ id: notices.id })
      .from(notices)
      .where(
        and(
          eq(notices.riderId, riders.id),
          eq(notices.type, 'paratransit_expiring'),
          eq(notices.occasion, expiryDate),
        ),
      );
    const endsSoon = lte(riders.paratransitExpires, addDaysToDate(today, EXPIRY_WARNING_DAYS));
    const expiring = await tx
      .select({ id: riders.id, date: expiryDate })
      .from(riders)
      .where(and(isApproved, endsSoon, notExists(warning)));
    for (const { id, date } of expiring) await tell(tx, context, id, 'paratransit_expiring', date);
  });
}
