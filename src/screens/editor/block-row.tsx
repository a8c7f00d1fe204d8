import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACE } from '@/ui/theme';

import { ColorChoices, SoundChoices } from './block-choices';
import { BlockFields } from './block-fields';
import { Swatch } from './swatch';
import type { BlockPath, TimerForm } from './timer-form';

interface Props {
  form: TimerForm;
  path: BlockPath;
  /** "Block 2" or "Warm-up". */
  title: string;
  handle?: ReactNode;
  /** Under the colours and sounds, when those are open. */
  children?: ReactNode;
}

/** A block's name and length, with its colour and sound a tap away. */
export function BlockRow({ form, path, title, handle, children }: Props): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const [colorHex, soundId] = useWatch({
    control: form.control,
    name: [`${path}.colorHex`, `${path}.soundId`],
  });

  function toggle(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function choose(key: 'colorHex' | 'soundId', value: string | undefined): void {
    form.setValue(`${path}.${key}`, value, { shouldDirty: true });
  }

  return (
    <>
      <BlockFields form={form} path={path} title={title} handle={handle}>
        <Swatch
          role="button"
          aria-label={t`${title}: options`}
          aria-expanded={isOpen}
          color={colorHex}
          icon={isOpen ? ChevronUp : ChevronDown}
          onPress={toggle}
        />
      </BlockFields>
      {isOpen && (
        <View style={styles.options}>
          <ColorChoices value={colorHex} onChange={(value) => choose('colorHex', value)} />
          <SoundChoices value={soundId} onChange={(value) => choose('soundId', value)} />
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.l, paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
});
