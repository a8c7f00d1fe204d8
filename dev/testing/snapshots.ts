import type { Run } from '@/core/run-schema';
import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { beginTrial } from '@/core/trial';
import type { Snapshot } from '@/surfaces/snapshot';

/** What an English phone stores, on a trial that ends on 15 March 2027 at 08:00 UTC. */
export function snapshotOf(run: Run, settings: Partial<Settings> = {}): Snapshot {
  const firstLaunchAt = Date.parse('2027-03-01T08:00:00Z');
  return {
    run,
    changedAt: firstLaunchAt,
    chosenSettings: { ...DEFAULT_SETTINGS, ...settings },
    trial: beginTrial(firstLaunchAt),
    purchased: false,
    locale: 'en',
    lastPresetMinutes: 25,
  };
}
