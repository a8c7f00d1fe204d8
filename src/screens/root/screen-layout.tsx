import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/ui/error-banner';
import { TapCover } from '@/ui/tap-guard';

interface Screen {
  options: { headerShown?: boolean };
  children: ReactElement;
}

/**
 * A native sheet hides everything that is drawn beside the stack, so each screen gets its own error
 * banner and tap cover. The timer has no header, and places its banner itself.
 */
export function screenLayout({ options, children }: Screen): ReactElement {
  return (
    <>
      {options.headerShown !== false && <ErrorBanner />}
      <View style={styles.content}>{children}</View>
      <TapCover testID="screen-cover" />
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
