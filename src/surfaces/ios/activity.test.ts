import { singleTimer, STOPWATCH } from '@/core/modes';
import { addMinute, pause, resume, skipPhase, start } from '@/core/run';
import type { Run } from '@/core/run-schema';
import type { Settings } from '@/core/settings';

import { at } from '../../../dev/testing/times';
import { timerI18n } from '../timer-i18n';
import { activityPlan } from './activity';
import { snapshotOf } from '../../../dev/testing/snapshots';
import { largestRoutine, POMODORO } from '../../../dev/testing/timers';

const i18n = timerI18n('en');
const TEN_MINUTES = start(singleTimer(600), at('09:00:00'));
const RUNNING_POMODORO = start(POMODORO, at('09:00:00'));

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

test.each([
  ['emoji', '💪'],
  ['characters that JSON escapes', '\u0001'],
])('the largest routine, named in %s, stays under 4 KB', (_, character) => {
  const run = start(largestRoutine(character), at('00:00:00'));
  const cards = planAt('09:00:00', run, { palette: 'rainbow' })?.cards;

  // Swift writes a date with up to six more characters, and escapes a slash.
  const asSwiftEncodes = JSON.stringify(cards)
    .replace(/\d{13}/g, '$&.00000')
    .replaceAll('/', '\\/');

  expect(Buffer.byteLength(asSwiftEncodes)).toBeLessThan(4000);
});
