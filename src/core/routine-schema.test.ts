import { isWithinLimits } from './limits';
import { DEFAULT_ROUTINE_OPTIONS, type Routine } from './routine';
import { routineSchema } from './routine-schema';

const block = (durationSec: number, name = 'Work') => ({ name, durationSec });

function routineWith(change: Partial<Routine>) {
  return { ...DEFAULT_ROUTINE_OPTIONS, blocks: [block(20)], ...change };
}

function problemsWith(change: Partial<Routine>) {
  const { error } = routineSchema.safeParse(routineWith(change));
  return error?.issues.map(({ message }) => message) ?? [];
}

test.each([
  ['a block of 5 seconds', { blocks: [block(5)] }],
  ['a block of 3 hours', { blocks: [block(10_800)] }],
  ['a name of 20 emoji', { blocks: [block(20, '💪'.repeat(20))] }],
  ['100 blocks for 99 rounds', { blocks: Array(100).fill(block(5)), rounds: 99 }],
  ['exactly 24 hours of blocks', { blocks: [block(10_800)], rounds: 8 }],
  ['a sound that no longer exists', { blocks: [{ ...block(20), soundId: 'gong' }] }],
])('a routine may have %s', (_case, change) => {
  expect(problemsWith(change)).toEqual([]);
  expect(isWithinLimits(routineWith(change))).toBe(true);
});

test.each([
  ['a block of 4 seconds', 'blockTooShort', { blocks: [block(4)] }],
  ['a warm-up of 4 seconds', 'blockTooShort', { warmUp: block(4) }],
  ['a block over 3 hours', 'blockTooLong', { blocks: [block(10_801)] }],
  ['a name of 21 characters', 'nameTooLong', { blocks: [block(20, '休'.repeat(21))] }],
  ['no blocks', 'noBlocks', { blocks: [] }],
  ['101 blocks', 'tooManyBlocks', { blocks: Array(101).fill(block(5)) }],
  ['no rounds', 'roundsOutOfRange', { rounds: 0 }],
  ['100 rounds', 'roundsOutOfRange', { rounds: 100 }],
  ['21 sets', 'setsOutOfRange', { sets: 21 }],
  ['sets that pass 24 hours', 'totalTooLong', { blocks: [block(10_800)], rounds: 3, sets: 3 }],
  ['a warning at zero', 'warningOutOfRange', { warningsSec: [0] }],
  ['the same warning twice', 'warningsAlike', { warningsSec: [10, 10] }],
  ['half a round', 'roundsOutOfRange', { rounds: 1.5 }],
  ['its only block left out', 'nothingToLeaveOut', { skipsLastBlock: true }],
  [
    'a cool-down after 24 hours',
    'totalTooLong',
    { blocks: [block(10_800)], rounds: 8, coolDown: block(5) },
  ],
])('a routine with %s is refused as %s', (_case, problem, change) => {
  expect(problemsWith(change)).toEqual([problem]);
  expect(isWithinLimits(routineWith(change))).toBe(false);
});

test('a routine that was stored without sets, a wait and warnings takes their defaults', () => {
  const stored = { blocks: [block(20)], rounds: 1, skipsLastBlock: false, hasGaps: true };

  expect(routineSchema.parse(stored)).toEqual({
    ...stored,
    sets: 1,
    waitsForTap: false,
    warningsSec: [],
  });
});
