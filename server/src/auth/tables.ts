import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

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
  (table) => [index().on(table.riderId), index().on(table.expiresAt)],
);

/** The one-time codes that are mailed to prove an address. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: text().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    attemptsLeft: integer().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** OAuth's authorization codes, which the app exchanges for a session. */
export const authorisationCodes = pgTable('authorisation_codes', {
  /** The SHA-256 of the code. */
  id: text().primaryKey(),
  email: text().notNull(),
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: instant().notNull(),
});
