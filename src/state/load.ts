import type { Cell } from 'tinybase/store';

import { parseJson } from '@/core/parse-json';
import { savedTimerSchema } from '@/core/saved-timer';
import type { StoredRows, TableName } from '@/services/storage';

import type { Context } from './context';
import { dismissError } from './errors';
import { wasRunUsed } from './run';
import { sessionValue, storedValue } from './store';
import { STORED_SCHEMAS } from './stored-values';
import { keepUnreadableData } from './unreadable-data';

const FORMAT_VERSION = 1;

const formatVersion = storedValue('formatVersion', FORMAT_VERSION);
const stateStatus = sessionValue<'unread' | 'newerFormat' | 'loaded'>('stateStatus', 'unread');
const timersStatus = sessionValue<'loading' | 'failed' | 'loaded'>('timersStatus', 'loading');

export const getStateStatus = stateStatus.get;
export const onStateStatusChange = stateStatus.onChange;
export const useTimersStatus = timersStatus.use;

export function isStateLoaded(context: Context): boolean {
  return stateStatus.get(context) === 'loaded';
}

/** Until it is, the alerts and the surfaces may belong to a stored run, and must be left alone. */
export function isRunKnown(context: Context): boolean {
  return isStateLoaded(context) || wasRunUsed(context);
}

/** After a late load the stored values win, but a timer that was started meanwhile goes on. */
export async function loadState(context: Context, unsavedIds: Set<string>): Promise<boolean> {
  const rows = await readRows(context, 'state');
  if (!rows) return false;
  if (Number(rows.formatVersion) > FORMAT_VERSION) {
    stateStatus.set(context, 'newerFormat');
    return false;
  }

  for (const [id, schema] of Object.entries(STORED_SCHEMAS)) {
    const text = rows[id];
    if (text === undefined || (id === 'run' && wasRunUsed(context))) continue;
    const value = parseJson<unknown>(schema, text);
    if (value === undefined) keepUnreadableData(context, id, text);
    else context.store.setCell('state', id, 'value', value as Cell);
    unsavedIds.delete(id);
  }
  formatVersion.set(context, FORMAT_VERSION);
  stateStatus.set(context, 'loaded');
  dismissError(context, 'load');
  return true;
}

/** The saved timers are read when a screen first needs them, so they never slow a launch. */
export async function loadTimers(context: Context, unsavedIds: Set<string>): Promise<boolean> {
  if (timersStatus.get(context) === 'loaded') return true;
  const rows = await readRows(context, 'timers');
  const unchanged = Object.entries(rows ?? {}).filter(([id]) => !unsavedIds.has(id));

  context.store.transaction(() => {
    for (const [id, text] of unchanged) {
      const timer = parseJson(savedTimerSchema, text);
      if (timer) context.store.setRow('timers', id, timer);
      else keepUnreadableData(context, 'timer', text);
    }
    if (!rows) keepUnreadableData(context, 'timers', '');
    timersStatus.set(context, rows ? 'loaded' : 'failed');
  });
  unchanged.forEach(([id]) => unsavedIds.delete(id));
  return rows !== undefined;
}

async function readRows({ services }: Context, table: TableName): Promise<StoredRows | undefined> {
  try {
    return await services.storage.read(table);
  } catch (cause) {
    services.log.error(cause);
    return undefined;
  }
}
