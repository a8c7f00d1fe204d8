import type { ComponentType, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET, useTheme } from './theme';

export type ButtonIcon = ComponentType<{ size: number; color: string }>;

interface Props {
  /** Spoken by a screen reader, and shown large on a long press when the system's text is large. */
  label: string;
  icon: ButtonIcon;
  onPress: () => void;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ label, icon: Icon, onPress, color, style }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, style, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <Icon size={22} color={color ?? theme.accent} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
