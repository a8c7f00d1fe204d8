import { useLingui } from '@lingui/react/macro';
import Menu from 'lucide-react-native/icons/menu';
import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { playTapHaptic } from '@/state/feedback';
import { useApp } from '@/state/use-app';
import { RowError } from '@/ui/row-error';
import { Section } from '@/ui/section';
import { SwipeToDelete } from '@/ui/swipe-to-delete';
import { TOUCH_TARGET, useTheme } from '@/ui/theme';

import { AddSeveral } from './add-several';
import { blockActions } from './block-actions';
import { BlockRow } from './block-row';
import { BlockSheet } from './block-sheet';
import { PROBLEMS } from './problems';
import { useSheet } from './sheet';
import type { TimerForm } from './timer-form';
import type { BlockScroll } from './use-block-scroll';
import type { Blocks } from './use-blocks';

interface Props {
  form: TimerForm;
  blocks: Blocks;
  scroll: BlockScroll;
}

interface List extends Props {
  openOptions(id: string): void;
}

// The grid hands its rows their new places one render late, and a field that renders under its old
// index brings a deleted block back. Through a context, the rows learn of a change at once.
const ListContext = createContext<List | null>(null);

/** The blocks of a round. Each can be dragged by its handle, and swiped to delete it. */
export function BlockList({ form, blocks, scroll }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const app = useApp();
  const sheet = useSheet();
  const [openId, setOpenId] = useState('');
  const index = blocks.ids.indexOf(openId);
  const place = index + 1;
  const count = blocks.ids.length;

  function openOptions(id: string): void {
    setOpenId(id);
    sheet.open();
  }

  return (
    <View testID="blocks" onLayout={scroll.onListLayout}>
      <Section title={t`Blocks`}>
        <ListContext value={{ form, blocks, scroll, openOptions }}>
          <Sortable.Grid
            data={blocks.ids}
            renderItem={renderRow}
            customHandle
            // With a delay, the sheet or the scroll view would take a quick drag for its own.
            dragActivationDelay={0}
            activeItemScale={1}
            enableActiveItemSnap={false}
            overDrag="none"
            scrollableRef={scroll.scrollRef}
            onDragStart={() => playTapHaptic(app)}
            onDragEnd={({ fromIndex, toIndex }) => blocks.move(fromIndex, toIndex)}
          />
          <AddSeveral form={form} blocks={blocks} />
          {count === 0 && <RowError message={t(PROBLEMS.noBlocks)} />}
        </ListContext>
      </Section>
      {sheet.isOpen && (
        <BlockSheet
          form={form}
          path={`routine.blocks.${index}`}
          subtitle={t`Block ${place} of ${count}`}
          actions={blockActions({ form, blocks, index, closeSheet: sheet.close }, i18n)}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}

function renderRow({ item }: { item: string }): ReactNode {
  return <SortableRow id={item} />;
}

function SortableRow({ id }: { id: string }): ReactNode {
  const { t, i18n } = useLingui();
  const theme = useTheme();
  const list = use(ListContext);
  if (!list?.blocks.ids.includes(id)) return null;

  const { form, blocks, scroll, openOptions } = list;
  const index = blocks.ids.indexOf(id);
  const place = index + 1;
  return (
    <View testID="block" onLayout={(event) => scroll.onRowLayout(id, event)}>
      <SwipeToDelete onDelete={() => blocks.remove(index)}>
        <BlockRow
          form={form}
          path={`routine.blocks.${index}`}
          title={t`Block ${place}`}
          actions={blockActions({ form, blocks, index }, i18n)}
          onOpenOptions={() => openOptions(id)}
        >
          <Sortable.Handle>
            <View aria-hidden style={styles.handle}>
              <Menu size={18} color={theme.secondary} />
            </View>
          </Sortable.Handle>
        </BlockRow>
      </SwipeToDelete>
      <View style={[styles.hairline, { backgroundColor: theme.separator }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: 54 },
});
