import fc from 'fast-check';

import { createToken, formatUnlockCode, parseUnlockCode } from './unlock-code';

const TOKEN = '7K3M9QXA0B1CHJ5NPR6T';

test('a token takes one character from each random byte', () => {
  const bytes = (count: number) => Uint8Array.from({ length: count }, (_, index) => 236 + index);

  expect(createToken(bytes)).toBe('CDEFGHJKMNPQRSTVWXYZ');
});

test('an unlock code is the token in groups of four', () => {
  expect(formatUnlockCode(TOKEN)).toBe('7K3M-9QXA-0B1C-HJ5N-PR6T');
});

test.each([
  ['in lower case', '7k3m-9qxa-0b1c-hj5n-pr6t'],
  ['with spaces and a line end', ' 7K3M 9QXA\u00A00B1C\tHJ5N PR6T\n'],
  ['with O for zero and I for one', '7K3M-9QXA-OBIC-HJ5N-PR6T'],
  ['with l for one', '7K3M-9QXA-oBlC-HJ5N-PR6T'],
  ['with the dashes of a word processor', '7K3M–9QXA—0B1C\u2011HJ5N\u2212PR6T'],
  ['with the invisible marks of a chat app', '\u202A7K3M-9QXA-\u200B0B1C-HJ5N-PR6T\u202C'],
  ['in full-width characters', '７Ｋ３Ｍ－９ＱＸＡ－０Ｂ１Ｃ－ＨＪ５Ｎ－ＰＲ６Ｔ'],
])('a code %s is read as its token', (_, typed) => {
  expect(parseUnlockCode(typed)).toEqual({ token: TOKEN });
});

test.each([
  ['', 'wrongLength'],
  ['7K3M-9QXA-0B1C-HJ5N-PR6', 'wrongLength'],
  ['7K3M-9QXA-0B1C-HJ5N-PR6TT', 'wrongLength'],
  ['7K3M-9QXA-0B1C-HJ5N-PR6U', 'wrongCharacter'],
  ['7K3M-9QXA-0B1C-HJ5N-PR6💪', 'wrongCharacter'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(parseUnlockCode(typed)).toEqual({ problem });
});

test('every token is read back from its unlock code', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 20, maxLength: 20 }), (bytes) => {
      const token = createToken(() => bytes);

      expect(parseUnlockCode(formatUnlockCode(token))).toEqual({ token });
    }),
    { seed: 1 },
  );
});
