import type { AudibleSound } from '@/core/sounds';

import chime from '../assets/sounds/chime.wav?url';
import coin from '../assets/sounds/coin.wav?url';
import falling from '../assets/sounds/falling.wav?url';
import fanfare from '../assets/sounds/fanfare.wav?url';
import levelup from '../assets/sounds/levelup.wav?url';
import lullaby from '../assets/sounds/lullaby.wav?url';
import rising from '../assets/sounds/rising.wav?url';
import sonar from '../assets/sounds/sonar.wav?url';
import sparkle from '../assets/sounds/sparkle.wav?url';
import warning from '../assets/sounds/warning.wav?url';

export type Sound = Exclude<AudibleSound, 'beep'>;

export const SOUND_URLS: Record<Sound, string> = {
  chime,
  coin,
  falling,
  fanfare,
  levelup,
  lullaby,
  rising,
  sonar,
  sparkle,
  warning,
};
