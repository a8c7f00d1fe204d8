import type { EpochMs } from '@/core/time';

/** A time of the day on which the tests take place: `at('09:25:01.500')`. */
export function at(time: string): EpochMs {
  return Date.parse(`2027-03-01T${time}Z`);
}

/** For `beforeEach`: stops the clock at 09:00:00, with no timer left from an earlier test. */
export function fakeTheClock(): void {
  jest.useFakeTimers({ now: at('09:00:00') });
}
