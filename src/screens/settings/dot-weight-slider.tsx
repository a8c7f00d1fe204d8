import { useLingui } from '@lingui/react/macro';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOT_WEIGHTS } from '@/core/appearance';
import { Text } from '@/ui/text';
import { SPACE, TOUCH_TARGET, useTheme } from '@/ui/theme';

import { useSettingControls } from './use-setting-controls';

export function DotWeightSlider(): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  const { settings, choose } = useSettingControls();
  const isRound = settings.dotShape === 'round';

  // The slider reports every movement of the finger, also within one step.
  function slide(value: number): void {
    const dotWeight = DOT_WEIGHTS.find((weight) => weight === Math.round(value));
    if (dotWeight && dotWeight !== settings.dotWeight) choose({ dotWeight });
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.line}>
        <Text style={styles.title}>{t`Dot weight`}</Text>
        <Text tone="secondary">{settings.dotWeight}</Text>
      </View>
      <View style={styles.line}>
        <Dot size={6} isRound={isRound} />
        <Slider
          accessibilityLabel={t`Dot weight`}
          accessibilityValue={{ text: String(settings.dotWeight) }}
          minimumValue={Math.min(...DOT_WEIGHTS)}
          maximumValue={Math.max(...DOT_WEIGHTS)}
          step={1}
          tapToSeek
          value={settings.dotWeight}
          onValueChange={slide}
          minimumTrackTintColor={theme.accent}
          maximumTrackTintColor={theme.separator}
          thumbTintColor={theme.accent}
          style={styles.slider}
        />
        <Dot size={14} isRound={isRound} />
      </View>
    </View>
  );
}

function Dot({ size, isRound }: { size: number; isRound: boolean }): ReactNode {
  const backgroundColor = useTheme().secondary;
  const borderRadius = isRound ? size / 2 : 1;
  return <View style={{ width: size, height: size, borderRadius, backgroundColor }} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  title: { flex: 1 },
  slider: { flex: 1, height: TOUCH_TARGET },
});
