import type { FaceStyle } from '../face-style';
import { type Glyph, glyph, glyphSet } from '../glyphs';
import { createLettering } from '../lettering';
import { move } from '../path';
import { segmentPen, tipIntoCheckmark } from './segments';
import { drawStarburstCharacter, STARBURST_ADVANCE } from './starburst-font';

const LETTER_SPACING = 16;

function cell(character: string): Glyph {
  const lit = drawStarburstCharacter(character) ?? '';
  return glyph(lit, STARBURST_ADVANCE, drawStarburstCharacter('█'));
}

/** A starburst display with its diagonals, which also spells the phase's name. */
export const sixteenSegment: FaceStyle = {
  glyphs: glyphSet({
    digit: cell,
    checkmark: tipIntoCheckmark(cell('┘')),
    hourglass: cell('⌛'),
    pen: segmentPen((x, y) => move('M0,-10 10,0 0,10 -10,0Z', x, y)),
  }),
  lettering: createLettering(STARBURST_ADVANCE + LETTER_SPACING, (character) => {
    const path = drawStarburstCharacter(character);
    return path && move(path, LETTER_SPACING / 2);
  }),
  letterStroke: 5,
  labelWeight: 500,
  rowGap: 16,
  stripGap: 12,
  padding: { x: 0, y: 3 },
  bleed: 6,
  checkmarkMotion: 'wipe',
  unlitOpacity: 0.075,
  light: (path, color, { isDark }) => [
    ...(isDark ? [{ path, color, opacity: 0.16, strokeWidth: 3 }] : []),
    { path, color },
  ],
};
