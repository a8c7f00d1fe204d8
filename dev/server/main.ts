import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import cors from '@fastify/cors';

import { POSTGRES_URL, runSql, urlOfDatabase } from './postgres';
import { addStandInSeller, STAND_IN_SELLER_SETTINGS } from './stand-in-seller';
import { buildViewer } from '../../scripts/build-viewer';
import { buildApp } from '../../server/app';
import { serve } from '../../server/serve';
import { readSettings } from '../../server/settings';

const DEV_DATABASE = 'dot_matrix_timer_dev';

let lastSaid = '';

/** Fastify announces its port once for each network interface, so a repeat is left out. */
function say(message: string): void {
  if (message !== lastSaid) console.log(`Server: ${message}`);
  lastSaid = message;
}

/** A database on the local PostgreSQL, made on the first run. */
async function findDevDatabase(): Promise<string | undefined> {
  try {
    const found = await runSql(POSTGRES_URL, 'SELECT FROM pg_database WHERE datname = $1', [
      DEV_DATABASE,
    ]);
    if (found.length === 0) await runSql(POSTGRES_URL, `CREATE DATABASE ${DEV_DATABASE}`);
    return urlOfDatabase(DEV_DATABASE);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    say(`No local PostgreSQL (${message || code}), so Pro can't be bought. Shared links work.`);
    return undefined;
  }
}

async function main(): Promise<void> {
  const settings = readSettings({
    ...STAND_IN_SELLER_SETTINGS,
    // So that a phone on the same network reaches it.
    HOST: '0.0.0.0',
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL ? POSTGRES_URL : await findDevDatabase(),
  });

  const viewerDir = await mkdtemp(join(tmpdir(), 'viewer-'));
  await buildViewer(viewerDir);

  const app = buildApp({
    settings,
    viewerDir,
    migrationsDir: join(__dirname, '../../server/migrations'),
    logger: { stream: { write: (line) => say(JSON.parse(line).msg) } },
  });
  app.addHook('onClose', () => rm(viewerDir, { recursive: true }));
  // The app's browser preview is served from another port.
  app.register(cors);
  addStandInSeller(app, settings.sellerSecret);

  await serve(app, settings);
}

void main();
