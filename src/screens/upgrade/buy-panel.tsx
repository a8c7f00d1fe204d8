import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAwaitingPayment } from '@/core/purchase';
import type { Product } from '@/core/store-api';
import { useTrialStatus } from '@/hooks/use-trial-status';
import { usePurchase } from '@/state/purchase';
import type { BuyOutcome } from '@/state/purchase';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { formatPrice } from './format-price';
import { Notice, StoreUnavailable, WaitingForStore } from './store-status';
import { useStoreRequest } from './use-store-request';

/** The trial's days, the price, Buy and Restore. */
export function BuyPanel(): ReactNode {
  const { services, purchase } = useApp();
  const { t } = useLingui();
  const trialStatus = useTrialStatus();
  const isAwaited = isAwaitingPayment(usePurchase(), services.clock.now());
  const { send: askForProduct, ...product } = useStoreRequest<Product>();
  const order = useStoreRequest<BuyOutcome>();

  const fetchProduct = useCallback(
    () => askForProduct(services.entitlements.fetchProduct),
    [askForProduct, services],
  );
  useEffect(fetchProduct, [fetchProduct]);

  const [languageTag] = services.language.preferredTags();
  const price = product.answer && formatPrice(product.answer.price, languageTag);
  const waiting = [product, order].find(({ status }) => status === 'waiting');

  return (
    <View style={styles.panel}>
      <Text variant="caption" tone="secondary" style={styles.trial}>
        {trialStatus}
      </Text>
      {isAwaited && (
        <Notice
          tone="secondary"
          message={t`Already paid? Pro unlocks here as soon as the seller confirms it.`}
        />
      )}
      {(product.status === 'failed' || order.status === 'failed') && <StoreUnavailable />}
      {order.answer === 'tokenNotSaved' && (
        <Notice
          tone="danger"
          message={t`This phone can’t save a purchase right now. Free some space, or restart the app.`}
        />
      )}
      {waiting ? (
        <WaitingForStore onCancel={waiting.cancel} />
      ) : (
        <View>
          {price ? (
            <Button label={t`Buy Pro for ${price}`} onPress={() => order.send(purchase.buy)} />
          ) : (
            <Button label={t`Try again`} onPress={fetchProduct} />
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

const styles = StyleSheet.create({
  panel: { gap: SPACE.s },
  trial: { textAlign: 'center' },
});
