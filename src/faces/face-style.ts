import type { HexColor } from '@/core/appearance';

import type { FaceColors } from './colors';
import type { Character, Glyphs } from './glyphs';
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
  /** The band for the label, the hundredths, and the sign of a pause, a gap or overtime. */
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
}

/** All that sets one style apart from the others. Lengths are in glyph units. */
export interface FaceStyle {
  glyphs: Glyphs;
  lettering?: Lettering;
  /** Thickens letters that would look spindly at a label's size. */
  letterStroke?: number;
  /** For a label in the system font. */
  labelWeight: SystemText['fontWeight'];
  /** Between stacked rows of digits. */
  rowGap: number;
  /** Between the digits and the strip. */
  stripGap: number;
  /** A lower strip for when the digits are in one row, where a case or cards leave little height. */
  lowStripHeight?: number;
  padding: { x: number; y: number };
  /** How far cards reach above and below the digits. */
  overhang?: number;
  /** How far a glow, slant or card reaches beyond a glyph's cell. */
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
