import type { ReadingStatus } from '@/core/reading';

import type { FaceStyle } from './face-style';
import { type Character, GLYPH_HEIGHT, SIGN_HEIGHT } from './glyphs';
import { centredCell } from './layout';
import { memoize } from './memoize';
import { move, repeat } from './path';
import type { Box, PlacedPath } from './scene';

const UNLIT_SIGN_HEIGHT = 28;

interface Sign {
  character: Character;
  height: number;
}

export const SIGNS: Partial<Record<ReadingStatus, Sign>> = {
  gap: { character: 'hourglass', height: GLYPH_HEIGHT },
  paused: { character: 'pause', height: SIGN_HEIGHT },
  overtime: { character: '+', height: SIGN_HEIGHT },
};

export function signIn(style: FaceStyle, sign: Sign, box: Box, height = box.height): PlacedPath {
  const path = style.glyphs[sign.character].lit;
  return { ...centredCell(style, sign.character, box, height / sign.height), path };
}

/** Every sign in a row, as a liquid crystal shows them while they are off. */
export function allSignsIn(style: FaceStyle, box: Box): PlacedPath[] {
  return Object.values(SIGNS).map((sign, index, { length }) => {
    const width = box.width / length;
    return signIn(style, sign, { ...box, x: box.x + index * width, width }, UNLIT_SIGN_HEIGHT);
  });
}

const sideBySide = memoize((path: string, advance: number, length: number) =>
  repeat(length, advance, (x) => move(path, x)),
);

/** Warning tape: as many whole stripes as span the box. */
export function stripesIn({ glyphs: { stripe } }: FaceStyle, box: Box): PlacedPath {
  const count = Math.ceil((box.width * GLYPH_HEIGHT) / (box.height * stripe.advance));
  const length = count * stripe.advance;
  const scale = box.width / length;
  const path = sideBySide(stripe.lit, stripe.advance, length);
  return { path, x: box.x, y: box.y + (box.height - GLYPH_HEIGHT * scale) / 2, scale };
}
