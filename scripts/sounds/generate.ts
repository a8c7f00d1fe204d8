import { writeFileSync } from 'node:fs';

import { SCORES } from './scores';
import { wavOf, wavPath } from './wav';

for (const [soundId, score] of Object.entries(SCORES)) {
  writeFileSync(wavPath(soundId), wavOf(score));
}
