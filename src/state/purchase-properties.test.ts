import fc from 'fast-check';

import { launchBuyerPhone } from '../../dev/server/testing/buyer-phone';
import { putOrder } from '../../dev/server/testing/store-calls';
import { setUpTestServers } from '../../dev/server/testing/test-servers';

const { start } = setUpTestServers();

const step = fc.record({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('buy', 'restore', 'confirm') },
    { weight: 1, arbitrary: fc.constantFrom('kill', 'refund') },
  ),
  network: fc.oneof(
    { weight: 3, arbitrary: fc.constant('online') },
    { weight: 1, arbitrary: fc.constantFrom('offline', 'slow') },
  ),
  onFirstPhone: fc.boolean(),
  /** Picks the code to restore, or the order to confirm or refund. The newest is 0. */
  age: fc.nat(1),
});
const steps = fc.array(step, { minLength: 15, maxLength: 30, size: 'max' });

function pick<T>(all: Iterable<T>, age: number) {
  const newestFirst = [...new Set(all)].reverse();
  return newestFirst[age % newestFirst.length];
}

test('a phone ends up with Pro exactly when it holds a paid code that was not refunded', async () => {
  const server = start();

  const property = fc.asyncProperty(steps, async (story) => {
    const orderIdByToken = new Map();
    const first = await launchBuyerPhone(server, orderIdByToken);
    const second = await launchBuyerPhone(server, orderIdByToken);
    const reported = { paid: new Set(), refunded: new Set() };

    async function report(status: 'paid' | 'refunded', orderId: string) {
      reported[status].add(orderId);
      await putOrder(server, orderId, status);
    }

    async function settleAndCheck() {
      for (const phone of [first, second]) {
        await phone.setNetwork('online');
        await phone.killAndLaunch();
        const paid = phone.orderIds().filter((id) => reported.paid.has(id));
        expect(phone.hasPro()).toBe(paid.some((id) => !reported.refunded.has(id)));
      }
    }

    for (const { action, network, onFirstPhone, age } of story) {
      const phone = onFirstPhone ? first : second;
      await phone.setNetwork(network);
      const token = pick(orderIdByToken.keys(), age);
      const orderId = pick(phone.orderIds(), age);
      if (action === 'buy') await phone.buy();
      if (action === 'kill') await phone.killAndLaunch();
      if (action === 'restore' && token) await phone.restore(token);
      if (action === 'confirm' && orderId) await report('paid', orderId);
      if (action === 'refund' && orderId) await report('refunded', orderId);
    }
    await settleAndCheck();

    // A lost code makes no difference while another one is paid. So every order is paid, and then
    // they are refunded one by one.
    const allOrderIds = new Set([...first.orderIds(), ...second.orderIds()]);
    const remaining = [...allOrderIds].filter((id) => !reported.refunded.has(id));
    for (const orderId of remaining) await report('paid', orderId);
    for (const orderId of remaining) {
      await settleAndCheck();
      await report('refunded', orderId);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 20, unbiased: true });
});
