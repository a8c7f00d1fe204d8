import type { Clock } from '@/services/system';

export const clock: Clock = {
  now: () => Date.now(),
  wakeAfter(delayMs, wake) {
    const timeout = setTimeout(wake, delayMs);
    return () => clearTimeout(timeout);
  },
};
