import { lengthMs, type Phase, phaseAt, phaseCount, phaseEndMs, phaseIndexAt } from './routine';
import type { Routine } from './routine-schema';
import type { Countdown, Run } from './run-schema';
import type { EpochMs } from './time';

type Progress = Countdown['progress'];
type Running = Extract<Progress, { status: 'running' }>;

/** A phase with its instants, should nobody touch the run. */
export interface ScheduledPhase extends Phase {
  startsAt: EpochMs;
  endsAt: EpochMs;
}

/** Where a countdown stands at `now`, however long ago it was stored. */
export function progressAt({ routine, progress }: Countdown, now: EpochMs): Progress {
  if (progress.status !== 'running' || now < progress.endsAt) return progress;

  const finishedAt = scheduled(routine, progress, phaseCount(routine) - 1).endsAt;
  if (now >= finishedAt) return { status: 'finished', finishedAt };

  const phaseIndex = phaseIndexAt(routine, now - origin(routine, progress));
  const { startsAt, endsAt } = scheduled(routine, progress, phaseIndex);
  return { status: 'running', phaseIndex, startedAt: startsAt, endsAt };
}

/** The current phase and those after it, `limit` at most. None unless a countdown is running. */
export function phasesAhead(run: Run, now: EpochMs, limit: number): ScheduledPhase[] {
  if (run.mode === 'stopwatch') return [];
  const progress = progressAt(run, now);
  if (progress.status !== 'running') return [];

  const length = Math.min(limit, phaseCount(run.routine) - progress.phaseIndex);
  return Array.from({ length }, (_, ahead) =>
    scheduled(run.routine, progress, progress.phaseIndex + ahead),
  );
}

/** The phase that ends the run. There is none unless a countdown is running. */
export function finalPhase(run: Run, now: EpochMs): ScheduledPhase | undefined {
  if (run.mode === 'stopwatch') return undefined;
  const progress = progressAt(run, now);
  if (progress.status !== 'running') return undefined;
  return scheduled(run.routine, progress, phaseCount(run.routine) - 1);
}

function scheduled(routine: Routine, progress: Running, index: number): ScheduledPhase {
  const phase = phaseAt(routine, index);
  const endsAt = origin(routine, progress) + phaseEndMs(routine, index);
  const startsAt = index === progress.phaseIndex ? progress.startedAt : endsAt - lengthMs(phase);
  return { ...phase, startsAt, endsAt };
}

/** When the routine would have started, had it come this far with no pause, skip or added time. */
function origin(routine: Routine, progress: Running): EpochMs {
  return progress.endsAt - phaseEndMs(routine, progress.phaseIndex);
}
