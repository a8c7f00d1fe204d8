import { DEFAULT_APPEARANCE } from './appearance';
import { readLink } from './link-reader';
import { readingAt } from './reading';

const T = 1_718_000_000_000;
const EXAMPLE = 'v=1&s=dotMatrix&c=amber&p=Work,1500,FFB000&t=1718000000000&st=running&r=1500000';
const INTERVALS = `v=1&p=Work,20,&p=Rest,10,&n=2&t=${T}&st=running&r=20000`;
const VERSION_2 = INTERVALS.replace('v=1', 'v=2');

function shown(fragment: string, now: number) {
  const link = readLink(fragment);
  if (!link) return 'invalid';
  const { label, time, status } = readingAt(link.run, now, link.appearance.endBehaviour);
  return `${label} ${time} ${status}`.trim();
}

/** The example link with some keys replaced. */
function exampleWith(changes: string) {
  const keys = new URLSearchParams(EXAMPLE);
  for (const key of new URLSearchParams(changes).keys()) keys.delete(key);
  return `${keys}&${changes}`;
}

test.each([
  ['counts on from its instant', EXAMPLE, T + 1000, 'Work 24:59 running'],
  ['holds before its instant', EXAMPLE, T - 60_000, 'Work 25:00 gap'],
  ['finishes', EXAMPLE, T + 1_500_000, '00:00 finished'],
  ['goes into overtime', exampleWith('e=overtime'), T + 1_507_000, 'Work 00:07 overtime'],
  ['stays paused', exampleWith('st=paused&r=61000'), T + 9_000_000, 'Work 01:01 paused'],
  ['may have more left than its length', exampleWith('r=3900000'), T, 'Work 1:05:00 running'],
  ['may have 24 hours left', exampleWith('r=86400000'), T, 'Work 24:00:00 running'],
  ['may have nothing left', exampleWith('r=0'), T, '00:00 finished'],
  ['may have no name and no colour', exampleWith('p=,1500,'), T, '25:00 running'],
  ['may have commas in a name', exampleWith('p=1,2,3,1500,'), T, '1,2,3 25:00 running'],
  ['may have unknown keys', exampleWith('utm_source=chat'), T, 'Work 25:00 running'],
  ['waits in a gap', INTERVALS, T + 21_000, 'Rest 1/2 00:10 gap'],
  ['has no gaps with g=0', `${INTERVALS}&g=0`, T + 21_000, 'Rest 1/2 00:09 running'],
  ['starts at phase i', `${INTERVALS}&i=2`, T, 'Work 2/2 00:20 running'],
  ['ends early with x=1', `${INTERVALS}&g=0&x=1`, T + 50_000, '00:00 finished'],
  ['counts the warm-up as phase 0', `${INTERVALS}&w=Warm,30,`, T, 'Warm 00:20 running'],
  ['ends with the cool-down', `${INTERVALS}&g=0&d=Cool,30,`, T + 60_000, 'Cool 00:30 running'],
  ['has sets in version 2', `${VERSION_2}&g=0&k=2&b=Off,30,`, T + 60_000, 'Off 00:30 running'],
  ['counts i through the sets', `${VERSION_2}&k=2&b=Off,30,&i=5`, T, 'Work 1/2 00:20 running'],
  ['waits for a tap with g=2', `${VERSION_2}&g=2`, T + 900_000, 'Rest 1/2 00:10 paused'],
  ['may be ready to start', 'v=2&p=Work,20,&st=ready', T, 'Work 00:20 idle'],
  ['of version 1 knows no sets', `${INTERVALS}&g=0&k=2&b=x`, T + 60_000, '00:00 finished'],
])('a link %s', (_, fragment, now, expected) => {
  expect(shown(fragment, now)).toBe(expected);
});

describe.each([
  '',
  '.',
  ').',
  '!!!!',
  ',',
  ';',
  '"',
  '%22',
  '。',
  '%E3%80%82',
  '>',
  '%20',
  '+',
  '%0A',
  '%C2%A0',
  ', ',
])('with "%s" after it', (ending) => {
  test.each([
    ['a number', EXAMPLE],
    ['its status', exampleWith('st=running')],
    ['a scheme', exampleWith('c=amber')],
    ['a colour', exampleWith('p=Work,1500,FFB000')],
  ])('a link that ends in %s reads the same', (_, fragment) => {
    expect(readLink(fragment + ending)).toEqual(readLink(EXAMPLE));
  });

  test('a link that ends in a block without a colour still reads', () => {
    expect(shown(exampleWith('p=1,2,1500,') + ending, T)).toBe('1,2 25:00 running');
  });
});

test('a version 1 link may have a name and warnings', () => {
  expect(readLink(exampleWith('a=300&a=60&nm=演讲'))?.run).toMatchObject({
    name: '演讲',
    routine: { warningsSec: [300, 60] },
  });
});

test('the letters of the sounds keep their meaning, and an unknown one is no sound', () => {
  const link = readLink(`v=2&${'p=,5,&'.repeat(12)}so=ncrfouaksl0z&st=ready`);

  expect(link?.run.routine.blocks.map(({ soundId }) => soundId ?? '-').join(' ')).toBe(
    'none chime rising falling coin levelup fanfare sparkle sonar lullaby - -',
  );
});

test.each(['v', 'p', 't', 'st', 'r'])('a link without %s is invalid', (key) => {
  const keys = new URLSearchParams(EXAMPLE);
  keys.delete(key);

  expect(readLink(String(keys))).toBeUndefined();
});

test.each([
  ['an unknown version', 'v=3'],
  ['a wait for a tap in version 1', 'g=2'],
  ['a ready timer in version 1', 'st=ready'],
  ['no sets', 'v=2&k=0'],
  ['21 sets', 'v=2&k=21'],
  ['more than 24 hours in all its sets', 'v=2&n=3&k=20'],
  ['three warnings', 'a=1&a=2&a=3'],
  ['a warning at 0 seconds', 'a=0'],
  ['a timer name of 41 characters', `nm=${'a'.repeat(41)}`],
  ['a block with one comma', 'p=1500,FFB000'],
  ['a block of 4 seconds', 'p=Work,4,'],
  ['a block of over 3 hours', 'p=Work,10801,'],
  ['a block of a fraction of seconds', 'p=Work,5.5,'],
  ['a name of 21 characters', `p=${'a'.repeat(21)},60,`],
  ['a block colour of three digits', 'p=Work,60,FB0'],
  ['a custom colour that is not hex', 'fg=orange'],
  ['an empty warm-up', 'w='],
  ['101 blocks', Array(101).fill('p=,5,').join('&')],
  ['more than 24 hours in all', 'p=,10800,&n=9'],
  ['no rounds', 'n=0'],
  ['100 rounds', 'p=,5,&n=100'],
  ['its only block left out', 'n=2&x=1'],
  ['a switch that is neither 0 nor 1', 'g=no'],
  ['a phase past the last', 'i=1'],
  ['a negative phase', 'i=-1'],
  ['an empty instant', 't='],
  ['an instant too large to count from', 't=99999999999999999'],
  ['an unknown status', 'st=finished'],
  ['over 24 hours left', 'r=86400001'],
  ['less than nothing left', 'r=-1'],
  ['a number with an exponent', 'r=1e3'],
])('a link with %s is invalid', (_, changes) => {
  expect(readLink(exampleWith(changes))).toBeUndefined();
});

test.each([
  [32_000, 'Work 25:00 running'],
  [32_001, 'invalid'],
])('a fragment of %i characters shows %s', (length, expected) => {
  expect(shown(`${EXAMPLE}&padding=`.padEnd(length, 'a'), T)).toBe(expected);
});

test('a name of 20 emoji is within the limit', () => {
  const name = '💪'.repeat(20);

  expect(shown(exampleWith(`p=${name},1500,`), T)).toBe(`${name} 25:00 running`);
});

test('unknown appearance choices fall back', () => {
  const link = readLink(exampleWith('s=nixie&c=constructor&dw=9&ds=star&pl=x&cp=x&e=explode'));

  expect(link?.appearance).toEqual(DEFAULT_APPEARANCE);
});

// Links live on, so these stay as they are even if the app's own defaults change.
test('absent appearance keys have the meaning that version 1 gives them', () => {
  expect(readLink(INTERVALS)?.appearance).toEqual({
    styleId: 'dotMatrix',
    schemeId: 'dark',
    dotWeight: 4,
    dotShape: 'square',
    palette: 'none',
    colorByPhase: false,
    endBehaviour: 'checkmark',
  });
});

test('colours are read in either letter case', () => {
  expect(readLink(exampleWith('p=Work,60,ffb000&fg=aBcDeF&bg=00ff00'))).toMatchObject({
    run: { routine: { blocks: [{ colorHex: '#FFB000' }] } },
    appearance: { customText: '#ABCDEF', customBackground: '#00FF00' },
  });
});
