import type { ReadingStatus } from '@/core/reading';

import type { FaceStyle } from './face-style';
import { type Character, GLYPH_HEIGHT, SIGN_HEIGHT } from './glyphs';
import { centredCell } from './layout';
import type { Box, PlacedPath } from './scene';

/** A sign is a little taller than a label, so that its strokes can be told apart from 6 m. */
export const SIGN_SIZE = GLYPH_HEIGHT / 5;
export const SIGN_STROKE = SIGN_SIZE / 3;
/** How much smaller a sign is shown than a pen draws it. */
export const SIGN_SCALE = SIGN_SIZE / SIGN_HEIGHT;

const MAX_SHARE_OF_STRIP = 0.85;

interface Sign {
  character: Character;
  /** How tall the character is drawn, in glyph units. */
  height: number;
}

export const SIGNS: Partial<Record<ReadingStatus, Sign>> = {
  gap: { character: 'hourglass', height: GLYPH_HEIGHT },
  paused: { character: 'pause', height: SIGN_HEIGHT },
  overtime: { character: '+', height: SIGN_HEIGHT },
};

export function signIn(style: FaceStyle, sign: Sign, box: Box): PlacedPath {
  const height = Math.min(SIGN_SIZE, box.height * MAX_SHARE_OF_STRIP);
  const path = style.glyphs[sign.character].lit;
  return { ...centredCell(style, sign.character, box, height / sign.height), path };
}

/** Every sign in a row, as a liquid crystal shows them while they are off. */
export function allSignsIn(style: FaceStyle, box: Box): PlacedPath[] {
  return Object.values(SIGNS).map((sign, index, { length }) => {
    const width = box.width / length;
    return signIn(style, sign, { ...box, x: box.x + index * width, width });
  });
}
