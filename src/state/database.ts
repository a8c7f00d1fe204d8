import { SECOND_MS } from '@/core/time';
import type { TableName } from '@/services/storage';

import { onAppStateChange } from './app-state';
import type { Context } from './context';
import { dismissError, reportError } from './errors';
import { isStateLoaded, loadState, loadTimers } from './load';
import { createQueue } from './queue';
import { createTimeout } from './timeout';

const RETRY_MS = 5 * SECOND_MS;
const SAVE_ERRORS = { state: 'saveState', timers: 'saveTimers' } as const;

export interface Database {
  /** Loads the state if that is still to do, and saves. Resolves to whether the state is saved. */
  sync(): Promise<boolean>;
  loadTimers(): Promise<unknown>;
}

/** Saves each row that changes. Whatever fails to load or save is tried again until it works. */
export function createDatabase(context: Context): Database {
  const { store, services } = context;
  const enqueue = createQueue<boolean>();
  const retry = createTimeout(context);
  const unsavedIds = { state: new Set<string>(), timers: new Set<string>() };
  /** A failed retry shows no new banner. Only the failed save of a new change does. */
  const newlyChanged = new Set<TableName>();

  function rowText(table: TableName, id: string): string | undefined {
    if (!store.hasRow(table, id)) return undefined;
    const row = store.getRow(table, id);
    return JSON.stringify(table === 'state' ? row.value : row);
  }

  async function saveTable(table: TableName): Promise<boolean> {
    const ids = [...unsavedIds[table]];
    const isNewChange = newlyChanged.delete(table);
    if (ids.length === 0) return true;
    unsavedIds[table].clear();
    try {
      const rows = Object.fromEntries(ids.map((id) => [id, rowText(table, id)]));
      await services.storage.write(table, rows);
      dismissError(context, SAVE_ERRORS[table]);
      return true;
    } catch (cause) {
      services.log.error(cause);
      ids.forEach((id) => unsavedIds[table].add(id));
      if (isNewChange) reportError(context, SAVE_ERRORS[table]);
      return false;
    }
  }

  async function loadAndSave(): Promise<boolean> {
    // Nothing is saved before the load has worked, or defaults would replace the stored values.
    const isLoaded = isStateLoaded(context) || (await loadState(context, unsavedIds.state));
    const isStateSaved = isLoaded && (await saveTable('state'));
    const areTimersSaved = isLoaded && (await saveTable('timers'));
    if (isStateSaved && areTimersSaved) retry.clear();
    else retry.set(RETRY_MS, sync);
    return isStateSaved;
  }

  const sync = (): Promise<boolean> => enqueue(loadAndSave);
  const readTimers = (): Promise<boolean> => loadTimers(context, unsavedIds.timers);

  for (const table of ['state', 'timers'] as const) {
    store.addRowListener(table, null, (_store, _table, id) => {
      unsavedIds[table].add(id);
      newlyChanged.add(table);
      void sync();
    });
  }
  onAppStateChange(context, sync);

  return { sync, loadTimers: () => enqueue(readTimers) };
}
