import { lengthMs, phaseCount, totalMs } from '@/core/routine';
import { stopwatchZeroAt } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { lastPhaseAhead, runningPhase } from '@/core/schedule';
import { DAY_MS, type EpochMs, HOUR_MS } from '@/core/time';

import type { Ticking } from './digits';

/** The system's count needs an end, even when it counts up. */
const STOPWATCH_RANGE_MS = 365 * DAY_MS;
const HOURS_THAT_ADD_A_DIGIT = [1, 10, 100, 1000];

/** The count of the running phase or stopwatch. Before `from`, it waits at its full length. */
export function currentTicking(run: Run, at: EpochMs): Ticking | undefined {
  const zeroAt = stopwatchZeroAt(run);
  if (zeroAt !== undefined) {
    return { from: zeroAt, to: zeroAt + STOPWATCH_RANGE_MS, countsDown: false };
  }
  const phase = runningPhase(run, at);
  return phase && countdown(phase.startsAt, phase.endsAt, lengthMs(phase));
}

/** The count to the finish of a running routine that goes from phase to phase by itself. */
export function wholeRunTicking(run: Run, at: EpochMs): Ticking | undefined {
  if (run.mode === 'stopwatch') return undefined;
  const { routine } = run;
  if (routine.waitsForTap || phaseCount(routine) === 1) return undefined;

  const phase = runningPhase(run, at);
  const last = lastPhaseAhead(run, at);
  return phase && last && countdown(phase.startsAt, last.endsAt, totalMs(routine));
}

/** The coming instants at which a running stopwatch needs room for one more digit. */
export function stopwatchWidensAt(run: Run, now: EpochMs): EpochMs[] {
  const zeroAt = stopwatchZeroAt(run);
  if (zeroAt === undefined) return [];
  return HOURS_THAT_ADD_A_DIGIT.map((hours) => zeroAt + hours * HOUR_MS).filter((at) => at > now);
}

/** The range has the full length even after a pause, so the progress bar goes on where it was. */
function countdown(countsFrom: EpochMs, endsAt: EpochMs, fullMs: number): Ticking {
  return { from: Math.min(countsFrom, endsAt - fullMs), to: endsAt, countsDown: true };
}
