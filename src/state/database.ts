import { createStore, type Store } from 'tinybase/store';
import * as z from 'zod/mini';

import { parseJson } from '@/core/parse-json';
import type { Services } from '@/services/services';
import type { TableName } from '@/services/storage';

import type { Chores } from './chores';

const FORMAT_VERSION = 1;

/** A table of JSON rows. A row that can't be read stays as it is until its id is written to. */
export interface Table {
  ids(): string[];
  read<T>(id: string, schema: z.ZodMiniType<T>): T | undefined;
  write(id: string, value: unknown): void;
  remove(id: string): void;
}

export type Database = Record<TableName, Table>;

/**
 * Loads both tables, and from then on saves a table whenever it changes. Each has a store of its
 * own, so that a tap never rewrites the saved timers. Data that can't be loaded is never saved
 * over: the app then runs from memory, and says so.
 */
export async function openDatabase(services: Services, chores: Chores): Promise<Database> {
  const stateStore = createStore();
  const timersStore = createStore();
  const database = { state: table(stateStore, 'state'), timers: table(timersStore, 'timers') };

  try {
    const storedState = services.storage.connect('state', stateStore);
    const storedTimers = services.storage.connect('timers', timersStore);
    await Promise.all([storedState.load(), storedTimers.load()]);

    const version = database.state.read('formatVersion', z.int()) ?? FORMAT_VERSION;
    if (version > FORMAT_VERSION) {
      chores.report('newerFormat');
      return database;
    }

    stateStore.addTablesListener(chores.repeatable('saveState', storedState.save));
    timersStore.addTablesListener(chores.repeatable('saveTimers', storedTimers.save));
    database.state.write('formatVersion', FORMAT_VERSION);
  } catch (cause) {
    services.log.error(cause);
    chores.report('load');
  }
  return database;
}

function table(store: Store, name: TableName): Table {
  return {
    ids: () => store.getRowIds(name),
    read: (id, schema) => parseJson(schema, String(store.getCell(name, id, 'json'))),
    write: (id, value) => store.setCell(name, id, 'json', JSON.stringify(value)),
    remove: (id) => store.delRow(name, id),
  };
}
