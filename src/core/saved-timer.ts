import * as z from 'zod/mini';

import {
  blockSchema,
  isNamed,
  LIMITS,
  nameSchema,
  routineOf,
  storedRoutineOf,
} from './routine-schema';

const namedBlockSchema = z.extend(blockSchema, { name: blockSchema.shape.name.check(isNamed) });

/** What a person makes in the editor or takes from the gallery. */
export const timerDraftSchema = z.object({
  name: nameSchema(LIMITS.timerNameLength).check(isNamed),
  routine: routineOf(namedBlockSchema),
  fromTemplateId: z.optional(z.string()),
});

export const savedTimerSchema = z.extend(timerDraftSchema, {
  routine: storedRoutineOf(namedBlockSchema),
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type TimerDraft = z.infer<typeof timerDraftSchema>;
export type SavedTimer = z.infer<typeof savedTimerSchema>;
