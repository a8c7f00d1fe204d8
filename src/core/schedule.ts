import {
  gapMs,
  lengthMs,
  type Phase,
  phaseAt,
  phaseCount,
  phaseEndMs,
  phaseIndexAt,
  type Routine,
} from './routine';
import type { Countdown, Run } from './run-schema';
import type { EpochMs } from './time';

type Progress = Countdown['progress'];
type Running = Extract<Progress, { status: 'running' }>;

/** A phase with the times at which it starts and ends, if nobody changes the run. */
export interface ScheduledPhase extends Phase {
  startsAt: EpochMs;
  endsAt: EpochMs;
}

/** Where a countdown stands at `now`, however long ago it was stored. */
export function progressAt(run: Countdown, now: EpochMs): Progress {
  const { routine, progress } = run;
  const passed = lastPhasePassed(run, now);
  if (progress.status !== 'running' || !passed) return progress;

  const phaseIndex = passed.index + 1;
  if (phaseIndex === phaseCount(routine)) return { status: 'finished', finishedAt: passed.endsAt };

  const next = scheduledPhase(routine, progress, phaseIndex);
  return routine.waitsForTap
    ? { status: 'paused', phaseIndex, pausedRemainingMs: lengthMs(next) }
    : { status: 'running', phaseIndex, startedAt: next.startsAt, endsAt: next.endsAt };
}

/** The latest phase to have ended since the countdown was stored, if any has. */
export function lastPhasePassed(
  { routine, progress }: Countdown,
  now: EpochMs,
): ScheduledPhase | undefined {
  if (progress.status !== 'running' || now < progress.endsAt) return undefined;
  const last = scheduledPhase(routine, progress, lastIndexAhead(routine, progress));
  if (now >= last.endsAt) return last;
  return scheduledPhase(
    routine,
    progress,
    phaseIndexAt(routine, now - routineStart(routine, progress)) - 1,
  );
}

/**
 * The current phase and those that follow by themselves, `limit` at most. There are none unless a
 * countdown is running.
 */
export function phasesAhead(run: Run, now: EpochMs, limit: number): ScheduledPhase[] {
  if (run.mode === 'stopwatch') return [];
  const progress = progressAt(run, now);
  if (progress.status !== 'running') return [];

  const { routine } = run;
  const lastIndex = Math.min(lastIndexAhead(routine, progress), progress.phaseIndex + limit - 1);
  const phases = [scheduledPhase(routine, progress, progress.phaseIndex)];
  let { endsAt } = progress;
  for (let index = progress.phaseIndex + 1; index <= lastIndex; index += 1) {
    const phase = phaseAt(routine, index);
    const startsAt = endsAt + gapMs(routine);
    endsAt = startsAt + lengthMs(phase);
    phases.push({ ...phase, startsAt, endsAt });
  }
  return phases;
}

/** The current phase of a running countdown. During a gap, it is the one that is about to start. */
export function runningPhase(run: Run, now: EpochMs): ScheduledPhase | undefined {
  return phasesAhead(run, now, 1)[0];
}

/** The phase after which a running countdown stops by itself, to finish or to wait for a tap. */
export function lastPhaseAhead(run: Run, now: EpochMs): ScheduledPhase | undefined {
  if (run.mode === 'stopwatch') return undefined;
  const progress = progressAt(run, now);
  if (progress.status !== 'running') return undefined;
  return scheduledPhase(run.routine, progress, lastIndexAhead(run.routine, progress));
}

function lastIndexAhead(routine: Routine, progress: Running): number {
  return routine.waitsForTap ? progress.phaseIndex : phaseCount(routine) - 1;
}

function scheduledPhase(routine: Routine, progress: Running, index: number): ScheduledPhase {
  const phase = phaseAt(routine, index);
  if (index === progress.phaseIndex) {
    return { ...phase, startsAt: progress.startedAt, endsAt: progress.endsAt };
  }
  const endsAt = routineStart(routine, progress) + phaseEndMs(routine, index);
  return { ...phase, startsAt: endsAt - lengthMs(phase), endsAt };
}

/** When the routine would have started, had it come this far with no pause, skip or added time. */
function routineStart(routine: Routine, progress: Running): EpochMs {
  return progress.endsAt - phaseEndMs(routine, progress.phaseIndex);
}
