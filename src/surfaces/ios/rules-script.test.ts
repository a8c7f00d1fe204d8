import { runInNewContext } from 'node:vm';

import type { Command } from '@/core/command';
import { singleTimer } from '@/core/modes';
import { readingAt } from '@/core/reading';
import { pause, start } from '@/core/run';

import type { RulesAnswer, RulesRequest } from './rules';
import { snapshotOf } from '../../../dev/testing/snapshots';
import { at } from '../../../dev/testing/times';
import { buildIosRules } from '../../../scripts/build-ios-rules';
import { type Snapshot, snapshotSchema } from '../snapshot';
import STORED_BY_1_0 from './stored-by-1.0.json';
import { largestRoutine, WAITING_POMODORO } from '../../../dev/testing/timers';

const IDLE = snapshotOf(singleTimer(1500));
const RUNNING = snapshotOf(start(singleTimer(1500), at('09:00:00')));
const PAUSED = snapshotOf(pause(RUNNING.run, at('09:00:00')));
const RINGS_UNTIL_STOPPED = snapshotOf(singleTimer(1500), { ringUntilStopped: true });
const START_PRESET = { type: 'start', timer: { mode: 'duration', durationSec: 1500 } } as const;
const START_POMODORO = { type: 'start', timer: { mode: 'pomodoro' } } as const;
const START_STOPWATCH = { type: 'start', timer: { mode: 'stopwatch' } } as const;

let script = '';
beforeAll(async () => {
  script = await buildIosRules();
});

/** As Swift does it: a new context each time, with nothing in it but the language itself. */
function call(name: string, request: object) {
  return JSON.parse(runInNewContext(`${script};TimerRules`)[name](JSON.stringify(request)));
}

function ask(
  command: Command,
  stored: Snapshot | undefined,
  time = '09:00:00',
  phone: Partial<RulesRequest> = {},
): RulesAnswer {
  const request: RulesRequest = {
    command,
    snapshot: JSON.stringify(stored),
    now: at(time),
    languageTags: ['en-GB'],
    mayNotify: true,
    maySetAlarm: true,
    ...phone,
  };
  return call('answerJson', request);
}

function onlySays(reply: string) {
  return { reply, controlStatus: expect.objectContaining({ text: reply }) };
}

function storedBy({ change }: RulesAnswer) {
  return snapshotSchema.parse(JSON.parse(change?.plan.stored.snapshot ?? ''));
}

test('a preset that is started and then paused shows as paused in the live activity', () => {
  const started = ask(START_PRESET, IDLE, '09:00:00');

  const paused = ask({ type: 'pause' }, storedBy(started), '09:00:03');

  expect(paused.change?.plan.activity?.cards.fresh).toMatchObject({
    caption: 'Paused',
    digits: { text: '24:57' },
  });
});

test('"start stopwatch" stores a run that the app shows as a running stopwatch', () => {
  const { run } = storedBy(ask(START_STOPWATCH, IDLE, '09:00:00'));

  expect({ mode: run.mode, ...readingAt(run, at('09:00:07.420')) }).toMatchObject({
    mode: 'stopwatch',
    status: 'running',
    time: '00:07',
  });
});

test('a start schedules the chime', () => {
  expect(ask(START_PRESET, IDLE).change?.notifications).toMatchObject([
    { at: at('09:25:00'), title: 'Time is up', body: '25 minutes', soundFile: 'chime.wav' },
  ]);
});

test('a pause cancels the chime', () => {
  expect(ask({ type: 'pause' }, RUNNING, '09:05:00').change?.notifications).toEqual([]);
});

test('a resume moves the chime by the length of the pause', () => {
  const paused = ask({ type: 'pause' }, RUNNING, '09:05:00');

  const resumed = ask({ type: 'resume' }, storedBy(paused), '09:15:00');

  expect(resumed.change?.notifications).toMatchObject([{ at: at('09:35:00') }]);
});

test('a reset ends the live activity', () => {
  const { change } = ask({ type: 'reset' }, RUNNING, '09:05:00');

  expect(Object.keys(change?.plan ?? {})).toEqual(['stored', 'timeline']);
});

test('the largest routine gets no more alerts than iOS keeps', () => {
  const running = snapshotOf(start(largestRoutine(), at('09:00:00')));

  expect(ask({ type: 'resume' }, running).change?.notifications).toHaveLength(64);
});

test('"pause" with nothing running says so and changes nothing', () => {
  expect(ask({ type: 'pause' }, IDLE)).toEqual(onlySays('No timer running'));
});

test('"pause" after the timer has run out says that none is running', () => {
  expect(ask({ type: 'pause' }, RUNNING, '10:00:00')).toEqual(onlySays('No timer running'));
});

test.each([
  ['running', RUNNING],
  ['paused', PAUSED],
])('a start that meets a %s timer only asks', (_, stored) => {
  expect(ask(START_PRESET, stored)).toEqual({
    reply: 'A timer is already in progress. Replace it?',
    controlStatus: { text: 'Another timer is in progress', until: at('09:00:10') },
    questionLink: 'dotmatrixtimer://start?mode=duration&durationSec=1500',
  });
});

test('a confirmed start replaces the running timer', () => {
  const replaced = ask({ ...START_POMODORO, isConfirmed: true }, RUNNING);

  expect(storedBy(replaced).run.mode).toBe('pomodoro');
});

test.each([0, 4, 181 * 60])('a timer of %i seconds is refused, with the limits', (durationSec) => {
  expect(ask({ type: 'start', timer: { mode: 'duration', durationSec } }, IDLE)).toEqual(
    onlySays('A timer can last from 5 seconds to 180 minutes'),
  );
});

test('a change counts as the later one even when the clock has been set back', () => {
  const { change } = ask(START_PRESET, { ...IDLE, changedAt: at('12:00:00') }, '09:00:00');

  expect(change?.plan.stored.changedAt).toBe(at('12:00:00.001'));
});

test('an action works before the app’s first launch', () => {
  expect(storedBy(ask(START_POMODORO, undefined)).run.progress.status).toBe('running');
});

test('an action works when the stored snapshot is unreadable', () => {
  const started = ask(START_POMODORO, undefined, '09:00:00', { snapshot: '{"run":' });

  expect(storedBy(started).run.progress.status).toBe('running');
});

test('an action follows a change of the phone’s language', () => {
  const started = ask(START_PRESET, IDLE, '09:00:00', { languageTags: ['es-MX'] });

  expect(storedBy(started).locale).toBe('es-419');
});

test('a Pro sound gives way to the chime once the trial has ended', () => {
  const stored = snapshotOf(singleTimer(1500), { soundId: 'coin' });

  const started = ask(START_PRESET, stored, '09:00:00', { now: stored.trial.trialEndsAt });

  expect(started.change?.notifications).toMatchObject([{ soundFile: 'chime.wav' }]);
});

test('with notifications off, the reply warns that the timer will not ring', () => {
  expect(ask(START_PRESET, IDLE, '09:00:00', { mayNotify: false })).toMatchObject({
    reply: 'The timer is running, but it can’t ring: notifications are off',
    change: { notifications: [] },
  });
});

test('a control says what it started', () => {
  expect(ask(START_POMODORO, IDLE).controlStatus.text).toBe('Started: Pomodoro');
});

test('with notifications off, a control says that its timer can’t ring', () => {
  const { controlStatus } = ask(START_PRESET, IDLE, '09:00:00', { mayNotify: false });

  expect(controlStatus.text).toBe('Started, but it can’t ring');
});

test('Resume starts the phase at which the run has been waiting', () => {
  const waiting = snapshotOf(start(WAITING_POMODORO, at('09:00:00')));

  const { change } = ask({ type: 'resume' }, waiting, '09:40:00');

  expect(change?.plan.activity?.cards.fresh).toMatchObject({
    title: 'Break 1/4',
    digits: { ticking: { from: at('09:40:00'), to: at('09:45:00') } },
  });
});

test('a Pomodoro that version 1.0 stored can be paused', () => {
  const snapshot = JSON.stringify(STORED_BY_1_0.snapshot);

  const { change } = ask({ type: 'pause' }, undefined, '09:10:00', { snapshot });

  expect(change?.plan.activity?.cards.fresh).toMatchObject({
    title: 'Work 1/4',
    digits: { text: '15:00' },
  });
});

describe('with Ring until stopped on', () => {
  test('a start sets the alarm', () => {
    expect(ask(START_PRESET, RINGS_UNTIL_STOPPED).change?.alarm).toMatchObject({
      at: at('09:25:00'),
      soundFile: 'chime.wav',
    });
  });

  test('a start also hands over the notification, in case the alarm is refused', () => {
    expect(ask(START_PRESET, RINGS_UNTIL_STOPPED).change?.notifications).toMatchObject([
      { at: at('09:25:00') },
    ]);
  });

  test('a start sets no alarm without the permission', () => {
    const { change } = ask(START_PRESET, RINGS_UNTIL_STOPPED, '09:00:00', { maySetAlarm: false });

    expect(change).not.toHaveProperty('alarm');
  });

  test('a pause leaves no alarm', () => {
    const running = storedBy(ask(START_PRESET, RINGS_UNTIL_STOPPED));

    expect(ask({ type: 'pause' }, running, '09:05:00').change).not.toHaveProperty('alarm');
  });

  test('the alarm can ring with notifications off, so the reply has no warning', () => {
    const { reply } = ask(START_PRESET, RINGS_UNTIL_STOPPED, '09:00:00', { mayNotify: false });

    expect(reply).toBe('Started: 25 minutes');
  });
});

describe('a refresh of the surfaces', () => {
  const refreshAt = (time: string) =>
    call('planJson', { snapshot: JSON.stringify(RUNNING), now: at(time) });

  test('ends the activity of a finished run', () => {
    expect(refreshAt('09:25:30')).not.toHaveProperty('activity');
  });

  test('keeps the activity of a running one', () => {
    expect(refreshAt('09:10:00').activity.cards.fresh.status).toBe('running');
  });
});
