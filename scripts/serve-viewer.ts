import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildViewer } from './build-viewer';
import { buildApp } from '../server/app';
import { readSettings } from '../server/settings';

export interface Site {
  origin: string;
  close: () => Promise<void>;
}

/** A fresh build of the viewer on the real server, with no database, on a free local port. */
export async function serveViewer(): Promise<Site> {
  const viewerDir = await mkdtemp(path.join(tmpdir(), 'viewer-'));
  await buildViewer(viewerDir);
  const app = buildApp({ settings: readSettings({}), viewerDir, migrationsDir: '', logger: false });
  app.addHook('onClose', () => rm(viewerDir, { recursive: true }));
  return { origin: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
