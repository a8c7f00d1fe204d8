import { atom } from 'nanostores';

import { showFace } from './face';
import { followLink } from './moment';
import { showTimeAsText } from './time-text';

const $clockOffsetMs = atom(0);
const $moment = followLink($clockOffsetMs);

showFace($moment);
showTimeAsText($moment);

// The digits need no word and no button, so they don't wait for them.
void import('./surroundings').then(({ showSurroundings }) =>
  showSurroundings($moment, $clockOffsetMs),
);
