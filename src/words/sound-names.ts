import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { SoundId } from '@/core/sounds';

export const SOUND_NAMES: Record<SoundId, MessageDescriptor> = {
  none: msg({ message: 'None', context: 'sound' }),
  chime: msg`Chime`,
  coin: msg`Coin`,
  levelup: msg`Level up`,
  fanfare: msg`Fanfare`,
  sparkle: msg`Sparkle`,
  sonar: msg`Sonar`,
  lullaby: msg`Lullaby`,
};
