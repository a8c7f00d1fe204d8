import type { FaceStyle } from '../face-style';
import { type Digit, glyph, GLYPH_HEIGHT, glyphSet } from '../glyphs';
import { mapPoints, move, rectangle } from '../path';
import { strokeLettering } from './stroke-font';

const ADVANCE = 99;
const NUMERAL_WIDTH = 88;
const SMALL = 0.42;

const SIX =
  'M28,0 L80,0 80,37 38,37 38,50 62,50 Q88,50 88,76 L88,112 Q88,140 60,140 L28,140 Q0,140 0,112 ' +
  'L0,28 Q0,0 28,0Z M38,85 L38,105 50,105 50,85Z';

// Each numeral is a solid block with rounded corners and narrow openings, as on a poster.
const NUMERALS: Record<Digit, string> = {
  0:
    'M28,0 L60,0 Q88,0 88,28 L88,112 Q88,140 60,140 L28,140 Q0,140 0,112 L0,28 Q0,0 28,0Z' +
    'M38,36 L38,104 50,104 50,36Z',
  1: 'M4,0 L66,0 66,103 88,103 88,140 2,140 2,103 25,103 25,37 4,37Z',
  2:
    'M2,0 L60,0 Q88,0 88,28 L88,61 Q88,89 60,89 L38,89 38,102 88,102 88,140 0,140 0,79 ' +
    'Q0,51 28,51 L50,51 50,38 2,38Z',
  3:
    'M0,0 L60,0 Q88,0 88,28 L88,50 Q88,65 76,69 Q88,73 88,88 L88,112 Q88,140 60,140 L0,140 0,102 ' +
    '50,102 50,88 12,88 12,52 50,52 50,38 0,38Z',
  4: 'M0,0 L37,0 37,66 49,66 49,0 88,0 88,140 49,140 49,104 28,104 Q0,104 0,76Z',
  5:
    'M0,0 L84,0 84,38 38,38 38,51 60,51 Q88,51 88,79 L88,112 Q88,140 60,140 L0,140 0,102 50,102 ' +
    '50,89 0,89Z',
  6: SIX,
  7: 'M0,0 L88,0 88,38 59,140 16,140 46,38 0,38Z',
  8:
    'M28,0 L60,0 Q88,0 88,28 L88,50 Q88,65 76,69 Q88,73 88,88 L88,112 Q88,140 60,140 L28,140 ' +
    'Q0,140 0,112 L0,88 Q0,73 12,69 Q0,65 0,50 L0,28 Q0,0 28,0Z' +
    'M38,34 L38,53 50,53 50,34Z M38,85 L38,105 50,105 50,85Z',
  9: mapPoints(SIX, (x, y) => [NUMERAL_WIDTH - x, GLYPH_HEIGHT - y]),
};

/** Heavy, blocky digits: the minutes huge and the seconds small, until the last minute. */
export const smallAndBig: FaceStyle = {
  glyphs: glyphSet({
    digit: (digit) => glyph(move(NUMERALS[digit], (ADVANCE - NUMERAL_WIDTH) / 2), ADVANCE),
    checkmark: glyph('M12,75 L42,45 70,73 136,7 166,37 70,133Z', 178),
    pen: rectangle,
  }),
  pen: rectangle,
  lettering: strokeLettering({ advance: 130, width: 112, strokeWidth: 32 }),
  labelWeight: 900,
  rowGap: 10,
  stripGap: 6,
  stripHeights: { row: 34, stack: 50 },
  padding: { x: 0, y: 0 },
  bleed: 1,
  checkmarkMotion: 'stamp',
  groupScales: (parts) => {
    if (parts.length === 1) return [1];
    if (parts.length === 3) return [1, 1, SMALL];
    return Number(parts[0]) > 0 ? [1, SMALL] : [SMALL, 1];
  },
};
