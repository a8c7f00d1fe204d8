import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, useWindowDimensions } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type TimerDraft, timerDraftSchema } from '@/core/saved-timer';
import { usePageStyle } from '@/ui/page';
import { SPACE } from '@/ui/theme';

import { BlockList } from './block-list';
import { RoutineOptions } from './routine-options';
import { SaveBar } from './save-bar';
import { TimerNameField } from './timer-name-field';

/** For the header, a field and the keyboard. With less, the bar stays behind the keyboard. */
const MIN_ROOM_FOR_TYPING = 460;

/** An iPad's sheet ends above the screen's edge, so a raised bar would float over the fields. */
const IS_IPAD = Platform.OS === 'ios' && Platform.isPad;

export function Editor({ id, draft }: { id: string; draft: TimerDraft }): ReactNode {
  const form = useForm<TimerDraft>({
    defaultValues: draft,
    resolver: zodResolver(timerDraftSchema),
  });
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const homeBarHeight = useSafeAreaInsets().bottom;
  const [barHeight, setBarHeight] = useState(0);
  const room = useWindowDimensions().height - barHeight;
  const raisesBar = !IS_IPAD && room >= MIN_ROOM_FOR_TYPING;

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={SPACE.xl + (raisesBar ? barHeight : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={usePageStyle()}
      >
        <TimerNameField form={form} />
        <BlockList form={form} scrollRef={scrollRef} />
        <RoutineOptions form={form} />
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        enabled={raisesBar}
        offset={{ opened: homeBarHeight }}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <SaveBar form={form} id={id} />
      </KeyboardStickyView>
    </>
  );
}
