import * as z from 'zod/mini';

import { blocksTotalSec } from './routine';

/** The limits of a timer. The editor, the store and the share link all hold these. */
export const LIMITS = {
  timerNameLength: 40,
  blockNameLength: 20,
  minBlockSec: 5,
  maxBlockSec: 3 * 3600,
  blocks: 100,
  rounds: 99,
  totalSec: 24 * 3600,
} as const;

/** The message of each schema issue that a person can cause. The editor puts them into words. */
export type RoutineProblem =
  | 'nameMissing'
  | 'nameTooLong'
  | 'blockTooShort'
  | 'blockTooLong'
  | 'noBlocks'
  | 'tooManyBlocks'
  | 'roundsOutOfRange'
  | 'nothingToLeaveOut'
  | 'totalTooLong';

function problem(error: RoutineProblem): { error: RoutineProblem } {
  return { error };
}

/** Lengths count code points, so that 💪 is one character. */
export function nameSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine((name) => [...name].length <= maxLength, problem('nameTooLong')),
  );
}

export const isNamed = z.minLength(1, problem('nameMissing'));

export const hexColorSchema = z.string().check(z.regex(/^#[0-9A-F]{6}$/));

export const blockSchema = z.object({
  /** Empty for a preset's only block. */
  name: nameSchema(LIMITS.blockNameLength),
  durationSec: z
    .int()
    .check(
      z.gte(LIMITS.minBlockSec, problem('blockTooShort')),
      z.lte(LIMITS.maxBlockSec, problem('blockTooLong')),
    ),
  colorHex: z.optional(hexColorSchema),
  /** Any text, so that a timer still loads when its sound is gone. */
  soundId: z.optional(z.string()),
});

export type Block = z.infer<typeof blockSchema>;

/** The one shape of every countdown. A preset is one block for one round. */
export interface Routine {
  warmUp?: Block;
  blocks: Block[];
  rounds: number;
  coolDown?: Block;
  /** "No rest at the end": the last round leaves out its last block. */
  skipsLastBlock: boolean;
  hasGaps: boolean;
}

export function routineOf(block: z.ZodMiniType<Block, Block>): z.ZodMiniType<Routine, Routine> {
  const outOfRange = problem('roundsOutOfRange');
  return z
    .object({
      warmUp: z.optional(block),
      blocks: z
        .array(block)
        .check(
          z.minLength(1, problem('noBlocks')),
          z.maxLength(LIMITS.blocks, problem('tooManyBlocks')),
        ),
      rounds: z.int(outOfRange).check(z.gte(1, outOfRange), z.lte(LIMITS.rounds, outOfRange)),
      coolDown: z.optional(block),
      skipsLastBlock: z.boolean(),
      hasGaps: z.boolean(),
    })
    .check(
      z.refine((routine) => !routine.skipsLastBlock || routine.blocks.length > 1, {
        ...problem('nothingToLeaveOut'),
        path: ['skipsLastBlock'],
      }),
      z.refine((routine) => blocksTotalSec(routine) <= LIMITS.totalSec, problem('totalTooLong')),
    );
}

export const routineSchema = routineOf(blockSchema);
