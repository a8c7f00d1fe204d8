// Hermes has no Intl.PluralRules, which Lingui needs.
import 'intl-pluralrules';

import { chooseLocale, type Locale } from '@/core/locale';
import { appMessages } from '@/locales/messages';

import type { Context } from './context';
import { sessionValue } from './store';

const currentLocale = sessionValue<Locale>('locale', 'en');

export const getLocale = currentLocale.get;
export const useLocale = currentLocale.use;

/** Follows the phone's language. */
export function updateLocale(context: Context): void {
  const locale = chooseLocale(context.services.language.preferredTags());
  if (locale === context.i18n.locale) return;
  context.i18n.loadAndActivate({ locale, messages: appMessages(locale) });
  currentLocale.set(context, locale);
}
