import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { readAppLink } from '@/core/link-to-app';
import type { Block } from '@/core/routine';
import type { TimerDefinition } from '@/core/saved-timer';
import { BLOCK_NAMES } from '@/words/block-names';
import { timerName } from '@/words/timer-names';

/**
 * Reads the timer from the `link` parameter, or gives nothing for an invalid one. A link may leave
 * names empty that a saved timer needs, so those are filled in.
 */
export function receivedTimer(link: string, i18n: I18n): TimerDefinition | undefined {
  const run = readAppLink(link)?.run;
  if (!run) return undefined;

  function named(block: Block, fallback: MessageDescriptor): Block {
    return { ...block, name: block.name || i18n._(fallback) };
  }

  const { warmUp, blocks, setRest, coolDown } = run.routine;
  return {
    name: timerName(run, i18n),
    routine: {
      ...run.routine,
      warmUp: warmUp && named(warmUp, BLOCK_NAMES.warmUp),
      blocks: blocks.map((block, index) => named(block, numberedBlock(index + 1))),
      setRest: setRest && named(setRest, BLOCK_NAMES.rest),
      coolDown: coolDown && named(coolDown, BLOCK_NAMES.coolDown),
    },
  };
}

function numberedBlock(place: number): MessageDescriptor {
  return msg`Block ${place}`;
}
