import { Trans } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';

/** Marks a choice that needs Pro, for someone who doesn't have it. */
export function ProBadge(): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: theme.accent }]}>
      <Text tone="onAccent" maxFontSizeMultiplier={1.2} style={styles.label}>
        <Trans>Pro</Trans>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
  label: { fontSize: 11, fontWeight: '700', textTransform: 'uppercase' },
});
