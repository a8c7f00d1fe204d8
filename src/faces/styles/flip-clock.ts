import type { Cell, FaceStyle } from '../face-style';
import { glyph, glyphSet } from '../glyphs';
import { BLACK, mix, WHITE } from '../hex-color';
import { move, rectangle } from '../path';
import { CARD_MARGIN, type CardPaths, cardPaths, LETTER_ADVANCE, letterCards } from './flip-card';
import { NUMERAL_WIDTH, NUMERALS } from './flip-numerals';
import { barPen } from './segments';
import { strokeLettering } from './stroke-font';

const ADVANCE = 114;

const glyphs = glyphSet({
  digit: (digit) => glyph(move(NUMERALS[digit], (ADVANCE - NUMERAL_WIDTH) / 2), ADVANCE),
  checkmark: glyph('M26,77 L43,60 71,88 133,18 151,34 72,123Z', 176),
  pen: (x, y, width, height) =>
    width === height ? rectangle(x + 3, y + 3, 14, 14, 7) : rectangle(x, y, width, height, 3),
});

function cardOf({ character = '0', x, y, scale }: Cell): CardPaths {
  return cardPaths(glyphs[character].advance, x, y, scale);
}

/** Gives one path for a part of all the cards. */
function partsOf(cells: Cell[]): (part: keyof CardPaths) => string {
  const cards = cells.filter(({ character }) => character !== ':').map(cardOf);
  return (part) => cards.map((card) => card[part]).join('');
}

/** Split cards with a hinge line. */
export const flipClock: FaceStyle = {
  glyphs,
  pen: barPen,
  lettering: {
    ...strokeLettering({ advance: LETTER_ADVANCE, width: 90, strokeWidth: 22 }),
    cards: letterCards,
  },
  labelWeight: 700,
  rowGap: 2 * CARD_MARGIN + 12,
  stripGap: CARD_MARGIN + 6,
  stripHeights: { row: 36, stack: 50 },
  padding: { x: 0, y: 0 },
  overhang: CARD_MARGIN + 6,
  bleed: CARD_MARGIN,
  checkmarkMotion: 'flip',
  digitMotion: 'flip',
  card: (cell, { panel }) => [{ path: cardOf(cell).face, color: panel }],
  ground: ({ cells }, { panel, isDark }) => {
    const every = partsOf(cells);
    const shade = isDark ? 0.24 : 0.11;
    return [
      { path: every('farEdge'), color: mix(panel, BLACK, 2 * shade) },
      { path: every('nearEdge'), color: mix(panel, BLACK, shade) },
    ];
  },
  cover: ({ cells }, { panel, isDark }) => {
    const every = partsOf(cells);
    return [
      { path: every('topFlap'), color: BLACK, opacity: isDark ? 0.11 : 0.04 },
      { path: every('gleam'), color: WHITE, opacity: 0.14 },
      // A dark slit across a light card would make a 0 look like an 8.
      { path: every('slit'), color: mix(panel, BLACK, isDark ? 0.85 : 0.35) },
      { path: every('axle'), color: mix(panel, WHITE, 0.3) },
    ];
  },
};
