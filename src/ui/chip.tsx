import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { ProBadge } from './pro-badge';
import { Text } from './text';
import { PRESSED_OPACITY, SPACE, TOUCH_TARGET, useTheme } from './theme';

interface Props extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: 'text' | 'accent' | 'danger';
  needsPro?: boolean;
}

/** A small button, as wide as its words. */
export function Chip({ label, icon: Icon, tone = 'accent', needsPro, ...rest }: Props): ReactNode {
  const theme = useTheme();
  const isChecked = rest['aria-checked'];
  const textTone = isChecked ? 'onAccent' : tone;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: isChecked ? theme.accent : theme.fill },
        (pressed || rest.disabled) && { opacity: PRESSED_OPACITY },
      ]}
      {...rest}
    >
      {Icon && <Icon size={17} color={theme[textTone]} />}
      <Text tone={textTone} style={styles.label}>
        {label}
      </Text>
      {needsPro && <ProBadge />}
    </Pressable>
  );
}

/** Chips side by side, on as many lines as they need. */
export function Chips({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.chips}>{children}</View>;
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
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
