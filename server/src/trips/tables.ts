import {
  type AccessibilityNeed,
  type EnhancedOption,
  type FleetVehicle,
  type Journey,
  TRIP_STATES,
  type TripEnd,
} from '@rideshare/rules';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import type { Ride } from '../offers/planner/types';
import { riders } from '../riders/tables';

export const trips = pgTable(
  'trips',
  {
    id: text().primaryKey(),
    riderId: text()
      .notNull()
      .references(() => riders.id),
    /** Unique, because a request's offers are alternatives: at most one becomes a trip. */
    requestId: text().notNull().unique(),
    proposalId: text().notNull(),
    state: text({ enum: TRIP_STATES }).notNull(),
    version: integer().notNull().default(1),
    mode: text({ enum: ['now', 'scheduled'] }).notNull(),
    origin: jsonb().$type<TripEnd>().notNull(),
    destination: jsonb().$type<TripEnd>().notNull(),
    passengers: integer().notNull(),
    enhancedOptions: text().array().$type<EnhancedOption[]>().notNull(),
    needs: text().array().$type<AccessibilityNeed[]>().notNull(),
    /** The offer as it was sold: stops, promised window, fare and terms. It never changes. */
    sold: jsonb().$type<Journey>().notNull(),
    /** The same promise in the planner's terms, to put it back after a mistaken no-show. */
    ride: jsonb().$type<Ride>().notNull(),
    /** The planned vehicle. Riders see it once the trip is dispatched. */
    vehicle: jsonb().$type<FleetVehicle>().notNull(),
    pickupWindowStart: instant().notNull(),
    pickupWindowEnd: instant().notNull(),
    etaPickup: instant().notNull(),
    etaDropoff: instant().notNull(),
    isDelayed: boolean().notNull().default(false),
    /** When the reminder is due; null once it is sent, and for a ride now. */
    remindAt: instant(),
    /** When the latest assignment that dispatch reported took place. */
    dispatchedAt: instant(),
    arrivedAt: instant(),
    boardedAt: instant(),
    endedAt: instant(),
    paymentId: text(),
    cancelledBy: text({ enum: ['rider', 'dispatch'] }),
    cancelReason: text(),
    rating: integer(),
    comment: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('trips_past').on(table.riderId, table.endedAt, table.id),
    index('trips_active')
      .on(table.pickupWindowStart)
      .where(sql`${table.endedAt} is null`),
  ],
);
export type TripRow = typeof trips.$inferSelect;

/** All that is left of a trip once its rider has deleted their account. */
export const anonymousReceipts = pgTable('anonymous_receipts', {
  id: text().primaryKey(),
  /** In the zone's timezone. */
  date: date().notNull(),
  fareCents: integer().notNull(),
  state: text({ enum: TRIP_STATES }).notNull(),
});
