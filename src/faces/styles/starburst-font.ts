import { GLYPH_HEIGHT } from '../glyphs';
import { mapPoints, move } from '../path';
import { bar, pickSegments } from './segments';

export const STARBURST_ADVANCE = 106;

const across = (path: string): string => mapPoints(path, (x, y) => [STARBURST_ADVANCE - x, y]);
const down = (path: string): string => mapPoints(path, (x, y) => [x, GLYPH_HEIGHT - y]);

const TOP = bar(16.5, 6, 51.5, 6, 12);
const SIDE = bar(15, 7.5, 15, 68.5, 12);
const DIAGONAL = 'M23.2,14.2 L29.5,14.2 44.8,47 44.8,61.8 38.5,61.8 23.2,29Z';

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
  j: move(SIDE, 38),
  k: across(DIAGONAL),
  l: move(TOP, 38, 64),
  m: across(down(DIAGONAL)),
  n: move(SIDE, 38, 64),
  o: down(DIAGONAL),
  p: move(TOP, 0, 64),
};

// Each word is a character, and then the segments that it lights.
const SPELLINGS = `
0abcdefghko 1cdk 2abclpgfe 3abcdefl 4hplcd 5abhpldef 6abhgfedlp 7abkn 8abcdefghpl 9abcdefhpl
Aabcdghpl Babcdefjnl Cabefgh Dabcdefjn Eabefghp Fabghp Gabdefghl Hcdghpl Iabefjn Jcdefg Kghpkm
Lefgh Mcdghik Ncdghim Oabcdefgh Pabcghpl Qabcdefghm Rabcghplm Sabhpldef Tabjn Ucdefgh Vghok
Wcdghom Xikmo Yikn Zabkoef /ko -pl +pljn ×ikmo 'j (km )io ,o .f ?abcln`;

// Grave, acute, circumflex, tilde, diaeresis and cedilla, as extra segments outside the cell.
const ACCENTS: Record<string, string> = {
  '\u0300': bar(32, -38, 68, -12, 12),
  '\u0301': bar(38, -12, 74, -38, 12),
  '\u0302': bar(24, -12, 53, -38, 12) + bar(53, -38, 82, -12, 12),
  '\u0303': bar(20, -20, 86, -20, 12),
  '\u0308': bar(22, -20, 46, -20, 14) + bar(60, -20, 84, -20, 14),
  '\u0327': bar(60, 143, 40, 172, 12),
};

export const STARBURST = Object.values(SEGMENTS).join('');
export const STARBURST_CHECKMARK = pickSegments(SEGMENTS, 'gok');

export function drawStarburstCharacter(character: string): string | undefined {
  const spelling = SPELLINGS.split(/\s/).find((word) => word[0] === character);
  return spelling ? pickSegments(SEGMENTS, spelling.slice(1)) : ACCENTS[character];
}
