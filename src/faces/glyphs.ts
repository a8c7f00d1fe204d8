/** Every style draws in units of which a digit is this many tall, with y running down. */
export const GLYPH_HEIGHT = 140;
/** How tall a pen draws the pause sign and the plus. */
export const SIGN_HEIGHT = 60;

export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export const CHECKMARK = '✓';

export type Digit = (typeof DIGITS)[number];
type Sign = ':' | '-' | '+' | 'pause' | 'hourglass' | 'stripe';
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

interface Drawings extends Partial<Record<Sign, Glyph>> {
  digit: (digit: Digit) => Glyph;
  checkmark: Glyph;
  pen: Pen;
}

const SOLID_HOURGLASS = glyph(
  'M8,0 L112,0 112,14 8,14Z M8,126 L112,126 112,140 8,140Z' +
    'M18,21 L102,21 C102,50 68,58 68,70 C68,82 102,90 102,119 L18,119 ' +
    'C18,90 52,82 52,70 C52,58 18,50 18,21Z',
  120,
);

const SOLID_STRIPE = glyph('M70,0 L130,0 50,140 -10,140Z', 120);

/** A style draws its own digits and checkmark. The signs that it leaves out are drawn with its pen. */
export function glyphSet({ digit, checkmark, pen, ...ownSigns }: Drawings): Glyphs {
  const digits = Object.fromEntries(DIGITS.map((character) => [character, digit(character)]));
  return {
    ...(digits as Record<Digit, Glyph>),
    [CHECKMARK]: checkmark,
    ':': glyph(pen(10, 40, 20, 20) + pen(10, 80, 20, 20), 40),
    '-': glyph(pen(10, 60, 60, 20), 80),
    '+': glyph(pen(10, 60, 60, 20) + pen(30, 40, 20, SIGN_HEIGHT), 80),
    pause: glyph(pen(10, 40, 20, SIGN_HEIGHT) + pen(50, 40, 20, SIGN_HEIGHT), 80),
    hourglass: SOLID_HOURGLASS,
    stripe: SOLID_STRIPE,
    ...ownSigns,
  };
}
