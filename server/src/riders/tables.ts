import { type AccessibilityNeed, PARATRANSIT_STATES } from '@rideshare/rules';
import { date, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const riders = pgTable(
  'riders',
  {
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
  },
  (table) => [index().on(table.paratransitState)],
);
export type RiderRow = typeof riders.$inferSelect;

export const places = pgTable(
  'places',
  {
    id: text().primaryKey(),
    riderId: text()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [index().on(table.riderId)],
);
