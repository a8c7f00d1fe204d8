import { cp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { build } from 'esbuild';

import { buildViewer } from './build-viewer';

const ROOT = join(__dirname, '..');

/** Writes a folder that runs with Node alone: `main.mjs`, `viewer/` and `migrations/`. */
async function buildServer(outDir: string): Promise<void> {
  const viewerDir = join(outDir, 'viewer');
  const migrationsDir = join(outDir, 'migrations');
  await rm(viewerDir, { recursive: true, force: true });
  await rm(migrationsDir, { recursive: true, force: true });

  await buildViewer(viewerDir);
  await cp(join(ROOT, 'server/migrations'), migrationsDir, { recursive: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/main.ts'],
    outfile: join(outDir, 'main.mjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The bundled CommonJS packages load Node's own modules with `require`.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
}

void buildServer(resolve(process.argv[2] ?? join(ROOT, 'dist/server')));
