import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Context } from '../context';
import { advancePayment } from './advance-payment';
import { LEASE } from './backoff';
import { removeCard } from './remove-card';
import { cardRemovals, payments } from './tables';

/** Processor calls in flight at once, so that a slow one does not hold up the rest. */
const LANES = 8;

type Queue<Id> = {
  /** The longest overdue first. */
  listDue: () => Promise<{ id: Id }[]>;
  /** Does nothing if another process has claimed the item meanwhile. */
  claimAndRun: (id: Id) => Promise<void>;
};

function paymentQueue(context: Context): Queue<string> {
  const { db, clock } = context;
  const isDue = (): SQL | undefined =>
    and(
      lte(payments.dueAt, clock.now()),
      or(isNull(payments.leasedUntil), lte(payments.leasedUntil, clock.now())),
    );
  return {
    listDue: () =>
      db.select({ id: payments.id }).from(payments).where(isDue()).orderBy(payments.dueAt),
    async claimAndRun(id) {
      const [claimed] = await db
        .update(payments)
        .set({ leasedUntil: clock.now() + LEASE })
        .where(and(eq(payments.id, id), isDue()))
        .returning();
      if (claimed) await advancePayment(context, claimed);
    },
  };
}

function removalQueue(context: Context): Queue<number> {
  const { db, clock } = context;
  const isDue = (): SQL => lte(cardRemovals.dueAt, clock.now());
  return {
    listDue: () =>
      db
        .select({ id: cardRemovals.id })
        .from(cardRemovals)
        .where(isDue())
        .orderBy(cardRemovals.dueAt),
    async claimAndRun(id) {
      const [claimed] = await db
        .update(cardRemovals)
        .set({ dueAt: clock.now() + LEASE })
        .where(and(eq(cardRemovals.id, id), isDue()))
        .returning();
      if (claimed) await removeCard(context, claimed);
    },
  };
}

async function drain<Id>({ log }: Context, queue: Queue<Id>): Promise<void> {
  await pLimit(LANES).map(await queue.listDue(), ({ id }) =>
    // The item's lease runs out, and it is tried again.
    queue.claimAndRun(id).catch((err: unknown) => log.error({ err, id }, 'Payment work failed')),
  );
}

/** Does every capture, void, refund, renewal and card removal that is due. */
export async function runPaymentWork(context: Context): Promise<void> {
  await drain(context, paymentQueue(context));
  await drain(context, removalQueue(context));
}
