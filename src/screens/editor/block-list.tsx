import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { createContext, type ReactNode, use } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { LIMITS } from '@/core/routine-schema';
import { playTapHaptic } from '@/state/feedback';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { PROBLEMS } from './problems';
import { type Blocks, RepeatedBlock } from './repeated-block';
import { nextBlock } from './starting-values';
import type { TimerForm } from './timer-form';

// The grid hands its rows their new places one render late, and a field that renders under its old
// index brings a deleted block back. Through a context, the rows learn of a change at once.
const ListContext = createContext<{ form: TimerForm; blocks: Blocks } | null>(null);

interface Props {
  form: TimerForm;
  /** Scrolls when a block is dragged to its edge. */
  scrollRef: SortableGridProps<unknown>['scrollableRef'];
}

export function BlockList({ form, scrollRef }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const app = useApp();
  const blocks = useFieldArray({ control: form.control, name: 'routine.blocks' });
  const isFull = blocks.fields.length >= LIMITS.blocks;

  function add(): void {
    blocks.append(nextBlock(form.getValues('routine.blocks'), i18n), { shouldFocus: false });
  }

  return (
    <View style={styles.list}>
      <ListContext value={{ form, blocks }}>
        <Sortable.Grid
          data={blocks.fields.map(({ id }) => id)}
          renderItem={renderRow}
          rowGap={SPACE.s}
          customHandle
          // With a delay, the sheet or the scroll view would take a quick drag for its own.
          dragActivationDelay={0}
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          overDrag="vertical"
          scrollableRef={scrollRef}
          onDragStart={() => playTapHaptic(app)}
          onDragEnd={({ fromIndex, toIndex }) => blocks.move(fromIndex, toIndex)}
        />
      </ListContext>
      {blocks.fields.length === 0 && <FieldError message={t(PROBLEMS.noBlocks)} />}
      <Button
        variant="secondary"
        icon={Plus}
        label={t`Add block`}
        disabled={isFull}
        onPress={add}
      />
      {isFull && (
        <Text variant="caption" tone="secondary">
          {t(PROBLEMS.tooManyBlocks)}
        </Text>
      )}
    </View>
  );
}

function renderRow({ item }: { item: string }): ReactNode {
  return <Row id={item} />;
}

function Row({ id }: { id: string }): ReactNode {
  const list = use(ListContext);
  const index = list?.blocks.fields.findIndex((field) => field.id === id) ?? -1;
  return list && index >= 0 && <RepeatedBlock {...list} index={index} />;
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
});
