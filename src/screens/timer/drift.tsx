import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTE_MS } from '@/core/time';
import { useReading } from '@/state/ticker';

const DRIFT_RADIUS = 4;

/**
 * Moves its children by at most a point each minute, to prevent burn-in. It moves only at the
 * timer's own ticks, so it needs no wake-up of its own.
 */
export function Drift({ children }: { children: ReactNode }): ReactNode {
  const { changesAt } = useReading();
  const [{ minute, steps }, setDrift] = useState({ minute: 0, steps: 0 });
  const tickMinute = changesAt === undefined ? minute : Math.floor(changesAt / MINUTE_MS);
  if (tickMinute !== minute) setDrift({ minute: tickMinute, steps: steps + 1 });

  // Two waves of different lengths visit the whole square, and not only one line through it.
  const translateX = Math.trunc(DRIFT_RADIUS * Math.sin(steps / 4));
  const translateY = Math.trunc(DRIFT_RADIUS * Math.sin(steps / 7));
  return (
    <View
      testID="drift"
      style={[StyleSheet.absoluteFill, { transform: [{ translateX }, { translateY }] }]}
    >
      {children}
    </View>
  );
}
