// The package's root also loads React Native's deprecated SafeAreaView, which warns.
import { useMotify } from 'moti/author';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { Easing } from 'react-native-reanimated';

import { MOTIONS } from '@/faces/motions';
import type { Box, Motion, Sprite } from '@/faces/scene';

import { boxStyle } from './box-style';
import { Drawing } from './drawing';

const { wipe, scan, stamp, blink } = MOTIONS;

const BY_COLUMNS = Easing.steps(wipe.steps);
const BY_LINES = Easing.steps(scan.steps);
const OVERSHOOT = Easing.out(Easing.back(2));

type EntranceMotion = Exclude<Motion, 'flip'>;
type Animation = Parameters<typeof useMotify<ViewStyle>>[0];

interface Props {
  sprite: Sprite;
  motion: EntranceMotion;
}

/** Brings a sprite in, once. */
export function Entrance({ sprite: { id, shapes, box }, motion }: Props): ReactElement {
  const { style } = useMotify(animationOf(motion, box));
  return (
    <Animated.View style={[boxStyle(box), styles.window, style]}>
      <Drawing shapes={shapes} box={box} style={boxStyle({ ...box, x: 0, y: 0 })} testID={id} />
    </Animated.View>
  );
}

function animationOf(motion: EntranceMotion, { width, height }: Box): Animation {
  switch (motion) {
    case 'wipe':
      return {
        from: { width: 0 },
        animate: { width },
        transition: { type: 'timing', duration: wipe.durationMs, easing: BY_COLUMNS },
      };
    case 'scan':
      return {
        from: { height: 0 },
        animate: { height },
        transition: { type: 'timing', duration: scan.durationMs, easing: BY_LINES },
      };
    case 'stamp':
      return {
        from: { scale: stamp.fromScale },
        animate: { scale: 1 },
        transition: { type: 'timing', duration: stamp.durationMs, easing: OVERSHOOT },
      };
    case 'blink':
      return {
        from: { opacity: 0 },
        animate: { opacity: blink.opacities },
        transition: { type: 'timing', duration: blink.stepMs },
      };
  }
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
});
