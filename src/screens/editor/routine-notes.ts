import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { allBlocks, type Routine, withoutUnusedRest } from '@/core/routine';

/** Says which block "No rest at the end" leaves out. */
export function leftOutNote(routine: Routine, i18n: I18n): string | undefined {
  const { blocks, rounds, sets, skipsLastBlock } = routine;
  if (!skipsLastBlock || blocks.length < 2) return undefined;
  const name = blocks.at(-1)?.name ?? '';
  if (rounds === 1) {
    return i18n._(msg`The last block, “${name}”, never runs, because there is only one round.`);
  }
  if (sets > 1) return i18n._(msg`The last round of each set leaves out “${name}”.`);
  return i18n._(msg`The last round leaves out “${name}”.`);
}

/** A warning applies only to a phase that is longer than it. A half-typed length counts as zero. */
export function longestPhaseSec(routine: Routine): number {
  const blocks = allBlocks(withoutUnusedRest(routine));
  return Math.max(0, ...blocks.map((block) => block.durationSec || 0));
}
