import { isCardExpired, MINUTE } from '@rideshare/rules';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../context';
import { transact, type Transaction } from '../db/database';
import { ApiError } from '../http/api-error';
import { lockRider } from '../riders/lock-rider';
import { askProcessor } from './ask-processor';
import { findCard } from './cards';
import { customerIdOf, newProcessorId } from './ids';
import { withHoldState } from './lifecycle';
import type { HoldOrder } from './processor';
import { lockPayment, releaseUnbooked, savePayment } from './records';
import { type CardRow, payments } from './tables';

/** How long a hold waits for its booking before the worker releases it. It outlasts the offer. */
const BOOKING_ALLOWANCE = 2 * MINUTE;

type FareToHold = {
  riderId: string;
  requestId: string;
  proposalId: string;
  /** Null takes the rider's default card. */
  paymentMethodId: string | null;
  amountCents: number;
};

async function chooseCard(tx: Transaction, context: Context, fare: FareToHold): Promise<CardRow> {
  const rider = await lockRider(tx, fare.riderId);
  const cardId = fare.paymentMethodId ?? rider.defaultPaymentMethodId;
  if (!cardId) throw new ApiError({ code: 'card_required' });
  const card = await findCard(tx, rider.id, cardId);
  if (isCardExpired(card, context.service.zone.timezone, context.clock.now())) {
    throw new ApiError({ code: 'card_declined', message: 'The card has expired.' });
  }
  return card;
}

/** Finds or writes the intent. The rider's lock is what makes simultaneous calls share one. */
async function recordIntent(
  tx: Transaction,
  context: Context,
  fare: FareToHold,
): Promise<{ paymentId: string; order: HoldOrder | null }> {
  const { riderId, requestId, proposalId, amountCents } = fare;
  const now = context.clock.now();
  const card = await chooseCard(tx, context, fare);
  const ofRequest = and(eq(payments.riderId, riderId), eq(payments.requestId, requestId));
  const earlier = await tx.select().from(payments).where(ofRequest).for('update');

  const booked = earlier.find((payment) => payment.tripId);
  if (booked) return { paymentId: booked.id, order: null };

  const open = earlier.find((one) => one.goal === 'hold' && one.proposalId === proposalId);
  const terms = { customerId: customerIdOf(riderId), cardReference: card.reference, amountCents };
  if (open?.cardReference === card.reference && open.amountCents === amountCents) {
    return { paymentId: open.id, order: { holdId: open.id, ...terms } };
  }
  // The rider has turned to another card while the first had yet to answer.
  if (open) await releaseUnbooked(tx, context, open);

  const id = newProcessorId('pay');
  await tx.insert(payments).values({
    id,
    ...terms,
    goal: 'hold',
    state: 'none',
    holds: [{ id, purpose: 'booking', state: 'requested', requestedAt: now }],
    riderId,
    requestId,
    proposalId,
    cardBrand: card.brand,
    cardLast4: card.last4,
    dueAt: now + BOOKING_ALLOWANCE,
    updatedAt: now,
  });
  return { paymentId: id, order: { holdId: id, ...terms } };
}

/** Holds the fare on a card and answers the payment's id. Call it with no transaction open. */
export async function holdFare(context: Context, fare: FareToHold): Promise<string> {
  const { db, processor } = context;
  const { paymentId, order } = await transact(db, (tx) => recordIntent(tx, context, fare));
  if (!order) return paymentId;

  const { state } = await askProcessor(context, processor.authorise(order));
  if (state === 'pending') throw new ApiError({ code: 'processor_unavailable' });
  await transact(db, async (tx) => {
    const payment = await lockPayment(tx, paymentId);
    if (payment.tripId) return;
    const holds = withHoldState(payment.holds, paymentId, state);
    const isAwaitingTrip = state === 'authorised' && payment.goal === 'hold';
    const rest = isAwaitingTrip ? { dueAt: payment.dueAt } : { goal: 'void' as const };
    await savePayment(tx, context, payment, { holds, ...rest });
  });
  if (state === 'declined') throw new ApiError({ code: 'card_declined' });
  return paymentId;
}

/** Ties a hold to its trip, in the transaction that books the trip. */
export async function attachHold(
  tx: Transaction,
  context: Context,
  paymentId: string,
  trip: { tripId: string; pickupAt: number },
): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  if (payment.state !== 'authorised' || payment.tripId) {
    throw new ApiError({ code: 'proposal_unavailable' });
  }
  await savePayment(tx, context, payment, trip);
}

/** Gives up the hold of a booking that failed. A hold that has a trip is left alone. */
export async function releaseHold(context: Context, paymentId: string): Promise<void> {
  await transact(context.db, async (tx) =>
    releaseUnbooked(tx, context, await lockPayment(tx, paymentId)),
  );
}

/**
 * Records, in the transaction that changes the trip, what is to become of its fare. The worker
 * calls the processor after commit. The last word counts: a void after a capture is a refund.
 */
export async function settlePayment(
  tx: Transaction,
  context: Context,
  paymentId: string,
  goal: 'capture' | 'void',
): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  if (payment.goal !== goal) await savePayment(tx, context, payment, { goal, failures: 0 });
}
