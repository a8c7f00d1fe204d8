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
const LOW_LIMITS = { callsPerToken: 3, purchasesPerAddress: 6 };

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

test.each(['/', '/healthz', '/api/product'])('%s has no rate limit', async (url) => {
  const app = start({}, LOW_LIMITS);

  expect(await repeat(10, () => app.inject(url))).toEqual({ 200: 10 });
});

test('the entitlement has no limit by address', async () => {
  const app = start({}, LOW_LIMITS);

  const statuses = await repeat(10, (index) => getEntitlement(app, tokenNumber(index)));

  expect(statuses).toEqual({ 200: 10 });
});

test('a token is allowed 300 calls in a minute', async () => {
  const { headers } = await getEntitlement(start());

  expect(headers).toMatchObject({ 'x-ratelimit-limit': '300', 'x-ratelimit-reset': '60' });
});

test('past its limit, a token is told when to try again', async () => {
  const app = start({}, LOW_LIMITS);

  await repeat(LOW_LIMITS.callsPerToken, () => getEntitlement(app));

  expect(await getEntitlement(app)).toMatchObject({
    statusCode: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

test("one runaway phone does not use up its neighbours' purchases", async () => {
  const app = start({}, LOW_LIMITS);

  await repeat(10, () => postPurchase(app));

  expect((await postPurchase(app, tokenNumber(2))).statusCode).toBe(200);
});

describe('an address that makes up a token for each purchase', () => {
  function purchaseTenTimes(app: FastifyInstance) {
    return repeat(10, (index) => purchaseVia(app, PROXY, '203.0.113.1', tokenNumber(index)));
  }

  test('is stopped at its limit', async () => {
    expect(await purchaseTenTimes(start({}, LOW_LIMITS))).toEqual({ 200: 6, 429: 4 });
  });

  test('stops nobody else behind the proxy', async () => {
    const app = start({}, LOW_LIMITS);
    await purchaseTenTimes(app);

    const other = await purchaseVia(app, PROXY, '203.0.113.2', tokenNumber(0));

    expect(other.statusCode).toBe(200);
  });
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
