import { batch, effect } from 'nanostores';

import { applyCommand, type Command, type CommandResult } from '@/core/command';
import { blocksTotalSec } from '@/core/routine';
import { addMinute, advance, reset, skipPhase, stamp, toggle, type Transition } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { type EpochMs, SECOND_MS } from '@/core/time';
import { pomodoroFor } from '@/words/timer-names';

import type { Context } from './context';
import type { Cues } from './cues';
import { noteTime } from './state';
import { adoptOutsideRun } from './sync/surfaces';
import { passBoundaries } from './ticker';

const UNDO_OFFER_MS = 8 * SECOND_MS;

export interface RunActions {
  /** Starts, pauses, resumes, or returns a finished timer to idle. */
  toggle(): void;
  addMinute(): void;
  skipPhase(): void;
  reset(): void;
  undoReset(): void;
  /** Replaces the run with an idle timer. Asking first is the screen's job. */
  load(timer: Run): void;
  /** Carries out what a notification button, a tile, a shortcut or a link asks for. */
  command(command: Command): CommandResult;
  noteShared(): void;
}

export function createRunActions(context: Context, cues: Cues): RunActions {
  const { state, services, i18n } = context;

  /** An action starts from the newest run, and never swallows a chime that is just due. */
  function catchUp(): EpochMs {
    const now = services.clock.now();
    adoptOutsideRun(context);
    const ended = state.$isInFront.get() ? passBoundaries(state, now) : undefined;
    if (ended) cues.phaseEnded(ended);
    return now;
  }

  function store(run: Run, now: EpochMs): void {
    if (run === state.$run.get()) return;
    batch(() => {
      state.$undoableRun.set(null);
      noteTime(state, now);
      state.$stampedRun.set(stamp(run, state.$stampedRun.get(), now));
    });
  }

  function apply(transition: Transition): void {
    const now = catchUp();
    store(transition(state.$run.get(), now), now);
  }

  /** Offers Undo if the transition clears the run. */
  function applyUndoably(transition: Transition): void {
    const before = state.$run.get();
    apply(transition);
    const isCleared = state.$run.get().progress.status === 'idle';
    if (isCleared && before.progress.status !== 'idle') state.$undoableRun.set(before);
  }

  function rememberLength(timer: Run): void {
    if (timer.mode === 'stopwatch') return;
    const minutes = blocksTotalSec(timer.routine) / 60;
    if (timer.mode === 'preset') state.$lastPresetMinutes.set(minutes);
    // A voice can ask for 90 seconds, which the wheel doesn't have.
    if (timer.mode === 'custom' && Number.isInteger(minutes)) state.$lastCustomMinutes.set(minutes);
  }

  effect(state.$undoableRun, (run) =>
    run ? services.clock.wakeAfter(UNDO_OFFER_MS, () => state.$undoableRun.set(null)) : undefined,
  );

  return {
    toggle() {
      if (state.$run.get().progress.status === 'idle') state.$sharedRun.set(null);
      applyUndoably(toggle);
      cues.tapped();
    },
    addMinute: () => apply(addMinute),
    skipPhase: () => apply(skipPhase),
    reset: () => applyUndoably(reset),
    undoReset: () => apply((run, now) => advance(state.$undoableRun.get() ?? run, now)),
    load(timer) {
      rememberLength(timer);
      apply(() => timer);
    },
    command(command) {
      const now = catchUp();
      const result = applyCommand(
        state.$run.get(),
        command,
        now,
        pomodoroFor(state.$settings.get(), i18n),
      );
      if (result.outcome !== 'done') return result;
      if (command.type === 'start') state.$sharedRun.set(null);
      store(result.run, now);
      return result;
    },
    noteShared: () => state.$sharedRun.set(state.$run.get()),
  };
}
