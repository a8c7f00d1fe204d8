import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Chip, Chips } from './chip';

/** Something to do with an item of a list. */
export interface Action {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: 'danger';
  needsPro?: boolean;
}

export function ActionChips({ actions }: { actions: Action[] }): ReactNode {
  return (
    <Chips>
      {actions.map((action) => (
        <Chip key={action.label} {...action} />
      ))}
    </Chips>
  );
}

/** The props that put the same actions into a screen reader's menu. */
export function screenReaderActions(
  actions: Action[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
