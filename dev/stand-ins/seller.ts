import type { EntitlementAnswer } from '@/core/store-api';
import type { EntitlementProvider } from '@/services/entitlement-provider';

/** The fake store's toggles, and what it has been asked. */
export interface Seller {
  /** What it answers for any token. */
  entitlement: EntitlementAnswer;
  connection: 'up' | 'down' | 'hanging';
  requests: number;
}

export function createSeller(): Seller {
  return { entitlement: { purchased: false }, connection: 'up', requests: 0 };
}

export function createStandInEntitlements(seller: Seller): EntitlementProvider {
  function answer<T>(value: T, signal: AbortSignal): Promise<T> {
    seller.requests += 1;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The request was cancelled')));
      if (seller.connection === 'up') resolve(value);
      if (seller.connection === 'down') reject(new Error('The stand-in store is down'));
    });
  }

  return {
    fetchProduct: (signal) =>
      answer({ id: 'pro', price: { amount: 499, currency: 'USD' } }, signal),
    purchase: (_token, signal) =>
      seller.entitlement.purchased
        ? answer({ purchased: true }, signal)
        : answer({ purchased: false, checkoutUrl: 'https://checkout.example/' }, signal),
    restore: (_token, signal) => answer(seller.entitlement, signal),
    readEntitlement: (_token, signal) => answer(seller.entitlement, signal),
  };
}
