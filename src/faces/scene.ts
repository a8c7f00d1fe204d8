import type { HexColor } from '@/core/appearance';
import type { Reading } from '@/core/reading';

/** What a face is asked to show. Its `time` may be the minutes alone, and a dash leaves a place empty. */
export type FaceContent = Pick<Reading, 'status' | 'time' | 'label' | 'phase' | 'warning'>;

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

/** Scale about the origin, then move to `x` and `y`. */
export interface Placement {
  x: number;
  y: number;
  scale: number;
}

export interface PlacedPath extends Placement {
  path: string;
}

/** A gradient of a shape's colour through evenly spaced opacities, in the path's own units. */
export type Fade =
  | { kind: 'vertical'; top: number; bottom: number; opacities: number[] }
  | { kind: 'radial'; x: number; y: number; radius: number; opacities: number[] };

export interface Paint {
  /** SVG path data, filled by the non-zero rule. */
  path: string;
  color: HexColor;
  opacity?: number;
  fade?: Fade;
  /** When present, the path is stroked this wide with round joins, and not filled. */
  strokeWidth?: number;
  /** Moves the path this far down and to the right, as for a shadow. */
  offset?: number;
}

export interface Shape extends Omit<Paint, 'offset'>, Placement {
  opacity: number;
}

/** `flip` plays whenever the sprite's character changes, the others once as it appears. */
export type Motion = 'flip' | 'wipe' | 'scan' | 'stamp' | 'blink';

/** Shapes that change together, and so are redrawn together. */
export interface Sprite {
  /** Names the place, such as `digit-0`, and stays the same from tick to tick. */
  id: string;
  /** Whole points that hold all the shapes. */
  box: Box;
  /** Placed in the scene, not in the box. */
  shapes: Shape[];
  character?: string;
  motion?: Motion;
  /** The shapes without the character: what a sprite flips from when it first appears. */
  blank?: Shape[];
}

/** One line in the system font, centred in its box and narrowed if it would not fit. */
export interface SystemText {
  text: string;
  box: Box;
  fontSize: number;
  fontWeight: 500 | 700 | 900;
  color: HexColor;
}

/** One of the stopwatch's two small places, with all that it can show. */
export interface HundredthsPlace {
  /** How long each digit shows. */
  unitMs: number;
  box: Box;
  /** From 0 to 9. */
  digits: Sprite[];
}

/** A face at one instant, in points, from back to front. */
export interface Scene {
  sprites: Sprite[];
  texts: SystemText[];
  /** The stopwatch's tenths and hundredths. A countdown has none. */
  hundredths: HundredthsPlace[];
}

/** Whether a sprite can be left as it was drawn. */
export function isSameSprite(first: Sprite, second: Sprite): boolean {
  return isEqual(first, second);
}

function isEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isRecord(first) || !isRecord(second)) return false;
  return Object.keys({ ...first, ...second }).every((key) => isEqual(first[key], second[key]));
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
