import { msg } from '@lingui/core/macro';

import { LOCALES } from '@/core/locale';
import { STOPWATCH } from '@/core/modes';
import { durationInWords } from '@/words/durations';
import { pomodoroNames, timerName } from '@/words/timer-names';

import { startLink } from '../start-link';
import { timerI18n } from '../timer-i18n';

// Android reads these before the app has ever run, so the config plugin writes them as resources.

export const TRANSLATIONS = LOCALES.map((locale) => {
  const i18n = timerI18n(locale);
  const strings = {
    timer_pomodoro: pomodoroNames(i18n).pomodoro,
    timer_stopwatch: timerName(STOPWATCH, i18n),
    timer_5_minutes: durationInWords(300, i18n),
    timer_25_minutes: durationInWords(1500, i18n),
    timer_last_preset: i18n._(msg`Last preset`),
    timer_widget_name: i18n._(msg`Timer`),
    timer_widget_description: i18n._(msg`Shows your timer in its style and colours.`),
  };
  return { locale, strings };
});

/** Launchers show four at most. Each `id` names its string. */
export const SHORTCUTS = [
  { id: 'timer_pomodoro', icon: 'pomodoro', link: startLink({ mode: 'pomodoro' }) },
  {
    id: 'timer_5_minutes',
    icon: 'hourglass',
    link: startLink({ mode: 'duration', durationSec: 300 }),
  },
  {
    id: 'timer_25_minutes',
    icon: 'hourglass',
    link: startLink({ mode: 'duration', durationSec: 1500 }),
  },
  { id: 'timer_stopwatch', icon: 'stopwatch', link: startLink({ mode: 'stopwatch' }) },
];
