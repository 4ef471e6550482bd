import type { AccessibilityNeed, Journey, OfferReason, TripRequestInput } from '@rideshare/rules';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { riders } from '../riders/tables';
import type { Ride } from './planner/types';

export type StoredOffer = {
  journey: Journey;
  reasons: OfferReason[];
  vehicleId: string;
  ride: Ride;
};

/** A request with its offers, which are written once and never change. */
export const requests = pgTable(
  'requests',
  {
    id: text().primaryKey(),
    riderId: text()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    input: jsonb().$type<TripRequestInput>().notNull(),
    /** The needs that the offers were planned for. */
    needs: text().array().$type<AccessibilityNeed[]>().notNull(),
    offers: jsonb().$type<StoredOffer[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.riderId), index().on(table.createdAt)],
);
export type RequestRow = typeof requests.$inferSelect;
