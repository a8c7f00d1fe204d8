import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { fontFiles, FONTS_DIR } from './files';

const files = fontFiles();

rmSync(FONTS_DIR, { recursive: true, force: true });
mkdirSync(FONTS_DIR);
for (const [path, contents] of Object.entries(files)) writeFileSync(path, contents);
