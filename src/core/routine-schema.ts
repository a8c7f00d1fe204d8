import * as z from 'zod/mini';

import {
  areDistinct,
  fitsLength,
  fitsTotal,
  isCount,
  isHexColor,
  keepsABlock,
  LIMITS,
} from './limits';
import { type Block, DEFAULT_ROUTINE_OPTIONS, type Routine } from './routine';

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

export function nameSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine((name) => fitsLength(name, maxLength), problem('nameTooLong')),
  );
}

export const nameRequired = z.minLength(1, problem('nameMissing'));

export const hexColorSchema = z.string().check(z.refine(isHexColor));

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
  return z.int(problem(error)).check(z.refine((count) => isCount(count, max), problem(error)));
}

const warningsSchema = z
  .array(countSchema(LIMITS.maxBlockSec, 'warningOutOfRange'))
  .check(z.maxLength(LIMITS.warnings), z.refine(areDistinct, problem('warningsAlike')));

export function routineSchemaOf(
  block: z.ZodMiniType<Block, Block>,
): z.ZodMiniType<Routine, Routine> {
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
      z.refine(keepsABlock, {
        ...problem('nothingToLeaveOut'),
        path: ['skipsLastBlock'],
      }),
      z.refine(fitsTotal, problem('totalTooLong')),
    );
}

/** A stored routine may lack its sets, its wait and its warnings, which then take their defaults. */
export function storedRoutineSchemaOf(block: z.ZodMiniType<Block, Block>): z.ZodMiniType<Routine> {
  const { sets, waitsForTap, warningsSec } = DEFAULT_ROUTINE_OPTIONS;
  const withDefaults = z.transform((stored) => ({
    sets,
    waitsForTap,
    warningsSec,
    ...Object(stored),
  }));
  return z.pipe(withDefaults, routineSchemaOf(block));
}

export const routineSchema = storedRoutineSchemaOf(blockSchema);
