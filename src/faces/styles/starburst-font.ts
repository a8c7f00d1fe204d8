import { GLYPH_HEIGHT } from '../glyphs';
import { mapPoints } from '../path';
import { pickSegments } from './segments';

export const STARBURST_ADVANCE = 112;

const across = (path: string): string => mapPoints(path, (x, y) => [STARBURST_ADVANCE - x, y]);
const down = (path: string): string => mapPoints(path, (x, y) => [x, GLYPH_HEIGHT - y]);

// The top left quarter, from which the others are mirrored. The inner eight taper to a star.
const TOP = 'M13,3.6 L16.6,0 55.1,0 55.1,6.4 47.5,14 23.4,14Z';
const SIDE = 'M11.6,5 L22,15.4 22,61.6 14.5,69.1 8,69.1 8,8.6Z';
const DIAGONAL = 'M23.8,15.8 L30.2,15.8 48.3,47.5 54.4,67.8 43.8,61.3 23.8,27.4Z';
const UPRIGHT = 'M56,8 L62.3,14.3 62.3,47 56,68 49.7,47 49.7,14.3Z';
const MIDDLE = 'M16.2,70 L23.2,63 43.6,63 55.2,70 43.6,77 23.2,77Z';

// The segments are named by their places in the cell:
//  a b
// hijkc
//  p l
// gonmd
//  f e
const SEGMENTS = {
  a: TOP,
  b: across(TOP),
  c: across(SIDE),
  d: across(down(SIDE)),
  e: across(down(TOP)),
  f: down(TOP),
  g: down(SIDE),
  h: SIDE,
  i: DIAGONAL,
  j: UPRIGHT,
  k: across(DIAGONAL),
  l: across(MIDDLE),
  m: across(down(DIAGONAL)),
  n: down(UPRIGHT),
  o: down(DIAGONAL),
  p: MIDDLE,
};

// Each word is a character, and then the segments that it lights.
const SPELLINGS = `
0abcdefghko 1cdk 2abclpgfe 3abkldef 4hplcd 5abhpldef 6abhgfedlp 7abko 8abcdefghpl 9abcdefhpl
Aabcdghpl Babcdefjnl Cabefgh Dabcdefjn Eabefghp Fabghp Gabdefghl Hcdghpl Iabefjn Jcdefg Kghpkm
Lefgh Mcdghik Ncdghim Oabcdefgh Pabcghpl Qabcdefghm Rabcghplm Sabhpldef Tabjn Ucdefgh Vghok
Wcdghom Xikmo Yikn Zabkoef /ko -pl +pljn ×ikmo 'j (km )io ,o .f ?abcln ⌛abikmonef ┘cdef
█abcdefghijklmnop`.split(/\s/);

/** The names of the segments that a character lights. */
export function starburstSpelling(character: string): string | undefined {
  return SPELLINGS.find((word) => word[0] === character)?.slice(1);
}

export function drawStarburstCharacter(character: string): string {
  return pickSegments(SEGMENTS, starburstSpelling(character) ?? '');
}
