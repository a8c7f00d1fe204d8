import * as z from 'zod/mini';

import { type Block, blocksTotalSec, DEFAULT_ROUTINE_OPTIONS, type Routine } from './routine';

/** The limits of a timer. The editor, the store and the share link all hold these. */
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

/** The message of each schema issue that a person can cause. The editor puts them into words. */
export type RoutineProblem =
  | 'nameMissing'
  | 'nameTooLong'
  | 'blockTooShort'
  | 'blockTooLong'
  | 'noBlocks'
  | 'tooManyBlocks'
  | 'roundsOutOfRange'
  | 'setsOutOfRange'
  | 'warningOutOfRange'
  | 'warningsAlike'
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
  name: nameSchema(LIMITS.blockNameLength),
  durationSec: z
    .int()
    .check(
      z.gte(LIMITS.minBlockSec, problem('blockTooShort')),
      z.lte(LIMITS.maxBlockSec, problem('blockTooLong')),
    ),
  colorHex: z.optional(hexColorSchema),
  soundId: z.optional(z.string()),
});

function countSchema(max: number, error: RoutineProblem): z.ZodMiniNumberFormat {
  return z.int(problem(error)).check(z.gte(1, problem(error)), z.lte(max, problem(error)));
}

const warningsSchema = z.array(countSchema(LIMITS.maxBlockSec, 'warningOutOfRange')).check(
  z.maxLength(LIMITS.warnings),
  z.refine((warnings) => new Set(warnings).size === warnings.length, problem('warningsAlike')),
);

export function routineOf(block: z.ZodMiniType<Block, Block>): z.ZodMiniType<Routine, Routine> {
  return z
    .object({
      warmUp: z.optional(block),
      blocks: z
        .array(block)
        .check(
          z.minLength(1, problem('noBlocks')),
          z.maxLength(LIMITS.blocks, problem('tooManyBlocks')),
        ),
      rounds: countSchema(LIMITS.rounds, 'roundsOutOfRange'),
      sets: countSchema(LIMITS.sets, 'setsOutOfRange'),
      setRest: z.optional(block),
      coolDown: z.optional(block),
      skipsLastBlock: z.boolean(),
      hasGaps: z.boolean(),
      waitsForTap: z.boolean(),
      warningsSec: warningsSchema,
    })
    .check(
      z.refine((routine) => !routine.skipsLastBlock || routine.blocks.length > 1, {
        ...problem('nothingToLeaveOut'),
        path: ['skipsLastBlock'],
      }),
      z.refine((routine) => blocksTotalSec(routine) <= LIMITS.totalSec, problem('totalTooLong')),
    );
}

/** A stored routine may lack its sets, its wait and its warnings, which then take their defaults. */
export function storedRoutineOf(block: z.ZodMiniType<Block, Block>): z.ZodMiniType<Routine> {
  const { sets, waitsForTap, warningsSec } = DEFAULT_ROUTINE_OPTIONS;
  const withDefaults = z.transform((stored) => ({
    sets,
    waitsForTap,
    warningsSec,
    ...Object(stored),
  }));
  return z.pipe(withDefaults, routineOf(block));
}

export const routineSchema = storedRoutineOf(blockSchema);
