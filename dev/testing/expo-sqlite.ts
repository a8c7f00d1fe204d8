import initSqlJs, { type Database, type SqlValue } from 'sql.js';

// The part of expo-sqlite that TinyBase calls, on a real SQLite in memory.

let file: Database;

/** Starts again from an empty database, or from these bytes. */
export async function replaceSqliteFile(bytes?: Uint8Array): Promise<Database> {
  const sqlite = await initSqlJs();
  file = new sqlite.Database(bytes);
  return file;
}

/** Overwrites the first page of a table, as a failing disk might. */
export async function damageTable(name: string): Promise<void> {
  const query = (sql: string): number => Number(file.exec(sql)[0]?.values[0]?.[0]);
  const page = query(`SELECT rootpage FROM sqlite_master WHERE name = '${name}'`);
  const pageSize = query('PRAGMA page_size');
  await replaceSqliteFile(file.export().fill(0xff, (page - 1) * pageSize, page * pageSize));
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
