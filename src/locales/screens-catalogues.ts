import type { Messages } from '@lingui/core';

import type { Locale } from '@/core/locale';

import { messages as de } from './de/screens';
import { messages as en } from './en/screens';
import { messages as es } from './es/screens';
import { messages as es419 } from './es-419/screens';
import { messages as fr } from './fr/screens';
import { messages as zhHans } from './zh-Hans/screens';

export const SCREENS_CATALOGUES: Record<Locale, Messages> = {
  en,
  es,
  'es-419': es419,
  de,
  fr,
  'zh-Hans': zhHans,
};
