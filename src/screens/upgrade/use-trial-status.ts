import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';

import { trialDaysLeft } from '@/core/trial';
import { useApp } from '@/state/use-app';

export function useTrialStatus(): string {
  const { t } = useLingui();
  const days = trialDaysLeft(useStore(useApp().state.$trial));
  if (days === 0) return t`Your free trial has ended`;
  return t`Free trial: ${plural(days, { one: '# day left', other: '# days left' })}`;
}
