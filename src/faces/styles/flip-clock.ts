import type { Cell, FaceStyle } from '../face-style';
import { type Digit, glyph, GLYPH_HEIGHT, glyphSet } from '../glyphs';
import { BLACK, mix, WHITE } from '../hex-color';
import { mapPoints, move, rectangle } from '../path';

const ADVANCE = 108;
const NUMERAL_WIDTH = 80;
const CARD_INSET = 3;
const CARD_MARGIN = 15;
const CARD_RADIUS = 9;
const HINGE_Y = GLYPH_HEIGHT / 2;

const SIX =
  'M77,36 L55,36 C54,24 50,18 42,18 C28,18 23,32 22,61 C27,53 36,49 46,49 C68,49 80,65 80,93 ' +
  'C80,123 65,140 41,140 C11,140 0,120 0,73 C0,24 12,0 42,0 C63,0 75,12 77,36Z' +
  'M41,67 C29,67 23,77 23,94 C23,112 29,122 41,122 C52,122 58,112 58,94 C58,77 52,67 41,67Z';

// A bold, narrow grotesque with level terminals, as printed on the cards of station clocks.
const NUMERALS: Record<Digit, string> = {
  0:
    'M40,0 C68,0 80,19 80,58 L80,82 C80,121 68,140 40,140 C12,140 0,121 0,82 L0,58 C0,19 12,0 40,0Z' +
    'M40,18 C27,18 23,29 23,54 L23,86 C23,111 27,122 40,122 C53,122 57,111 57,86 L57,54 ' +
    'C57,29 53,18 40,18Z',
  1: 'M40,1 L58,1 58,139 34,139 34,40 10,40 10,24 C27,23 37,16 40,1Z',
  2:
    'M2,47 C1,17 14,0 41,0 C65,0 79,15 79,39 C79,60 68,73 51,88 C37,100 30,108 28,119 L79,119 ' +
    '79,139 1,139 C1,109 12,94 33,75 C49,61 56,53 56,39 C56,26 51,19 41,19 C29,19 24,28 24,47Z',
  3:
    'M3,41 C3,14 16,0 40,0 C64,0 77,13 77,36 C77,51 71,61 59,65 C73,69 80,80 80,99 ' +
    'C80,125 65,140 40,140 C14,140 1,126 0,97 L22,97 C22,113 28,121 40,121 C51,121 57,113 57,98 ' +
    'C57,82 50,76 31,76 L31,58 C48,58 55,53 55,38 C55,25 50,19 40,19 C30,19 25,26 25,41Z',
  4: 'M44,1 L69,1 69,90 82,90 82,109 69,109 69,139 47,139 47,109 -2,109 -2,88Z M47,33 L18,90 47,90Z',
  5:
    'M11,1 L74,1 74,21 29,21 25,55 C30,49 37,46 47,46 C68,46 80,62 80,91 C80,122 65,140 39,140 ' +
    'C15,140 2,126 1,101 L23,101 C24,114 29,121 39,121 C51,121 57,111 57,92 C57,73 52,64 40,64 ' +
    'C32,64 26,69 24,79 L4,78Z',
  6: SIX,
  7: 'M2,1 L78,1 78,20 C58,50 45,92 42,139 L17,139 C21,94 35,54 55,21 L2,21Z',
  8:
    'M40,0 C63,0 77,13 77,35 C77,49 71,60 60,64 C73,69 80,80 80,99 C80,125 66,140 40,140 ' +
    'C14,140 0,125 0,99 C0,80 7,69 20,64 C9,60 3,49 3,35 C3,13 17,0 40,0Z' +
    'M40,18 C30,18 25,25 25,37 C25,50 30,57 40,57 C50,57 55,50 55,37 C55,25 50,18 40,18Z' +
    'M40,75 C28,75 23,83 23,98 C23,114 28,122 40,122 C52,122 57,114 57,98 C57,83 52,75 40,75Z',
  9: mapPoints(SIX, (x, y) => [NUMERAL_WIDTH - x, GLYPH_HEIGHT - y]),
};

const glyphs = glyphSet(
  (digit) => glyph(move(NUMERALS[digit], (ADVANCE - NUMERAL_WIDTH) / 2), ADVANCE),
  glyph('M26,77 L43,60 71,88 133,18 151,34 72,123Z', 176),
  (x, y, width, height) =>
    width === height ? rectangle(x + 3, y + 3, 14, 14, 7) : rectangle(x, y, width, height, 3),
);

function hingeOf({ character = '0', x, y, scale }: Cell): [left: number, right: number, y: number] {
  const { advance } = glyphs[character];
  return [x + CARD_INSET * scale, x + (advance - CARD_INSET) * scale, y + HINGE_Y * scale];
}

/** Split cards with a hinge line. */
export const flipClock: FaceStyle = {
  glyphs,
  labelWeight: 700,
  rowGap: 2 * (CARD_MARGIN + CARD_INSET),
  stripGap: CARD_MARGIN + 10,
  padding: { x: 0, y: CARD_MARGIN },
  // The checkmark's card is up to twice the size of a digit's.
  bleed: 2 * CARD_MARGIN,
  checkmarkMotion: 'flip',
  digitMotion: 'flip',
  card: (advance, { panel }) => {
    const height = GLYPH_HEIGHT + 2 * CARD_MARGIN;
    const path = rectangle(CARD_INSET, -CARD_MARGIN, advance - 2 * CARD_INSET, height, CARD_RADIUS);
    return [{ path, color: panel }];
  },
  cover: ({ cells }, { panel, isDark }) => {
    const onEachCard = (draw: (left: number, right: number, y: number) => string): string =>
      cells.map((cell) => draw(...hingeOf(cell))).join('');
    const band = (top: number, height: number): string =>
      onEachCard((left, right, y) => rectangle(left, y + top, right - left, height));
    const atEnds = (inset: number, width: number, height: number): string =>
      onEachCard((left, right, y) =>
        [left + inset, right - inset - width]
          .map((x) => rectangle(x, y - height / 2, width, height, 1))
          .join(''),
      );
    return [
      { path: band(0, 3), color: BLACK, opacity: 0.18 },
      { path: band(-1, 2) + atEnds(0, 6, 21), color: mix(panel, BLACK, isDark ? 0.85 : 0.3) },
      { path: atEnds(1.2, 3.4, 17), color: mix(panel, WHITE, 0.25) },
    ];
  },
};
