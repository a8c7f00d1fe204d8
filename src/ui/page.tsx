import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from './theme';

const MAX_CONTENT_WIDTH = 620;

/** A scrolling screen under a native header. */
export function Page({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={usePageStyle()}>
      <Stack.Screen options={{ title }} />
      {children}
    </ScrollView>
  );
}

/** A page's column: clear of the notch and the home bar, and centred on a wide screen. */
export function usePageStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + insets.left + insets.right,
    alignSelf: 'center',
    gap: SPACE.xl,
    paddingTop: SPACE.l,
    paddingLeft: SPACE.l + insets.left,
    paddingRight: SPACE.l + insets.right,
    paddingBottom: SPACE.xl + insets.bottom,
  };
}
