import type { EndBehaviour } from './appearance';
import { type Phase, phaseAt, phaseLabel } from './routine';
import { currentPhaseIndex, elapsedMs, remainingMs, type RunStatus, stopwatchZeroAt } from './run';
import type { Countdown, Run, Stopwatch } from './run-schema';
import { progressAt } from './schedule';
import { type EpochMs, formatTime, HOUR_MS, SECOND_MS } from './time';
import { warningAt, type WarningLevel } from './warnings';

export const MAX_OVERTIME_MS = HOUR_MS;

export type ReadingStatus = RunStatus | 'gap' | 'overtime';

/** What a run shows at one instant. */
export interface Reading {
  status: ReadingStatus;
  /** The seconds that `time` stands for. */
  seconds: number;
  /** `24:59` or `1:05:00`. Overtime has no sign here; a face adds its own. */
  time: string;
  /** "Work 2/4", or empty. */
  label: string;
  /** Absent for the stopwatch. */
  phase?: Phase;
  /** The latest warning that the phase has reached. */
  warning?: WarningLevel;
  /** When the reading next changes by itself. Absent when it never does. */
  changesAt?: EpochMs;
}

type Count = Pick<Reading, 'status' | 'seconds' | 'changesAt'>;

export function readingAt(run: Run, now: EpochMs, endBehaviour: EndBehaviour = 'freeze'): Reading {
  if (run.mode === 'stopwatch') {
    const count = stopwatchCount(run, now);
    return { ...count, time: formatTime(count.seconds), label: '' };
  }
  const current = { ...run, progress: progressAt(run, now) };
  const count = countdownCount(current, now, endBehaviour);
  const phase = phaseAt(run.routine, currentPhaseIndex(current, now));
  const isOver = current.progress.status === 'finished';
  const warning = isOver ? undefined : warningAt(run.routine, phase, count.seconds);
  // At the finish, the last phase's name would read as if that phase were starting.
  const label = count.status === 'finished' ? '' : phaseLabel(phase);
  return { ...count, time: formatTime(count.seconds), label, phase, warning };
}

/** A countdown rounds up, so that 00:00 appears at the instant of the chime. */
function countdownCount(run: Countdown, now: EpochMs, endBehaviour: EndBehaviour): Count {
  const { progress } = run;
  if (progress.status === 'finished' && endBehaviour === 'overtime') {
    return overtimeCount(progress.finishedAt, now);
  }
  const seconds = Math.ceil(remainingMs(run, now) / SECOND_MS);
  if (progress.status !== 'running') return { status: progress.status, seconds };
  if (now < progress.startedAt) return { status: 'gap', seconds, changesAt: progress.startedAt };
  return { status: 'running', seconds, changesAt: progress.endsAt - (seconds - 1) * SECOND_MS };
}

function overtimeCount(finishedAt: EpochMs, now: EpochMs): Count {
  const overMs = Math.min(Math.max(0, now - finishedAt), MAX_OVERTIME_MS);
  const seconds = Math.floor(overMs / SECOND_MS);
  if (overMs === MAX_OVERTIME_MS) return { status: 'overtime', seconds };
  return { status: 'overtime', seconds, changesAt: finishedAt + (seconds + 1) * SECOND_MS };
}

/** A stopwatch rounds down. */
function stopwatchCount(run: Stopwatch, now: EpochMs): Count {
  const seconds = Math.floor(elapsedMs(run, now) / SECOND_MS);
  const zeroAt = stopwatchZeroAt(run);
  if (zeroAt === undefined) return { status: run.progress.status, seconds };
  return { status: 'running', seconds, changesAt: zeroAt + (seconds + 1) * SECOND_MS };
}
