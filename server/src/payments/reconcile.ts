import { HOUR } from '@rideshare/rules';
import { eq, gte, isNotNull, or, sql } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Context } from '../context';
import { WORRYING_FAILURES } from './backoff';
import type { ProcessorHold } from './processor';
import { type Hold, type PaymentRow, payments } from './tables';

export type Difference = {
  kind: 'missing' | 'unknown' | 'amount' | 'state' | 'capture_failed' | 'stuck';
  holdId: string;
  tripId: string | null;
  ours: { amountCents: number; state: string } | null;
  theirs: { amountCents: number; state: string } | null;
};

export type Reconciliation = { holdsChecked: number; differences: Difference[] };

const LOOKUPS_AT_ONCE = 8;
/** Our records are read from this much earlier, in case the processor's clock is ahead of ours. */
const CLOCK_ALLOWANCE = HOUR;

/** States in which, as far as the processor knows, the rider's money is neither held nor taken. */
const SPENT = ['abandoned', 'declined', 'refused', 'lapsed', 'voided'];

function kindOf(
  payment: PaymentRow,
  hold: Hold,
  theirs: ProcessorHold | null,
): Difference['kind'] | null {
  if (!theirs)
    return ['requested', 'abandoned', 'declined'].includes(hold.state) ? null : 'missing';
  if (theirs.amountCents !== payment.amountCents) return 'amount';
  if (hold.state === theirs.state) return null;
  if (SPENT.includes(hold.state) && SPENT.includes(theirs.state)) return null;
  // The worker is bringing the two together, or will replace the hold when the ride ends.
  const isInHand =
    payment.goal === 'hold'
      ? SPENT.includes(theirs.state) && payment.state === 'lapsed'
      : payment.dueAt !== null;
  return isInHand || hold.state === 'requested' ? null : 'state';
}

async function compare(context: Context, payment: PaymentRow): Promise<Difference[]> {
  const found = await Promise.all(payment.holds.map(({ id }) => context.processor.findHold(id)));
  // Read again after the processor, so that a ride that ended meanwhile is no difference.
  const [now = payment] = await context.db
    .select()
    .from(payments)
    .where(eq(payments.id, payment.id));
  if (now.updatedAt !== payment.updatedAt) return compare(context, now);

  const { tripId, amountCents } = payment;
  const differences = payment.holds.flatMap((hold, index): Difference[] => {
    const theirs = found[index] ?? null;
    const kind = kindOf(payment, hold, theirs);
    const ours = { amountCents, state: hold.state };
    return kind ? [{ kind, holdId: hold.id, tripId, ours, theirs }] : [];
  });
  // A refused capture may have been taken, even if the trip has since turned out to be free.
  const hasFailed =
    payment.state === 'capture_failed' || payment.holds.some(({ state }) => state === 'refused');
  if (hasFailed || payment.failures >= WORRYING_FAILURES) {
    differences.push({
      kind: hasFailed ? 'capture_failed' : 'stuck',
      holdId: payment.holds.at(-1)?.id ?? payment.id,
      tripId,
      ours: { amountCents, state: payment.state },
      theirs: found.at(-1) ?? null,
    });
  }
  return differences;
}

/**
 * Compares with the processor every payment that changed since `since`, and every one that is
 * unsettled or could not be collected, however old. It changes nothing on either side.
 */
export async function reconcile(context: Context, since: number): Promise<Reconciliation> {
  const listed = await context.processor.listHolds(since);
  const ours = await context.db
    .select()
    .from(payments)
    .where(
      or(
        gte(payments.updatedAt, since - CLOCK_ALLOWANCE),
        isNotNull(payments.dueAt),
        eq(payments.goal, 'hold'),
        eq(payments.state, 'capture_failed'),
        sql`${payments.holds} @> '[{"state": "refused"}]'`,
      ),
    )
    .orderBy(payments.updatedAt);
  const limit = pLimit(LOOKUPS_AT_ONCE);
  const compared = await limit.map(ours, (one) => compare(context, one));
  const differences = compared.flat();

  const known = new Set(ours.flatMap(({ holds }) => holds.map(({ id }) => id)));
  const strangers = listed.filter(({ id, state }) => !known.has(id) && !SPENT.includes(state));
  // The list may be behind, and shows no refunds.
  const current = await limit.map(strangers, ({ id }) => context.processor.findHold(id));
  for (const theirs of current) {
    if (!theirs || [...SPENT, 'refunded'].includes(theirs.state)) continue;
    differences.push({ kind: 'unknown', holdId: theirs.id, tripId: null, ours: null, theirs });
  }
  return { holdsChecked: known.size + strangers.length, differences };
}
