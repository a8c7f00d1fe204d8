import { NO_PURCHASE } from '@/core/purchase';
import { stamp } from '@/core/run';
import { DAY_MS, SECOND_MS } from '@/core/time';
import { beginTrial, seeTime } from '@/core/trial';
import type { App } from '@/state/app';

import type { Seller } from './stand-ins/seller';

/** Shortcuts to states that take long to reach: in the phone's dev menu, and `dev` in a browser. */
export function devCommands({ state, services }: App, seller: Seller): Record<string, () => void> {
  const now = services.clock.now;
  return {
    /** Leaves five seconds of the running phase. */
    nearPhaseEnd() {
      const stamped = state.$stampedRun.get();
      const { run } = stamped;
      if (run.mode === 'stopwatch' || run.progress.status !== 'running') return;
      const progress = { ...run.progress, startedAt: now(), endsAt: now() + 5 * SECOND_MS };
      state.$stampedRun.set(stamp({ ...run, progress }, stamped, now()));
    },
    expireTrial: () => state.$trial.set(seeTime(beginTrial(now() - 15 * DAY_MS), now())),
    restartTrial: () => state.$trial.set(beginTrial(now())),
    /** While this is on, the fake store's Buy and Restore unlock Pro. */
    toggleStorePurchased() {
      seller.entitlement = { purchased: !seller.entitlement.purchased };
    },
    toggleStoreDown() {
      seller.connection = seller.connection === 'up' ? 'down' : 'up';
    },
    forgetPurchase: () => state.$purchase.set(NO_PURCHASE),
  };
}
