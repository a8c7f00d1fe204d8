import { createEntitlementProvider } from '@/device/entitlement-provider';
import type { EntitlementProvider } from '@/services/entitlement-provider';

import { createStandInEntitlements, type FakeStore } from './stand-ins/fake-store';

/** The dev server runs beside Metro, on the same host. `app.config.js` sets its port. */
export function devServerUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}

/** The fake store, or with `EXPO_PUBLIC_STORE=server` the real client on the dev server. */
export function devEntitlements(fakeStore: FakeStore, backendUrl: string): EntitlementProvider {
  return process.env.EXPO_PUBLIC_STORE === 'server'
    ? createEntitlementProvider(backendUrl)
    : createStandInEntitlements(fakeStore);
}
