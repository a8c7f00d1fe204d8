import type { EpochMs } from '@/core/time';

/** A time of the day on which the tests take place: `at('09:25:01.500')`. */
export function at(time: string): EpochMs {
  return Date.parse(`2027-03-01T${time}Z`);
}
