import {
  applyAnswer,
  heldTokens,
  NO_PURCHASE,
  openCheckout,
  paidToken,
  placeOrder,
  restoreCode,
} from '@/core/purchase';
import { createToken, findToken, type PurchaseToken } from '@/core/unlock-code';

import type { Context } from './context';
import { storedValue } from './store';
import { getUnreadableText } from './unreadable-data';

export type BuyOutcome = 'unlocked' | 'checkoutOpened' | 'tokenNotSaved' | 'cancelled';
export type RestoreOutcome =
  'unlocked' | 'alreadyUnlocked' | 'notPaid' | 'refunded' | 'tokenNotSaved';

/** Buying and restoring reject when the store gives no answer, and Pro then stays as it was. */
export interface PurchaseActions {
  buy(signal: AbortSignal): Promise<BuyOutcome>;
  restore(token: PurchaseToken, signal: AbortSignal): Promise<RestoreOutcome>;
  markCodeSeen(): void;
}

const purchase = storedValue('purchase', NO_PURCHASE);

export const getPurchase = purchase.get;
export const usePurchase = purchase.use;
export const onPurchaseChange = purchase.onChange;

export function createPurchaseActions(
  context: Context,
  saveState: () => Promise<boolean>,
): PurchaseActions {
  const { entitlements, browser, clock, random } = context.services;

  async function buy(signal: AbortSignal): Promise<BuyOutcome> {
    // This also loads the state if that has failed so far. A later load would replace the order.
    if (!(await saveState())) return 'tokenNotSaved';
    const newToken = createToken(random.bytes);
    const ordered = placeOrder(purchase.get(context), newToken);
    if (ordered.status !== 'awaitingPayment') return 'unlocked';
    const { token } = ordered.order;
    purchase.set(context, ordered);
    // The token is the only proof of payment, and the app may be killed behind the checkout.
    if (!(await saveState())) return 'tokenNotSaved';

    const answer = await entitlements.purchase(token, signal);
    if (answer.purchased) {
      purchase.set(context, applyAnswer(purchase.get(context), token, answer, clock.now()));
      return 'unlocked';
    }
    // The store also opens an order for a code that it has refunded, and doesn't say so.
    if (token !== newToken) await refreshPurchase(context, signal);
    if (signal.aborted) return 'cancelled';

    purchase.set(context, openCheckout(purchase.get(context), clock.now()));
    await saveState();
    const latest = purchase.get(context);
    if (latest.status === 'paid') return 'unlocked';
    const wasRefunded = !heldTokens(latest).includes(token);
    if (wasRefunded) return buy(signal);

    await browser.open(answer.checkoutUrl);
    return 'checkoutOpened';
  }

  async function restore(token: PurchaseToken, signal: AbortSignal): Promise<RestoreOutcome> {
    if (!(await saveState())) return 'tokenNotSaved';
    const ownToken = paidToken(purchase.get(context));
    // The typed code may be the replacement for one whose refund this phone has not heard of.
    if (ownToken !== undefined) await refreshPurchase(context, signal);

    const answer = await entitlements.restore(token, signal);
    if (!answer.purchased) return answer.refunded ? 'refunded' : 'notPaid';
    purchase.set(context, restoreCode(purchase.get(context), token, clock.now()));
    return paidToken(purchase.get(context)) === ownToken ? 'alreadyUnlocked' : 'unlocked';
  }

  function markCodeSeen(): void {
    const current = purchase.get(context);
    if (current.status === 'paid') purchase.set(context, { ...current, isCodeUnseen: false });
  }

  return { buy, restore, markCodeSeen };
}

/**
 * Asks the store about each code that this phone holds. The answers are applied together, so a
 * refund of one code doesn't interrupt Pro when the other is paid.
 */
export async function refreshPurchase(context: Context, signal: AbortSignal): Promise<void> {
  const { entitlements, clock } = context.services;
  const tokens = heldTokens(purchase.get(context));
  if (tokens.length === 0) return;
  const answers = await Promise.all(
    tokens.map(async (token) => ({
      token,
      answer: await entitlements.readEntitlement(token, signal),
    })),
  );

  let next = purchase.get(context);
  for (const { token, answer } of answers) next = applyAnswer(next, token, answer, clock.now());
  purchase.set(context, next);
}

/** A damaged row may still hold a whole code. As an open order, it gets checked with the store. */
export function recoverUnreadablePurchase(context: Context): void {
  const current = purchase.get(context);
  const token = findToken(getUnreadableText(context, 'purchase') ?? '');
  if (current.status !== 'none' || token === undefined) return;
  purchase.set(context, openCheckout(placeOrder(current, token), context.services.clock.now()));
}
