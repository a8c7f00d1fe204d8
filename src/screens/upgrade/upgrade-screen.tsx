import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { uncovered } from '@/core/settings';
import { useApp } from '@/state/use-app';
import { usePageStyle } from '@/ui/page';
import { SPACE, useTheme } from '@/ui/theme';
import { useIsSideways } from '@/ui/use-is-sideways';

import { BuyPanel } from './buy-panel';
import { ProFeatures } from './pro-features';
import { Unlocked } from './unlocked';
import { readWish, type Wish } from './upgrade-link';
import { WishPreview } from './wish-preview';

export function UpgradeScreen(): ReactNode {
  const { purchased } = useStore(useApp().state.$purchase);
  const wish = readWish(useLocalSearchParams());
  useGrantOnUnlock(wish);
  return purchased ? <Unlocked /> : <Offer wish={wish} />;
}

/** Someone who bought Pro for a choice should not have to make it again. */
function useGrantOnUnlock({ choice }: Wish): void {
  const { state, changeSettings } = useApp();
  useEffect(
    () =>
      state.$purchase.listen(({ purchased }, before) => {
        if (choice && purchased && !before?.purchased) changeSettings(uncovered(choice));
      }),
    [state, changeSettings, choice],
  );
}

/** Buy stays in view: under the features, or beside them when the phone lies on its side. */
function Offer({ wish }: { wish: Wish }): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  const barColors = { backgroundColor: theme.card, borderColor: theme.separator };
  const insets = useSafeAreaInsets();
  const isSideways = useIsSideways();
  const pageStyle = usePageStyle();

  return (
    <View style={[styles.fill, isSideways && styles.sideways]}>
      <Stack.Screen options={{ title: t`Pro` }} />
      <ScrollView
        style={styles.fill}
        contentContainerStyle={[pageStyle, isSideways && { paddingRight: SPACE.l }]}
      >
        <WishPreview wish={wish} />
        <ProFeatures />
      </ScrollView>
      <ScrollView
        alwaysBounceVertical={false}
        style={isSideways ? styles.beside : [styles.under, barColors]}
        contentContainerStyle={[
          pageStyle,
          { paddingTop: SPACE.m, paddingBottom: insets.bottom },
          isSideways && styles.besideContent,
        ]}
      >
        <BuyPanel />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
  under: { flexGrow: 0, maxHeight: '50%', borderTopWidth: StyleSheet.hairlineWidth },
  beside: { flexGrow: 0, width: '42%' },
  besideContent: { flexGrow: 1, justifyContent: 'center', paddingLeft: SPACE.s },
});
