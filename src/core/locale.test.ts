import { chooseLocale } from './locale';

test.each([
  ['de-AT', 'de'],
  ['fr-CA', 'fr'],
  ['es', 'es'],
  ['es-ES', 'es'],
  ['es-MX', 'es-419'],
  ['es_US', 'es-419'],
  ['es-419', 'es-419'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-SG', 'zh-Hans'],
  ['ja-JP', 'en'],
])('%s gets %s', (tag, locale) => {
  expect(chooseLocale([tag])).toBe(locale);
});

test('a second language that we speak beats English', () => {
  expect(chooseLocale(['it-CH', 'de-CH', 'en-GB'])).toBe('de');
});
