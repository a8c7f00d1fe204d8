import * as fc from 'fast-check';

import { phaseCount, totalMs } from './routine';
import { barPosition, barStripes } from './routine-bar';
import { addMinute, currentPhaseIndex, start } from './run';
import type { Countdown, Run } from './run-schema';
import { liveRuns, routines } from '../../dev/testing/arbitraries';
import { blocksOf, tabata, THREE_TABATAS } from '../../dev/testing/timers';

const SEEDED = { seed: 20_240_610, numRuns: 100 };

function positionOf(run: Run, now: number) {
  const countdown = run as Countdown;
  return barPosition(barStripes(countdown.routine), countdown, now);
}

function stripeIndexAt(run: Run, now: number) {
  const position = positionOf(run, now);
  return barStripes((run as Countdown).routine).findLastIndex(({ left }) => left <= position);
}

test('three Tabatas have a stripe for each of their 47 phases', () => {
  expect(barStripes(THREE_TABATAS.routine)).toHaveLength(47);
});

test('17,000 phases are drawn as one round', () => {
  const routine = { ...blocksOf(Array(100).fill(5), 17).routine, sets: 10 };

  expect(barStripes(routine)).toHaveLength(100);
});

test('the stripes of any routine touch, and fill the bar', () => {
  fc.assert(
    fc.property(routines, (routine) => {
      const stripes = barStripes(routine);

      const misfits = stripes.filter(
        ({ left, width }, index) => Math.abs(left + width - (stripes[index + 1]?.left ?? 1)) > 1e-9,
      );
      expect(misfits).toEqual([]);
    }),
    SEEDED,
  );
});

test('five seconds beside three hours can still be seen', () => {
  expect(barStripes(blocksOf([5, 10_800]).routine)[0]?.width).toBeGreaterThan(0.005);
});

test('wherever each phase has a stripe, the position is in the stripe of the running phase', () => {
  fc.assert(
    fc.property(liveRuns, ({ run, now }) => {
      const countdown = run as Countdown;
      fc.pre(barStripes(countdown.routine).length === phaseCount(countdown.routine));

      expect(stripeIndexAt(run, now)).toBe(currentPhaseIndex(countdown, now));
    }),
    SEEDED,
  );
});

test('with too many rounds to draw, the position is still in the rest between two sets', () => {
  const setRest = { name: 'Recover', durationSec: 60, colorHex: '#3D9BFF' };
  const timer = tabata({ rounds: 99, sets: 3, setRest });

  const index = stripeIndexAt(start(timer, 0), 99 * 30_000 + 1000);

  expect(barStripes(timer.routine)[index]?.colorHex).toBe('#3D9BFF');
});

test.each([0, 0.5, 1])('at %f of 99 even rounds, the position is as far along', (share) => {
  const timer = blocksOf([20], 99);

  expect(positionOf(start(timer, 0), share * totalMs(timer.routine))).toBeCloseTo(share);
});

test('an added minute takes the position back no further than the start of its phase', () => {
  const run = addMinute(start(blocksOf([30, 30]), 0), 45_000);

  expect(positionOf(run, 45_000)).toBeCloseTo(0.5);
});
