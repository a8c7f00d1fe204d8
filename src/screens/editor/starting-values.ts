import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { BLOCK_COLORS } from '@/core/block-colors';
import { type Block, DEFAULT_ROUTINE_OPTIONS } from '@/core/routine';
import type { TimerDraft } from '@/core/saved-timer';
import { BLOCK_NAMES } from '@/words/block-names';

// Everything new comes filled in, so that it can be saved without typing a word.

export function newTimer(takenNames: string[], i18n: I18n): TimerDraft {
  return {
    name: unusedName(takenNames, i18n),
    routine: { ...DEFAULT_ROUTINE_OPTIONS, blocks: [work(i18n), rest(i18n)], rounds: 5 },
  };
}

/** Work and rest mostly take turns, so a new block is like the last but one. */
export function nextBlock(blocks: Block[], i18n: I18n): Block {
  return blocks.at(-2) ?? (blocks.length === 0 ? work(i18n) : rest(i18n));
}

export function newWarmUp(i18n: I18n): Block {
  const name = i18n._(BLOCK_NAMES.warmUp);
  return { name, durationSec: 60, colorHex: BLOCK_COLORS.yellow };
}

export function newCoolDown(i18n: I18n): Block {
  const name = i18n._(BLOCK_NAMES.coolDown);
  return { name, durationSec: 60, colorHex: BLOCK_COLORS.blue };
}

function work(i18n: I18n): Block {
  const name = i18n._(BLOCK_NAMES.work);
  return { name, durationSec: 30, colorHex: BLOCK_COLORS.red };
}

function rest(i18n: I18n): Block {
  const name = i18n._(BLOCK_NAMES.rest);
  return { name, durationSec: 15, colorHex: BLOCK_COLORS.green };
}

function unusedName(takenNames: string[], i18n: I18n): string {
  const taken = new Set(takenNames);
  for (let number = 1; ; number += 1) {
    const name = i18n._(msg`Timer ${number}`);
    if (!taken.has(name)) return name;
  }
}
