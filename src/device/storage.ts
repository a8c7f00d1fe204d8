import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { DpcTabular } from 'tinybase/persisters';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import { createStore, type Store } from 'tinybase/store';

import { DamagedTableError, type Storage, type TableName } from '@/services/storage';

const SQLITE_CORRUPT = 'database disk image is malformed';

/**
 * A persister's load replaces its whole store, and its save sends every row. So each call gives it
 * a store of its own, which holds only the rows in question.
 */
export function createStorage(): Storage {
  let database: SQLiteDatabase | undefined;

  async function persist(
    direction: 'load' | 'save',
    store: Store,
    tables: DpcTabular['tables'],
  ): Promise<void> {
    database ??= openDatabaseSync('timer.db');
    // TinyBase resolves after a failure too, and tells only this callback.
    const failures: unknown[] = [];
    const onFailure = (cause: unknown): void => void failures.push(cause);
    const config = { mode: 'tabular', tables } as const;
    const persister = createExpoSqlitePersister(store, database, config, undefined, onFailure);

    await persister[direction]();
    await persister.destroy();
    if (failures.length > 0) throw failures[0];
  }

  /** A damaged table can't be written to either. It is kept under another name, for recovery. */
  async function setAside(table: TableName): Promise<DamagedTableError> {
    const newName = `${table}_damaged_${Date.now()}`;
    await database?.getAllAsync(`ALTER TABLE ${table} RENAME TO ${newName}`, []);
    return new DamagedTableError(`The table is kept as ${newName}`);
  }

  return {
    async read(table) {
      const store = createStore();
      try {
        await persist('load', store, { load: { [table]: table } });
      } catch (error) {
        throw String(error).includes(SQLITE_CORRUPT) ? await setAside(table) : error;
      }
      const rows = Object.entries(store.getTable(table));
      return Object.fromEntries(rows.map(([id, { json }]) => [id, String(json)]));
    },

    async write(table, rows) {
      const store = createStore();
      for (const [id, json] of Object.entries(rows)) {
        if (json !== undefined) store.setRow(table, id, { json });
      }
      // The persister deletes the rows that meet this condition and are missing from the store.
      const ids = Object.keys(rows).map((id) => `'${id.replaceAll("'", "''")}'`);
      const condition = `$tableName._id IN (${ids.join()})` as const;
      await persist('save', store, { save: { [table]: { tableName: table, condition } } });
    },
  };
}
