import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CUSTOM_MINUTES, MIN_CUSTOM_MINUTES } from '@/core/modes';
import { Section } from '@/ui/section';
import { SPACE, TOUCH_TARGET, useTheme } from '@/ui/theme';
import { durationInWords } from '@/words/durations';

import { NumberWheel, type WheelItem } from './number-wheel';

const MINUTES = wheelItems(MIN_CUSTOM_MINUTES, MAX_CUSTOM_MINUTES, 1);
const SECONDS = wheelItems(0, 59, 2);
const ONLY_ZERO = wheelItems(0, 0, 2);

interface Props {
  minutes: number;
  seconds: number;
  onMinutesChange: (minutes: number) => void;
  onSecondsChange: (seconds: number) => void;
}

export function DurationWheels(props: Props): ReactNode {
  const { minutes, seconds, onMinutesChange, onSecondsChange } = props;
  const { t, i18n } = useLingui();
  const theme = useTheme();
  const secondItems = minutes === MAX_CUSTOM_MINUTES ? ONLY_ZERO : SECONDS;

  return (
    <Section>
      <View style={styles.wheels}>
        <View style={[styles.band, { backgroundColor: theme.fill }]} />
        <NumberWheel
          label={t`Minutes`}
          valueText={durationInWords(minutes * 60, i18n)}
          unit={t({ message: 'min', comment: 'Short for minutes' })}
          items={MINUTES}
          value={minutes}
          onChange={onMinutesChange}
        />
        <NumberWheel
          // With other numbers on it, the wheel starts again from `value`.
          key={secondItems.length}
          label={t`Seconds`}
          valueText={durationInWords(seconds, i18n)}
          unit={t({ message: 'sec', comment: 'Short for seconds' })}
          items={secondItems}
          value={seconds}
          onChange={onSecondsChange}
        />
      </View>
    </Section>
  );
}

function wheelItems(first: number, last: number, digits: number): WheelItem[] {
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const value = first + index;
    return { value, label: String(value).padStart(digits, '0') };
  });
}

const styles = StyleSheet.create({
  wheels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.s,
  },
  band: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    height: TOUCH_TARGET,
    borderRadius: 10,
  },
});
