import fc from 'fast-check';

import { singleTimer, STOPWATCH } from '@/core/modes';
import { readingAt } from '@/core/reading';
import { projectedEnd, start } from '@/core/run';
import type { Run } from '@/core/run-schema';
import type { Settings } from '@/core/settings';

import { snapshotOf } from '../../../dev/testing/snapshots';
import { at } from '../../../dev/testing/times';
import { timerI18n } from '../timer-i18n';
import { widgetTimeline } from './timeline';
import { blocksOf, POMODORO, tabata, WAITING_POMODORO } from '../../../dev/testing/timers';

const i18n = timerI18n('en');
const now = at('09:00:00');
const RUNNING_POMODORO = start(POMODORO, now);

function timelineOf(run: Run, settings: Partial<Settings> = {}, from = now) {
  return widgetTimeline({ ...snapshotOf(run, settings), purchased: true }, from, i18n);
}

test('an idle widget shows the loaded timer, ready', () => {
  expect(timelineOf(singleTimer(1500))).toMatchObject([
    { card: { title: '25 minutes', caption: 'Ready', digits: { text: '25:00' }, shareLeft: 1 } },
  ]);
});

test.each([
  ['freeze', '00:00'],
  ['checkmark', '✓'],
  ['overtime', '✓'],
] as const)('with %s chosen, a widget ends on %s', (endBehaviour, text) => {
  expect(timelineOf(start(singleTimer(60), now), { endBehaviour })).toMatchObject([
    { until: at('09:01:00') },
    { card: { digits: { text } } },
  ]);
});

test('a widget follows a Pomodoro phase by phase', () => {
  expect(
    timelineOf(RUNNING_POMODORO)
      .map(({ card }) => card.title)
      .join(', '),
  ).toBe(
    'Work 1/4, Break 1/4, Work 2/4, Break 2/4, Work 3/4, Break 3/4, Work 4/4, Long break, Pomodoro',
  );
});

test('from the first phase under five minutes on, a widget counts down the whole run', () => {
  expect(timelineOf(start(blocksOf([600, 240, 180]), now))).toMatchObject([
    { card: { title: 'Block 0' }, until: at('09:10:00') },
    { card: { title: 'Routine', caption: 'Total left' }, until: at('09:17:00') },
    { card: { status: 'finished' } },
  ]);
});

test('a widget turns to the phase that waits for a tap, and stays there', () => {
  expect(timelineOf(start(WAITING_POMODORO, now))).toMatchObject([
    { card: { title: 'Work 1/4' }, until: at('09:25:00') },
    { card: { title: 'Break 1/4', status: 'paused', digits: { text: '05:00' } }, until: undefined },
  ]);
});

test('a widget follows even a short phase up to a wait', () => {
  expect(timelineOf(start(tabata({ waitsForTap: true }), now))).toMatchObject([
    { card: { title: 'Work 1/8' }, until: at('09:00:20') },
    { card: { title: 'Rest 1/8', status: 'paused' } },
  ]);
});

test('a routine of 198 long phases needs only 26 steps', () => {
  expect(timelineOf(start(blocksOf([300, 300], 99), now))).toHaveLength(26);
});

test('a stopwatch gets a wider face as its hours grow', () => {
  const cells = timelineOf(start(STOPWATCH, now)).map(({ card }) => card.digits.text);

  expect(cells).toEqual(['88:88', '8:88:88', '88:88:88', '888:88:88', '8888:88:88']);
});

test('a widget falls back to the free look at the instant the trial ends', () => {
  const onTrial = snapshotOf(singleTimer(1500), { styleId: 'crt', schemeId: 'amber' });

  expect(widgetTimeline(onTrial, now, i18n)).toMatchObject([
    {
      card: { look: { font: 'crt-lit', dark: { digitColors: ['#FFB000'] } } },
      until: Date.parse('2027-03-15T08:00:00Z'),
    },
    { card: { look: { font: 'dotMatrix-square4-lit', dark: { digitColors: ['#F5F3EE'] } } } },
  ]);
});

test('a buyer’s widget keeps its look', () => {
  expect(timelineOf(singleTimer(1500), { styleId: 'crt' })).toMatchObject([
    { card: { look: { font: 'crt-lit' } }, until: undefined },
  ]);
});

test('an unchanged run gives the same timeline a minute later, so nothing reloads', () => {
  expect(timelineOf(RUNNING_POMODORO, {}, at('09:01:00'))).toEqual(timelineOf(RUNNING_POMODORO));
});

test('at any instant a widget shows the app’s time, or the true time to the finish', () => {
  const routines = fc.tuple(
    fc.array(fc.integer({ min: 5, max: 1200 }), { minLength: 1, maxLength: 4 }),
    fc.integer({ min: 1, max: 10 }),
    fc.boolean(),
  );
  const shares = fc.integer({ min: 0, max: 9999 }).map((part) => part / 10_000);

  const isTrue = fc.property(routines, shares, (routine, share) => {
    const run = start(blocksOf(...routine), now);
    const finish = projectedEnd(run, now) ?? now;
    const instant = Math.floor(now + share * (finish - now));
    const card = timelineOf(run).find(({ until = Infinity }) => instant < until)?.card;
    const { from = NaN, to = NaN } = card?.digits.ticking ?? {};
    const { label, seconds } = readingAt(run, instant);

    expect([
      [label, seconds],
      ['Routine', Math.ceil((finish - instant) / 1000)],
    ]).toContainEqual([card?.title, Math.ceil((to - Math.max(from, instant)) / 1000)]);
  });
  fc.assert(isTrue, { seed: 7 });
});
