import { blocksFromList, listProblems } from './typed-list';
import { i18nFor } from '../../../dev/testing/i18n';

const i18n = i18nFor('en');
const LIST = { names: 'Squats\nPlank', durationSec: 30, restSec: 0 };

function namesFrom(names: string) {
  return blocksFromList({ ...LIST, names }, i18n).map(({ name }) => name);
}

test.each([
  'Squats\nPlank',
  '  Squats \r\n\r\nPlank\r\n',
  '- Squats\n- Plank\n- ',
  '\t•\tSquats\u2028•Plank',
  '- [ ] Squats\n☐ Plank',
  '9. Squats\n10) Plank',
])('%j gives two names', (names) => {
  expect(namesFrom(names)).toEqual(['Squats', 'Plank']);
});

test('the tab in a spreadsheet’s row becomes a space', () => {
  expect(namesFrom('Dips\t12')).toEqual(['Dips 12']);
});

test('a number that belongs to a name stays', () => {
  expect(namesFrom('10 burpees\n1.5 km')).toEqual(['10 burpees', '1.5 km']);
});

test.each([
  [{ names: ' \n' }, { names: 'Enter a name.' }],
  [{ durationSec: 4 }, { durationSec: 'A block lasts at least 5 seconds.' }],
  [{ restSec: NaN }, { restSec: 'Use whole numbers for minutes and seconds.' }],
])('a list with %p is refused', (change, problems) => {
  expect(listProblems({ ...LIST, ...change }, 0, i18n)).toEqual(problems);
});

test('a list may fill a timer to 100 blocks, and its rests count too', () => {
  expect(listProblems(LIST, 98, i18n)).toEqual({});
  expect(listProblems({ ...LIST, restSec: 10 }, 98, i18n)).toEqual({
    names: 'A timer holds at most 100 blocks.',
  });
});
