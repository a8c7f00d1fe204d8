import type { FaceStyle } from '../face-style';
import { type Glyph, glyph, glyphSet } from '../glyphs';
import { move } from '../path';
import { segmentLettering } from './segment-lettering';
import { barPen, segmentPen, tipIntoCheckmark } from './segments';
import { drawStarburstCharacter, STARBURST_ADVANCE } from './starburst-font';

function cell(character: string): Glyph {
  const lit = drawStarburstCharacter(character);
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
  pen: barPen,
  lettering: segmentLettering(0),
  labelWeight: 500,
  rowGap: 16,
  stripGap: 7,
  stripHeights: { row: 38, stack: 50 },
  padding: { x: 0, y: 0 },
  bleed: 6,
  checkmarkMotion: 'wipe',
  unlitOpacity: 0.075,
};
