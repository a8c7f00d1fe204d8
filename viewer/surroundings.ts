import { type Messages, setupI18n } from '@lingui/core';
import type { WritableAtom } from 'nanostores';

import { chooseLocale, type Locale } from '@/core/locale';

import { offerChime } from './chime';
import { checkClock } from './clock-check';
import { offerFullScreen } from './full-screen';
import { keepAwake } from './keep-awake';
import { messages as de } from './locales/de/viewer';
import { messages as en } from './locales/en/viewer';
import { messages as es } from './locales/es/viewer';
import { messages as es419 } from './locales/es-419/viewer';
import { messages as fr } from './locales/fr/viewer';
import { messages as zhHans } from './locales/zh-Hans/viewer';
import type { MomentStore } from './moment';
import css from './surroundings.css' with { type: 'text' };
import { showNotice, showStatus } from './words';

// All six together are smaller than the cost of one more request.
const messages: Record<Locale, Messages> = { en, es, 'es-419': es419, de, fr, 'zh-Hans': zhHans };

/** Everything but the face: the words, the buttons, the wake lock and the clock check. */
export async function showSurroundings(
  $moment: MomentStore,
  $clockOffsetMs: WritableAtom<number>,
): Promise<void> {
  const locale = chooseLocale(navigator.languages);
  const i18n = setupI18n({ locale, messages });
  document.documentElement.lang = locale;

  const styles = new CSSStyleSheet();
  styles.replaceSync(css);
  document.adoptedStyleSheets = [styles];

  showStatus($moment, i18n);
  showNotice($moment, i18n);
  offerChime($moment, i18n);
  offerFullScreen($moment, i18n);
  keepAwake($moment);
  await checkClock($clockOffsetMs, i18n);
}
