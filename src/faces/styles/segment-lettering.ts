import type { Lettering } from '../face-style';
import { createLettering } from '../lettering';
import { bar, pickSegments, slant } from './segments';
import { starburstSpelling } from './starburst-font';

const ADVANCE = 124;
const THICKNESS = 20;
const [LEFT, CENTRE, RIGHT] = [23, 62, 101];
const [TOP, MIDDLE, BOTTOM] = [10, 70, 130];
// The upper and lower uprights only touch at their points, as on a real display.
const [ABOVE_MIDDLE, BELOW_MIDDLE] = [60, 80];

/** The points reach past both ends, so that an upright is as tall as a letter with a bar on top. */
function segment(x1: number, y1: number, x2: number, y2: number): string {
  const share = THICKNESS / 2 / Math.hypot(x2 - x1, y2 - y1);
  const [across, down] = [(x2 - x1) * share, (y2 - y1) * share];
  return bar(x1 - across, y1 - down, x2 + across, y2 + down, THICKNESS);
}

// The segments of a starburst cell, by the same names. Here they are all equally thick.
const SEGMENTS = {
  a: segment(LEFT, TOP, CENTRE, TOP),
  b: segment(CENTRE, TOP, RIGHT, TOP),
  c: segment(RIGHT, TOP, RIGHT, ABOVE_MIDDLE),
  d: segment(RIGHT, BELOW_MIDDLE, RIGHT, BOTTOM),
  e: segment(CENTRE, BOTTOM, RIGHT, BOTTOM),
  f: segment(LEFT, BOTTOM, CENTRE, BOTTOM),
  g: segment(LEFT, BELOW_MIDDLE, LEFT, BOTTOM),
  h: segment(LEFT, TOP, LEFT, ABOVE_MIDDLE),
  i: segment(LEFT, TOP, CENTRE, MIDDLE),
  j: segment(CENTRE, TOP, CENTRE, MIDDLE),
  k: segment(RIGHT, TOP, CENTRE, MIDDLE),
  l: segment(RIGHT, MIDDLE, CENTRE, MIDDLE),
  m: segment(RIGHT, BOTTOM, CENTRE, MIDDLE),
  n: segment(CENTRE, BOTTOM, CENTRE, MIDDLE),
  o: segment(LEFT, BOTTOM, CENTRE, MIDDLE),
  p: segment(LEFT, MIDDLE, CENTRE, MIDDLE),
};

const UPPER_DOT = segment(CENTRE, TOP, CENTRE, 18);
const LOWER_DOT = segment(CENTRE, 122, CENTRE, BOTTOM);

// These would be lopsided or hard to read with the cell's own segments, or lie outside the cell.
const OWN_SHAPES: Record<string, string> = {
  0: pickSegments(SEGMENTS, 'abcdefgh'),
  1: pickSegments(SEGMENTS, 'jn') + segment(CENTRE, TOP, 36, 34),
  3: pickSegments(SEGMENTS, 'abcdefl'),
  7: pickSegments(SEGMENTS, 'abcd'),
  B: pickSegments(SEGMENTS, 'abdefghklp'),
  D:
    pickSegments(SEGMENTS, 'afgh') +
    segment(CENTRE, TOP, RIGHT, 42) +
    segment(RIGHT, 42, RIGHT, 98) +
    segment(RIGHT, 98, CENTRE, BOTTOM),
  V: segment(LEFT, TOP, CENTRE, BOTTOM) + segment(RIGHT, TOP, CENTRE, BOTTOM),
  '!': segment(CENTRE, TOP, CENTRE, 86) + LOWER_DOT,
  '¡': UPPER_DOT + segment(CENTRE, 54, CENTRE, BOTTOM),
  '?': pickSegments(SEGMENTS, 'abcl') + LOWER_DOT,
  '¿': UPPER_DOT + pickSegments(SEGMENTS, 'pgfe'),
  '.': LOWER_DOT,
  ':': segment(CENTRE, 36, CENTRE, 44) + segment(CENTRE, 96, CENTRE, 104),
  // Grave, acute, circumflex, tilde, diaeresis and cedilla.
  '\u0300': segment(42, -38, 76, -18),
  '\u0301': segment(48, -18, 82, -38),
  '\u0302': segment(34, -17, CENTRE, -38) + segment(CENTRE, -38, 90, -17),
  '\u0303': segment(30, -24, 94, -24),
  '\u0308': segment(34, -24, 44, -24) + segment(80, -24, 90, -24),
  '\u0327': segment(68, 146, 50, 170),
};

/** The small segmented letters that a clock radio or a hi-fi has beside its digits. */
export function segmentLettering(slantDegrees: number): Lettering {
  return createLettering(ADVANCE, (character) => {
    const spelling = starburstSpelling(character);
    const path = OWN_SHAPES[character] ?? (spelling && pickSegments(SEGMENTS, spelling));
    return path && slant(path, slantDegrees);
  });
}
