import { setupI18n } from '@lingui/core';

import { copyName, routineOutline } from './timer-words';

const i18n = setupI18n({ locale: 'en', messages: { en: {} } });

test('the copy of a long name is cut to 40 whole characters', () => {
  expect(copyName('💪'.repeat(40), i18n)).toBe(`${'💪'.repeat(35)} copy`);
});

test('the outline of one long round only counts its blocks', () => {
  const blocks = Array(7).fill({ name: 'Plank', durationSec: 30 });

  const outline = routineOutline(
    {
      blocks,
      rounds: 1,
      skipsLastBlock: false,
      hasGaps: true,
      sets: 1,
      waitsForTap: false,
      warningsSec: [],
    },
    i18n,
  );

  expect(outline).toBe('7 blocks');
});
