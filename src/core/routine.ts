import type { Block, Routine } from './routine-schema';
import { SECOND_MS } from './time';

export const GAP_MS = 1500;

/** A block in its place in the running order. */
export interface Phase extends Block {
  index: number;
  /** Absent where there is only one round, and for the warm-up and the cool-down. */
  round?: { current: number; total: number };
}

// A routine can have 9,900 phases, so nothing here lists them: each answer is worked out from
// the blocks of one round.

export function phaseCount(routine: Routine): number {
  return warmUpCount(routine) + repeatedCount(routine) + (routine.coolDown ? 1 : 0);
}

export function phaseAt(routine: Routine, index: number): Phase {
  const { warmUp, blocks, rounds, coolDown } = routine;
  if (warmUp && index === 0) return { ...warmUp, index };
  if (coolDown && index === phaseCount(routine) - 1) return { ...coolDown, index };

  const position = index - warmUpCount(routine);
  const block = blocks[position % blocks.length];
  if (!block || index >= phaseCount(routine)) throw new RangeError(`There is no phase ${index}`);

  const current = Math.floor(position / blocks.length) + 1;
  return { ...block, index, round: rounds > 1 ? { current, total: rounds } : undefined };
}

/** "Work 2/4". Empty for a preset. */
export function phaseLabel({ name, round }: Phase): string {
  return round ? `${name} ${round.current}/${round.total}`.trim() : name;
}

export function lengthMs(block: Block): number {
  return block.durationSec * SECOND_MS;
}

/** How long after the routine's start a phase ends, gaps included. */
export function phaseEndMs(routine: Routine, index: number): number {
  const gapsMs = routine.hasGaps ? index * GAP_MS : 0;
  return firstPhasesSec(routine, index + 1) * SECOND_MS + gapsMs;
}

/** The first phase that ends later than `offsetMs` after the routine's start. */
export function phaseIndexAt(routine: Routine, offsetMs: number): number {
  let low = 0;
  let high = phaseCount(routine) - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (phaseEndMs(routine, middle) > offsetMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The true total, from the start to the last chime. */
export function totalMs(routine: Routine): number {
  return phaseEndMs(routine, phaseCount(routine) - 1);
}

/** Every block with its repeats, without the gaps. */
export function blocksTotalSec(routine: Routine): number {
  return firstPhasesSec(routine, phaseCount(routine));
}

function firstPhasesSec(routine: Routine, count: number): number {
  const { warmUp, blocks, coolDown } = routine;
  const repeated = Math.min(count - warmUpCount(routine), repeatedCount(routine));
  const wholeRounds = blocks.length > 0 ? Math.floor(repeated / blocks.length) : 0;
  const partRound = blocks.slice(0, repeated - wholeRounds * blocks.length);
  const coolDownSec = coolDown && count === phaseCount(routine) ? coolDown.durationSec : 0;
  return (
    (warmUp?.durationSec ?? 0) + wholeRounds * sumSec(blocks) + sumSec(partRound) + coolDownSec
  );
}

function sumSec(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.durationSec, 0);
}

function warmUpCount(routine: Routine): number {
  return routine.warmUp ? 1 : 0;
}

function repeatedCount({ blocks, rounds, skipsLastBlock }: Routine): number {
  return blocks.length * rounds - (skipsLastBlock ? 1 : 0);
}
