import { allBlocks, type Block, blocksTotalSec, type Routine } from './routine';

// The rules are plain functions, so that the viewer can check them without bundling zod.
// routine-schema.ts builds on them, and says which one a timer breaks.

/** The limits of a timer. The editor, the stored data and the share link all keep to these. */
export const LIMITS = {
  timerNameLength: 40,
  blockNameLength: 20,
  minBlockSec: 5,
  maxBlockSec: 3 * 3600,
  blocks: 100,
  rounds: 99,
  sets: 20,
  warnings: 2,
  totalSec: 24 * 3600,
} as const;

/** Lengths count code points, so that 💪 is one character. */
export function fitsLength(name: string, maxLength: number): boolean {
  return [...name].length <= maxLength;
}

export function isCount(count: number, max: number): boolean {
  return Number.isInteger(count) && count >= 1 && count <= max;
}

export function isHexColor(color: string): boolean {
  return /^#[0-9A-F]{6}$/.test(color);
}

export function areDistinct(values: number[]): boolean {
  return new Set(values).size === values.length;
}

/** "No rest at the end" must leave the last round a block to run. */
export function keepsABlock({ skipsLastBlock, blocks }: Routine): boolean {
  return !skipsLastBlock || blocks.length > 1;
}

export function fitsTotal(routine: Routine): boolean {
  return blocksTotalSec(routine) <= LIMITS.totalSec;
}

export function isWithinLimits(routine: Routine): boolean {
  const { blocks, rounds, sets, warningsSec } = routine;
  return (
    allBlocks(routine).every(isBlockWithinLimits) &&
    isCount(blocks.length, LIMITS.blocks) &&
    isCount(rounds, LIMITS.rounds) &&
    isCount(sets, LIMITS.sets) &&
    warningsSec.length <= LIMITS.warnings &&
    warningsSec.every((seconds) => isCount(seconds, LIMITS.maxBlockSec)) &&
    areDistinct(warningsSec) &&
    keepsABlock(routine) &&
    fitsTotal(routine)
  );
}

function isBlockWithinLimits({ name, durationSec, colorHex }: Block): boolean {
  return (
    fitsLength(name, LIMITS.blockNameLength) &&
    durationSec >= LIMITS.minBlockSec &&
    isCount(durationSec, LIMITS.maxBlockSec) &&
    (colorHex === undefined || isHexColor(colorHex))
  );
}
