import { bigint, jsonb, pgSequence, pgTable, text } from 'drizzle-orm/pg-core';

import type { Visit } from '../offers/planner/types';

export const runVersions = pgSequence('run_versions');

/** Each vehicle's plan. Rows are written under the fleet lock, so versions rise in commit order. */
export const runs = pgTable('runs', {
  vehicleId: text().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
  visits: jsonb().$type<readonly Visit[]>().notNull(),
});
