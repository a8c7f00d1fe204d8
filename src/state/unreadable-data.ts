import { isInFront } from './app-state';
import type { Context } from './context';
import { type AppError, reportError } from './errors';
import { storedValue } from './store';

/** The person is told of these. The other rows hold nothing that they would miss. */
const ERRORS: Partial<Record<string, AppError>> = {
  run: 'unreadableRun',
  purchase: 'unreadablePurchase',
  settings: 'unreadableSettings',
  state: 'unreadableState',
  timer: 'unreadableTimer',
  timers: 'unreadableTimers',
};

const unreadableData = storedValue('unreadableData', []);

/** The text that a row had when it was last found unreadable. */
export function getUnreadableText(context: Context, id: string): string | undefined {
  return unreadableData.get(context).findLast((entry) => entry.id === id)?.text;
}

/** Keeps a copy of text that can't be read, since its row may be written over later. */
export function keepUnreadableData(context: Context, id: string, text: string): void {
  const kept = unreadableData.get(context);
  if (kept.some((entry) => entry.id === id && entry.text === text)) return;
  unreadableData.set(context, [...kept, { id, text, isReported: false }]);
  reportUnreadableData(context);
}

/** Tells the person of each loss once. A launch with no screen leaves that for later. */
export function reportUnreadableData(context: Context): void {
  const kept = unreadableData.get(context);
  if (!isInFront(context) || kept.length === 0) return;
  for (const { id, isReported } of kept) {
    const error = ERRORS[id];
    if (error && !isReported) reportError(context, error);
  }
  const reported = kept.map((entry) => ({ ...entry, isReported: true }));
  unreadableData.set(context, reported);
}
