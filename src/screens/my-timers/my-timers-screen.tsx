import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';
import { router, Stack } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { SavedTimer } from '@/core/saved-timer';
import { useApp } from '@/state/use-app';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { usePageStyle } from '@/ui/page';
import { ProBadge } from '@/ui/pro-badge';
import { SPACE } from '@/ui/theme';

import { NoTimers } from './no-timers';
import { TimerRow } from './timer-row';
import { useEditorGate } from '../editor/use-editor-gate';

export function MyTimersScreen(): ReactNode {
  const { t } = useLingui();
  const { $all } = useApp().timers;
  const timers = useStore($all);
  const { needsPro, gated } = useEditorGate();
  const list = useRef<FlatList<SavedTimer>>(null);

  // A new timer or a copy goes to the top, which may be out of view.
  useEffect(
    () =>
      $all.listen((all, before = []) => {
        if (all.length > before.length) list.current?.scrollToOffset({ offset: 0 });
      }),
    [$all],
  );

  return (
    <>
      <Stack.Screen options={{ title: t`My timers` }} />
      <FlatList
        ref={list}
        data={timers}
        renderItem={renderRow}
        ListEmptyComponent={NoTimers}
        windowSize={3}
        contentContainerStyle={[usePageStyle(), styles.list]}
      />
      <BottomBar>
        <View>
          <Button
            variant={needsPro ? 'secondary' : 'primary'}
            icon={Plus}
            label={t`New timer`}
            onPress={gated(() => router.navigate('/editor'))}
          />
          <View style={styles.badge}>{needsPro && <ProBadge />}</View>
        </View>
      </BottomBar>
    </>
  );
}

function renderRow({ item }: { item: SavedTimer }): ReactElement {
  return <TimerRow timer={item} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.s },
  badge: { position: 'absolute', top: -SPACE.s, right: SPACE.m, pointerEvents: 'none' },
});
