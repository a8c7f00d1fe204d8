import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isIgnoringTaps, startTapGuard, useIsIgnoringTaps } from '@/state/tap-guard';
import { useApp } from '@/state/use-app';

interface TapGuard {
  /** Call this when a tap moves or reveals other controls. A change of screen calls it by itself. */
  start(): void;
  /** For a header's buttons, which the cover doesn't reach. */
  isOn(): boolean;
}

export function useTapGuard(): TapGuard {
  const app = useApp();
  return useMemo(
    () => ({ start: () => startTapGuard(app), isOn: () => isIgnoringTaps(app) }),
    [app],
  );
}

/** Takes the taps while the guard is on. Every screen has one, and so must every `Modal`. */
export function TapCover({ testID }: { testID: string }): ReactNode {
  if (!useIsIgnoringTaps()) return null;
  return <View testID={testID} collapsable={false} style={StyleSheet.absoluteFill} />;
}
