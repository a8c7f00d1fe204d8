import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinCaption } from '@/core/caption';
import type { TimerDefinition } from '@/core/saved-timer';
import { formatTime } from '@/core/time';
import { RoutineBar } from '@/ui/routine-bar';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { BlockLine } from './block-line';
import { TotalFace } from './total-face';

/** A timer's name, total and bar, and under them its blocks in running order. */
export function TimerDetails({ timer: { name, routine } }: { timer: TimerDefinition }): ReactNode {
  const { t } = useLingui();
  const { warmUp, blocks, rounds, sets, setRest, coolDown } = routine;
  const repeats = joinCaption([
    rounds > 1 && t`${plural(rounds, { one: '# round', other: '# rounds' })}`,
    sets > 1 && t`${plural(sets, { one: '# set', other: '# sets' })}`,
  ]);
  const options = joinCaption([
    routine.skipsLastBlock && t`No rest at the end`,
    routine.waitsForTap && t`Waits for a tap after each block`,
    ...routine.warningsSec.map(formatTime).map((time) => t`Warning at ${time} left`),
  ]);

  return (
    <>
      <View style={styles.summary}>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <TotalFace routine={routine} />
        <RoutineBar routine={routine} />
      </View>
      {warmUp && (
        <Section>
          <BlockLine block={warmUp} />
        </Section>
      )}
      <Section title={repeats || undefined} footer={options || undefined}>
        {blocks.map((block, index) => (
          <BlockLine key={index} block={block} />
        ))}
      </Section>
      {sets > 1 && setRest && (
        <Section title={t`Rest between sets`}>
          <BlockLine block={setRest} />
        </Section>
      )}
      {coolDown && (
        <Section>
          <BlockLine block={coolDown} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.m },
});
