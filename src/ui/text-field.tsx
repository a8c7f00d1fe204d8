import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/hooks/use-font-scale';

import { FieldError } from './field-error';
import { Text } from './text';
import { SPACE, TOUCH_TARGET, useTheme } from './theme';

export interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  error?: string;
}

/** A box to type in, with its label above and its error below. */
export function TextField({ style, ...input }: TextFieldProps): ReactNode {
  const theme = useTheme();
  const borderColor = input.error ? theme.danger : 'transparent';
  return (
    <View>
      {/* A screen reader gets the label from the input itself. */}
      <Text aria-hidden variant="caption" tone="secondary" style={styles.label}>
        {input.label}
      </Text>
      <PlainInput
        {...input}
        style={[styles.box, { backgroundColor: theme.fill, borderColor }, style]}
      />
      {input.error ? <FieldError message={input.error} /> : null}
    </View>
  );
}

/** An input with no box, for a row that shows the label and the error in its own way. */
export function PlainInput({ label, error, style, ...input }: TextFieldProps): ReactNode {
  const theme = useTheme();
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.secondary}
      cursorColor={theme.accent}
      // In landscape, Android would otherwise replace the screen with a bare text editor.
      disableFullscreenUI
      style={[styles.input, { color: theme.text }, style]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACE.xs, fontWeight: '600' },
  input: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, paddingVertical: SPACE.xs, fontSize: 17 },
  box: { paddingHorizontal: SPACE.m, borderWidth: 1.5, borderRadius: 10 },
});
