import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Block } from '@/core/routine';
import { SwitchRow } from '@/ui/switch-row';
import { useTapGuard } from '@/ui/tap-guard';

import { BlockRow } from './block-row';
import { BlockSheet } from './block-sheet';
import { useSheet } from './sheet';
import type { BlockPath, OptionalPart, TimerForm } from './timer-form';

interface OptionalBlock {
  form: TimerForm;
  path: BlockPath;
  isOn: boolean;
  setIsOn(isOn: boolean): void;
}

/** A block that a routine may go without. Switched off and on again, it comes back as it was. */
export function useOptionalBlock(
  form: TimerForm,
  part: OptionalPart,
  initial: Block,
): OptionalBlock {
  const path = `routine.${part}` as const;
  const tapGuard = useTapGuard();
  const [remembered, setRemembered] = useState(initial);
  const isOn = useWatch({
    control: form.control,
    name: 'routine',
    compute: (routine) => routine[part] !== undefined,
  });

  function setIsOn(turnsOn: boolean): void {
    const block = { ...(form.getValues(path) ?? remembered) };
    setRemembered(block);
    form.setValue(path, turnsOn ? block : undefined, { shouldDirty: true });
    // A page that is scrolled to its end moves when it gets shorter.
    if (!turnsOn) tapGuard.start();
  }

  return { form, path, isOn, setIsOn };
}

/** The block's switch, with the block under it while it is on. */
export function OptionalBlockRows({
  block,
  title,
}: {
  block: OptionalBlock;
  title: string;
}): ReactNode {
  const { form, path, isOn, setIsOn } = block;
  const sheet = useSheet();
  return (
    <>
      <SwitchRow title={title} value={isOn} onChange={setIsOn} />
      {isOn && <BlockRow form={form} path={path} title={title} onOpenOptions={sheet.open} />}
      {sheet.isOpen && <BlockSheet form={form} path={path} onClose={sheet.close} />}
    </>
  );
}
