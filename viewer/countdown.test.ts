import { DEFAULT_APPEARANCE } from '@/core/appearance';
import { linkFragment } from '@/core/link-writer';
import { singleTimer } from '@/core/modes';
import { DAY_MS } from '@/core/time';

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

  expect(await pageText(page)).toEqual(['Work', '24:59', 'Ends at 06:38']);
});

test('a link that the app wrote finishes at the same instant as the app', async () => {
  const progress = { status: 'running', phaseIndex: 0, startedAt: T, endsAt: T + 600_000 } as const;
  const fragment = linkFragment({ ...singleTimer(600), progress }, DEFAULT_APPEARANCE, T + 5000);
  const page = await openViewer(`${fragment}`, { now: T + 599_999 });
  expect(await pageText(page)).toEqual(['00:01', 'Ends at 06:23']);

  await page.clock.runFor(1);

  expect(await pageText(page)).toEqual(['00:00', 'Finished Ended at 06:23']);
});

test('a page opened mid-second turns over on the sharer’s second', async () => {
  const page = await openViewer(TEN_MINUTES, { now: T + 700 });

  await page.clock.runFor(300);

  expect(await shownTime(page)).toBe('09:59');
});

test('the page wakes once a second', async () => {
  const page = await openViewer(TEN_MINUTES);
  const delaysMs = await page.evaluateHandle(() => {
    const delays: unknown[] = [];
    const schedule = window.setTimeout;
    const setTimeout = (callback: () => void, delay: number) => {
      delays.push(delay);
      return schedule(callback, delay);
    };
    Object.assign(window, { setTimeout });
    return delays;
  });

  await page.clock.runFor(3000);

  expect(await delaysMs.jsonValue()).toEqual([1000, 1000, 1000]);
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

  expect(await pageText(page)).toEqual(['Rest 1/2', '00:10', 'Next: Work · 0:45 left']);
});

test('a paused link says so and stands still', async () => {
  const page = await openViewer(`v=1&p=Talk,7200,&t=${T}&st=paused&r=3900000`);

  await page.clock.runFor(60_000);

  expect(await pageText(page)).toEqual(['Talk', '1:05:00', 'Paused']);
});

test('overtime counts up from the finish', async () => {
  const page = await openViewer(`${TEN_MINUTES}&e=overtime`, { now: T + 599_000 });

  await page.clock.runFor(8000);

  expect(await pageText(page)).toEqual(['+00:07', 'Overtime Ended at 06:23']);
});

test('a week-old link with overtime is finished, and says on which day', async () => {
  const page = await openViewer(`${TEN_MINUTES}&e=overtime`, { now: T + 7 * DAY_MS });

  expect(await pageText(page)).toEqual(['00:00', 'Finished 10 Jun 2024 · 06:23']);
});

test('three Tabatas at 325 s say the set, the next phase and the time left', async () => {
  const routine = 'p=Work,20,&p=Rest,10,&b=Recover,60,&n=8&k=3&x=1&g=0';

  const page = await openViewer(`v=2&${routine}&t=${T}&r=20000&st=running`, { now: T + 325_000 });

  expect(await pageText(page)).toEqual([
    'Work 2/8',
    '00:15',
    'Set 2 of 3 · Next: Rest · 8:05 left',
  ]);
});

test('markup in a name stays text, in the heading, the face and the caption', async () => {
  const name = '& <b>more</b> #2 💪';
  const escaped = encodeURIComponent(name);

  const page = await openViewer(`nm=${escaped}&p=${escaped},60,&n=2&v=1&t=${T}&r=60000&st=running`);

  const label = `${name} 1/2`;
  expect(await pageText(page)).toEqual([name, label, label, '01:00', `Next: ${name} · 2:02 left`]);
});

test.each([',', '"', '。'])(
  'a link that a chat passed on with %s after it reads',
  async (ending) => {
    expect(await shownTime(await openViewer(TEN_MINUTES + ending))).toBe('10:00');
  },
);

test.each(['/%23', '/?from=chat%23'])('a link whose # became %s is invalid', async (path) => {
  expect(await pageText(await openViewer(TEN_MINUTES, { path }))).toContain('Link invalid');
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

  expect(await pageText(page)).toEqual(['Work 1/2', '00:19', 'Next: Rest · 1:04 left']);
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
