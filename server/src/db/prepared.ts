import { oncePer } from '../once-per';
import type { Database } from './database';

/**
 * Builds a query once for each database. Drizzle takes longer to build a small query than
 * PostgreSQL takes to answer it, which matters on the few that nearly every call makes.
 */
export function preparedOnce<Query>(build: (db: Database) => Query): (db: Database) => Query {
  return oncePer(build);
}
