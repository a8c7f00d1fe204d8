import { recallFirstLaunch } from '@/core/trial';

import type { Context } from '../context';

/** Keeps the first launch where it may outlive a reinstall, and counts the trial from there. */
export async function syncFirstLaunch({ state, services }: Context): Promise<void> {
  const recorded = await services.installRecord.readFirstLaunch();
  const trial = state.$trial.get();
  if (recorded === undefined) await services.installRecord.writeFirstLaunch(trial.firstLaunchAt);
  else state.$trial.set(recallFirstLaunch(trial, recorded));
}
