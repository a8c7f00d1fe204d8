import fc from 'fast-check';

import { type BuyerPhone, launchBuyerPhone } from '../../dev/server/testing/buyer-phone';
import { putOrder } from '../../dev/server/testing/store-calls';
import { setUpTestServers } from '../../dev/server/testing/test-servers';

const { start } = setUpTestServers();

const step = fc.record({
  action: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom('buy', 'restore', 'kill', 'confirm') },
    { weight: 1, arbitrary: fc.constant('refund') },
    { weight: 1, arbitrary: fc.constant('online') },
    { weight: 1, arbitrary: fc.constantFrom('offline', 'slow') },
  ),
  onFirstPhone: fc.boolean(),
  /** Picks the code to restore, or the order to confirm or refund. The newest is 0. */
  age: fc.constantFrom(0, 0, 1, 1, 2),
});
const steps = fc.array(step, { maxLength: 60, size: 'max' });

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

    /** A launch with the network up settles everything on that phone. */
    async function relaunchAndCheck(phone: BuyerPhone) {
      await phone.killAndLaunch();
      const paid = phone.orderIds().filter((id) => reported.paid.has(id));
      const holdsPaidCode = paid.some((id) => !reported.refunded.has(id));
      if (phone.isOnline()) expect(phone.hasPro()).toBe(holdsPaidCode);
    }

    for (const { action, onFirstPhone, age } of story) {
      const phone = onFirstPhone ? first : second;
      if (action === 'buy') await phone.buy();
      else if (action === 'kill') await relaunchAndCheck(phone);
      else if (action === 'restore') {
        const token = pick(orderIdByToken.keys(), age);
        if (token) await phone.restore(token);
      } else if (action === 'confirm' || action === 'refund') {
        const orderId = pick(phone.orderIds(), age);
        const status = action === 'confirm' ? 'paid' : 'refunded';
        reported[status].add(orderId);
        if (orderId) await putOrder(server, orderId, status);
      } else await phone.setNetwork(action);
    }

    for (const phone of [first, second]) {
      await phone.setNetwork('online');
      await relaunchAndCheck(phone);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 40, unbiased: true, endOnFailure: true });
});
