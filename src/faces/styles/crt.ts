import { cutSheet, traceBitmap } from '../bitmap';
import type { FaceStyle } from '../face-style';
import { type Digit, type Glyph, glyph, GLYPH_HEIGHT, glyphSet, type Pen } from '../glyphs';
import { mix, WHITE } from '../hex-color';
import { move, rectangle, repeat } from '../path';
import { LINE_GAP, LINE_PITCH, tube } from './crt-tube';
import { dotPictures, dotLettering } from './dot-font';

const BEAM_WIDTH = LINE_PITCH - LINE_GAP;
const PIXEL_WIDTH = 8;
const ADVANCE = 13 * PIXEL_WIDTH;

const NUMERALS = cutSheet(
  '0123456789',
  `
..######.. ....##.... ..######.. ########## ......###. #########. ...#####.. ########## ..######.. ..######..
.########. ...###.... .########. ########## .....####. #########. ..######.. ########## .########. .########.
###....### .#####.... ###....### ......###. ....#####. ##........ .###...... ##......## ###....### ###....###
##......## .#####.... ##......## .....###.. ...###.##. ##........ ###....... .......### ##......## ##......##
##......## ....##.... ........## ....###... ..###..##. ##.#####.. ##........ ......###. ##......## ##......##
##......## ....##.... .......### ...#####.. .###...##. #########. ##.#####.. ......##.. .##....##. ##......##
##......## ....##.... .....####. ...######. ###....##. ###....### #########. .....###.. ..######.. ###....###
##......## ....##.... ...####... .......### ##.....##. ........## ###....### .....##... .########. .#########
##......## ....##.... .####..... ........## ########## ........## ##......## ....###... ###....### ..#####.##
##......## ....##.... ###....... ........## ########## ........## ##......## ....##.... ##......## ........##
##......## ....##.... ##........ ##......## .......##. ##......## ##......## ...###.... ##......## .......###
###....### ....##.... ##........ ###....### .......##. ###....### ###....### ...##..... ###....### ......###.
.########. .########. ########## .########. .......##. .########. .########. ...##..... .########. ..######..
..######.. .########. ########## ..######.. .......##. ..######.. ..######.. ...##..... ..######.. ..#####...`,
);

/** Fills a rectangle with scan lines that have round ends. */
const beam: Pen = (x, y, width, height) =>
  repeat(height, LINE_PITCH, (down) =>
    rectangle(x - 2, y + down + LINE_GAP / 2, width + 4, BEAM_WIDTH, BEAM_WIDTH / 2),
  );
const smallPrintBeam: Pen = (x, y, width) => rectangle(x - 4, y + 1.5, width + 8, 17, 8);

const CHECKMARK = repeat(GLYPH_HEIGHT, LINE_PITCH, (y) => {
  const shortArm = y >= 70 ? beam(y * 0.9 - 59, y, 30, LINE_PITCH) : '';
  return shortArm + beam(175 - y * 0.9, y, 30, LINE_PITCH);
});

function numeral(digit: Digit): Glyph {
  const lines = traceBitmap(NUMERALS[digit], beam, PIXEL_WIDTH, LINE_PITCH);
  return glyph(move(lines, 1.5 * PIXEL_WIDTH), ADVANCE);
}

/** A terminal's tube: phosphor glow, scan lines and a darker rim. */
export const crt: FaceStyle = {
  glyphs: glyphSet({
    digit: numeral,
    checkmark: glyph(CHECKMARK, 2 * ADVANCE),
    ...dotPictures(smallPrintBeam),
    pen: beam,
  }),
  pen: beam,
  lettering: dotLettering(smallPrintBeam),
  labelWeight: 500,
  rowGap: 2 * LINE_PITCH,
  stripGap: LINE_PITCH,
  stripHeights: { row: 33, stack: 50 },
  padding: { x: 20, y: 19 },
  bleed: 10,
  hasCase: true,
  hasGrid: true,
  checkmarkMotion: 'scan',
  light: (path, color, { isDark }) => [{ path, color: isDark ? mix(color, WHITE, 0.15) : color }],
  ground: ({ bounds }, colors) => tube(bounds, colors),
};
