import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';

import type { Storage } from '@/services/storage';

export function createStorage(): Storage {
  // Persisters that share one connection take turns, so their transactions never overlap.
  let database: SQLiteDatabase | undefined;

  return {
    connect(table, store) {
      database ??= openDatabaseSync('timer.db');
      const failures: unknown[] = [];
      const persister = createExpoSqlitePersister(
        store,
        database,
        { mode: 'tabular', tables: { load: { [table]: table }, save: { [table]: table } } },
        undefined,
        (cause) => failures.push(cause),
      );

      // TinyBase resolves after a failure too, and tells only the callback above.
      async function orThrow(work: Promise<unknown>): Promise<void> {
        await work;
        const [cause] = failures.splice(0);
        if (cause) throw new Error(`The table "${table}" could not be loaded or saved`, { cause });
      }

      return { load: () => orThrow(persister.load()), save: () => orThrow(persister.save()) };
    },
  };
}
