import { DAY_MS } from '@/core/time';

import { captionOf } from './caption';
import { activateLanguage } from './language';
import { clockErrorText, statusText, timeText, totalText, whyNoTimer } from './words';
import { tabata } from '../dev/testing/timers';
import { INTERVALS, T, TEN_MINUTES, viewAfter } from '../dev/testing/viewer-links';

const PAUSED = `v=1&p=Talk,7200,&t=${T}&st=paused&r=3900000`;
const WITH_OVERTIME = `${TEN_MINUTES}&e=overtime`;
const THREE_TABATAS = `v=2&p=Work,20,&p=Rest,10,&b=,60,&n=8&k=3&x=1&g=0&t=${T}&r=20000&st=running`;

const FINISH = new Date(T + 600_000);
const FINISH_TIME = FINISH.toLocaleTimeString(undefined, { timeStyle: 'short' });
const FINISH_DATE = FINISH.toLocaleDateString(undefined, { dateStyle: 'medium' });

const messageAt = (path: string) => whyNoTimer(new URL(path, 'https://timer.example'));

beforeEach(() => {
  activateLanguage(['en']);
});

test.each([
  ['a paused link', '1:05:00 Paused', PAUSED, 60_000],
  ['overtime', '+00:07 Overtime', WITH_OVERTIME, 607_000],
  ['a week-old link with overtime', '00:00 Finished', WITH_OVERTIME, 7 * DAY_MS],
])('%s reads "%s"', (_, expected, fragment, ms) => {
  const { reading } = viewAfter(fragment, ms);

  expect(`${timeText(reading)} ${statusText(reading)}`).toBe(expected);
});

test.each([
  ['a plain timer says when it ends', TEN_MINUTES, 1000, `Ends at ${FINISH_TIME}`],
  ['a finished timer says when it ended', TEN_MINUTES, 607_000, `Ended at ${FINISH_TIME}`],
  ['a week-old link has the day too', TEN_MINUTES, 7 * DAY_MS, `${FINISH_DATE} · ${FINISH_TIME}`],
  ['a paused link gives no end', PAUSED, 60_000, ''],
  ['a gap looks past the phase that is waiting', INTERVALS, 20_000, 'Next: Work · 0:45 left'],
  ['three Tabatas has the set', THREE_TABATAS, 325_000, 'Set 2 of 3 · Next: Rest · 8:05 left'],
])('the caption of %s', (_, fragment, ms, expected) => {
  expect(captionOf(viewAfter(fragment, ms))).toBe(expected);
});

test('Tabata with gaps takes 4:22, as in the app', () => {
  expect(totalText(tabata({ hasGaps: true }).routine)).toBe('Total 4:22');
});

test.each(['/#v=3', '/%23v=1', '/?from=chat%23v=1'])('%s is an invalid link', (path) => {
  expect(messageAt(path).title).toBe('Link invalid');
});

test.each(['/', '/#', '/?from=chat'])('%s says what the page is for', (path) => {
  expect(messageAt(path).text).toBe('Open a link shared from the app to watch its countdown here.');
});

test.each([
  [47_000, 'This device’s clock is 47 seconds slow.'],
  [-300_000, 'This device’s clock is 5 minutes fast.'],
])('a clock error of %i ms reads "%s"', (errorMs, expected) => {
  expect(clockErrorText(errorMs)).toBe(expected);
});

test.each([
  ['es-ES', 'cuenta atrás'],
  ['es-MX', 'cuenta regresiva'],
  ['de-AT', 'Geteilter Timer'],
  ['fr-CA', 'Minuteur partagé'],
  ['zh-CN', '共享计时器'],
  ['fi-FI', 'Shared timer'],
])('a browser in %s gets a page with "%s"', (languageTag, words) => {
  activateLanguage([languageTag]);

  const { title, text } = messageAt('/');

  expect(`${title} ${text}`).toContain(words);
});
