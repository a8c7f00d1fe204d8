import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { type Boundary, boundariesToSchedule } from '@/core/boundaries';
import { phaseLabel } from '@/core/routine';
import type { Run } from '@/core/run-schema';
import { endSound, type SoundChoice } from '@/core/sounds';
import type { EpochMs } from '@/core/time';

import { durationInWords } from './durations';
import { SOUND_NAMES } from './sound-names';
import { timerName } from './timer-names';

/** A local notification. */
export interface Alert {
  /** The same for as long as the boundary stays at the same instant. */
  id: string;
  at: EpochMs;
  title: string;
  body: string;
  /** A file in the app's bundle. Absent for a silent alert. */
  soundFile?: string;
  /** Android lists a channel for each sound in the system's settings, under this name. */
  channelName: string;
}

/** The notifications that should be pending for a run. */
export function alertsFor(run: Run, now: EpochMs, sounds: SoundChoice, i18n: I18n): Alert[] {
  return boundariesToSchedule(run, now).map((boundary) => {
    const soundId = endSound(boundary.ended, sounds);
    const sound = i18n._(SOUND_NAMES[soundId]);
    return {
      id: `alert-${boundary.at}`,
      at: boundary.at,
      ...wording(run, boundary, i18n),
      soundFile: soundId === 'none' ? undefined : `${soundId}.wav`,
      channelName: i18n._(msg`Timer alerts (sound: ${sound})`),
    };
  });
}

function wording(run: Run, boundary: Boundary, i18n: I18n): Pick<Alert, 'title' | 'body'> {
  const { next, isLastScheduled } = boundary;
  if (!next) return { title: i18n._(msg`Time is up`), body: timerName(run, i18n) };

  const duration = durationInWords(next.durationSec, i18n);
  const body = isLastScheduled
    ? i18n._(msg`${duration}. Open the app to get alerts for the next phases.`)
    : duration;
  return { title: phaseLabel(next), body };
}
