import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { uncovered } from '@/core/settings';
import { readWish, type Wish } from '@/core/upgrade-link';
import { usePurchase } from '@/state/purchase';
import { changeSettings } from '@/state/settings';
import { useApp } from '@/state/use-app';
import { PageWithActions } from '@/ui/page-with-actions';

import { BuyPanel } from './buy-panel';
import { ProFeatures } from './pro-features';
import { Unlocked } from './unlocked';
import { WishPreview } from './wish-preview';

export function UpgradeScreen(): ReactNode {
  const { t } = useLingui();
  const { purchased } = usePurchase();
  const wish = readWish(useLocalSearchParams());
  useGrantOnUnlock(wish);

  if (purchased) return <Unlocked />;
  return (
    <PageWithActions title={t`Pro`} actions={<BuyPanel />}>
      <WishPreview wish={wish} />
      <ProFeatures />
    </PageWithActions>
  );
}

/** Someone who bought Pro for a choice should not have to make it again. */
function useGrantOnUnlock({ choice }: Wish): void {
  const app = useApp();
  const { purchased } = usePurchase();
  const [wasPurchased] = useState(purchased);
  const applyChoice = useEffectEvent(() => choice && changeSettings(app, uncovered(choice)));
  useEffect(() => {
    if (purchased && !wasPurchased) applyChoice();
  }, [purchased, wasPurchased]);
}
