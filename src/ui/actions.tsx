import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { ProBadge } from './pro-badge';
import { Text } from './text';
import { SPACE, useTheme } from './theme';

/** Something to do with an item of a list. */
export interface Action {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: 'accent' | 'danger';
  needsPro?: boolean;
  /** A disabled action keeps its place, so that the others never move. */
  disabled?: boolean;
}

/** The actions side by side, on as many lines as their words need. */
export function ActionBar({ actions }: { actions: Action[] }): ReactNode {
  return (
    <View style={styles.bar}>
      {actions.map((action) => (
        <ActionButton key={action.label} {...action} />
      ))}
    </View>
  );
}

function ActionButton(action: Action): ReactNode {
  const { label, icon: Icon, onPress, tone = 'accent', needsPro, disabled } = action;
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: theme.fill },
        disabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={theme[tone]} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
      {needsPro && <ProBadge />}
    </Pressable>
  );
}

/** The props that put the same actions into a screen reader's menu. */
export function screenReaderActions(
  actions: Action[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const enabled = actions.filter(({ disabled }) => !disabled);
  return {
    accessibilityActions: enabled.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      enabled.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACE.m,
  },
  disabled: { opacity: 0.35 },
});
