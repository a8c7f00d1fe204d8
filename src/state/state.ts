import { atom, computed, type ReadableAtom, type WritableAtom } from 'nanostores';
import * as z from 'zod/mini';

import { chooseLocale, type Locale } from '@/core/locale';
import { defaultTimer } from '@/core/modes';
import { hasPro, settingsInEffect } from '@/core/pro';
import { NO_PURCHASE, type Purchase, purchaseSchema } from '@/core/purchase';
import { type Reading, readingAt } from '@/core/reading';
import { type Run, runSchema, type StampedRun, stampedRunSchema } from '@/core/run-schema';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/core/settings';
import type { EpochMs } from '@/core/time';
import { beginTrial, seeTime, type Trial, trialSchema } from '@/core/trial';
import type { Permission } from '@/services/alerting';
import type { Services } from '@/services/services';

import type { Table } from './database';

/** A name with `$` is a value that can be watched: `useStore($run)` in a screen. */
export interface State {
  // Stored.
  $stampedRun: WritableAtom<StampedRun>;
  $chosenSettings: WritableAtom<Settings>;
  $trial: WritableAtom<Trial>;
  $purchase: WritableAtom<Purchase>;
  $lastPresetMinutes: WritableAtom<number>;
  $lastCustomMinutes: WritableAtom<number>;
  /** The run as it was when a link to it was last shown. */
  $sharedRun: WritableAtom<Run | null>;

  // Derived.
  $run: ReadableAtom<Run>;
  $isPro: ReadableAtom<boolean>;
  /** The settings in effect: the chosen ones, less what needs Pro without it. */
  $settings: ReadableAtom<Settings>;

  // Of this launch only.
  $reading: WritableAtom<Reading>;
  $isInFront: WritableAtom<boolean>;
  $locale: WritableAtom<Locale>;
  $notificationPermission: WritableAtom<Permission>;
  /** The run from before Reset, while Undo is on offer. */
  $undoableRun: WritableAtom<Run | null>;
}

export function createState(table: Table, services: Services): State {
  function stored<T>(id: string, schema: z.ZodMiniType<T>, fallback: T): WritableAtom<T> {
    const $value = atom(table.read(id, schema) ?? fallback);
    $value.listen((value) => table.write(id, value));
    return $value;
  }

  const now = services.clock.now();
  const $stampedRun = stored('run', stampedRunSchema, { run: defaultTimer(), changedAt: 0 });
  const $chosenSettings = stored('settings', settingsSchema, DEFAULT_SETTINGS);
  const $purchase = stored('purchase', purchaseSchema, NO_PURCHASE);

  // Written at once, and not only on a change: the first launch is what begins the trial.
  const $trial = atom(seeTime(table.read('trial', trialSchema) ?? beginTrial(now), now));
  $trial.subscribe((trial) => table.write('trial', trial));

  const $isPro = computed([$trial, $purchase], (trial, { purchased }) => hasPro(trial, purchased));

  return {
    $stampedRun,
    $chosenSettings,
    $trial,
    $purchase,
    $lastPresetMinutes: stored('lastPresetMinutes', z.int(), 25),
    $lastCustomMinutes: stored('lastCustomMinutes', z.int(), 15),
    $sharedRun: stored('sharedRun', z.nullable(runSchema), null),
    $run: computed($stampedRun, ({ run }) => run),
    $isPro,
    $settings: computed([$chosenSettings, $isPro], settingsInEffect),
    $reading: atom(readingAt($stampedRun.get().run, now)),
    $isInFront: atom(false),
    $locale: atom(chooseLocale(services.language.preferredTags())),
    $notificationPermission: atom<Permission>('askable'),
    $undoableRun: atom<Run | null>(null),
  };
}

/** Moves the trial on to `now`. It never moves back. */
export function noteTime({ $trial }: State, now: EpochMs): void {
  $trial.set(seeTime($trial.get(), now));
}
