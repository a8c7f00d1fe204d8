import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { Routine } from '@/core/routine';
import { formatTime } from '@/core/time';

const MAX_LISTED_BLOCKS = 2;

/** "Work 00:20 · Rest 00:10 · 8 rounds", or "7 blocks" where the list would be long. */
export function routineOutline({ blocks, rounds, sets }: Routine, i18n: I18n): string {
  const count = blocks.length;
  const parts =
    count > MAX_LISTED_BLOCKS
      ? [i18n._(msg`${plural(count, { one: '# block', other: '# blocks' })}`)]
      : blocks.map(({ name, durationSec }) => `${name} ${formatTime(durationSec)}`);
  if (rounds > 1) parts.push(i18n._(msg`${plural(rounds, { one: '# round', other: '# rounds' })}`));
  if (sets > 1) parts.push(i18n._(msg`${plural(sets, { one: '# set', other: '# sets' })}`));
  // A no-break space keeps each count on the same line as its word.
  return parts.map((part) => part.replace(/^(\d+) /, '$1\u00A0')).join(' · ');
}
