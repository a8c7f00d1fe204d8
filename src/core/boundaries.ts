import { type Phase, phaseAfter, type Routine } from './routine';
import type { Run } from './run-schema';
import { lastPhaseAhead, lastPhasePassed, phasesAhead, type ScheduledPhase } from './schedule';
import { type EpochMs, SECOND_MS } from './time';
import { warningsFor } from './warnings';

/** iOS keeps this many pending notifications, and drops the rest. */
const MAX_PENDING_ALERTS = 64;

/** The end of a phase. */
export interface Boundary {
  at: EpochMs;
  ended: Phase;
  /** Absent at the finish. */
  next?: Phase;
}

export interface ScheduledBoundary extends Boundary {
  /** More boundaries follow this one than the system has room for. */
  isLastScheduled: boolean;
}

export interface ScheduledWarning {
  at: EpochMs;
  phase: Phase;
  secondsLeft: number;
}

/** The coming boundaries that the system can hold. The last one of the run is always among them. */
export function boundariesToSchedule(run: Run, now: EpochMs): ScheduledBoundary[] {
  const last = lastPhaseAhead(run, now);
  if (run.mode === 'stopwatch' || !last) return [];

  const earlier = phasesAhead(run, now, MAX_PENDING_ALERTS).slice(0, -1);
  return [...earlier, last].map((phase) => ({
    ...endOf(run.routine, phase),
    isLastScheduled: phase === earlier.at(-1) && phase.index + 1 < last.index,
  }));
}

/** The coming warnings, as many as fit in the room that the boundaries leave. */
export function warningsToSchedule(run: Run, now: EpochMs): ScheduledWarning[] {
  if (run.mode === 'stopwatch') return [];
  const phases = phasesAhead(run, now, MAX_PENDING_ALERTS);
  return phases
    .flatMap((phase) =>
      warningsFor(run.routine, phase).map(({ secondsLeft }) => ({
        at: phase.endsAt - secondsLeft * SECOND_MS,
        phase,
        secondsLeft,
      })),
    )
    .filter(({ at }) => at > now)
    .slice(0, MAX_PENDING_ALERTS - phases.length);
}

/** The latest boundary that the run has passed since it was stored, if it has passed any. */
export function boundaryPassed(run: Run, now: EpochMs): Boundary | undefined {
  if (run.mode === 'stopwatch') return undefined;
  const phase = lastPhasePassed(run, now);
  return phase && endOf(run.routine, phase);
}

function endOf(routine: Routine, phase: ScheduledPhase): Boundary {
  return { at: phase.endsAt, ended: phase, next: phaseAfter(routine, phase) };
}
