import { type I18n, setupI18n } from '@lingui/core';

import type { Locale } from '@/core/locale';
import { TIMER_CATALOGUES } from '@/locales/timer-catalogues';

/** The timer's own words, without those of the screens. */
export function timerI18n(locale: Locale): I18n {
  return setupI18n({ locale, messages: { [locale]: TIMER_CATALOGUES[locale] } });
}
