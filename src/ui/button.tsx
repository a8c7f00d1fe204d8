import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { ProBadge } from './pro-badge';
import { Text } from './text';
import { PRESSED_OPACITY, RADIUS, SPACE, useTheme } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  icon?: LucideIcon;
  disabled?: boolean;
  needsPro?: boolean;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'primary', icon: Icon, disabled, needsPro } = props;
  const theme = useTheme();
  const backgrounds = { primary: theme.accent, secondary: theme.fill, plain: 'transparent' };
  const tone = variant === 'primary' ? 'onAccent' : 'accent';
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: backgrounds[variant] },
        (pressed || disabled) && { opacity: PRESSED_OPACITY },
      ]}
    >
      {Icon && <Icon size={20} color={theme[tone]} />}
      <Text variant="headline" tone={tone} style={styles.label}>
        {label}
      </Text>
      {needsPro && <ProBadge />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
