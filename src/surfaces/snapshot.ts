import * as z from 'zod/mini';

import { LOCALES } from '@/core/locale';
import { hasPro, needsPro, settingsInEffect } from '@/core/pro';
import { stampedRunSchema } from '@/core/run-schema';
import { type Settings, settingsSchema } from '@/core/settings';
import type { EpochMs } from '@/core/time';
import { begunTrialSchema, trialDaysLeft, trialEndOnClock } from '@/core/trial';

/** All that the system surfaces need to know, now and at any later time with the app closed. */
export const snapshotSchema = z.extend(stampedRunSchema, {
  chosenSettings: settingsSchema,
  trial: begunTrialSchema,
  purchased: z.boolean(),
  locale: z.enum(LOCALES),
  lastPresetMinutes: z.int(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export function isProAt(snapshot: Snapshot, at: EpochMs): boolean {
  return hasPro(snapshot.purchased, trialDaysLeft(snapshot.trial, at));
}

export function settingsAt(snapshot: Snapshot, at: EpochMs): Settings {
  return settingsInEffect(snapshot.chosenSettings, isProAt(snapshot, at));
}

/** When the trial ends, if that is still to come and will take a chosen setting away. */
export function proSettingsEndAt(snapshot: Snapshot, now: EpochMs): EpochMs | undefined {
  const trialEndsAt = trialEndOnClock(snapshot.trial);
  const losesPro = isProAt(snapshot, now) && !isProAt(snapshot, trialEndsAt);
  return losesPro && needsPro(snapshot.chosenSettings) ? trialEndsAt : undefined;
}
