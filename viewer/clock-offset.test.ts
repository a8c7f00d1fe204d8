import { clockOffsetMs } from './clock-offset';

const HEADER = 'Mon, 10 Jun 2024 06:13:20 GMT';
const T = 1_718_000_000_000;

test('a slow clock is corrected to the middle of the server’s second', () => {
  expect(clockOffsetMs(HEADER, T - 10_100, T - 9900)).toBe(10_500);
});

test('a fast clock is corrected backwards', () => {
  expect(clockOffsetMs(HEADER, T + 4400, T + 4600)).toBe(-4000);
});

test.each([-3000, 0, 4000])('a clock %i ms from the header may be within 3 s', (aheadMs) => {
  expect(clockOffsetMs(HEADER, T + aheadMs, T + aheadMs)).toBeUndefined();
});

test('an answer that took 20 seconds does not put the blame on a right clock', () => {
  expect(clockOffsetMs(HEADER, T - 19_000, T + 1000)).toBeUndefined();
});

test.each([null, 'soon'])('the Date header %s says nothing of the clock', (header) => {
  expect(clockOffsetMs(header, T, T)).toBeUndefined();
});
