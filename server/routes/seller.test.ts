import {
  bearer,
  buy,
  getEntitlement,
  openOrder,
  putOrder,
  SELLER_SETTINGS,
  TOKEN,
} from '../../dev/server/testing/store-calls';
import { setUpTestServers } from '../../dev/server/testing/test-servers';

const { start } = setUpTestServers();

test('a payment unlocks Pro', async () => {
  const app = start();

  await putOrder(app, await openOrder(app), 'paid');

  expect((await getEntitlement(app)).json()).toEqual({ purchased: true });
});

test.each(['paid', 'refunded'])('"%s" answers 204, also when repeated', async (status) => {
  const app = start();
  const id = await openOrder(app);

  const answers = [await putOrder(app, id, status), await putOrder(app, id, status)];

  expect(answers.map((answer) => answer.statusCode)).toEqual([204, 204]);
});

test.each(['text/plain;charset=UTF-8', 'application/x-www-form-urlencoded'])(
  'a payment counts though its JSON is declared as %s',
  async (type) => {
    const app = start();
    const url = `/api/orders/${await openOrder(app)}`;
    const headers = { ...bearer(SELLER_SETTINGS.SELLER_SECRET), 'content-type': type };

    await app.inject({ method: 'PUT', url, headers, body: '{"status": "paid"}' });

    expect((await getEntitlement(app)).json()).toEqual({ purchased: true });
  },
);

test('a refund takes Pro away, and says why', async () => {
  const app = start();

  await putOrder(app, await buy(app), 'refunded');

  expect((await getEntitlement(app)).json()).toEqual({ purchased: false, refunded: true });
});

test('a payment that is reported after its refund changes nothing', async () => {
  const app = start();
  const id = await openOrder(app);
  await putOrder(app, id, 'refunded');

  const answer = await putOrder(app, id, 'paid');

  expect(answer.statusCode).toBe(204);
  expect((await getEntitlement(app)).json()).toEqual({ purchased: false, refunded: true });
});

test('buying again after a refund makes a new order', async () => {
  const app = start();
  const refundedId = await buy(app);
  await putOrder(app, refundedId, 'refunded');

  expect(await openOrder(app)).not.toBe(refundedId);
});

test('a new order that is not paid does not hide a refund', async () => {
  const app = start();
  await putOrder(app, await buy(app), 'refunded');

  await openOrder(app);

  expect((await getEntitlement(app)).json()).toEqual({ purchased: false, refunded: true });
});

test('an old refund that is sent again leaves a later purchase alone', async () => {
  const app = start();
  const refundedId = await buy(app);
  await putOrder(app, refundedId, 'refunded');
  await buy(app);

  await putOrder(app, refundedId, 'refunded');

  expect((await getEntitlement(app)).json()).toEqual({ purchased: true });
});

test('an order can still be paid after Pro is taken off sale', async () => {
  const id = await openOrder(start());
  const app = start({ CHECKOUT_URL: undefined });

  await putOrder(app, id, 'paid');

  expect((await getEntitlement(app)).json()).toEqual({ purchased: true });
});

test.each(['5f0c6f0e-8f2b-4c57-9d55-0d6a4c1b7e21', 'order-17'])(
  'the unknown order %s answers 404',
  async (id) => {
    expect((await putOrder(start(), id, 'paid')).statusCode).toBe(404);
  },
);

test('an order cannot be set back to open', async () => {
  const app = start();

  const answer = await putOrder(app, await buy(app), 'open');

  expect(answer.json()).toEqual({
    statusCode: 400,
    error: 'Bad Request',
    message: 'The body must be JSON whose status is "paid" or "refunded"',
  });
});

test.each([
  ['no secret', ''],
  ['a wrong secret', 'the-secret-of-the-seller-in-testS'],
  ["the buyer's token", TOKEN],
])('%s answers 401 and unlocks nothing', async (_, secret) => {
  const app = start();

  const answer = await putOrder(app, await openOrder(app), 'paid', secret);

  expect(answer.statusCode).toBe(401);
  expect((await getEntitlement(app)).json()).toEqual({ purchased: false });
});

test('a server with no secret does not take an empty one', async () => {
  const id = await openOrder(start());

  const answer = await putOrder(start({ SELLER_SECRET: undefined }), id, 'paid', '');

  expect(answer.statusCode).toBe(401);
});
