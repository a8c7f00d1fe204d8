import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProStatus } from '@/hooks/use-pro-status';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { StatusMessage } from './store-status';

interface Props {
  isAwaitingPayment: boolean;
  error: string | undefined;
}

/** The text above the sheet's buttons. */
export function PurchaseStatus({ isAwaitingPayment, error }: Props): ReactNode {
  const { t } = useLingui();
  const proStatus = useProStatus();

  return (
    <View style={styles.status}>
      {isAwaitingPayment ? (
        <Text role="heading" variant="headline" style={styles.centred}>
          {t`Waiting for your payment`}
        </Text>
      ) : (
        <Text variant="caption" tone="secondary" style={styles.centred}>
          {proStatus}
        </Text>
      )}
      {error && <StatusMessage tone="danger" message={error} />}
      {isAwaitingPayment && !error && (
        <StatusMessage
          tone="secondary"
          message={t`Already paid? Pro unlocks here as soon as the seller confirms it.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACE.xs, marginBottom: 2 },
  centred: { textAlign: 'center' },
});
