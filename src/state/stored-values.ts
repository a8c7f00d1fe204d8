import * as z from 'zod/mini';

import { purchaseSchema } from '@/core/purchase-schema';
import { countdownSchema, runSchema, stampedRunSchema } from '@/core/run-schema';
import { unfinishedTimerSchema } from '@/core/saved-timer';
import { settingsSchema } from '@/core/settings';
import { trialSchema } from '@/core/trial';

/** The rows of the `state` table. `docs/stored-data.md` says what each one holds. */
export const STORED_SCHEMAS = {
  formatVersion: z.int(),
  // This is loaded before the rows below, since they may add to it.
  unreadableData: z.array(z.object({ id: z.string(), text: z.string(), isReported: z.boolean() })),
  run: stampedRunSchema,
  editedTimer: z.nullable(z.object({ id: z.string(), timer: countdownSchema })),
  editorDrafts: z.array(z.object({ id: z.string(), timer: unfinishedTimerSchema })),
  settings: settingsSchema,
  trial: trialSchema,
  purchase: purchaseSchema,
  sharedRun: z.nullable(runSchema),
  receivedLink: z.nullable(z.string()),
  lastPresetMinutes: z.int(),
  lastCustomMinutes: z.number(),
  recentTimers: z.array(countdownSchema),
  usedGestures: z.array(z.enum(['hold', 'swipe'])),
  areAlertsMissing: z.boolean(),
};

export type StoredValues = {
  [Id in keyof typeof STORED_SCHEMAS]: z.infer<(typeof STORED_SCHEMAS)[Id]>;
};
