import { lengthMs, phaseAt, phaseCount, phaseEndMs, totalMs } from './routine';
import type { Countdown, Run, StampedRun, Stopwatch } from './run-schema';
import { progressAt } from './schedule';
import { DAY_MS, type EpochMs, MINUTE_MS, SECOND_MS } from './time';

const JUST_STARTED_MS = 3 * SECOND_MS;

// A transition that has nothing to do returns the same object that it was given.

export type RunStatus = Countdown['progress']['status'];
export type Transition = (run: Run, now: EpochMs) => Run;

export function statusAt(run: Run, now: EpochMs): RunStatus {
  return advance(run, now).progress.status;
}

/** Running or paused: there is something to lose. */
export function isLive(run: Run, now: EpochMs): boolean {
  const status = statusAt(run, now);
  return status === 'running' || status === 'paused';
}

/** Time left in the current phase. A clock set back can't raise it past where it last started. */
export function remainingMs(run: Countdown, now: EpochMs): number {
  const progress = progressAt(run, now);
  switch (progress.status) {
    case 'idle':
      return lengthMs(phaseAt(run.routine, 0));
    case 'running':
      return progress.endsAt - Math.max(now, progress.startedAt);
    case 'paused':
      return progress.pausedRemainingMs;
    case 'finished':
      return 0;
  }
}

export function currentPhaseIndex(run: Countdown, now: EpochMs): number {
  const progress = progressAt(run, now);
  if (progress.status === 'idle') return 0;
  return progress.status === 'finished' ? phaseCount(run.routine) - 1 : progress.phaseIndex;
}

export function elapsedMs({ progress }: Stopwatch, now: EpochMs): number {
  if (progress.status === 'idle') return 0;
  if (progress.status === 'paused') return progress.elapsedMs;
  return progress.elapsedMs + Math.max(0, now - progress.startedAt);
}

/** The instant from which a running stopwatch counts. Each pause has moved it later. */
export function stopwatchZeroAt(run: Run): EpochMs | undefined {
  if (run.mode !== 'stopwatch' || run.progress.status !== 'running') return undefined;
  return run.progress.startedAt - run.progress.elapsedMs;
}

/** Time left in the whole countdown. Gaps are counted, and waits for a tap are not. */
export function totalRemainingMs(run: Countdown, now: EpochMs): number {
  const laterMs = totalMs(run.routine) - phaseEndMs(run.routine, currentPhaseIndex(run, now));
  const progress = progressAt(run, now);
  return laterMs + (progress.status === 'running' ? progress.endsAt - now : remainingMs(run, now));
}

/** When the whole countdown ends if it runs from `now` on. */
export function projectedEnd(run: Run, now: EpochMs): EpochMs | undefined {
  if (run.mode === 'stopwatch' || statusAt(run, now) === 'finished') return undefined;
  return now + totalRemainingMs(run, now);
}

/** Whether two copies of a run show the same from `now` on. */
export function isSameProgress(a: Run, b: Run, now: EpochMs): boolean {
  return JSON.stringify(advance(a, now).progress) === JSON.stringify(advance(b, now).progress);
}

/** The same run, with its progress moved on to the phase that it has reached. */
export function advance(run: Run, now: EpochMs): Run {
  if (run.mode === 'stopwatch') return run;
  const progress = progressAt(run, now);
  return progress === run.progress ? run : { ...run, progress };
}

export function start(run: Run, now: EpochMs): Run {
  return run.progress.status === 'idle' ? startCounting(run, now) : run;
}

export function resume(run: Run, now: EpochMs): Run {
  return statusAt(run, now) === 'paused' ? startCounting(run, now) : run;
}

export function pause(run: Run, now: EpochMs): Run {
  if (statusAt(run, now) !== 'running') return run;
  if (run.mode === 'stopwatch') {
    return { ...run, progress: { status: 'paused', elapsedMs: elapsedMs(run, now) } };
  }
  return pausedIn(run, currentPhaseIndex(run, now), remainingMs(run, now));
}

export function reset(run: Run): Run {
  return run.progress.status === 'idle' ? run : { ...run, progress: { status: 'idle' } };
}

/** What a tap on the face does. */
export function toggle(run: Run, now: EpochMs): Run {
  const next = { idle: start, running: pause, paused: resume, finished: reset };
  return next[statusAt(run, now)](run, now);
}

/** A phase can be lengthened up to 24 hours, the most that a share link carries. */
export function canAddMinute(run: Run, now: EpochMs): boolean {
  if (run.mode === 'stopwatch' || run.progress.status === 'idle') return false;
  return remainingMs(run, now) + MINUTE_MS <= DAY_MS;
}

/** Lengthens the current phase. A finished run counts its last phase for one more minute. */
export function addMinute(run: Run, now: EpochMs): Run {
  if (run.mode === 'stopwatch' || !canAddMinute(run, now)) return run;
  const progress = progressAt(run, now);
  if (progress.status === 'running') {
    return { ...run, progress: { ...progress, endsAt: progress.endsAt + MINUTE_MS } };
  }
  if (progress.status === 'paused') {
    return pausedIn(run, progress.phaseIndex, progress.pausedRemainingMs + MINUTE_MS);
  }
  return runningIn(run, currentPhaseIndex(run, now), MINUTE_MS, now);
}

/** Goes straight to the next phase at full length, paused if it was. The last phase finishes. */
export function skipPhase(run: Run, now: EpochMs): Run {
  if (run.mode === 'stopwatch' || !isLive(run, now)) return run;
  const nextIndex = currentPhaseIndex(run, now) + 1;
  if (nextIndex === phaseCount(run.routine)) {
    return { ...run, progress: { status: 'finished', finishedAt: now } };
  }
  return restartPhase(run, nextIndex, now);
}

/** Restarts the phase, or within its first three seconds goes to the one before. */
export function goBack(run: Run, now: EpochMs): Run {
  if (run.mode === 'stopwatch' || !isLive(run, now)) return run;
  const index = currentPhaseIndex(run, now);
  const progress = progressAt(run, now);
  const countedMs = lengthMs(phaseAt(run.routine, index)) - remainingMs(run, now);
  // Added minutes make a phase look younger than it is, so the time since it started counts too.
  const runningMs = progress.status === 'running' ? now - progress.startedAt : 0;
  const hasJustStarted = countedMs >= 0 && Math.max(countedMs, runningMs) < JUST_STARTED_MS;
  return restartPhase(run, hasJustStarted ? Math.max(0, index - 1) : index, now);
}

/** Marks a change as later than the one before it, even when the clock has been set back. */
export function stamp(run: Run, previous: StampedRun, now: EpochMs): StampedRun {
  return { run, changedAt: Math.max(now, previous.changedAt + 1) };
}

function startCounting(run: Run, now: EpochMs): Run {
  if (run.mode === 'stopwatch') {
    return {
      ...run,
      progress: { status: 'running', startedAt: now, elapsedMs: elapsedMs(run, now) },
    };
  }
  return runningIn(run, currentPhaseIndex(run, now), remainingMs(run, now), now);
}

/** The phase at its full length. A paused run stays paused. */
function restartPhase(run: Countdown, phaseIndex: number, now: EpochMs): Countdown {
  const fullMs = lengthMs(phaseAt(run.routine, phaseIndex));
  return statusAt(run, now) === 'paused'
    ? pausedIn(run, phaseIndex, fullMs)
    : runningIn(run, phaseIndex, fullMs, now);
}

function runningIn(run: Countdown, phaseIndex: number, leftMs: number, now: EpochMs): Countdown {
  return {
    ...run,
    progress: { status: 'running', phaseIndex, startedAt: now, endsAt: now + leftMs },
  };
}

function pausedIn(run: Countdown, phaseIndex: number, pausedRemainingMs: number): Countdown {
  return { ...run, progress: { status: 'paused', phaseIndex, pausedRemainingMs } };
}
