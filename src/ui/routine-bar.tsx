import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Routine } from '@/core/routine';
import { barStripes, type Stripe } from '@/core/routine-bar';

import { useTheme } from './theme';

/** With more stripes than this, the usual space between them would take up much of the bar. */
const MANY_STRIPES = 30;

/** A routine's phases in their colours, each as wide as it is long. It is only a picture. */
export function RoutineBar({ routine }: { routine: Routine }): ReactNode {
  const { secondary } = useTheme();
  return <Stripes stripes={barStripes(routine)} defaultColor={secondary} style={styles.bar} />;
}

interface StripesProps {
  stripes: Stripe[];
  /** The colour of a block that has none of its own. */
  defaultColor: string;
  style: StyleProp<ViewStyle>;
}

export const Stripes = memo(function Stripes(props: StripesProps): ReactNode {
  const { stripes, defaultColor, style } = props;
  const margin = stripes.length > MANY_STRIPES ? 0.5 : 1;
  return (
    <View aria-hidden style={[styles.row, style]}>
      {stripes.map(({ width, colorHex = defaultColor }, index) => (
        <StripeView key={index} width={width} color={colorHex} margin={margin} />
      ))}
    </View>
  );
});

interface StripeViewProps {
  width: number;
  color: string;
  margin: number;
}

/** The margin is inside the stripe's share of the bar, so that a position on the bar stays true. */
const StripeView = memo(function StripeView({ width, color, margin }: StripeViewProps): ReactNode {
  return (
    <View style={{ flex: width }}>
      <View style={[styles.stripe, { marginHorizontal: margin, backgroundColor: color }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: 10 },
  row: { flexDirection: 'row' },
  stripe: { flex: 1, borderRadius: 2 },
});
