import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';

import { ProBadge } from './pro-badge';
import { Text } from './text';
import { PRESSED_OPACITY, TOUCH_TARGET, useTheme } from './theme';

interface Props extends Pick<PressableProps, 'aria-label' | 'disabled'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  needsPro?: boolean;
}

/** A small button, as wide as its words. */
export function Chip({ label, icon: Icon, needsPro, ...rest }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: theme.fill },
        (pressed || rest.disabled) && { opacity: PRESSED_OPACITY },
      ]}
      {...rest}
    >
      {Icon && <Icon size={17} color={theme.accent} />}
      <Text tone="accent" style={styles.label}>
        {label}
      </Text>
      {needsPro && <ProBadge />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: TOUCH_TARGET / 2,
  },
  label: { flexShrink: 1, fontSize: 15, fontWeight: '600' },
});
