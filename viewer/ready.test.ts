import type { Page } from 'playwright-core';

import { readLink } from '@/core/link-reader';
import { readAppLink } from '@/core/link-to-app';

import {
  INTERVALS,
  openViewer,
  pageText,
  shownTime,
  soundsDuring,
  T,
} from '../dev/testing/drive-viewer';

const READY = 'v=2&nm=Tabata&p=Work,20,&p=Rest,10,&n=2&g=0&so=fr&st=ready';

const tapFace = (page: Page) => page.mouse.click(320, 180);
const button = (page: Page, name: string) => page.getByRole('button', { name });

async function runFiveSeconds(fragment = READY) {
  const page = await openViewer(fragment);
  await tapFace(page);
  await page.clock.runFor(5000);
  return page;
}

test('a ready link shows its name and total, and waits', async () => {
  const page = await openViewer(READY);

  await page.clock.runFor(5000);

  expect(await pageText(page)).toEqual([
    'Tabata',
    'Total 1:00',
    'Open in app',
    'Work 1/2',
    '00:20',
    'Tap to start',
  ]);
});

test('a tap starts it', async () => {
  expect(await shownTime(await runFiveSeconds())).toBe('00:15');
});

test('a second tap pauses it', async () => {
  const page = await runFiveSeconds();

  await tapFace(page);
  await page.clock.runFor(5000);

  expect((await pageText(page)).slice(-2)).toEqual(['00:15', 'Paused Tap to resume']);
});

test('a tap does not pause a link that is only watched', async () => {
  expect(await shownTime(await runFiveSeconds(INTERVALS))).toBe('00:15');
});

test('Reset takes a paused timer back to its start', async () => {
  const page = await runFiveSeconds();
  await button(page, 'Pause').click();

  await button(page, 'Reset').dblclick();

  expect((await pageText(page)).slice(-2)).toEqual(['00:20', 'Tap to start']);
});

test('Space starts it, also after a click on another button', async () => {
  const page = await openViewer(READY);
  await button(page, 'Chime').click();

  await page.keyboard.press('Space');
  await page.clock.runFor(1000);

  expect(await shownTime(page)).toBe('00:19');
});

test('Space on the focused Start button starts it, and does not pause it again', async () => {
  const page = await openViewer(READY);

  await button(page, 'Start').press('Space');

  expect(await button(page, 'Pause').count()).toBe(1);
});

test.each([
  ['resets a paused timer', ' r', '00:20'],
  ['leaves a running timer alone', 'r', '00:15'],
])('the R key %s', async (_, keys, time) => {
  const page = await runFiveSeconds();

  await page.keyboard.type(keys);

  expect(await shownTime(page)).toBe(time);
});

test('it plays its blocks’ own sounds, and the chime at the finish', async () => {
  const page = await runFiveSeconds();

  const sounds = await soundsDuring(page, () => page.clock.runFor(60_000));

  expect(sounds).toEqual(['falling', 'rising', 'falling', 'chime']);
});

test('a phase that waits for a tap starts at that tap', async () => {
  const page = await runFiveSeconds(READY.replace('g=0', 'g=2'));
  await page.clock.runFor(60_000);

  await tapFace(page);
  await page.clock.runFor(1000);

  expect(await page.title()).toBe('00:09 · Rest 1/2');
});

test('it runs on through a reload', async () => {
  const page = await runFiveSeconds();

  await page.reload();
  await page.clock.runFor(1000);

  expect(await shownTime(page)).toBe('00:14');
});

test('it runs in a browser that refuses storage', async () => {
  const refuse = `Object.defineProperty(window, 'sessionStorage', { get() { throw new Error('Blocked'); } })`;
  const page = await openViewer(READY, { prepare: (tab) => tab.addInitScript(refuse) });

  await tapFace(page);
  await page.clock.runFor(1000);

  expect(await shownTime(page)).toBe('00:19');
});

test('a wrong clock is not mentioned, since it changes nothing', async () => {
  const page = await openViewer(READY, { serverNow: T + 300_000 });
  await page.waitForLoadState('networkidle');

  await tapFace(page);

  expect(await page.getByText('This device').count()).toBe(0);
});

test('Open in app hands the same timer to the app', async () => {
  const page = await openViewer(READY);

  const href = await page.getByRole('link', { name: 'Open in app' }).getAttribute('href');

  expect(readAppLink(String(new URL(String(href)).searchParams.get('link')))).toEqual(
    readLink(READY),
  );
});
