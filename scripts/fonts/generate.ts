import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { fontListings, FONTS, FONTS_DIR } from './files';
import { fontOf } from './font';

rmSync(FONTS_DIR, { recursive: true, force: true });
mkdirSync(FONTS_DIR);
for (const font of FONTS) writeFileSync(`${FONTS_DIR}/${font.file}`, fontOf(font));
for (const [path, contents] of Object.entries(fontListings())) writeFileSync(path, contents);
