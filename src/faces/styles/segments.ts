import { CHECKMARK, type Digit, type Glyph, glyph, GLYPH_HEIGHT, type Pen } from '../glyphs';
import { mapPoints, move, rectangle } from '../path';

// A cell's margins and cut corners are empty, so the tipped cell is this much smaller.
const EMPTY_CORNERS = 33;

// Segments go by their usual names: a to f clockwise from the top, and g across the middle.
const SPELLINGS: Record<Digit | typeof CHECKMARK, string> = {
  0: 'abcdef',
  1: 'bc',
  2: 'abdeg',
  3: 'abcdg',
  4: 'bcfg',
  5: 'acdfg',
  6: 'acdefg',
  7: 'abc',
  8: 'abcdefg',
  9: 'abcdfg',
  [CHECKMARK]: 'bcd',
};

/** A seven-segment cell, mirrored from three of its segments. */
export function sevenSegments(
  advance: number,
  { a, f, g }: Record<'a' | 'f' | 'g', string>,
): (character: keyof typeof SPELLINGS) => string {
  const across = (path: string): string => mapPoints(path, (x, y) => [advance - x, y]);
  const down = (path: string): string => mapPoints(path, (x, y) => [x, GLYPH_HEIGHT - y]);
  const segments = { a, b: across(f), c: across(down(f)), d: down(a), e: down(f), f, g };
  return (character) => pickSegments(segments, SPELLINGS[character]);
}

export function pickSegments(segments: Record<string, string>, names: string): string {
  return [...names].map((name) => segments[name]).join('');
}

/** A bar that comes to a point at both ends, so that two of them meet in a mitre. */
export function bar(x1: number, y1: number, x2: number, y2: number, thickness: number): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const cos = (x2 - x1) / length;
  const sin = (y2 - y1) / length;
  const half = thickness / 2;
  const far = length - half;
  const level = `M0,0 ${half},${-half} ${far},${-half} ${length},0 ${far},${half} ${half},${half}Z`;
  return mapPoints(level, (x, y) => [x1 + x * cos - y * sin, y1 + x * sin + y * cos]);
}

export const barPen: Pen = (x, y, width, height) =>
  rectangle(x + 1, y + 1, width - 2, height - 2, 3);

/** Draws oblongs as plain bars, and squares as the style's own dot. */
export function segmentPen(dot: (x: number, y: number) => string): Pen {
  return (x, y, width, height) =>
    width === height ? dot(x + width / 2, y + height / 2) : barPen(x, y, width, height);
}

/** Leans a path to the right, about the digits' middle. */
export function slant(path: string, degrees: number): string {
  const lean = Math.tan((degrees * Math.PI) / 180);
  return mapPoints(path, (x, y) => [x + (GLYPH_HEIGHT / 2 - y) * lean, y]);
}

/** Tips a cell by 45°, so that its lit bottom and right sides make a checkmark. */
export function tipIntoCheckmark({ lit, unlit, advance }: Glyph): Glyph {
  const middle = GLYPH_HEIGHT / 2;
  const shrink = GLYPH_HEIGHT / (GLYPH_HEIGHT + advance - EMPTY_CORNERS);
  const tip = (path: string): string =>
    mapPoints(move(path, -advance / 2, -middle), (x, y) => [
      middle + (x - y) * shrink,
      middle + (x + y) * shrink,
    ]);
  return glyph(tip(lit), GLYPH_HEIGHT, tip(unlit));
}
