import { durationInWords } from '@/words/durations';

import { i18nFor } from '../../dev/testing/i18n';

beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  jest.requireActual('./locale');
});

test.each([
  ['en', '1 minute 2 seconds'],
  ['es', '1 minuto 2 segundos'],
  ['es-419', '1 minuto 2 segundos'],
  ['de', '1 Minute 2 Sekunden'],
  ['fr', '1 minute 2 secondes'],
  ['zh-Hans', '1 分钟 2 秒'],
] as const)('plurals work in %s on an engine that lacks them, as Hermes does', (locale, words) => {
  expect(durationInWords(62, i18nFor(locale)).replace(/\s/g, ' ')).toBe(words);
});
