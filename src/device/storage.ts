import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { DpcTabular } from 'tinybase/persisters';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import { createStore, type Store } from 'tinybase/store';

import type { Storage } from '@/services/storage';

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
    if (failures.length > 0)
      throw new Error(`SQLite could not ${direction}`, { cause: failures[0] });
  }

  return {
    async read(table) {
      const store = createStore();
      await persist('load', store, { load: { [table]: table } });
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
