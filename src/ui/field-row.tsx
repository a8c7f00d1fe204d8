import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowError } from './row-error';
import { Text } from './text';
import { SPACE } from './theme';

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
