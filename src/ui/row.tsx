import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACE, useTheme } from './theme';

interface ContentProps {
  title: string;
  /** Under the title and not beside it, so that large text has the row's whole width. */
  detail?: string;
  icon?: LucideIcon;
  tone?: 'text' | 'accent' | 'danger';
  /** At the row's end. */
  children?: ReactNode;
}

interface RowProps extends ContentProps {
  onPress: () => void;
  isSelected?: boolean;
  /** Shows a chevron. */
  opensScreen?: boolean;
}

export function Row(props: RowProps): ReactNode {
  const { onPress, isSelected, opensScreen, children, ...content } = props;
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => pressed && { backgroundColor: theme.fill }}
    >
      <RowContent {...content}>
        {children}
        {isSelected && <Check size={20} color={theme.accent} />}
        {opensScreen && <ChevronRight size={18} color={theme.secondary} />}
      </RowContent>
    </Pressable>
  );
}

/** A row's layout, for a row that is not itself a button. */
export function RowContent({ title, detail, icon: Icon, tone, children }: ContentProps): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      {Icon && <Icon size={22} color={tone === 'danger' ? theme.danger : theme.accent} />}
      <View style={styles.words}>
        <Text tone={tone}>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
});
