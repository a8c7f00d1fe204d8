import { singleTimer, STOPWATCH } from './modes';
import { readingAt } from './reading';
import { start } from './run';
import { POMODORO, tabata, TALK, THREE_TABATAS, WAITING_POMODORO } from '../../dev/testing/timers';
import { at } from '../../dev/testing/times';

const fiveMinutes = start(singleTimer(300), at('09:00:00'));
const pomodoro = start(POMODORO, at('09:00:00'));
const stopwatch = start(STOPWATCH, at('09:00:00'));

test.each([
  [299_999, '05:00'],
  [179_500, '03:00'],
  [1, '00:01'],
  [0, '00:00'],
])('a countdown with %i ms left shows %s', (leftMs, time) => {
  expect(readingAt(fiveMinutes, at('09:05:00') - leftMs).time).toBe(time);
});

test('the next change is aligned to the deadline, however late it is asked for', () => {
  expect(readingAt(fiveMinutes, at('09:01:00.740')).changesAt).toBe(at('09:01:01'));
});

test('the gap shows the next phase at full length', () => {
  expect(readingAt(pomodoro, at('09:25:01'))).toMatchObject({
    status: 'gap',
    label: 'Break 1/4',
    time: '05:00',
    changesAt: at('09:25:01.500'),
  });
});

test.each([
  [true, '00:25'],
  [false, '00:20'],
])('four blocks of 30 s with gaps %s are in the fourth at 100 s, at %s', (hasGaps, time) => {
  const blocks = [...'ABCD'].map((name) => ({ name, durationSec: 30 }));
  const run = start(tabata({ blocks, rounds: 1, hasGaps }), at('09:00:00'));

  expect(readingAt(run, at('09:01:40'))).toMatchObject({ label: 'D', time });
});

test('the change to daylight saving does not touch a run', () => {
  const run = start(singleTimer(1500), Date.parse('2027-03-28T01:55:00+01:00'));

  expect(readingAt(run, Date.parse('2027-03-28T03:05:00+02:00')).time).toBe('15:00');
});

test('a clock set back never shows more than the phase’s length', () => {
  expect(readingAt(fiveMinutes, at('08:00:00')).time).toBe('05:00');
});

test('a clock set back never shows a negative stopwatch', () => {
  expect(readingAt(stopwatch, at('08:00:00')).time).toBe('00:00');
});

test('a stopwatch rounds down', () => {
  expect(readingAt(stopwatch, at('09:00:01.999')).time).toBe('00:01');
});

test('overtime counts up from the finish', () => {
  expect(readingAt(fiveMinutes, at('09:06:10.500'), 'overtime')).toMatchObject({
    status: 'overtime',
    time: '01:10',
    changesAt: at('09:06:11'),
  });
});

test('overtime stops at an hour', () => {
  const { time, changesAt } = readingAt(fiveMinutes, at('12:00:00'), 'overtime');

  expect({ time, changesAt }).toEqual({ time: '1:00:00', changesAt: undefined });
});

test('three Tabatas are in Work 2/8 of the second set at 325 s', () => {
  expect(readingAt(start(THREE_TABATAS, 0), 325_000)).toMatchObject({
    label: 'Work 2/8',
    time: '00:15',
    phase: { set: { current: 2, total: 3 } },
  });
});

test('a Pomodoro that waits for a tap is still before its first break 40 minutes on', () => {
  const run = start(WAITING_POMODORO, at('09:00:00'));

  expect(readingAt(run, at('09:40:00'))).toMatchObject({
    status: 'paused',
    label: 'Break 1/4',
    time: '05:00',
  });
});

describe('warnings', () => {
  test.each([
    ['09:14:59.999', '05:01', undefined],
    ['09:15:00', '05:00', 'first'],
    ['09:18:59.999', '01:01', 'first'],
    ['09:19:00', '01:00', 'second'],
    ['09:20:00', '00:00', undefined],
  ])('at %s, a talk shows %s with the warning %s', (now, time, warning) => {
    expect(readingAt(start(TALK, at('09:00:00')), at(now))).toMatchObject({ time, warning });
  });

  test('come in the order of time, however they were entered', () => {
    expect(readingAt(start(singleTimer(1200, [60, 300]), 0), 900_000).warning).toBe('first');
  });

  test('leave out a phase that is no longer than they are', () => {
    const run = start(tabata({ warningsSec: [10] }), 0);

    expect(readingAt(run, 25_000)).toMatchObject({ label: 'Rest 1/8', warning: undefined });
  });
});

test('a finished routine has no label', () => {
  expect(readingAt(pomodoro, at('12:00:00')).label).toBe('');
});
