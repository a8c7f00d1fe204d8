import type { FaceColors } from '../colors';
import { BLACK, mix, WHITE } from '../hex-color';
import { memoize } from '../memoize';
import { grow, rectangle, repeat } from '../path';
import type { Box, Fade, Paint } from '../scene';

export const LINE_PITCH = 10;
export const LINE_GAP = 3;

// The glass bulges as a superellipse with this exponent.
const SQUARENESS = 9;
const RIM_WIDTH = 4;

const tubePaths = memoize(
  (middleX: number, middleY: number, halfWidth: number, halfHeight: number) => {
    const bulge = (share: number): number => Math.sign(share) * Math.abs(share) ** (2 / SQUARENESS);
    const points = repeat(2 * Math.PI, Math.PI / 60, (angle) => {
      const x = middleX + halfWidth * bulge(Math.cos(angle));
      const y = middleY + halfHeight * bulge(Math.sin(angle));
      return `${x.toFixed(1)},${y.toFixed(1)} `;
    });

    // The dark lines fall between those of the digits, and end at the rim.
    const firstLine = Math.ceil((middleY - halfHeight + LINE_GAP) / LINE_PITCH) * LINE_PITCH;
    const lines = repeat(middleY + halfHeight - firstLine, LINE_PITCH, (down) => {
      const fromMiddle = Math.abs(firstLine + down - middleY) / halfHeight;
      const reach = halfWidth * (1 - fromMiddle ** SQUARENESS) ** (1 / SQUARENESS);
      return rectangle(middleX - reach, firstLine + down - LINE_GAP / 2, 2 * reach, LINE_GAP);
    });
    return { glass: `M${points}Z`, lines };
  },
);

/** The glass with its unlit scan lines, brightest in the middle, and the rim around it. */
export function tube(
  bounds: Box,
  { background, controls, digitColors, isDark }: FaceColors,
): Paint[] {
  const { width, height } = grow(bounds, -RIM_WIDTH / 2);
  const x = bounds.x + bounds.width / 2;
  const y = bounds.y + bounds.height / 2;
  const { glass, lines } = tubePaths(x, y, width / 2, height / 2);
  const opacities = isDark ? [0.22, 0.19, 0.12, 0.02] : [0.02, 0.04, 0.09, 0.24];
  const fade: Fade = { kind: 'radial', x, y, radius: Math.hypot(width, height) / 2, opacities };
  return [
    { path: glass, color: digitColors.length > 1 ? controls : digitColors[0], fade },
    { path: lines, color: BLACK, opacity: isDark ? 0.45 : 0.06 },
    {
      path: glass,
      color: mix(background, isDark ? WHITE : BLACK, isDark ? 0.13 : 0.7),
      strokeWidth: RIM_WIDTH,
    },
  ];
}
