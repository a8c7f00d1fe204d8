import { settingsSchema } from './settings';

test('an unreadable setting takes its default and leaves the others', () => {
  const stored = { styleId: 'nixie', dotWeight: 9, customText: 'red', schemeId: 'amber' };

  expect(settingsSchema.parse(stored)).toMatchObject({
    styleId: 'dotMatrix',
    dotWeight: 4,
    customText: undefined,
    schemeId: 'amber',
  });
});
