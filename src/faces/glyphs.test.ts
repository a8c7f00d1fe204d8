import { Resvg } from '@resvg/resvg-js';

import {
  type Appearance,
  DEFAULT_APPEARANCE,
  DOT_SHAPES,
  DOT_WEIGHTS,
  STYLE_IDS,
} from '@/core/appearance';

import { faceStyle } from './face-scene';
import { DIGITS } from './glyphs';

const CANVAS_WIDTH = 120;

function glyphsOf(choices: Partial<Appearance>) {
  return faceStyle({ ...DEFAULT_APPEARANCE, ...choices }).glyphs;
}

/** How much of each square unit a path covers, from 0 to 255, row by row. */
function coverage(path: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_WIDTH}" height="140"><path d="${path}"/></svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return pixels.filter((_, index) => index % 4 === 3);
}

describe.each(STYLE_IDS)('%s', (styleId) => {
  const glyphs = glyphsOf({ styleId });

  test('has ten different digits', () => {
    expect(new Set(DIGITS.map((digit) => glyphs[digit].lit)).size).toBe(10);
  });

  test('gives every digit the same advance', () => {
    expect(new Set(DIGITS.map((digit) => glyphs[digit].advance)).size).toBe(1);
  });

  test('draws every character in closed contours', () => {
    for (const { lit } of Object.values(glyphs)) expect(lit).toMatch(/^(M[-\d., LCQhva]+Z ?)+$/);
  });

  test('leaves the counters of its 8 open under the non-zero rule', () => {
    const { lit, advance } = glyphs[8];
    const pixels = coverage(lit);

    expect([4, 43, 96].map((y) => pixels[y * CANVAS_WIDTH + Math.round(advance / 2) + 3])).toEqual([
      255, 0, 0,
    ]);
  });
});

test('no two styles share a numeral', () => {
  const numerals = STYLE_IDS.flatMap((styleId) =>
    DIGITS.map((digit) => glyphsOf({ styleId })[digit].lit),
  );

  expect(new Set(numerals).size).toBe(70);
});

test.each(['dotMatrix', 'sevenSeg', 'pocketLcd', 'sixteenSeg'] as const)(
  '%s lights only what its unlit cell holds',
  (styleId) => {
    const glyphs = glyphsOf({ styleId });

    const strays = DIGITS.flatMap((digit) =>
      glyphs[digit].lit.split('Z').filter((contour) => !glyphs[digit].unlit.includes(contour)),
    );

    expect(strays).toEqual([]);
  },
);

test.each(DOT_SHAPES)(
  'each weight of %s dots covers at least a fifth more than the last',
  (dotShape) => {
    const areas = DOT_WEIGHTS.map((dotWeight) =>
      coverage(glyphsOf({ dotShape, dotWeight })[8].lit).reduce((sum, alpha) => sum + alpha, 0),
    );

    areas.forEach((area, index) => expect(area).toBeGreaterThan((areas[index - 1] ?? 0) * 1.2));
  },
);
