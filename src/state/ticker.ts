import { effect } from 'nanostores';

import { type Boundary, boundaryPassed } from '@/core/boundaries';
import { type Reading, readingAt } from '@/core/reading';
import { GAP_MS } from '@/core/routine';
import { advance } from '@/core/run';
import type { EpochMs } from '@/core/time';
import type { Cancel } from '@/services/system';

import type { Context } from './context';
import type { Cues } from './cues';
import type { State } from './state';

/**
 * Stores how far the run has come, and gives the phase that ended on the way, if any. So the
 * stored run also records which boundaries the app has dealt with.
 */
export function passBoundaries({ $stampedRun }: State, now: EpochMs): Boundary | undefined {
  const { run, changedAt } = $stampedRun.get();
  const ended = boundaryPassed(run, now);
  if (ended) $stampedRun.set({ run: advance(run, now), changedAt });
  return ended;
}

/** The app's one timer. It wakes when the shown second changes, and only while in front. */
export function startTicker({ state, services: { clock } }: Context, cues: Cues): void {
  let cancelWake: Cancel | undefined;

  function read(now: EpochMs): Reading {
    return readingAt(state.$run.get(), now, state.$settings.get().endBehaviour);
  }

  function sleepUntil(instant: EpochMs | undefined, now: EpochMs): void {
    cancelWake?.();
    if (instant === undefined || !state.$isInFront.get()) return;
    // Only a clock that was set back asks for a longer sleep, and it may be put right again.
    cancelWake = clock.wakeAfter(Math.min(instant - now, GAP_MS), wake);
  }

  function wake(): void {
    const now = clock.now();
    const ended = passBoundaries(state, now);
    if (ended) cues.phaseEnded(ended);
    else showNextSecond(now);
  }

  function showNextSecond(now: EpochMs): void {
    const reading = read(now);
    // A timer can fire a moment early, when there is nothing new to show yet.
    if (reading.changesAt !== state.$reading.get().changesAt) {
      state.$reading.set(reading);
      cues.secondPassed(reading);
    }
    sleepUntil(reading.changesAt, now);
  }

  effect([state.$run, state.$settings, state.$isInFront], (run) => {
    const now = clock.now();
    const reading = read(now);
    state.$reading.set(reading);
    const isBoundaryDue = boundaryPassed(run, now) !== undefined;
    sleepUntil(isBoundaryDue ? now : reading.changesAt, now);
  });
}
