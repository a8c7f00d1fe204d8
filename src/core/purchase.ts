import * as z from 'zod/mini';

import type { EntitlementAnswer } from './store-api';
import { type EpochMs, HOUR_MS } from './time';
import type { PurchaseToken } from './unlock-code';

const PAYMENT_WAIT_MS = HOUR_MS;

export const purchaseSchema = z.object({
  /** The purchase token, which its owner knows as the unlock code. Made at the first Buy. */
  token: z.optional(z.string()),
  purchased: z.boolean(),
  lastVerifiedAt: z.optional(z.number()),
  /** Until that order is paid. */
  checkoutOpenedAt: z.optional(z.number()),
  /** From the payment until the buyer has been offered the code to save. */
  isCodeUnseen: z.optional(z.boolean()),
});

export type Purchase = z.infer<typeof purchaseSchema>;

export const NO_PURCHASE: Purchase = { purchased: false };

/** Takes in what the store says of this device's own token. Only a refund takes Pro away. */
export function withAnswer(purchase: Purchase, answer: EntitlementAnswer, now: EpochMs): Purchase {
  const { token } = purchase;
  if (!purchase.purchased) {
    if (!answer.purchased) return purchase;
    return { token, purchased: true, lastVerifiedAt: now, isCodeUnseen: true };
  }
  if (answer.purchased) return { ...purchase, lastVerifiedAt: now };
  return answer.refunded ? { token, purchased: false, lastVerifiedAt: now } : purchase;
}

/** A typed code is adopted only when it is paid for and this device's own is not. */
export function withTypedCode(
  purchase: Purchase,
  token: PurchaseToken,
  answer: EntitlementAnswer,
  now: EpochMs,
): Purchase {
  if (token === purchase.token) return withAnswer(purchase, answer, now);
  if (purchase.purchased || !answer.purchased) return purchase;
  return { token, purchased: true, lastVerifiedAt: now };
}

/** Whether the seller's confirmation may come at any moment. */
export function isAwaitingPayment({ checkoutOpenedAt }: Purchase, now: EpochMs): boolean {
  return checkoutOpenedAt !== undefined && Math.abs(now - checkoutOpenedAt) < PAYMENT_WAIT_MS;
}
