import { NO_PURCHASE, withAnswer, withTypedCode } from '@/core/purchase';
import { createToken, type PurchaseToken } from '@/core/unlock-code';

import type { Context } from './context';
import { storedValue } from './store';

export type BuyOutcome = 'unlocked' | 'checkoutOpened' | 'tokenNotSaved' | 'cancelled';
export type RestoreOutcome = 'unlocked' | 'alreadyUnlocked' | 'notPaid' | 'refunded';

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
    const token = purchase.get(context).token ?? createToken(random.bytes);
    purchase.set(context, { ...purchase.get(context), token });
    // The token is the only proof of payment, and the app may be killed behind the checkout.
    if (!(await saveState())) return 'tokenNotSaved';

    const answer = await entitlements.purchase(token, signal);
    if (signal.aborted) return 'cancelled';
    if (answer.purchased) {
      purchase.set(context, withAnswer(purchase.get(context), answer, clock.now()));
      return 'unlocked';
    }

    purchase.set(context, { ...purchase.get(context), checkoutOpenedAt: clock.now() });
    await browser.open(answer.checkoutUrl);
    return 'checkoutOpened';
  }

  async function restore(token: PurchaseToken, signal: AbortSignal): Promise<RestoreOutcome> {
    const answer = await entitlements.restore(token, signal);
    const before = purchase.get(context);
    purchase.set(context, withTypedCode(before, token, answer, clock.now()));

    if (answer.purchased) return before.purchased ? 'alreadyUnlocked' : 'unlocked';
    return answer.refunded ? 'refunded' : 'notPaid';
  }

  function markCodeSeen(): void {
    purchase.set(context, { ...purchase.get(context), isCodeUnseen: undefined });
  }

  return { buy, restore, markCodeSeen };
}

/** Asks the store about this device's token. */
export async function refreshPurchase(context: Context, signal: AbortSignal): Promise<void> {
  const { entitlements, clock } = context.services;
  const { token } = purchase.get(context);
  if (token === undefined) return;
  const answer = await entitlements.readEntitlement(token, signal);
  // The answer says nothing about a code that was restored in the meantime.
  const current = purchase.get(context);
  if (current.token === token) purchase.set(context, withAnswer(current, answer, clock.now()));
}
