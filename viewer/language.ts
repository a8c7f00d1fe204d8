import { i18n, type Messages } from '@lingui/core';

import { chooseLocale, type Locale } from '@/core/locale';

import { messages as de } from './locales/de/viewer';
import { messages as en } from './locales/en/viewer';
import { messages as es } from './locales/es/viewer';
import { messages as es419 } from './locales/es-419/viewer';
import { messages as fr } from './locales/fr/viewer';
import { messages as zhHans } from './locales/zh-Hans/viewer';

const MESSAGES: Record<Locale, Messages> = { en, es, 'es-419': es419, de, fr, 'zh-Hans': zhHans };

/** Activates the first of these languages that the viewer has, and returns it. */
export function activateLanguage(languageTags: readonly string[]): Locale {
  const locale = chooseLocale(languageTags);
  i18n.loadAndActivate({ locale, messages: MESSAGES[locale] });
  return locale;
}
