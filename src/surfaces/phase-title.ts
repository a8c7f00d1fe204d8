import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { type Phase, phaseLabel } from '@/core/routine';

/** "Work 2/8", or "Work 2/8 · Set 2/3" in a routine with several sets. Empty for a preset. */
export function phaseTitle(phase: Phase, i18n: I18n): string {
  const label = phaseLabel(phase);
  if (!phase.set) return label;
  const { current, total } = phase.set;
  return i18n._(msg`${label} · Set ${current}/${total}`);
}
