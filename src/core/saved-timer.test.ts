import { DEFAULT_ROUTINE_OPTIONS } from './routine';
import { timerDefinitionSchema, unusedName } from './saved-timer';

function parse(name: string, blockName = 'Work') {
  const blocks = [{ name: blockName, durationSec: 20 }];
  const routine = { blocks, ...DEFAULT_ROUTINE_OPTIONS };
  return timerDefinitionSchema.safeParse({ name, routine });
}

test('spaces around names are dropped, the Chinese space too', () => {
  const { data } = parse('  Leg day \n', '\u3000深蹲\u3000');

  expect(data).toMatchObject({ name: 'Leg day', routine: { blocks: [{ name: '深蹲' }] } });
});

test('40 emoji between spaces fit a name', () => {
  expect(parse(` ${'💪'.repeat(40)} `).success).toBe(true);
});

test('a name of 41 characters is too long', () => {
  expect(parse('x'.repeat(41)).error?.issues).toMatchObject([
    { path: ['name'], message: 'nameTooLong' },
  ]);
});

test('each block of a saved timer needs a name', () => {
  expect(parse('Leg day', '  ').error?.issues).toMatchObject([
    { path: ['routine', 'blocks', 0, 'name'], message: 'nameMissing' },
  ]);
});

test.each([
  ['Tabata', [], 'Tabata'],
  ['Tabata', ['Tabata'], 'Tabata (2)'],
  ['Tabata', ['Tabata', 'Tabata (2)'], 'Tabata (3)'],
  ['Tabata (2)', ['Tabata', 'Tabata (2)'], 'Tabata (3)'],
  ['Plan (2027)', ['Plan (2027)'], 'Plan (2027) (2)'],
])('%s, among %j, is named %s', (name, takenNames, expected) => {
  expect(unusedName(name, takenNames)).toBe(expected);
});

test('a numbered name is cut to 40 whole characters', () => {
  const name = '💪'.repeat(40);

  expect(unusedName(name, [name])).toBe(`${'💪'.repeat(36)} (2)`);
});
