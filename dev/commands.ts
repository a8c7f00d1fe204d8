import { NO_PURCHASE } from '@/core/purchase';
import { stamp } from '@/core/run';
import { DAY_MS, SECOND_MS } from '@/core/time';
import { beginTrial, seeTime } from '@/core/trial';
import type { App } from '@/state/app';
import { getStampedRun } from '@/state/run';
import type { StoredValues } from '@/state/stored-values';

import type { Seller } from './stand-ins/seller';

/** Shortcuts to states that take long to reach: in the phone's dev menu, and `dev` in a browser. */
export function devCommands(app: App, seller: Seller): Record<string, () => void> {
  const now = app.services.clock.now;

  /** No action leads to these states, so they are written straight to the store. */
  function overwrite<Id extends keyof StoredValues>(id: Id, value: StoredValues[Id]): void {
    app.store.setCell('state', id, 'value', value);
  }

  return {
    /** Leaves five seconds of the running phase. */
    nearPhaseEnd() {
      const stamped = getStampedRun(app);
      const { run } = stamped;
      if (run.mode === 'stopwatch' || run.progress.status !== 'running') return;
      const progress = { ...run.progress, startedAt: now(), endsAt: now() + 5 * SECOND_MS };
      overwrite('run', stamp({ ...run, progress }, stamped, now()));
    },
    expireTrial: () => overwrite('trial', seeTime(beginTrial(now() - 15 * DAY_MS), now())),
    restartTrial: () => overwrite('trial', beginTrial(now())),
    /** While this is on, the fake store's Buy and Restore unlock Pro. */
    toggleStorePurchased() {
      seller.entitlement = { purchased: !seller.entitlement.purchased };
    },
    toggleStoreDown() {
      seller.connection = seller.connection === 'up' ? 'down' : 'up';
    },
    forgetPurchase: () => overwrite('purchase', NO_PURCHASE),
  };
}
