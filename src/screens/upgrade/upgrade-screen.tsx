import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { readUpgradeReason, type UpgradeReason } from '@/core/upgrade-link';
import { useIsPaid, usePurchase } from '@/state/purchase';
import { applyBoughtChoice } from '@/state/settings';
import { useApp } from '@/state/use-app';
import { PageWithActions } from '@/ui/page-with-actions';

import { BuyPanel } from './buy-panel';
import { ProFeatures } from './pro-features';
import { Unlocked } from './unlocked';
import { UpgradePreview } from './upgrade-preview';

export function UpgradeScreen(): ReactNode {
  const { t } = useLingui();
  const purchase = usePurchase();
  const reason = readUpgradeReason(useLocalSearchParams());
  useApplyChoiceOnUnlock(reason);

  if (purchase.status === 'paid') return <Unlocked token={purchase.token} />;
  return (
    <PageWithActions title={t`Pro`} actions={<BuyPanel />}>
      <UpgradePreview reason={reason} />
      <ProFeatures />
    </PageWithActions>
  );
}

/** Someone who bought Pro for a choice should not have to make it again. */
function useApplyChoiceOnUnlock({ choice }: UpgradeReason): void {
  const app = useApp();
  const isPaid = useIsPaid();
  const [wasPaidAtOpening] = useState(isPaid);
  const applyChoice = useEffectEvent(() => choice && applyBoughtChoice(app, choice));
  useEffect(() => {
    if (isPaid && !wasPaidAtOpening) applyChoice();
  }, [isPaid, wasPaidAtOpening]);
}
