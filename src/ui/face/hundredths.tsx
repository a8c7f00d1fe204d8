import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { type HundredthsPlace, isSameSprite, type Sprite } from '@/faces/scene';

import { boxStyle } from './box-style';
import { Drawing } from './drawing';

// Longer than a tick, so that the count goes on when a tick comes late.
const COUNT_AHEAD_MS = 3000;
// The digits are information and not decoration, so they count with reduced motion too.
const COUNTING = {
  duration: COUNT_AHEAD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export interface HundredthsSource {
  elapsedMs: () => number;
  isRunning: boolean;
}

interface Props extends HundredthsSource {
  places: HundredthsPlace[];
}

/** The stopwatch's two small digits. They count on the UI thread, without rendering. */
export function Hundredths({ places, elapsedMs, isRunning }: Props): ReactElement[] {
  const shownMs = useSharedValue(elapsedMs);

  // This runs after every render, so each tick sets the count right by the stopwatch's own clock.
  useEffect(() => {
    const fromMs = elapsedMs();
    shownMs.set(fromMs);
    if (isRunning) shownMs.set(withTiming(fromMs + COUNT_AHEAD_MS, COUNTING));
  });

  return places.map((place) => <Reel key={place.unitMs} {...place} shownMs={shownMs} />);
}

interface ReelProps extends HundredthsPlace {
  shownMs: SharedValue<number>;
}

/** A column of the ten digits, which moves behind a window the size of one. */
function Reel({ unitMs, box, digits, shownMs }: ReelProps): ReactElement {
  const { height } = box;
  const position = useAnimatedStyle(() => {
    const digit = Math.floor(shownMs.get() / unitMs) % 10;
    return { transform: [{ translateY: -digit * height }] };
  });

  return (
    <View style={[boxStyle(box), styles.window]}>
      <Animated.View style={position} testID="reel">
        {digits.map((sprite) => (
          <ReelDigit key={sprite.character} {...sprite} />
        ))}
      </Animated.View>
    </View>
  );
}

const ReelDigit = memo(function ReelDigit({ shapes, box }: Sprite): ReactElement {
  return <Drawing shapes={shapes} box={box} />;
}, isSameSprite);

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
});
