import { setTimeout as sleep } from 'node:timers/promises';

import type { Browser } from 'playwright-core';
import { PNG } from 'pngjs';

import { STYLE_IDS } from '@/core/appearance';
import type { Box } from '@/faces/scene';

import { launchWebKit, type WebKit } from './webkit';
import { launchChromium } from '../scripts/chromium';
import { serveViewer, type Site } from '../scripts/serve-viewer';

const BACKGROUND = '000033';
/** Pictures are compared in tiles of this size, so that the edges of shapes may differ. */
const TILE = 24;
const MAX_TILE_DIFFERENCE = 30;
/** Long enough for a link's last two seconds to run out, and to reach the screen. */
const SETTLE_MS = 4000;

let site: Site;
let webKit: WebKit;
let chromium: Browser;
let area: Box;

beforeAll(async () => {
  [site, webKit, chromium] = await Promise.all([serveViewer(), launchWebKit(), launchChromium()]);
  await webKit.open(link('p=,5,&t=0&r=0&st=paused'));
  await sleep(SETTLE_MS);
  area = pageArea(webKit.screen());
});

afterAll(async () => {
  await Promise.all([webKit.close(), chromium.close()]);
  await site.close();
});

function link(keys: string) {
  return `${site.origin}/#v=1&fg=FF0000&bg=${BACKGROUND}&${keys}`;
}

/** The page is the part of the screen that has its background, without the browser's toolbar. */
function pageArea({ data, width }: PNG) {
  const corner = (offset: number) => ({
    x: (offset / 4) % width,
    y: Math.floor(offset / 4 / width),
  });
  const first = corner(data.indexOf(`${BACKGROUND}ff`, 'hex'));
  const last = corner(data.lastIndexOf(`${BACKGROUND}ff`, 'hex'));
  return { ...first, width: last.x - first.x + 1, height: last.y - first.y + 1 };
}

/** The face is red, so the mean of that channel says how much of a tile is lit. */
function redness({ data, width }: PNG, left: number, top: number) {
  let sum = 0;
  for (let y = top; y < top + TILE; y++) {
    for (let x = left; x < left + TILE; x++) sum += data.readUInt8(4 * (y * width + x));
  }
  return sum / TILE ** 2;
}

/** The tiles of the face in which WebKit's screen differs from Chromium's picture of the link. */
async function wrongTiles(url: string) {
  await webKit.open(url);
  const page = await chromium.newPage({ viewport: { width: area.width, height: area.height } });
  await page.goto(url);
  await sleep(SETTLE_MS);
  const expected = PNG.sync.read(await page.screenshot());
  const faceBottom = await page
    .locator('main')
    .evaluate((main) => main.getBoundingClientRect().bottom);
  await page.close();

  const screen = webKit.screen();
  const wrong = [];
  for (let y = 0; y + TILE <= faceBottom; y += TILE) {
    for (let x = 0; x + TILE <= area.width; x += TILE) {
      const difference = redness(screen, area.x + x, area.y + y) - redness(expected, x, y);
      if (Math.abs(difference) > MAX_TILE_DIFFERENCE) wrong.push(`${x},${y}`);
    }
  }
  return wrong;
}

test('WebKit shows all of a paused face', async () => {
  expect(await wrongTiles(link('p=Work,1500,&t=0&r=1498000&st=paused'))).toHaveLength(0);
});

test.each(STYLE_IDS)('WebKit shows all of %s after counting down to zero', async (styleId) => {
  const lastSeconds = link(`s=${styleId}&e=freeze&p=,60,&t=${Date.now()}&r=2000&st=running`);

  expect(await wrongTiles(lastSeconds)).toHaveLength(0);
});
