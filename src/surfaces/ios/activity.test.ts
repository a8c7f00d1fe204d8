import { singleTimer, STOPWATCH } from '@/core/modes';
import { addMinute, advance, pause, resume, skipPhase, start } from '@/core/run';
import type { Run } from '@/core/run-schema';
import type { Settings } from '@/core/settings';

import { at } from '../../../dev/testing/times';
import { timerI18n } from '../timer-i18n';
import { activityPlan } from './activity';
import { snapshotOf } from '../../../dev/testing/snapshots';
import {
  largestRoutine,
  POMODORO,
  tabata,
  TALK,
  THREE_TABATAS,
  WAITING_POMODORO,
} from '../../../dev/testing/timers';

const i18n = timerI18n('en');
const TEN_MINUTES = start(singleTimer(600), at('09:00:00'));
const RUNNING_POMODORO = start(POMODORO, at('09:00:00'));
const TABATA = start(tabata(), at('09:00:00'));

function planAt(time: string, run: Run, settings: Partial<Settings> = {}) {
  return activityPlan(snapshotOf(run, settings), at(time), i18n);
}

test('an idle timer has no live activity', () => {
  expect(planAt('09:00:00', singleTimer(600))).toBeUndefined();
});

test('a running timer counts down by itself', () => {
  expect(planAt('09:01:00', TEN_MINUTES)?.cards.fresh.digits.ticking).toEqual({
    from: at('09:00:00'),
    to: at('09:10:00'),
    countsDown: true,
  });
});

test('a paused timer stands still', () => {
  const plan = planAt('09:05:00', pause(TEN_MINUTES, at('09:01:00')));

  expect(plan?.cards.fresh).toMatchObject({
    symbol: 'pause.fill',
    digits: { text: '09:00', ticking: undefined },
    shareLeft: 0.9,
  });
});

test('after a pause the progress bar goes on where it was', () => {
  const resumed = resume(pause(TEN_MINUTES, at('09:04:00')), at('09:30:00'));

  expect(planAt('09:30:00', resumed)?.cards.fresh.digits.ticking).toMatchObject({
    from: at('09:26:00'),
    to: at('09:36:00'),
  });
});

test('a minute added beyond the full length counts from the start, with no wait', () => {
  const longer = addMinute(TEN_MINUTES, at('09:00:10'));

  expect(planAt('09:00:10', longer)?.cards.fresh.digits.ticking).toMatchObject({
    from: at('09:00:00'),
    to: at('09:11:00'),
  });
});

test.each(['freeze', 'checkmark', 'overtime'] as const)(
  'a single timer turns into the checkmark at zero, with %s chosen',
  (endBehaviour) => {
    expect(planAt('09:01:00', TEN_MINUTES, { endBehaviour })).toMatchObject({
      staleAt: at('09:10:00'),
      cards: { stale: { status: 'finished', digits: { text: '✓' } } },
    });
  },
);

test('the activity is never stale on arrival', () => {
  expect(planAt('09:09:59.990', TEN_MINUTES)?.staleAt).toBe(at('09:10:00.990'));
});

test('the finish is held for four seconds', () => {
  expect(planAt('09:10:00.020', TEN_MINUTES)?.endsAt).toBe(at('09:10:04'));
});

test('an older finish has no live activity', () => {
  expect(planAt('09:10:04', TEN_MINUTES)).toBeUndefined();
});

test('a routine shows its phase, with the whole run’s countdown beside it', () => {
  expect(planAt('09:01:00', RUNNING_POMODORO)?.cards.fresh).toMatchObject({
    title: 'Work 1/4',
    digits: { ticking: { to: at('09:25:00') } },
    total: { to: at('11:10:10.500') },
  });
});

test('after its phase, a routine counts down the whole run', () => {
  expect(planAt('09:01:00', RUNNING_POMODORO)?.cards.stale).toMatchObject({
    title: 'Pomodoro',
    caption: 'Total left',
    digits: { text: '8:88:88', ticking: { to: at('11:10:10.500') } },
  });
});

test('the whole run’s countdown lists when the coming phases begin', () => {
  expect(planAt('09:01:00', RUNNING_POMODORO)?.cards.stale?.agenda).toMatchObject([
    { title: 'Break 1/4', at: at('09:25:01.500') },
    { title: 'Work 2/4', at: at('09:30:03') },
    { title: 'Break 2/4', at: at('09:55:04.500') },
    { title: 'Ends', at: at('11:10:10.500') },
  ]);
});

test('a skip brings the next phase and the finish forward', () => {
  expect(
    planAt('09:01:00', skipPhase(RUNNING_POMODORO, at('09:01:00')))?.cards.fresh,
  ).toMatchObject({
    title: 'Break 1/4',
    digits: { ticking: { from: at('09:01:00'), to: at('09:06:00') } },
    total: { to: at('10:46:09') },
  });
});

test('a phase’s colour lasts only as long as the phase', () => {
  const cards = planAt('09:01:00', RUNNING_POMODORO, { colorByPhase: true })?.cards;

  expect([cards?.fresh.look.dark.digitColors, cards?.stale?.look.dark.digitColors]).toEqual([
    ['#FF5A4E'],
    ['#F5F3EE'],
  ]);
});

test('the phase before the last gives way to the last', () => {
  expect(planAt('10:40:00', RUNNING_POMODORO)?.cards.stale?.title).toBe('Long break');
});

test('the last phase, which may be left at zero, does not claim to be running', () => {
  expect(planAt('10:40:00', RUNNING_POMODORO)?.cards.stale?.caption).toBe('Total left');
});

test('a stopwatch counts up, and makes room for the hours after one', () => {
  expect(planAt('09:01:00', start(STOPWATCH, at('09:00:00')))).toMatchObject({
    staleAt: at('10:00:00'),
    cards: {
      fresh: { digits: { text: '88:88', ticking: { from: at('09:00:00'), countsDown: false } } },
      stale: { digits: { text: '8:88:88' } },
    },
  });
});

test('a resumed stopwatch counts on from where it was paused', () => {
  const resumed = resume(pause(start(STOPWATCH, at('09:00:00')), at('09:01:00')), at('09:30:00'));

  expect(planAt('09:30:00', resumed)?.cards.fresh.digits.ticking?.from).toBe(at('09:29:00'));
});

test('a phase says which set it is in', () => {
  const paused = pause(start(THREE_TABATAS, at('09:00:00')), at('09:05:25'));

  expect(planAt('09:05:25', paused)?.cards.fresh).toMatchObject({
    title: 'Work 2/8 · Set 2/3',
    digits: { text: '00:15' },
  });
});

test('the colours stay as they are at a warning', () => {
  const paused = pause(start(TALK, at('09:00:00')), at('09:19:30'));

  expect(planAt('09:19:30', paused)?.cards.fresh.look.dark.digitColors).toEqual(['#F5F3EE']);
});

describe('a run that waits for a tap', () => {
  const WAITING = start(WAITING_POMODORO, at('09:00:00'));

  test('turns to the next phase, paused', () => {
    expect(planAt('09:00:00', WAITING)).toMatchObject({
      staleAt: at('09:25:00'),
      cards: { stale: { status: 'paused', title: 'Break 1/4', digits: { text: '05:00' } } },
    });
  });

  test.each(['09:00:00', '09:24:50'])('names the next phase and no end at %s', (time) => {
    expect(planAt(time, WAITING)?.cards.fresh).toMatchObject({
      total: undefined,
      agenda: [{ title: 'Break 1/4', at: at('09:25:00') }],
    });
  });

  test('ends in the checkmark after its last phase', () => {
    const started = start(tabata({ rounds: 1, waitsForTap: true }), at('09:00:00'));

    expect(planAt('09:01:00', resume(started, at('09:01:00')))?.cards).toMatchObject({
      fresh: { agenda: [{ title: 'Ends', at: at('09:01:10') }] },
      stale: { digits: { text: '✓' } },
    });
  });
});

describe('since iOS switches cards no sooner than 120 s after an update', () => {
  test('a Tabata counts down the whole run from its start, and ends in the checkmark', () => {
    expect(planAt('09:00:00', TABATA)).toMatchObject({
      staleAt: at('09:04:00'),
      cards: {
        fresh: { title: 'Tabata', digits: { ticking: { to: at('09:04:00') } } },
        stale: { digits: { text: '✓' } },
      },
    });
  });

  test.each(['09:00:20', '09:03:55'])('a Tabata has no new cards to send at %s', (time) => {
    expect(planAt(time, advance(TABATA, at(time)))?.cards).toEqual(
      planAt('09:00:00', TABATA)?.cards,
    );
  });

  test('a timer of 90 minutes has no new cards to send with 10 s left', () => {
    const run = start(singleTimer(5400), at('09:00:00'));

    expect(planAt('10:29:50', run)?.cards).toEqual(planAt('09:00:00', run)?.cards);
  });

  test.each([
    ['09:23:00.000', 'Work 1/4'],
    ['09:23:00.001', 'Pomodoro'],
  ])('a Pomodoro that is sent at %s shows %s', (time, title) => {
    expect(planAt(time, RUNNING_POMODORO)?.cards.fresh.title).toBe(title);
  });

  test('a Pomodoro that is locked with 10 s left keeps the cards from the phase’s start', () => {
    expect(planAt('09:24:50', RUNNING_POMODORO)?.earlierCards).toEqual(
      planAt('09:00:00', RUNNING_POMODORO)?.cards,
    );
  });
});

describe.each([
  ['a countdown', TEN_MINUTES],
  ['the stopwatch', start(STOPWATCH, at('09:00:00'))],
])('%s', (_, run) => {
  test('asks for an activity of its own when it starts', () => {
    expect(planAt('09:00:00', run)?.startedAt).toBe(at('09:00:00'));
  });

  test('keeps its activity when it resumes', () => {
    const resumed = resume(pause(run, at('09:01:00')), at('09:02:00'));

    expect(planAt('09:02:00', resumed)).toMatchObject({ startedAt: undefined });
  });
});

test('a timer that gained a minute while it was paused keeps its activity when it resumes', () => {
  const longer = addMinute(pause(TEN_MINUTES, at('09:00:10')), at('09:00:20'));

  expect(planAt('09:01:00', resume(longer, at('09:01:00')))).toMatchObject({
    startedAt: undefined,
  });
});

test('a routine keeps its activity in the next phase', () => {
  expect(planAt('09:26:00', advance(RUNNING_POMODORO, at('09:26:00')))).toMatchObject({
    startedAt: undefined,
  });
});

test.each([
  ['emoji', '💪'],
  ['characters that JSON escapes', '\u0001'],
])('the largest cards, named in %s, stay under 4 KB', (_, character) => {
  const { routine, ...timer } = largestRoutine(character);
  // Cards are largest when they list the coming phases, as they do for phases of two minutes or more.
  const blocks = routine.blocks.slice(0, 2).map((block) => ({ ...block, durationSec: 180 }));
  const run = start(
    { ...timer, routine: { ...routine, blocks, rounds: 12, sets: 20 } },
    at('00:00:00'),
  );
  const cards = planAt('13:00:00', run, { palette: 'rainbow' })?.cards;

  // Swift writes a date with up to six more characters, and escapes a slash.
  const asSwiftEncodes = JSON.stringify(cards)
    .replace(/\d{13}/g, '$&.00000')
    .replaceAll('/', '\\/');

  expect(Buffer.byteLength(asSwiftEncodes)).toBeLessThan(4000);
});
