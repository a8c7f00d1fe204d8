import { LIMITS } from '@/core/limits';
import { phasedTimer, pomodoro, singleTimer } from '@/core/modes';
import { DEFAULT_ROUTINE_OPTIONS, type Routine } from '@/core/routine';
import type { Countdown } from '@/core/run-schema';

const POMODORO_NAMES = {
  pomodoro: 'Pomodoro',
  work: 'Work',
  shortBreak: 'Break',
  longBreak: 'Long break',
};

export const POMODORO = pomodoro(POMODORO_NAMES);
export const WAITING_POMODORO = pomodoro(POMODORO_NAMES, true);

/** Twenty minutes, with warnings at 5:00 and 1:00. */
export const TALK = singleTimer(1200, [300, 60]);

/** Work for 20 s and Rest for 10 s, 8 rounds with no gaps, unless changed. */
export function tabata(change: Partial<Routine> = {}): Countdown {
  const blocks = [
    { name: 'Work', durationSec: 20 },
    { name: 'Rest', durationSec: 10 },
  ];
  const routine = { ...DEFAULT_ROUTINE_OPTIONS, blocks, rounds: 8, hasGaps: false, ...change };
  return phasedTimer({ name: 'Tabata', routine });
}

/** Three Tabatas with no rest at the end of each, and a minute between them. */
export const THREE_TABATAS = tabata({
  skipsLastBlock: true,
  sets: 3,
  setRest: { name: 'Recover', durationSec: 60 },
});

/** "Routine", of "Block 0", "Block 1" and so on. */
export function blocksOf(durationsSec: number[], rounds = 1, hasGaps = false): Countdown {
  const blocks = durationsSec.map((durationSec, index) => ({
    name: `Block ${index}`,
    durationSec,
  }));
  return phasedTimer({
    name: 'Routine',
    routine: { ...DEFAULT_ROUTINE_OPTIONS, blocks, rounds, hasGaps },
  });
}

/** The most blocks and rounds, with every name made of one character at full length. */
export function largestRoutine(character = 'W'): Countdown {
  const name = character.repeat(LIMITS.blockNameLength);
  const block = { name, durationSec: 8, colorHex: '#FF5A4E' };
  return phasedTimer({
    name: character.repeat(LIMITS.timerNameLength),
    routine: {
      ...DEFAULT_ROUTINE_OPTIONS,
      blocks: Array.from({ length: LIMITS.blocks }, () => block),
      rounds: LIMITS.rounds,
    },
  });
}

/** Twenty sets of 800 five-second phases, with rests and warnings: 16,019 phases in all. */
export const MOST_PHASES = tabata({
  blocks: largestRoutine().routine.blocks.map((block) => ({ ...block, durationSec: 5 })),
  sets: LIMITS.sets,
  setRest: { name: 'Recover', durationSec: 60 },
  warningsSec: [3, 1],
});
