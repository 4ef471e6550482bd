import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { nextStep, paymentStateOf } from './lifecycle';
import type { HoldOrder } from './processor';
import { type PaymentRow, payments } from './tables';

export async function lockPayment(tx: Transaction, id: string): Promise<PaymentRow> {
  const [payment] = await tx.select().from(payments).where(eq(payments.id, id)).for('update');
  if (!payment) throw new Error(`Payment ${id} does not exist`);
  return payment;
}

/** Changes a locked payment. Its state follows, and so does its due time unless one is given. */
export async function savePayment(
  tx: Transaction,
  { clock }: Context,
  payment: PaymentRow,
  changes: Partial<PaymentRow>,
): Promise<PaymentRow> {
  const now = clock.now();
  const changed = { ...payment, ...changes };
  const step = nextStep(changed);
  const dueAt = step.call ? now : step.at;
  const values = {
    dueAt,
    ...changes,
    state: paymentStateOf(changed),
    updatedAt: now,
  };
  await tx.update(payments).set(values).where(eq(payments.id, payment.id));
  return { ...changed, ...values };
}

/** Null once the card has been removed from the processor. */
export function holdOrderFor(payment: PaymentRow, holdId: string): HoldOrder | null {
  const { customerId, cardReference, amountCents } = payment;
  return customerId && cardReference ? { holdId, customerId, cardReference, amountCents } : null;
}

/** The hold is waiting for a booking that has not committed. */
export function isUnbooked(payment: PaymentRow): boolean {
  return payment.goal === 'hold' && payment.tripId === null;
}

export async function releaseUnbooked(
  tx: Transaction,
  context: Context,
  payment: PaymentRow,
): Promise<void> {
  if (isUnbooked(payment)) await savePayment(tx, context, payment, { goal: 'void' });
}
