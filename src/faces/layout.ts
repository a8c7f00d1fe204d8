import type { Reading } from '@/core/reading';

import type { Cell, FaceStyle, Layout } from './face-style';
import { type Character, CHECKMARK, DIGITS, GLYPH_HEIGHT } from './glyphs';
import { grow } from './path';
import type { Box, Placement, Size } from './scene';

export const STRIP_HEIGHT = 60;

type Arrangement = Size & { cells: Cell[] };

/** The hours, the minutes or the seconds. */
interface Group {
  text: string;
  scale: number;
}

export interface FittedLayout extends Layout {
  /** From glyph units to points. */
  fit: Placement;
}

/** One row or a stack, whichever gives larger digits. The run's status and label move nothing. */
export function layOut(
  style: FaceStyle,
  { time, seconds }: Pick<Reading, 'time' | 'seconds'>,
  size: Size,
  stripSide: 'above' | 'below',
): FittedLayout {
  const scales = style.groupScales?.(seconds);
  const groups = time.split(':').map((text, index) => ({ text, scale: scales?.[index] ?? 1 }));
  const row = fitInto(size, style, inRow(style, groups), stripSide);
  const stack = fitInto(size, style, inStack(style, groups), stripSide);
  return stack.fit.scale > row.fit.scale ? stack : row;
}

/** The checkmark, in the middle of where the digits were. */
export function checkmarkCell(style: FaceStyle, digits: Box): Cell {
  const { advance } = style.glyphs[CHECKMARK];
  const largest = Math.min(digits.width / advance, digits.height / GLYPH_HEIGHT);
  return centredCell(style, CHECKMARK, digits, style.hasGrid ? 1 : largest);
}

export function centredCell(style: FaceStyle, character: Character, box: Box, scale: number): Cell {
  return {
    character,
    x: box.x + (box.width - style.glyphs[character].advance * scale) / 2,
    y: box.y + (box.height - GLYPH_HEIGHT * scale) / 2,
    scale,
  };
}

function inRow({ glyphs }: FaceStyle, groups: Group[]): Arrangement {
  const cells: Cell[] = [];
  let x = 0;
  groups.forEach(({ text, scale }, index) => {
    // A change of size parts two groups as well as a colon does.
    const colon = groups[index - 1]?.scale === scale ? [':' as const] : [];
    for (const character of [...colon, ...digitsOf(text)]) {
      cells.push({ character, x, y: GLYPH_HEIGHT * (1 - scale), scale });
      x += glyphs[character ?? '0'].advance * scale;
    }
  });
  return { cells, width: x, height: GLYPH_HEIGHT };
}

function inStack({ glyphs, rowGap }: FaceStyle, groups: Group[]): Arrangement {
  const { advance } = glyphs[0];
  const columns = Math.max(...groups.map(({ text }) => text.length));
  const width = columns * advance;
  const cells: Cell[] = [];
  let y = 0;
  for (const { text, scale } of groups) {
    digitsOf(text.padStart(columns)).forEach((character, column) => {
      cells.push({ character, x: width - (columns - column) * advance * scale, y, scale });
    });
    y += GLYPH_HEIGHT * scale + rowGap;
  }
  return { cells, width, height: y - rowGap };
}

function digitsOf(text: string): Cell['character'][] {
  return [...text].map((character) => DIGITS.find((digit) => digit === character));
}

function fitInto(
  size: Size,
  { stripGap, padding, hasCase }: FaceStyle,
  { cells, width, height }: Arrangement,
  stripSide: 'above' | 'below',
): FittedLayout {
  const stripRoom = STRIP_HEIGHT + stripGap;
  const stripY = stripSide === 'above' ? -stripRoom : height + stripGap;
  const content = { x: 0, y: Math.min(0, stripY), width, height: height + stripRoom };
  const bounds = grow(content, padding.x, padding.y);
  const scale = Math.min(size.width / bounds.width, size.height / bounds.height);

  // The strip is often empty, so spare height goes to centring the digits themselves.
  const spare = size.height - bounds.height * scale;
  const lean = hasCase ? 0 : Math.min(spare, stripRoom * scale) * Math.sign(stripY);
  return {
    cells,
    digits: { x: 0, y: 0, width, height },
    strip: { x: 0, y: stripY, width, height: STRIP_HEIGHT },
    bounds,
    fit: { x: (size.width - width * scale) / 2, y: (spare + lean) / 2 - bounds.y * scale, scale },
  };
}
