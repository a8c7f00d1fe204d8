import { phasedTimer, pomodoro } from '@/core/modes';
import { LIMITS, type Routine } from '@/core/routine-schema';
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

/** "Routine", of "Block 0", "Block 1" and so on. */
export function blocksOf(durationsSec: number[], rounds = 1, hasGaps = false): Countdown {
  const blocks = durationsSec.map((durationSec, index) => ({
    name: `Block ${index}`,
    durationSec,
  }));
  return phasedTimer({
    name: 'Routine',
    routine: { blocks, rounds, hasGaps, skipsLastBlock: false },
  });
}

/** The most blocks and rounds, with every name made of one character at full length. */
export function largestRoutine(character = 'W'): Countdown {
  const name = character.repeat(LIMITS.blockNameLength);
  const block = { name, durationSec: 8, colorHex: '#FF5A4E' };
  return phasedTimer({
    name: character.repeat(LIMITS.timerNameLength),
    routine: {
      blocks: Array.from({ length: LIMITS.blocks }, () => block),
      rounds: LIMITS.rounds,
      skipsLastBlock: false,
      hasGaps: true,
    },
  });
}
