import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { Routine } from '@/core/routine';
import { LIMITS } from '@/core/routine-schema';
import { formatTime } from '@/core/time';

const MAX_LISTED_BLOCKS = 2;

/** "Work 00:20 · Rest 00:10 · 8 rounds", or "7 blocks" where the list would be long. */
export function routineOutline({ blocks, rounds }: Routine, i18n: I18n): string {
  const count = blocks.length;
  const parts =
    count > MAX_LISTED_BLOCKS
      ? [i18n._(msg`${plural(count, { one: '# block', other: '# blocks' })}`)]
      : blocks.map(({ name, durationSec }) => `${name} ${formatTime(durationSec)}`);
  if (rounds > 1) parts.push(i18n._(msg`${plural(rounds, { one: '# round', other: '# rounds' })}`));
  return parts.join(' · ');
}

/** "Tabata copy". A long name is cut to make room for the word. */
export function copyName(original: string, i18n: I18n): string {
  const asCopy = (name: string): string => i18n._(msg`${name} copy`);
  const excess = [...asCopy(original)].length - LIMITS.timerNameLength;
  return asCopy(excess > 0 ? [...original].slice(0, -excess).join('').trimEnd() : original);
}
