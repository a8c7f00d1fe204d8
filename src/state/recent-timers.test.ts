import { phasedTimer, singleTimer, STOPWATCH } from '@/core/modes';
import type { Countdown } from '@/core/run-schema';
import { timerName } from '@/words/timer-names';

import { getLastCustomSec } from './recent-timers';
import { deleteTimer, saveTimer } from './saved-timers';
import { readRows } from '../../dev/stand-ins/storage';
import { launch, type LaunchedApp, pass } from '../../dev/testing/launch';
import { POMODORO, tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

async function storedRecentNames({ app, phone }: LaunchedApp) {
  await pass(0);
  const timers: Countdown[] = JSON.parse(String(readRows(phone.disk, 'state').recentTimers));
  return timers.map((timer) => timerName(timer, app.i18n));
}

test('the last preset reaches the surfaces after a relaunch', async () => {
  const { app, phone, kill } = await launch();
  app.run.load(singleTimer(600));
  app.run.load(STOPWATCH);
  await pass(0);
  kill();

  await launch(phone);

  expect(phone.shownSnapshot?.lastPresetMinutes).toBe(10);
});

test('a preset started from a shortcut becomes the last preset', async () => {
  const { app, phone } = await launch();

  app.run.command({ type: 'start', timer: { mode: 'duration', durationSec: 300 } });
  await pass(0);

  expect(phone.shownSnapshot?.lastPresetMinutes).toBe(5);
});

test.each([
  [203, 203],
  [30, 900],
])('after a custom duration of %i s, the wheel opens at %i s', async (chosenSec, expectedSec) => {
  const { app } = await launch();

  app.run.load(singleTimer(chosenSec));

  expect(getLastCustomSec(app)).toBe(expectedSec);
});

test('the recent timers are the last three different custom durations and routines', async () => {
  const launched = await launch();
  const { app } = launched;
  const egg = singleTimer(210);
  const chosen = [
    singleTimer(60),
    egg,
    singleTimer(120),
    tabata(),
    egg,
    singleTimer(300),
    POMODORO,
  ];

  chosen.forEach(app.run.load);

  expect(await storedRecentNames(launched)).toEqual([
    '3 minutes 30 seconds',
    'Tabata',
    '2 minutes',
  ]);
});

test('a recent timer follows its edits', async () => {
  const launched = await launch();
  const { app } = launched;
  app.run.load(phasedTimer(saveTimer(app, tabata(), 'mine')));

  saveTimer(app, { ...tabata(), name: 'Sprints' }, 'mine');

  expect(await storedRecentNames(launched)).toEqual(['Sprints']);
});

test('a deleted timer is no longer recent', async () => {
  const launched = await launch();
  const { app } = launched;
  app.run.load(phasedTimer(saveTimer(app, tabata(), 'mine')));

  deleteTimer(app, 'mine');

  expect(await storedRecentNames(launched)).toEqual([]);
});
