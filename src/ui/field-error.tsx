import type { ReactNode } from 'react';

import { Text } from './text';

/** What is wrong with the field above it, if anything. */
export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
