import type { Cell } from 'tinybase/store';

import { parseJson } from '@/core/parse-json';
import { savedTimerSchema } from '@/core/saved-timer';
import type { StoredRows } from '@/services/storage';

import type { Context } from './context';
import { dismissError, reportError } from './errors';
import { wasRunUsed } from './run';
import { sessionValue, storedValue } from './store';
import { STORED_SCHEMAS } from './stored-values';
import { keepUnreadableData } from './unreadable-data';

// Loading is the only time that a value is written by a module other than its owner.

const FORMAT_VERSION = 2;

const formatVersion = storedValue('formatVersion', FORMAT_VERSION);
const stateStatus = sessionValue<'unread' | 'newerFormat' | 'loaded'>('stateStatus', 'unread');

export const getStateStatus = stateStatus.get;
export const onStateStatusChange = stateStatus.onChange;

export function isStateLoaded(context: Context): boolean {
  return stateStatus.get(context) === 'loaded';
}

/** While the run is unknown, the alerts and surfaces may belong to a stored run that is going on. */
export function isRunKnown(context: Context): boolean {
  return isStateLoaded(context) || wasRunUsed(context);
}

/**
 * Puts the stored values in the store. When the load comes late, they replace what is there,
 * except for a timer that the person has started meanwhile.
 */
export function loadStateRows(
  context: Context,
  rows: StoredRows,
  onRowLoaded: (id: string) => void,
): void {
  if (Number(rows.formatVersion) > FORMAT_VERSION) {
    stateStatus.set(context, 'newerFormat');
    reportError(context, 'newerFormat');
    return;
  }

  for (const [id, schema] of Object.entries(STORED_SCHEMAS)) {
    const text = rows[id];
    if (text === undefined || (id === 'run' && wasRunUsed(context))) continue;
    const value = parseJson<unknown>(schema, text);
    if (value === undefined) keepUnreadableData(context, id, text);
    else context.store.setCell('state', id, 'value', value as Cell);
    onRowLoaded(id);
  }
  formatVersion.set(context, FORMAT_VERSION);
  stateStatus.set(context, 'loaded');
  dismissError(context, 'load');
}

export function loadTimerRow(context: Context, id: string, text: string): void {
  const timer = parseJson(savedTimerSchema, text);
  if (timer) context.store.setRow('timers', id, { value: timer, createdAt: timer.createdAt });
  else keepUnreadableData(context, 'timer', text);
}
