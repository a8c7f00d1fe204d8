import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { pomodoro, type PomodoroNames } from '@/core/modes';
import { blocksTotalSec } from '@/core/routine';
import type { Countdown, Run } from '@/core/run-schema';
import type { Settings } from '@/core/settings';

import { durationInWords } from './durations';

export function pomodoroNames(i18n: I18n): PomodoroNames {
  return {
    pomodoro: i18n._(msg`Pomodoro`),
    work: i18n._(msg`Work`),
    shortBreak: i18n._(msg`Break`),
    longBreak: i18n._(msg`Long break`),
  };
}

/** The idle Pomodoro, in the person's language and with their settings. */
export function pomodoroFor(settings: Settings, i18n: I18n): Countdown {
  return pomodoro(pomodoroNames(i18n), settings.pomodoroWaitsForTap);
}

/** "Pomodoro", "25 minutes", "Stopwatch" or a saved timer's own name. */
export function timerName(run: Run, i18n: I18n): string {
  if (run.mode === 'stopwatch') return i18n._(msg`Stopwatch`);
  return run.name || durationInWords(blocksTotalSec(run.routine), i18n);
}
