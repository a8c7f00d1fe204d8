import { useLingui } from '@lingui/react/macro';
import { useStore } from '@nanostores/react';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { elapsedMs } from '@/core/run';
import { useApp } from '@/state/use-app';
import { Face } from '@/ui/face/face';

import { describeReading } from './describe-reading';
import type { Frame } from './timer-layout';
import { useRunControls } from './use-run-controls';

/** The only part of the screen that renders each second. To a screen reader it is one control. */
export function LiveFace({ frame }: { frame: Frame }): ReactNode {
  const { state } = useApp();
  const { t, i18n } = useLingui();
  const reading = useStore(state.$reading);
  const settings = useStore(state.$settings);
  const hundredths = useHundredths();
  const { main, others } = useRunControls();

  const actions = [
    main,
    ...others,
    { name: 'modes', label: t`Modes`, perform: () => router.navigate('/modes') },
    { name: 'settings', label: t`Settings`, perform: () => router.navigate('/settings') },
  ];

  return (
    <View
      accessible
      role="button"
      aria-label={describeReading(reading, i18n)}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.perform()
      }
      onAccessibilityTap={main.perform}
      testID="timer"
      style={{ position: 'absolute', ...frame }}
    >
      <Face
        appearance={settings}
        reading={reading}
        width={frame.width}
        height={frame.height}
        hundredths={hundredths}
      />
    </View>
  );
}

/** The stopwatch's hundredths only run while someone can see them. */
function useHundredths(): { elapsedMs: () => number; isRunning: boolean } | undefined {
  const { state, services } = useApp();
  const run = useStore(state.$run);
  const isInFront = useStore(state.$isInFront);
  const isVisible = useIsFocused() && isInFront;

  return useMemo(() => {
    if (run.mode !== 'stopwatch') return undefined;
    return {
      elapsedMs: () => elapsedMs(run, services.clock.now()),
      isRunning: isVisible && run.progress.status === 'running',
    };
  }, [run, isVisible, services]);
}
