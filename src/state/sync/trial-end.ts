import { effect } from 'nanostores';

import { DAY_MS } from '@/core/time';

import type { Context } from '../context';
import { noteTime } from '../state';

/** Counts the trial's days down, and ends it on time, while the app lies open and untouched. */
export function watchTrialEnd({ state, services: { clock } }: Context): void {
  effect([state.$trial, state.$isInFront], (trial, isInFront) => {
    const leftMs = trial.trialEndsAt - clock.now();
    if (!isInFront || leftMs <= 0) return undefined;
    const untilNextDayMs = leftMs % DAY_MS || DAY_MS;
    return clock.wakeAfter(untilNextDayMs, () => noteTime(state, clock.now()));
  });
}
