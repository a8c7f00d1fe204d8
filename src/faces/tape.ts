import type { FaceStyle } from './face-style';
import { GLYPH_HEIGHT } from './glyphs';
import { memoize } from './memoize';
import { move, repeat } from './path';
import type { Box, FaceContent, PlacedPath } from './scene';
import { SIGN_SCALE } from './signs';

/** A band across the face, so that a warning or overtime shows by shape as well as by colour. */
export type Tape = 'dashed' | 'solid' | 'striped';

const WARNING_TAPES = { first: 'dashed', second: 'solid' } as const;
// In the pen's units, in which a stroke is 20 wide. The gaps are as long as the dashes.
const DASH_LENGTH = 40;

export function tapeFor({ status, warning }: FaceContent): Tape | undefined {
  return status === 'overtime' ? 'striped' : warning && WARNING_TAPES[warning];
}

export function tapeIn(style: FaceStyle, tape: Tape, box: Box): PlacedPath {
  if (tape === 'striped') return stripesIn(style, box);

  const length = box.width / SIGN_SCALE;
  const gapCount = tape === 'dashed' ? Math.floor(length / (2 * DASH_LENGTH)) : 0;
  const dashLength = length / (2 * gapCount + 1);
  const dash = style.pen(0, 0, dashLength, box.height / SIGN_SCALE);
  const path = sideBySide(dash, 2 * dashLength, length + dashLength);
  return { path, x: box.x, y: box.y, scale: SIGN_SCALE };
}

/** As many whole stripes as span the box. */
function stripesIn({ glyphs: { stripe } }: FaceStyle, box: Box): PlacedPath {
  const count = Math.ceil((box.width * GLYPH_HEIGHT) / (box.height * stripe.advance));
  const length = count * stripe.advance;
  const scale = box.width / length;
  const path = sideBySide(stripe.lit, stripe.advance, length);
  return { path, x: box.x, y: box.y + (box.height - GLYPH_HEIGHT * scale) / 2, scale };
}

const sideBySide = memoize((path: string, advance: number, length: number) =>
  repeat(length, advance, (x) => move(path, x)),
);
