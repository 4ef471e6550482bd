import type { SQLiteDatabase } from 'expo-sqlite';

import { openDatabaseAsync } from './sqlite';

/** Raise it when the table or any saved shape changes. Older copies are dropped, not migrated. */
const SCHEMA_VERSION = 1;

export type SavedAnswer = { query: string; json: string };

async function open(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('offline.db');
  // Deleted rows would otherwise stay readable in the file's free pages.
  await database.execAsync('PRAGMA secure_delete = ON');
  const stored = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (stored?.user_version === SCHEMA_VERSION) return database;
  await database.execAsync(`
    DROP TABLE IF EXISTS answers;
    CREATE TABLE answers (query TEXT PRIMARY KEY, rider_id TEXT NOT NULL, json TEXT NOT NULL);
    PRAGMA user_version = ${SCHEMA_VERSION};
  `);
  return database;
}

let opening: Promise<SQLiteDatabase> | null = null;
let queue: Promise<unknown> = Promise.resolve();

/**
 * Runs in order, so that no write lands after the wipe that should remove it. A failure answers
 * null: a browser's second tab cannot open the file, and the app works without it.
 */
function inTurn<Result>(
  work: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result | null> {
  const result = queue.then(async () => work(await (opening ??= open()))).catch(() => null);
  queue = result;
  return result;
}

/** Also removes what any other rider left behind. */
export async function readAnswers(riderId: string): Promise<SavedAnswer[]> {
  const answers = await inTurn(async (database) => {
    await database.runAsync('DELETE FROM answers WHERE rider_id <> ?', riderId);
    return database.getAllAsync<SavedAnswer>('SELECT query, json FROM answers');
  });
  return answers ?? [];
}

/** Serialises only once the database is open, so that a large zone does not hold up the start. */
export async function writeAnswer(riderId: string, query: string, data: unknown): Promise<void> {
  await inTurn((database) =>
    database.runAsync(
      'INSERT OR REPLACE INTO answers VALUES (?, ?, ?)',
      query,
      riderId,
      JSON.stringify(data),
    ),
  );
}

export async function wipeAnswers(): Promise<void> {
  await inTurn((database) => database.runAsync('DELETE FROM answers'));
}
