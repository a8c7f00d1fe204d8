import type { Boundary } from '@/core/boundaries';
import { MINUTE_MS, SECOND_MS } from '@/core/time';

import { onAppStateChange } from './app-state';
import type { Context } from './context';
import { playPhaseEnd } from './feedback';
import { getRun, onRunChange } from './run';
import { sessionValue } from './store';
import { createTimeout } from './timeout';

/** A little longer than the longest sound. */
const REPEAT_MS = 3 * SECOND_MS;
const MAX_RINGING_MS = 2 * MINUTE_MS;

/** "Ring until stopped", while the app is in front. In the background, the system rings. */
export interface Ringer {
  start(finish: Boundary): void;
  stop(): void;
}

const ringing = sessionValue('isRinging', false);

export const isRinging = ringing.get;
export const useIsRinging = ringing.use;
export const onRingingChange = ringing.onChange;

export function createRinger(context: Context): Ringer {
  const { sound, log } = context.services;
  const nextRing = createTimeout(context);

  function ring(finish: Boundary, leftMs: number): void {
    if (leftMs <= 0) return stop();
    ringing.set(context, true);
    playPhaseEnd(context, finish);
    nextRing.set(REPEAT_MS, () => ring(finish, leftMs - REPEAT_MS));
  }

  function stop(): void {
    if (!ringing.get(context)) return;
    ringing.set(context, false);
    nextRing.clear();
    sound.stop().catch(log.error);
  }

  onAppStateChange(context, stop);
  onRunChange(context, () => {
    if (getRun(context).progress.status !== 'finished') stop();
  });

  return { start: (finish) => ring(finish, MAX_RINGING_MS), stop };
}
