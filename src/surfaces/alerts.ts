import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import {
  boundariesToSchedule,
  type ScheduledBoundary,
  type ScheduledWarning,
  warningsToSchedule,
} from '@/core/boundaries';
import type { Countdown } from '@/core/run-schema';
import { endSound, warningSound } from '@/core/sounds';
import type { EpochMs } from '@/core/time';
import { durationInWords } from '@/words/durations';
import { SOUND_NAMES } from '@/words/sound-names';
import { timerName } from '@/words/timer-names';

import { phaseTitle } from './phase-title';
import { isProAt, settingsAt, type Snapshot } from './snapshot';
import { timerI18n } from './timer-i18n';

/** A local notification. */
export interface Alert {
  id: string;
  at: EpochMs;
  title: string;
  body: string;
  /** A file in the app's bundle. Absent for a silent alert. */
  soundFile?: string;
  /** Android lists a channel for each sound in the system's settings, under this name. */
  channelName: string;
  /** Only the finish can ring until it is stopped, and only when it has a sound. */
  ringsUntilStopped: boolean;
}

type AlertText = Pick<Alert, 'title' | 'body'>;

/** An alert keeps its id for as long as it stays at the same instant. */
export function alertId(at: EpochMs): string {
  return `alert-${at}`;
}

/** The notifications that should be pending, in the order in which they come. */
export function alertsFor(snapshot: Snapshot, now: EpochMs): Alert[] {
  const { run } = snapshot;
  if (run.mode === 'stopwatch') return [];
  const i18n = timerI18n(snapshot.locale);
  const { soundId, ringUntilStopped } = settingsAt(snapshot, now);
  const choice = { soundId, isPro: isProAt(snapshot, now) };

  const ends = boundariesToSchedule(run, now).map((boundary) => {
    const sound = endSound(boundary, choice);
    return {
      ...createAlert(boundary.at, boundaryText(run, boundary, i18n), sound, i18n),
      ringsUntilStopped: ringUntilStopped && !boundary.next && sound !== 'none',
    };
  });
  const warnings = warningsToSchedule(run, now).map((warning) => {
    const sound = warningSound(warning.phase, choice);
    return createAlert(warning.at, warningText(run, warning, i18n), sound, i18n);
  });
  return [...ends, ...warnings].sort((a, b) => a.at - b.at);
}

function createAlert(
  at: EpochMs,
  text: AlertText,
  soundId: keyof typeof SOUND_NAMES,
  i18n: I18n,
): Alert {
  const sound = i18n._(SOUND_NAMES[soundId]);
  return {
    id: alertId(at),
    at,
    ...text,
    soundFile: soundId === 'none' ? undefined : `${soundId}.wav`,
    channelName: i18n._(msg`Timer alerts (sound: ${sound})`),
    ringsUntilStopped: false,
  };
}

function boundaryText(run: Countdown, boundary: ScheduledBoundary, i18n: I18n): AlertText {
  const { next, isLastScheduled } = boundary;
  if (!next) return { title: i18n._(msg`Time is up`), body: timerName(run, i18n) };

  const title = phaseTitle(next, i18n);
  const duration = durationInWords(next.durationSec, i18n);
  if (run.routine.waitsForTap) {
    return { title, body: i18n._(msg`${duration}. Resume when you are ready.`) };
  }
  if (isLastScheduled) {
    return {
      title,
      body: i18n._(msg`${duration}. Open the app to get alerts for the next phases.`),
    };
  }
  return { title, body: duration };
}

function warningText(run: Countdown, warning: ScheduledWarning, i18n: I18n): AlertText {
  const duration = durationInWords(warning.secondsLeft, i18n);
  return {
    title: i18n._(msg`${duration} left`),
    body: phaseTitle(warning.phase, i18n) || timerName(run, i18n),
  };
}
