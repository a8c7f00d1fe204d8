import type { Appearance, HexColor } from '@/core/appearance';
import { type ColorContext, faceColors } from '@/faces/colors';
import { mix, readableOn, SMALL_TEXT_CONTRAST } from '@/faces/hex-color';

import { isTransparent } from '../transparency';

export interface SurfaceColors {
  /** A surface is too small for a bezel or a card's edge, so the style's panel fills it. */
  background: HexColor;
  /** The background is to be left out where the surface allows that. */
  isTransparent: boolean;
  /** From the left and repeating. With none, the digits take the system's primary text colour. */
  digitColors: readonly HexColor[];
  /** For small text. Without it, small text takes the system's secondary text colour. */
  label?: HexColor;
}

export function surfaceColors(appearance: Appearance, context: ColorContext): SurfaceColors {
  const { panel, digitColors } = faceColors(appearance, context);
  if (isTransparent(appearance)) {
    // Only the system knows what lies behind a transparent surface, and what can be read on it.
    const chosenColors = hasChosenColor(appearance, context) ? digitColors : [];
    return { background: panel, isTransparent: true, digitColors: chosenColors };
  }
  const label = readableOn(panel, mix(digitColors[0], panel, 0.25), SMALL_TEXT_CONTRAST);
  return { background: panel, isTransparent: false, digitColors, label };
}

function hasChosenColor(appearance: Appearance, { phaseColor }: ColorContext): boolean {
  const { palette, customText, colorByPhase } = appearance;
  return (
    palette !== 'none' || customText !== undefined || (colorByPhase && phaseColor !== undefined)
  );
}
