import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BLACK } from '@/faces/hex-color';
import { MOTIONS } from '@/faces/motions';
import type { Box, Shape } from '@/faces/scene';

import { boxStyle } from './box-style';
import { Drawing } from './drawing';

const FALL = { duration: MOTIONS.flip.durationMs, easing: Easing.in(Easing.quad) };
const DEEPEST_SHADE = 0.6;

type Side = 'top' | 'bottom';

interface Props {
  box: Box;
  /** The old card, whose top half falls away. */
  front: Shape[];
  /** The new card, whose bottom half is on the flap's other side. */
  back: Shape[];
  onLand: () => void;
}

/** Swings half a turn towards the viewer about the box's middle, gathering speed. */
export function FallingFlap({ box, front, back, onLand }: Props): ReactElement {
  const degrees = useSharedValue(0);

  useEffect(() => {
    degrees.set(
      withTiming(180, FALL, (hasLanded) => {
        if (hasLanded) scheduleOnRN(onLand);
      }),
    );
  }, [degrees, onLand]);

  return (
    <View collapsable={false} style={boxStyle(box)} testID="falling-flap">
      <Half side="bottom" box={box} shapes={front} />
      <FlapSide side="top" box={box} shapes={front} degrees={degrees} />
      <FlapSide side="bottom" box={box} shapes={back} degrees={degrees} />
    </View>
  );
}

interface HalfProps {
  side: Side;
  box: Box;
  shapes: Shape[];
}

function FlapSide({
  degrees,
  ...half
}: HalfProps & { degrees: SharedValue<number> }): ReactElement {
  const flatAt = half.side === 'top' ? 0 : 180;
  const perspective = half.box.height * MOTIONS.flip.viewingDistance;
  const turn = useAnimatedStyle(() => {
    const tilt = flatAt - degrees.get();
    return {
      opacity: Math.abs(tilt) < 90 ? 1 : 0,
      transform: [{ perspective }, { rotateX: `${tilt}deg` }],
    };
  });
  const shade = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(flatAt - degrees.get()) / 90) * DEEPEST_SHADE,
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, turn]}>
      <Half {...half} />
      <Animated.View style={[StyleSheet.absoluteFill, shade]}>
        <Half {...half} shapes={half.shapes.map((shape) => ({ ...shape, color: BLACK }))} />
      </Animated.View>
    </Animated.View>
  );
}

function Half({ side, box, shapes }: HalfProps): ReactElement {
  const height = box.height / 2;
  const top = side === 'top' ? 0 : height;
  return (
    <Drawing
      shapes={shapes}
      box={{ ...box, y: box.y + top, height }}
      style={boxStyle({ x: 0, y: top, width: box.width, height })}
    />
  );
}
