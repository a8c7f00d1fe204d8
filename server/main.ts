import { join } from 'node:path';

import { buildApp } from './app';
import { serve } from './serve';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const app = buildApp({
    settings,
    viewerDir: join(import.meta.dirname, 'viewer'),
    migrationsDir: join(import.meta.dirname, 'migrations'),
    logger: true,
  });
  if (settings.unset.length > 0) {
    app.log.warn(`Pro is not on sale. Not set: ${settings.unset.join(', ')}`);
  }
  await serve(app, settings);
}

main().catch((error: Error) => {
  console.error(`The server can't start:\n${error.message}`);
  process.exit(1);
});
