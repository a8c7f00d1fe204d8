import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './field-error';
import { SPACE } from './theme';

/** What is wrong with the row above it. */
export function RowError({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.error}>
      <FieldError message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
