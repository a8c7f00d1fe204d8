import { GLYPH_HEIGHT } from '../glyphs';
import { memoize } from '../memoize';
import { grow, move, outline, rectangle, repeat } from '../path';

export const CARD_MARGIN = 13;
export const LETTER_ADVANCE = 140;

const CARD_INSET = 3;
const CARD_RADIUS = 10;
const EDGE_THICKNESS = 2.8;
const SLIT_HEIGHT = 2.2;
// A letter's card is tall enough for an accent.
const LETTER_FLAP = { inset: 5, height: 114, slit: 6, radius: 12 };
const AXLE = { width: 7, height: 21 };

export interface CardPaths {
  face: string;
  topFlap: string;
  /** The flaps that have already fallen show their edges under the card. */
  nearEdge: string;
  farEdge: string;
  /** The gap between the two flaps, with a notch for each end of the axle. */
  slit: string;
  /** Where the bottom flap's upper edge catches the light. */
  gleam: string;
  axle: string;
}

/** The card behind a glyph of this advance, at this place and scale. */
export const cardPaths = memoize(
  (advance: number, left: number, top: number, scale: number): CardPaths => {
    const cell = { x: left, y: top, width: advance * scale, height: GLYPH_HEIGHT * scale };
    const { x, y, width, height } = grow(cell, -CARD_INSET * scale, CARD_MARGIN * scale);
    const radius = CARD_RADIUS * scale;
    const hinge = y + height / 2;
    const face = rectangle(x, y, width, height, radius);
    const axleEnds = (inset: number): string =>
      [x, x + width - AXLE.width]
        .map((end) => outline(grow({ x: end, y: hinge - AXLE.height / 2, ...AXLE }, -inset), 1))
        .join('');

    return {
      face,
      topFlap:
        rectangle(x, y, width, height / 2, radius) +
        rectangle(x, y + height / 4, width, height / 4),
      nearEdge: move(face, 0, EDGE_THICKNESS),
      farEdge: move(face, 0, 2 * EDGE_THICKNESS),
      slit: rectangle(x, hinge - SLIT_HEIGHT / 2, width, SLIT_HEIGHT) + axleEnds(0),
      gleam: rectangle(x, hinge + SLIT_HEIGHT / 2, width, 0.7),
      axle: axleEnds(1.4),
    };
  },
);

/** A small split card for each letter of a label, as on a departure board. */
export const letterCards = memoize((letterCount: number): string => {
  const { inset, height, slit, radius } = LETTER_FLAP;
  const flap = (y: number): string =>
    rectangle(inset, y, LETTER_ADVANCE - 2 * inset, height, radius);
  const card = flap((GLYPH_HEIGHT - slit) / 2 - height) + flap((GLYPH_HEIGHT + slit) / 2);
  return repeat(letterCount * LETTER_ADVANCE, LETTER_ADVANCE, (x) => move(card, x));
});
