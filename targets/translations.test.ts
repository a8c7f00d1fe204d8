import { readFileSync } from 'node:fs';

import { LOCALES } from '@/core/locale';

import { ALL_SWIFT, bodyOf } from '../dev/testing/swift-source';

const stringsIn = (file: string) => JSON.parse(readFileSync(file, 'utf8')).strings;
const WORDS = stringsIn('targets/widget/_shared/Localizable.xcstrings');
const PERMISSION_TEXTS = stringsIn('targets/app/InfoPlist.xcstrings');
const PHRASES = stringsIn('targets/app/AppShortcuts.xcstrings');

const SHOWN_LITERAL =
  /(?:itle: |Resource = |Dialog: |Representation = |\.\w+: |isplayName\(|\.description\(|Label\()"([^"\\]+)"/g;
const shownWords = [...ALL_SWIFT.matchAll(SHOWN_LITERAL)].map(([, words = '']) => words);

const phrasesIn = (locale: string): string[] =>
  Object.keys(PHRASES).flatMap((key) => PHRASES[key].localizations[locale].stringSet.values);

test('the catalogue has just the words that Swift shows', () => {
  const translated = Object.keys(WORDS).filter((key) => WORDS[key].shouldTranslate !== false);

  expect(new Set(translated)).toEqual(new Set(shownWords));
});

test.each(LOCALES)('every word that Swift shows is there in %s', (locale) => {
  const missing = shownWords.filter((key) => !WORDS[key].localizations[locale]?.stringUnit.value);

  expect(missing).toEqual([]);
});

test('the reason for alarms is there in every language', () => {
  expect(Object.keys(PERMISSION_TEXTS.NSAlarmKitUsageDescription.localizations)).toEqual(LOCALES);
});

test('the English phrases are those that Swift declares', () => {
  const declared = bodyOf('TimerShortcuts')
    .findAll({ rule: { kind: 'line_string_literal', inside: { kind: 'array_literal' } } })
    .map((literal) => literal.text().replace(/\\\(\W+(\w+)\)/g, '$${$1}'));

  expect(phrasesIn('en').map((phrase) => `"${phrase}"`)).toEqual(declared);
});

test('every English phrase names the app', () => {
  expect(phrasesIn('en').filter((phrase) => !phrase.includes('${applicationName}'))).toEqual([]);
});

test.each(LOCALES)('every phrase is there in %s, with the same blanks', (locale) => {
  const blanks = (phrase: string) => phrase.match(/\$\{\w+\}/g)?.sort();

  expect(phrasesIn(locale).map(blanks)).toEqual(phrasesIn('en').map(blanks));
});
