import { PAYMENT_STATES } from '@rideshare/rules';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';

export const payments = pgTable('payments', {
  id: text().primaryKey(),
  tripId: text().unique(),
  amountCents: integer().notNull(),
  state: text({ enum: PAYMENT_STATES }).notNull(),
  cardBrand: text(),
  cardLast4: text(),
});
