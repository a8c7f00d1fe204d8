import fc from 'fast-check';

import { launchBuyerPhone } from '../../dev/server/testing/buyer-phone';
import { putOrder } from '../../dev/server/testing/store-calls';
import { setUpTestServers } from '../../dev/server/testing/test-servers';

const { start } = setUpTestServers();

const step = fc.record({
  action: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('buy', 'restore', 'kill', 'confirm') },
    { weight: 2, arbitrary: fc.constantFrom('refund', 'online') },
    { weight: 1, arbitrary: fc.constantFrom('offline', 'slow') },
  ),
  onFirstPhone: fc.boolean(),
  /** Picks the code to restore, or the order to confirm or refund, counted from the newest. */
  age: fc.nat(2),
});

function pick<T>(all: Iterable<T>, age: number) {
  const distinct = [...new Set(all)].reverse();
  return distinct[age % distinct.length];
}

test('a phone ends up with Pro exactly when it holds a paid code that was not refunded', async () => {
  const server = start();
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const steps = fc.array(step, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(steps, async (story) => {
    const orderIdByToken = new Map();
    const first = await launchBuyerPhone(url, orderIdByToken);
    const second = await launchBuyerPhone(url, orderIdByToken);
    const reported = { paid: new Set(), refunded: new Set() };

    for (const { action, onFirstPhone, age } of story) {
      const phone = onFirstPhone ? first : second;
      if (action === 'buy') await phone.buy();
      else if (action === 'kill') await phone.killAndLaunch();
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
      await phone.killAndLaunch();
      const holdsPaidCode = phone
        .orderIds()
        .some((id) => reported.paid.has(id) && !reported.refunded.has(id));
      expect(phone.hasPro()).toBe(holdsPaidCode);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 100, unbiased: true });
});
