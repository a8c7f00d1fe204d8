import type { HexColor } from '@/core/appearance';

import type { Paint } from './scene';

/** How far the glow reaches from a lit shape, in glyph units. */
export const GLOW_REACH = 11;

// A blur filter is slow on phones, so the glow is made of strokes that lie on top of each other.
// The wider a stroke is, the fainter it is, so that none of them shows an edge.
const STROKES = [
  { strokeWidth: 2 * GLOW_REACH, opacity: 0.01 },
  { strokeWidth: 18.4, opacity: 0.015 },
  { strokeWidth: 15.2, opacity: 0.021 },
  { strokeWidth: 12.3, opacity: 0.028 },
  { strokeWidth: 9.6, opacity: 0.036 },
  { strokeWidth: 7.1, opacity: 0.045 },
  { strokeWidth: 4.7, opacity: 0.056 },
  { strokeWidth: 2.4, opacity: 0.075 },
];

/** The soft halo that goes behind a lit path. */
export function glow(path: string, color: HexColor): Paint[] {
  return STROKES.map((stroke) => ({ path, color, ...stroke }));
}
