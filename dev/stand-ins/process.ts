import type { Cancel } from '@/services/system';

import { StagedFailure } from './staged-failure';

export type FailingCall = 'load' | 'save' | 'schedule' | 'sound' | 'surfaces' | 'icon' | 'share';

/** One launch of the app. Once it is killed, it gets no events and none of its calls arrive. */
export interface AppProcess {
  /** Stands before each effect on the phone. It rejects if one of these calls is set to fail. */
  call(...names: FailingCall[]): Promise<void>;
  cancelWhenKilled(cancel: Cancel): Cancel;
  kill(): void;
}

export function createProcess(failing: Set<FailingCall>): AppProcess {
  const subscriptions: Cancel[] = [];
  let isKilled = false;

  return {
    async call(...names) {
      if (isKilled) await new Promise(() => undefined);
      const failed = names.find((name) => failing.has(name));
      if (failed) throw new StagedFailure(`The stand-in's "${failed}" is set to fail`);
    },
    cancelWhenKilled(cancel) {
      if (isKilled) cancel();
      else subscriptions.push(cancel);
      return cancel;
    },
    kill() {
      isKilled = true;
      subscriptions.forEach((cancel) => cancel());
    },
  };
}
