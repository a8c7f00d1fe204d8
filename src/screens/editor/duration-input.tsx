import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef, useState } from 'react';

import { readDuration, type TypedDuration } from '@/core/typed-numbers';
import { Text } from '@/ui/text';
import type { TextFieldProps } from '@/ui/text-field';

import { NumberBox, NumberInput } from './number-box';

/** Long enough for the focus to pass from one field to the other. */
const TIDY_DELAY_MS = 100;

interface Props extends Pick<TextFieldProps, 'ref' | 'error'> {
  title: string;
  /** NaN while what is typed can't be read. */
  durationSec: number;
  onChange: (durationSec: number) => void;
}

/** Minutes and seconds. They stay as typed until both are left: then 00:90 becomes 01:30. */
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
    <NumberBox hasError={error !== undefined}>
      <NumberInput
        ref={ref}
        align="end"
        label={t`${title}: minutes`}
        value={shown.minutes}
        onChangeText={(minutes) => type({ minutes })}
        onFocus={keepAsTyped}
        onBlur={tidySoon}
        error={error}
      />
      <Text aria-hidden>:</Text>
      <NumberInput
        align="start"
        label={t`${title}: seconds`}
        value={shown.seconds}
        onChangeText={(seconds) => type({ seconds })}
        onFocus={keepAsTyped}
        onBlur={tidySoon}
        error={error}
      />
    </NumberBox>
  );
}

function tidyDuration(durationSec: number): TypedDuration {
  if (!Number.isSafeInteger(durationSec)) return { minutes: '', seconds: '' };
  return {
    minutes: String(Math.floor(durationSec / 60)).padStart(2, '0'),
    seconds: String(durationSec % 60).padStart(2, '0'),
  };
}
