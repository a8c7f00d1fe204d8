import { cutSheet, traceBitmap } from '../bitmap';
import type { Lettering } from '../face-style';
import { type Glyph, glyph, type Pen } from '../glyphs';
import { createLettering } from '../lettering';
import { move, rectangle, repeat } from '../path';

export const DOT_PITCH = 20;
export const DOT_ADVANCE = 6 * DOT_PITCH;

const CEDILLA = '\u0327';

const CHARACTERS = {
  ...cutSheet(
    '0123456789⌛▞',
    `
.###. ..#.. .###. .###. ...#. ##### ..##. ##### .###. .###. ##### ...###
#...# .##.. #...# #...# ..##. #.... .#... ....# #...# #...# #...# ..###.
#...# ..#.. ....# ....# .#.#. ####. #.... ...#. #...# #...# .#.#. ..###.
#...# ..#.. ...#. ..##. #..#. ....# ####. ..#.. .###. .#### ..#.. .###..
#...# ..#.. ..#.. ....# ##### ....# #...# .#... #...# ....# .###. .###..
#...# ..#.. .#... #...# ...#. #...# #...# .#... #...# ...#. ##### ###...
.###. .###. ##### .###. ...#. .###. .###. .#... .###. .##.. ##### ###...`,
  ),
  ...cutSheet(
    'ABCDEFGHIJKLM',
    `
.###. ####. .###. ####. ##### ##### .###. #...# .###. ..### #...# #.... #...#
#...# #...# #...# #...# #.... #.... #...# #...# ..#.. ...#. #..#. #.... ##.##
#...# #...# #.... #...# #.... #.... #.... #...# ..#.. ...#. #.#.. #.... #.#.#
##### ####. #.... #...# ####. ####. #.### ##### ..#.. ...#. ##... #.... #.#.#
#...# #...# #.... #...# #.... #.... #...# #...# ..#.. ...#. #.#.. #.... #...#
#...# #...# #...# #...# #.... #.... #...# #...# ..#.. #..#. #..#. #.... #...#
#...# ####. .###. ####. ##### #.... .###. #...# .###. .##.. #...# ##### #...#`,
  ),
  ...cutSheet(
    'NOPQRSTUVWXYZ',
    `
#...# .###. ####. .###. ####. .#### ##### #...# #...# #...# #...# #...# #####
#...# #...# #...# #...# #...# #.... ..#.. #...# #...# #...# #...# #...# ....#
##..# #...# #...# #...# #...# #.... ..#.. #...# #...# #...# .#.#. .#.#. ...#.
#.#.# #...# ####. #...# ####. .###. ..#.. #...# #...# #.#.# ..#.. ..#.. ..#..
#..## #...# #.... #.#.# #.#.. ....# ..#.. #...# #...# #.#.# .#.#. ..#.. .#...
#...# #...# #.... #..#. #..#. ....# ..#.. #...# .#.#. #.#.# #...# ..#.. #....
#...# .###. #.... .##.# #...# ####. ..#.. .###. ..#.. .#.#. #...# ..#.. #####`,
  ),
  ...cutSheet(
    "/-+×.,:'!¡?¿()&%",
    `
....# ..... ..... ..... ..... ..... ..... ..#.. ..#.. ..#.. .###. ..#.. ...#. .#... .##.. ##...
....# ..... ..#.. #...# ..... ..... ..... ..#.. ..#.. ..... #...# ..... ..#.. ..#.. #..#. ##..#
...#. ..... ..#.. .#.#. ..... ..... ..#.. .#... ..#.. ..#.. ....# ..#.. .#... ...#. #.#.. ...#.
..#.. .###. ##### ..#.. ..... ..... ..... ..... ..#.. ..#.. ...#. .#... .#... ...#. .#... ..#..
.#... ..... ..#.. .#.#. ..... ..#.. ..#.. ..... ..#.. ..#.. ..#.. #.... .#... ...#. #.#.# .#...
#.... ..... ..#.. #...# ..... ..#.. ..... ..... ..... ..#.. ..... #...# ..#.. ..#.. #..#. #..##
#.... ..... ..... ..... ..#.. .#... ..... ..... ..#.. ..#.. ..#.. .###. ...#. .#... .##.# ...##`,
  ),
};

// Grave, acute, circumflex, tilde, diaeresis and cedilla.
const ACCENTS = cutSheet(
  `\u0300\u0301\u0302\u0303\u0308${CEDILLA}`,
  `
.#... ...#. ..#.. .##.# ..... ..#..
..#.. ..#.. .#.#. #..#. .#.#. .##..`,
);

/** A character of the 5 × 7 font, in the middle of its advance. */
export function drawDotCharacter(character: string, pen: Pen): string | undefined {
  const bitmap = CHARACTERS[character] ?? ACCENTS[character];
  const accentRow = character === CEDILLA ? 7 : -2.5;
  const top = character in ACCENTS ? accentRow * DOT_PITCH : 0;
  return bitmap && move(traceBitmap(bitmap, pen, DOT_PITCH), DOT_PITCH / 2, top);
}

export function dotPictures(pen: Pen): Record<'hourglass' | 'stripe', Glyph> {
  return {
    hourglass: glyph(drawDotCharacter('⌛', pen) ?? '', DOT_ADVANCE),
    stripe: glyph(traceBitmap(CHARACTERS['▞'], pen, DOT_PITCH), DOT_ADVANCE),
  };
}

export function dotLettering(pen: Pen): Lettering {
  return createLettering(DOT_ADVANCE, (character) => drawDotCharacter(character, pen));
}

/** A pen that sets dots of one size, `pitch` apart. */
export function dotPen(size: number, radius: number, pitch = DOT_PITCH): Pen {
  const inset = (pitch - size) / 2;
  return (x, y, width, height) =>
    repeat(height, pitch, (down) =>
      repeat(width, pitch, (across) =>
        rectangle(x + across + inset, y + down + inset, size, size, radius),
      ),
    );
}
