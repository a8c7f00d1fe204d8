import type { Storage, StoredRows, TableName } from '@/services/storage';

import type { AppProcess } from './process';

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

export function readRows(disk: Disk, table: TableName): StoredRows {
  const rows = JSON.parse(disk.getItem(table) ?? '{}') as Record<string, { json: string }>;
  return Object.fromEntries(Object.entries(rows).map(([id, { json }]) => [id, json]));
}

export function writeRows(disk: Disk, table: TableName, rows: Partial<StoredRows>): void {
  const kept = Object.entries({ ...readRows(disk, table), ...rows })
    .filter(([, json]) => json !== undefined)
    .map(([id, json]) => [id, { json }]);
  disk.setItem(table, JSON.stringify(Object.fromEntries(kept)));
}

export function createStandInStorage(disk: Disk, { call }: AppProcess): Storage {
  return {
    async read(table) {
      await call('load', `${table}Table`);
      return readRows(disk, table);
    },
    async write(table, rows) {
      await call('save', `${table}Table`);
      writeRows(disk, table, rows);
    },
  };
}
