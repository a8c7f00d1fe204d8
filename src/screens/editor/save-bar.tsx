import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { blocksTotalSec, DEFAULT_ROUTINE_OPTIONS, type Routine } from '@/core/routine';
import { timerDraftSchema } from '@/core/saved-timer';
import { HOUR_MS } from '@/core/time';
import { saveTimer } from '@/state/saved-timers';
import { useApp } from '@/state/use-app';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { RoutineBar } from '@/ui/routine-bar';
import { RoutineTotal } from '@/ui/routine-total';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { PROBLEMS, useHasProblem } from './problems';
import type { TimerForm } from './timer-form';
import { useLeaveGuard } from './use-leave-guard';

/** Past this, a number is mistyped, and its total would not fit the bar. */
const LONGEST_SHOWN_MS = 100 * HOUR_MS;

/** Keeps the bar's place, in grey, while a half-typed number leaves the total open. */
const UNKNOWN: Routine = {
  ...DEFAULT_ROUTINE_OPTIONS,
  blocks: [{ name: '', durationSec: 1 }],
  rounds: 1,
  hasGaps: false,
};

/** The live picture and total of the routine, with Save. */
export function SaveBar({ form, id }: { form: TimerForm; id: string }): ReactNode {
  const { t } = useLingui();
  const app = useApp();
  const [name, routine] = useWatch({ control: form.control, name: ['name', 'routine'] });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const isTooLong = useHasProblem(form, 'totalTooLong');
  const isRefused = isSubmitted && !timerDraftSchema.safeParse({ name, routine }).success;
  const hasTotal = canShowTotal(routine);
  const allowLeaving = useLeaveGuard(isDirty);

  const save = form.handleSubmit((draft) => {
    saveTimer(app, draft, id);
    allowLeaving();
    router.dismissTo('/modes/timers', { withAnchor: true });
  });

  return (
    <BottomBar>
      {isTooLong && <FieldError message={t(PROBLEMS.totalTooLong)} />}
      {isRefused && !isTooLong && (
        <FieldError message={t`Not saved yet. Check the marked fields.`} />
      )}
      <RoutineBar routine={hasTotal ? routine : UNKNOWN} />
      <View style={styles.row}>
        <View style={styles.total}>
          <Text aria-hidden variant="caption" tone="secondary">
            {t`Total`}
          </Text>
          {hasTotal ? (
            <RoutineTotal routine={routine} variant="title" />
          ) : (
            <Text aria-hidden variant="title" tone="secondary">
              --:--
            </Text>
          )}
        </View>
        <View style={styles.save}>
          <Button label={t`Save`} onPress={save} />
        </View>
      </View>
    </BottomBar>
  );
}

function canShowTotal(routine: Routine): boolean {
  const total = blocksTotalSec(routine) * 1000;
  return routine.rounds > 0 && routine.blocks.length > 0 && total > 0 && total < LONGEST_SHOWN_MS;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.m },
  total: { minWidth: '40%' },
  save: { flexGrow: 1 },
});
