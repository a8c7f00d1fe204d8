import { DEFAULT_APPEARANCE } from '@/core/appearance';
import { BLACK, contrast } from '@/faces/hex-color';

import { lookOf } from './look';

test('the Light scheme’s dark digits turn light in the Dynamic Island', () => {
  expect(lookOf({ ...DEFAULT_APPEARANCE, schemeId: 'light' }).onBlack.digitColors).toEqual([
    '#F5F3EE',
  ]);
});

test('Pocket LCD’s dark segments take the scheme’s colour in the Dynamic Island', () => {
  const look = lookOf({ ...DEFAULT_APPEARANCE, styleId: 'pocketLcd', schemeId: 'amber' });

  expect(look.onBlack.digitColors).toEqual(['#FFB000']);
});

test('a dark custom colour is lightened until it can be read in the Dynamic Island', () => {
  const look = lookOf({
    ...DEFAULT_APPEARANCE,
    customText: '#000040',
    customBackground: '#FFFFFF',
  });

  expect(contrast(look.onBlack.digitColors[0] ?? BLACK, BLACK)).toBeGreaterThanOrEqual(4.5);
});

test('a Transparent widget has the system’s light or dark background', () => {
  expect(lookOf({ ...DEFAULT_APPEARANCE, schemeId: 'transparent' })).toMatchObject({
    light: { background: '#FFFFFF' },
    dark: { background: '#000000' },
  });
});

test('the dots keep their chosen weight and shape', () => {
  expect(lookOf({ ...DEFAULT_APPEARANCE, dotWeight: 2, dotShape: 'round' })).toMatchObject({
    font: 'dotMatrix-round2-lit',
    unlitFont: 'dotMatrix-round2-unlit',
  });
});

test('a style with nothing unlit has no second font', () => {
  expect(lookOf({ ...DEFAULT_APPEARANCE, styleId: 'flip' }).unlitFont).toBeUndefined();
});

test('very small surfaces get Dot Matrix’s small font, in the chosen shape', () => {
  expect(lookOf({ ...DEFAULT_APPEARANCE, dotShape: 'round' }).smallFont).toBe(
    'dotMatrix-round-small',
  );
});

test.each([
  ['blueGlow', true],
  ['dark', false],
] as const)('whether the digits glow in the %s scheme is %s', (schemeId, hasGlow) => {
  expect(lookOf({ ...DEFAULT_APPEARANCE, schemeId }).hasGlow).toBe(hasGlow);
});
