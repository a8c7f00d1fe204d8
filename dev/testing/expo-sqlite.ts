import initSqlJs, { type Database, type SqlValue } from 'sql.js';

// The part of expo-sqlite that TinyBase calls, on a real SQLite in memory.

let file: Database;

/** Starts again from an empty database. */
export async function replaceSqliteFile(): Promise<Database> {
  const sqlite = await initSqlJs();
  file = new sqlite.Database();
  return file;
}

export function openDatabaseSync(): object {
  return {
    async getAllAsync(sql: string, params: SqlValue[]) {
      const rows: object[] = [];
      file.each(
        sql,
        params,
        (row) => rows.push(row),
        () => undefined,
      );
      return rows;
    },
  };
}
