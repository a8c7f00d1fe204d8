import { type Phase, phaseAt, phaseCount } from './routine';
import type { Run } from './run-schema';
import { finalPhase, phasesAhead, progressAt } from './schedule';
import type { EpochMs } from './time';

/** iOS keeps this many pending notifications, and drops the rest. */
const MAX_PENDING_ALERTS = 64;

/** The end of a phase. */
export interface Boundary {
  at: EpochMs;
  ended: Phase;
  /** Absent at the finish. */
  next?: Phase;
  /** Boundaries follow this one that the system has no room for. */
  isLastScheduled: boolean;
}

/** The coming boundaries that the system can hold, the finish always among them. */
export function boundariesToSchedule(run: Run, now: EpochMs): Boundary[] {
  const last = finalPhase(run, now);
  if (!last) return [];

  const phases = phasesAhead(run, now, MAX_PENDING_ALERTS);
  const allFit = phases.at(-1)?.index === last.index;
  const changes = phases.slice(0, -1).map((ended, position) => ({
    at: ended.endsAt,
    ended,
    next: phases[position + 1],
    isLastScheduled: !allFit && position === phases.length - 2,
  }));
  return [...changes, { at: last.endsAt, ended: last, isLastScheduled: false }];
}

/** The latest phase to have ended since the run was stored, if any has. */
export function phaseEndedSince(run: Run, now: EpochMs): Phase | undefined {
  if (run.mode === 'stopwatch') return undefined;
  const progress = progressAt(run, now);
  if (progress === run.progress) return undefined;
  const reached = progress.status === 'running' ? progress.phaseIndex : phaseCount(run.routine);
  return phaseAt(run.routine, reached - 1);
}
