import {
  DamagedTableError,
  type Storage,
  type StoredRows,
  type TableName,
} from '@/services/storage';

import type { AppProcess } from './process';

/** Where the tables are kept as text: the browser's `localStorage`, or a map in a test. */
export interface Disk {
  getItem(table: string): string | null;
  setItem(table: string, json: string): void;
}

/** Put this on the disk in place of a table to damage it. */
export const DAMAGED = 'damaged';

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
      await call('load');
      if (disk.getItem(table) !== DAMAGED) return readRows(disk, table);
      disk.setItem(table, '{}');
      throw new DamagedTableError('The stand-in table was damaged');
    },
    async write(table, rows) {
      await call('save');
      writeRows(disk, table, rows);
    },
  };
}
