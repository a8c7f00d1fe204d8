import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { uncovered } from '@/core/settings';
import { useApp } from '@/state/use-app';
import { PageWithActions } from '@/ui/page-with-actions';

import { BuyPanel } from './buy-panel';
import { ProFeatures } from './pro-features';
import { Unlocked } from './unlocked';
import { readWish, type Wish } from './upgrade-link';
import { WishPreview } from './wish-preview';

export function UpgradeScreen(): ReactNode {
  const { t } = useLingui();
  const { purchased } = useStore(useApp().state.$purchase);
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
  const { state, changeSettings } = useApp();
  useEffect(
    () =>
      state.$purchase.listen(({ purchased }, before) => {
        if (choice && purchased && !before?.purchased) changeSettings(uncovered(choice));
      }),
    [state, changeSettings, choice],
  );
}
