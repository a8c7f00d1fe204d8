import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Block } from '@/core/routine';
import { FieldError } from '@/ui/field-error';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { SPACE } from '@/ui/theme';

import { BlockRow } from './block-row';
import { PROBLEMS, useHasProblem } from './problems';
import { RoundsRow } from './rounds-row';
import { newCoolDown, newWarmUp } from './starting-values';
import type { TimerForm } from './timer-form';

/** How the blocks repeat, and what comes before and after them. */
export function RoutineOptions({ form }: { form: TimerForm }): ReactNode {
  const { t, i18n } = useLingui();
  const { field: noRest } = useController({
    control: form.control,
    name: 'routine.skipsLastBlock',
  });
  const { field: gaps } = useController({ control: form.control, name: 'routine.hasGaps' });
  const hasNothingToLeaveOut = useHasProblem(form, 'nothingToLeaveOut');

  return (
    <>
      <Section>
        <RoundsRow form={form} />
        <SwitchRow
          title={t`Gaps between blocks`}
          detail={t`1.5 seconds to get ready. Switch off for exact intervals.`}
          value={gaps.value}
          onChange={gaps.onChange}
        />
        <View>
          <SwitchRow
            title={t`No rest at the end`}
            detail={t`The last round leaves out its last block.`}
            value={noRest.value}
            onChange={noRest.onChange}
          />
          {hasNothingToLeaveOut && (
            <View style={styles.problem}>
              <FieldError message={t(PROBLEMS.nothingToLeaveOut)} />
            </View>
          )}
        </View>
      </Section>
      <Section>
        <OptionalBlock
          form={form}
          part="warmUp"
          title={t`Warm-up`}
          detail={t`Once, before the first round.`}
          initial={newWarmUp(i18n)}
        />
        <OptionalBlock
          form={form}
          part="coolDown"
          title={t`Cool-down`}
          detail={t`Once, after the last round.`}
          initial={newCoolDown(i18n)}
        />
      </Section>
    </>
  );
}

interface OptionalBlockProps {
  form: TimerForm;
  part: 'warmUp' | 'coolDown';
  title: string;
  detail: string;
  initial: Block;
}

/** Switched off and on again, it comes back as it was. */
function OptionalBlock({ form, part, title, detail, initial }: OptionalBlockProps): ReactNode {
  const path = `routine.${part}` as const;
  const [spare, setSpare] = useState(initial);
  const isOn = useWatch({
    control: form.control,
    name: 'routine',
    compute: (routine) => routine[part] !== undefined,
  });

  function toggle(): void {
    const block = form.getValues(path);
    if (block) setSpare({ ...block });
    form.setValue(path, block ? undefined : spare, { shouldDirty: true });
  }

  return (
    <>
      <SwitchRow title={title} detail={detail} value={isOn} onChange={toggle} />
      {isOn && <BlockRow form={form} path={path} title={title} />}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
