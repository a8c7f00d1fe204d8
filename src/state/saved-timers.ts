import { useMemo } from 'react';
import { useCell, useSortedRowIds } from 'tinybase/ui-react';

import { phasedTimer } from '@/core/modes';
import {
  type SavedTimer,
  savedTimerSchema,
  type TimerDefinition,
  unusedName,
} from '@/core/saved-timer';

import type { Context } from './context';
import { discardEditorDraft } from './editor-drafts';
import { updateRecentTimer } from './recent-timers';
import { updateRunSource } from './run';

// A screen that reads the saved timers must first call `useLoadTimers`.

/** Newest first. */
export function useTimerIds(): string[] {
  const oldestFirst = useSortedRowIds('timers', 'createdAt');
  return useMemo(() => [...oldestFirst].reverse(), [oldestFirst]);
}

export function useTimer(id: string): SavedTimer | undefined {
  return useCell('timers', id, 'value') as SavedTimer | undefined;
}

export function getTimer({ store }: Context, id: string): SavedTimer | undefined {
  return store.getCell('timers', id, 'value') as SavedTimer | undefined;
}

export function getTimerNames(context: Context): string[] {
  return context.store.getRowIds('timers').flatMap((id) => getTimer(context, id)?.name ?? []);
}

/** Replaces the timer of that id, or adds a new one. */
export function saveTimer(
  context: Context,
  definition: TimerDefinition,
  id = context.services.random.uuid(),
): SavedTimer {
  const updatedAt = new Date(context.services.clock.now()).toISOString();
  const createdAt = getTimer(context, id)?.createdAt ?? updatedAt;
  const timer = savedTimerSchema.parse({ ...definition, id, createdAt, updatedAt });

  context.store.setRow('timers', id, { value: timer, createdAt });
  updateRunSource(context, id, phasedTimer(timer));
  updateRecentTimer(context, id, phasedTimer(timer));
  return timer;
}

/**
 * Adds a timer, and numbers its name if that is taken. A second call with the same id adds nothing,
 * so a caller that settles the id beforehand is safe from a double tap.
 */
export function addTimer(
  context: Context,
  definition: TimerDefinition,
  id = context.services.random.uuid(),
): SavedTimer {
  const name = unusedName(definition.name, getTimerNames(context));
  return getTimer(context, id) ?? saveTimer(context, { ...definition, name }, id);
}

export function deleteTimer(context: Context, id: string): void {
  context.store.delRow('timers', id);
  discardEditorDraft(context, id);
  updateRunSource(context, id);
  updateRecentTimer(context, id);
}
