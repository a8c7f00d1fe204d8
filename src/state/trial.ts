import { DAY_MS } from '@/core/time';
import {
  advanceTrial,
  TRIAL_DAYS,
  trialDaysLeft,
  trialEndOnClock,
  withEarlierInstall,
} from '@/core/trial';

import { isInFront, onAppStateChange } from './app-state';
import type { Context } from './context';
import { sessionValue, storedValue } from './store';
import { createTimeout } from './timeout';

const trial = storedValue('trial', null);
/** This depends on the clock too, which may be wrong, so it is not saved. */
const daysLeft = sessionValue('trialDaysLeft', TRIAL_DAYS);

export const getTrial = trial.get;
export const getTrialDaysLeft = daysLeft.get;
export const useTrialDaysLeft = daysLeft.use;
export const onTrialDaysChange = daysLeft.onChange;

/** Reads the clock, to begin the trial or to count its days down. */
export function updateTrial(context: Context): void {
  const now = context.services.clock.now();
  const current = advanceTrial(trial.get(context), now);
  trial.set(context, current);
  daysLeft.set(context, trialDaysLeft(current, now));
}

/** Keeps the first launch where it may outlive a reinstall, and counts the trial from there. */
export async function syncFirstLaunch(context: Context): Promise<void> {
  const { installRecord } = context.services;
  const recordedAt = await installRecord.readFirstLaunch();
  const current = trial.get(context);
  if (!current) return;

  const synced = recordedAt === undefined ? current : withEarlierInstall(current, recordedAt);
  trial.set(context, synced);
  updateTrial(context);
  if (synced.firstLaunchAt !== recordedAt) {
    await installRecord.writeFirstLaunch(synced.firstLaunchAt);
  }
}

/** Counts the trial's days down, and ends it on time, while the app lies open and untouched. */
export function startTrialUpdates(context: Context): void {
  const { clock, log } = context.services;
  const timeout = createTimeout(context);

  function wakeAtNextDay(): void {
    timeout.clear();
    const current = trial.get(context);
    if (!current || !isInFront(context) || daysLeft.get(context) === 0) return;
    const leftMs = trialEndOnClock(current) - clock.now();
    const untilNextDayMs = leftMs % DAY_MS || DAY_MS;
    timeout.set(untilNextDayMs, () => {
      updateTrial(context);
      wakeAtNextDay();
    });
  }

  trial.onChange(context, wakeAtNextDay);
  onAppStateChange(context, wakeAtNextDay);
  // With a wrong date at launch, the trial begins only once the clock is corrected.
  trial.onChange(context, (current, previous) => {
    const hasJustBegun = current?.firstLaunchAt !== previous?.firstLaunchAt;
    if (hasJustBegun) syncFirstLaunch(context).catch(log.error);
  });
}
