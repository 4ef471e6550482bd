import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { riders } from '../riders/tables';

export const sessions = pgTable(
  'sessions',
  {
    /** The SHA-256 of the bearer token, which is itself never stored. */
    id: text().primaryKey(),
    riderId: text()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.riderId)],
);
