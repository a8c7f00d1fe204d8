import type { Cell, FaceStyle } from '../face-style';
import { glyph, GLYPH_HEIGHT, glyphSet } from '../glyphs';
import { BLACK, mix, WHITE } from '../hex-color';
import { grow, move, outline, rectangle } from '../path';
import type { Box } from '../scene';
import { NUMERAL_WIDTH, NUMERALS } from './flip-numerals';

const ADVANCE = 114;
const CARD_INSET = 3;
const CARD_MARGIN = 13;
const CARD_RADIUS = 10;
const AXLE = { width: 7, height: 21 };

const glyphs = glyphSet({
  digit: (digit) => glyph(move(NUMERALS[digit], (ADVANCE - NUMERAL_WIDTH) / 2), ADVANCE),
  checkmark: glyph('M26,77 L43,60 71,88 133,18 151,34 72,123Z', 176),
  pen: (x, y, width, height) =>
    width === height ? rectangle(x + 3, y + 3, 14, 14, 7) : rectangle(x, y, width, height, 3),
});

function cardOf({ character = '0', x, y, scale }: Cell): Box {
  return {
    x: x + CARD_INSET * scale,
    y: y - CARD_MARGIN * scale,
    width: (glyphs[character].advance - 2 * CARD_INSET) * scale,
    height: (GLYPH_HEIGHT + 2 * CARD_MARGIN) * scale,
  };
}

function cardPath(cell: Cell): string {
  return outline(cardOf(cell), CARD_RADIUS * cell.scale);
}

function topFlap(cell: Cell): string {
  const { x, y, width, height } = cardOf(cell);
  const radius = CARD_RADIUS * cell.scale;
  return (
    rectangle(x, y, width, height / 2, radius) + rectangle(x, y + height / 4, width, height / 4)
  );
}

function alongHinge(cell: Cell, top: number, thickness: number): string {
  const { x, y, width, height } = cardOf(cell);
  return rectangle(x, y + height / 2 + top, width, thickness);
}

function axleEnds(cell: Cell, inset: number): string {
  const { x, y, width, height } = cardOf(cell);
  const end = (left: number): string =>
    outline(grow({ x: left, y: y + (height - AXLE.height) / 2, ...AXLE }, -inset), 1);
  return end(x) + end(x + width - AXLE.width);
}

function onEachCard(cells: Cell[], draw: (cell: Cell) => string): string {
  return cells.map((cell) => (cell.character === ':' ? '' : draw(cell))).join('');
}

/** Split cards with a hinge line. */
export const flipClock: FaceStyle = {
  glyphs,
  labelWeight: 700,
  rowGap: 2 * CARD_MARGIN + 12,
  stripGap: CARD_MARGIN + 11,
  lowStripHeight: 42,
  padding: { x: 0, y: 0 },
  overhang: CARD_MARGIN + 6,
  // The checkmark's card is up to twice the size of a digit's.
  bleed: 2 * CARD_MARGIN,
  checkmarkMotion: 'flip',
  digitMotion: 'flip',
  card: (cell, { panel }) => [{ path: cardPath(cell), color: panel }],
  // The flaps that have already fallen show their edges under each card.
  ground: ({ cells }, { panel, isDark }) =>
    [2, 1].map((depth) => ({
      path: onEachCard(cells, (cell) => move(cardPath(cell), 0, depth * 2.8)),
      color: mix(panel, BLACK, depth * (isDark ? 0.24 : 0.11)),
    })),
  cover: ({ cells }, { panel, isDark }) => {
    const slits = onEachCard(cells, (cell) => alongHinge(cell, -1.1, 2.2) + axleEnds(cell, 0));
    return [
      { path: onEachCard(cells, topFlap), color: BLACK, opacity: isDark ? 0.11 : 0.04 },
      {
        path: onEachCard(cells, (cell) => alongHinge(cell, 1.1, 0.7)),
        color: WHITE,
        opacity: 0.14,
      },
      { path: slits, color: mix(panel, BLACK, isDark ? 0.85 : 0.35) },
      { path: onEachCard(cells, (cell) => axleEnds(cell, 1.4)), color: mix(panel, WHITE, 0.3) },
    ];
  },
};
