import '@/locales/intl-polyfills';

import { type I18n, setupI18n } from '@lingui/core';
import type { ReadableAtom } from 'nanostores';

import type { Locale } from '@/core/locale';
import { SCREENS_CATALOGUES } from '@/locales/screens-catalogues';
import { TIMER_CATALOGUES } from '@/locales/timer-catalogues';

export function createI18n($locale: ReadableAtom<Locale>): I18n {
  const i18n = setupI18n();
  $locale.subscribe((locale) => {
    const messages = { ...TIMER_CATALOGUES[locale], ...SCREENS_CATALOGUES[locale] };
    i18n.loadAndActivate({ locale, messages });
  });
  return i18n;
}
