import { NOTICE_TYPES } from '@rideshare/rules';
import { bigserial, index, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { riders } from '../riders/tables';

export const notices = pgTable(
  'notices',
  {
    id: text().primaryKey(),
    /** Orders notices that were sent in the same millisecond. */
    sequence: bigserial({ mode: 'number' }),
    riderId: text()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    tripId: text(),
    type: text({ enum: NOTICE_TYPES }).notNull(),
    occasion: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.riderId, table.type, table.occasion),
    index().on(table.riderId, table.sequence),
  ],
);
