import { randomUUID } from 'node:crypto';

import { isCardExpired, type PaymentMethod } from '@rideshare/rules';
import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '../context';
import { type Database, transact, type Transaction } from '../db/database';
import { ApiError } from '../http/api-error';
import { lockRider } from '../riders/lock-rider';
import { type RiderRow, riders } from '../riders/tables';
import { askProcessor } from './ask-processor';
import { customerIdOf } from './ids';
import { releaseUnbooked } from './records';
import { cardRemovals, type CardRow, paymentMethods, payments } from './tables';

export const MOST_CARDS = 20;

function hasExpired({ service, clock }: Context, card: CardRow): boolean {
  return isCardExpired(card, service.zone.timezone, clock.now());
}

function toPaymentMethod(context: Context, card: CardRow, defaultId: string | null): PaymentMethod {
  const { id, riderId, brand, last4, expMonth, expYear } = card;
  const flags = { isDefault: id === defaultId, isExpired: hasExpired(context, card) };
  return { id, riderId, brand, last4, expMonth, expYear, ...flags };
}

function cardsOf(db: Database, riderId: string): Promise<CardRow[]> {
  const isRiders = eq(paymentMethods.riderId, riderId);
  return db.select().from(paymentMethods).where(isRiders).orderBy(paymentMethods.sequence);
}

async function storeDefault(tx: Transaction, riderId: string, id: string | null): Promise<void> {
  await tx.update(riders).set({ defaultPaymentMethodId: id }).where(eq(riders.id, riderId));
}

export async function findCard(db: Database, riderId: string, id: string): Promise<CardRow> {
  const card = (await cardsOf(db, riderId)).find((one) => one.id === id);
  if (!card) throw new ApiError({ code: 'not_found' });
  return card;
}

export async function listCards(context: Context, rider: RiderRow): Promise<PaymentMethod[]> {
  const cards = await cardsOf(context.db, rider.id);
  return cards.map((card) => toPaymentMethod(context, card, rider.defaultPaymentMethodId));
}

/** Saves the card behind a token. It becomes the default unless the rider has one that is valid. */
export async function addCard(
  context: Context,
  riderId: string,
  token: string,
): Promise<PaymentMethod> {
  const customerId = customerIdOf(riderId);
  const claimed = await askProcessor(context, context.processor.claimCard(customerId, token));
  if (!claimed) throw new ApiError({ code: 'not_found', message: 'No card has that token.' });

  return transact(context.db, async (tx) => {
    const rider = await lockRider(tx, riderId);
    const cards = await cardsOf(tx, riderId);
    const isKnown = cards.some((card) => card.reference === claimed.reference);
    if (!isKnown && cards.length >= MOST_CARDS) {
      const message = `A rider may save ${MOST_CARDS} cards. Delete one first.`;
      throw new ApiError({ code: 'invalid_state', message });
    }
    // A card that is saved again, after deletion or with a new expiry, may keep its reference.
    await tx.delete(cardRemovals).where(eq(cardRemovals.reference, claimed.reference));
    const [card] = await tx
      .insert(paymentMethods)
      .values({ ...claimed, id: randomUUID(), riderId })
      .onConflictDoUpdate({
        target: [paymentMethods.riderId, paymentMethods.reference],
        set: claimed,
      })
      .returning();
    if (!card) throw new Error('The card was not stored');

    const current = cards.find((one) => one.id === rider.defaultPaymentMethodId);
    const defaultId = current && !hasExpired(context, current) ? current.id : card.id;
    await storeDefault(tx, riderId, defaultId);
    return toPaymentMethod(context, card, defaultId);
  });
}

export function makeDefault(context: Context, riderId: string, id: string): Promise<PaymentMethod> {
  return transact(context.db, async (tx) => {
    await lockRider(tx, riderId);
    const card = await findCard(tx, riderId, id);
    await storeDefault(tx, riderId, id);
    return toPaymentMethod(context, card, id);
  });
}

/** If the card was the default, the newest card that has not expired takes its place. */
export function deleteCard(context: Context, riderId: string, id: string): Promise<void> {
  return transact(context.db, async (tx) => {
    const rider = await lockRider(tx, riderId);
    const { reference } = await findCard(tx, riderId, id);
    const unsettled = await tx
      .select()
      .from(payments)
      .where(
        and(
          eq(payments.riderId, riderId),
          eq(payments.cardReference, reference),
          inArray(payments.state, ['none', 'authorised', 'lapsed', 'capturing']),
        ),
      )
      .for('update');
    if (unsettled.some((payment) => payment.tripId)) throw new ApiError({ code: 'card_in_use' });
    for (const payment of unsettled) await releaseUnbooked(tx, context, payment);

    await tx.delete(paymentMethods).where(eq(paymentMethods.id, id));
    await tx
      .insert(cardRemovals)
      .values({ customerId: customerIdOf(riderId), reference, dueAt: context.clock.now() });
    if (rider.defaultPaymentMethodId !== id) return;
    const left = (await cardsOf(tx, riderId)).reverse();
    const heir = left.find((card) => !hasExpired(context, card)) ?? left[0];
    await storeDefault(tx, riderId, heir?.id ?? null);
  });
}
