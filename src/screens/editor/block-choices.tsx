import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BLOCK_COLORS } from '@/core/block-colors';
import { endSound, SOUND_IDS, type SoundId } from '@/core/sounds';
import { getSoundChoice, playSound } from '@/state/feedback';
import { useSettings } from '@/state/settings';
import { useApp } from '@/state/use-app';
import { Chip, Chips } from '@/ui/chip';
import { Text } from '@/ui/text';
import { FieldLabel } from '@/ui/text-field';
import { SOUND_NAMES } from '@/words/sound-names';

import { Swatch } from './swatch';

const COLORS = [
  { hex: BLOCK_COLORS.red, name: msg`Red` },
  { hex: BLOCK_COLORS.orange, name: msg`Orange` },
  { hex: BLOCK_COLORS.yellow, name: msg`Yellow` },
  { hex: BLOCK_COLORS.green, name: msg`Green` },
  { hex: BLOCK_COLORS.blue, name: msg`Blue` },
  { hex: BLOCK_COLORS.purple, name: msg`Purple` },
  { hex: BLOCK_COLORS.pink, name: msg`Pink` },
];

interface Props {
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function ColorChoices({ value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const { colorByPhase } = useSettings();
  return (
    <View role="radiogroup" aria-label={t`Colour`}>
      <FieldLabel>{t`Colour`}</FieldLabel>
      <View style={styles.swatches}>
        {COLORS.map(({ hex, name }) => (
          <Swatch
            key={hex}
            role="radio"
            aria-label={t(name)}
            aria-checked={hex === value}
            color={hex}
            icon={hex === value ? Check : undefined}
            onPress={() => onChange(hex)}
          />
        ))}
      </View>
      {!colorByPhase && (
        <Text variant="caption" tone="secondary">
          {t`To see it on the digits, switch on “Colour by phase” in Settings.`}
        </Text>
      )}
    </View>
  );
}

/** Choosing a sound plays it. A block without its own follows Settings. */
export function SoundChoices({ value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const app = useApp();
  const chosen =
    value === undefined ? undefined : (SOUND_IDS.find((id) => id === value) ?? 'chime');

  function choose(soundId: SoundId | undefined): void {
    onChange(soundId);
    playSound(app, endSound({ ended: { soundId } }, getSoundChoice(app)));
  }

  return (
    <View role="radiogroup" aria-label={t`Sound at its end`}>
      <FieldLabel>{t`Sound at its end`}</FieldLabel>
      <Chips>
        {[undefined, ...SOUND_IDS].map((soundId) => (
          <Chip
            key={soundId ?? 'settings'}
            role="radio"
            aria-checked={soundId === chosen}
            label={soundId ? t(SOUND_NAMES[soundId]) : t`As in Settings`}
            tone="text"
            onPress={() => choose(soundId)}
          />
        ))}
      </Chips>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
});
