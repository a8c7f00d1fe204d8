import type { FaceStyle } from '../face-style';
import { CHECKMARK, glyph, glyphSet } from '../glyphs';
import { move } from '../path';
import { segmentPen, sevenSegments, slant, tipIntoCheckmark } from './segments';

const ADVANCE = 96;
const SLANT_DEGREES = 8;

const lean = (path: string): string => slant(path, SLANT_DEGREES);

const upright = sevenSegments(ADVANCE, {
  a: 'M14.2,3 Q17,0 22,0 L74,0 Q79,0 81.8,3 L68.8,16 27.2,16Z',
  f: 'M12,5.2 L25,18.2 25,59.8 16.3,68.5 13,68.5 9,64.5 9,13 Q9,8 12,5.2Z',
  g: 'M19.2,70 L27.2,62 68.8,62 76.8,70 68.8,78 27.2,78Z',
});

const DOT = 'M0,-8 Q8,-8 8,0 Q8,8 0,8 Q-8,8 -8,0 Q-8,-8 0,-8Z';

/** A bedside clock: slanted, mitred segments with hairline gaps, the unlit ones faintly there. */
export const sevenSegment: FaceStyle = {
  glyphs: glyphSet({
    digit: (digit) => glyph(lean(upright(digit)), ADVANCE, lean(upright('8'))),
    checkmark: tipIntoCheckmark(glyph(upright(CHECKMARK), ADVANCE, upright('8'))),
    pen: segmentPen((x, y) => lean(move(DOT, x, y))),
  }),
  labelWeight: 500,
  rowGap: 18,
  stripGap: 14,
  lowStripHeight: 50,
  padding: { x: 1, y: 0 },
  bleed: 4,
  checkmarkMotion: 'wipe',
  unlitOpacity: 0.07,
};
