import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';

import { STYLE_IDS } from '@/core/appearance';
import { contrast } from '@/faces/hex-color';

import { INTERVALS, openViewer, T, TEN_MINUTES } from '../dev/testing/drive-viewer';

const SMALL_AND_STILL = { viewport: { width: 320, height: 240 }, reducedMotion: 'reduce' } as const;

async function picture(page: Page) {
  await page.locator('#face svg').first().waitFor();
  return page.screenshot({ animations: 'disabled' });
}

async function pixels(page: Page) {
  const { data } = PNG.sync.read(await picture(page));
  return Array.from({ length: data.length / 4 }, (_, at) =>
    data.toString('hex', 4 * at, 4 * at + 3),
  );
}

/** Chromium may round the edge of a shape differently when it repaints only a part of the page. */
async function lookAlike(first: Page, second: Page) {
  const expected = PNG.sync.read(await picture(second)).data;
  const { data } = PNG.sync.read(await picture(first));
  return data.every((value, at) => Math.abs(value - expected.readUInt8(at)) <= 2);
}

test.each(STYLE_IDS)('%s is drawn in the sharer’s colour, with no error', async (styleId) => {
  const page = await openViewer(`${TEN_MINUTES}&s=${styleId}&fg=FF0000`, {
    ...SMALL_AND_STILL,
    serverNow: T,
  });

  const reds = (await pixels(page)).filter((pixel) => /^[c-f].[0-7].[0-7].$/.test(pixel));

  expect(reds.length).toBeGreaterThan(1000);
  expect([...(await page.pageErrors()), ...(await page.consoleMessages())]).toEqual([]);
});

test.each([
  ['05:00', 'amber', 300_000, /^f.[ab].0.$/],
  ['01:00', 'red', 60_000, /^f.[0-5].[0-5].$/],
])('with warnings at 5:00 and 1:00, %s is %s', async (_time, _name, leftMs, color) => {
  const talk = `v=1&p=,1200,&a=300&a=60&t=${T}&r=${leftMs}&st=running`;

  const all = await pixels(await openViewer(talk, SMALL_AND_STILL));

  expect(all.filter((pixel) => color.test(pixel)).length).toBeGreaterThan(1000);
});

test('the sharer’s background fills the window', async () => {
  const page = await openViewer(`${TEN_MINUTES}&bg=123456`);

  const all = await pixels(page);

  expect([all.at(0), all.at(-1)]).toEqual(['123456', '123456']);
});

describe.each(['light', 'dark'] as const)('Transparent, on a %s system,', (colorScheme) => {
  test('has no background of its own', async () => {
    const page = await openViewer(`${TEN_MINUTES}&c=transparent`, { colorScheme });

    const { data } = PNG.sync.read(await page.screenshot({ omitBackground: true }));

    expect(data.toString('hex', 0, 4)).toBe('00000000');
  });

  test('reads in a normal tab', async () => {
    const page = await openViewer(`${TEN_MINUTES}&c=transparent`, {
      ...SMALL_AND_STILL,
      colorScheme,
    });

    const all = await pixels(page);

    expect(all.filter((pixel) => contrast(`#${pixel}`, `#${all[0]}`) > 10).length).toBeGreaterThan(
      2000,
    );
  });
});

test('a routine’s bar has its phases’ colours, each as wide as it is long', async () => {
  const page = await openViewer(`v=1&p=A,30,FF0000&p=B,10,00FF00&i=1&t=${T}&r=0&st=running`);

  const all = await pixels(page);

  const count = (color: string) => all.filter((pixel) => pixel === color).length;
  expect(count('ff0000') / count('00ff00')).toBeCloseTo(3, 0);
});

test('the mark in a routine’s bar moves with the time', async () => {
  const page = await openViewer(`${INTERVALS}&g=0`);

  await page.clock.runFor(30_000);

  const position = await page
    .locator('#bar')
    .evaluate((bar) => parseFloat(getComputedStyle(bar, '::after').left) / bar.clientWidth);
  expect(position).toBeCloseTo(0.5);
});

test('a Hebrew label runs from right to left', async () => {
  const page = await openViewer(`w=שלום!,600,&${TEN_MINUTES}`);

  const label = page.locator('#face').getByText('שלום!');

  expect(await label.evaluate((text) => getComputedStyle(text).direction)).toBe('rtl');
});

test('ticks leave the same picture as a page opened at that time', async () => {
  const ticked = await openViewer(TEN_MINUTES);
  const fresh = await openViewer(TEN_MINUTES, { now: T + 12_000 });

  await ticked.clock.runFor(12_000);

  expect(await lookAlike(ticked, fresh)).toBe(true);
});

test('a tick redraws only the digit that changed', async () => {
  const page = await openViewer(TEN_MINUTES, { now: T + 1000 });
  await picture(page);
  const drawn = await page.evaluateHandle(() => Array.from(document.querySelectorAll('#face svg')));

  await page.clock.runFor(1000);

  expect(await drawn.evaluate((all) => all.filter((svg) => !svg.isConnected).length)).toBe(1);
});

const UPRIGHT = { width: 390, height: 664 };
const SIDEWAYS = { width: 844, height: 340 };

test.each([
  ['sideways', UPRIGHT, SIDEWAYS],
  ['upright', SIDEWAYS, UPRIGHT],
])('a phone turned %s shows the same as one held so all along', async (_, before, after) => {
  const turned = await openViewer(TEN_MINUTES, { isMobile: true, viewport: before });
  const unturned = await openViewer(TEN_MINUTES, { isMobile: true, viewport: after });
  await picture(turned);

  await turned.setViewportSize(after);

  expect(await lookAlike(turned, unturned)).toBe(true);
});

test('Flip Clock flips only the card that changed', async () => {
  const page = await openViewer(`${TEN_MINUTES}&s=flip`, { now: T + 1000 });
  await picture(page);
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
