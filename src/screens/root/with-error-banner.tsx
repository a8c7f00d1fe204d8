import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/ui/error-banner';

interface Screen {
  options: { headerShown?: boolean };
  children: ReactElement;
}

/**
 * A stack's `screenLayout`. A native sheet covers everything that is drawn beside the stack, so
 * each screen gets its own banner, under its header. The timer has no header, and places its own.
 */
export function withErrorBanner({ options, children }: Screen): ReactElement {
  return (
    <>
      {options.headerShown !== false && <ErrorBanner />}
      <View style={styles.content}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
