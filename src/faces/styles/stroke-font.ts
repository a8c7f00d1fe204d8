import type { Lettering } from '../face-style';
import { GLYPH_HEIGHT } from '../glyphs';
import { createLettering } from '../lettering';
import { mapPoints } from '../path';

// The characters are centre lines on a grid. Upright strokes run along columns 1 and 7, and level
// ones along rows 1 and 13. A stroke that ends in the first or last column or row ends at the edge.
const LAST_COLUMN = 8;
const LAST_ROW = 14;
// Accents lie outside the grid, where a row is this tall.
const ACCENT_ROW_HEIGHT = 10;

const RING = 'M4,1 Q7,1 7,4 L7,10 Q7,13 4,13 Q1,13 1,10 L1,4 Q1,1 4,1Z';
const STEM = 'M1,0 1,14';
const BOWL = `${STEM} M1,1 4,1 Q7,1 7,3.6 L7,5 Q7,7.6 4,7.6 L1,7.6`;
const OPEN_RING = 'M7,4.6 7,4 Q7,1 4,1 Q1,1 1,4 L1,10 Q1,13 4,13 Q7,13 7,10';
const FULL_STOP = 'M4,11.8 4,14';

const CHARACTERS: Record<string, string> = {
  A: 'M1,14 1,4 Q1,1 4,1 Q7,1 7,4 L7,14 M1,8.4 7,8.4',
  B: `${STEM} M1,1 4,1 Q6.7,1 6.7,3.8 Q6.7,6.8 4,6.8 L1,6.8 M4,6.8 Q7,6.8 7,10 Q7,13 4,13 L1,13`,
  C: `${OPEN_RING} L7,9.4`,
  D: `${STEM} M1,1 3.6,1 Q7,1 7,4.4 L7,9.6 Q7,13 3.6,13 L1,13`,
  E: `${STEM} M1,1 8,1 M1,6.9 7,6.9 M1,13 8,13`,
  F: `${STEM} M1,1 8,1 M1,7.2 7,7.2`,
  G: `${OPEN_RING} L7,7.8 3.8,7.8`,
  H: `${STEM} M7,0 7,14 M1,7 7,7`,
  I: 'M4,0 4,14 M1,1 7,1 M1,13 7,13',
  J: 'M7,0 7,10 Q7,13 4,13 Q1,13 1,10 L1,9',
  K: `${STEM} M7,0 7,1 3.2,7 7,13 7,14 M1,7 3.2,7`,
  L: `${STEM} M1,13 8,13`,
  M: `${STEM} M7,0 7,14 M1.2,1 4,8.4 6.8,1`,
  N: `${STEM} M7,0 7,14 M1.2,1 6.8,13`,
  O: RING,
  P: BOWL,
  Q: `${RING} M4,9.6 7,14.6`,
  R: `${BOWL} M4,7.6 7,13 7,14`,
  S: 'M7,4 Q7,1 4,1 Q1,1 1,3.8 C1,7.6 7,6.2 7,10.2 Q7,13 4,13 Q1,13 1,10',
  T: 'M4,0 4,14 M0,1 8,1',
  U: 'M1,0 1,10 Q1,13 4,13 Q7,13 7,10 L7,0',
  V: 'M1,0 1,2 3.8,13 4.2,13 7,2 7,0',
  W: `${STEM} M7,0 7,14 M1.2,13 4,5.6 6.8,13`,
  X: 'M1,0 1,1 7,13 7,14 M7,0 7,1 1,13 1,14',
  Y: 'M1,0 1,1.4 4,7.6 7,1.4 7,0 M4,7.6 4,14',
  Z: 'M0,1 8,1 M7,1 7,1.8 1,12.2 1,13 M0,13 8,13',
  0: RING,
  1: 'M4.6,0 4.6,14 M4.4,1 1.4,3.4',
  2: 'M1,4.4 Q1,1 4,1 Q7,1 7,4 C7,7.6 1,8 1,12.4 L1,13 M0,13 8,13',
  3: 'M1,4 Q1,1 4,1 Q6.8,1 6.8,3.9 Q6.8,6.8 3.2,6.8 M3.2,6.8 Q7,6.8 7,10 Q7,13 4,13 Q1,13 1,9.8',
  4: 'M6,0 6,14 M5.6,1 1,9.2 1,10 8,10',
  5: 'M7.6,1 1.4,1 1.2,6.2 4,6.2 Q7,6.2 7,9.6 Q7,13 4,13 Q1,13 1,10.2',
  6: 'M7,3.6 Q7,1 4,1 Q1,1 1,4 L1,10 Q1,13 4,13 Q7,13 7,9.8 Q7,6.6 4,6.6 L1,6.6',
  7: 'M0,1 8,1 M7,1 7,1.8 3,13 3,14',
  8: 'M4,6.8 Q1.2,6.8 1.2,3.9 Q1.2,1 4,1 Q6.8,1 6.8,3.9 Q6.8,6.8 4,6.8 Q1,6.8 1,10 Q1,13 4,13 Q7,13 7,10 Q7,6.8 4,6.8Z',
  9: 'M1,10.4 Q1,13 4,13 Q7,13 7,10 L7,4 Q7,1 4,1 Q1,1 1,4.2 Q1,7.4 4,7.4 L7,7.4',
  '/': 'M6.2,0.3 1.8,13.7',
  '-': 'M1,7.6 7,7.6',
  '+': 'M0,7 8,7 M4,3 4,11',
  '×': 'M1,4 7,10.6 M7,4 1,10.6',
  '.': FULL_STOP,
  ',': 'M4.4,11.8 3.2,15.6',
  ':': `M4,3.6 4,6.4 ${FULL_STOP}`,
  "'": 'M4,0 4,4.6',
  '!': `M4,0 4,9.6 ${FULL_STOP}`,
  '¡': 'M4,0 4,2.2 M4,4.4 4,14',
  '?': `M1,4 Q1,1 4,1 Q7,1 7,3.8 C7,6.8 4,6.2 4,9.6 ${FULL_STOP}`,
  '¿': 'M7,10 Q7,13 4,13 Q1,13 1,10.2 C1,7.2 4,7.8 4,4.4 M4,0 4,2.2',
  '(': 'M5.6,0.4 Q1,7 5.6,13.6',
  ')': 'M2.4,0.4 Q7,7 2.4,13.6',
  // Grave, acute, circumflex, tilde, diaeresis and cedilla.
  '\u0300': 'M2,-3.6 5.4,-2.2',
  '\u0301': 'M2.6,-2.2 6,-3.6',
  '\u0302': 'M1.4,-2 4,-3.4 6.6,-2',
  '\u0303': 'M1,-2.2 C3,-4.6 5,-0.8 7,-3.2',
  '\u0308': 'M2,-3.8 2,-1.4 M6,-3.8 6,-1.4',
  '\u0327': 'M4.4,13 4.4,15.4 2.6,17',
};

interface Proportions {
  advance: number;
  width: number;
  strokeWidth: number;
}

/** Printed capitals of any width and weight. */
export function strokeLettering({ advance, width, strokeWidth }: Proportions): Lettering {
  /** The outermost steps of the grid are half a stroke long, and the others share the rest. */
  function fromGrid(step: number, lastStep: number, length: number): number {
    const edge = strokeWidth / 2;
    if (step > lastStep / 2) return length - fromGrid(lastStep - step, lastStep, length);
    if (step < 0) return step * ACCENT_ROW_HEIGHT;
    if (step < 1) return step * edge;
    return edge + ((step - 1) * (length - strokeWidth)) / (lastStep - 2);
  }

  function draw(character: string): string | undefined {
    const path = CHARACTERS[character];
    if (!path) return undefined;
    return mapPoints(path, (column, row) => [
      (advance - width) / 2 + fromGrid(column, LAST_COLUMN, width),
      fromGrid(row, LAST_ROW, GLYPH_HEIGHT),
    ]);
  }

  return { ...createLettering(advance, draw), strokeWidth };
}
