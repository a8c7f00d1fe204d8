import { isAwaitingPayment } from '@/core/purchase';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

import { isInFront, onAppStateChange } from './app-state';
import type { Context } from './context';
import { getPurchase, onPurchaseChange, refreshPurchase } from './purchase';
import { createTimeout } from './timeout';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = MINUTE_MS;

/**
 * Asks the store about this device's token when the app comes to the front: each time while it is
 * unpaid, and at launch and then daily once it is paid. With no token there is nothing to ask.
 */
export function watchPurchase(context: Context): void {
  const { clock, log } = context.services;
  const retry = createTimeout(context);
  let request = new AbortController();
  let hasAsked = false;

  /** Asks once, and again ever more rarely while a payment is awaited: sellers confirm late. */
  async function ask(retryMs: number, signal: AbortSignal): Promise<void> {
    try {
      await refreshPurchase(context, signal);
    } catch (cause) {
      // The app works offline, so this is nothing to tell the person about.
      if (!signal.aborted) log.error(cause);
    }
    if (signal.aborted || !isAwaitingPayment(getPurchase(context), clock.now())) return;
    retry.set(retryMs, () => void ask(Math.min(2 * retryMs, LONGEST_RETRY_MS), signal));
  }

  function askIfDue(): void {
    request.abort();
    retry.clear();
    const { token, purchased, lastVerifiedAt = 0 } = getPurchase(context);
    if (!isInFront(context) || token === undefined) return;
    if (purchased && hasAsked && clock.now() - lastVerifiedAt < DAY_MS) return;
    hasAsked = true;
    request = new AbortController();
    void ask(FIRST_RETRY_MS, request.signal);
  }

  onAppStateChange(context, askIfDue);
  onPurchaseChange(context, (purchase, previous) => {
    if (purchase.checkoutOpenedAt !== previous.checkoutOpenedAt) askIfDue();
  });
}
