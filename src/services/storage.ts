import type { EpochMs } from '@/core/time';

export type TableName = 'state' | 'timers';

/** The JSON text of each row, by its id. */
export type StoredRows = Record<string, string>;

/** A read rejects with this once it has set a damaged table aside. The table is then empty. */
export class DamagedTableError extends Error {}

/** Both calls reject when they fail. */
export interface Storage {
  read(table: TableName): Promise<StoredRows>;
  /** Writes these rows, all or none, and leaves the others. A row with no text is deleted. */
  write(table: TableName, rows: Partial<StoredRows>): Promise<void>;
}

/** Kept apart from the app's database, where the platform lets it outlive a reinstall. */
export interface InstallRecord {
  readFirstLaunch(): Promise<EpochMs | undefined>;
  writeFirstLaunch(at: EpochMs): Promise<void>;
}
