import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextBox, type TextFieldProps } from '@/ui/text-field';
import { SPACE } from '@/ui/theme';
import { useFontScale } from '@/ui/use-font-scale';

const THREE_DIGITS_WIDTH = 36;

/** A tap selects the number, so the first digit typed replaces it. */
export function NumberBox(props: TextFieldProps): ReactNode {
  const width = THREE_DIGITS_WIDTH * useFontScale() + SPACE.l;
  return (
    <TextBox inputMode="numeric" selectTextOnFocus style={[styles.box, { width }]} {...props} />
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 0,
    textAlign: 'center',
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
});
