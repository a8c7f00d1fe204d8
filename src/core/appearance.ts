export const STYLE_IDS = [
  'dotMatrix',
  'sevenSeg',
  'flip',
  'smallBig',
  'pocketLcd',
  'sixteenSeg',
  'crt',
] as const;
export const SCHEME_IDS = [
  'transparent',
  'dark',
  'light',
  'amber',
  'greenTerminal',
  'blueGlow',
  'vfdCyan',
  'sunset',
  'neonPink',
] as const;
export const PALETTE_IDS = ['none', 'rainbow', 'pastel', 'neon', 'sunset'] as const;
export const DOT_WEIGHTS = [1, 2, 3, 4, 5] as const;
export const DOT_SHAPES = ['square', 'round'] as const;
export const END_BEHAVIOURS = ['freeze', 'checkmark', 'overtime'] as const;

export type StyleId = (typeof STYLE_IDS)[number];
export type SchemeId = (typeof SCHEME_IDS)[number];
export type PaletteId = (typeof PALETTE_IDS)[number];
export type DotWeight = (typeof DOT_WEIGHTS)[number];
export type DotShape = (typeof DOT_SHAPES)[number];
export type EndBehaviour = (typeof END_BEHAVIOURS)[number];

/** `#RRGGBB`, in capitals. */
export type HexColor = string;

/** How a run is drawn, in the app, the viewer and the system surfaces alike. */
export interface Appearance {
  styleId: StyleId;
  dotWeight: DotWeight;
  dotShape: DotShape;
  schemeId: SchemeId;
  customText?: HexColor;
  customBackground?: HexColor;
  palette: PaletteId;
  colorByPhase: boolean;
  endBehaviour: EndBehaviour;
}

/** The part of an appearance that decides the shapes of the glyphs. */
export type StyleChoice = Pick<Appearance, 'styleId' | 'dotWeight' | 'dotShape'>;

export const DEFAULT_APPEARANCE: Appearance = {
  styleId: 'dotMatrix',
  dotWeight: 4,
  dotShape: 'square',
  schemeId: 'dark',
  palette: 'none',
  colorByPhase: false,
  endBehaviour: 'checkmark',
};
