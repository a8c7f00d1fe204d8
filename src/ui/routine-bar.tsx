import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Routine } from '@/core/routine';
import type { Stripe } from '@/core/routine-bar';
import { readableStripes } from '@/faces/readable-stripes';

import { useTheme } from './theme';

/** With more stripes than this, the usual space between them would take up much of the bar. */
const MANY_STRIPES = 30;
/** Enough for a stripe to be seen, and little enough to leave the editor's colours as they are. */
const LEAST_CONTRAST = 1.4;

/** A routine's phases in their colours, each as wide as it is long. It is only a picture. */
export function RoutineBar({ routine }: { routine: Routine }): ReactNode {
  const { card, secondary } = useTheme();
  // A received timer can have any colour, even the card's own.
  const stripes = readableStripes(routine, card, LEAST_CONTRAST);
  return <Stripes stripes={stripes} defaultColor={secondary} style={styles.bar} />;
}

interface StripesProps {
  stripes: Stripe[];
  /** The colour of a block that has none of its own. */
  defaultColor: string;
  style: StyleProp<ViewStyle>;
}

export const Stripes = memo(function Stripes(props: StripesProps): ReactNode {
  const { stripes, defaultColor, style } = props;
  const marginHorizontal = stripes.length > MANY_STRIPES ? 0.5 : 1;
  return (
    <View aria-hidden style={[styles.row, style]}>
      {stripes.map(({ width, colorHex = defaultColor }, index) => (
        // The space is inside each stripe's share, so that a position on the bar stays true.
        <View key={index} style={{ flex: width }}>
          <View style={[styles.stripe, { marginHorizontal, backgroundColor: colorHex }]} />
        </View>
      ))}
    </View>
  );
}, haveSameValues);

/** The store gives a new copy of a routine at each read, so its stripes are compared by value. */
function haveSameValues(before: StripesProps, after: StripesProps): boolean {
  return JSON.stringify(before) === JSON.stringify(after);
}

const styles = StyleSheet.create({
  bar: { height: 10 },
  row: { flexDirection: 'row' },
  stripe: { flex: 1, borderRadius: 2 },
});
