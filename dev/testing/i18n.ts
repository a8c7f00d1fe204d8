import { type I18n, setupI18n } from '@lingui/core';

import type { Locale } from '@/core/locale';
import { appMessages } from '@/locales/messages';

export function i18nFor(locale: Locale): I18n {
  return setupI18n({ locale, messages: { [locale]: appMessages(locale) } });
}
