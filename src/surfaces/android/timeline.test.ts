import fc from 'fast-check';

import { boundariesToSchedule } from '@/core/boundaries';
import { singleTimer, STOPWATCH } from '@/core/modes';
import { readingAt } from '@/core/reading';
import { pause, start } from '@/core/run';

import { timelineOf } from './timeline';
import { snapshotOf } from '../../../dev/testing/snapshots';
import { blocksOf, tabata } from '../../../dev/testing/timers';
import { at } from '../../../dev/testing/times';

const NINE = at('09:00:00');

function running(durationsSec: number[], rounds = 1, hasGaps = true) {
  return start(blocksOf(durationsSec, rounds, hasGaps), NINE);
}

const shortestPhases = running(Array(100).fill(5), 99, false);

const anyRun = fc
  .tuple(
    fc.array(fc.integer({ min: 5, max: 200 }), { minLength: 1, maxLength: 4 }),
    fc.integer({ min: 1, max: 99 }),
    fc.boolean(),
  )
  .map((routine) => running(...routine));

test.each([
  ['an idle', singleTimer(300)],
  ['a paused', pause(running([300]), NINE)],
])('%s timer needs no later redraw', (_, run) => {
  expect(timelineOf(snapshotOf(run), NINE)).toEqual({ redraws: [{ at: NINE, isBoundary: false }] });
});

test('a routine is redrawn at each whole minute left and at each boundary', () => {
  const { redraws } = timelineOf(snapshotOf(running([90, 60])), NINE);

  expect(redraws).toMatchObject([
    { at: NINE, minutes: 2, isBoundary: false },
    { at: at('09:00:30'), minutes: 1, isBoundary: false },
    { at: at('09:01:30'), minutes: 1, isBoundary: true },
    { at: at('09:02:31.500'), isBoundary: true },
  ]);
});

test('a chronometer that rounds down reaches 0:00 with the chime', () => {
  const [first] = timelineOf(snapshotOf(running([300])), NINE).redraws;

  expect(first?.chronometer).toEqual({ zeroAt: at('09:05:00.999'), countsDown: true });
});

test('the longest preset runs to its end without the app', () => {
  const { redraws, renewsAt } = timelineOf(snapshotOf(running([45 * 60])), NINE);

  expect(redraws.at(-1)?.at).toBe(at('09:45:00'));
  expect(renewsAt).toBeUndefined();
});

test('a stopwatch asks for a new plan after 48 minutes', () => {
  expect(timelineOf(snapshotOf(start(STOPWATCH, NINE)), NINE).renewsAt).toBe(at('09:48:00'));
});

test('with no renewal, 9,900 phases give way to the whole run’s countdown and its finish', () => {
  const { redraws } = timelineOf(snapshotOf(shortestPhases), NINE);

  expect(redraws.slice(60)).toMatchObject([
    { at: at('09:05:00'), isOverview: true, chronometer: { zeroAt: at('22:45:00.999') } },
    { at: at('22:45:00'), isBoundary: true },
  ]);
});

test('with no renewal, a long phase that waits for a tap is still redrawn at its end', () => {
  const run = tabata({ blocks: [{ name: 'Work', durationSec: 90 * 60 }], waitsForTap: true });

  const { redraws } = timelineOf(snapshotOf(start(run, NINE)), NINE);

  expect(redraws.at(-1)).toEqual({ at: at('10:30:00'), isBoundary: true });
});

test('a run stands still while the clock is set back to before its start', () => {
  const { redraws } = timelineOf(snapshotOf(running([300])), at('08:00:00'));

  expect(redraws[0]).toEqual({ at: at('08:00:00'), isBoundary: false });
  expect(redraws[1]).toMatchObject({ at: NINE, minutes: 5 });
});

test('a Pro look is redrawn when the trial ends', () => {
  const snapshot = snapshotOf(singleTimer(300), { schemeId: 'amber' });

  expect(timelineOf(snapshot, NINE).redraws[1]?.at).toBe(snapshot.trial.trialEndsAt);
});

test('a Pro look needs no later redraw once Pro has been bought', () => {
  const snapshot = { ...snapshotOf(singleTimer(300), { schemeId: 'amber' }), purchased: true };

  expect(timelineOf(snapshot, NINE).redraws).toHaveLength(1);
});

test('at any instant, the minutes are the app’s own time, rounded up', () => {
  const property = fc.property(anyRun, fc.nat(), (run, offsetMs) => {
    const { redraws } = timelineOf(snapshotOf(run), NINE);
    const countedUntil = redraws.find(({ minutes }) => minutes === undefined)?.at ?? NaN;
    const now = NINE + (offsetMs % (countedUntil - NINE));

    const shown = redraws.findLast((redraw) => redraw.at <= now);

    expect(shown?.minutes).toBe(Math.ceil(readingAt(run, now).seconds / 60));
  });
  fc.assert(property, { seed: 8 });
});

test('the renewal comes at least a minute before the pending alerts run out', () => {
  const property = fc.property(fc.oneof(anyRun, fc.constant(shortestPhases)), (run) => {
    const lastAlert = boundariesToSchedule(run, NINE).find((alert) => alert.isLastScheduled);
    fc.pre(lastAlert !== undefined);

    expect(timelineOf(snapshotOf(run), NINE).renewsAt).toBeLessThan(lastAlert.at - 60_000);
  });
  fc.assert(property, { seed: 8 });
});
