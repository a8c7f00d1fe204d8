import { type Appearance, DEFAULT_APPEARANCE, type HexColor } from '@/core/appearance';
import type { IconId } from '@/core/settings';
import { faceColors } from '@/faces/colors';
import { faceStyle } from '@/faces/face-scene';
import { GLYPH_HEIGHT } from '@/faces/glyphs';
import { isDarkColor } from '@/faces/hex-color';
import { createPainter } from '@/faces/painter';
import { rectangle } from '@/faces/path';
import type { Fade, Placement } from '@/faces/scene';
import { shapeSvg } from '@/faces/svg';

// The minutes of one Pomodoro.
const DIGITS = ['2', '5'] as const;
const UNLIT_OPACITY = 0.07;
const BLOOM = { spread: 0.028, opacity: 0.6 };

function appearanceWith(choices: Partial<Appearance>): Appearance {
  return { ...DEFAULT_APPEARANCE, ...choices };
}

export const ICON_APPEARANCES: Record<IconId, Appearance> = {
  default: appearanceWith({}),
  amber: appearanceWith({ schemeId: 'amber', dotShape: 'round' }),
  terminal: appearanceWith({ styleId: 'crt', schemeId: 'greenTerminal' }),
  pocketLcd: appearanceWith({ styleId: 'pocketLcd' }),
  vfdCyan: appearanceWith({ styleId: 'sixteenSeg', schemeId: 'vfdCyan' }),
};

/** For where the system keeps only an icon's outline. */
export const SILHOUETTE = appearanceWith({ customText: '#FFFFFF', dotWeight: 5 });

interface Composition {
  /** The side of the square picture. */
  size: number;
  /** The digits' diagonal, as a share of that side, so that it says which circle holds them. */
  diagonal: number;
  /** How far the unlit dots or segments show, if at all. Only an LED panel reaches the edges. */
  unlit?: 'behindDigits' | 'toEdges';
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
    opacities: [0.09, 0.04, 0],
  };
  return shapeSvg({ ...square, color: panel }) + shapeSvg({ ...square, color: text, fade });
}

/** The soft light around digits that shine. Unlike a face, a still picture can afford a blur. */
export function bloomSvg(appearance: Appearance, { size, diagonal }: Composition): string {
  if (!isDarkColor(groundColor(appearance))) return '';
  const spread = size * diagonal * BLOOM.spread;
  const digits = digitsSvg(appearance, { size, diagonal });
  const region = `filterUnits="userSpaceOnUse" x="0" y="0" width="${size}" height="${size}"`;
  return (
    `<filter id="bloom" ${region}><feGaussianBlur stdDeviation="${spread}"/></filter>` +
    `<g filter="url(#bloom)" opacity="${BLOOM.opacity}">${digits}</g>`
  );
}

export function digitsSvg(appearance: Appearance, { size, diagonal, unlit }: Composition): string {
  const style = faceStyle(appearance);
  // An icon has a blurred bloom in place of the face's glow.
  const colors = { ...faceColors(appearance, { isSystemDark: true }), hasGlow: false };
  const [color] = colors.digitColors;
  const cell = style.glyphs[0];
  const scale = (size * diagonal) / Math.hypot(2 * cell.advance, GLYPH_HEIGHT);
  const fit = { x: size / 2 - cell.advance * scale, y: (size - GLYPH_HEIGHT * scale) / 2, scale };
  const painter = createPainter({ ...style, unlitOpacity: UNLIT_OPACITY }, colors, fit);

  const digits = DIGITS.map((digit, index) => ({
    path: style.glyphs[digit].lit,
    x: index * cell.advance,
    y: 0,
    scale: 1,
  }));
  const isPanel = unlit === 'toEdges' && appearance.styleId === 'dotMatrix';
  const unlitCells = isPanel ? panelCells(cell.advance) : digits;
  const shapes = [
    ...(unlit ? unlitCells : []).flatMap((at) => painter.unlit({ ...at, path: cell.unlit }, color)),
    ...digits.flatMap((digit) => painter.lit(digit, color)),
  ];
  return shapes.map(shapeSvg).join('');
}

/** The two digits' cells and the ten around them, which together fill an icon. */
function panelCells(advance: number): Placement[] {
  return [-1, 0, 1, 2].flatMap((column) =>
    [-1, 0, 1].map((row) => ({ x: column * advance, y: row * GLYPH_HEIGHT, scale: 1 })),
  );
}
