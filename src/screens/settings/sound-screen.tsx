import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Coins from 'lucide-react-native/icons/coins';
import Moon from 'lucide-react-native/icons/moon';
import Radar from 'lucide-react-native/icons/radar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { SOUND_IDS, type SoundId } from '@/core/sounds';
import { playSound } from '@/state/feedback';
import { useApp } from '@/state/use-app';
import { ProBadge } from '@/ui/pro-badge';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { SOUND_NAMES } from '@/words/sound-names';

import { PreviewedPage } from './previewed-page';
import { useSettingControls } from './use-setting-controls';

const ICONS: Record<SoundId, LucideIcon> = {
  none: VolumeX,
  chime: Bell,
  coin: Coins,
  levelup: ChevronsUp,
  fanfare: Trophy,
  sparkle: Sparkles,
  sonar: Radar,
  lullaby: Moon,
};

export function SoundScreen(): ReactNode {
  const app = useApp();
  const { t } = useLingui();
  const { settings, isLocked, choose } = useSettingControls();

  function playAndChoose(soundId: SoundId): void {
    playSound(app, soundId);
    choose({ soundId });
  }

  return (
    <PreviewedPage title={t`Completion sound`}>
      <Section footer={t`Tap a sound to hear it. A block with a sound of its own plays that one.`}>
        {SOUND_IDS.map((soundId) => (
          <Row
            key={soundId}
            icon={ICONS[soundId]}
            title={t(SOUND_NAMES[soundId])}
            isSelected={soundId === settings.soundId}
            onPress={() => playAndChoose(soundId)}
          >
            {isLocked({ soundId }) && <ProBadge />}
          </Row>
        ))}
      </Section>
    </PreviewedPage>
  );
}
