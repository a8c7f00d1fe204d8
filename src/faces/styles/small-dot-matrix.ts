import type { DotShape } from '@/core/appearance';

import { traceBitmap } from '../bitmap';
import type { FaceStyle } from '../face-style';
import { type Character, CHECKMARK, type Glyph, glyph, glyphSet } from '../glyphs';
import { memoize } from '../memoize';
import { move } from '../path';
import { DOT_ADVANCE, DOT_PITCH, drawDotCharacter } from './dot-font';
import { dotMatrix } from './dot-matrix';

const COLON_DOTS = ['.', '.', '#', '.', '#', '.', '.'];
const CHECKMARK_DOTS = [
  '.........##',
  '........##.',
  '.......##..',
  '##....##...',
  '.##..##....',
  '..####.....',
  '...##......',
];

/**
 * Dot Matrix in heavy 5 × 7 dots, for surfaces that are too small for 8 × 12. The advances are
 * those of the large digits, so that one set of measures fits both.
 */
export const smallDotMatrix = memoize((shape: DotShape): FaceStyle => {
  const large = dotMatrix(5, shape);
  const { pen } = large;

  function centred(character: Character, path: string, width: number): Glyph {
    const { advance } = large.glyphs[character];
    return glyph(move(path, (advance - width) / 2), advance);
  }

  const glyphs = glyphSet({
    digit: (digit) => centred(digit, drawDotCharacter(digit, pen) ?? '', DOT_ADVANCE),
    checkmark: centred(CHECKMARK, traceBitmap(CHECKMARK_DOTS, pen, DOT_PITCH), 11 * DOT_PITCH),
    ':': centred(':', traceBitmap(COLON_DOTS, pen, DOT_PITCH), DOT_PITCH),
    pen,
  });
  return { ...large, glyphs, padding: { x: 0, y: 0 }, ground: undefined };
});
