import { readFileSync } from 'node:fs';

import { linesWithSyntaxErrors, SWIFT_FILES } from '../dev/testing/swift-source';

test.each(SWIFT_FILES)('%s parses', (file) => {
  expect(linesWithSyntaxErrors(readFileSync(file, 'utf8'))).toEqual([]);
});

test('a missing bracket would be noticed', () => {
  expect(linesWithSyntaxErrors('let a = 1\nfunc f() { g(1 }')).toEqual([2]);
});
