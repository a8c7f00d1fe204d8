import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimerDefinition } from '@/core/saved-timer';
import { useFontScale } from '@/hooks/use-font-scale';

import { RoutineBar } from './routine-bar';
import { RoutineTotal } from './routine-total';
import { Text } from './text';
import { SPACE } from './theme';

/** With less room than this for the name, the total moves to a line of its own. */
const MIN_NAME_WIDTH = 140;

/** A timer in a list: its name, its total, a line about it, and its bar. */
export function TimerSummary({
  timer,
  detail,
}: {
  timer: TimerDefinition;
  detail: string;
}): ReactNode {
  const flexBasis = MIN_NAME_WIDTH * useFontScale();
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="headline" style={[styles.name, { flexBasis }]}>
          {timer.name}
        </Text>
        <RoutineTotal routine={timer.routine} variant="body" />
      </View>
      <Text variant="caption" tone="secondary" style={styles.detail}>
        {detail}
      </Text>
      <RoutineBar routine={timer.routine} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.m },
  name: { flexGrow: 1, flexShrink: 1 },
  detail: { marginBottom: SPACE.s },
});
