import { type Appearance, DEFAULT_APPEARANCE, type HexColor } from '@/core/appearance';
import type { IconId } from '@/core/settings';
import { faceColors } from '@/faces/colors';
import { faceStyle } from '@/faces/face-scene';
import { GLYPH_HEIGHT } from '@/faces/glyphs';
import { createPainter } from '@/faces/painter';
import { rectangle } from '@/faces/path';
import type { Fade } from '@/faces/scene';

import { shapeSvg } from '../faces/svg';

// The minutes of one Pomodoro.
const DIGITS = ['2', '5'] as const;
const UNLIT_OPACITY = 0.1;

function look(choices: Partial<Appearance>): Appearance {
  return { ...DEFAULT_APPEARANCE, ...choices };
}

export const ICON_LOOKS: Record<IconId, Appearance> = {
  default: look({}),
  amber: look({ schemeId: 'amber', dotShape: 'round' }),
  terminal: look({ styleId: 'crt', schemeId: 'greenTerminal' }),
  pocketLcd: look({ styleId: 'pocketLcd' }),
  vfdCyan: look({ styleId: 'sixteenSeg', schemeId: 'vfdCyan' }),
};

/** For where the system keeps only an icon's outline. */
export const SILHOUETTE = look({ customText: '#FFFFFF' });

interface Framing {
  /** The side of the square picture. */
  size: number;
  /** The digits' diagonal, as a share of that side, so that it says which circle holds them. */
  diagonal: number;
  hasUnlit: boolean;
}

export function groundColor(appearance: Appearance): HexColor {
  return faceColors(appearance, { isSystemDark: true }).panel;
}

/** The panel, with the digits' light spilling over it, or with daylight on an LCD's glass. */
export function groundSvg(appearance: Appearance, size: number): string {
  const { panel, text } = faceColors(appearance, { isSystemDark: true });
  const square = { path: rectangle(0, 0, size, size), opacity: 1, x: 0, y: 0, scale: 1 };
  const fade: Fade = {
    kind: 'radial',
    x: size / 2,
    y: size * 0.4,
    radius: size * 0.8,
    opacities: [0.15, 0.09, 0.02],
  };
  return shapeSvg({ ...square, color: panel }) + shapeSvg({ ...square, color: text, fade });
}

export function digitsSvg(appearance: Appearance, { size, diagonal, hasUnlit }: Framing): string {
  const style = faceStyle(appearance);
  const colors = faceColors(appearance, { isSystemDark: true });
  const { advance } = style.glyphs[0];
  const scale = (size * diagonal) / Math.hypot(2 * advance, GLYPH_HEIGHT);
  const fit = { x: size / 2 - advance * scale, y: (size - GLYPH_HEIGHT * scale) / 2, scale };
  const painter = createPainter(
    { ...style, unlitOpacity: hasUnlit ? UNLIT_OPACITY : 0 },
    colors,
    fit,
  );

  const shapes = DIGITS.flatMap((digit, index) => {
    const { lit, unlit } = style.glyphs[digit];
    const at = { x: index * advance, y: 0, scale: 1 };
    const [ink] = colors.inks;
    return [
      ...painter.unlit({ ...at, path: unlit }, ink),
      ...painter.lit({ ...at, path: lit }, ink),
    ];
  });
  return shapes.map(shapeSvg).join('');
}
