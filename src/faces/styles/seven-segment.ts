import type { FaceStyle } from '../face-style';
import { CHECKMARK, glyph, glyphSet } from '../glyphs';
import { move } from '../path';
import { segmentLettering } from './segment-lettering';
import { barPen, segmentPen, sevenSegments, slant, tipIntoCheckmark } from './segments';

const ADVANCE = 96;
const SLANT_DEGREES = 8;

const lean = (path: string): string => slant(path, SLANT_DEGREES);

const upright = sevenSegments(ADVANCE, {
  a: 'M13.8,3.3 Q17,0 22,0 L74,0 Q79,0 82.2,3.3 L69.5,16 26.5,16Z',
  f: 'M12.3,4.8 L25,17.5 25,60.8 16.8,69 13,69 9,65 9,13 Q9,8 12.3,4.8Z',
  g: 'M18.7,70 L26.7,62 69.3,62 77.3,70 69.3,78 26.7,78Z',
});

const DOT = 'M0,-8 Q8,-8 8,0 Q8,8 0,8 Q-8,8 -8,0 Q-8,-8 0,-8Z';

/** A bedside clock: slanted, mitred segments with hairline gaps, the unlit ones faintly there. */
export const sevenSegment: FaceStyle = {
  glyphs: glyphSet({
    digit: (digit) => glyph(lean(upright(digit)), ADVANCE, lean(upright('8'))),
    checkmark: tipIntoCheckmark(glyph(upright(CHECKMARK), ADVANCE, upright('8'))),
    pen: segmentPen((x, y) => lean(move(DOT, x, y))),
  }),
  pen: barPen,
  lettering: segmentLettering(SLANT_DEGREES),
  labelWeight: 500,
  rowGap: 18,
  stripGap: 7,
  stripHeights: { row: 38, stack: 50 },
  padding: { x: 1, y: 0 },
  bleed: 4,
  checkmarkMotion: 'wipe',
  unlitOpacity: 0.07,
};
