import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './text';
import { SPACE, useTheme } from './theme';

/** A row with content of its own uses this too, so that it lines up with the others. */
export const ROW_STYLE: ViewStyle = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.m,
  paddingHorizontal: SPACE.l,
  paddingVertical: 10,
};

interface ContentProps {
  title: string;
  /** Under the title and not beside it, so that large text has the row's whole width. */
  detail?: string;
  /** What is chosen. It stands at the row's end, or under the title if both don't fit. */
  value?: string;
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
export function RowContent(props: ContentProps): ReactNode {
  const { title, detail, value, icon: Icon, tone, children } = props;
  const theme = useTheme();
  return (
    <View style={ROW_STYLE}>
      {Icon && <Icon size={22} color={tone === 'danger' ? theme.danger : theme.accent} />}
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text tone={tone} style={styles.title}>
            {title}
          </Text>
          {value !== undefined && <Text tone="secondary">{value}</Text>}
        </View>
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
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  title: { flexGrow: 1, flexShrink: 1 },
});
