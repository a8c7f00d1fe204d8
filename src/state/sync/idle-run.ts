import { effect } from 'nanostores';

import { defaultTimer, phasedTimer, pomodoro } from '@/core/modes';
import type { Run } from '@/core/run-schema';
import { pomodoroNames } from '@/words/timer-names';

import type { Context } from '../context';
import type { SavedTimers } from '../saved-timers';

/** A live run keeps its own copy of the routine. An idle one follows edits and the language. */
export function syncIdleRun({ state, i18n }: Context, timers: SavedTimers): void {
  function latestVersion(run: Run): Run {
    if (run.mode === 'pomodoro') return pomodoro(pomodoroNames(i18n));
    if (run.mode !== 'phased' || run.sourceId === undefined) return run;
    const source = timers.find(run.sourceId);
    return source ? phasedTimer(source) : defaultTimer();
  }

  effect([state.$stampedRun, timers.$all, state.$locale], ({ run, changedAt }) => {
    if (run.progress.status !== 'idle') return;
    const latest = latestVersion(run);
    if (JSON.stringify(latest) === JSON.stringify(run)) return;
    state.$stampedRun.set({ run: latest, changedAt });
  });
}
