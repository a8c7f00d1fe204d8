import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatTime } from '@/core/time';
import { useFontScale } from '@/hooks/use-font-scale';
import { durationInWords } from '@/words/durations';

import { Text } from './text';
import { PRESSED_OPACITY, TOUCH_TARGET, useTheme } from './theme';

const TEXT_ON_WARNING = '#111114';
const COLUMNS = 5;

interface Props {
  seconds: number;
  /** Only a ticked tile has one. */
  checkedColor: string | undefined;
  fitsPhase: boolean;
  onPress: () => void;
}

/** One of the usual times for a warning, as a checkbox in a grid. */
export function WarningTile({ seconds, checkedColor, fitsPhase, onPress }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const theme = useTheme();
  const columns = Math.floor(COLUMNS / Math.max(useFontScale(), 1));
  const isChecked = checkedColor !== undefined;
  const duration = durationInWords(seconds, i18n);

  return (
    <Pressable
      role="checkbox"
      aria-label={t`Warn ${duration} before the end`}
      aria-checked={isChecked}
      disabled={!fitsPhase && !isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        { width: `${Math.floor(100 / columns)}%` },
        pressed && { opacity: PRESSED_OPACITY },
        !fitsPhase && styles.unused,
      ]}
    >
      <View style={[styles.tile, { backgroundColor: checkedColor ?? theme.fill }]}>
        <Text style={[styles.time, isChecked && styles.checkedTime]}>{formatTime(seconds)}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 3 },
  unused: { opacity: 0.35 },
  tile: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  time: { fontSize: 15, fontVariant: ['tabular-nums'] },
  checkedTime: { color: TEXT_ON_WARNING, fontWeight: '700' },
});
