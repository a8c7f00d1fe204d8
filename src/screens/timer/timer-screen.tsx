import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { faceColors } from '@/faces/colors';
import { useOfferUnlockCode } from '@/hooks/use-offer-unlock-code';
import { useSettings } from '@/state/settings';
import { FaceBackdrop } from '@/ui/face/face-backdrop';
import { SPACE, useIsSystemDark } from '@/ui/theme';

import { Caption } from './caption';
import { FaceGestures } from './face-gestures';
import { LiveFace } from './live-face';
import { MenuButtons } from './menu-buttons';
import { RunButtons } from './run-buttons';
import { timerLayout } from './timer-layout';

export function TimerScreen(): ReactNode {
  const settings = useSettings();
  const layout = timerLayout(useWindowDimensions(), useSafeAreaInsets());
  const { controls } = faceColors(settings, { isSystemDark: useIsSystemDark() });
  useOfferUnlockCode();

  return (
    <FaceBackdrop appearance={settings} style={styles.screen}>
      <StatusBar hidden={useIsFocused()} />
      <FaceGestures>
        <LiveFace frame={layout.face} />
        <View style={[styles.caption, layout.caption]}>
          <Caption color={controls} />
        </View>
      </FaceGestures>
      <View style={[styles.bar, layout.menuBar]}>
        <MenuButtons color={controls} />
      </View>
      <View style={[styles.bar, styles.runBar, layout.runBar]}>
        <RunButtons color={controls} />
      </View>
    </FaceBackdrop>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  caption: { position: 'absolute', justifyContent: 'center' },
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  runBar: { justifyContent: 'center', gap: SPACE.s },
});
