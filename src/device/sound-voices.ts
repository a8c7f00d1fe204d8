import type { Locale } from '@/core/locale';

/** Speech engines know their voices by country. */
export const VOICE_LANGUAGES: Record<Locale, string> = {
  en: 'en-US',
  es: 'es-ES',
  'es-419': 'es-MX',
  de: 'de-DE',
  fr: 'fr-FR',
  'zh-Hans': 'zh-CN',
};
