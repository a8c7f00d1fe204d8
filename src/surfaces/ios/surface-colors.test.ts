import { DEFAULT_APPEARANCE, SCHEME_IDS, STYLE_IDS } from '@/core/appearance';
import { contrast } from '@/faces/hex-color';

import { surfaceColors } from './surface-colors';

const BY_DAY = { isSystemDark: false };
const OPAQUE_SCHEMES = SCHEME_IDS.filter((schemeId) => schemeId !== 'transparent');
const TRANSPARENT = { ...DEFAULT_APPEARANCE, schemeId: 'transparent' } as const;

test.each(OPAQUE_SCHEMES)('small text can be read in every style of the %s scheme', (schemeId) => {
  const contrasts = STYLE_IDS.map((styleId) => {
    const { label, background } = surfaceColors(
      { ...DEFAULT_APPEARANCE, styleId, schemeId },
      BY_DAY,
    );
    return contrast(label ?? background, background);
  });

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

test('Pocket LCD keeps its glass in the Transparent scheme', () => {
  const lcd = { ...DEFAULT_APPEARANCE, styleId: 'pocketLcd', schemeId: 'transparent' } as const;

  expect(surfaceColors(lcd, BY_DAY).isTransparent).toBe(false);
});

test('Transparent leaves the colours of the digits and the text to the system', () => {
  expect(surfaceColors(TRANSPARENT, BY_DAY)).toEqual({
    background: '#FFFFFF',
    isTransparent: true,
    digitColors: [],
  });
});

test('Transparent keeps a custom colour for the digits', () => {
  expect(surfaceColors({ ...TRANSPARENT, customText: '#C00000' }, BY_DAY).digitColors).toEqual([
    '#C00000',
  ]);
});

test('Transparent keeps the phase’s colour for the digits', () => {
  const colors = surfaceColors(
    { ...TRANSPARENT, colorByPhase: true },
    { ...BY_DAY, phaseColor: '#C00000' },
  );

  expect(colors.digitColors).toEqual(['#C00000']);
});
