import { atom, type ReadableAtom } from 'nanostores';

import { type SavedTimer, savedTimerSchema, type TimerDraft } from '@/core/saved-timer';

import type { Context } from './context';
import type { Table } from './database';

export interface SavedTimers {
  /** Newest first. */
  $all: ReadableAtom<SavedTimer[]>;
  find(id: string): SavedTimer | undefined;
  /** Replaces the timer of that id, or adds a new one. */
  save(draft: TimerDraft, id?: string): SavedTimer;
  remove(id: string): void;
}

export function createSavedTimers(table: Table, { services, chores }: Context): SavedTimers {
  const rows = table.ids().map((id) => table.read(id, savedTimerSchema));
  const readable = rows.filter((timer) => timer !== undefined);
  if (readable.length < rows.length) chores.report('unreadableTimer');

  const $all = atom(readable.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)));

  function find(id: string): SavedTimer | undefined {
    return $all.get().find((timer) => timer.id === id);
  }

  function save(draft: TimerDraft, id = services.random.uuid()): SavedTimer {
    const earlier = find(id);
    const updatedAt = new Date(services.clock.now()).toISOString();
    const createdAt = earlier?.createdAt ?? updatedAt;
    const saved = savedTimerSchema.parse({ ...draft, id, createdAt, updatedAt });

    table.write(id, saved);
    const all = $all.get();
    $all.set(earlier ? all.map((timer) => (timer === earlier ? saved : timer)) : [saved, ...all]);
    return saved;
  }

  function remove(id: string): void {
    table.remove(id);
    $all.set($all.get().filter((timer) => timer.id !== id));
  }

  return { $all, find, save, remove };
}
