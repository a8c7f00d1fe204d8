import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { trialDaysLeft } from '@/core/trial';
import { useTrial } from '@/state/trial';

export function useTrialStatus(): string {
  const { t } = useLingui();
  const days = trialDaysLeft(useTrial());
  if (days === 0) return t`Your free trial has ended`;
  return t`Free trial: ${plural(days, { one: '# day left', other: '# days left' })}`;
}
