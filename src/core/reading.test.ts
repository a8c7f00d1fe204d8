import { singleTimer, STOPWATCH } from './modes';
import { readingAt } from './reading';
import { start } from './run';
import { POMODORO, tabata } from '../../dev/testing/timers';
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
