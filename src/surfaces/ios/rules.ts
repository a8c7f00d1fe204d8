import { msg } from '@lingui/core/macro';
import * as z from 'zod/mini';

import { applyCommand, commandSchema } from '@/core/command';
import { chooseLocale } from '@/core/locale';
import { defaultTimer } from '@/core/modes';
import { parseJson } from '@/core/parse-json';
import { blocksTotalSec } from '@/core/routine';
import { stamp } from '@/core/run';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { type EpochMs, SECOND_MS } from '@/core/time';
import { beginTrial } from '@/core/trial';
import { pomodoroFor } from '@/words/timer-names';

import { type Alert, alertsFor } from '../alerts';
import { CANNOT_RING, replyTo } from '../replies';
import { type Snapshot, snapshotSchema } from '../snapshot';
import { startLink } from '../start-link';
import { timerI18n } from '../timer-i18n';
import { surfacesPlan, type SurfacesPlan } from './plan';

/** Long enough for the system to read a control's status after the tap. */
const CONTROL_STATUS_MS = 10 * SECOND_MS;

export const planRequestSchema = z.object({
  /** Absent until the app or an action has stored one. */
  snapshot: z.optional(z.string()),
  now: z.int(),
});

export const rulesRequestSchema = z.extend(planRequestSchema, {
  command: commandSchema,
  languageTags: z.array(z.string()),
  mayNotify: z.boolean(),
  maySetAlarm: z.boolean(),
});

type PlanRequest = z.infer<typeof planRequestSchema>;
export type RulesRequest = z.infer<typeof rulesRequestSchema>;

type IosAlert = Pick<Alert, 'id' | 'at' | 'title' | 'body' | 'soundFile'>;

interface AllowedAlerts {
  notifications: IosAlert[];
  /** Once this alarm is set, Swift removes the notification that has its id. */
  alarm?: IosAlert;
}

/** `targets/widget/_shared/Rules.swift` decodes this. */
export interface RulesAnswer {
  /** What Siri says. */
  reply: string;
  /** What a control shows, on one short line. */
  controlStatus: { text: string; until: EpochMs };
  /** The reply asks whether to replace the current timer. This link asks the same in the app. */
  questionLink?: string;
  change?: AllowedAlerts & { plan: SurfacesPlan };
}

/** All that follows from a voice action, a control or a button of the live activity. */
export function answer(request: RulesRequest): RulesAnswer {
  const { command, now } = request;
  const before = storedSnapshot(request);
  const locale = chooseLocale(request.languageTags);
  const i18n = timerI18n(locale);
  const say = (reply: string, status = reply): RulesAnswer => ({
    reply,
    controlStatus: { text: status, until: now + CONTROL_STATUS_MS },
  });

  const result = applyCommand(before.run, command, now, pomodoroFor(before.chosenSettings, i18n));
  const reply = replyTo(command, result, i18n);
  if (result.outcome === 'needsConfirmation' && command.type === 'start') {
    const status = i18n._(msg`Another timer is in progress`);
    return { ...say(reply, status), questionLink: startLink(command.timer) };
  }
  if (result.outcome !== 'done') return say(reply);

  const after = { ...before, ...stamp(result.run, before, now), locale };
  const alerts = alertsFor(after, now);
  const change = { plan: surfacesPlan(after, now), ...allowedAlerts(alerts, request) };
  const cannotRing = alerts.length > 0 && !request.mayNotify && !change.alarm;
  if (!cannotRing) return { ...say(reply), change };
  return { ...say(i18n._(CANNOT_RING), i18n._(msg`Started, but it can’t ring`)), change };
}

/** What the surfaces should show now, with the stored run unchanged. */
export function currentPlan(request: PlanRequest): SurfacesPlan {
  return surfacesPlan(storedSnapshot(request), request.now);
}

function allowedAlerts(alerts: Alert[], { mayNotify, maySetAlarm }: RulesRequest): AllowedAlerts {
  const ringing = alerts.find((alert) => alert.ringsUntilStopped);
  return {
    notifications: mayNotify ? alerts.map(toIosAlert) : [],
    alarm: maySetAlarm && ringing ? toIosAlert(ringing) : undefined,
  };
}

function toIosAlert({ id, at, title, body, soundFile }: Alert): IosAlert {
  return { id, at, title, body, soundFile };
}

function storedSnapshot({ snapshot = '', now }: PlanRequest): Snapshot {
  return parseJson(snapshotSchema, snapshot) ?? firstSnapshot(now);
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
