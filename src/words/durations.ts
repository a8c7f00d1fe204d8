import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { timeParts } from '@/core/time';

/** "14 minutes 3 seconds", to be read or spoken. */
export function durationInWords(totalSeconds: number, i18n: I18n): string {
  const { hours, minutes, seconds } = timeParts(totalSeconds);
  const words: string[] = [];
  if (hours > 0) {
    words.push(i18n._(msg`${plural(hours, { one: '# hour', other: '# hours' })}`));
  }
  if (minutes > 0) {
    words.push(i18n._(msg`${plural(minutes, { one: '# minute', other: '# minutes' })}`));
  }
  if (seconds > 0 || totalSeconds === 0) {
    words.push(i18n._(msg`${plural(seconds, { one: '# second', other: '# seconds' })}`));
  }
  return words.join(' ');
}
