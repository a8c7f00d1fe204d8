import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { readDuration, type TypedDuration } from '@/core/typed-numbers';
import { FieldLabel, type TextFieldProps } from '@/ui/text-field';
import { SPACE } from '@/ui/theme';

import { NumberBox } from './number-box';

/** Long enough for the focus to pass from one field to the other. */
const TIDY_DELAY_MS = 100;

interface Props extends Pick<TextFieldProps, 'ref' | 'error'> {
  title: string;
  /** NaN while what is typed can't be read. */
  durationSec: number;
  onChange: (durationSec: number) => void;
}

/** Minutes and seconds. They stay as typed until both are left: then 0 and 90 become 1 and 30. */
export function DurationInput({ ref, title, durationSec, onChange, error }: Props): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState<TypedDuration>();
  const tidyTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const shown = typed ?? tidyDuration(durationSec);

  function type(change: Partial<TypedDuration>): void {
    const next = { ...shown, ...change };
    setTyped(next);
    onChange(readDuration(next));
  }

  function tidySoon(): void {
    if (!Number.isSafeInteger(durationSec)) return;
    tidyTimeout.current = setTimeout(() => setTyped(undefined), TIDY_DELAY_MS);
  }

  function keepAsTyped(): void {
    clearTimeout(tidyTimeout.current);
  }

  return (
    <View style={styles.pair}>
      <View style={styles.unit}>
        <FieldLabel>{t({ message: 'min', comment: 'Short for minutes' })}</FieldLabel>
        <NumberBox
          ref={ref}
          label={t`${title}: minutes`}
          value={shown.minutes}
          onChangeText={(minutes) => type({ minutes })}
          onFocus={keepAsTyped}
          onBlur={tidySoon}
          error={error}
        />
      </View>
      <View style={styles.unit}>
        <FieldLabel>{t({ message: 'sec', comment: 'Short for seconds' })}</FieldLabel>
        <NumberBox
          label={t`${title}: seconds`}
          value={shown.seconds}
          onChangeText={(seconds) => type({ seconds })}
          onFocus={keepAsTyped}
          onBlur={tidySoon}
          error={error}
        />
      </View>
    </View>
  );
}

function tidyDuration(durationSec: number): TypedDuration {
  if (!Number.isSafeInteger(durationSec)) return { minutes: '', seconds: '' };
  return {
    minutes: String(Math.floor(durationSec / 60)),
    seconds: String(durationSec % 60).padStart(2, '0'),
  };
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACE.xs },
  unit: { alignItems: 'center' },
});
