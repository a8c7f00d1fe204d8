import { I18nProvider } from '@lingui/react';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'tinybase/ui-react';

import type { Routine } from '@/core/routine';
import { type TimerForm, useTimerForm } from '@/screens/editor/timer-form';
import { type BlockScroll, useBlockScroll } from '@/screens/editor/use-block-scroll';
import { type Blocks, useBlocks } from '@/screens/editor/use-blocks';
import { AppContext } from '@/state/use-app';
import { TapCover } from '@/ui/tap-guard';

import { intervals } from './drive-my-timers';
import { launch } from './launch';
import type { Phone } from '../stand-ins/phone';

export interface SectionProps {
  form: TimerForm;
  blocks: Blocks;
  scroll: BlockScroll;
}

type Sections = ComponentType<SectionProps>[];

interface RenderedSections {
  phone: Phone;
  /** Submits the form as Save does. There is no routine if it is refused. */
  save(): Promise<Routine | undefined>;
}

/** Renders only these sections on the editor's form, which is several times quicker than the app. */
export async function renderSections(
  sections: Sections,
  change: Partial<Routine> = {},
): Promise<RenderedSections> {
  const { app, phone } = await launch();
  const wrapper = ({ children }: { children: ReactNode }): ReactNode => (
    <AppContext value={app}>
      <StoreProvider store={app.store}>
        <I18nProvider i18n={app.i18n}>
          <GestureHandlerRootView>
            {children}
            <TapCover testID="screen-cover" />
          </GestureHandlerRootView>
        </I18nProvider>
      </StoreProvider>
    </AppContext>
  );
  const { result } = await renderHook(() => useTimerForm(intervals('Sprints', change)), {
    wrapper,
  });
  const form = result.current;
  await render(<Page form={form} sections={sections} />, { wrapper });

  async function save(): Promise<Routine | undefined> {
    let saved: Routine | undefined;
    await act(() => form.handleSubmit(({ routine }) => (saved = routine))());
    return saved;
  }
  return { phone, save };
}

function Page({ form, sections }: { form: TimerForm; sections: Sections }): ReactNode {
  const scroll = useBlockScroll();
  const { scrollRef, scrollPast } = scroll;
  const blocks = useBlocks(form, scrollPast);
  return (
    <KeyboardAwareScrollView ref={scrollRef}>
      {sections.map((Section, index) => (
        <Section key={index} form={form} blocks={blocks} scroll={scroll} />
      ))}
    </KeyboardAwareScrollView>
  );
}
