import { and, eq } from 'drizzle-orm';

import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { customerIdOf } from './ids';
import { releaseUnbooked } from './records';
import { cardRemovals, paymentMethods, payments } from './tables';

/**
 * The payments' part of deleting an account. The caller has locked the rider and deleted the trips,
 * which keeps the order of locks. Amounts stay for the operator's books. The processor's ids stay
 * until the last fare is settled, and the worker then removes the customer there.
 */
export async function forgetRiderPayments(
  tx: Transaction,
  context: Context,
  riderId: string,
): Promise<void> {
  const isRiders = eq(payments.riderId, riderId);
  const isHeld = and(isRiders, eq(payments.goal, 'hold'));
  for (const payment of await tx.select().from(payments).where(isHeld).for('update')) {
    await releaseUnbooked(tx, context, payment);
  }
  await tx
    .update(payments)
    .set({
      riderId: null,
      requestId: null,
      proposalId: null,
      tripId: null,
      pickupAt: null,
      cardBrand: null,
      cardLast4: null,
    })
    .where(isRiders);
  await tx.delete(paymentMethods).where(eq(paymentMethods.riderId, riderId));
  await tx
    .insert(cardRemovals)
    .values({ customerId: customerIdOf(riderId), dueAt: context.clock.now() });
}
