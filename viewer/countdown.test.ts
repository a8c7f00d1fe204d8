import { DEFAULT_APPEARANCE } from '@/core/appearance';
import { linkFragment } from '@/core/link-writer';
import { singleTimer } from '@/core/modes';

import {
  changeFragment,
  INTERVALS,
  openViewer,
  pageText,
  setHidden,
  shownTime,
  T,
  TEN_MINUTES,
} from '../dev/testing/drive-viewer';

test('the example link counts down', async () => {
  const page = await openViewer(
    'v=1&s=dotMatrix&c=amber&p=Work,1500,FFB000&t=1718000000000&st=running&r=1500000',
  );

  await page.clock.runFor(1000);

  expect(await pageText(page)).toEqual(['Work', '24:59']);
});

test('a link that the app wrote finishes at the same instant as the app', async () => {
  const progress = { status: 'running', phaseIndex: 0, startedAt: T, endsAt: T + 600_000 } as const;
  const fragment = linkFragment({ ...singleTimer(600), progress }, DEFAULT_APPEARANCE, T + 5000);
  const page = await openViewer(`${fragment}`, { now: T + 599_999 });
  expect(await pageText(page)).toEqual(['00:01']);

  await page.clock.runFor(1);

  expect(await pageText(page)).toEqual(['00:00', 'Finished']);
});

test('a page opened mid-second turns over on the sharer’s second', async () => {
  const page = await openViewer(TEN_MINUTES, { now: T + 700 });

  await page.clock.runFor(300);

  expect(await shownTime(page)).toBe('09:59');
});

test('a tab hidden until 400 s shows 03:20 at once', async () => {
  const page = await openViewer(TEN_MINUTES);
  await setHidden(page, true);
  await page.clock.setSystemTime(T + 400_000);

  await setHidden(page, false);

  expect(await shownTime(page)).toBe('03:20');
});

test('the title of a hidden tab counts on', async () => {
  const page = await openViewer(INTERVALS);
  await setHidden(page, true);

  await page.clock.runFor(1000);

  expect(await page.title()).toBe('00:19 · Work 1/2');
});

test('a gap holds the next phase at its full length', async () => {
  const page = await openViewer(INTERVALS, { now: T + 19_000 });

  await page.clock.runFor(2400);

  expect(await pageText(page)).toEqual(['Rest 1/2', '00:10']);
});

test('a paused link says so and stands still', async () => {
  const page = await openViewer(`v=1&p=Talk,7200,&t=${T}&st=paused&r=3900000`);

  await page.clock.runFor(60_000);

  expect(await pageText(page)).toEqual(['Talk', '1:05:00', 'Paused']);
});

test('overtime counts up from the finish', async () => {
  const page = await openViewer(`${TEN_MINUTES}&e=overtime`, { now: T + 599_000 });

  await page.clock.runFor(8000);

  expect(await pageText(page)).toEqual(['+00:07', 'Overtime']);
});

test('markup in a name stays text', async () => {
  const page = await openViewer(`w=${encodeURIComponent('& <b>more</b> #2 💪')},60,&${INTERVALS}`);

  expect(await pageText(page)).toEqual(['& <b>more</b> #2 💪', '00:20']);
});

test('a page with no link says what it is for', async () => {
  expect(await pageText(await openViewer(''))).toEqual([
    'Shared timer',
    'Open a link shared from the app to watch its countdown here.',
  ]);
});

test('a link that turns invalid takes the timer away and says so', async () => {
  const page = await openViewer(INTERVALS);

  await changeFragment(page, 'v=2');
  await page.clock.runFor(2000);

  expect(await pageText(page)).toEqual([
    'Link invalid',
    'Check that the whole link was copied, or ask for a new one.',
  ]);
});

test('a changed fragment is followed without a reload', async () => {
  const page = await openViewer('v=2');

  await changeFragment(page, INTERVALS);
  await page.clock.runFor(1000);

  expect(await pageText(page)).toEqual(['Work 1/2', '00:19']);
});

test.each([
  ['es-ES', 'es', 'cuenta atrás'],
  ['es-MX', 'es-419', 'cuenta regresiva'],
  ['de-AT', 'de', 'Geteilter Timer'],
  ['fr-CA', 'fr', 'Minuteur partagé'],
  ['zh-CN', 'zh-Hans', '共享计时器'],
  ['fi-FI', 'en', 'Shared timer'],
])('a browser in %s gets the page in %s', async (locale, language, words) => {
  const page = await openViewer('', { locale });

  expect(await page.locator(`html[lang="${language}"]`).innerText()).toContain(words);
});
