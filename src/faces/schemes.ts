import type { HexColor, PaletteId, SchemeId } from '@/core/appearance';

export type DigitColors = [HexColor, ...HexColor[]];

export interface Scheme {
  text: HexColor;
  background: HexColor;
  /** Pocket LCD's glass under this scheme's backlight. Unlit, it is grey-green. */
  backlight?: HexColor;
  /** Lit styles have a halo in this scheme. */
  glows?: boolean;
  /** What the background fades to, above and below. The horizon is the lightest. */
  sky?: { zenith: HexColor; horizon: HexColor };
}

export const SCHEMES: Record<Exclude<SchemeId, 'transparent'>, Scheme> = {
  dark: { text: '#F5F3EE', background: '#000000' },
  light: { text: '#1A1917', background: '#F4F1EA' },
  amber: { text: '#FFB000', background: '#120A00', glows: true, backlight: '#F2A72E' },
  greenTerminal: { text: '#3DFF6E', background: '#021006', glows: true, backlight: '#86D95B' },
  blueGlow: { text: '#5CACFF', background: '#030A20', glows: true, backlight: '#7DB6FA' },
  vfdCyan: { text: '#5FFBE0', background: '#031213', glows: true, backlight: '#5CDCC8' },
  sunset: {
    text: '#FFD9A0',
    background: '#54164F',
    glows: true,
    backlight: '#F8B686',
    sky: { zenith: '#170C3A', horizon: '#A32F2B' },
  },
  neonPink: { text: '#FF47B0', background: '#14021A', glows: true, backlight: '#F88CC6' },
};

/** Four colours span each palette for `MM:SS`. The rest are for times with hours. */
export const PALETTES: Record<Exclude<PaletteId, 'none'>, DigitColors> = {
  rainbow: ['#FF4B44', '#FFC61A', '#35D461', '#2E9BFF', '#B565FF', '#FF5FB4'],
  pastel: ['#FFB0C4', '#FFE3A1', '#ADEBCB', '#AECBFF', '#D8B9FF', '#FFC8A8'],
  neon: ['#FF2BD1', '#14F1FF', '#C3FF14', '#A45CFF', '#FF7A14', '#14FF9C'],
  sunset: ['#FFCB47', '#FF8F3D', '#FF5470', '#CF52D6', '#8F6BFF', '#5C86FF'],
};
