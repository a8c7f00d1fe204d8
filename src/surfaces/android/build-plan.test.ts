import { singleTimer, STOPWATCH } from '@/core/modes';
import { advance, pause, start } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { faceGlyphs } from '@/faces/face-scene';

import { buildPlan } from './build-plan';
import type { Plan } from './plan';
import { snapshotOf } from '../../../dev/testing/snapshots';
import { POMODORO } from '../../../dev/testing/timers';
import { at } from '../../../dev/testing/times';

const NINE = at('09:00:00');
const runningPomodoro = start(POMODORO, NINE);
const fiveMinutes = start(singleTimer(300), NINE);

function planOf(run: Run, settings: Partial<Settings> = {}, now = NINE) {
  return buildPlan(snapshotOf(run, settings), now);
}

/** Reads a frame's face back from the paths that it draws. */
function faceOf(plan: Plan, frameIndex: number, settings: Partial<Settings> = {}) {
  const glyphs = Object.entries(faceGlyphs({ ...DEFAULT_SETTINGS, ...settings }));
  const picture = plan.pictures[plan.frames.at(frameIndex)?.faces[0] ?? -1];
  return picture?.shapes
    .flatMap(({ path }) => glyphs.find(([, { lit }]) => lit === plan.paths[path])?.[0] ?? [])
    .filter((character) => character !== ':')
    .join(' ');
}

describe('the notification', () => {
  test('is absent while the timer is idle', () => {
    expect(planOf(singleTimer(300)).frames.map(({ notice }) => notice)).toEqual([undefined]);
  });

  test('names the running phase and the next, and offers Pause and Reset', () => {
    expect(planOf(runningPomodoro).frames[0]).toMatchObject({
      title: 'Work 1/4',
      notice: {
        text: 'Next: Break 1/4',
        isOngoing: true,
        buttons: [{ label: 'Pause' }, { label: 'Reset' }],
      },
    });
  });

  test('holds the time of a paused run, and offers Resume and Reset', () => {
    const paused = pause(runningPomodoro, at('09:00:09'));

    expect(planOf(paused, {}, at('09:30:00')).frames).toMatchObject([
      {
        chronometer: undefined,
        notice: {
          text: 'Paused · 24:51',
          chipText: '24:51',
          buttons: [{ label: 'Resume' }, { label: 'Reset' }],
        },
      },
    ]);
  });

  test('can be swiped away at the finish', () => {
    expect(planOf(fiveMinutes).frames.at(-1)).toMatchObject({
      startsAt: at('09:05:00'),
      notice: { status: 'finished', text: 'Finished', isOngoing: false, buttons: [] },
    });
  });

  test('goes once the app has shown the finish', () => {
    const seen = advance(fiveMinutes, at('09:06:00'));

    expect(planOf(seen, {}, at('09:06:00')).frames).toMatchObject([{ notice: undefined }]);
  });

  test('stays swiped away from minute to minute, and comes back for the finish', () => {
    const keys = planOf(fiveMinutes).frames.map(({ notice }) => notice?.key);

    expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, true, true, false]);
  });

  test('takes the colour of each phase', () => {
    const { frames } = planOf(runningPomodoro, { colorByPhase: true });

    expect([frames[24]?.notice?.color, frames[25]?.notice?.color]).toEqual([
      '#FFFF5A4E',
      '#FF34C759',
    ]);
  });
});

describe('the face', () => {
  test('has the whole time while idle', () => {
    expect(faceOf(planOf(singleTimer(1500)), 0)).toBe('2 5 0 0');
  });

  test('has the whole time and the pause sign while paused', () => {
    expect(faceOf(planOf(pause(fiveMinutes, at('09:00:09'))), 0)).toBe('0 4 5 1 pause');
  });

  test('counts the minutes down to the checkmark', () => {
    const plan = planOf(start(singleTimer(150), NINE));

    expect(plan.frames.map((_, index) => faceOf(plan, index))).toEqual(['0 3', '0 2', '0 1', '✓']);
  });

  test('counts the stopwatch’s minutes up', () => {
    expect(faceOf(planOf(start(STOPWATCH, NINE), {}, at('11:03:59')), 0)).toBe('1 2 3');
  });

  test.each([
    ['freeze', '0 0 0 0'],
    ['overtime', '✓'],
  ] as const)('ends, when set to %s, as %s', (endBehaviour, face) => {
    expect(faceOf(planOf(fiveMinutes, { endBehaviour }), -1)).toBe(face);
  });

  test('falls back to Dot Matrix when the trial ends, with the app closed', () => {
    const plan = planOf(singleTimer(1500), { styleId: 'smallBig' });

    expect(faceOf(plan, 0, { styleId: 'smallBig' })).toBe('2 5 0 0');
    expect(faceOf(plan, 1, { styleId: 'dotMatrix' })).toBe('2 5 0 0');
  });

  test.each([
    ['amber', ['#FF120A00']],
    ['transparent', []],
  ] as const)('lies, in the %s scheme, on %j', (schemeId, fills) => {
    const { frames, pictures } = planOf(singleTimer(300), { schemeId });

    expect(pictures[frames[0]?.backdrop ?? -1]?.shapes.map(({ color }) => color)).toEqual(fills);
  });

  test('is put into words for a screen reader', () => {
    const [frame] = planOf(pause(fiveMinutes, at('09:00:09'))).frames;

    expect(frame?.description).toBe('Paused, 4 minutes 51 seconds');
  });
});

test('the preset tile is named for the last preset', () => {
  const plan = buildPlan({ ...snapshotOf(STOPWATCH), lastPresetMinutes: 45 }, NINE);

  expect(plan.presetTile).toEqual({
    label: '45 minutes',
    link: 'dotmatrixtimer://start?mode=duration&durationSec=2700',
  });
});
