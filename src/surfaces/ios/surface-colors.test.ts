import { DEFAULT_APPEARANCE, SCHEME_IDS, STYLE_IDS } from '@/core/appearance';
import { contrast } from '@/faces/hex-color';

import { surfaceColors } from './surface-colors';

const BY_DAY = { isSystemDark: false };

test.each(SCHEME_IDS)('small text can be read in every style of the %s scheme', (schemeId) => {
  const contrasts = STYLE_IDS.map((styleId) => {
    const { label, background } = surfaceColors({ ...DEFAULT_APPEARANCE, styleId, schemeId }, BY_DAY);
    return contrast(label, background);
  });

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

test('Pocket LCD keeps its glass in the Transparent scheme', () => {
  const lcd = { ...DEFAULT_APPEARANCE, styleId: 'pocketLcd', schemeId: 'transparent' } as const;

  expect(surfaceColors(lcd, BY_DAY).isTransparent).toBe(false);
});
