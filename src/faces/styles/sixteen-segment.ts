import type { FaceStyle } from '../face-style';
import { glyph, glyphSet } from '../glyphs';
import { createLettering } from '../lettering';
import { move } from '../path';
import { segmentPen, slant } from './segments';
import {
  drawStarburstCharacter,
  STARBURST,
  STARBURST_ADVANCE,
  STARBURST_CHECKMARK,
} from './starburst-font';

const lean = (path: string): string => slant(path, 4);

function draw(character: string): string | undefined {
  const path = drawStarburstCharacter(character);
  return path && lean(path);
}

const pen = segmentPen(15, (x, y) => move('M0,-10 10,0 0,10 -10,0Z', x, y));
const UNLIT = lean(STARBURST);

/** A starburst display with its diagonals, which also spells the phase's name. */
export const sixteenSegment: FaceStyle = {
  glyphs: glyphSet(
    (digit) => glyph(draw(digit) ?? '', STARBURST_ADVANCE, UNLIT),
    glyph(lean(STARBURST_CHECKMARK), STARBURST_ADVANCE, UNLIT),
    (...box) => lean(pen(...box)),
  ),
  lettering: createLettering(STARBURST_ADVANCE, draw),
  labelWeight: 500,
  rowGap: 18,
  stripGap: 12,
  padding: { x: 0, y: 3 },
  bleed: 6,
  checkmarkMotion: 'wipe',
  unlitOpacity: 0.085,
  light: (path, color, { isDark }) => [
    ...(isDark ? [{ path, color, opacity: 0.14, strokeWidth: 4 }] : []),
    { path, color },
  ],
};
