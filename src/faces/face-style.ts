import type { HexColor } from '@/core/appearance';

import type { FaceColors } from './colors';
import type { Character, Glyphs, Pen } from './glyphs';
import type { Box, Motion, Paint, Placement, SystemText } from './scene';

/** A place for one glyph. It has no character where a short row is padded. */
export interface Cell extends Placement {
  character?: Character;
}

/** A strip for a label lies above the digits, and one for the hundredths below them. */
export type StripUse = 'label' | 'hundredths' | 'none';

/** Where a face's parts lie, in glyph units, with the digits' top left corner as the origin. */
export interface Layout {
  cells: Cell[];
  /** The stopwatch's two small places, in the strip. */
  hundredths: Cell[];
  digits: Box;
  /** The band for the label, the hundredths, the status's sign and a warning's tape. */
  strip: Box;
  stripUse: StripUse;
  /** The digits, the strip and the style's padding. */
  bounds: Box;
  /** From glyph units to points. */
  fit: Placement;
}

/** A style's own alphabet for labels, as tall as its digits. */
export interface Lettering {
  advance: number;
  /** One path for a line of capitals, or nothing if the alphabet lacks one of them. */
  spell: (line: string) => string | undefined;
  /** When present, the letters are centre lines, which are stroked this wide. */
  strokeWidth?: number;
  /** The cards that a line of stroked letters is printed on. */
  cards?: (letterCount: number) => string;
}

/** All that sets one style apart from the others. Lengths are in glyph units. */
export interface FaceStyle {
  glyphs: Glyphs;
  /** Draws the tape of a warning. */
  pen: Pen;
  lettering: Lettering;
  /** For a label in the system font. */
  labelWeight: SystemText['fontWeight'];
  /** Between stacked rows of digits. */
  rowGap: number;
  /** Between the digits and the strip. */
  stripGap: number;
  /** For digits in one row and in a stack. A stack is narrow, so its label may need two lines. */
  stripHeights: { row: number; stack: number };
  padding: { x: number; y: number };
  /** How far cards reach above and below the digits. */
  overhang?: number;
  /** How far a shadow, slant or card reaches beyond a glyph's cell. */
  bleed: number;
  /** The face sits in a case of its own, which is centred as a whole and grows into spare room. */
  hasCase?: boolean;
  /** The checkmark keeps its size, so as to stay on the grid of dots or scan lines. */
  hasGrid?: boolean;
  checkmarkMotion: Motion;
  digitMotion?: Motion;
  /** The sizes of the time's parts, from the left. Without this, all are full size. */
  groupScales?: (parts: string[]) => number[];
  /** Paints a lit path, where a flat fill is not enough. */
  light?: (path: string, color: HexColor, colors: FaceColors) => Paint[];
  /** What a glyph is printed on, and moves with. */
  card?: (cell: Cell, colors: FaceColors) => Paint[];
  /** What lies still behind the digits. */
  ground?: (layout: Layout, colors: FaceColors) => Paint[];
  /** What lies still in front of them. */
  cover?: (layout: Layout, colors: FaceColors) => Paint[];
  /** How strongly each cell's unlit path shows. Without this, it is left out. */
  unlitOpacity?: number;
  /** An empty strip shows every sign, unlit. */
  showsUnlitSigns?: boolean;
}
