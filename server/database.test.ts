import { setTimeout as sleep } from 'node:timers/promises';

import { urlOfDatabase } from '../dev/server/postgres';
import { type DatabaseRelay, startDatabaseRelay } from '../dev/server/testing/database-relay';
import { buy, getEntitlement, postPurchase, putOrder } from '../dev/server/testing/store-calls';
import { setUpTestServers } from '../dev/server/testing/test-servers';

let relay: DatabaseRelay;

// Before the servers close, so that none of them waits for a database that hangs.
afterEach(() => relay?.close());

const { start, database, logged } = setUpTestServers();

beforeEach(async () => {
  relay = await startDatabaseRelay(database().url);
});

function startBehindRelay(limits = {}) {
  return start({ DATABASE_URL: relay.url }, { databaseRetryMs: 50, ...limits });
}

async function untilReady() {
  while (logged().at(-1) !== 'The database is ready') await sleep(20, undefined, { ref: false });
}

test('servers that start at once migrate the database once', async () => {
  const servers = [start(), start(), start()];

  const answers = await Promise.all(servers.map((app) => getEntitlement(app)));

  expect(answers.map((answer) => answer.statusCode)).toEqual([200, 200, 200]);
  expect(await database().query('SELECT name FROM migrations')).toEqual([{ name: '0001_orders' }]);
});

test('with no database set, the entitlement answers 503', async () => {
  expect((await getEntitlement(start({ DATABASE_URL: undefined }))).statusCode).toBe(503);
});

describe.each(['down', 'hung'] as const)('a database that is %s', (state) => {
  test('does not keep the viewer from starting', async () => {
    relay.become(state);

    expect((await startBehindRelay().inject('/')).statusCode).toBe(200);
  });

  test('from the start gives 503', async () => {
    relay.become(state);
    const app = startBehindRelay({ databaseTimeoutMs: 50 });

    expect((await getEntitlement(app)).json()).toEqual({
      statusCode: 503,
      error: 'Service Unavailable',
      message: 'Store unavailable, try later',
    });
  });

  test('for a while gives 503 to every call that needs it, until it is back', async () => {
    // This is still long enough for the calls that must succeed on a busy machine.
    const app = startBehindRelay({ databaseTimeoutMs: 900 });
    await untilReady();
    const id = await buy(app);
    async function statuses() {
      const calls = [getEntitlement(app), postPurchase(app), putOrder(app, id, 'paid')];
      return (await Promise.all(calls)).map((answer) => answer.statusCode);
    }

    relay.become(state);
    expect(await statuses()).toEqual([503, 503, 503]);

    relay.become('up');
    await untilReady();
    expect(await statuses()).toEqual([200, 200, 204]);
  });
});

test('a database that goes away leaves the viewer served', async () => {
  const app = startBehindRelay();
  await buy(app);

  relay.become('down');
  await getEntitlement(app);

  expect((await app.inject('/')).statusCode).toBe(200);
});

test('a database that arrives late is migrated without being called for', async () => {
  relay.become('down');
  await getEntitlement(startBehindRelay());

  relay.become('up');
  await untilReady();

  expect(await database().query('SELECT name FROM migrations')).toEqual([{ name: '0001_orders' }]);
});

test('a database that has lost everything is set up again, and reports no refund', async () => {
  const app = start();
  await buy(app);

  await database().empty();
  await getEntitlement(app);

  expect((await getEntitlement(app)).json()).toEqual({ purchased: false });
});

test('an outage is logged once, with its reason, however many calls meet it', async () => {
  const app = start({ DATABASE_URL: urlOfDatabase('no_such_timer') });

  await getEntitlement(app);
  await getEntitlement(app);

  expect(logged()).toEqual([
    expect.stringMatching(/^The database is unavailable: .*no_such_timer/),
  ]);
});
