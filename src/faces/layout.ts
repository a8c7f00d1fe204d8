import type { Cell, FaceStyle, Layout, StripUse } from './face-style';
import { type Character, CHECKMARK, DIGITS, GLYPH_HEIGHT } from './glyphs';
import { grow } from './path';
import type { Box, Size } from './scene';

const MAX_CASE_GROWTH = 16;
const HUNDREDTHS_INSET = 2;

type Arrangement = Size & { cells: Cell[]; stripHeight: number };

/** The hours, the minutes or the seconds. */
interface Group {
  text: string;
  scale: number;
}

/** One row or a stack, whichever gives larger digits. Status and label never move the digits. */
export function layOut(style: FaceStyle, time: string, size: Size, stripUse: StripUse): Layout {
  const parts = time.split(':');
  const scales = style.groupScales?.(parts);
  const groups = parts.map((text, index) => ({ text, scale: scales?.[index] ?? 1 }));
  const row = fitInto(size, style, inRow(style, groups), stripUse);
  const stack = fitInto(size, style, inStack(style, groups), stripUse);
  return stack.fit.scale > row.fit.scale ? stack : row;
}

/** The checkmark takes the digits' place, and the strip's too if there is no label. */
export function checkmarkCell(
  style: FaceStyle,
  { digits, bounds }: Layout,
  hasLabel: boolean,
): Cell {
  const { glyphs, hasGrid, hasCase, overhang = 0 } = style;
  if (hasGrid) return centredCell(style, CHECKMARK, digits, 1);
  const room = hasLabel || hasCase ? grow(digits, 0, overhang) : bounds;
  const scale = Math.min(
    room.width / glyphs[CHECKMARK].advance,
    room.height / (GLYPH_HEIGHT + 2 * overhang),
  );
  return centredCell(style, CHECKMARK, room, scale);
}

export function centredCell(style: FaceStyle, character: Character, box: Box, scale: number): Cell {
  return {
    character,
    x: box.x + (box.width - style.glyphs[character].advance * scale) / 2,
    y: box.y + (box.height - GLYPH_HEIGHT * scale) / 2,
    scale,
  };
}

function inRow({ glyphs, stripHeights }: FaceStyle, groups: Group[]): Arrangement {
  const cells: Cell[] = [];
  let x = 0;
  groups.forEach(({ text, scale }, index) => {
    // Two groups of different sizes need no colon between them.
    const colon = groups[index - 1]?.scale === scale ? [':' as const] : [];
    for (const character of [...colon, ...digitsOf(text)]) {
      cells.push({ character, x, y: GLYPH_HEIGHT * (1 - scale), scale });
      x += glyphs[character ?? '0'].advance * scale;
    }
  });
  return {
    cells,
    width: x,
    height: GLYPH_HEIGHT,
    stripHeight: stripHeights.row,
  };
}

function inStack({ glyphs, rowGap, stripHeights }: FaceStyle, groups: Group[]): Arrangement {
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
  return { cells, width, height: y - rowGap, stripHeight: stripHeights.stack };
}

function digitsOf(text: string): Cell['character'][] {
  return [...text].map((character) => DIGITS.find((digit) => digit === character));
}

function fitInto(
  size: Size,
  style: FaceStyle,
  { cells, width, height, stripHeight }: Arrangement,
  stripUse: StripUse,
): Layout {
  const { stripGap, padding, hasCase, overhang = 0 } = style;
  const stripRoom = stripUse === 'none' ? overhang : stripHeight + stripGap;
  const stripY = stripUse === 'hundredths' ? height + stripGap : -stripRoom;
  const strip = { x: 0, y: stripY, width, height: stripUse === 'none' ? 0 : stripHeight };
  const content = {
    x: 0,
    y: Math.min(-overhang, stripY),
    width,
    height: height + stripRoom + overhang,
  };
  const padded = grow(content, padding.x, padding.y);
  const scale = Math.min(size.width / padded.width, size.height / padded.height);
  const spareX = (size.width / scale - padded.width) / 2;
  const spareY = (size.height / scale - padded.height) / 2;

  // The strip is often empty, so spare height goes to centring the digits themselves.
  const shift = hasCase ? 0 : Math.min(spareY, (stripRoom - overhang) / 2) * Math.sign(stripY);
  const growth = hasCase ? MAX_CASE_GROWTH : 0;
  return {
    cells,
    hundredths: stripUse === 'hundredths' ? hundredthsCells(style, cells, strip) : [],
    digits: { x: 0, y: 0, width, height },
    strip,
    stripUse,
    bounds: grow(padded, Math.min(spareX, growth), Math.min(spareY, growth)),
    fit: { x: (spareX - padded.x) * scale, y: (spareY + shift - padded.y) * scale, scale },
  };
}

function hundredthsCells(style: FaceStyle, cells: Cell[], strip: Box): Cell[] {
  const { glyphs, padding, overhang = 0 } = style;
  const smallerThanAnyDigit = Math.min(...cells.map((cell) => cell.scale)) * 0.6;
  const scale = Math.min(strip.height / (GLYPH_HEIGHT + 2 * overhang), smallerThanAnyDigit);
  const advance = glyphs[0].advance * scale;
  // Negative padding cuts off a large digit's margin. These digits have less margin, so they move in.
  const inset = Math.max(HUNDREDTHS_INSET, -padding.x * (1 - scale));
  return [2, 1].map((places) => ({
    x: strip.width - inset - places * advance,
    y: strip.y + overhang * scale,
    scale,
  }));
}
