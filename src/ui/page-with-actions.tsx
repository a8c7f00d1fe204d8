import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSideways } from '@/hooks/use-is-sideways';

import { usePageStyle } from './page';
import { SPACE, useTheme } from './theme';

interface Props {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

/** A page whose actions stay in view: under it, or beside it when the phone lies on its side. */
export function PageWithActions({ title, actions, children }: Props): ReactNode {
  const theme = useTheme();
  const barColors = { backgroundColor: theme.card, borderColor: theme.separator };
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.m);
  const isSideways = useIsSideways();
  const pageStyle = usePageStyle();

  return (
    <View style={[styles.fill, isSideways && styles.sideways]}>
      <Stack.Screen options={{ title }} />
      <ScrollView
        style={styles.fill}
        contentContainerStyle={[pageStyle, isSideways && { paddingRight: SPACE.l }]}
      >
        {children}
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        style={isSideways ? styles.beside : [styles.under, barColors]}
        contentContainerStyle={[
          pageStyle,
          styles.actions,
          { paddingBottom },
          isSideways && styles.besideContent,
        ]}
      >
        {actions}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
  actions: { gap: SPACE.s, paddingTop: SPACE.m },
  under: { flexGrow: 0, maxHeight: '50%', borderTopWidth: StyleSheet.hairlineWidth },
  beside: { flexGrow: 0, width: '42%' },
  besideContent: { flexGrow: 1, justifyContent: 'center', paddingLeft: SPACE.s },
});
