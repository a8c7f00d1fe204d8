import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { keepsABlock } from '@/core/limits';
import { RowError } from '@/ui/row-error';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { useTapGuard } from '@/ui/tap-guard';

import { OptionalBlock } from './optional-block';
import { PROBLEMS } from './problems';
import { leftOutNote } from './routine-notes';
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
  const hasNothingToLeaveOut = !useWatch({ control, name: 'routine', compute: keepsABlock });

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
  const tapGuard = useTapGuard();

  function onSetsChange(count: number): void {
    // The rest's rows go, and a page that is scrolled to its end moves when it gets shorter.
    if (count === 1) tapGuard.start();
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
      {sets !== 1 && (
        <OptionalBlock
          form={form}
          part="setRest"
          initial={newBlock('recover', i18n)}
          title={t`Rest between sets`}
        />
      )}
    </Section>
  );
}

export function WarmUpAndCoolDown({ form }: { form: TimerForm }): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <Section>
      <OptionalBlock
        form={form}
        part="warmUp"
        initial={newBlock('warmUp', i18n)}
        title={t`Warm-up`}
      />
      <OptionalBlock
        form={form}
        part="coolDown"
        initial={newBlock('coolDown', i18n)}
        title={t`Cool-down`}
      />
    </Section>
  );
}
