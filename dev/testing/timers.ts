import { phasedTimer, pomodoro } from '@/core/modes';
import type { Routine } from '@/core/routine-schema';
import type { Countdown } from '@/core/run-schema';

export const POMODORO_NAMES = {
  pomodoro: 'Pomodoro',
  work: 'Work',
  shortBreak: 'Break',
  longBreak: 'Long break',
};

export const POMODORO = pomodoro(POMODORO_NAMES);

/** Work for 20 s and Rest for 10 s, 8 rounds with no gaps, unless changed. */
export function tabata(change: Partial<Routine> = {}): Countdown {
  const blocks = [
    { name: 'Work', durationSec: 20 },
    { name: 'Rest', durationSec: 10 },
  ];
  const routine = { blocks, rounds: 8, skipsLastBlock: false, hasGaps: false, ...change };
  return phasedTimer({ name: 'Tabata', routine });
}
