import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { elapsedMs } from '@/core/run';
import { useIsInFront } from '@/state/app-state';
import { useRun } from '@/state/run';
import { useSettings } from '@/state/settings';
import { useReading } from '@/state/ticker';
import { useApp } from '@/state/use-app';
import { Face, type FaceProps } from '@/ui/face/face';

import { describeReading } from './describe-reading';
import type { Frame } from './timer-layout';
import { useRunControls } from './use-run-controls';

/** To a screen reader the face is one control, with every button as a named action. */
export function LiveFace({ frame }: { frame: Frame }): ReactNode {
  const { t } = useLingui();
  const appearance = useSettings();
  const hundredths = useHundredths();
  const { main, ...others } = useRunControls();

  const actions = [
    main,
    ...Object.values(others),
    { name: 'modes', label: t`Modes`, perform: () => router.navigate('/modes') },
    { name: 'settings', label: t`Settings`, perform: () => router.navigate('/settings') },
  ];

  return (
    <TickingFace
      face={{ appearance, hundredths, width: frame.width, height: frame.height }}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.perform()
      }
      onAccessibilityTap={main.perform}
      testID="timer"
      style={{ position: 'absolute', ...frame }}
    />
  );
}

interface TickingFaceProps extends ViewProps {
  face: Omit<FaceProps, 'reading'>;
}

/** The only part of the screen that renders each second. */
function TickingFace({ face, ...control }: TickingFaceProps): ReactNode {
  const { i18n } = useLingui();
  const reading = useReading();
  return (
    <View accessible role="button" aria-label={describeReading(reading, i18n)} {...control}>
      <Face reading={reading} {...face} />
    </View>
  );
}

/** The stopwatch's hundredths only run while someone can see them. */
function useHundredths(): FaceProps['hundredths'] {
  const { services } = useApp();
  const run = useRun();
  const isInFront = useIsInFront();
  const isVisible = useIsFocused() && isInFront;

  return useMemo(() => {
    if (run.mode !== 'stopwatch') return undefined;
    return {
      elapsedMs: () => elapsedMs(run, services.clock.now()),
      isRunning: isVisible && run.progress.status === 'running',
    };
  }, [run, isVisible, services]);
}
