import { formatTime } from './time';

test.each([
  [0, '00:00'],
  [59, '00:59'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [7500, '2:05:00'],
  [86_400, '24:00:00'],
])('%i seconds are written as %s', (seconds, written) => {
  expect(formatTime(seconds)).toBe(written);
});
