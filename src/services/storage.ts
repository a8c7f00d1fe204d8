import type { Store } from 'tinybase/store';

import type { EpochMs } from '@/core/time';

export type TableName = 'state' | 'timers';

/** Both reject when they fail. */
interface StoredTable {
  load(): Promise<void>;
  save(): Promise<void>;
}

export interface Storage {
  /** Ties the store's table of that name to the one on the device. */
  connect(table: TableName, store: Store): StoredTable;
}

/** Kept apart from the app's database, where the platform lets it outlive a reinstall. */
export interface InstallRecord {
  readFirstLaunch(): Promise<EpochMs | undefined>;
  writeFirstLaunch(at: EpochMs): Promise<void>;
}
