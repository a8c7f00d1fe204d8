import * as z from 'zod/mini';

import { DAY_MS, type EpochMs } from './time';

const TRIAL_MS = 14 * DAY_MS;

export const trialSchema = z.object({
  firstLaunchAt: z.number(),
  trialEndsAt: z.number(),
  /** The trial is judged by this and not by the clock, which can be set back. */
  latestSeenAt: z.number(),
});

export type Trial = z.infer<typeof trialSchema>;

export function beginTrial(firstLaunchAt: EpochMs): Trial {
  return { firstLaunchAt, trialEndsAt: firstLaunchAt + TRIAL_MS, latestSeenAt: firstLaunchAt };
}

export function seeTime(trial: Trial, now: EpochMs): Trial {
  return now > trial.latestSeenAt ? { ...trial, latestSeenAt: now } : trial;
}

/** After a reinstall, the trial counts from the first launch of the earlier install. */
export function recallFirstLaunch(trial: Trial, firstLaunchAt: EpochMs): Trial {
  if (firstLaunchAt >= trial.firstLaunchAt) return trial;
  return seeTime(beginTrial(firstLaunchAt), trial.latestSeenAt);
}

/** A started day counts, so the last one reads "1 day left". */
export function trialDaysLeft(trial: Trial): number {
  return Math.max(0, Math.ceil((trial.trialEndsAt - trial.latestSeenAt) / DAY_MS));
}
