import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageStyle } from './page';
import { SPACE, useTheme } from './theme';

/** Holds a screen's main action under its scrolling part, where a thumb reaches it. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const paddingBottom = SPACE.m + useSafeAreaInsets().bottom;
  return (
    <View style={[styles.bar, { backgroundColor: theme.card, borderColor: theme.separator }]}>
      <View style={[usePageStyle(), styles.column, { paddingBottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  column: { gap: SPACE.s, paddingTop: SPACE.m },
});
