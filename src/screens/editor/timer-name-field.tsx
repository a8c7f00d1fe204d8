import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/routine-schema';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';
import { SPACE } from '@/ui/theme';

import { nameProblem } from './problems';
import type { TimerForm } from './timer-form';

export function TimerNameField({ form }: { form: TimerForm }): ReactNode {
  const { t, i18n } = useLingui();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'name' });

  return (
    <Section>
      <View style={styles.row}>
        <TextField
          ref={ref}
          label={t`Timer name`}
          value={value}
          onChangeText={onChange}
          error={error && nameProblem(error, LIMITS.timerNameLength, i18n)}
          enterKeyHint="done"
          selectTextOnFocus
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
