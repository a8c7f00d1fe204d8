import type { Cancel } from '@/services/system';

import type { Context } from './context';

interface Timeout {
  /** Replaces the callback that is waiting, if there is one. */
  set(delayMs: number, callback: () => void): void;
  clear(): void;
}

export function createTimeout({ services }: Context): Timeout {
  let cancel: Cancel | undefined;
  return {
    set(delayMs, callback) {
      cancel?.();
      cancel = services.clock.wakeAfter(delayMs, callback);
    },
    clear: () => cancel?.(),
  };
}
