import { sql } from 'drizzle-orm';

/** Every row of every table, by table name. */
export async function allRows(db) {
  const { rows: tables } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const contents = {};
  for (const { tablename } of tables) {
    contents[tablename] = (await db.execute(sql`select * from ${sql.identifier(tablename)}`)).rows;
  }
  return contents;
}
