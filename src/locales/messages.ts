import type { Messages } from '@lingui/core';

import type { Locale } from '@/core/locale';

import { SCREENS_CATALOGUES } from './screens-catalogues';
import { TIMER_CATALOGUES } from './timer-catalogues';

/** All of the app's words in one language. */
export function appMessages(locale: Locale): Messages {
  return { ...TIMER_CATALOGUES[locale], ...SCREENS_CATALOGUES[locale] };
}
