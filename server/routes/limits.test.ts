import { once } from 'node:events';
import { request } from 'node:http';

import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

import {
  bearer,
  getEntitlement,
  postPurchase,
  putOrder,
  tokenNumber,
} from '../../dev/server/testing/store-calls';
import { setUpTestServers } from '../../dev/server/testing/test-servers';

const { start } = setUpTestServers();

const PROXY = '10.0.0.2';

/** Makes the call that many times, and counts each status. */
async function repeat(times: number, call: (index: number) => Promise<LightMyRequestResponse>) {
  const counts: Record<number, number> = {};
  for (let index = 0; index < times; index++) {
    const { statusCode } = await call(index);
    counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  }
  return counts;
}

function purchaseVia(app: FastifyInstance, peer: string, visitor: string, token: string) {
  const headers = { ...bearer(token), 'x-forwarded-for': visitor };
  return app.inject({ method: 'POST', url: '/api/purchase', remoteAddress: peer, headers });
}

test.each(['/', '/healthz', '/api/product'])(
  'a hall behind one address all get %s',
  async (url) => {
    const app = start();

    expect(await repeat(1100, () => app.inject(url))).toEqual({ 200: 1100 });
  },
);

test('a hall behind one address all get their entitlement', async () => {
  const app = start();

  const statuses = await repeat(1100, (index) => getEntitlement(app, tokenNumber(index)));

  expect(statuses).toEqual({ 200: 1100 });
});

test('past 300 calls in a minute, a token is told when to try again', async () => {
  const app = start();

  expect(await repeat(300, () => getEntitlement(app))).toEqual({ 200: 300 });
  expect(await getEntitlement(app)).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

test("one runaway phone does not use up its neighbours' purchases", async () => {
  const app = start();

  await repeat(1100, () => postPurchase(app));

  expect((await postPurchase(app, tokenNumber(2))).statusCode).toBe(200);
});

test('made-up tokens stop their own address, and nobody else behind the proxy', async () => {
  const app = start();

  const flood = await repeat(1001, (index) =>
    purchaseVia(app, PROXY, '203.0.113.1', tokenNumber(index)),
  );
  const other = await purchaseVia(app, PROXY, '203.0.113.2', tokenNumber(0));

  expect(flood).toEqual({ 200: 1000, 429: 1 });
  expect(other.statusCode).toBe(200);
});

test('only a trusted proxy is believed about the address', async () => {
  const app = start();

  await purchaseVia(app, '198.51.100.9', '203.0.113.1', tokenNumber(1));
  const second = await purchaseVia(app, '198.51.100.9', '203.0.113.2', tokenNumber(2));

  expect(second.headers['x-ratelimit-remaining']).toBe('998');
});

test('a body over 4 KB answers 413', async () => {
  const answer = await putOrder(start(), 'any', 'x'.repeat(4096));

  expect(answer.json()).toMatchObject({ statusCode: 413, message: 'Request body is too large' });
});

// With Node's own settings the body would arrive whole, after 5 s, and be answered with 200.
test('a body that is sent a byte at a time is cut off with 408', async () => {
  const url = await start({}, { requestTimeoutMs: 100 }).listen({ host: '127.0.0.1', port: 0 });
  const headers = { ...bearer(tokenNumber(1)), 'content-length': 25 };
  const slow = request(`${url}/api/purchase`, { method: 'POST', headers });
  const sending = setInterval(() => slow.write(' '), 200);

  const [response] = await once(slow, 'response').finally(() => clearInterval(sending));
  slow.destroy();

  expect(response.statusCode).toBe(408);
});
