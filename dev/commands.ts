import { NO_PURCHASE, paidToken } from '@/core/purchase';
import { stamp } from '@/core/run';
import { DAY_MS, SECOND_MS } from '@/core/time';
import { beginTrial } from '@/core/trial';
import type { App } from '@/state/app';
import { getPurchase, refreshPurchase } from '@/state/purchase';
import { getStampedRun } from '@/state/run';
import type { StoredValues } from '@/state/stored-values';
import { updateTrial } from '@/state/trial';

import type { FakeStore } from './stand-ins/fake-store';

/** Shortcuts to states that take long to reach: in the phone's dev menu, and `dev` in a browser. */
export function devCommands(app: App, fakeStore: FakeStore): Record<string, () => void> {
  const now = app.services.clock.now;

  /** No action leads to these states, so they are written straight to the store. */
  function overwrite<Id extends keyof StoredValues>(id: Id, value: StoredValues[Id]): void {
    app.store.setCell('state', id, 'value', value);
  }

  async function beginTrialDaysAgo(days: number): Promise<void> {
    const firstLaunchAt = now() - days * DAY_MS;
    await app.services.installRecord.writeFirstLaunch(firstLaunchAt);
    overwrite('trial', beginTrial(firstLaunchAt));
    updateTrial(app);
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
    expireTrial: () => beginTrialDaysAgo(15),
    restartTrial: () => beginTrialDaysAgo(0),
    /** While this is on, the fake store's Buy and Restore unlock Pro. */
    toggleStorePurchased() {
      fakeStore.entitlement = { purchased: !fakeStore.entitlement.purchased };
    },
    toggleStoreDown() {
      fakeStore.connection = fakeStore.connection === 'up' ? 'down' : 'up';
    },
    /** The fake store refunds the paid code, and the app asks about it at once. */
    refundPurchase() {
      const token = paidToken(getPurchase(app));
      if (token !== undefined) fakeStore.refundedTokens.add(token);
      refreshPurchase(app, new AbortController().signal).catch(app.services.log.error);
    },
    forgetPurchase: () => overwrite('purchase', NO_PURCHASE),
  };
}
