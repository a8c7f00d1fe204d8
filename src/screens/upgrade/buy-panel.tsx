import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPaymentExpected } from '@/core/purchase';
import type { Product } from '@/core/purchase-api';
import type { App } from '@/state/app';
import { type BuyOutcome, refreshPurchase, usePurchase } from '@/state/purchase';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { useTapGuard } from '@/ui/tap-guard';
import { SPACE } from '@/ui/theme';

import { formatPrice } from './format-price';
import { PurchaseStatus } from './purchase-status';
import { WaitingForStore } from './store-status';
import { useStoreRequest } from './use-store-request';

/** The trial's days or the awaited payment, with Buy and Restore. */
export function BuyPanel(): ReactNode {
  const app = useApp();
  const { clock, language } = app.services;
  const { t } = useLingui();
  const tapGuard = useTapGuard();
  const isAwaitingPayment = isPaymentExpected(usePurchase(), clock.now());
  const { send: sendCheck, ...check } = useStoreRequest<Product>();
  const order = useStoreRequest<BuyOutcome>();

  const checkStore = useCallback(
    () => sendCheck((signal) => refreshAndFetchProduct(app, signal)),
    [sendCheck, app],
  );
  // An ordinary effect would let the first frame show Try again.
  useLayoutEffect(checkStore, [checkStore]);

  // Each of these puts another button under the finger, so each starts the tap guard.
  function buy(): void {
    tapGuard.start();
    order.send(app.purchase.buy);
  }

  function cancel(): void {
    tapGuard.start();
    if (check.status === 'waiting') check.reset();
    else order.reset();
  }

  function checkAgain(): void {
    tapGuard.start();
    order.reset();
    checkStore();
  }

  function describeError(): string | undefined {
    const hasFailed = check.status === 'failed' || order.status === 'failed';
    if (hasFailed) return t`Store unavailable, try later`;
    if (order.answer !== 'cannotSave') return undefined;
    return t`This phone can’t save a purchase right now. Free some space, or restart the app.`;
  }

  const price = check.answer && formatPrice(check.answer.price, language.preferredTags()[0]);
  const isWaiting = check.status === 'waiting' || order.status === 'waiting';

  return (
    <View style={styles.panel}>
      <PurchaseStatus isAwaitingPayment={isAwaitingPayment} error={describeError()} />
      {isAwaitingPayment && (
        <Button
          variant="secondary"
          label={t`Not paid yet? Pay now`}
          disabled={isWaiting}
          onPress={buy}
        />
      )}
      {isWaiting ? (
        <WaitingForStore onCancel={cancel} />
      ) : (
        <View>
          {price && !isAwaitingPayment ? (
            <Button label={t`Buy Pro for ${price}`} onPress={buy} />
          ) : (
            <Button
              label={isAwaitingPayment ? t`Check again` : t`Try again`}
              onPress={checkAgain}
            />
          )}
          <Button
            variant="plain"
            label={t`Restore purchase`}
            onPress={() => router.navigate('/restore')}
          />
        </View>
      )}
    </View>
  );
}

/** The purchase is checked first, so that someone who has paid is never shown the price. */
async function refreshAndFetchProduct(app: App, signal: AbortSignal): Promise<Product> {
  await refreshPurchase(app, signal);
  return app.services.entitlements.fetchProduct(signal);
}

const styles = StyleSheet.create({
  // The panel sits at the bottom and grows upwards, so its last two buttons never move.
  panel: { marginTop: 'auto', gap: SPACE.s },
});
