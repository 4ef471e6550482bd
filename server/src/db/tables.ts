import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written by the first server to use the database. */
export const installation = pgTable('installation', {
  isOnlyRow: boolean().primaryKey().default(true),
  purpose: text({ enum: ['sandbox', 'production'] }).notNull(),
});
