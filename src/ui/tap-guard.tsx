import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { sessionValue } from '@/state/store';
import { useApp } from '@/state/use-app';

import { DOUBLE_TAP_MS } from './double-tap';

// When a tap puts another control under the finger, the whole app ignores taps for a moment, so
// that a double tap can't hit two different things.

const runningGuards = sessionValue('runningTapGuards', 0);

interface Guard {
  /** Call this when a tap moves or reveals other controls. A change of screen calls it by itself. */
  start(): void;
  /** For a header's buttons, which the cover doesn't reach. */
  isOn(): boolean;
}

export function useTapGuard(): Guard {
  const app = useApp();
  return useMemo(() => {
    const add = (count: number): void => runningGuards.set(app, runningGuards.get(app) + count);
    return {
      start() {
        add(1);
        app.services.clock.wakeAfter(DOUBLE_TAP_MS, () => add(-1));
      },
      isOn: () => runningGuards.get(app) > 0,
    };
  }, [app]);
}

/** A gesture must ask this, because on Android it passes through a view that has no background. */
export function useIsIgnoringTaps(): boolean {
  return runningGuards.use() > 0;
}

/** Takes the taps on a screen while the guard is on. Every screen of the stack has one. */
export function TapCover({ testID }: { testID: string }): ReactNode {
  if (!useIsIgnoringTaps()) return null;
  return <View testID={testID} collapsable={false} style={StyleSheet.absoluteFill} />;
}

interface Props {
  /** For content that opens under the finger. */
  startsOn?: boolean;
  children: ReactNode;
}

/** For the content of a `Modal`, which lies above its screen's cover. */
export function TapGuard({ startsOn = false, children }: Props): ReactNode {
  const guard = useTapGuard();

  useEffect(() => {
    if (startsOn) guard.start();
  }, [startsOn, guard]);

  return (
    <>
      {children}
      <TapCover testID="tap-guard" />
    </>
  );
}
