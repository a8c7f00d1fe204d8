import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { PaletteId, SchemeId, StyleId } from '@/core/appearance';
import type { IconId } from '@/core/settings';

export const STYLE_NAMES: Record<StyleId, MessageDescriptor> = {
  dotMatrix: msg`Dot Matrix`,
  sevenSeg: msg`7-Segment`,
  flip: msg`Flip Clock`,
  smallBig: msg`Small & Big`,
  pocketLcd: msg`Pocket LCD`,
  sixteenSeg: msg`16-Segment`,
  crt: msg`CRT`,
};

export const SCHEME_NAMES: Record<SchemeId, MessageDescriptor> = {
  transparent: msg`Transparent`,
  dark: msg`Dark`,
  light: msg`Light`,
  amber: msg`Amber`,
  greenTerminal: msg`Green Terminal`,
  blueGlow: msg`Blue Glow`,
  vfdCyan: msg`VFD Cyan`,
  sunset: msg`Sunset`,
  neonPink: msg`Neon Pink`,
};

export const PALETTE_NAMES: Record<PaletteId, MessageDescriptor> = {
  none: msg`One colour`,
  rainbow: msg`Rainbow`,
  pastel: msg`Pastel`,
  neon: msg`Neon`,
  sunset: msg`Sunset`,
};

export const ICON_NAMES: Record<IconId, MessageDescriptor> = {
  default: msg({ message: 'Classic', comment: 'The default app icon' }),
  amber: msg`Amber`,
  terminal: msg`Terminal`,
  pocketLcd: msg`Pocket LCD`,
  vfdCyan: msg`VFD Cyan`,
};
