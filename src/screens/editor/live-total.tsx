import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/limits';
import { blocksTotalSec, DEFAULT_ROUTINE_OPTIONS, type Routine } from '@/core/routine';
import { useFontScale } from '@/hooks/use-font-scale';
import { RoutineBar } from '@/ui/routine-bar';
import { RoutineTotal } from '@/ui/routine-total';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

/** A total longer than this comes from a mistyped number, and would not fit. */
const LONGEST_SHOWN_SEC = 100 * 3600;
const MIN_WIDTH = 110;

/** Keeps the bar's place, in grey, while a half-typed number leaves the total unknown. */
const UNKNOWN: Routine = { ...DEFAULT_ROUTINE_OPTIONS, blocks: [{ name: '', durationSec: 1 }] };

/** The total and the bar of a routine that is being typed, and so may not be valid. */
export function LiveTotal({ routine }: { routine: Routine }): ReactNode {
  const { t } = useLingui();
  const flexBasis = MIN_WIDTH * useFontScale();
  const isKnown = hasTotal(routine);
  return (
    <View style={[styles.total, { flexBasis }]}>
      <View style={styles.words}>
        {isKnown ? (
          <RoutineTotal routine={routine} variant="title" />
        ) : (
          <Text aria-hidden variant="title" tone="secondary">
            --:--
          </Text>
        )}
        <Text aria-hidden variant="caption" tone="secondary">
          {t`Total`}
        </Text>
      </View>
      <RoutineBar routine={isKnown ? routine : UNKNOWN} />
    </View>
  );
}

function hasTotal(routine: Routine): boolean {
  const { blocks, rounds, sets } = routine;
  const totalSec = blocksTotalSec(routine);
  const hasPhases = blocks.length > 0 && rounds > 0 && sets > 0;
  const areCountsInRange = rounds <= LIMITS.rounds && sets <= LIMITS.sets;
  return hasPhases && areCountsInRange && totalSec > 0 && totalSec < LONGEST_SHOWN_SEC;
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, gap: SPACE.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s },
});
