import { type Digit, GLYPH_HEIGHT, type Pen } from '../glyphs';
import { mapPoints } from '../path';

// Segments go by their usual names: a to f clockwise from the top, and g across the middle.
const SEVEN_SEGMENT_DIGITS = 'abcdef bc abdeg abcdg bcfg acdfg acdefg abc abcdefg abcdfg'.split(
  ' ',
);

/** A seven-segment cell, mirrored from three of its segments. */
export function sevenSegments(
  advance: number,
  { a, f, g }: Record<'a' | 'f' | 'g', string>,
): (digit: Digit) => string {
  const across = (path: string): string => mapPoints(path, (x, y) => [advance - x, y]);
  const down = (path: string): string => mapPoints(path, (x, y) => [x, GLYPH_HEIGHT - y]);
  const segments = { a, b: across(f), c: across(down(f)), d: down(a), e: down(f), f, g };
  return (digit) => pickSegments(segments, SEVEN_SEGMENT_DIGITS[digit] ?? '');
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

/** Draws oblongs as pointed bars, and squares as the style's own dot. */
export function segmentPen(thickness: number, dot: (x: number, y: number) => string): Pen {
  return (left, top, width, height) => {
    const x = left + width / 2;
    const y = top + height / 2;
    if (width === height) return dot(x, y);
    return width > height
      ? bar(left, y, left + width, y, thickness)
      : bar(x, top, x, top + height, thickness);
  };
}

/** Leans a path to the right, about the digits' middle. */
export function slant(path: string, degrees: number): string {
  const lean = Math.tan((degrees * Math.PI) / 180);
  return mapPoints(path, (x, y) => [x + (GLYPH_HEIGHT / 2 - y) * lean, y]);
}
