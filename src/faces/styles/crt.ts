import { cutSheet, traceBitmap } from '../bitmap';
import type { FaceStyle } from '../face-style';
import { glyph, glyphSet, type Pen } from '../glyphs';
import { BLACK, mix, WHITE } from '../hex-color';
import { memoize } from '../memoize';
import { mapPoints, move, rectangle, repeat } from '../path';
import type { Fade } from '../scene';
import { dotLettering } from './dot-font';

const LINE_PITCH = 10;
const LINE_THICKNESS = 7;
const PIXEL_WIDTH = 8;
const TUBE_SQUARENESS = 8;
const ADVANCE = 12 * PIXEL_WIDTH;

const NUMERALS = cutSheet(
  '0123456789',
  `
..######.. ....##.... ..######.. ########## ......###. #########. ...#####.. ########## ..######.. ..######..
.########. ...###.... .########. ########## .....####. #########. ..######.. ########## .########. .########.
##......## .#####.... ###....### ......###. ....#####. ##........ .###...... ##......## ###....### ###....###
##.....### .#####.... ##......## .....###.. ...###.##. ##........ ###....... .......### ##......## ##......##
##....#### ....##.... ........## ....###... ..###..##. ##.#####.. ##........ ......###. ##......## ##......##
##...##.## ....##.... .......### ...#####.. .###...##. #########. ##.#####.. ......##.. .##....##. ##......##
##..##..## ....##.... .....####. ...######. ###....##. ###....### #########. .....###.. ..######.. ###....###
##..##..## ....##.... ...####... .......### ##.....##. ........## ###....### .....##... .########. .#########
##.##...## ....##.... .####..... ........## ########## ........## ##......## ....###... ###....### ..#####.##
####....## ....##.... ###....... ........## ########## ........## ##......## ....##.... ##......## ........##
###.....## ....##.... ##........ ##......## .......##. ##......## ##......## ...###.... ##......## .......###
##......## ....##.... ##........ ###....### .......##. ###....### ###....### ...##..... ###....### ......###.
.########. .########. ########## .########. .......##. .########. .########. ...##..... .########. ..######..
..######.. .########. ########## ..######.. .......##. ..######.. ..######.. ...##..... ..######.. ..#####...`,
);

/** The beam sweeps a rectangle line by line, and each line swells and dies away roundly. */
const beam: Pen = (x, y, width, height) =>
  repeat(height, LINE_PITCH, (down) =>
    rectangle(x - 1, y + down + 1.5, width + 2, LINE_THICKNESS, LINE_THICKNESS / 2),
  );

const CHECKMARK = repeat(
  130,
  LINE_PITCH,
  (y) =>
    beam(154 - y * 0.8, y, 28, LINE_PITCH) + (y > 50 ? beam(y * 0.8 - 38, y, 28, LINE_PITCH) : ''),
);

/** The idle scan lines, whose lengths trace the tube's bulging outline: a superellipse. */
const tube = memoize((x: number, y: number, width: number, height: number) =>
  repeat(height, LINE_PITCH, (down) => {
    const fromMiddle = Math.abs((2 * down + LINE_PITCH) / height - 1);
    const length = width * (1 - fromMiddle ** TUBE_SQUARENESS) ** (1 / TUBE_SQUARENESS) - 2;
    return beam(x + (width - length) / 2, y + down, length, LINE_PITCH);
  }),
);

/** A terminal's tube: phosphor glow, scan lines and a darker rim. */
export const crt: FaceStyle = {
  glyphs: glyphSet(
    (digit) =>
      glyph(
        move(traceBitmap(NUMERALS[digit], beam, PIXEL_WIDTH, LINE_PITCH), PIXEL_WIDTH),
        ADVANCE,
      ),
    glyph(CHECKMARK, 2 * ADVANCE),
    beam,
  ),
  lettering: dotLettering((x, y, width) => rectangle(x - 3, y + 2, width + 6, 16, 8)),
  labelWeight: 500,
  rowGap: 20,
  stripGap: 10,
  padding: { x: 22, y: 30 },
  bleed: 12,
  hasCase: true,
  hasGrid: true,
  checkmarkMotion: 'scan',
  light: (path, color, { isDark }) => [
    { path, color, opacity: 0.07, strokeWidth: 16 },
    { path, color, opacity: 0.2, strokeWidth: 6 },
    { path, color },
  ],
  ground: ({ bounds }, { inks: [color] }) => {
    const { x, y, width, height } = bounds;
    const fade: Fade = {
      kind: 'radial',
      x: x + width / 2,
      y: y + height / 2,
      radius: Math.hypot(width, height) / 2,
      opacities: [0.24, 0.19, 0.1, 0.02],
    };
    return [{ path: tube(x, y, width, height), color, fade }];
  },
};
