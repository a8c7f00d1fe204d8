import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/limits';
import { blocksTotalSec } from '@/core/routine';
import { useAnnouncement } from '@/hooks/use-announcement';
import { BottomBar } from '@/ui/bottom-bar';
import { Chip } from '@/ui/chip';
import { FieldError } from '@/ui/field-error';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { LiveTotal } from './live-total';
import { PROBLEMS } from './problems';
import { nextBlock } from './starting-values';
import { type TimerForm, timerFormSchema } from './timer-form';
import type { Blocks } from './use-blocks';

/** The total and "Add block" stay in one place. Messages and Undo appear above them. */
export function Toolbar({ form, blocks }: { form: TimerForm; blocks: Blocks }): ReactNode {
  const { t, i18n } = useLingui();
  const [name, routine] = useWatch({ control: form.control, name: ['name', 'routine'] });
  const { isSubmitted } = useFormState({ control: form.control });
  const isTooLong = blocksTotalSec(routine) > LIMITS.totalSec;
  const isRefused = isSubmitted && !timerFormSchema.safeParse({ name, routine }).success;

  function addBlock(): void {
    const earlier = form.getValues('routine.blocks');
    const place = earlier.length + 1;
    blocks.insert(earlier.length, [nextBlock(earlier, i18n)]);
    AccessibilityInfo.announceForAccessibility(t`Block ${place}`);
  }

  return (
    <BottomBar>
      {isTooLong && <FieldError message={t(PROBLEMS.totalTooLong)} />}
      {isRefused && !isTooLong && (
        <FieldError message={t`Not saved yet. Check the marked fields.`} />
      )}
      {blocks.isFull && (
        <Text variant="caption" tone="secondary">
          {t(PROBLEMS.tooManyBlocks)}
        </Text>
      )}
      {blocks.lastDeleted && (
        <UndoDelete name={blocks.lastDeleted.name} onUndo={blocks.undoDelete} />
      )}
      <View style={styles.row}>
        <LiveTotal routine={routine} />
        <Chip icon={Plus} label={t`Add block`} disabled={blocks.isFull} onPress={addBlock} />
      </View>
    </BottomBar>
  );
}

function UndoDelete({ name, onUndo }: { name: string; onUndo: () => void }): ReactNode {
  const { t } = useLingui();
  const message = t`Deleted “${name}”`;
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Text tone="secondary" style={styles.message}>
        {message}
      </Text>
      <Chip icon={Undo2} label={t`Undo`} onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.l,
    rowGap: SPACE.s,
  },
  message: { flexGrow: 1, flexBasis: 100 },
});
