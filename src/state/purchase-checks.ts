import { computed, effect } from 'nanostores';

import { isAwaitingPayment, withAnswer } from '@/core/purchase';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import type { Cancel } from '@/services/system';

import type { Context } from './context';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = MINUTE_MS;

/**
 * Asks the store about this device's token when the app comes to the front: each time while it is
 * unpaid, and at launch and then daily once it is paid. With no token there is nothing to ask.
 */
export function checkPurchase(context: Context): void {
  const { state, services } = context;
  const $checkoutOpenedAt = computed(state.$purchase, (purchase) => purchase.checkoutOpenedAt);
  let hasAsked = false;

  effect([state.$isInFront, $checkoutOpenedAt], (isInFront) => {
    const { token, purchased, lastVerifiedAt = 0 } = state.$purchase.get();
    if (!isInFront || token === undefined) return undefined;
    if (purchased && hasAsked && services.clock.now() - lastVerifiedAt < DAY_MS) return undefined;
    hasAsked = true;
    return askUntilPaid(context);
  });
}

/** Asks once, and again ever more rarely while a payment is awaited: sellers confirm late. */
function askUntilPaid(context: Context): Cancel {
  const { clock, log } = context.services;
  const request = new AbortController();
  let cancelRetry: Cancel | undefined;

  async function ask(retryMs: number): Promise<void> {
    try {
      await readEntitlement(context, request.signal);
    } catch (cause) {
      // The app works offline, so this is nothing to tell the person about.
      if (!request.signal.aborted) log.error(cause);
    }
    if (request.signal.aborted) return;
    if (!isAwaitingPayment(context.state.$purchase.get(), clock.now())) return;
    cancelRetry = clock.wakeAfter(retryMs, () => void ask(Math.min(2 * retryMs, LONGEST_RETRY_MS)));
  }

  void ask(FIRST_RETRY_MS);
  return () => {
    request.abort();
    cancelRetry?.();
  };
}

async function readEntitlement({ state, services }: Context, signal: AbortSignal): Promise<void> {
  const purchase = state.$purchase.get();
  if (purchase.token === undefined) return;
  const answer = await services.entitlements.readEntitlement(purchase.token, signal);
  // A Buy or a Restore in the meantime knows better than this answer.
  if (state.$purchase.get() !== purchase) return;
  state.$purchase.set(withAnswer(purchase, answer, services.clock.now()));
}
