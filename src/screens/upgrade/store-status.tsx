import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';

export function WaitingForStore({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  return (
    <View>
      <View style={styles.waiting}>
        <ActivityIndicator aria-hidden color={theme.accent} />
        <StatusMessage tone="secondary" message={t`Contacting the store…`} />
      </View>
      <Button variant="plain" label={t`Cancel`} onPress={onCancel} />
    </View>
  );
}

interface StatusMessageProps {
  message: string;
  tone: 'secondary' | 'danger';
}

/** A screen reader speaks the message as it appears. */
export function StatusMessage({ message, tone }: StatusMessageProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text tone={tone} style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  waiting: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  message: { flexShrink: 1, fontSize: 15, textAlign: 'center' },
});
