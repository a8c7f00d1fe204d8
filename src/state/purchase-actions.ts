import { withAnswer, withTypedCode } from '@/core/purchase';
import { createToken, type PurchaseToken } from '@/core/unlock-code';

import type { Context } from './context';

export type BuyOutcome = 'unlocked' | 'checkoutOpened' | 'tokenNotSaved' | 'cancelled';
export type RestoreOutcome = 'unlocked' | 'alreadyUnlocked' | 'notPaid' | 'refunded';

/** Buying and restoring reject when the store gives no answer, and Pro then stays as it was. */
export interface PurchaseActions {
  buy(signal: AbortSignal): Promise<BuyOutcome>;
  restore(token: PurchaseToken, signal: AbortSignal): Promise<RestoreOutcome>;
  noteCodeSeen(): void;
}

export function createPurchaseActions({ state, services, chores }: Context): PurchaseActions {
  const { $purchase } = state;
  const { entitlements, browser, clock, random } = services;

  async function buy(signal: AbortSignal): Promise<BuyOutcome> {
    const token = $purchase.get().token ?? createToken(random.bytes);
    $purchase.set({ ...$purchase.get(), token });
    // The token is the only proof of payment, and the app may be killed behind the checkout.
    if (!(await chores.succeeds('saveState'))) return 'tokenNotSaved';

    const answer = await entitlements.purchase(token, signal);
    if (signal.aborted) return 'cancelled';
    if (answer.purchased) {
      $purchase.set(withAnswer($purchase.get(), answer, clock.now()));
      return 'unlocked';
    }

    $purchase.set({ ...$purchase.get(), checkoutOpenedAt: clock.now() });
    await browser.open(answer.checkoutUrl);
    return 'checkoutOpened';
  }

  async function restore(token: PurchaseToken, signal: AbortSignal): Promise<RestoreOutcome> {
    const answer = await entitlements.restore(token, signal);
    const before = $purchase.get();
    $purchase.set(withTypedCode(before, token, answer, clock.now()));

    if (answer.purchased) return before.purchased ? 'alreadyUnlocked' : 'unlocked';
    return answer.refunded ? 'refunded' : 'notPaid';
  }

  function noteCodeSeen(): void {
    if ($purchase.get().isCodeUnseen) $purchase.set({ ...$purchase.get(), isCodeUnseen: false });
  }

  return { buy, restore, noteCodeSeen };
}
