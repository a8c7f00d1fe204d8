import { checkoutOpenedAt, isPaymentExpected, isPaymentImminent } from '@/core/purchase';
import { DAY_MS, type EpochMs, MINUTE_MS, SECOND_MS } from '@/core/time';

import { isInFront, onAppStateChange } from './app-state';
import type { Context } from './context';
import { dismissError } from './errors';
import { onStateStatusChange } from './load';
import {
  getPurchase,
  onPurchaseChange,
  recoverUnreadablePurchase,
  refreshPurchase,
} from './purchase';
import { createTimeout } from './timeout';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = MINUTE_MS;

/**
 * Checks the purchase with the store when the app comes to the front. An expected payment is
 * checked each time, and a paid code at launch and then daily.
 */
export function startPurchaseChecks(context: Context): void {
  const { clock, log } = context.services;
  const retry = createTimeout(context);
  let request = new AbortController();
  let lastAnsweredAt: EpochMs | undefined;

  function isCheckDue(): boolean {
    const purchase = getPurchase(context);
    if (isPaymentExpected(purchase, clock.now())) return true;
    if (purchase.status !== 'paid') return false;
    return lastAnsweredAt === undefined || Math.abs(clock.now() - lastAnsweredAt) >= DAY_MS;
  }

  /** Sellers confirm late, so for an hour after a checkout the check repeats at growing intervals. */
  async function check(retryMs: number, signal: AbortSignal): Promise<void> {
    try {
      await refreshPurchase(context, signal);
      lastAnsweredAt = clock.now();
    } catch (cause) {
      // The app works offline, so this is nothing to tell the person about.
      if (!signal.aborted) log.error(cause);
    }
    if (signal.aborted || !isPaymentImminent(getPurchase(context), clock.now())) return;
    retry.set(retryMs, () => void check(Math.min(2 * retryMs, LONGEST_RETRY_MS), signal));
  }

  function checkIfDue(): void {
    request.abort();
    retry.clear();
    if (!isInFront(context)) return;
    recoverUnreadablePurchase(context);
    if (!isCheckDue()) return;
    request = new AbortController();
    void check(FIRST_RETRY_MS, request.signal);
  }

  onAppStateChange(context, checkIfDue);
  onStateStatusChange(context, checkIfDue);
  onPurchaseChange(context, (purchase, previous) => {
    if (checkoutOpenedAt(purchase) !== checkoutOpenedAt(previous)) checkIfDue();
    if (purchase.status === 'paid') dismissError(context, 'unreadablePurchase');
  });
}
