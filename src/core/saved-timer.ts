import * as z from 'zod/mini';

import { LIMITS } from './limits';
import {
  blockSchema,
  nameRequired,
  nameSchema,
  routineSchemaOf,
  storedRoutineSchemaOf,
} from './routine-schema';

const namedBlockSchema = z.extend(blockSchema, {
  name: blockSchema.shape.name.check(nameRequired),
});

/** What a person makes in the editor or takes from the gallery. */
export const timerDefinitionSchema = z.object({
  name: nameSchema(LIMITS.timerNameLength).check(nameRequired),
  routine: routineSchemaOf(namedBlockSchema),
  fromTemplateId: z.optional(z.string()),
});

export const savedTimerSchema = z.extend(timerDefinitionSchema, {
  routine: storedRoutineSchemaOf(namedBlockSchema),
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** What is typed in a number field may not be a number yet. It is then kept as zero. */
const typedNumberSchema = z.catch(z.int(), 0);
const unfinishedBlockSchema = z.extend(blockSchema, {
  name: z.string(),
  durationSec: typedNumberSchema,
});

/** A timer in the middle of being edited. It has the right shape, but may break any limit. */
export const unfinishedTimerSchema: z.ZodMiniType<UnfinishedTimer> = z.extend(
  timerDefinitionSchema,
  {
    name: z.string(),
    namesToAdd: z.optional(z.string()),
    routine: z.object({
      warmUp: z.optional(unfinishedBlockSchema),
      blocks: z.array(unfinishedBlockSchema),
      rounds: typedNumberSchema,
      sets: typedNumberSchema,
      setRest: z.optional(unfinishedBlockSchema),
      coolDown: z.optional(unfinishedBlockSchema),
      skipsLastBlock: z.boolean(),
      hasGaps: z.boolean(),
      waitsForTap: z.boolean(),
      warningsSec: z.array(z.int()),
    }),
  },
);

export type TimerDefinition = z.infer<typeof timerDefinitionSchema>;
export type SavedTimer = z.infer<typeof savedTimerSchema>;

export interface UnfinishedTimer extends TimerDefinition {
  /** What is typed in "Add several", until it becomes blocks. */
  namesToAdd?: string;
}

/** The name itself if it is free, or else "Tabata (2)". A long name is cut to fit its number. */
export function unusedName(name: string, takenNames: string[]): string {
  const taken = new Set(takenNames);
  const characters = [...name.replace(/ \(\d{1,3}\)$/, '')];
  let candidate = name;
  for (let number = 2; taken.has(candidate); number += 1) {
    const suffix = ` (${number})`;
    const start = characters.slice(0, LIMITS.timerNameLength - suffix.length).join('');
    candidate = start.trimEnd() + suffix;
  }
  return candidate;
}
