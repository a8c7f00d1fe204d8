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

import { Announcement } from './announcement';
import { describeReading, describeWarning } from './describe-reading';
import type { Rect } from './timer-layout';
import { useRunControls } from './use-run-controls';

/** To a screen reader the face is one control, with every button as a named action. */
export function LiveFace({ rect }: { rect: Rect }): ReactNode {
  const { t } = useLingui();
  const appearance = useSettings();
  const hundredths = useHundredths();
  const controls = useRunControls();

  const actions = Object.entries({
    ...controls,
    modes: { label: t`Modes`, perform: () => router.navigate('/modes') },
    settings: { label: t`Settings`, perform: () => router.navigate('/settings') },
  }).map(([name, control]) => ({ name, ...control }));

  return (
    <TickingFace
      face={{ appearance, hundredths, width: rect.width, height: rect.height }}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.perform()
      }
      onAccessibilityTap={controls.activate.perform}
      testID="timer"
      style={{ position: 'absolute', ...rect }}
    />
  );
}

interface TickingFaceProps extends ViewProps {
  face: Omit<FaceProps, 'reading'>;
}

/** Only this part renders each second. Its parent works out whatever doesn't depend on the time. */
function TickingFace({ face, ...control }: TickingFaceProps): ReactNode {
  const { i18n } = useLingui();
  const reading = useReading();
  return (
    <View accessible role="button" aria-label={describeReading(reading, i18n)} {...control}>
      <Face reading={reading} {...face} />
      {reading.warning && <Announcement message={describeWarning(reading, i18n)} />}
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
