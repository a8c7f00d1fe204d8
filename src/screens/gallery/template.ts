import type { I18n, MessageDescriptor } from '@lingui/core';

import { BLOCK_COLORS, type BlockColor } from '@/core/block-colors';
import { type Block, DEFAULT_ROUTINE_OPTIONS } from '@/core/routine';
import type { TimerDraft } from '@/core/saved-timer';
import { BLOCK_NAMES } from '@/words/block-names';

export type TemplateBlock = [
  name: keyof typeof BLOCK_NAMES,
  durationSec: number,
  color: BlockColor,
];

/** A gallery timer, in no language yet. */
export interface Template {
  id: string;
  name: MessageDescriptor;
  description: MessageDescriptor;
  warmUp?: TemplateBlock;
  blocks: TemplateBlock[];
  rounds: number;
  coolDown?: TemplateBlock;
  skipsLastBlock?: boolean;
  /** Off where the protocol is exact. */
  hasGaps: boolean;
}

export function timerFromTemplate(template: Template, i18n: I18n): TimerDraft {
  const { id, name, warmUp, blocks, rounds, coolDown, skipsLastBlock = false, hasGaps } = template;

  function toBlock([blockName, durationSec, color]: TemplateBlock): Block {
    return { name: i18n._(BLOCK_NAMES[blockName]), durationSec, colorHex: BLOCK_COLORS[color] };
  }

  return {
    name: i18n._(name),
    routine: {
      ...DEFAULT_ROUTINE_OPTIONS,
      warmUp: warmUp && toBlock(warmUp),
      blocks: blocks.map(toBlock),
      rounds,
      coolDown: coolDown && toBlock(coolDown),
      skipsLastBlock,
      hasGaps,
    },
    fromTemplateId: id,
  };
}
