import { boundaryPassed } from '@/core/boundaries';
import { allBlocks, type Routine } from '@/core/routine';
import {
  BLOCK_SOUND_IDS,
  DEFAULT_SOUND,
  endSound,
  type SoundChoice,
  warningSound,
} from '@/core/sounds';

import type { Sound } from './sound-files';
import type { TimerView } from './view';

/** A page that slept for longer than this does not replay what it missed. */
const MAX_LATENESS_MS = 3000;
/** A link plays every sound that its sharer chose. */
const ALL_SOUNDS: SoundChoice = { soundId: DEFAULT_SOUND, isPro: true };

/** The sound that has come due between two ticks. */
export function soundDue(before: TimerView, { run, now, reading }: TimerView): Sound | 'none' {
  if (before.run !== run || now - before.now > MAX_LATENESS_MS) return 'none';

  const boundary = boundaryPassed(run, now);
  if (boundary && boundary.at > before.now) return endSound(boundary, ALL_SOUNDS);

  const isNewWarning = reading.warning && reading.warning !== before.reading.warning;
  return isNewWarning && reading.phase ? warningSound(reading.phase, ALL_SOUNDS) : 'none';
}

/** Every sound that a routine may come to play. */
export function soundsOf(routine: Routine): Sound[] {
  const chosen = allBlocks(routine).map((block) => block.soundId);
  const sounds: Sound[] = BLOCK_SOUND_IDS.filter((id) => id !== 'none').filter(
    (id) => id === DEFAULT_SOUND || chosen.includes(id),
  );
  // Before a rest between sets or a cool-down, the falling sound replaces the rising one.
  if (chosen.includes('rising')) sounds.push('falling');
  if (routine.warningsSec.length > 0) sounds.push('warning');
  return sounds;
}
