import { isSameTimer, MIN_CUSTOM_MINUTES } from '@/core/modes';
import { blocksTotalSec } from '@/core/routine';
import type { Countdown, Run } from '@/core/run-schema';

import type { Context } from './context';
import { storedValue } from './store';

const MAX_RECENT_TIMERS = 3;

const lastPresetMinutes = storedValue('lastPresetMinutes', 25);
const lastCustomMinutes = storedValue('lastCustomMinutes', 15);
/** The latest custom durations and routines, newest first, each as an idle run. */
const recentTimers = storedValue('recentTimers', []);

export const getLastPresetMinutes = lastPresetMinutes.get;
export const useRecentTimers = recentTimers.use;

export function getLastCustomSec(context: Context): number {
  return Math.round(lastCustomMinutes.get(context) * 60);
}

export function rememberTimer(context: Context, timer: Run): void {
  if (timer.mode === 'stopwatch' || timer.mode === 'pomodoro') return;
  const minutes = blocksTotalSec(timer.routine) / 60;
  if (timer.mode === 'preset') return lastPresetMinutes.set(context, minutes);

  // A voice action can ask for 30 seconds, which the wheel doesn't offer.
  const fitsWheel = timer.mode === 'custom' && minutes >= MIN_CUSTOM_MINUTES;
  if (fitsWheel) lastCustomMinutes.set(context, minutes);
  const others = recentTimers.get(context).filter((other) => !isSameTimer(other, timer));
  recentTimers.set(context, [timer, ...others].slice(0, MAX_RECENT_TIMERS));
}

/** Follows a saved timer that was edited. With no `edited` timer, it was deleted. */
export function updateRecentTimer(context: Context, id: string, edited?: Countdown): void {
  const timers = recentTimers.get(context);
  if (!timers.some((timer) => timer.sourceId === id)) return;
  const updated = timers.flatMap((timer) => (timer.sourceId === id ? (edited ?? []) : timer));
  recentTimers.set(context, updated);
}
