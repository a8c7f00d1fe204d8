import type { Messages } from '@lingui/core';

import type { Locale } from '@/core/locale';

import { messages as de } from './de/timer';
import { messages as en } from './en/timer';
import { messages as es } from './es/timer';
import { messages as es419 } from './es-419/timer';
import { messages as fr } from './fr/timer';
import { messages as zhHans } from './zh-Hans/timer';

export const TIMER_CATALOGUES: Record<Locale, Messages> = {
  en,
  es,
  'es-419': es419,
  de,
  fr,
  'zh-Hans': zhHans,
};
