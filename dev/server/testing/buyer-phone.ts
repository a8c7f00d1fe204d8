import { setImmediate as nextTurn } from 'node:timers/promises';

import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

import { paidToken } from '@/core/purchase';
import type { PurchaseAnswer } from '@/core/purchase-api';
import { DAY_MS } from '@/core/time';
import type { PurchaseToken } from '@/core/unlock-code';
import { type App, launchApp } from '@/state/app';
import { getIsPro } from '@/state/pro';
import { getPurchase } from '@/state/purchase';

import { getEntitlement, orderIdOf, postPurchase } from './store-calls';
import { createPhone } from '../../stand-ins/phone';
import { createStandIns } from '../../stand-ins/services';
import { StagedFailure } from '../../stand-ins/staged-failure';

/** On a slow network a request reaches the server, but its answer waits for the next `setNetwork`. */
type Network = 'online' | 'offline' | 'slow';

/** Each action resolves once the app has done all that the network lets it do. */
export interface BuyerPhone {
  buy(): Promise<void>;
  restore(token: PurchaseToken): Promise<void>;
  killAndLaunch(): Promise<void>;
  setNetwork(network: Network): Promise<void>;
  hasPro(): boolean;
  /** The orders whose checkout it has opened, or whose code it has restored. */
  orderIds(): string[];
}

/**
 * The app on a stand-in phone whose trial is over, talking to a real server.
 * `orderIdByToken` is shared by all phones of a test, and holds each code's latest order.
 */
export async function launchBuyerPhone(
  server: FastifyInstance,
  orderIdByToken: Map<PurchaseToken, string>,
): Promise<BuyerPhone> {
  const phone = createPhone({ firstLaunchAt: Date.now() - 15 * DAY_MS });
  const restoredOrderIds: string[] = [];
  const requestsUnderWay = new Set<Promise<unknown>>();
  let heldAnswers: (() => void)[] = [];
  let network: Network = 'online';
  let running = await launch();
  await settle();

  async function send<T>(call: () => Promise<LightMyRequestResponse>): Promise<T> {
    if (network === 'offline') throw new StagedFailure('The phone is offline');
    const request = call().then((response) => response.json<T>());
    requestsUnderWay.add(request);
    const answer = await request.finally(() => requestsUnderWay.delete(request));
    if (network === 'slow') await new Promise<void>((deliver) => heldAnswers.push(deliver));
    return answer;
  }

  async function launch(): Promise<{ app: App; kill: () => void }> {
    const { services, kill } = createStandIns(phone);
    const app = await launchApp({
      ...services,
      // With no timed retries, the same steps always make the same requests.
      clock: { now: Date.now, wakeAfter: () => () => undefined },
      entitlements: {
        ...services.entitlements,
        async purchase(token) {
          const answer = await send<PurchaseAnswer>(() => postPurchase(server, token));
          if (!answer.purchased) orderIdByToken.set(token, orderIdOf(answer.checkoutUrl));
          return answer;
        },
        restore: (token) => send(() => getEntitlement(server, token)),
        readEntitlement: (token) => send(() => getEntitlement(server, token)),
      },
    });
    return { app, kill };
  }

  async function settle(): Promise<void> {
    do {
      await Promise.allSettled(requestsUnderWay);
      await nextTurn();
    } while (requestsUnderWay.size > 0);
  }

  function tap(action: (signal: AbortSignal) => Promise<unknown>): Promise<void> {
    action(new AbortController().signal).catch(running.app.services.log.error);
    return settle();
  }

  return {
    buy: () => tap(running.app.purchase.buy),
    restore: (token) =>
      tap(async (signal) => {
        await running.app.purchase.restore(token, signal);
        const orderId = orderIdByToken.get(token);
        const wasAccepted = paidToken(getPurchase(running.app)) === token;
        if (orderId && wasAccepted) restoredOrderIds.push(orderId);
      }),
    async killAndLaunch() {
      running.kill();
      heldAnswers = [];
      running = await launch();
      await settle();
    },
    async setNetwork(next) {
      network = next;
      // The newest answer arrives first, so the older ones are out of date when they come.
      for (const deliver of heldAnswers.splice(0).reverse()) {
        deliver();
        await settle();
      }
    },
    hasPro: () => getIsPro(running.app),
    orderIds: () => [...phone.opened.map(orderIdOf), ...restoredOrderIds],
  };
}
