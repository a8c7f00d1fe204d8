import * as z from 'zod/mini';

import { applyCommand, commandSchema } from '@/core/command';
import { chooseLocale } from '@/core/locale';
import { defaultTimer } from '@/core/modes';
import { parseJson } from '@/core/parse-json';
import { blocksTotalSec } from '@/core/routine';
import { stamp } from '@/core/run';
import { DEFAULT_SETTINGS } from '@/core/settings';
import type { EpochMs } from '@/core/time';
import { beginTrial } from '@/core/trial';
import { pomodoroFor } from '@/words/timer-names';

import { type Alert, alertsFor } from '../alerts';
import { CANNOT_RING, replyTo } from '../replies';
import { type Snapshot, snapshotSchema } from '../snapshot';
import { startLink } from '../start-link';
import { timerI18n } from '../timer-i18n';
import { surfacesPlan, type SurfacesPlan } from './plan';

export const rulesRequestSchema = z.object({
  command: commandSchema,
  /** Absent until the app or an action has stored one. */
  snapshot: z.optional(z.string()),
  now: z.int(),
  languageTags: z.array(z.string()),
  mayNotify: z.boolean(),
});

export type RulesRequest = z.infer<typeof rulesRequestSchema>;

/** `targets/widget/_shared/Rules.swift` decodes this. */
export interface RulesAnswer {
  reply: string;
  /** The reply asks whether to replace the running timer. This link asks the same in the app. */
  questionLink?: string;
  change?: { plan: SurfacesPlan; alerts: Omit<Alert, 'channelName' | 'ringsUntilStopped'>[] };
}

/** All that follows from a voice action or a control, which run without the app's JavaScript. */
export function answer(request: RulesRequest): RulesAnswer {
  const { command, now, mayNotify } = request;
  const before = parseJson(snapshotSchema, request.snapshot ?? '') ?? firstSnapshot(now);
  const locale = chooseLocale(request.languageTags);
  const i18n = timerI18n(locale);

  const result = applyCommand(before.run, command, now, pomodoroFor(before.chosenSettings, i18n));
  const reply = replyTo(command, result, i18n);
  if (result.outcome === 'needsConfirmation' && command.type === 'start') {
    return { reply, questionLink: startLink(command.timer) };
  }
  if (result.outcome !== 'done') return { reply };

  const after = { ...before, ...stamp(result.run, before, now), locale };
  const plan = surfacesPlan(after, now);
  const alerts = alertsFor(after, now).map(({ channelName, ringsUntilStopped, ...alert }) => alert);
  if (mayNotify || alerts.length === 0) return { reply, change: { plan, alerts } };

  const warning = i18n._(CANNOT_RING);
  return { reply: warning, change: { plan, alerts: [] } };
}

/** An action can come before the app's first launch. The app takes only the run from this. */
function firstSnapshot(now: EpochMs): Snapshot {
  const run = defaultTimer();
  return {
    run,
    changedAt: 0,
    chosenSettings: DEFAULT_SETTINGS,
    trial: beginTrial(now),
    purchased: false,
    locale: 'en',
    lastPresetMinutes: blocksTotalSec(run.routine) / 60,
  };
}
