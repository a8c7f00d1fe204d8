import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';

import { STYLE_IDS } from '@/core/appearance';

import { openViewer, T, TEN_MINUTES } from '../dev/testing/drive-viewer';

const SMALL_AND_STILL = { viewport: { width: 320, height: 240 }, reducedMotion: 'reduce' } as const;

async function picture(page: Page) {
  await page.locator('canvas').first().waitFor();
  return page.screenshot();
}

async function pixels(page: Page) {
  const { data } = PNG.sync.read(await picture(page));
  return Array.from({ length: data.length / 4 }, (_, at) =>
    data.toString('hex', 4 * at, 4 * at + 3),
  );
}

async function shareOf(page: Page, color: string) {
  const all = await pixels(page);
  return all.filter((pixel) => pixel === color).length / all.length;
}

test.each(STYLE_IDS)('%s is drawn in the sharer’s colour, with no error', async (styleId) => {
  const page = await openViewer(`${TEN_MINUTES}&s=${styleId}&fg=FF0000`, SMALL_AND_STILL);

  const reds = (await pixels(page)).filter((pixel) => /^[c-f].[0-7].[0-7].$/.test(pixel));

  expect(reds.length).toBeGreaterThan(1000);
  expect([...(await page.pageErrors()), ...(await page.consoleMessages())]).toEqual([]);
});

test('a style that fails to load gives way to Dot Matrix', async () => {
  const dotMatrix = await openViewer(TEN_MINUTES);

  const page = await openViewer(`${TEN_MINUTES}&s=pocketLcd`, {
    prepare: (tab) => tab.route(/face-scene/, (route) => route.abort()),
  });

  expect((await picture(page)).equals(await picture(dotMatrix))).toBe(true);
});

test('the sharer’s background fills the window', async () => {
  const page = await openViewer(`${TEN_MINUTES}&bg=123456`);

  const all = await pixels(page);

  expect([all.at(0), all.at(-1)]).toEqual(['123456', '123456']);
});

test.each([
  ['light', 'ffffff'],
  ['dark', '000000'],
] as const)('Transparent is the %s background of the viewer’s system', async (scheme, color) => {
  const page = await openViewer(`${TEN_MINUTES}&c=transparent`, { colorScheme: scheme });

  expect(await shareOf(page, color)).toBeGreaterThan(0.5);
});

test('ticks leave the same picture as a page opened at that time', async () => {
  const ticked = await openViewer(TEN_MINUTES);
  const fresh = await openViewer(TEN_MINUTES, { now: T + 12_000 });

  await ticked.clock.runFor(12_000);

  expect((await picture(ticked)).equals(await picture(fresh))).toBe(true);
});

test('a tick repaints only the digit that changed', async () => {
  const page = await openViewer(TEN_MINUTES, { now: T + 1000 });
  const repainted = await page.evaluateHandle(() => {
    const canvases = new Set();
    CanvasRenderingContext2D.prototype.clearRect = function () {
      canvases.add(this.canvas);
    };
    return canvases;
  });

  await page.clock.runFor(1000);

  expect(await repainted.evaluate((canvases) => canvases.size)).toBe(1);
});

test('a turned phone shows the same picture as one that was upright all along', async () => {
  const viewport = { width: 320, height: 568 };
  const turned = await openViewer(TEN_MINUTES);
  const upright = await openViewer(TEN_MINUTES, { viewport });

  await turned.setViewportSize(viewport);

  expect((await picture(turned)).equals(await picture(upright))).toBe(true);
});

test('Flip Clock flips only the card that changed', async () => {
  const page = await openViewer(`${TEN_MINUTES}&s=flip`, { now: T + 1000 });
  await page.waitForLoadState('networkidle');
  const flipped = await page.evaluateHandle(() => {
    const cards = new Set();
    Element.prototype.animate = function () {
      cards.add(this.parentElement);
      return new Animation();
    };
    return cards;
  });

  await page.clock.runFor(1500);

  expect(await flipped.evaluate((cards) => cards.size)).toBe(1);
});
