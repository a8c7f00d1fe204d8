import type { Boundary } from '@/core/boundaries';
import { defaultTimer } from '@/core/modes';
import { type Reading, readingAt } from '@/core/reading';
import { GAP_MS, type Phase } from '@/core/routine';
import { isAtPhaseStart } from '@/core/run';
import type { EpochMs } from '@/core/time';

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
}

const shownReading = sessionValue('reading', readingAt(defaultTimer(), 0));

export const getReading = shownReading.get;
export const useReading = shownReading.use;

/** The ticker wakes when the shown second changes, and only while the app is in front. */
export function createTicker(context: Context, events: TickerEvents): Ticker {
  const nextTick = createTimeout(context);

  function tickSilently(now: EpochMs): Boundary | undefined {
    const boundary = isInFront(context) ? advanceRun(context, now) : undefined;
    const reading = readingAt(getRun(context), now, getSettings(context).endBehaviour);
    shownReading.set(context, reading);
    scheduleNextTick(reading, now);
    return boundary;
  }

  function scheduleNextTick({ changesAt }: Reading, now: EpochMs): void {
    if (changesAt === undefined || !isInFront(context)) return nextTick.clear();
    // Only a clock that was set back asks for a longer sleep, and it may be put right again.
    nextTick.set(Math.min(changesAt - now, GAP_MS), () => tick(context.services.clock.now()));
  }

  function tick(now: EpochMs): void {
    const before = shownReading.get(context);
    const boundary = tickSilently(now);
    const { phase, seconds, warning } = shownReading.get(context);
    if (!phase || !isInFront(context)) return;

    const wasCountingPhase = before.status === 'running' && before.phase?.index === phase.index;
    if (boundary) events.onPhaseEnd(boundary);
    else if (wasCountingPhase && seconds > 0 && seconds < before.seconds) {
      if (warning === before.warning) events.onSecond(seconds);
      else events.onWarning(phase);
    }
    if (!wasCountingPhase && isAtPhaseStart(getRun(context), now)) events.onPhaseStart(phase);
  }

  return { tick, tickSilently };
}
