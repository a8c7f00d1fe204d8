import type { I18n, MessageDescriptor } from '@lingui/core';

import { BLOCK_COLORS, type BlockColor } from '@/core/block-colors';
import {
  type Block,
  DEFAULT_ROUTINE_OPTIONS,
  type Routine,
  type RoutineBlocks,
} from '@/core/routine';
import type { TimerDefinition } from '@/core/saved-timer';
import type { BlockSoundId } from '@/core/sounds';
import { BLOCK_NAMES } from '@/words/block-names';

export type TemplateBlock = [
  name: keyof typeof BLOCK_NAMES,
  durationSec: number,
  color: BlockColor,
  soundAtEnd?: BlockSoundId,
];

type RoutineOptions = Omit<Routine, keyof RoutineBlocks>;

/** A gallery timer before it is translated. The options that it leaves out take their defaults. */
export interface Template extends Partial<RoutineOptions> {
  id: string;
  name: MessageDescriptor;
  description: MessageDescriptor;
  warmUp?: TemplateBlock;
  blocks: TemplateBlock[];
  setRest?: TemplateBlock;
  coolDown?: TemplateBlock;
  /** Off where the protocol is exact. */
  hasGaps: boolean;
}

export function timerFromTemplate(template: Template, i18n: I18n): TimerDefinition {
  const { id, name, description, warmUp, blocks, setRest, coolDown, ...options } = template;

  function toBlock([blockName, durationSec, color, soundId]: TemplateBlock): Block {
    const colorHex = BLOCK_COLORS[color];
    return { name: i18n._(BLOCK_NAMES[blockName]), durationSec, colorHex, soundId };
  }

  return {
    name: i18n._(name),
    routine: {
      ...DEFAULT_ROUTINE_OPTIONS,
      ...options,
      warmUp: warmUp && toBlock(warmUp),
      blocks: blocks.map(toBlock),
      setRest: setRest && toBlock(setRest),
      coolDown: coolDown && toBlock(coolDown),
    },
    fromTemplateId: id,
  };
}
