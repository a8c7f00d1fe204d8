import '@/locales/intl-polyfills';

import { chooseLocale, type Locale } from '@/core/locale';
import { SCREENS_CATALOGUES } from '@/locales/screens-catalogues';
import { TIMER_CATALOGUES } from '@/locales/timer-catalogues';

import type { Context } from './context';
import { sessionValue } from './store';

const currentLocale = sessionValue<Locale>('locale', 'en');

export const getLocale = currentLocale.get;
export const useLocale = currentLocale.use;

/** Follows the phone's language. */
export function updateLocale(context: Context): void {
  const locale = chooseLocale(context.services.language.preferredTags());
  if (locale === context.i18n.locale) return;
  const messages = { ...TIMER_CATALOGUES[locale], ...SCREENS_CATALOGUES[locale] };
  context.i18n.loadAndActivate({ locale, messages });
  currentLocale.set(context, locale);
}
