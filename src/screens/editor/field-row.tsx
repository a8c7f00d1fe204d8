import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { RowError } from './row-error';

interface Props {
  /** A screen reader gets this from the field itself. */
  title: string;
  error?: string;
  children: ReactNode;
}

/** A row with a field at its end, or under its title where the two don't fit side by side. */
export function FieldRow({ title, error, children }: Props): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <Text aria-hidden style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      {error && <RowError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
