import { DEFAULT_ROUTINE_OPTIONS } from './routine';
import { timerDraftSchema } from './saved-timer';

function parse(name: string, blockName = 'Work') {
  const blocks = [{ name: blockName, durationSec: 20 }];
  const routine = { blocks, ...DEFAULT_ROUTINE_OPTIONS };
  return timerDraftSchema.safeParse({ name, routine });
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
