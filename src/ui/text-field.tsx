import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from './field-error';
import { MAX_FONT_SCALE, Text } from './text';
import { SPACE, TOUCH_TARGET, useTheme } from './theme';

export interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  error?: string;
}

/** A box to type in, with its label above and its error below. */
export function TextField(props: TextFieldProps): ReactNode {
  return (
    <View>
      <FieldLabel>{props.label}</FieldLabel>
      <TextBox {...props} />
      {props.error ? <FieldError message={props.error} /> : null}
    </View>
  );
}

/** For the eye only: a screen reader gets the label from the field itself. */
export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <Text aria-hidden variant="caption" tone="secondary" style={styles.label}>
      {children}
    </Text>
  );
}

/** The box alone, for a row that shows the label and the error in its own way. */
export function TextBox({ label, error, style, ...input }: TextFieldProps): ReactNode {
  const theme = useTheme();
  const borderColor = error ? theme.danger : 'transparent';
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.secondary}
      cursorColor={theme.accent}
      // In landscape, Android would otherwise replace the screen with a bare text editor.
      disableFullscreenUI
      style={[styles.box, { backgroundColor: theme.fill, color: theme.text, borderColor }, style]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACE.xs, fontWeight: '600' },
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: 10,
    fontSize: 17,
  },
});
