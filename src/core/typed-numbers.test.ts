import { readDuration, readWholeNumber, typeInField } from './typed-numbers';

test.each([
  ['08', 8],
  [' 12\n', 12],
  ['\u3000９０', 90],
  ['٤٥', 45],
  ['۴۵', 45],
])('%j is read as %i', (text, number) => {
  expect(readWholeNumber(text)).toBe(number);
});

test.each(['', '-5', '1.5', '1,5', '1e2', '0x10', '1 2', 'ten'])(
  '%j is not a whole number',
  (text) => {
    expect(readWholeNumber(text)).toBeNaN();
  },
);

test.each([
  ['1', '30', 90],
  ['0', '90', 90],
  ['', '20', 20],
  ['2', ' ', 120],
  ['1:30', '15', 90],
  ['5', '1:30', 90],
  ['１：３０', '', 90],
  [':45', '', 45],
  ['1:00:00', '', 3600],
])('%j minutes and %j seconds are %i seconds', (minutes, seconds, durationSec) => {
  expect(readDuration({ minutes, seconds })).toBe(durationSec);
});

test.each(['1.30', '1:3o', '1:2:3:4'])('%j is not guessed at', (minutes) => {
  expect(readDuration({ minutes, seconds: '0' })).toBeNaN();
});

test('seconds that are typed beside a pasted 1:30 count', () => {
  const pasted = { minutes: '1:30', seconds: '20' };

  expect(typeInField(pasted, 'seconds', '45')).toEqual({ minutes: '01', seconds: '45' });
});
