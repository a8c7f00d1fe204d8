import { toggleWarning, warningsIn } from './warning-fields';

test.each([
  ['a second time is added', [300, 0], [300, 60]],
  ['a third time replaces the one ticked first', [600, 300], [300, 60]],
  ['a ticked time is unticked', [45, 60], [45, 0]],
  ['a time replaces unreadable text before it replaces a warning', [300, NaN], [300, 60]],
])('%s', (_case, before, after) => {
  expect(toggleWarning(before, 60)).toEqual(after);
});

test.each([
  ['warnings are put in the order in which they come', [45, 150], [150, 45]],
  ['zero is no warning', [0, 60], [60]],
  ['unreadable text is no warning', [NaN, 60], [60]],
  ['a time past the longest block is no warning', [10_801, 60], [60]],
  ['the same time twice is one warning', [60, 60], [60]],
])('%s', (_case, fields, warningsSec) => {
  expect(warningsIn(fields)).toEqual(warningsSec);
});
