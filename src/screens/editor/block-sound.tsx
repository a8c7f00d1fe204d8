import { useLingui } from '@lingui/react/macro';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BLOCK_SOUND_IDS, type BlockSoundId, knownSound } from '@/core/sounds';
import { getSoundChoice, playSound } from '@/state/feedback';
import { useApp } from '@/state/use-app';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';
import { SOUND_NAMES } from '@/words/sound-names';

interface SoundListProps {
  /** A block without a sound of its own plays the one in Settings. */
  value: string | undefined;
  onChange: (soundId: BlockSoundId | undefined) => void;
}

/** Choosing a sound plays it. */
export function SoundList({ value, onChange }: SoundListProps): ReactNode {
  const { t } = useLingui();
  const app = useApp();
  const chosen = value === undefined ? undefined : knownSound(value);

  function choose(soundId: BlockSoundId | undefined): void {
    onChange(soundId);
    playSound(app, soundId ?? getSoundChoice(app).soundId);
  }

  return (
    <Section
      title={t`Sound at its end`}
      footer={t`Tap a sound to hear it. End a rest with Rising and an effort with Falling, and you can hear what comes next.`}
    >
      {[undefined, ...BLOCK_SOUND_IDS].map((soundId) => (
        <Row
          key={soundId ?? 'settings'}
          title={soundId ? t(SOUND_NAMES[soundId]) : t`As in Settings`}
          isSelected={soundId === chosen}
          onPress={() => choose(soundId)}
        />
      ))}
    </Section>
  );
}

/** The line under a block's name that says which sound it has. */
export function OwnSound({ soundId }: { soundId: string }): ReactNode {
  const { t } = useLingui();
  const theme = useTheme();
  const sound = t(SOUND_NAMES[knownSound(soundId)]);
  const Icon = soundId === 'none' ? VolumeX : Volume2;
  return (
    <View accessible aria-label={t`Sound at its end: ${sound}`} style={styles.ownSound}>
      <Icon size={13} color={theme.secondary} />
      <Text variant="caption" tone="secondary">
        {sound}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // It overlaps the empty lower edge of the name's field, and lets taps through to it.
  ownSound: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: -10,
    marginBottom: SPACE.s,
    pointerEvents: 'none',
  },
});
