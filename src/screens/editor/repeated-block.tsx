import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { UseFieldArrayReturn } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { LIMITS } from '@/core/routine-schema';
import type { TimerDraft } from '@/core/saved-timer';
import { type Action, ActionChips, screenReaderActions } from '@/ui/actions';
import { Section } from '@/ui/section';
import { TOUCH_TARGET, useTheme } from '@/ui/theme';

import { BlockRow } from './block-row';
import type { TimerForm } from './timer-form';

export type Blocks = UseFieldArrayReturn<TimerDraft, 'routine.blocks'>;

interface Props {
  form: TimerForm;
  blocks: Blocks;
  index: number;
}

/** One of the blocks of a round. Unlike a warm-up, it can be moved, duplicated and deleted. */
export function RepeatedBlock({ form, blocks, index }: Props): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  const actions = useBlockActions({ form, blocks, index });
  const place = index + 1;

  const handle = (
    <Sortable.Handle>
      <View
        accessible
        aria-label={t`Reorder block ${place}`}
        {...screenReaderActions(actions)}
        style={styles.handle}
      >
        <GripVertical size={20} color={theme.secondary} />
      </View>
    </Sortable.Handle>
  );

  return (
    <Section>
      <BlockRow
        form={form}
        path={`routine.blocks.${index}`}
        title={t`Block ${place}`}
        handle={handle}
      >
        <ActionChips actions={actions} />
      </BlockRow>
    </Section>
  );
}

function useBlockActions({ form, blocks, index }: Props): Action[] {
  const { t } = useLingui();
  const count = blocks.fields.length;

  function moveBy(step: number): void {
    blocks.move(index, index + step);
    const place = index + step + 1;
    AccessibilityInfo.announceForAccessibility(t`Moved to place ${place} of ${count}`);
  }

  function duplicate(): void {
    blocks.insert(index + 1, form.getValues(`routine.blocks.${index}`), { shouldFocus: false });
  }

  const actions: (Action | false)[] = [
    count < LIMITS.blocks && { label: t`Duplicate`, icon: Copy, onPress: duplicate },
    index > 0 && { label: t`Move up`, icon: ArrowUp, onPress: () => moveBy(-1) },
    index < count - 1 && { label: t`Move down`, icon: ArrowDown, onPress: () => moveBy(1) },
    { label: t`Delete`, icon: Trash, tone: 'danger', onPress: () => blocks.remove(index) },
  ];
  return actions.filter((action) => action !== false);
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
