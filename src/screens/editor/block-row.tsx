import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/limits';
import { type Action, screenReaderActions } from '@/ui/actions';
import { DurationInput } from '@/ui/duration-input';
import { RowError } from '@/ui/row-error';
import { Text } from '@/ui/text';
import { PlainInput } from '@/ui/text-field';
import { SPACE, TOUCH_TARGET } from '@/ui/theme';

import { OwnSound } from './block-sound';
import { durationProblem, nameProblem } from './problems';
import { Swatch } from './swatch';
import type { BlockPath, TimerForm } from './timer-form';

interface Props {
  form: TimerForm;
  path: BlockPath;
  /** What a screen reader calls the block, such as "Block 2" or "Warm-up". */
  title: string;
  onOpenOptions: () => void;
  actions?: Action[];
  /** The drag handle, at the row's end. */
  children?: ReactNode;
}

/** A block's name and length. The dot in its colour opens its other options. */
export function BlockRow(props: Props): ReactNode {
  const { form, path, title, onOpenOptions, actions = [], children } = props;
  const { control } = form;
  const { t, i18n } = useLingui();
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: `${path}.name` });
  const {
    field: { ref: durationRef, ...duration },
    fieldState: durationState,
  } = useController({ control, name: `${path}.durationSec` });
  const [colorHex, soundId] = useWatch({ control, name: [`${path}.colorHex`, `${path}.soundId`] });
  const nameError = nameState.error && nameProblem(nameState.error, LIMITS.blockNameLength, i18n);
  const durationError = durationState.error && durationProblem(durationState.error, i18n);

  return (
    <>
      <View style={[styles.row, !children && styles.withoutHandle]}>
        <Swatch
          role="button"
          aria-label={t`${title}: options`}
          {...screenReaderActions(actions)}
          color={colorHex}
          icon={Ellipsis}
          onPress={onOpenOptions}
        />
        <View style={styles.fields}>
          <View style={styles.name}>
            {/* This invisible copy sizes the field, so a long name wraps the duration to a new line. */}
            <Text aria-hidden numberOfLines={1} style={styles.nameSizer}>
              {name.value}
            </Text>
            <PlainInput
              ref={nameRef}
              label={t`${title}: name`}
              placeholder={t`Name`}
              value={name.value}
              onChangeText={name.onChange}
              error={nameError}
              enterKeyHint="done"
              style={styles.nameInput}
            />
            {soundId !== undefined && <OwnSound soundId={soundId} />}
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
      {nameError && <RowError message={nameError} />}
      {durationError && <RowError message={durationError} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  withoutHandle: { paddingRight: SPACE.l },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginLeft: 2 },
  name: { flexGrow: 1, minWidth: 60, maxWidth: '100%' },
  nameInput: { position: 'absolute', top: 0, width: '100%' },
  nameSizer: {
    opacity: 0,
    paddingRight: SPACE.s,
    paddingVertical: SPACE.m,
    minHeight: TOUCH_TARGET,
  },
});
