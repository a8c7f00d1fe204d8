import { DAY_MS } from '@/core/time';
import { beginTrial, recallFirstLaunch, seeTime } from '@/core/trial';

import { isInFront, onAppStateChange } from './app-state';
import type { Context } from './context';
import { storedValue } from './store';
import { createTimeout } from './timeout';

/** Until the trial begins, its first launch is 0. */
const trial = storedValue('trial', beginTrial(0));

export const getTrial = trial.get;
export const useTrial = trial.use;
export const onTrialChange = trial.onChange;

/** Begins the trial at the first launch, and after that moves it on. It never moves back. */
export function updateTrial(context: Context): void {
  const now = context.services.clock.now();
  const current = trial.get(context);
  trial.set(context, current.firstLaunchAt === 0 ? beginTrial(now) : seeTime(current, now));
}

/** Keeps the first launch where it may outlive a reinstall, and counts the trial from there. */
export async function syncFirstLaunch(context: Context): Promise<void> {
  const { installRecord } = context.services;
  const recorded = await installRecord.readFirstLaunch();
  const current = trial.get(context);
  if (recorded === undefined) await installRecord.writeFirstLaunch(current.firstLaunchAt);
  else trial.set(context, recallFirstLaunch(current, recorded));
}

/** Counts the trial's days down, and ends it on time, while the app lies open and untouched. */
export function watchTrial(context: Context): void {
  const timeout = createTimeout(context);

  function wakeAtNextDay(): void {
    const leftMs = trial.get(context).trialEndsAt - context.services.clock.now();
    timeout.clear();
    if (!isInFront(context) || leftMs <= 0) return;
    timeout.set(leftMs % DAY_MS || DAY_MS, () => updateTrial(context));
  }

  trial.onChange(context, wakeAtNextDay);
  onAppStateChange(context, wakeAtNextDay);
}
