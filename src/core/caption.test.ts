import { formatDuration, isolateName, wrapBetweenParts } from './caption';

test.each([
  [276_001, '4:37'],
  [9000, '0:09'],
  [3_900_000, '1:05:00'],
])('%i ms are written as %s', (ms, expected) => {
  expect(formatDuration(ms)).toBe(expected);
});

test('a caption of short parts can only wrap after a dot', () => {
  const pieces = wrapBetweenParts('Tap to start · Ends at 09:25').split(' ');

  expect(pieces.map((piece) => piece.replaceAll('\u00A0', ' '))).toEqual([
    'Tap to start ·',
    'Ends at 09:25',
  ]);
});

test('a long name can still wrap between its words', () => {
  expect(wrapBetweenParts('Every minute on the minute')).toBe('Every minute on the minute');
});

test('a right-to-left name is kept apart from the number after it', () => {
  expect(isolateName('راحة')).toBe('\u2068راحة\u2069');
});
