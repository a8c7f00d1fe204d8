import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Block } from '@/core/routine';
import { formatTime } from '@/core/time';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';
import { durationInWords } from '@/words/durations';

const DOT_SIZE = 12;

/** A block's colour, name and length. */
export function BlockLine({ block }: { block: Block }): ReactNode {
  const { i18n } = useLingui();
  const theme = useTheme();
  const { name, durationSec, colorHex = theme.secondary } = block;
  const spoken = `${name}, ${durationInWords(durationSec, i18n)}`;
  return (
    <View accessible aria-label={spoken} style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colorHex }]} />
      <Text style={styles.name}>{name}</Text>
      <Text tone="secondary" style={styles.length}>
        {formatTime(durationSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  name: { flex: 1 },
  length: { fontVariant: ['tabular-nums'] },
});
