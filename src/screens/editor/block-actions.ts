import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { AccessibilityInfo } from 'react-native';

import type { Action } from '@/ui/actions';

import type { TimerForm } from './timer-form';
import type { Blocks } from './use-blocks';

interface Target {
  form: TimerForm;
  blocks: Blocks;
  index: number;
  /** Duplicate and Delete call this, so that their result can be seen. */
  closeSheet?: () => void;
}

/** What can be done with one of the blocks of a round. */
export function blockActions({ form, blocks, index, closeSheet }: Target, i18n: I18n): Action[] {
  const count = blocks.ids.length;

  function moveBy(step: number): void {
    blocks.move(index, index + step);
    const place = index + step + 1;
    AccessibilityInfo.announceForAccessibility(i18n._(msg`Moved to place ${place} of ${count}`));
  }

  function duplicate(): void {
    closeSheet?.();
    blocks.insert(index + 1, [form.getValues(`routine.blocks.${index}`)]);
  }

  function remove(): void {
    closeSheet?.();
    blocks.remove(index);
  }

  const isFirst = index === 0;
  const isLast = index === count - 1;
  return [
    { label: i18n._(msg`Move up`), icon: ArrowUp, disabled: isFirst, onPress: () => moveBy(-1) },
    { label: i18n._(msg`Move down`), icon: ArrowDown, disabled: isLast, onPress: () => moveBy(1) },
    { label: i18n._(msg`Duplicate`), icon: Copy, disabled: blocks.isFull, onPress: duplicate },
    { label: i18n._(msg`Delete`), icon: Trash, tone: 'danger', onPress: remove },
  ];
}
