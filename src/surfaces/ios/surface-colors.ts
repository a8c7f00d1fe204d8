import type { Appearance, HexColor } from '@/core/appearance';
import { type ColorContext, faceColors } from '@/faces/colors';
import { mix, readableOn, SMALL_TEXT_CONTRAST } from '@/faces/hex-color';
import type { DigitColors } from '@/faces/schemes';

import { isTransparent } from '../transparency';

export interface SurfaceColors {
  /** A surface is too small for a bezel or a card's edge, so the style's panel fills it. */
  background: HexColor;
  /** The background is to be left out where the surface allows that. */
  isTransparent: boolean;
  /** The digits' colours, from the left and repeating. */
  digitColors: DigitColors;
  /** For small text. */
  label: HexColor;
}

export function surfaceColors(appearance: Appearance, context: ColorContext): SurfaceColors {
  const { panel, digitColors } = faceColors(appearance, context);
  return {
    background: panel,
    isTransparent: isTransparent(appearance),
    digitColors,
    label: readableOn(panel, mix(digitColors[0], panel, 0.25), SMALL_TEXT_CONTRAST),
  };
}
