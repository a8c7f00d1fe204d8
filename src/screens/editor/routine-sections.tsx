import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';

import { OptionalBlockRows, useOptionalBlock } from './optional-block';
import { PROBLEMS, useHasProblem } from './problems';
import { leftOutNote } from './routine-notes';
import { RowError } from './row-error';
import { newBlock } from './starting-values';
import { StepperRow } from './stepper-row';
import type { TimerForm } from './timer-form';

export function RoundsSection({ form }: { form: TimerForm }): ReactNode {
  const { t, i18n } = useLingui();
  const { control } = form;
  const { field: noRest } = useController({ control, name: 'routine.skipsLastBlock' });
  const note = useWatch({
    control,
    name: 'routine',
    compute: (routine) => leftOutNote(routine, i18n),
  });
  const hasNothingToLeaveOut = useHasProblem(form, 'nothingToLeaveOut');

  return (
    <Section footer={note}>
      <StepperRow
        form={form}
        name="rounds"
        words={{
          title: t`Rounds`,
          fewer: t`One round fewer`,
          more: t`One round more`,
          outOfRange: t(PROBLEMS.roundsOutOfRange),
        }}
      />
      <View>
        <SwitchRow title={t`No rest at the end`} value={noRest.value} onChange={noRest.onChange} />
        {hasNothingToLeaveOut && <RowError message={t(PROBLEMS.nothingToLeaveOut)} />}
      </View>
    </Section>
  );
}

export function SetsSection({ form }: { form: TimerForm }): ReactNode {
  const { t, i18n } = useLingui();
  const sets = useWatch({ control: form.control, name: 'routine.sets' });
  const rest = useOptionalBlock(form, 'setRest', newBlock('recover', i18n));

  /** The rest comes with the second set and goes with it. */
  function onSetsChange(count: number, previous: number): void {
    if (count === 1) rest.setIsOn(false);
    else if (previous === 1) rest.setIsOn(true);
  }

  return (
    <Section>
      <StepperRow
        form={form}
        name="sets"
        words={{
          title: t`Sets`,
          fewer: t`One set fewer`,
          more: t`One set more`,
          outOfRange: t(PROBLEMS.setsOutOfRange),
        }}
        onChange={onSetsChange}
      />
      {sets !== 1 && <OptionalBlockRows block={rest} title={t`Rest between sets`} />}
    </Section>
  );
}

export function WarmUpAndCoolDown({ form }: { form: TimerForm }): ReactNode {
  const { t, i18n } = useLingui();
  const warmUp = useOptionalBlock(form, 'warmUp', newBlock('warmUp', i18n));
  const coolDown = useOptionalBlock(form, 'coolDown', newBlock('coolDown', i18n));
  return (
    <Section>
      <OptionalBlockRows block={warmUp} title={t`Warm-up`} />
      <OptionalBlockRows block={coolDown} title={t`Cool-down`} />
    </Section>
  );
}
