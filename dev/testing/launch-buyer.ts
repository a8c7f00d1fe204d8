import { heldTokens } from '@/core/purchase';
import { MINUTE_MS } from '@/core/time';
import type { PurchaseToken } from '@/core/unlock-code';
import { type BuyOutcome, getIsPaid, getPurchase, type RestoreOutcome } from '@/state/purchase';

import { launch, type LaunchedApp, leaveFor } from './launch';
import { createPhone } from '../stand-ins/phone';

interface Buyer extends LaunchedApp {
  buy(): Promise<BuyOutcome>;
  restore(token: PurchaseToken): Promise<RestoreOutcome>;
  /** The paid code, or else the ordered one. */
  token(): PurchaseToken;
  isPurchased(): boolean;
}

export async function launchBuyer(phone = createPhone()): Promise<Buyer> {
  const { app, kill } = await launch(phone);
  return {
    app,
    phone,
    kill,
    buy: () => app.purchase.buy(new AbortController().signal),
    restore: (token) => app.purchase.restore(token, new AbortController().signal),
    token: () => String(heldTokens(getPurchase(app))[0]),
    isPurchased: () => getIsPaid(app),
  };
}

export async function launchAndPay(): Promise<Buyer> {
  const launched = await launchBuyer();
  await launched.buy();
  launched.phone.fakeStore.paidTokens.add(launched.token());
  await leaveFor(launched.phone, MINUTE_MS);
  return launched;
}
