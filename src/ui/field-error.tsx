import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';
import { SPACE } from './theme';

/** What is wrong with the field beside it. A screen reader says it as it appears. */
export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" tone="danger" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: SPACE.xs },
});
