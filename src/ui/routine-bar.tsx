import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { phaseAt, phaseCount, type Routine } from '@/core/routine';

import { useTheme } from './theme';

/** More stripes than this blur into one colour on a phone. */
const CLEAR_STRIPES = 40;

interface Stripe {
  weight: number;
  color?: string;
}

/** A routine's phases in their colours, each as wide as it is long. A picture only. */
export function RoutineBar({ routine }: { routine: Routine }): ReactNode {
  const theme = useTheme();
  const stripes = stripesOf(routine);
  return (
    <View aria-hidden style={[styles.bar, stripes.length > CLEAR_STRIPES && styles.crowded]}>
      {stripes.map(({ weight, color = theme.secondary }, index) => (
        <View key={index} style={[styles.stripe, { flexGrow: weight, backgroundColor: color }]} />
      ))}
    </View>
  );
}

/** A routine of many rounds is drawn with fewer and wider ones. */
function stripesOf(routine: Routine): Stripe[] {
  const roundsThatFit = Math.max(1, Math.floor(CLEAR_STRIPES / routine.blocks.length));
  const drawn = { ...routine, rounds: Math.min(routine.rounds, roundsThatFit) };
  return Array.from({ length: phaseCount(drawn) }, (_, index) => {
    const { durationSec, colorHex } = phaseAt(drawn, index);
    const isWarmUp = drawn.warmUp && index === 0;
    const isCoolDown = drawn.coolDown && index === phaseCount(drawn) - 1;
    const stretch = isWarmUp || isCoolDown ? 1 : routine.rounds / drawn.rounds;
    return { weight: durationSec * stretch, color: colorHex };
  });
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden' },
  crowded: { gap: StyleSheet.hairlineWidth },
  stripe: { flexBasis: 2, flexShrink: 1, borderRadius: 2 },
});
