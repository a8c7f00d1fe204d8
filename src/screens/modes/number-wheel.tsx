import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/text';
import { SPACE, TOUCH_TARGET } from '@/ui/theme';

const Wheel = withVirtualized(WheelPicker);
const MAX_TEXT_SCALE = 1.4;
/** On a shorter screen, five numbers would leave too little room for the rest of the page. */
const TALL_SCREEN_HEIGHT = 700;

export interface WheelItem {
  value: number;
  label: string;
}

interface Props {
  /** The name and the value that a screen reader says. */
  label: string;
  valueText: string;
  /** "min" or "sec", which stays still beside the turning numbers. */
  unit: string;
  items: WheelItem[];
  value: number;
  /** Called with each number that passes the middle, so `value` is always the one that shows. */
  onChange: (value: number) => void;
}

export function NumberWheel({ label, valueText, unit, items, value, onChange }: Props): ReactNode {
  const visibleItemCount = useWindowDimensions().height >= TALL_SCREEN_HEIGHT ? 5 : 3;
  // The wheel scrolls to any value that it is given, which would cut a flick short.
  const [restingValue, setRestingValue] = useState(value);
  const onTurn = useCallback(({ item }: { item: WheelItem }) => onChange(item.value), [onChange]);

  function adjust({ nativeEvent }: AccessibilityActionEvent): void {
    const next = nativeEvent.actionName === 'increment' ? value + 1 : value - 1;
    if (!items.some((item) => item.value === next)) return;
    setRestingValue(next);
    onChange(next);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjust}
      style={styles.column}
    >
      <View aria-hidden style={styles.wheel}>
        <Text variant="headline" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.unit}>
          {unit}
        </Text>
        <Wheel
          data={items}
          value={restingValue}
          onValueChanging={onTurn}
          onValueChanged={({ item }) => setRestingValue(item.value)}
          enableScrollByTapOnItem
          itemHeight={TOUCH_TARGET}
          visibleItemCount={visibleItemCount}
          renderItem={renderItem}
          renderOverlay={null}
        />
      </View>
    </View>
  );
}

function renderItem({ item }: { item: WheelItem }): ReactElement {
  return (
    <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.number}>
      {item.label}
    </Text>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: 150 },
  wheel: { justifyContent: 'center' },
  unit: { position: 'absolute', left: '50%', marginLeft: SPACE.s },
  number: {
    width: '50%',
    marginVertical: 'auto',
    fontSize: 24,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});
