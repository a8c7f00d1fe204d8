import type { Appearance, HexColor } from '@/core/appearance';
import { type ColorContext, faceColors } from '@/faces/colors';
import { mix, readableOn, SMALL_TEXT_CONTRAST } from '@/faces/hex-color';
import type { Inks } from '@/faces/schemes';

import { isTransparent } from '../transparency';

export interface SurfaceColors {
  /** A surface is too small for a bezel or a card's edge, so the style's panel fills it. */
  ground: HexColor;
  /** The ground is to be left out where the surface allows that. */
  isTransparent: boolean;
  /** The digits' colours, from the left and repeating. */
  inks: Inks;
  /** For small text. */
  label: HexColor;
}

export function surfaceColors(appearance: Appearance, context: ColorContext): SurfaceColors {
  const { panel, inks } = faceColors(appearance, context);
  return {
    ground: panel,
    isTransparent: isTransparent(appearance),
    inks,
    label: readableOn(panel, mix(inks[0], panel, 0.25), SMALL_TEXT_CONTRAST),
  };
}
