import {
  type EntitlementAnswer,
  entitlementAnswerSchema,
  productSchema,
  purchaseAnswerSchema,
} from '@/core/purchase-api';
import type { PurchaseToken } from '@/core/unlock-code';
import type { EntitlementProvider } from '@/services/entitlement-provider';

const TIMEOUT_MS = 20_000;

export function createEntitlementProvider(
  backendUrl: string,
  timeoutMs = TIMEOUT_MS,
): EntitlementProvider {
  async function call(
    method: 'GET' | 'POST',
    path: string,
    signal: AbortSignal,
    token?: PurchaseToken,
  ): Promise<unknown> {
    const response = await fetch(new URL(path, backendUrl).href, {
      method,
      headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
      credentials: 'omit',
      signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
    });
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}`);
    return response.json();
  }

  async function readEntitlement(
    token: PurchaseToken,
    signal: AbortSignal,
  ): Promise<EntitlementAnswer> {
    return entitlementAnswerSchema.parse(await call('GET', '/api/entitlement', signal, token));
  }

  return {
    fetchProduct: async (signal) => productSchema.parse(await call('GET', '/api/product', signal)),
    purchase: async (token, signal) =>
      purchaseAnswerSchema.parse(await call('POST', '/api/purchase', signal, token)),
    // A purchase belongs to its token and not to a device, so there is nothing to move.
    restore: readEntitlement,
    readEntitlement,
  };
}
