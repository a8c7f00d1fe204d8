import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/use-font-scale';

import { PlainInput, type TextFieldProps } from './text-field';
import { TOUCH_TARGET, useTheme } from './theme';

const DIGIT_WIDTH = 10.5;
/** How much of the unused width lies to the left of the digits. */
const SHARE_OF_SPACE_BEFORE = { start: 0.15, center: 0.5, end: 0.9 };

interface Props extends TextFieldProps {
  value: string;
  align: keyof typeof SHARE_OF_SPACE_BEFORE;
}

/**
 * A tap selects the number, so the first digit typed replaces it. It is aligned by padding, because
 * on Android a field with `textAlign` keeps the list under it from scrolling.
 */
export function NumberInput({ align, ...input }: Props): ReactNode {
  const digitWidth = DIGIT_WIDTH * useFontScale();
  const width = Math.max(3.5 * digitWidth, TOUCH_TARGET);
  const space = Math.max(width - input.value.length * digitWidth, 0);
  const paddingLeft = space * SHARE_OF_SPACE_BEFORE[align];
  return (
    <PlainInput
      inputMode="numeric"
      // An iPhone's number pad has no key that closes it, so this adds one.
      enterKeyHint="done"
      selectTextOnFocus
      style={[styles.digits, { width, paddingLeft }]}
      {...input}
    />
  );
}

/** The rounded box behind a row's numbers. It is drawn smaller than their touch targets. */
export function NumberBox({
  hasError,
  children,
}: {
  hasError: boolean;
  children: ReactNode;
}): ReactNode {
  const { fill, danger } = useTheme();
  return (
    <View style={styles.box}>
      <View
        style={[
          styles.background,
          { backgroundColor: fill, borderColor: hasError ? danger : fill },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { position: 'relative', fontVariant: ['tabular-nums'] },
  box: { flexDirection: 'row', alignItems: 'center' },
  background: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: 9,
    borderWidth: 1.5,
  },
});
