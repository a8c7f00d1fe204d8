import type { DotShape } from '@/core/appearance';
import { traceBitmap } from '@/faces/bitmap';
import {
  type Character,
  CHECKMARK,
  type Glyph,
  glyph,
  type Glyphs,
  glyphSet,
} from '@/faces/glyphs';
import { move } from '@/faces/path';
import { DOT_ADVANCE, DOT_PITCH, drawDotCharacter } from '@/faces/styles/dot-font';
import { dotMatrix } from '@/faces/styles/dot-matrix';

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
export function smallDotGlyphs(shape: DotShape): Glyphs {
  const { glyphs, pen } = dotMatrix(5, shape);

  function centred(character: Character, path: string, width: number): Glyph {
    const { advance } = glyphs[character];
    return glyph(move(path, (advance - width) / 2), advance);
  }

  return glyphSet({
    digit: (digit) => centred(digit, drawDotCharacter(digit, pen) ?? '', DOT_ADVANCE),
    checkmark: centred(CHECKMARK, traceBitmap(CHECKMARK_DOTS, pen, DOT_PITCH), 11 * DOT_PITCH),
    ':': centred(':', traceBitmap(COLON_DOTS, pen, DOT_PITCH), DOT_PITCH),
    pen,
  });
}
