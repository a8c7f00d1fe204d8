import { type ReactNode, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { UnfinishedTimer } from '@/core/saved-timer';
import { usePageStyle } from '@/ui/page';
import { SPACE } from '@/ui/theme';

import { BlockList } from './block-list';
import { PhaseOptions } from './phase-options';
import { RoundsSection, SetsSection, WarmUpAndCoolDown } from './routine-sections';
import { SaveButton } from './save-button';
import { useTimerForm } from './timer-form';
import { TimerNameField } from './timer-name-field';
import { Toolbar } from './toolbar';
import { useBlockScroll } from './use-block-scroll';
import { useBlocks } from './use-blocks';

/** The header, a field and the keyboard need this height. With less, the keyboard covers the toolbar. */
const MIN_ROOM_FOR_TYPING = 460;

/** An iPad's sheet ends above the screen's edge, so a raised toolbar would float over the fields. */
const IS_IPAD = Platform.OS === 'ios' && Platform.isPad;

interface Props {
  id: string;
  timer: UnfinishedTimer;
  /** The timer gets this name if its name field is left empty. */
  defaultName: string;
  /** The timer comes from a draft, so it has unsaved changes from the start. */
  isResumed: boolean;
}

export function Editor({ id, timer, defaultName, isResumed }: Props): ReactNode {
  const form = useTimerForm(timer);
  const scroll = useBlockScroll();
  const { scrollRef, scrollPast } = scroll;
  const blocks = useBlocks(form, scrollPast);
  const homeBarHeight = useSafeAreaInsets().bottom;
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const room = useWindowDimensions().height - toolbarHeight;
  const raisesToolbar = !IS_IPAD && room >= MIN_ROOM_FOR_TYPING;

  return (
    <>
      <SaveButton form={form} id={id} defaultName={defaultName} isResumed={isResumed} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={SPACE.xl + (raisesToolbar ? toolbarHeight : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={usePageStyle()}
      >
        <TimerNameField form={form} defaultName={defaultName} />
        <BlockList form={form} blocks={blocks} scroll={scroll} />
        <RoundsSection form={form} />
        <SetsSection form={form} />
        <WarmUpAndCoolDown form={form} />
        <PhaseOptions form={form} />
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        enabled={raisesToolbar}
        offset={{ opened: homeBarHeight }}
        onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}
      >
        <Toolbar form={form} blocks={blocks} />
      </KeyboardStickyView>
    </>
  );
}
