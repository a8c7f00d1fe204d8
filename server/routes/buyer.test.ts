import {
  bearer,
  buy,
  getEntitlement,
  openOrder,
  postPurchase,
  TOKEN,
  tokenNumber,
} from '../../dev/server/testing/store-calls';
import { setUpTestServers } from '../../dev/server/testing/test-servers';

const { start, database } = setUpTestServers();

test('the product is Pro at the set price', async () => {
  const answer = await start().inject('/api/product');

  expect(answer.json()).toEqual({ id: 'pro', price: { amount: 499, currency: 'EUR' } });
});

test("a purchase adds its order to the seller's checkout address", async () => {
  const answer = await postPurchase(start());

  const [order] = await database().query('SELECT id FROM orders');
  expect(answer.json()).toEqual({
    purchased: false,
    checkoutUrl: `https://seller.example/pay?product=pro&order=${order?.id}`,
  });
});

test('an order that is not paid unlocks nothing', async () => {
  const app = start();

  await openOrder(app);

  expect((await getEntitlement(app)).json()).toEqual({ purchased: false });
});

test('50 purchases at once, over two servers, make one order', async () => {
  const servers = [start(), start()];

  const ids = await Promise.all(
    servers.flatMap((app) => Array.from({ length: 25 }, () => openOrder(app))),
  );

  expect(new Set(ids).size).toBe(1);
  expect(await database().query('SELECT id FROM orders')).toEqual([{ id: ids[0] }]);
});

test('a buyer is not sent to the checkout again', async () => {
  const app = start();
  await buy(app);

  expect((await postPurchase(app)).json()).toEqual({ purchased: true });
});

test("one person's purchase unlocks nobody else", async () => {
  const app = start();
  await buy(app);

  expect((await getEntitlement(app, tokenNumber(2))).json()).toEqual({ purchased: false });
});

test('asking about an unknown token stores nothing', async () => {
  await getEntitlement(start());

  expect(await database().query('SELECT * FROM orders')).toEqual([]);
});

test('the code is accepted as a person typed it', async () => {
  const app = start();
  await buy(app);

  const answer = await getEntitlement(app, '7k3m-9qxa oblc-hj5n pr6t');

  expect(answer.json()).toEqual({ purchased: true });
});

test('the code is accepted with the long dashes of a word processor, sent as UTF-8', async () => {
  const app = start();
  await buy(app);
  const bytes = Buffer.from('7K3M–9QXA–0B1C–HJ5N–PR6T');

  const answer = await getEntitlement(app, bytes.toString('latin1'));

  expect(answer.json()).toEqual({ purchased: true });
});

test("the database holds the token's hash and no other trace of the buyer", async () => {
  const id = await buy(start());

  expect(await database().query('SELECT * FROM orders')).toEqual([
    {
      id,
      token_hash: Buffer.from(
        'f381ee2b4816089f0fd82ac8960becbb669287b6bc1b5c1f6e30c244d8c08c96',
        'hex',
      ),
      status: 'paid',
      created_at: expect.any(Date),
    },
  ]);
});

test('no cache may keep an entitlement', async () => {
  expect((await getEntitlement(start())).headers['cache-control']).toBe('no-store');
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a purchase may declare its empty body as %s',
  async (type) => {
    const headers = { ...bearer(TOKEN), 'content-type': type };

    const answer = await start().inject({ method: 'POST', url: '/api/purchase', headers });

    expect(answer.statusCode).toBe(200);
  },
);

describe.each([
  ['GET', '/api/entitlement'],
  ['POST', '/api/purchase'],
] as const)('%s %s', (method, url) => {
  test.each([
    ['no bearer', {}],
    ['a bearer that is no token', bearer('7K3M')],
    ['a token without the word Bearer', { authorization: TOKEN }],
  ])('answers 401 to %s', async (_, headers) => {
    expect(await start().inject({ method, url, headers })).toMatchObject({
      statusCode: 401,
      headers: { 'www-authenticate': 'Bearer' },
    });
  });
});

describe("without the seller's settings", () => {
  const noSeller = { CHECKOUT_URL: '', SELLER_SECRET: '', PRO_PRICE: '', PRO_CURRENCY: '' };

  test('the product answers 503', async () => {
    expect((await start(noSeller).inject('/api/product')).statusCode).toBe(503);
  });

  test('a purchase answers 503', async () => {
    expect((await postPurchase(start(noSeller))).statusCode).toBe(503);
  });

  test('an earlier buyer still has Pro', async () => {
    await buy(start());

    expect((await getEntitlement(start(noSeller))).json()).toEqual({ purchased: true });
  });
});
