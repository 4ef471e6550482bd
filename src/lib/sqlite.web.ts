import type { SQLiteDatabase } from 'expo-sqlite';

/** SQLite is a third of the web app's size, so it is fetched only once somebody has signed in. */
export async function openDatabaseAsync(name: string): Promise<SQLiteDatabase> {
  return (await import('expo-sqlite')).openDatabaseAsync(name);
}
