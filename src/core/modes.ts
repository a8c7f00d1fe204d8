import { BLOCK_COLORS } from './block-colors';
import { blocksTotalSec, DEFAULT_ROUTINE_OPTIONS, type Routine } from './routine';
import type { Countdown, Run, Stopwatch } from './run-schema';

// The timers that a person can choose, each as an idle run.

export const PRESET_MINUTES = [5, 10, 25, 45] as const;
export const MIN_CUSTOM_MINUTES = 1;
export const MAX_CUSTOM_MINUTES = 180;

const IDLE = { status: 'idle' } as const;

export const STOPWATCH: Stopwatch = { mode: 'stopwatch', progress: IDLE };

/** A preset or a custom duration. */
export function singleTimer(durationSec: number, warningsSec: number[] = []): Countdown {
  const isPreset = PRESET_MINUTES.some((minutes) => minutes * 60 === durationSec);
  return {
    mode: isPreset && warningsSec.length === 0 ? 'preset' : 'custom',
    name: '',
    routine: { ...DEFAULT_ROUTINE_OPTIONS, blocks: [{ name: '', durationSec }], warningsSec },
    progress: IDLE,
  };
}

export function defaultTimer(): Countdown {
  return singleTimer(25 * 60);
}

export interface PomodoroNames {
  pomodoro: string;
  work: string;
  shortBreak: string;
  longBreak: string;
}

export function pomodoro(names: PomodoroNames, waitsForTap = false): Countdown {
  return {
    mode: 'pomodoro',
    name: names.pomodoro,
    routine: {
      ...DEFAULT_ROUTINE_OPTIONS,
      blocks: [
        { name: names.work, durationSec: 25 * 60, colorHex: BLOCK_COLORS.red },
        { name: names.shortBreak, durationSec: 5 * 60, colorHex: BLOCK_COLORS.green },
      ],
      rounds: 4,
      coolDown: { name: names.longBreak, durationSec: 15 * 60, colorHex: BLOCK_COLORS.blue },
      skipsLastBlock: true,
      waitsForTap,
    },
    progress: IDLE,
  };
}

/** A saved timer, or, with no `id`, a gallery timer that is run without being saved. */
export function phasedTimer(timer: { id?: string; name: string; routine: Routine }): Countdown {
  const { id, name, routine } = timer;
  return { mode: 'phased', name, sourceId: id, routine, progress: IDLE };
}

/** Whether two runs are of the same timer, however far each has come. */
export function isSameTimer(a: Run, b: Run): boolean {
  if (a.mode !== b.mode) return false;
  if (a.mode === 'stopwatch' || b.mode === 'stopwatch' || a.mode === 'pomodoro') return true;
  if (a.sourceId ?? b.sourceId) return a.sourceId === b.sourceId;
  return a.name === b.name && blocksTotalSec(a.routine) === blocksTotalSec(b.routine);
}
