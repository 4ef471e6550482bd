import { type AccessibilityNeed, PARATRANSIT_STATES } from '@rideshare/rules';
import { date, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const riders = pgTable('riders', {
  id: text().primaryKey(),
  authSubject: text().notNull().unique(),
  firstName: text().notNull().default(''),
  phone: text().notNull().default(''),
  email: text().unique(),
  accessibilityNeeds: text().array().$type<AccessibilityNeed[]>().notNull().default([]),
  paratransitId: text(),
  paratransitState: text({ enum: PARATRANSIT_STATES }).notNull().default('none'),
  paratransitExpires: date(),
  defaultPaymentMethodId: text(),
  createdAt: instant().notNull(),
});
export type RiderRow = typeof riders.$inferSelect;
