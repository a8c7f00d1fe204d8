import type { Table } from 'tinybase/store';

import type { Storage } from '@/services/storage';

/** Where the tables are kept as text: the browser's `localStorage`, or a map in a test. */
export interface Disk {
  getItem(table: string): string | null;
  setItem(table: string, json: string): void;
}

export function createMemoryDisk(): Disk {
  const tables = new Map<string, string>();
  return {
    getItem: (table) => tables.get(table) ?? null,
    setItem: (table, json) => tables.set(table, json),
  };
}

export function createStandInStorage(
  disk: Disk,
  attempt: (call: 'load' | 'save') => void,
): Storage {
  return {
    connect: (table, store) => ({
      async load() {
        attempt('load');
        store.setTable(table, JSON.parse(disk.getItem(table) ?? '{}') as Table);
      },
      async save() {
        attempt('save');
        disk.setItem(table, JSON.stringify(store.getTable(table)));
      },
    }),
  };
}
