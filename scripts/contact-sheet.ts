import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { DOT_SHAPES, DOT_WEIGHTS, PALETTE_IDS, SCHEME_IDS, STYLE_IDS } from '@/core/appearance';
import type { Size } from '@/faces/scene';

import { toPng } from './faces/png';
import { beside, type Picture, type Sample, stacked, tile } from './faces/sheet';

const LANDSCAPE = { width: 400, height: 220 };
const PORTRAIT = { width: 220, height: 380 };

const SCHEMES: Sample[] = SCHEME_IDS.map((schemeId) => ({
  schemeId,
  seconds: 1476,
  label: 'Work 2/4',
}));
const COLORS: Sample[] = [
  ...PALETTE_IDS.map((palette) => ({ palette, seconds: 2318 })),
  { palette: 'pastel', schemeId: 'light' },
  { customText: '#FFFFFF', customBackground: '#C8321E' },
  { customBackground: '#FFD400' },
];
const STATES: Sample[] = [
  { status: 'idle' },
  { status: 'paused', seconds: 1039, label: 'Work 2/4' },
  { status: 'gap', seconds: 300, label: 'Übung, año, été, ça 12/99' },
  { warning: 'first', seconds: 300 },
  { warning: 'second', seconds: 60, label: 'Round 3/12' },
  { status: 'finished', seconds: 0 },
  { status: 'overtime', seconds: 47 },
  { status: 'overtime', seconds: 83, label: 'Questions' },
  { seconds: 5796, label: '工作 2/4' },
  { seconds: 488, hundredths: 62 },
  { status: 'paused', seconds: 445_507, hundredths: 9 },
];

function everyStyle(samples: Sample[], size: Size): Picture {
  return stacked(
    STYLE_IDS.map((styleId) => beside(samples.map((sample) => tile({ ...sample, styleId }, size)))),
  );
}

function everyDot(): Picture {
  return stacked(
    DOT_SHAPES.map((dotShape) =>
      beside(
        DOT_WEIGHTS.map((dotWeight) => tile({ dotShape, dotWeight, label: 'Work 2/4' }, LANDSCAPE)),
      ),
    ),
  );
}

function sevenFaces(): Picture {
  const small = (sample: Sample): Picture =>
    tile({ ...sample, isCompact: true }, { width: 540, height: 290 });
  return beside([
    tile(
      { schemeId: 'amber', dotShape: 'round', seconds: 1496, label: 'Work 1/4' },
      { width: 540, height: 902 },
    ),
    stacked([
      small({ styleId: 'sevenSeg', schemeId: 'neonPink', seconds: 2718 }),
      small({ styleId: 'smallBig', schemeId: 'sunset', seconds: 1536 }),
      small({ styleId: 'sixteenSeg', schemeId: 'vfdCyan', seconds: 167, label: 'Round 7/12' }),
    ]),
    stacked([
      small({ styleId: 'flip', seconds: 872, label: 'Talk' }),
      small({ styleId: 'pocketLcd', schemeId: 'light', seconds: 754, hundredths: 56 }),
      small({ styleId: 'crt', schemeId: 'greenTerminal', seconds: 298, label: 'Break 2/4' }),
    ]),
  ]);
}

function save(path: string, picture: Picture): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, toPng(picture.svg, picture));
  process.stdout.write(`${path}\n`);
}

for (const [orientation, size] of Object.entries({ landscape: LANDSCAPE, portrait: PORTRAIT })) {
  save(`dist/contact-sheet/schemes-${orientation}.png`, everyStyle(SCHEMES, size));
  save(`dist/contact-sheet/states-${orientation}.png`, everyStyle(STATES, size));
}
save('dist/contact-sheet/colors.png', everyStyle(COLORS, LANDSCAPE));
save('dist/contact-sheet/dots.png', everyDot());
save('docs/images/faces.png', sevenFaces());
