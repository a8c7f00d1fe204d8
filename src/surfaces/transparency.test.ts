import { DEFAULT_APPEARANCE, STYLE_IDS } from '@/core/appearance';

import { isTransparent } from './transparency';

const TRANSPARENT = { ...DEFAULT_APPEARANCE, schemeId: 'transparent' } as const;

test('Flip Clock, Pocket LCD and CRT keep their background in the Transparent scheme', () => {
  const opaque = STYLE_IDS.filter((styleId) => !isTransparent({ ...TRANSPARENT, styleId }));

  expect(opaque).toEqual(['flip', 'pocketLcd', 'crt']);
});

test('a custom background stays in the Transparent scheme', () => {
  expect(isTransparent({ ...TRANSPARENT, customBackground: '#102030' })).toBe(false);
});

test('the Dark scheme has a background', () => {
  expect(isTransparent(DEFAULT_APPEARANCE)).toBe(false);
});
