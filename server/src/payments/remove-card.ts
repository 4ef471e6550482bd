import { and, eq, isNotNull } from 'drizzle-orm';

import type { Context } from '../context';
import { retryDelay } from './backoff';
import { cardRemovals, type CardRemovalRow, payments } from './tables';

/** Removes a deleted card from the processor, once no unfinished payment can need it. */
export async function removeCard(context: Context, removal: CardRemovalRow): Promise<void> {
  const { db, clock, processor, log } = context;
  const { customerId, reference } = removal;
  const isThisRemoval = eq(cardRemovals.id, removal.id);
  const isOnCard = and(
    eq(payments.customerId, customerId),
    reference === null ? undefined : eq(payments.cardReference, reference),
  );

  async function tryLater(): Promise<void> {
    const failures = removal.failures + 1;
    const dueAt = clock.now() + retryDelay(failures);
    await db.update(cardRemovals).set({ failures, dueAt }).where(isThisRemoval);
  }

  if (await db.$count(payments, and(isOnCard, isNotNull(payments.dueAt)))) return tryLater();
  try {
    await (reference ? processor.removeCard(reference) : processor.removeCustomer(customerId));
  } catch (error) {
    log.warn({ err: error }, 'The card processor did not remove a card');
    return tryLater();
  }
  await db.update(payments).set({ customerId: null, cardReference: null }).where(isOnCard);
  await db.delete(cardRemovals).where(isThisRemoval);
}
