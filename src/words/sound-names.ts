import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { BlockSoundId } from '@/core/sounds';

export const SOUND_NAMES: Record<BlockSoundId | 'warning', MessageDescriptor> = {
  none: msg({ message: 'None', context: 'sound' }),
  chime: msg`Chime`,
  rising: msg`Rising`,
  falling: msg`Falling`,
  warning: msg`Warning`,
  coin: msg`Coin`,
  levelup: msg`Level up`,
  fanfare: msg`Fanfare`,
  sparkle: msg`Sparkle`,
  sonar: msg`Sonar`,
  lullaby: msg`Lullaby`,
};
