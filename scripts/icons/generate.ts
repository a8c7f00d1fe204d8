import { mkdirSync, writeFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { ICON_IDS } from '@/core/settings';

import {
  bloomSvg,
  digitsSvg,
  groundColor,
  groundSvg,
  ICON_APPEARANCES,
  SILHOUETTE,
} from './artwork';
import { toPng } from '../faces/png';

const FOLDER = 'assets/icons';
const SIZE = 1024;
const NOTIFICATION_SIZE = 96;
// Of an adaptive icon's 108 dp, only a circle of 66 dp shows under every launcher's mask.
const SAFE_ZONE = 66 / 108;
const RGB = 2;
const RGBA = 6;

function save(name: string, svg: string, size: number, colorType: typeof RGB | typeof RGBA): void {
  const image = PNG.sync.read(toPng(svg, { width: size, height: size }));
  writeFileSync(`${FOLDER}/${name}.png`, PNG.sync.write(image, { colorType, deflateStrategy: 0 }));
}

mkdirSync(FOLDER, { recursive: true });

for (const id of ICON_IDS) {
  const appearance = ICON_APPEARANCES[id];
  const composition = { size: SIZE, diagonal: 0.926, unlit: 'toEdges' } as const;
  // The App Store refuses an icon that has an alpha channel, even an opaque one.
  save(
    id,
    groundSvg(appearance, SIZE) +
      bloomSvg(appearance, composition) +
      digitsSvg(appearance, composition),
    SIZE,
    RGB,
  );
  save(
    `${id}-foreground`,
    digitsSvg(appearance, { ...composition, diagonal: SAFE_ZONE }),
    SIZE,
    RGBA,
  );
}

const silhouette = (size: number, diagonal: number): string =>
  digitsSvg(SILHOUETTE, { size, diagonal });
save('monochrome', silhouette(SIZE, SAFE_ZONE), SIZE, RGBA);
save('notification', silhouette(NOTIFICATION_SIZE, 1.158), NOTIFICATION_SIZE, RGBA);

// Android masks the splash picture with a circle too.
const splash = digitsSvg(ICON_APPEARANCES.default, {
  size: SIZE,
  diagonal: 2 / 3,
  unlit: 'behindDigits',
});
save('splash', splash, SIZE, RGBA);

const backgrounds = Object.fromEntries(
  ICON_IDS.map((id) => [id, groundColor(ICON_APPEARANCES[id])]),
);
writeFileSync(`${FOLDER}/backgrounds.json`, `${JSON.stringify(backgrounds, null, 2)}\n`);
