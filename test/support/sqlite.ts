import initSqlJs from 'sql.js';

import { device } from './device';

let opening;

/** expo-sqlite's calls, on a real SQLite in memory that outlives a restart of the app. */
export async function openDatabaseAsync() {
  const database = await (opening ??= initSqlJs().then((sql) => new sql.Database()));
  const getAllAsync = async (query, ...params) => {
    const [result] = database.exec(query, params);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
    );
  };
  return {
    getAllAsync,
    getFirstAsync: async (...call) => (await getAllAsync(...call))[0] ?? null,
    execAsync: async (script) => void database.exec(script),
    runAsync: async (query, ...params) => void (device.isDiskFrozen || database.run(query, params)),
  };
}
