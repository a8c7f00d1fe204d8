import { singleTimer, STOPWATCH } from '@/core/modes';
import { advance, pause, start } from '@/core/run';
import type { Run } from '@/core/run-schema';
import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { faceStyle } from '@/faces/face-scene';

import { buildPlan } from './build-plan';
import type { Plan } from './plan';
import { snapshotOf } from '../../../dev/testing/snapshots';
import { POMODORO, TALK, THREE_TABATAS, WAITING_POMODORO } from '../../../dev/testing/timers';
import { at } from '../../../dev/testing/times';

const NINE = at('09:00:00');
const runningPomodoro = start(POMODORO, NINE);
const fiveMinutes = start(singleTimer(300), NINE);

function planOf(run: Run, settings: Partial<Settings> = {}, now = NINE) {
  return buildPlan(snapshotOf(run, settings), now);
}

/** Looks up a picture's shapes and joins their paths, as Painter.kt does. */
function shapesOf(plan: Plan, pictureIndex = -1) {
  const shapes = plan.pictures[pictureIndex]?.shapes.flatMap((index) => plan.shapes[index] ?? []);
  return shapes?.map(({ color, path }) => ({
    color,
    pathData: plan.paths[path]?.pieces.map((index) => plan.pathPieces[index]).join(''),
  }));
}

/** The characters that an entry's face draws, without its colons. */
function faceOf(plan: Plan, entryIndex: number, settings: Partial<Settings> = {}) {
  const glyphs = Object.entries(faceStyle({ ...DEFAULT_SETTINGS, ...settings }).glyphs);
  const characters = new Map(glyphs.map(([character, { lit }]) => [lit, character]));
  return shapesOf(plan, plan.entries.at(entryIndex)?.faces[0])
    ?.map(({ pathData = '' }) => characters.get(pathData))
    .filter((character) => character !== undefined && character !== ':')
    .join(' ');
}

describe('the notification', () => {
  test('is absent while the timer is idle', () => {
    expect(planOf(singleTimer(300)).entries.map(({ notification }) => notification)).toEqual([
      undefined,
    ]);
  });

  test('names the running phase and the next, and offers Pause and Reset', () => {
    expect(planOf(runningPomodoro).entries[0]).toMatchObject({
      title: 'Work 1/4',
      notification: {
        text: 'Next: Break 1/4',
        isOngoing: true,
        buttons: [{ label: 'Pause' }, { label: 'Reset' }],
      },
    });
  });

  test('holds the time of a paused run, and offers Resume and Reset', () => {
    const paused = pause(runningPomodoro, at('09:00:09'));

    expect(planOf(paused, {}, at('09:30:00')).entries).toMatchObject([
      {
        chronometer: undefined,
        notification: {
          text: 'Paused · 24:51',
          chipText: '24:51',
          buttons: [{ label: 'Resume' }, { label: 'Reset' }],
        },
      },
    ]);
  });

  test('can be swiped away at the finish', () => {
    expect(planOf(fiveMinutes).entries.at(-1)).toMatchObject({
      startsAt: at('09:05:00'),
      notification: { status: 'finished', text: 'Finished', isOngoing: false, buttons: [] },
    });
  });

  test('goes once the app has shown the finish', () => {
    const seen = advance(fiveMinutes, at('09:06:00'));

    expect(planOf(seen, {}, at('09:06:00')).entries).toMatchObject([{ notification: undefined }]);
  });

  test('stays swiped away from minute to minute, and comes back for the finish', () => {
    const keys = planOf(fiveMinutes).entries.map(({ notification }) => notification?.key);

    expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, true, true, false]);
  });

  test('takes the colour of each phase', () => {
    const { entries } = planOf(runningPomodoro, { colorByPhase: true });

    expect([entries[24]?.notification?.color, entries[25]?.notification?.color]).toEqual([
      '#FFFF5A4E',
      '#FF34C759',
    ]);
  });
});

describe('a run that waits for a tap', () => {
  const waiting = start(WAITING_POMODORO, NINE);

  test('names the next phase while it runs', () => {
    expect(planOf(waiting).entries[0]?.notification?.text).toBe('Next: Break 1/4');
  });

  test('ends its plan at the boundary, on the next phase, paused and with Resume', () => {
    expect(planOf(waiting).entries.at(-1)).toMatchObject({
      startsAt: at('09:25:00'),
      isBoundary: true,
      title: 'Break 1/4',
      chronometer: undefined,
      notification: {
        text: 'Paused · 05:00',
        isOngoing: true,
        buttons: [{ label: 'Resume', link: 'dotmatrixtimer://resume' }, { label: 'Reset' }],
      },
    });
  });

  test('shows the next phase’s whole time and the pause sign', () => {
    expect(faceOf(planOf(waiting), -1)).toBe('0 5 0 0 pause');
  });

  test('brings back a notification that was swiped away', () => {
    const { entries } = planOf(waiting);

    expect(entries.at(-1)?.notification?.key).not.toBe(entries[0]?.notification?.key);
  });
});

test.each([
  ['09:00:00', 'Work 1/8 · Set 1/3'],
  ['09:03:50', 'Recover'],
  ['09:05:25', 'Work 2/8 · Set 2/3'],
  ['09:13:30', 'Tabata'],
])('at %s, three Tabatas that started at nine have the title "%s"', (time, title) => {
  const { entries } = planOf(start(THREE_TABATAS, NINE));

  expect(entries.findLast(({ startsAt }) => startsAt <= at(time))?.title).toBe(title);
});

test('warnings change nothing on the surfaces', () => {
  expect(planOf(start(TALK, NINE))).toEqual(planOf(start(singleTimer(1200), NINE)));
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

    expect(plan.entries.map((_, index) => faceOf(plan, index))).toEqual(['0 3', '0 2', '0 1', '✓']);
  });

  test('counts the stopwatch’s minutes up', () => {
    expect(faceOf(planOf(start(STOPWATCH, NINE), {}, at('11:03:59')), 0)).toBe('1 2 3');
  });

  test.each([
    ['freeze', '0 0 0 0'],
    ['overtime', '✓'],
  ] as const)('with the end set to %s finishes as %s', (endBehaviour, face) => {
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
  ] as const)('in the %s scheme has the background colours %j', (schemeId, fills) => {
    const plan = planOf(singleTimer(300), { schemeId });

    expect(shapesOf(plan, plan.entries[0]?.backdrop)?.map(({ color }) => color)).toEqual(fills);
  });

  test('keeps its background under Transparent where the style needs one', () => {
    const { entries } = planOf(singleTimer(300), { schemeId: 'transparent', styleId: 'flip' });

    expect(entries[0]?.isTransparent).toBe(false);
  });

  test('is put into words for a screen reader', () => {
    const [entry] = planOf(pause(fiveMinutes, at('09:00:09'))).entries;

    expect(entry?.description).toBe('Paused, 4 minutes 51 seconds');
  });
});

test('the preset tile is named for the last preset', () => {
  const plan = buildPlan({ ...snapshotOf(STOPWATCH), lastPresetMinutes: 45 }, NINE);

  expect(plan.presetTile).toEqual({
    label: '45 minutes',
    link: 'dotmatrixtimer://start?mode=duration&durationSec=2700',
  });
});
