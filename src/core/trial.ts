import * as z from 'zod/mini';

import { DAY_MS, type EpochMs } from './time';

export const TRIAL_DAYS = 14;

/** The app did not exist before this date, so a clock that shows an earlier one is wrong. */
const EARLIEST_REAL_TIME = Date.UTC(2025, 0, 1);
/** A clock that jumps further than this is not believed. */
const MAX_JUMP_MS = 90 * DAY_MS;

export const begunTrialSchema = z.object({
  firstLaunchAt: z.number(),
  trialEndsAt: z.number(),
  /** This never moves back, so setting the clock back does not reopen the trial. */
  latestSeenAt: z.number(),
  /**
   * Set while the clock shows a time long before the first launch. The clock is wrong now or was
   * wrong then. Either way, adding this to it lets the trial count on from where it was.
   */
  clockOffsetMs: z.optional(z.number()),
});

/** The trial is `null` until it has begun. */
export const trialSchema = z.nullable(begunTrialSchema);

export type Trial = z.infer<typeof begunTrialSchema>;

export function beginTrial(firstLaunchAt: EpochMs): Trial {
  const trialEndsAt = firstLaunchAt + TRIAL_DAYS * DAY_MS;
  return { firstLaunchAt, trialEndsAt, latestSeenAt: firstLaunchAt };
}

/** Begins the trial or moves it on. A date from before the app existed does neither. */
export function advanceTrial(trial: Trial | null, now: EpochMs): Trial | null {
  if (now < EARLIEST_REAL_TIME) return trial;
  // Version 1.0 began the trial on any date. One that began on a wrong date begins again.
  if (!trial || trial.firstLaunchAt < EARLIEST_REAL_TIME) return beginTrial(now);

  const isClockFarBehind = now < trial.firstLaunchAt - MAX_JUMP_MS;
  if (!isClockFarBehind) return withLatestTime({ ...trial, clockOffsetMs: undefined }, now);
  const clockOffsetMs = trial.clockOffsetMs ?? trial.latestSeenAt - now;
  return withLatestTime({ ...trial, clockOffsetMs }, now + clockOffsetMs);
}

/** After a reinstall, the trial counts from the first launch of the earlier install. */
export function withEarlierInstall(trial: Trial, firstLaunchAt: EpochMs): Trial {
  if (firstLaunchAt < EARLIEST_REAL_TIME || firstLaunchAt === trial.firstLaunchAt) return trial;
  return withLatestTime(beginTrial(firstLaunchAt), trial.latestSeenAt);
}

/** The time that the phone's clock will show when the trial ends. */
export function trialEndOnClock({ trialEndsAt, clockOffsetMs = 0 }: Trial): EpochMs {
  return trialEndsAt - clockOffsetMs;
}

/**
 * A started day counts, so the last one reads "1 day left". A clock that is far ahead leaves no
 * days, but they come back when it is corrected, because its time is never stored.
 */
export function trialDaysLeft(trial: Trial | null, now: EpochMs): number {
  const current = advanceTrial(trial, now);
  if (!current) return TRIAL_DAYS;
  const unusedMs = current.trialEndsAt - current.latestSeenAt;
  const leftMs = Math.min(unusedMs, trialEndOnClock(current) - now);
  return Math.max(0, Math.ceil(leftMs / DAY_MS));
}

function withLatestTime(trial: Trial, time: EpochMs): Trial {
  const jumpMs = time - trial.latestSeenAt;
  return jumpMs > 0 && jumpMs <= MAX_JUMP_MS ? { ...trial, latestSeenAt: time } : trial;
}
