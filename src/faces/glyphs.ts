/** Every style draws in units of which a digit is this many tall, with y running down. */
export const GLYPH_HEIGHT = 140;

export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export const CHECKMARK = '✓';

export type Digit = (typeof DIGITS)[number];
type Sign = ':' | '.' | '-' | '+' | 'pause' | 'hourglass';
export type Character = Digit | Sign | typeof CHECKMARK;

/** Closed paths, filled by the non-zero rule. */
export interface Glyph {
  lit: string;
  /** Every dot or segment of the glyph's cell, to lie faintly behind. Empty if there are none. */
  unlit: string;
  advance: number;
}

export type Glyphs = Record<Character, Glyph>;

/** Fills a rectangle in a style's own manner: with dots, scan lines, a segment or a slab. */
export type Pen = (x: number, y: number, width: number, height: number) => string;

export function glyph(lit: string, advance: number, unlit = ''): Glyph {
  return { lit, unlit, advance };
}

/** A style draws its own digits and checkmark. The signs follow from its pen. */
export function glyphSet(draw: (digit: Digit) => Glyph, checkmark: Glyph, pen: Pen): Glyphs {
  const digits = Object.fromEntries(DIGITS.map((digit) => [digit, draw(digit)]));
  const hourglass = [100, 60, 20, 60, 100].map((width, row) =>
    pen(60 - width / 2, 20 + row * 20, width, 20),
  );
  return {
    ...(digits as Record<Digit, Glyph>),
    [CHECKMARK]: checkmark,
    ':': glyph(pen(10, 40, 20, 20) + pen(10, 80, 20, 20), 40),
    '.': glyph(pen(10, 120, 20, 20), 40),
    '-': glyph(pen(10, 60, 60, 20), 80),
    '+': glyph(pen(10, 60, 60, 20) + pen(30, 40, 20, 60), 80),
    pause: glyph(pen(10, 40, 20, 60) + pen(50, 40, 20, 60), 80),
    hourglass: glyph(hourglass.join(''), 120),
  };
}
