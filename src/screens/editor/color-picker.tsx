import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BLOCK_COLORS } from '@/core/block-colors';
import { useSettings } from '@/state/settings';
import { Section } from '@/ui/section';
import { SPACE } from '@/ui/theme';

import { Swatch } from './swatch';

const COLORS = [
  { hex: BLOCK_COLORS.red, name: msg`Red` },
  { hex: BLOCK_COLORS.orange, name: msg`Orange` },
  { hex: BLOCK_COLORS.yellow, name: msg`Yellow` },
  { hex: BLOCK_COLORS.green, name: msg`Green` },
  { hex: BLOCK_COLORS.blue, name: msg`Blue` },
  { hex: BLOCK_COLORS.purple, name: msg`Purple` },
  { hex: BLOCK_COLORS.pink, name: msg`Pink` },
];

/** On a narrower screen, the colours stand in two rows. */
const MIN_WIDTH_FOR_ONE_ROW = 360;

interface Props {
  value: string | undefined;
  onChange: (colorHex: string) => void;
}

export function ColorPicker({ value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const { colorByPhase } = useSettings();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ONE_ROW;
  const hint = t`To see it on the digits, switch on “Colour by phase” in Settings.`;
  return (
    <Section title={t`Colour`} footer={colorByPhase ? undefined : hint}>
      <View role="radiogroup" aria-label={t`Colour`} style={styles.swatches}>
        {COLORS.map(({ hex, name }) => (
          <View key={hex} style={[styles.cell, { width: isNarrow ? '25%' : '14.28%' }]}>
            <Swatch
              role="radio"
              aria-label={t(name)}
              aria-checked={hex === value}
              color={hex}
              icon={hex === value ? Check : undefined}
              onPress={() => onChange(hex)}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.s },
  cell: { alignItems: 'center' },
});
