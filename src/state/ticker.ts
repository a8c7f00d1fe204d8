import { type Boundary, boundaryPassed } from '@/core/boundaries';
import { defaultTimer } from '@/core/modes';
import { type Reading, readingAt } from '@/core/reading';
import { GAP_MS, lengthMs, type Phase } from '@/core/routine';
import type { Run } from '@/core/run-schema';
import { runningPhase, type ScheduledPhase } from '@/core/schedule';
import { type EpochMs, SECOND_MS } from '@/core/time';
import { warningsFor } from '@/core/warnings';

import { isInFront } from './app-state';
import type { Context } from './context';
import { advanceRun, getRun } from './run';
import { getSettings } from './settings';
import { sessionValue } from './store';
import { createTimeout } from './timeout';

/** What the ticker reports while the app is in front. */
export interface TickerEvents {
  onPhaseStart(phase: Phase): void;
  onPhaseEnd(boundary: Boundary): void;
  onWarning(phase: Phase): void;
  onSecond(secondsLeft: number): void;
}

interface Ticker {
  /** Brings the run and the reading up to `now`, and reports what happened on the way. */
  tick(now: EpochMs): void;
  /** Does the same without a report, and returns the latest boundary that was passed. */
  tickSilently(now: EpochMs): Boundary | undefined;
  /** Like `tick`, and also reports a phase that an action has started at `now`. */
  tickAfterAction(now: EpochMs): void;
}

const shownReading = sessionValue('reading', readingAt(defaultTimer(), 0));

export const getReading = shownReading.get;
export const useReading = shownReading.use;

/** The ticker wakes when the shown second changes, and only while the app is in front. */
export function createTicker(context: Context, events: TickerEvents): Ticker {
  const nextTick = createTimeout(context);
  let lastTickAt = 0;

  /** The store parses the run at each read, so a tick reads it once and passes it here. */
  function advanceTo(run: Run, now: EpochMs): Boundary | undefined {
    const boundary = isInFront(context) ? boundaryPassed(run, now) : undefined;
    if (boundary) advanceRun(context, now);
    const reading = readingAt(run, now, getSettings(context).endBehaviour);
    shownReading.set(context, reading);
    scheduleNextTick(reading, now);
    lastTickAt = now;
    return boundary;
  }

  function scheduleNextTick({ changesAt }: Reading, now: EpochMs): void {
    if (changesAt === undefined || !isInFront(context)) return nextTick.clear();
    // A reading lasts longer than a gap only if the clock was set back, and that may be corrected.
    nextTick.set(Math.min(changesAt - now, GAP_MS), () => tick(context.services.clock.now()));
  }

  function tick(now: EpochMs): void {
    const previousTickAt = lastTickAt;
    const run = getRun(context);
    const boundary = advanceTo(run, now);
    if (!isInFront(context)) return;
    if (boundary) events.onPhaseEnd(boundary);

    const phase = runningPhase(run, now);
    if (!phase || run.mode === 'stopwatch') return;
    const hasJustCome = (at: EpochMs): boolean => at > previousTickAt && at <= now;
    const hasJustShown = (seconds: number): boolean =>
      hasJustCome(phase.endsAt - seconds * SECOND_MS);
    const { seconds } = shownReading.get(context);

    if (hasJustCome(phase.startsAt) && startsAtFullLength(phase)) events.onPhaseStart(phase);
    if (boundary) return;
    if (warningsFor(run.routine, phase).some(({ secondsLeft }) => hasJustShown(secondsLeft))) {
      events.onWarning(phase);
    } else if (hasJustShown(seconds)) {
      events.onSecond(seconds);
    }
  }

  function tickAfterAction(now: EpochMs): void {
    tick(now);
    const phase = runningPhase(getRun(context), now);
    const hasStartedPhase = phase?.startsAt === now && startsAtFullLength(phase);
    if (hasStartedPhase && isInFront(context)) events.onPhaseStart(phase);
  }

  return { tick, tickSilently: (now) => advanceTo(getRun(context), now), tickAfterAction };
}

/** False for a phase that was resumed partway through. */
function startsAtFullLength(phase: ScheduledPhase): boolean {
  return phase.endsAt - phase.startsAt >= lengthMs(phase);
}
