import type { EntitlementAnswer } from '@/core/purchase-api';
import type { PurchaseToken } from '@/core/unlock-code';
import type { EntitlementProvider } from '@/services/entitlement-provider';

import { StagedFailure } from './staged-failure';

/** The fake store's toggles, and what it has been asked. */
export interface FakeStore {
  paidTokens: Set<PurchaseToken>;
  /** A refund is final, so it counts even for a token that is also among the paid ones. */
  refundedTokens: Set<PurchaseToken>;
  /** What it answers for any other token. */
  entitlement: EntitlementAnswer;
  connection: 'up' | 'down' | 'hanging';
  requests: number;
}

export function createFakeStore(): FakeStore {
  return {
    paidTokens: new Set(),
    refundedTokens: new Set(),
    entitlement: { purchased: false },
    connection: 'up',
    requests: 0,
  };
}

export function createStandInEntitlements(fakeStore: FakeStore): EntitlementProvider {
  async function answer<T>(value: T, signal: AbortSignal): Promise<T> {
    fakeStore.requests += 1;
    if (fakeStore.connection === 'up') return value;
    if (fakeStore.connection === 'down') throw new StagedFailure('The stand-in store is down');
    return new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The request was cancelled')));
    });
  }

  function entitlementOf(token: PurchaseToken): EntitlementAnswer {
    if (fakeStore.refundedTokens.has(token)) return { purchased: false, refunded: true };
    return fakeStore.paidTokens.has(token) ? { purchased: true } : fakeStore.entitlement;
  }

  return {
    fetchProduct: (signal) =>
      answer({ id: 'pro', price: { amount: 499, currency: 'USD' } }, signal),
    purchase: (token, signal) =>
      entitlementOf(token).purchased
        ? answer({ purchased: true }, signal)
        : answer({ purchased: false, checkoutUrl: 'https://checkout.example/' }, signal),
    restore: (token, signal) => answer(entitlementOf(token), signal),
    readEntitlement: (token, signal) => answer(entitlementOf(token), signal),
  };
}
