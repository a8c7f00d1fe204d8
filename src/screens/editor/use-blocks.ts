import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { LIMITS } from '@/core/limits';
import type { Block } from '@/core/routine';
import { useTapGuard } from '@/ui/tap-guard';

import type { TimerForm } from './timer-form';

/** The blocks of a round, and every way of changing their list. */
export interface Blocks {
  ids: string[];
  isFull: boolean;
  /** The block that Undo would bring back. */
  lastDeleted: Block | undefined;
  /** Also scrolls to the first of the new blocks. */
  insert(index: number, blocks: Block[]): void;
  replaceAll(blocks: Block[]): void;
  move(from: number, to: number): void;
  remove(index: number): void;
  undoDelete(): void;
}

export function useBlocks(form: TimerForm, scrollPast: (ids: string[]) => void): Blocks {
  const array = useFieldArray({ control: form.control, name: 'routine.blocks' });
  const tapGuard = useTapGuard();
  // Deletions can be undone one by one, until blocks are added.
  const [deletions, setDeletions] = useState<{ index: number; block: Block }[]>([]);
  const lastDeletion = deletions.at(-1);
  const ids = array.fields.map(({ id }) => id);

  function insertAndShow(index: number, blocks: Block[]): void {
    Keyboard.dismiss();
    array.insert(index, blocks, { shouldFocus: false });
    scrollPast(ids.slice(0, index));
  }

  return {
    ids,
    isFull: ids.length >= LIMITS.blocks,
    lastDeleted: lastDeletion?.block,
    insert(index, blocks) {
      setDeletions([]);
      insertAndShow(index, blocks);
    },
    replaceAll(blocks) {
      setDeletions([]);
      array.replace(blocks);
    },
    move: array.move,
    remove(index) {
      tapGuard.start();
      const block = { ...form.getValues(`routine.blocks.${index}`) };
      setDeletions([...deletions, { index, block }]);
      array.remove(index);
    },
    undoDelete() {
      if (!lastDeletion) return;
      tapGuard.start();
      setDeletions(deletions.slice(0, -1));
      insertAndShow(lastDeletion.index, [lastDeletion.block]);
    },
  };
}
