import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/limits';
import { RowError } from '@/ui/row-error';
import { Section } from '@/ui/section';
import { PlainInput } from '@/ui/text-field';
import { SPACE } from '@/ui/theme';

import { nameProblem } from './problems';
import type { TimerForm } from './timer-form';

interface Props {
  form: TimerForm;
  defaultName: string;
}

export function TimerNameField({ form, defaultName }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'name' });
  const problem = error && nameProblem(error, LIMITS.timerNameLength, i18n);

  return (
    <Section title={t`Name`}>
      <View>
        <PlainInput
          ref={ref}
          label={t`Timer name`}
          placeholder={defaultName}
          value={value}
          onChangeText={onChange}
          error={problem}
          enterKeyHint="done"
          clearButtonMode="while-editing"
          style={styles.name}
        />
        {problem && <RowError message={problem} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: 52, paddingHorizontal: SPACE.l },
});
