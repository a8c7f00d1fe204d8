import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BLOCK_COLORS } from '@/core/block-colors';
import { LIMITS } from '@/core/limits';
import { formatTime } from '@/core/time';
import { durationInWords } from '@/words/durations';

import { Section } from './section';
import { Text } from './text';
import { PRESSED_OPACITY, SPACE, TOUCH_TARGET, useTheme } from './theme';
import { useFontScale } from './use-font-scale';

const USUAL_TIMES_SEC = [5, 10, 30, 60, 120, 180, 300, 600, 900, 1800];
const WARNING_COLORS = [BLOCK_COLORS.orange, BLOCK_COLORS.red];
const TEXT_ON_WARNING = '#111114';
const COLUMNS = 5;

interface Props {
  /** Each warning is a time left, in seconds. */
  value: number[];
  onChange: (warningsSec: number[]) => void;
  /** The length of the longest phase. Only shorter times can be chosen. */
  phaseSec: number;
}

/** A section in which up to two times are ticked. A third replaces the one that was ticked first. */
export function WarningsPicker({ value, onChange, phaseSec }: Props): ReactNode {
  const { t } = useLingui();
  // A timer from a link may have other times. They keep their place after they are unticked.
  const [times] = useState(() =>
    [...new Set([...USUAL_TIMES_SEC, ...value])].sort((a, b) => a - b),
  );
  const inRunningOrder = [...value].sort((a, b) => b - a);

  function toggle(seconds: number): void {
    if (value.includes(seconds)) onChange(value.filter((other) => other !== seconds));
    else onChange([...value, seconds].slice(-LIMITS.warnings));
  }

  return (
    <Section
      title={t`Warnings`}
      footer={t`Choose up to two. With that much time left, the digits turn amber, and then red.`}
    >
      <View style={styles.grid}>
        {times.map((seconds) => (
          <TimeTile
            key={seconds}
            seconds={seconds}
            checkedColor={WARNING_COLORS[inRunningOrder.indexOf(seconds)]}
            fitsPhase={seconds < phaseSec}
            onPress={() => toggle(seconds)}
          />
        ))}
      </View>
    </Section>
  );
}

interface TimeTileProps {
  seconds: number;
  /** Only a ticked tile has one. */
  checkedColor: string | undefined;
  fitsPhase: boolean;
  onPress: () => void;
}

function TimeTile({ seconds, checkedColor, fitsPhase, onPress }: TimeTileProps): ReactNode {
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.s },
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
