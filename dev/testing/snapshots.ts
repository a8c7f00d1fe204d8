import { phasedTimer } from '@/core/modes';
import { LIMITS } from '@/core/routine-schema';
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

/** The most blocks and rounds, with every name made of one character at full length. */
export function largestRoutine(character: string): Run {
  const name = character.repeat(LIMITS.blockNameLength);
  const block = { name, durationSec: 8, colorHex: '#FF5A4E' };
  return phasedTimer({
    name: character.repeat(LIMITS.timerNameLength),
    routine: {
      blocks: Array.from({ length: LIMITS.blocks }, () => block),
      rounds: LIMITS.rounds,
      skipsLastBlock: false,
      hasGaps: true,
    },
  });
}
