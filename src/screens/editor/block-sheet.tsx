import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { type Action, ActionBar } from '@/ui/actions';
import { Section } from '@/ui/section';

import { SoundList } from './block-sound';
import { ColorPicker } from './color-picker';
import { Sheet } from './sheet';
import type { BlockPath, TimerForm } from './timer-form';

interface Props {
  form: TimerForm;
  path: BlockPath;
  subtitle?: string;
  actions?: Action[];
  onClose: () => void;
}

/** A block's colour and sound, and what can be done with it. */
export function BlockSheet({ form, path, subtitle, actions, onClose }: Props): ReactNode {
  const [name, colorHex, soundId] = useWatch({
    control: form.control,
    name: [`${path}.name`, `${path}.colorHex`, `${path}.soundId`],
  });

  function choose(key: 'colorHex' | 'soundId', value: string | undefined): void {
    form.setValue(`${path}.${key}`, value, { shouldDirty: true });
  }

  return (
    <Sheet title={name ?? ''} subtitle={subtitle} onClose={onClose}>
      {actions && (
        <Section>
          <ActionBar actions={actions} />
        </Section>
      )}
      <ColorPicker value={colorHex} onChange={(value) => choose('colorHex', value)} />
      <SoundList value={soundId} onChange={(value) => choose('soundId', value)} />
    </Sheet>
  );
}
