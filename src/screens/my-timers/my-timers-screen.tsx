import { useLingui } from '@lingui/react/macro';
import { router, Stack } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useEditorGate } from '@/hooks/use-editor-gate';
import { useLoadTimers } from '@/hooks/use-load-timers';
import { useTimer, useTimerIds } from '@/state/saved-timers';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { usePageStyle } from '@/ui/page';
import { SPACE } from '@/ui/theme';

import { Drafts } from './drafts';
import { NoTimers } from './no-timers';
import { TimerRow } from './timer-row';
import { TimersNotLoaded } from './timers-not-loaded';

export function MyTimersScreen(): ReactNode {
  const { t } = useLingui();
  const status = useLoadTimers();
  const timerIds = useTimerIds();
  const [newestId] = timerIds;
  const { needsPro, gated } = useEditorGate();
  const list = useRef<FlatList<string>>(null);
  const animated = !useReducedMotion();

  function scrollToMiddle(index: number): void {
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
  }

  // A new timer or a copy goes to the top, which may be out of view.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated }), [newestId, animated]);

  return (
    <>
      <Stack.Screen options={{ title: t`My timers` }} />
      <FlatList
        ref={list}
        data={timerIds}
        keyExtractor={String}
        renderItem={({ item, index }) => (
          <SavedTimerRow id={item} scrollIntoView={() => scrollToMiddle(index)} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {status === 'failed' && <TimersNotLoaded />}
            <Drafts />
          </View>
        }
        ListEmptyComponent={status === 'loaded' ? NoTimers : null}
        windowSize={3}
        contentContainerStyle={[usePageStyle(), styles.list]}
      />
      <BottomBar>
        <Button
          variant={needsPro ? 'secondary' : 'primary'}
          icon={Plus}
          label={t`New timer`}
          needsPro={needsPro}
          onPress={gated(() => router.navigate('/editor'))}
        />
      </BottomBar>
    </>
  );
}

function SavedTimerRow({
  id,
  scrollIntoView,
}: {
  id: string;
  scrollIntoView: () => void;
}): ReactNode {
  const timer = useTimer(id);
  return timer && <TimerRow timer={timer} scrollIntoView={scrollIntoView} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.s },
  header: { gap: SPACE.s },
});
