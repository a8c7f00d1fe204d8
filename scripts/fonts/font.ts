import svg2ttf from 'svg2ttf';
import svgpath from 'svgpath';

import { CHECKMARK, DIGITS, GLYPH_HEIGHT, type Glyphs } from '@/faces/glyphs';
import type { FontLayer } from '@/surfaces/ios/font-name';

/** A font's coordinates are whole numbers, so it needs finer units than the faces have. */
const SCALE = 10;
/** A digit is one em tall, so a font's size is the height of its digits. */
const EM = GLYPH_HEIGHT * SCALE;
/** The same above and below, so that centring a line centres its digits. */
const MARGIN = EM / 10;

/** The always-on display shows dashes for the seconds, and which dash is not documented. */
const DASHES = [...'\u002D\u2010\u2011\u2012\u2013\u2014\u2212\uFF0D'];

export interface Font {
  name: string;
  glyphs: Glyphs;
  layer: FontLayer;
}

/** A TrueType font of one layer of a face. The same shapes give the same bytes. */
export function fontOf({ name, glyphs, layer }: Font): Buffer {
  // A dash takes a digit's place, so it gets a digit's width.
  const cellWidth = glyphs[8].advance;
  const dash = svgpath(glyphs['-'][layer]).translate((cellWidth - glyphs['-'].advance) / 2);
  const elements = [
    ...([...DIGITS, ':', CHECKMARK] as const).map((character) =>
      glyphElement(character, glyphs[character][layer], glyphs[character].advance),
    ),
    ...DASHES.map((character) => glyphElement(character, dash.toString(), cellWidth)),
  ];

  const svg = `<svg xmlns="http://www.w3.org/2000/svg">
    <font id="${name}" horiz-adv-x="${Math.round(cellWidth * SCALE)}">
      <font-face font-family="${name}" units-per-em="${EM}" ascent="${EM + MARGIN}" descent="${-MARGIN}"/>
      ${elements.join('')}
    </font>
  </svg>`;
  return Buffer.from(svg2ttf(svg, { ts: 0 }).buffer);
}

/** A font's y runs up from the baseline, where a face's runs down from the top. */
function glyphElement(character: string, path: string, advance: number): string {
  const outline = svgpath(path).unarc().matrix([SCALE, 0, 0, -SCALE, 0, EM]).toString();
  return `<glyph unicode="${character}" horiz-adv-x="${Math.round(advance * SCALE)}" d="${outline}"/>`;
}
