import type { HexColor } from './appearance';
import { SECOND_MS } from './time';

export const GAP_MS = 1500;

export interface Block {
  /** Empty for a preset's only block. */
  name: string;
  durationSec: number;
  colorHex?: HexColor;
  /** The sound at the block's end. Any text is allowed, so a timer outlives a removed sound. */
  soundId?: string;
}

/** The one shape of every countdown. A preset is one block for one round. */
export type Routine = {
  warmUp?: Block;
  blocks: Block[];
  rounds: number;
  /** How many times all the rounds are done. */
  sets: number;
  /** The rest between two sets. */
  setRest?: Block;
  coolDown?: Block;
  /** "No rest at the end": the last round of each set leaves out its last block. */
  skipsLastBlock: boolean;
  hasGaps: boolean;
  /** The run pauses after each phase. The pause takes the place of the gap. */
  waitsForTap: boolean;
  /** Up to two warnings, each as the time left in a phase. */
  warningsSec: number[];
};

export type RoutineBlocks = Pick<Routine, 'warmUp' | 'blocks' | 'setRest' | 'coolDown'>;

/** With these options, a routine runs its blocks once, with a gap between them. */
export const DEFAULT_ROUTINE_OPTIONS: Omit<Routine, 'blocks'> = {
  rounds: 1,
  sets: 1,
  skipsLastBlock: false,
  hasGaps: true,
  waitsForTap: false,
  warningsSec: [],
};

interface Ordinal {
  current: number;
  total: number;
}

/** A block in its place in the running order. */
export interface Phase extends Block {
  index: number;
  kind: 'warmUp' | 'repeated' | 'setRest' | 'coolDown';
  /** Only a repeated block has this, and only where there are several rounds. */
  round?: Ordinal;
  /** Only a repeated block has this, and only where there are several sets. */
  set?: Ordinal;
}

/** Each block once: the warm-up, the blocks of a round, the rest between sets and the cool-down. */
export function allBlocks({ warmUp, blocks, setRest, coolDown }: RoutineBlocks): Block[] {
  return [warmUp, ...blocks, setRest, coolDown].filter((block) => block !== undefined);
}

/** A routine of one set never reaches its rest between sets. */
export function withoutUnusedRest(routine: Routine): Routine {
  return routine.sets === 1 ? { ...routine, setRest: undefined } : routine;
}

// A routine can have over 17,000 phases, so nothing here lists them. Each answer is worked out from
// the blocks of one round.

export function phaseCount(routine: Routine): number {
  const { warmUp, sets, setRest, coolDown } = routine;
  const inSets = sets * phasesPerSet(routine) + (sets - 1) * countOf(setRest);
  return countOf(warmUp) + inSets + countOf(coolDown);
}

export function phaseAt(routine: Routine, index: number): Phase {
  const { warmUp, blocks, rounds, sets, setRest, coolDown } = routine;
  const count = phaseCount(routine);
  if (warmUp && index === 0) return { ...warmUp, index, kind: 'warmUp' };
  if (coolDown && index === count - 1) return { ...coolDown, index, kind: 'coolDown' };

  const { setsBefore, position } = placeInSets(routine, index);
  const block = blocks[position % blocks.length];
  if (!block || index < 0 || index >= count) throw new RangeError(`There is no phase ${index}`);
  if (setRest && position === phasesPerSet(routine)) return { ...setRest, index, kind: 'setRest' };

  const round = ordinal(Math.floor(position / blocks.length) + 1, rounds);
  return { ...block, index, kind: 'repeated', round, set: ordinal(setsBefore + 1, sets) };
}

/** There is no phase after the last. */
export function phaseAfter(routine: Routine, { index }: Phase): Phase | undefined {
  return index + 1 < phaseCount(routine) ? phaseAt(routine, index + 1) : undefined;
}

/** "Work 2/4". Empty for a preset. */
export function phaseLabel({ name, round }: Phase): string {
  return round ? `${name} ${round.current}/${round.total}`.trim() : name;
}

export function lengthMs(block: Block): number {
  return block.durationSec * SECOND_MS;
}

export function gapMs({ hasGaps, waitsForTap }: Routine): number {
  return hasGaps && !waitsForTap ? GAP_MS : 0;
}

/** How long after the routine's start a phase ends. Gaps are counted, and waits for a tap are not. */
export function phaseEndMs(routine: Routine, index: number): number {
  return secondsThrough(routine, phaseAt(routine, index)) * SECOND_MS + index * gapMs(routine);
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

/** The total as people see it. An odd number of gaps leaves half a second, which is dropped. */
export function shownTotalSec(routine: Routine): number {
  return Math.floor(totalMs(routine) / SECOND_MS);
}

/** Every block with its rounds and sets, without the gaps. */
export function blocksTotalSec(routine: Routine): number {
  const { warmUp, sets, setRest, coolDown } = routine;
  const inSetsSec = sets * secondsPerSet(routine) + (sets - 1) * secondsOf(setRest);
  return secondsOf(warmUp) + inSetsSec + secondsOf(coolDown);
}

/** The length of a phase and of all the phases before it. */
function secondsThrough(routine: Routine, phase: Phase): number {
  if (phase.kind === 'warmUp') return phase.durationSec;
  if (phase.kind === 'coolDown') return blocksTotalSec(routine);

  const { setsBefore, position } = placeInSets(routine, phase.index);
  const earlierSetsSec = setsBefore * (secondsPerSet(routine) + secondsOf(routine.setRest));
  const earlierInSetSec = repeatedSec(routine.blocks, position);
  return secondsOf(routine.warmUp) + earlierSetsSec + earlierInSetSec + phase.durationSec;
}

/** Which set a phase is in, and where in that set. A set's rest comes last in it. */
function placeInSets(routine: Routine, index: number): { setsBefore: number; position: number } {
  const phasesWithRest = phasesPerSet(routine) + countOf(routine.setRest);
  const sinceWarmUp = index - countOf(routine.warmUp);
  return {
    setsBefore: Math.floor(sinceWarmUp / phasesWithRest),
    position: sinceWarmUp % phasesWithRest,
  };
}

function phasesPerSet({ blocks, rounds, skipsLastBlock }: Routine): number {
  return blocks.length * rounds - (skipsLastBlock ? 1 : 0);
}

function secondsPerSet({ blocks, rounds, skipsLastBlock }: Routine): number {
  return rounds * sumSec(blocks) - (skipsLastBlock ? secondsOf(blocks.at(-1)) : 0);
}

/** The length of the first `count` phases, when the blocks repeat round after round. */
function repeatedSec(blocks: Block[], count: number): number {
  const wholeRounds = Math.floor(count / blocks.length);
  return wholeRounds * sumSec(blocks) + sumSec(blocks.slice(0, count % blocks.length));
}

function sumSec(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.durationSec, 0);
}

function countOf(block: Block | undefined): number {
  return block ? 1 : 0;
}

function secondsOf(block: Block | undefined): number {
  return block?.durationSec ?? 0;
}

function ordinal(current: number, total: number): Ordinal | undefined {
  return total > 1 ? { current, total } : undefined;
}
