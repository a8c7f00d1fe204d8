import { createScratchDatabase, type ScratchDatabase } from './testing/scratch-database';
import { type ServerProcess, startServerProcess } from './testing/server-process';
import { bearer, tokenNumber } from './testing/store-calls';

let database: ScratchDatabase;
let server: ServerProcess;

beforeAll(async () => {
  database = await createScratchDatabase();
  server = await startServerProcess(['--import=tsx', 'dev/server/main.ts'], {
    DATABASE_URL: database.url,
  });
});

afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

async function call(method: string, path: string, token: string) {
  return (await fetch(`${server.url}${path}`, { method, headers: bearer(token) })).json();
}

function press(checkoutUrl: string, status: string) {
  return fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ status }) });
}

test('the checkout is at the address by which the app reached the server', async () => {
  const { checkoutUrl } = await call('POST', '/api/purchase', tokenNumber(1));

  expect(checkoutUrl).toContain(`${server.url}/checkout?order=`);
});

test('Pay on the stand-in checkout unlocks Pro', async () => {
  const token = tokenNumber(2);
  const { checkoutUrl } = await call('POST', '/api/purchase', token);

  await press(checkoutUrl, 'paid');

  expect(await call('GET', '/api/entitlement', token)).toEqual({ purchased: true });
});

test('Refund on the stand-in checkout takes Pro away', async () => {
  const token = tokenNumber(3);
  const { checkoutUrl } = await call('POST', '/api/purchase', token);
  await press(checkoutUrl, 'paid');

  await press(checkoutUrl, 'refunded');

  expect(await call('GET', '/api/entitlement', token)).toEqual({
    purchased: false,
    refunded: true,
  });
});

test("the app's browser preview may call the API from another port", async () => {
  const { headers } = await fetch(`${server.url}/api/purchase`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'authorization',
    },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization',
  });
});
