import fc from 'fast-check';

import { contrast, mix, parseHexColor, readableOn } from './hex-color';
import { hexColors } from '../../dev/testing/arbitraries';

test.each([
  ['#fb0', '#FFBB00'],
  ['FB0', '#FFBB00'],
  [' ffb000 ', '#FFB000'],
  ['# ffb000\n', '#FFB000'],
  ['＃ｆｆＢ０００\u3000', '#FFB000'],
])('%j is read as %s', (typed, color) => {
  expect(parseHexColor(typed)).toBe(color);
});

test.each(['', '#', 'fb', 'ffb0', 'ffb00g', '#ffb000ff', '##fb0', 'red'])(
  '%j is not a colour',
  (typed) => {
    expect(parseHexColor(typed)).toBeUndefined();
  },
);

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#FFB000', '#FFB000', 1],
])('the contrast of %s and %s is %d', (first, second, ratio) => {
  expect(contrast(first, second)).toBeCloseTo(ratio);
});

test('a mix lies between its two colours', () => {
  expect(mix('#FF0000', '#0000FF', 0.2)).toBe('#CC0033');
});

test('a colour that can be read is left as it is', () => {
  expect(readableOn('#000000', '#FFB000', 3)).toBe('#FFB000');
});

test('a colour is shifted no further than it needs', () => {
  expect(contrast(readableOn('#FFFFFF', '#FFB000', 3), '#FFFFFF')).toBeLessThan(3.3);
});

test('any colour can be made readable on any background', () => {
  const isReadable = fc.property(hexColors, hexColors, (background, color) => {
    expect(contrast(readableOn(background, color, 4.5), background)).toBeGreaterThanOrEqual(4.5);
  });

  fc.assert(isReadable, { seed: 1 });
});
