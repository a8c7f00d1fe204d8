import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/routine-schema';
import { readWholeNumber } from '@/core/typed-numbers';
import { FieldError } from '@/ui/field-error';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { NumberBox } from './number-box';
import { PROBLEMS } from './problems';
import type { TimerForm } from './timer-form';

/** The number of rounds, to type or to step through. */
export function RoundsRow({ form }: { form: TimerForm }): ReactNode {
  const { t } = useLingui();
  const {
    field: { ref, value: rounds, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'routine.rounds' });
  const [typed, setTyped] = useState(String(rounds));
  const error = fieldState.error && t(PROBLEMS.roundsOutOfRange);

  function type(text: string): void {
    setTyped(text);
    onChange(readWholeNumber(text));
  }

  function stepBy(step: number): void {
    const next = String(Math.min(Math.max((rounds || 0) + step, 1), LIMITS.rounds));
    type(next);
    AccessibilityInfo.announceForAccessibility(next);
  }

  return (
    <View style={styles.rounds}>
      <View style={styles.row}>
        <Text aria-hidden>{t`Rounds`}</Text>
        <View style={styles.stepper}>
          <IconButton label={t`One round fewer`} icon={Minus} onPress={() => stepBy(-1)} />
          <NumberBox ref={ref} label={t`Rounds`} value={typed} onChangeText={type} error={error} />
          <IconButton label={t`One round more`} icon={Plus} onPress={() => stepBy(1)} />
        </View>
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rounds: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingVertical: SPACE.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  stepper: { flexDirection: 'row', gap: SPACE.xs, marginLeft: 'auto' },
});
