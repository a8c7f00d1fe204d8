import { once } from 'node:events';
import { readdir, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { startDatabaseRelay } from '../dev/server/testing/database-relay';
import {
  createScratchDatabase,
  type ScratchDatabase,
} from '../dev/server/testing/scratch-database';
import {
  buildServerElsewhere,
  type ServerProcess,
  startServerProcess,
} from '../dev/server/testing/server-process';
import { bearer, SELLER_SETTINGS, TOKEN } from '../dev/server/testing/store-calls';
import { scripts } from '../package.json';

let dir: string;
let database: ScratchDatabase;
let server: ServerProcess;

beforeAll(async () => {
  dir = await buildServerElsewhere();
  database = await createScratchDatabase();
});

afterEach(() => server?.stop());

afterAll(async () => {
  await rm(dir, { recursive: true });
  await database?.drop();
});

async function start(environment = {}) {
  const settings = { ...SELLER_SETTINGS, DATABASE_URL: database.url, ...environment };
  server = await startServerProcess(['main.mjs'], settings, dir);
}

function purchase() {
  return fetch(`${server.url}/api/purchase`, { method: 'POST', headers: bearer(TOKEN) });
}

/** A request that the server has begun to read, and whose body is still to come. */
async function beginRequest() {
  const headers = { ...bearer(TOKEN), expect: '100-continue' };
  const underWay = request(`${server.url}/api/purchase`, { method: 'POST', headers });
  await once(underWay, 'continue');
  return underWay;
}

async function untilStopping() {
  while (!server.output().includes('Stopping')) await sleep(10);
}

test('the build is one script, the migrations and the viewer', async () => {
  expect((await readdir(dir)).sort()).toEqual(['main.mjs', 'migrations', 'viewer']);
});

test('the build holds nothing from dev/', async () => {
  const script = await readFile(join(dir, 'main.mjs'), 'utf8');

  // esbuild heads each module with a comment that gives its path.
  const folders = script.match(/(?<=^\/\/ )\w+(?=\/\S+\.ts$)/gm);

  expect(new Set(folders)).toEqual(new Set(['server', 'src']));
});

test('outside the project, it serves the viewer', async () => {
  await start();

  expect(await (await fetch(server.url)).text()).toContain('role="timer"');
});

test('outside the project, it migrates the database and takes an order', async () => {
  await start();

  await purchase();

  expect(await database.query('SELECT status FROM orders')).toEqual([{ status: 'open' }]);
});

test('a bad setting stops it with a message that names it', async () => {
  await expect(start({ SELLER_SECRET: 'short' })).rejects.toThrow(
    "Exit code 1: The server can't start:\nSELLER_SECRET must have at least 32 characters",
  );
});

test('requests leave nothing in the log, so it holds no address and no token', async () => {
  await start();

  await fetch(server.url);
  await purchase();
  await fetch(`${server.url}/${TOKEN}`);
  await fetch(`${server.url}/api/orders/1`, { method: 'PUT', headers: bearer(TOKEN) });
  await server.stop();

  expect(
    server
      .output()
      .match(/(?<="msg":")[a-z ]*[a-z]/gi)
      ?.sort(),
  ).toEqual(['Listening on port', 'Stopping', 'The database is ready']);
  expect(server.output()).not.toMatch(new RegExp(`127\\.0\\.0\\.1|${TOKEN}`));
});

test('on SIGTERM it finishes the request under way, and exits with 0', async () => {
  await start();
  const underWay = await beginRequest();

  const stopped = server.stop();
  await untilStopping();
  const [response] = await once(underWay.end('{}'), 'response');

  expect(response.statusCode).toBe(200);
  expect(await stopped).toBe(0);
});

test('a second SIGTERM does not cut the request under way short', async () => {
  await start();
  const underWay = await beginRequest();

  void server.stop();
  await untilStopping();
  void server.stop();
  const [response] = await once(underWay.end('{}'), 'response');

  expect(response.statusCode).toBe(200);
});

// npm runs a script in `sh`, and passes a signal on to that shell alone.
test('SIGTERM to the shell of `start:server` reaches the server', async () => {
  const script = scripts['start:server'].replace('dist/server/', '');
  server = await startServerProcess(['-c', script], {}, dir, 'sh');

  expect(await server.stop()).toBe(0);
});

test('on SIGTERM it exits with 0 while the database hangs', async () => {
  const relay = await startDatabaseRelay(database.url);
  await start({ DATABASE_URL: relay.url });
  await purchase();
  relay.become('hung');

  const exitCode = await server.stop();
  relay.close();

  expect(exitCode).toBe(0);
});
