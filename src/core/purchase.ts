import type { EntitlementAnswer } from './purchase-api';
import type { Order, Purchase } from './purchase-schema';
import { DAY_MS, type EpochMs, HOUR_MS } from './time';
import type { PurchaseToken } from './unlock-code';

export const NO_PURCHASE: Purchase = { status: 'none' };

/** The code that unlocks Pro on this phone. */
export function paidToken(purchase: Purchase): PurchaseToken | undefined {
  return purchase.status === 'paid' ? purchase.token : undefined;
}

/** Every code to ask the store about, with the paid one first. */
export function heldTokens(purchase: Purchase): PurchaseToken[] {
  return [paidToken(purchase), orderOf(purchase)?.token].filter((token) => token !== undefined);
}

/** When the checkout was last opened for an order that the seller has not confirmed. */
export function checkoutOpenedAt(purchase: Purchase): EpochMs | undefined {
  return orderOf(purchase)?.checkoutOpenedAt;
}

/** Whether the seller's confirmation may come at any moment. */
export function isPaymentImminent(purchase: Purchase, now: EpochMs): boolean {
  return msSinceCheckout(purchase, now) < HOUR_MS;
}

/** A bank transfer takes days. After a week, the checkout counts as abandoned. */
export function isPaymentExpected(purchase: Purchase, now: EpochMs): boolean {
  return msSinceCheckout(purchase, now) < 7 * DAY_MS;
}

/** Keeps the open order if there is one. Otherwise, as after a refund, it uses the new code. */
export function placeOrder(purchase: Purchase, newToken: PurchaseToken): Purchase {
  if (purchase.status === 'paid') return purchase;
  return { status: 'awaitingPayment', order: orderOf(purchase) ?? { token: newToken } };
}

export function openCheckout(purchase: Purchase, now: EpochMs): Purchase {
  if (purchase.status !== 'awaitingPayment') return purchase;
  return { ...purchase, order: { ...purchase.order, checkoutOpenedAt: now } };
}

/** Takes a typed code that the store says is paid. A phone that has Pro keeps its own code. */
export function restoreCode(purchase: Purchase, token: PurchaseToken, now: EpochMs): Purchase {
  if (purchase.status === 'paid') return purchase;
  const order = orderOf(purchase);
  const otherOrder = order?.token === token ? undefined : order;
  return { status: 'paid', token, lastVerifiedAt: now, isCodeUnseen: false, otherOrder };
}

/** Only a refund takes Pro away. An answer about a code that is no longer held changes nothing. */
export function applyAnswer(
  purchase: Purchase,
  token: PurchaseToken,
  answer: EntitlementAnswer,
  now: EpochMs,
): Purchase {
  if (purchase.status === 'paid' && purchase.token === token) {
    if (answer.purchased) return { ...purchase, lastVerifiedAt: now };
    return answer.refunded ? { status: 'refunded', otherOrder: purchase.otherOrder } : purchase;
  }

  const order = orderOf(purchase);
  if (order?.token !== token) return purchase;
  if (answer.purchased) return confirmOrder(purchase, order, now);
  return answer.refunded && !order.hasEarlierRefund ? refundOrder(purchase) : purchase;
}

export function markCodeSeen(purchase: Purchase): Purchase {
  return purchase.status === 'paid' ? { ...purchase, isCodeUnseen: false } : purchase;
}

function confirmOrder(purchase: Purchase, order: Order, now: EpochMs): Purchase {
  const { token } = order;
  const paid: Purchase = { status: 'paid', token, lastVerifiedAt: now, isCodeUnseen: true };
  if (purchase.status !== 'paid') return paid;
  // Both codes are paid. The one that was bought on this phone is shown, and the other is kept.
  const wasBoughtHere = order.checkoutOpenedAt !== undefined;
  return wasBoughtHere ? { ...paid, otherOrder: { token: purchase.token } } : purchase;
}

function refundOrder(purchase: Purchase): Purchase {
  return purchase.status === 'paid'
    ? { ...purchase, otherOrder: undefined }
    : { status: 'refunded' };
}

function orderOf(purchase: Purchase): Order | undefined {
  if (purchase.status === 'none') return undefined;
  return purchase.status === 'awaitingPayment' ? purchase.order : purchase.otherOrder;
}

/** The distance counts either way, so that a clock set back doesn't prolong the wait. */
function msSinceCheckout(purchase: Purchase, now: EpochMs): number {
  const openedAt = checkoutOpenedAt(purchase);
  return openedAt === undefined ? Infinity : Math.abs(now - openedAt);
}
