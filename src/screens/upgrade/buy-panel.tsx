import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPaymentExpected } from '@/core/purchase';
import type { Product } from '@/core/store-api';
import { useProStatus } from '@/hooks/use-pro-status';
import type { App } from '@/state/app';
import { type BuyOutcome, refreshPurchase, usePurchase } from '@/state/purchase';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { formatPrice } from './format-price';
import { StatusMessage, StoreUnavailable, WaitingForStore } from './store-status';
import { useStoreRequest } from './use-store-request';

/** The trial's days or the awaited payment, with Buy and Restore. */
export function BuyPanel(): ReactNode {
  const app = useApp();
  const { t } = useLingui();
  const proStatus = useProStatus();
  const isAwaitingPayment = isPaymentExpected(usePurchase(), app.services.clock.now());
  const { send: sendCheck, ...check } = useStoreRequest<Product>();
  const order = useStoreRequest<BuyOutcome>();

  const checkStore = useCallback(
    () => sendCheck((signal) => refreshAndFetchProduct(app, signal)),
    [sendCheck, app],
  );
  useEffect(checkStore, [checkStore]);

  function checkAgain(): void {
    // This clears the error of an earlier Buy.
    order.cancel();
    checkStore();
  }

  const buy = (): void => order.send(app.purchase.buy);
  const [languageTag] = app.services.language.preferredTags();
  const price = check.answer && formatPrice(check.answer.price, languageTag);
  const waiting = [check, order].find(({ status }) => status === 'waiting');

  return (
    <View style={styles.panel}>
      {isAwaitingPayment ? (
        <AwaitedPayment isBusy={waiting !== undefined} onOpenCheckout={buy} />
      ) : (
        <Text variant="caption" tone="secondary" style={styles.centred}>
          {proStatus}
        </Text>
      )}
      {(check.status === 'failed' || order.status === 'failed') && <StoreUnavailable />}
      {order.answer === 'tokenNotSaved' && (
        <StatusMessage
          tone="danger"
          message={t`This phone can’t save a purchase right now. Free some space, or restart the app.`}
        />
      )}
      {waiting ? (
        <WaitingForStore onCancel={waiting.cancel} />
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

interface AwaitedPaymentProps {
  isBusy: boolean;
  onOpenCheckout: () => void;
}

function AwaitedPayment({ isBusy, onOpenCheckout }: AwaitedPaymentProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <View style={styles.awaited}>
        <Text role="heading" variant="headline" style={styles.centred}>
          {t`Waiting for your payment`}
        </Text>
        <StatusMessage
          tone="secondary"
          message={t`Already paid? Pro unlocks here as soon as the seller confirms it.`}
        />
      </View>
      <Button
        variant="secondary"
        label={t`Not paid yet? Pay now`}
        disabled={isBusy}
        onPress={onOpenCheckout}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.s },
  awaited: { gap: SPACE.xs, marginBottom: SPACE.xs },
  centred: { textAlign: 'center' },
});
