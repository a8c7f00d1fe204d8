import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createEntitlementProvider } from './entitlement-provider';
import { buy, orderIdOf, putOrder, TOKEN } from '../../dev/server/testing/store-calls';
import { setUpTestServers } from '../../dev/server/testing/test-servers';

const { signal } = new AbortController();

describe('against the real server', () => {
  const { start } = setUpTestServers();

  async function openStore(environment = {}) {
    const app = start(environment);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    return { app, url, phone: createEntitlementProvider(url) };
  }

  test("the product has the server's price", async () => {
    const { phone } = await openStore();

    expect(await phone.fetchProduct(signal)).toEqual({
      id: 'pro',
      price: { amount: 499, currency: 'EUR' },
    });
  });

  test("a slash after the server's address makes no difference", async () => {
    const { url } = await openStore();

    const product = await createEntitlementProvider(`${url}/`).fetchProduct(signal);

    expect(product.id).toBe('pro');
  });

  test('paying at the checkout unlocks Pro', async () => {
    const { app, phone } = await openStore();

    const answer = await phone.purchase(TOKEN, signal);
    if (answer.purchased) throw new Error('Pro was given away');
    await putOrder(app, orderIdOf(answer.checkoutUrl), 'paid');

    expect(await phone.readEntitlement(TOKEN, signal)).toEqual({ purchased: true });
  });

  test('the code restores Pro on a second device', async () => {
    const { app, url } = await openStore();
    await buy(app);

    const secondDevice = createEntitlementProvider(url);

    expect(await secondDevice.restore(TOKEN, signal)).toEqual({ purchased: true });
  });

  test('a refund is reported as one', async () => {
    const { app, phone } = await openStore();

    await putOrder(app, await buy(app), 'refunded');

    expect(await phone.readEntitlement(TOKEN, signal)).toEqual({
      purchased: false,
      refunded: true,
    });
  });

  test('a store with no seller rejects', async () => {
    const { phone } = await openStore({ CHECKOUT_URL: undefined });

    await expect(phone.purchase(TOKEN, signal)).rejects.toThrow('POST /api/purchase answered 503');
  });
});

describe('on a bad network', () => {
  let network: Server;

  async function phoneBehind(listener: RequestListener, timeoutMs?: number) {
    network = createServer(listener);
    await once(network.listen(0, '127.0.0.1'), 'listening');
    const { port } = network.address() as AddressInfo;
    return createEntitlementProvider(`http://127.0.0.1:${port}`, timeoutMs);
  }

  afterEach(() => network.close().closeAllConnections());

  test.each([
    ["a hotel's sign-in page", '<!doctype html><h1>Welcome to the hotel</h1>', /not valid JSON/],
    ["someone else's JSON", '{"captive": true}', /purchased/],
  ])('%s, answered with 200, rejects', async (_, body, reason) => {
    const phone = await phoneBehind((_request, response) => response.end(body));

    await expect(phone.readEntitlement(TOKEN, signal)).rejects.toThrow(reason);
  });

  test('a checkout that is no web page rejects', async () => {
    const body = '{"purchased": false, "checkoutUrl": "tel:5550100"}';
    const phone = await phoneBehind((_request, response) => response.end(body));

    await expect(phone.purchase(TOKEN, signal)).rejects.toThrow(/checkoutUrl/);
  });

  test('a call that gets no answer times out', async () => {
    const phone = await phoneBehind(() => undefined, 20);

    await expect(phone.fetchProduct(signal)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('a slow call can be cancelled', async () => {
    const cancel = new AbortController();
    const phone = await phoneBehind(() => cancel.abort());

    await expect(phone.fetchProduct(cancel.signal)).rejects.toMatchObject({ name: 'AbortError' });
  });
});
