import {
  applyAnswer,
  heldTokens,
  markCodeSeen,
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

export type BuyOutcome = 'unlocked' | 'checkoutOpened' | 'cannotSave' | 'cancelled';
export type RestoreOutcome = 'unlocked' | 'alreadyUnlocked' | 'notPaid' | 'refunded' | 'cannotSave';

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
export const getIsPaid = (context: Context): boolean => purchase.get(context).status === 'paid';
export const useIsPaid = (): boolean => purchase.use().status === 'paid';

/**
 * `syncState` loads the stored state if that has failed so far, and saves it. Buying and restoring
 * begin with it, because a later load would write over what they did.
 */
export function createPurchaseActions(
  context: Context,
  syncState: () => Promise<boolean>,
): PurchaseActions {
  const { entitlements, browser, clock, random } = context.services;

  async function buy(signal: AbortSignal): Promise<BuyOutcome> {
    if (!(await syncState())) return 'cannotSave';
    const newToken = createToken(random.bytes);
    const ordered = placeOrder(purchase.get(context), newToken);
    if (ordered.status !== 'awaitingPayment') return 'unlocked';
    purchase.set(context, ordered);
    // The token is the only proof of payment, and the app may be killed during the checkout.
    if (!(await syncState())) return 'cannotSave';

    const { token } = ordered.order;
    const answer = await entitlements.purchase(token, signal);
    if (answer.purchased) {
      purchase.update(context, (current) => applyAnswer(current, token, answer, clock.now()));
      return 'unlocked';
    }

    // The store offers a checkout even for a refunded code, so a code from an earlier Buy is checked.
    if (token !== newToken) await refreshPurchase(context, signal);
    if (signal.aborted) return 'cancelled';
    const wasRefunded = !heldTokens(purchase.get(context)).includes(token);
    return wasRefunded ? buy(signal) : goToCheckout(answer.checkoutUrl);
  }

  async function goToCheckout(url: string): Promise<BuyOutcome> {
    purchase.update(context, (current) => openCheckout(current, clock.now()));
    await syncState();
    // A check may have found the payment since Buy was tapped.
    if (getIsPaid(context)) return 'unlocked';
    await browser.open(url);
    return 'checkoutOpened';
  }

  async function restore(token: PurchaseToken, signal: AbortSignal): Promise<RestoreOutcome> {
    if (!(await syncState())) return 'cannotSave';
    const previousToken = paidToken(purchase.get(context));
    // The phone's code may have been refunded since its last check. The typed one then replaces it.
    if (previousToken !== undefined) await refreshPurchase(context, signal);

    const answer = await entitlements.restore(token, signal);
    if (!answer.purchased) return answer.refunded ? 'refunded' : 'notPaid';
    purchase.update(context, (current) => restoreCode(current, token, clock.now()));
    return paidToken(purchase.get(context)) === previousToken ? 'alreadyUnlocked' : 'unlocked';
  }

  return {
    buy,
    restore,
    markCodeSeen: () => purchase.update(context, markCodeSeen),
  };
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
