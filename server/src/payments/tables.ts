import { PAYMENT_STATES } from '@rideshare/rules';
import { isNotNull } from 'drizzle-orm';
import { bigserial, index, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { riders } from '../riders/tables';
import type { HoldOutcome } from './processor';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: text().primaryKey(),
    sequence: bigserial({ mode: 'number' }),
    riderId: text()
      .notNull()
      .references(() => riders.id),
    /** The processor's id for the card. */
    reference: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
  },
  (table) => [unique().on(table.riderId, table.reference)],
);
export type CardRow = typeof paymentMethods.$inferSelect;

/**
 * `requested` and `refunding` are written before the processor is called, so that a crash leaves
 * a trace. `abandoned` is a request that never reached it. `refused` was granted, and then its
 * capture failed, which an acquirer also answers for a fare that it has already taken.
 */
export type HoldState = HoldOutcome | 'requested' | 'abandoned' | 'refunding' | 'refused';

export type Hold = {
  id: string;
  purpose: 'booking' | 'renewal' | 'charge';
  state: HoldState;
  requestedAt: number;
};

/** One fare to collect. Its holds live in the same row, so that one lock covers a decision. */
export const payments = pgTable(
  'payments',
  {
    /** Also the id of the first hold. */
    id: text().primaryKey(),
    amountCents: integer().notNull(),
    /** What should become of the fare. The worker calls the processor until it has. */
    goal: text({ enum: ['hold', 'capture', 'void'] }).notNull(),
    /** What the rider is shown. It follows from the goal and the holds. */
    state: text({ enum: PAYMENT_STATES }).notNull(),
    /** Oldest first. */
    holds: jsonb().$type<Hold[]>().notNull(),

    // From here to `cardLast4` is erased with the rider's account.
    riderId: text().references(() => riders.id),
    requestId: text(),
    proposalId: text(),
    /** Null until the booking commits. */
    tripId: text().unique(),
    pickupAt: instant(),
    cardBrand: text(),
    cardLast4: text(),

    /** The processor's ids, erased once it has removed the card. */
    customerId: text(),
    cardReference: text(),

    /** When the worker next looks at the payment; null when nothing is left to do. */
    dueAt: instant(),
    /** Keeps other workers away while one is calling the processor. */
    leasedUntil: instant(),
    /** Calls in a row that got nowhere. */
    failures: integer().notNull().default(0),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.requestId),
    index().on(table.customerId),
    index().on(table.riderId),
    index().on(table.updatedAt),
    index().on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

/** Cards that are gone from our tables and have yet to go from the processor's. */
export const cardRemovals = pgTable('card_removals', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  customerId: text().notNull(),
  /** Null removes the customer, with every card. */
  reference: text(),
  dueAt: instant().notNull(),
  failures: integer().notNull().default(0),
});
export type CardRemovalRow = typeof cardRemovals.$inferSelect;
