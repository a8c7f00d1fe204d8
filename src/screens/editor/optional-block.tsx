import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Block } from '@/core/routine';
import { SwitchRow } from '@/ui/switch-row';
import { useTapGuard } from '@/ui/tap-guard';

import { BlockRow } from './block-row';
import { BlockSheet } from './block-sheet';
import { useSheet } from './sheet';
import type { OptionalPart, TimerForm } from './timer-form';

interface Props {
  form: TimerForm;
  part: OptionalPart;
  title: string;
  /** What the block is when it is switched on for the first time. */
  initial: Block;
}

/** A switch, with its block under it while it is on. Off and on again, the block is as it was. */
export function OptionalBlock({ form, part, title, initial }: Props): ReactNode {
  const path = `routine.${part}` as const;
  const tapGuard = useTapGuard();
  const sheet = useSheet();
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

  return (
    <>
      <SwitchRow title={title} value={isOn} onChange={setIsOn} />
      {isOn && <BlockRow form={form} path={path} title={title} onOpenOptions={sheet.open} />}
      {sheet.isOpen && <BlockSheet form={form} path={path} onClose={sheet.close} />}
    </>
  );
}
