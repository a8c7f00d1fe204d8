import { applyCommand, type Command, type CommandResult } from '@/core/command';
import { defaultTimer, isSameTimer } from '@/core/modes';
import { readingAt } from '@/core/reading';
import * as transitions from '@/core/run';
import type { Countdown, Run } from '@/core/run-schema';
import type { EpochMs } from '@/core/time';
import { pomodoroFor } from '@/words/timer-names';

import type { Context } from './context';
import { reportError } from './errors';
import { rememberTimer } from './recent-timers';
import { getSettings } from './settings';
import { forgetLinkToOtherTimer } from './shared-run';
import { sessionValue, storedValue } from './store';
import { clearUndoHistory, createUndoHistory, type UndoableAction } from './undo';

export interface RunActions {
  /** Starts, pauses, resumes, or returns a finished timer to idle. */
  toggle(): void;
  addMinute(): void;
  goBack(): void;
  skipPhase(): void;
  reset(): void;
  undo(): void;
  /** Replaces the run with an idle timer. Asking first is the screen's job. */
  load(timer: Run): void;
  /** Carries out what a notification button, a tile or a shortcut asks for. */
  command(command: Command): CommandResult;
}

const stampedRun = storedValue('run', { run: defaultTimer(), changedAt: 0 });
/** A live run keeps its own routine. If its saved timer changes, this is loaded once it is idle. */
const editedTimer = storedValue('editedTimer', null);
const usedSinceLaunch = sessionValue('wasRunUsed', false);

export const getStampedRun = stampedRun.get;
export const getRun = (context: Context): Run => stampedRun.get(context).run;
export const useRun = (): Run => stampedRun.use().run;
/** Whether the person has started, paused or stopped a timer since the launch. */
export const wasRunUsed = usedSinceLaunch.get;
export const onTimerEdited = editedTimer.onChange;

/** `hasAdvanced` means that nobody changed the run: it only passed a boundary. */
export function onRunChange(context: Context, listener: (hasAdvanced: boolean) => void): void {
  stampedRun.onChange(context, ({ changedAt }, previous) => {
    listener(changedAt === previous.changedAt && previous.run.progress.status === 'running');
  });
}

export function createRunActions(
  context: Context,
  ticker: { tick(now: EpochMs): void; tickAfterAction(now: EpochMs): void },
): RunActions {
  const undoHistory = createUndoHistory(context);

  /** An action starts from the newest run, and never swallows a chime that is just due. */
  function perform<T>(action: (run: Run, now: EpochMs) => T): T {
    const now = context.services.clock.now();
    adoptOutsideRun(context);
    ticker.tick(now);
    const result = context.store.transaction(() => action(getRun(context), now));
    ticker.tickAfterAction(now);
    return result;
  }

  function apply(transition: transitions.Transition, undoAs?: UndoableAction): void {
    perform((run, now) => {
      const next = transition(run, now);
      if (next === run) return;
      const action = next.progress.status === 'idle' ? 'reset' : undoAs;
      if (action) undoHistory.push(action, run);
      changeRun(context, next, now);
    });
  }

  return {
    toggle: () => apply(transitions.toggle),
    addMinute: () => apply(transitions.addMinute),
    goBack: () => apply(transitions.goBack, 'back'),
    skipPhase: () => apply(transitions.skipPhase, 'skip'),
    reset: () => apply(transitions.reset),
    undo: () =>
      perform((_run, now) => {
        const runBefore = undoHistory.pop();
        if (runBefore) changeRun(context, runBefore, now);
      }),
    load: (timer) =>
      perform((_run, now) => {
        recordChoice(context, timer);
        changeRun(context, timer, now);
      }),
    command: (command) =>
      perform((run, now) => {
        const pomodoro = pomodoroFor(getSettings(context), context.i18n);
        const result = applyCommand(run, command, now, pomodoro);
        if (result.outcome !== 'done') return result;
        if (command.type === 'start') recordChoice(context, result.run);
        clearUndoHistory(context);
        changeRun(context, result.run, now);
        return result;
      }),
  };
}

/** Stores how far the run has come, so that the boundary that it has passed is dealt with once. */
export function advanceRun(context: Context, now: EpochMs): void {
  refreshRun(context, transitions.advance(getRun(context), now));
}

/** Takes over the surfaces' run when a voice action or a control has changed it since. */
export function adoptOutsideRun(context: Context): void {
  try {
    const outside = context.services.surfaces.readRun();
    const { run, changedAt } = stampedRun.get(context);
    if (!outside || outside.changedAt <= changedAt) return;
    if (!isSameTimer(outside.run, run)) recordChoice(context, outside.run);
    clearUndoHistory(context);
    stampedRun.set(context, { ...outside, run: withLatestTimer(context, outside.run) });
  } catch (cause) {
    context.services.log.error(cause);
    reportError(context, 'surfaces');
  }
}

export function reloadIdleTimer(context: Context): void {
  refreshRun(context, getRun(context));
}

/** Follows a saved timer that was edited. With no `edited` timer, it was deleted. */
export function updateRunSource(context: Context, id: string, edited?: Countdown): void {
  const run = getRun(context);
  if (run.mode !== 'phased' || run.sourceId !== id) return;
  editedTimer.set(context, { id, timer: edited ?? defaultTimer() });
}

/** Resets a stored finish, which the person has already seen. Overtime that still counts is kept. */
export function clearSeenFinish(context: Context): void {
  const run = getRun(context);
  const reading = readingAt(run, context.services.clock.now(), getSettings(context).endBehaviour);
  if (run.progress.status !== 'finished' || reading.changesAt !== undefined) return;
  refreshRun(context, transitions.reset(run));
}

/** Stores a change that the person made. */
function changeRun(context: Context, run: Run, now: EpochMs): void {
  const previous = stampedRun.get(context);
  const isUsed = run.progress.status !== 'idle' || previous.run.progress.status !== 'idle';
  if (isUsed) usedSinceLaunch.set(context, true);
  stampedRun.set(context, transitions.stamp(withLatestTimer(context, run), previous, now));
}

/** Stores a change that came about by itself. It keeps the time of the person's last change. */
function refreshRun(context: Context, run: Run): void {
  const { changedAt } = stampedRun.get(context);
  stampedRun.set(context, { run: withLatestTimer(context, run), changedAt });
}

function recordChoice(context: Context, timer: Run): void {
  rememberTimer(context, transitions.reset(timer));
  forgetLinkToOtherTimer(context, timer);
  editedTimer.set(context, null);
}

/** An idle timer follows its edits, the language and Pomodoro's setting. A live run doesn't. */
function withLatestTimer(context: Context, run: Run): Run {
  if (run.progress.status !== 'idle') return run;
  if (run.mode === 'pomodoro') return pomodoroFor(getSettings(context), context.i18n);
  const edited = editedTimer.get(context);
  return edited && run.mode === 'phased' && run.sourceId === edited.id ? edited.timer : run;
}
