import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { BLOCK_COLORS } from '@/core/block-colors';
import { type Block, DEFAULT_ROUTINE_OPTIONS } from '@/core/routine';
import type { TimerDefinition } from '@/core/saved-timer';
import { BLOCK_NAMES } from '@/words/block-names';

// Everything new comes filled in, so that it can be saved without typing a word.

const NEW_BLOCKS = {
  warmUp: { durationSec: 60, colorHex: BLOCK_COLORS.yellow },
  work: { durationSec: 30, colorHex: BLOCK_COLORS.red },
  rest: { durationSec: 15, colorHex: BLOCK_COLORS.green },
  recover: { durationSec: 60, colorHex: BLOCK_COLORS.purple },
  coolDown: { durationSec: 60, colorHex: BLOCK_COLORS.blue },
};

export function newBlock(kind: keyof typeof NEW_BLOCKS, i18n: I18n): Block {
  return { name: i18n._(BLOCK_NAMES[kind]), ...NEW_BLOCKS[kind] };
}

export function newTimer(i18n: I18n): TimerDefinition {
  return {
    name: '',
    routine: { ...DEFAULT_ROUTINE_OPTIONS, blocks: startingBlocks(i18n), rounds: 5 },
  };
}

/** Work and rest mostly take turns, so a new block is like the last but one, without its sound. */
export function nextBlock(blocks: Block[], i18n: I18n): Block {
  const model = blocks.at(-2) ?? newBlock(blocks.length === 0 ? 'work' : 'rest', i18n);
  return { name: model.name, durationSec: model.durationSec, colorHex: model.colorHex };
}

/** Whether these are still the blocks that a new timer comes with. */
export function areStartingBlocks(blocks: Block[], i18n: I18n): boolean {
  const keys = ['name', 'durationSec', 'colorHex', 'soundId'] as const;
  const starting = startingBlocks(i18n);
  return (
    blocks.length === starting.length &&
    blocks.every((block, index) => keys.every((key) => block[key] === starting[index]?.[key]))
  );
}

function startingBlocks(i18n: I18n): Block[] {
  return [newBlock('work', i18n), newBlock('rest', i18n)];
}

/** "Timer 1", or the first number after it that is free. */
export function newTimerName(takenNames: string[], i18n: I18n): string {
  const taken = new Set(takenNames);
  for (let number = 1; ; number += 1) {
    const name = i18n._(msg`Timer ${number}`);
    if (!taken.has(name)) return name;
  }
}
