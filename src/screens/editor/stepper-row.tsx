import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { LIMITS } from '@/core/limits';
import { readWholeNumber } from '@/core/typed-numbers';
import { FieldRow } from '@/ui/field-row';
import { IconButton } from '@/ui/icon-button';
import { NumberBox, NumberInput } from '@/ui/number-box';

import type { TimerForm } from './timer-form';

interface Props {
  form: TimerForm;
  name: 'rounds' | 'sets';
  words: { title: string; fewer: string; more: string; outOfRange: string };
  onChange?: (count: number) => void;
}

/** A count, to type or to step through. */
export function StepperRow({ form, name, words, onChange }: Props): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control: form.control, name: `routine.${name}` });
  const [typed, setTyped] = useState(String(field.value));
  const error = fieldState.error && words.outOfRange;

  function type(text: string): void {
    const count = readWholeNumber(text);
    setTyped(text);
    field.onChange(count);
    onChange?.(count);
  }

  function stepBy(step: number): void {
    const next = String(Math.min(Math.max((field.value || 0) + step, 1), LIMITS[name]));
    type(next);
    AccessibilityInfo.announceForAccessibility(next);
  }

  return (
    <FieldRow title={words.title} error={error}>
      <NumberBox hasError={error !== undefined}>
        <IconButton label={words.fewer} icon={Minus} onPress={() => stepBy(-1)} />
        <NumberInput
          ref={ref}
          align="center"
          label={words.title}
          value={typed}
          onChangeText={type}
          error={error}
        />
        <IconButton label={words.more} icon={Plus} onPress={() => stepBy(1)} />
      </NumberBox>
    </FieldRow>
  );
}
