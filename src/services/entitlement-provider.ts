import type { EntitlementAnswer, Product, PurchaseAnswer } from '@/core/purchase-api';
import type { PurchaseToken } from '@/core/unlock-code';

/**
 * Sells Pro and knows who has it. A call rejects when it is aborted, takes too long, is refused, or
 * gets anything but the API's own JSON. A rejection says nothing about the entitlement.
 */
export interface EntitlementProvider {
  fetchProduct(signal: AbortSignal): Promise<Product>;
  /** Opens an order, or finds the open one. Pro is unlocked once it is paid at `checkoutUrl`. */
  purchase(token: PurchaseToken, signal: AbortSignal): Promise<PurchaseAnswer>;
  /** Checks a code that someone typed. */
  restore(token: PurchaseToken, signal: AbortSignal): Promise<EntitlementAnswer>;
  /** Checks this device's token, at launch and on return from the checkout. */
  readEntitlement(token: PurchaseToken, signal: AbortSignal): Promise<EntitlementAnswer>;
}
