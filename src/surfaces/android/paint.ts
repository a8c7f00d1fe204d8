import type { HexColor } from '@/core/appearance';
import type { BackgroundGradient } from '@/faces/colors';
import type { Fade, Size } from '@/faces/scene';

import type { Argb, Gradient } from './plan';

/** From `#RRGGBB` or `#RRGGBBAA`. */
export function argb(color: string, opacity = 1): Argb {
  const alpha = Math.round(parseInt(color.slice(7) || 'FF', 16) * opacity);
  return `#${alpha.toString(16).padStart(2, '0')}${color.slice(1, 7)}`.toUpperCase();
}

export function fadeGradient(fade: Fade, color: HexColor): Gradient {
  const stops = fade.opacities.map((opacity, index, { length }) => ({
    color: argb(color, opacity),
    position: index / (length - 1),
  }));
  if (fade.kind === 'vertical') {
    return { isRadial: false, fromX: 0, fromY: fade.top, toX: 0, toY: fade.bottom, stops };
  }
  const { x, y, radius } = fade;
  return { isRadial: true, fromX: x, fromY: y, toX: x + radius, toY: y, stops };
}

export function backgroundGradient(
  { direction, colors, locations }: BackgroundGradient,
  size: Size,
): Gradient {
  return {
    isRadial: false,
    fromX: 0,
    fromY: 0,
    toX: direction === 'across' ? size.width : 0,
    toY: direction === 'down' ? size.height : 0,
    stops: colors.map((color, index) => ({ color: argb(color), position: locations[index] ?? 1 })),
  };
}
