import { useLingui } from '@lingui/react/macro';
import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { MAX_CUSTOM_MINUTES } from '@/core/modes';
import { Text } from '@/ui/text';
import { SPACE, TOUCH_TARGET, useTheme } from '@/ui/theme';
import { durationInWords } from '@/words/durations';

const Wheel = withVirtualized(WheelPicker);
const ITEMS = Array.from({ length: MAX_CUSTOM_MINUTES }, (_, index) => ({ value: index + 1 }));

interface Props {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function MinutesWheel({ minutes, onChange }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const theme = useTheme();

  function adjust({ nativeEvent }: AccessibilityActionEvent): void {
    const next = nativeEvent.actionName === 'increment' ? minutes + 1 : minutes - 1;
    if (next >= 1 && next <= MAX_CUSTOM_MINUTES) onChange(next);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t`Duration`}
      aria-valuetext={durationInWords(minutes * 60, i18n)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjust}
      style={styles.wheel}
    >
      <View aria-hidden>
        <Wheel
          data={ITEMS}
          value={minutes}
          onValueChanged={({ item }) => onChange(item.value)}
          enableScrollByTapOnItem
          itemHeight={TOUCH_TARGET}
          renderItem={renderItem}
          overlayItemStyle={{ backgroundColor: theme.text, opacity: 0.08 }}
        />
      </View>
    </View>
  );
}

function renderItem({ item }: { item: { value: number } }): ReactElement {
  return (
    <Text maxFontSizeMultiplier={1.5} style={styles.number}>
      {item.value}
    </Text>
  );
}

const styles = StyleSheet.create({
  wheel: { padding: SPACE.m },
  number: { fontSize: 24, margin: 'auto', fontVariant: ['tabular-nums'] },
});
