import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { markGestureUsed } from '@/state/gesture-hints';
import { useIsRinging } from '@/state/ringer';
import { useSettings } from '@/state/settings';
import { useIsIgnoringTaps } from '@/state/tap-guard';
import { useApp } from '@/state/use-app';

import type { Rect } from './timer-layout';
import { useToggleRun } from './use-toggle-run';

const MAX_TAP_TRAVEL = 12;
const MIN_SWIPE_TRAVEL = 80;
/** A swipe that starts this close to the home bar is meant for the system. */
const HOME_SWIPE_ZONE = 32;

interface Props {
  rect: Rect;
  children: ReactNode;
}

/**
 * Tap to start or pause, hold for the modes, swipe up for Settings. The area stops short of the
 * buttons, because on Android a gesture passes through any view that has no background.
 */
export function FaceGestures({ rect, children }: Props): ReactNode {
  const app = useApp();
  const isRinging = useIsRinging();
  // On Android, a gesture passes through the tap guard's cover too.
  const isIgnoringTaps = useIsIgnoringTaps();
  const toggle = useToggleRun();
  const { showButton } = useSettings();
  const homeSwipeTop = useWindowDimensions().height - useSafeAreaInsets().bottom - HOME_SWIPE_ZONE;

  const tap = useTapGesture({
    testID: 'tap',
    runOnJS: true,
    enabled: !isIgnoringTaps && (!showButton || isRinging),
    maxDistance: MAX_TAP_TRAVEL,
    onActivate: toggle,
  });

  const hold = useLongPressGesture({
    testID: 'hold',
    runOnJS: true,
    onActivate: () => {
      markGestureUsed(app, 'hold');
      router.navigate('/modes');
    },
  });

  const swipe = usePanGesture({
    testID: 'swipe',
    runOnJS: true,
    minDistance: MAX_TAP_TRAVEL,
    onDeactivate: ({ translationX, translationY, absoluteY, canceled }) => {
      const isUpwards = -translationY >= Math.max(MIN_SWIPE_TRAVEL, 2 * Math.abs(translationX));
      const startY = absoluteY - translationY;
      if (canceled || !isUpwards || startY >= homeSwipeTop) return;
      markGestureUsed(app, 'swipe');
      router.navigate('/settings');
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(swipe, hold, tap)}>
      <View collapsable={false} style={[styles.area, rect]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute' },
});
