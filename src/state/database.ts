import { SECOND_MS } from '@/core/time';
import { DamagedTableError, type StoredRows, type TableName } from '@/services/storage';

import { onAppStateChange } from './app-state';
import type { Context } from './context';
import { dismissError, reportError } from './errors';
import { getStateStatus, isStateLoaded, loadStateRows, loadTimerRow } from './load';
import { createQueue } from './queue';
import { sessionValue } from './store';
import { createTimeout } from './timeout';
import { keepUnreadableData } from './unreadable-data';

const RETRY_MS = 5 * SECOND_MS;
const SAVE_ERRORS = { state: 'saveState', timers: 'saveTimers' } as const;

export interface Database {
  /** Loads the state if that is still to do, and saves. Resolves to whether the state is saved. */
  sync(): Promise<boolean>;
  /** The saved timers are read when a screen first needs them, so they never slow a launch. */
  loadTimers(): Promise<boolean>;
}

export type TimersStatus = 'loading' | 'failed' | 'loaded';

const timersStatus = sessionValue<TimersStatus>('timersStatus', 'loading');

export const useTimersStatus = timersStatus.use;

/** Saves each row that changes. The state's load and every save are retried until they work. */
export function createDatabase(context: Context): Database {
  const { store, services } = context;
  const enqueue = createQueue<boolean>();
  const retry = createTimeout(context);
  const unsavedIds = { state: new Set<string>(), timers: new Set<string>() };
  /** A failed retry shows no new banner. Only the failed save of a new change does. */
  const newlyChanged = new Set<TableName>();

  /** Resolves to nothing if the table can't be read now, but may be later. */
  async function readTable(table: TableName): Promise<StoredRows | undefined> {
    try {
      return await services.storage.read(table);
    } catch (cause) {
      services.log.error(cause);
      if (!(cause instanceof DamagedTableError)) return undefined;
      keepUnreadableData(context, table, cause.message);
      return {};
    }
  }

  async function loadTimers(): Promise<boolean> {
    if (timersStatus.get(context) === 'loaded') return true;
    const rows = await readTable('timers');
    const unchanged = Object.entries(rows ?? {}).filter(([id]) => !unsavedIds.timers.has(id));
    store.transaction(() => {
      for (const [id, text] of unchanged) loadTimerRow(context, id, text);
      timersStatus.set(context, rows ? 'loaded' : 'failed');
    });
    // Loading a row marks it as changed, as any other write does.
    for (const [id] of unchanged) unsavedIds.timers.delete(id);
    return rows !== undefined;
  }

  async function saveTable(table: TableName): Promise<boolean> {
    const ids = [...unsavedIds[table]];
    const isNewChange = newlyChanged.delete(table);
    if (ids.length === 0) return true;
    unsavedIds[table].clear();
    try {
      const rows = ids.map((id) => [id, JSON.stringify(store.getCell(table, id, 'value'))]);
      await services.storage.write(table, Object.fromEntries(rows));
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
    const rows = getStateStatus(context) === 'unread' && (await readTable('state'));
    if (rows) loadStateRows(context, rows, (id) => unsavedIds.state.delete(id));
    if (getStateStatus(context) === 'newerFormat') return false;

    // Nothing is saved before the load has worked, or defaults would replace the stored values.
    // A timer is saved before the state, which holds its draft until then.
    const areTimersSaved = isStateLoaded(context) && (await saveTable('timers'));
    const isStateSaved = isStateLoaded(context) && (await saveTable('state'));
    if (areTimersSaved && isStateSaved) retry.clear();
    else retry.set(RETRY_MS, sync);
    return isStateSaved;
  }

  const sync = (): Promise<boolean> => enqueue(loadAndSave);

  for (const table of ['state', 'timers'] as const) {
    store.addRowListener(table, null, (_store, _table, id) => {
      unsavedIds[table].add(id);
      newlyChanged.add(table);
      void sync();
    });
  }
  onAppStateChange(context, sync);

  return { sync, loadTimers: () => enqueue(loadTimers) };
}
