import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef, useState } from 'react';

import { readDuration, type TypedDuration, typeInField, writeDuration } from '@/core/typed-numbers';

import { NumberBox, NumberInput } from './number-box';
import { Text } from './text';
import type { TextFieldProps } from './text-field';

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
  // A duration that is set from outside replaces what was typed.
  const isAsTyped = typed && Object.is(readDuration(typed), durationSec);
  const shown = isAsTyped ? typed : writeDuration(durationSec);

  function type(field: keyof TypedDuration, text: string): void {
    const next = typeInField(shown, field, text);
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
        onChangeText={(text) => type('minutes', text)}
        onFocus={keepAsTyped}
        onBlur={tidySoon}
        error={error}
      />
      <Text aria-hidden>:</Text>
      <NumberInput
        align="start"
        label={t`${title}: seconds`}
        value={shown.seconds}
        onChangeText={(text) => type('seconds', text)}
        onFocus={keepAsTyped}
        onBlur={tidySoon}
        error={error}
      />
    </NumberBox>
  );
}
