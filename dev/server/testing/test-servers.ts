import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import type { FastifyInstance } from 'fastify';

import { createScratchDatabase, type ScratchDatabase } from './scratch-database';
import { SELLER_SETTINGS } from './store-calls';
import { buildApp } from '../../../server/app';
import { LIMITS, type Limits } from '../../../server/limits';
import { readSettings } from '../../../server/settings';

const VIEWER_FILES = {
  'index.html': '<!doctype html><title>Viewer</title>',
  'assets/main-A1B2C3D4.js': 'draw();',
};

interface TestServers {
  /** The real app, with a seller and the database unless `environment` says otherwise. */
  start(
    environment?: Record<string, string | undefined>,
    limits?: Partial<Limits>,
  ): FastifyInstance;
  database(): ScratchDatabase;
  /** The messages that this test's servers have logged. */
  logged(): string[];
}

/** Gives a test file a database of its own, which each test finds empty, and servers on it. */
export function setUpTestServers(): TestServers {
  let database: ScratchDatabase;
  let viewerDir: string;
  let apps: FastifyInstance[] = [];
  let logged: string[] = [];

  beforeAll(async () => {
    viewerDir = await writeViewer();
    database = await createScratchDatabase();
  });

  afterEach(async () => {
    await Promise.all(apps.map((app) => app.close()));
    apps = [];
    logged = [];
    await database?.empty();
  });

  afterAll(async () => {
    await rm(viewerDir, { recursive: true });
    await database?.drop();
  });

  return {
    start(environment, limits) {
      const app = buildApp({
        settings: readSettings({ DATABASE_URL: database.url, ...SELLER_SETTINGS, ...environment }),
        viewerDir,
        migrationsDir: join(__dirname, '../../../server/migrations'),
        logger: { stream: { write: (line) => logged.push(JSON.parse(line).msg) } },
        limits: { ...LIMITS, ...limits },
      });
      apps.push(app);
      return app;
    },
    database: () => database,
    logged: () => logged,
  };
}

async function writeViewer(): Promise<string> {
  const dir = await mkdtemp(join(tmpdir(), 'viewer-'));
  await mkdir(join(dir, 'assets'));
  for (const [name, content] of Object.entries(VIEWER_FILES)) {
    await writeFile(join(dir, name), content);
    await writeFile(join(dir, `${name}.br`), brotliCompressSync(content));
    await writeFile(join(dir, `${name}.gz`), gzipSync(content));
  }
  return dir;
}
