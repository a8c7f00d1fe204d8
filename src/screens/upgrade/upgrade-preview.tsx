import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { type Appearance, DEFAULT_APPEARANCE } from '@/core/appearance';
import { pomodoro } from '@/core/modes';
import { readingAt } from '@/core/reading';
import { withOverridesCleared } from '@/core/settings';
import type { UpgradeReason } from '@/core/upgrade-link';
import { playSound } from '@/state/feedback';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { IconPicture } from '@/ui/icon-picture';
import { RoutineBar } from '@/ui/routine-bar';
import { ICON_NAMES, PALETTE_NAMES, SCHEME_NAMES, STYLE_NAMES } from '@/words/appearance-names';
import { SOUND_NAMES } from '@/words/sound-names';
import { pomodoroNames } from '@/words/timer-names';

import { Hero, HeroFace } from './hero';

const CUSTOM_COLORS: Partial<Appearance> = { customText: '#FFE45C', customBackground: '#1D3FD1' };
const SAMPLE_APPEARANCE: Partial<Appearance> = {
  ...DEFAULT_APPEARANCE,
  styleId: 'flip',
  schemeId: 'sunset',
};

/** Previews the Pro feature that someone tapped. The sample is a Pomodoro, so a phase shows too. */
export function UpgradePreview({ reason }: { reason: UpgradeReason }): ReactNode {
  const app = useApp();
  const { t, i18n } = useLingui();
  const { iconId, soundId, colorByPhase } = reason.choice ?? {};
  const sample = pomodoro(pomodoroNames(i18n));
  const name = nameOf(reason);

  return (
    <Hero
      title={name ? t(name) : t`Make it your own`}
      detail={
        name ? t`Part of Pro. Buy once, keep for good.` : t`One purchase, never a subscription.`
      }
    >
      {iconId ? (
        <IconPicture iconId={iconId} size={128} />
      ) : (
        <HeroFace
          appearance={withOverridesCleared(appearanceFor(reason))}
          reading={readingAt(sample, 0)}
        />
      )}
      {(reason.feature === 'editor' || colorByPhase) && <RoutineBar routine={sample.routine} />}
      {soundId && (
        <Button
          variant="secondary"
          icon={Play}
          label={t`Play the sound`}
          onPress={() => playSound(app, soundId)}
        />
      )}
    </Hero>
  );
}

function appearanceFor({ feature, choice }: UpgradeReason): Partial<Appearance> {
  if (feature === 'editor') return { colorByPhase: true };
  if (feature === 'colors') return CUSTOM_COLORS;
  return choice ?? SAMPLE_APPEARANCE;
}

function nameOf({ feature, choice = {} }: UpgradeReason): MessageDescriptor | undefined {
  if (feature === 'editor') return msg`Your own timers`;
  if (feature === 'colors') return msg`Any colour you like`;
  if (choice.styleId) return STYLE_NAMES[choice.styleId];
  if (choice.dotShape) return msg`Round dots`;
  if (choice.schemeId) return SCHEME_NAMES[choice.schemeId];
  if (choice.palette) return PALETTE_NAMES[choice.palette];
  if (choice.colorByPhase) return msg`Colour by phase`;
  if (choice.soundId) return SOUND_NAMES[choice.soundId];
  return choice.iconId && ICON_NAMES[choice.iconId];
}
