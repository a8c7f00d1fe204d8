import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { usePurchase } from '@/state/purchase';
import { useTrialDaysLeft } from '@/state/trial';

/** Tells someone without a paid Pro where they stand: the trial's days, and any refund. */
export function useProStatus(): string {
  const { t } = useLingui();
  const days = useTrialDaysLeft();
  const isRefunded = usePurchase().status === 'refunded';
  const refunded = t`Your purchase was refunded`;

  if (days === 0) return isRefunded ? refunded : t`Your free trial has ended`;
  const trial = t`Free trial: ${plural(days, { one: '# day left', other: '# days left' })}`;
  return isRefunded ? `${refunded}\n${trial}` : trial;
}
