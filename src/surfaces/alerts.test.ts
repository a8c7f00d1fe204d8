import { singleTimer } from '@/core/modes';
import { pause, start } from '@/core/run';
import type { Run } from '@/core/run-schema';
import type { Settings } from '@/core/settings';

import { alertsFor } from './alerts';
import { snapshotOf } from '../../dev/testing/snapshots';
import { POMODORO, tabata, TALK, THREE_TABATAS, WAITING_POMODORO } from '../../dev/testing/timers';
import { at } from '../../dev/testing/times';

const RINGING = { ringUntilStopped: true };

/** The alerts of a timer that was started at 09:00. */
function alertsOf(timer: Run, settings: Partial<Settings> = {}, time = '09:00:00') {
  return alertsFor(snapshotOf(start(timer, at('09:00:00')), settings), at(time));
}

function countSounds(timer: Run) {
  const files = alertsOf(timer).map((alert) => alert.soundFile);
  const count = (file: string) => files.filter((other) => other === file).length;
  return { chimes: count('chime.wav'), warnings: count('warning.wav') };
}

test('a paused timer has no alerts', () => {
  const paused = pause(start(TALK, at('09:00:00')), at('09:01:00'));

  expect(alertsFor(snapshotOf(paused), at('09:01:00'))).toEqual([]);
});

test('an alert says which set begins', () => {
  const alert = alertsOf(THREE_TABATAS).find((other) => other.at === at('09:04:50'));

  expect(alert).toMatchObject({ title: 'Work 1/8 · Set 2/3', body: '20 seconds' });
});

test('the last alert before a stretch without any says to open the app', () => {
  expect(alertsOf(tabata({ rounds: 40 })).slice(-2)).toMatchObject([
    { at: at('09:15:50'), body: '10 seconds. Open the app to get alerts for the next phases.' },
    { at: at('09:20:00'), title: 'Time is up' },
  ]);
});

describe('warnings', () => {
  test('come before the finish, with their own sound', () => {
    expect(alertsOf(TALK)).toMatchObject([
      { at: at('09:15:00'), title: '5 minutes left', soundFile: 'warning.wav' },
      { at: at('09:19:00'), title: '1 minute left', soundFile: 'warning.wav' },
      { at: at('09:20:00'), title: 'Time is up', soundFile: 'chime.wav' },
    ]);
  });

  test('are left out once they have passed', () => {
    expect(alertsOf(TALK, {}, '09:15:00')[0]?.title).toBe('1 minute left');
  });

  test('are silent when the sound is None', () => {
    expect(alertsOf(TALK, { soundId: 'none' })[0]).toMatchObject({ soundFile: undefined });
  });

  test.each([
    [30, { chimes: 60, warnings: 4 }],
    [40, { chimes: 64, warnings: 0 }],
  ])('get only the room that the boundaries of %i rounds leave', (rounds, counts) => {
    expect(countSounds(tabata({ rounds, warningsSec: [5] }))).toEqual(counts);
  });
});

describe('a run that waits for a tap', () => {
  test('has one alert, for the phase that will wait', () => {
    expect(alertsOf(WAITING_POMODORO)).toMatchObject([
      { at: at('09:25:00'), title: 'Break 1/4', body: '5 minutes. Resume when you are ready.' },
    ]);
  });

  test('has no alert while it waits', () => {
    expect(alertsOf(WAITING_POMODORO, {}, '09:40:00')).toEqual([]);
  });
});

describe('ringing until stopped', () => {
  const ringingTimes = (timer: Run, settings: Partial<Settings>) =>
    alertsOf(timer, settings).flatMap((alert) => (alert.ringsUntilStopped ? [alert.at] : []));

  test('is off by default', () => {
    expect(ringingTimes(singleTimer(60), {})).toEqual([]);
  });

  test('is for the finish, and not for a phase change', () => {
    expect(ringingTimes(POMODORO, RINGING)).toEqual([at('11:10:10.500')]);
  });

  test('is not for a warning', () => {
    expect(ringingTimes(TALK, RINGING)).toEqual([at('09:20:00')]);
  });

  test('is not for a wait', () => {
    expect(ringingTimes(WAITING_POMODORO, RINGING)).toEqual([]);
  });

  test('needs a sound', () => {
    expect(ringingTimes(singleTimer(60), { ...RINGING, soundId: 'none' })).toEqual([]);
  });
});
