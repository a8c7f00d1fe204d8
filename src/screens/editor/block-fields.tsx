import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/routine-schema';
import { FieldError } from '@/ui/field-error';
import { FieldLabel, TextBox } from '@/ui/text-field';
import { SPACE } from '@/ui/theme';
import { useFontScale } from '@/ui/use-font-scale';

import { DurationInput } from './duration-input';
import { durationProblem, nameProblem } from './problems';
import type { BlockPath, TimerForm } from './timer-form';

/** With less room than this for the name, the length moves to a line of its own. */
const MIN_NAME_WIDTH = 100;

interface Props {
  form: TimerForm;
  path: BlockPath;
  title: string;
  handle?: ReactNode;
  /** At the row's end. */
  children: ReactNode;
}

export function BlockFields({
  form: { control },
  path,
  title,
  handle,
  children,
}: Props): ReactNode {
  const { t, i18n } = useLingui();
  const fontScale = useFontScale();
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: `${path}.name` });
  const {
    field: { ref: durationRef, ...duration },
    fieldState: durationState,
  } = useController({ control, name: `${path}.durationSec` });
  const nameError = nameState.error && nameProblem(nameState.error, LIMITS.blockNameLength, i18n);
  const durationError = durationState.error && durationProblem(durationState.error, i18n);

  return (
    <View style={styles.fields}>
      <View style={[styles.row, !handle && styles.withoutHandle]}>
        {handle}
        <View style={styles.inputs}>
          <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <FieldLabel>{title}</FieldLabel>
            <TextBox
              ref={nameRef}
              label={t`${title}: name`}
              value={name.value}
              onChangeText={name.onChange}
              error={nameError}
              enterKeyHint="done"
              selectTextOnFocus
            />
          </View>
          <DurationInput
            ref={durationRef}
            title={title}
            durationSec={duration.value ?? NaN}
            onChange={duration.onChange}
            error={durationError}
          />
        </View>
        {children}
      </View>
      <View style={styles.errors}>
        {nameError && <FieldError message={nameError} />}
        {durationError && <FieldError message={durationError} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: SPACE.m },
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: SPACE.xs },
  withoutHandle: { paddingLeft: SPACE.l },
  inputs: {
    flex: 1,
    marginRight: SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACE.s,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  errors: { paddingHorizontal: SPACE.l },
});
