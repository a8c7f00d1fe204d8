import type { Appearance, HexColor } from '@/core/appearance';
import { faceColors } from '@/faces/colors';
import { BLACK, readableOn, SMALL_TEXT_CONTRAST } from '@/faces/hex-color';

import FONT_METRICS from './font-metrics.json';
import { fontName, smallFontName } from './font-name';
import { surfaceColors, type SurfaceColors } from './surface-colors';

export interface Look {
  font: string;
  /** For the smallest faces, in which fine dots would blur. */
  smallFont: string;
  /** Absent where the style has no unlit dots or segments. */
  unlitFont?: string;
  hasHinge: boolean;
  hasGlow: boolean;
  /** For the system's light and dark modes. They differ only in the Transparent scheme. */
  light: SurfaceColors;
  dark: SurfaceColors;
  /** For the Dynamic Island and StandBy, which are always black. */
  onBlack: SurfaceColors;
}

export function lookOf(appearance: Appearance, phaseColor?: HexColor): Look {
  const { styleId } = appearance;
  return {
    font: fontName(appearance, 'lit'),
    smallFont: smallFontName(appearance),
    unlitFont: FONT_METRICS[styleId].hasUnlit ? fontName(appearance, 'unlit') : undefined,
    hasHinge: styleId === 'flip',
    hasGlow: faceColors(appearance, { isSystemDark: true }).hasGlow,
    light: surfaceColors(appearance, { phaseColor, isSystemDark: false }),
    dark: surfaceColors(appearance, { phaseColor, isSystemDark: true }),
    onBlack: colorsOnBlack(appearance, phaseColor),
  };
}

function colorsOnBlack(appearance: Appearance, phaseColor?: HexColor): SurfaceColors {
  const withoutPanel: Appearance = {
    ...appearance,
    styleId: 'dotMatrix',
    schemeId: appearance.schemeId === 'light' ? 'dark' : appearance.schemeId,
    customBackground: BLACK,
    customText:
      appearance.customText && readableOn(BLACK, appearance.customText, SMALL_TEXT_CONTRAST),
  };
  return surfaceColors(withoutPanel, { phaseColor, isSystemDark: true });
}
