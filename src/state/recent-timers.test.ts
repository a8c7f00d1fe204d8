import { phasedTimer, singleTimer, STOPWATCH } from '@/core/modes';
import { timerName } from '@/words/timer-names';

import type { App } from './app';
import { getLastCustomSec, getRecentTimers } from './recent-timers';
import { deleteTimer, saveTimer } from './saved-timers';
import { launch, pass } from '../../dev/testing/launch';
import { POMODORO, tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

function recentNames(app: App) {
  return getRecentTimers(app).map((timer) => timerName(timer, app.i18n));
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
  const { app } = await launch();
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

  expect(recentNames(app)).toEqual(['3 minutes 30 seconds', 'Tabata', '2 minutes']);
});

test('a recent timer follows its edits', async () => {
  const { app } = await launch();
  app.run.load(phasedTimer(saveTimer(app, tabata(), 'mine')));

  saveTimer(app, { ...tabata(), name: 'Sprints' }, 'mine');

  expect(recentNames(app)).toEqual(['Sprints']);
});

test('a deleted timer is no longer recent', async () => {
  const { app } = await launch();
  app.run.load(phasedTimer(saveTimer(app, tabata(), 'mine')));

  deleteTimer(app, 'mine');

  expect(recentNames(app)).toEqual([]);
});
