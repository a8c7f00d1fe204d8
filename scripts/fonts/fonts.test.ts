import { readdirSync, readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { parse } from 'opentype.js';

import { CHECKMARK, DIGITS, GLYPH_HEIGHT } from '@/faces/glyphs';

import { fontListings, FONTS, FONTS_DIR } from './files';

const CHARACTERS = [...DIGITS, ':', CHECKMARK] as const;

function openFont(file: string) {
  return parse(Uint8Array.from(readFileSync(`${FONTS_DIR}/${file}`)).buffer);
}

function pixelsOf(paths: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-20 -20 1560 180" width="780">${paths}</svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels;
}

/** From 0, for the same picture, to 1, where a pixel is full in one and empty in the other. */
function largestDifference(first: Buffer, second: Buffer) {
  let largest = 0;
  for (let alpha = 3; alpha < first.length; alpha += 4) {
    if (first[alpha] === second[alpha]) continue;
    largest = Math.max(largest, Math.abs(first.readUInt8(alpha) - second.readUInt8(alpha)));
  }
  return largest / 255;
}

test('the committed list and measures of the fonts are up to date', () => {
  const outdated = Object.entries(fontListings())
    .filter(([path, contents]) => !readFileSync(path).equals(contents))
    .map(([path]) => path);

  expect(outdated).toEqual([]);
});

test('no font is left over from a face that is gone', () => {
  const committed = readdirSync(FONTS_DIR).filter((file) => file.endsWith('.ttf'));

  expect(committed.sort()).toEqual(FONTS.map(({ file }) => file).sort());
});

describe.each(FONTS)('$file', ({ glyphs: allGlyphs, layer, file }) => {
  test('draws the same digits as the app', () => {
    const glyphs = CHARACTERS.map((character) => allGlyphs[character]);
    const inTheApp = glyphs.map((glyph, index) => {
      const x = glyphs.slice(0, index).reduce((sum, { advance }) => sum + advance, 0);
      return `<path transform="translate(${x})" d="${glyph[layer]}"/>`;
    });

    const line = openFont(file).getPath(CHARACTERS.join(''), 0, GLYPH_HEIGHT, GLYPH_HEIGHT);
    const inTheFont = `<path d="${line.toPathData(2)}"/>`;

    expect(largestDifference(pixelsOf(inTheFont), pixelsOf(inTheApp.join('')))).toBeLessThan(0.4);
  });

  test('has its file’s name as its PostScript name', () => {
    expect(`${openFont(file).getEnglishName('postScriptName')}.ttf`).toBe(file);
  });
});

test.each([...'\u002D\u2010\u2011\u2012\u2013\u2014\u2212\uFF0D'])(
  'the always-on display’s %s is drawn in the middle of a digit’s cell',
  (dash) => {
    const glyph = openFont('sevenSeg-lit.ttf').charToGlyph(dash);
    const { x1, x2 } = glyph.getBoundingBox();

    expect({ middle: (x1 + x2) / 2, width: glyph.advanceWidth }).toEqual({
      middle: 480,
      width: 960,
    });
  },
);

test.each(['8', ':', CHECKMARK])('%s is as wide in the small dots as in the large', (character) => {
  const widthIn = (file: string) => openFont(file).charToGlyph(character).advanceWidth;

  expect(widthIn('dotMatrix-square-small.ttf')).toBe(widthIn('dotMatrix-square4-lit.ttf'));
});
