import type { HexColor } from '@/core/appearance';

import type { Paint } from './scene';

/** How far the glow reaches from a lit shape, in glyph units. */
export const GLOW_REACH = 10;
// A thumbnail's or a label's glow would be too narrow to see, and as costly to draw as any other.
const MIN_REACH_PT = 4;

// A blur filter is slow on phones, so the glow is made of strokes that lie on top of each other.
// The wider a stroke is, the fainter it is, so that none of them shows an edge.
const STROKES = [
  { strokeWidth: 2 * GLOW_REACH, opacity: 0.012 },
  { strokeWidth: 16.2, opacity: 0.018 },
  { strokeWidth: 13, opacity: 0.024 },
  { strokeWidth: 10.2, opacity: 0.03 },
  { strokeWidth: 7.8, opacity: 0.035 },
  { strokeWidth: 5.6, opacity: 0.04 },
  { strokeWidth: 3.6, opacity: 0.048 },
  { strokeWidth: 1.7, opacity: 0.07 },
];

/** The soft halo that goes behind a lit path that is drawn at `scale` points a unit. */
export function glow(path: string, color: HexColor, scale: number): Paint[] {
  if (GLOW_REACH * scale < MIN_REACH_PT) return [];
  return STROKES.map((stroke) => ({ path, color, ...stroke }));
}
