import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BLOCK_COLORS } from '@/core/block-colors';
import { formatTime } from '@/core/time';

import { DurationInput } from './duration-input';
import { FieldRow } from './field-row';
import { Section } from './section';
import { SPACE } from './theme';
import { fieldsFor, toggleWarning, warningsIn } from './warning-fields';
import { WarningTile } from './warning-tile';

const USUAL_TIMES_SEC = [5, 10, 30, 60, 120, 180, 300, 600, 900, 1800];
const WARNING_COLORS = [BLOCK_COLORS.orange, BLOCK_COLORS.red];

interface Props {
  /** Each warning is a time left, in seconds. */
  value: number[];
  onChange: (warningsSec: number[]) => void;
  /** The length of the longest phase. A warning must be shorter. */
  phaseSec: number;
}

/** A section in which up to two warnings are ticked among the usual times, or typed. */
export function WarningsPicker({ value, onChange, phaseSec }: Props): ReactNode {
  const { t } = useLingui();
  const warningsSec = warningsIn(value);
  const [fields, setFields] = useState(fieldsFor(warningsSec));

  function change(next: number[]): void {
    setFields(next);
    onChange(warningsIn(next));
  }

  function problemWith(seconds: number): string | undefined {
    if (!Number.isSafeInteger(seconds)) return t`Use whole numbers for minutes and seconds.`;
    const time = formatTime(phaseSec);
    return seconds > 0 && seconds >= phaseSec ? t`Enter less than ${time}.` : undefined;
  }

  return (
    <Section
      title={t`Warnings`}
      footer={t`With that much time left, the digits turn amber, and then red. 00:00 means no warning.`}
    >
      <View style={styles.grid}>
        {USUAL_TIMES_SEC.map((seconds) => (
          <WarningTile
            key={seconds}
            seconds={seconds}
            checkedColor={WARNING_COLORS[warningsSec.indexOf(seconds)]}
            fitsPhase={seconds < phaseSec}
            onPress={() => change(toggleWarning(fields, seconds))}
          />
        ))}
      </View>
      {fields.map((seconds, index) => {
        const place = index + 1;
        const title = t`Warning ${place}`;
        const problem = problemWith(seconds);
        return (
          <FieldRow key={place} title={title} error={problem}>
            <DurationInput
              title={title}
              durationSec={seconds}
              onChange={(typed) => change(fields.map((old, at) => (at === index ? typed : old)))}
              error={problem}
            />
          </FieldRow>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.s },
});
