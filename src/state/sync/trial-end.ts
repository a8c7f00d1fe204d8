import { effect } from 'nanostores';

import { DAY_MS } from '@/core/time';
import { seeTime } from '@/core/trial';

import type { Context } from '../context';

/** Ends the trial on time for an app that lies open and untouched on its last day. */
export function watchTrialEnd({ state, services: { clock } }: Context): void {
  effect([state.$trial, state.$isInFront], (trial, isInFront) => {
    const leftMs = trial.trialEndsAt - clock.now();
    if (!isInFront || leftMs <= 0 || leftMs > DAY_MS) return undefined;
    return clock.wakeAfter(leftMs, () => state.$trial.set(seeTime(trial, clock.now())));
  });
}
