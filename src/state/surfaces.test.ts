import { singleTimer, STOPWATCH } from '@/core/modes';
import { pause, start } from '@/core/run';

import { getRun } from './run';
import { changeSettings } from './settings';
import { markRunShared } from './shared-run';
import { getReading } from './ticker';
import { createPhone } from '../../dev/stand-ins/phone';
import { readRows } from '../../dev/stand-ins/storage';
import { launch, launchAndStart, pass } from '../../dev/testing/launch';
import { POMODORO } from '../../dev/testing/timers';
import { at, fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

test('the surfaces are shown a pause', async () => {
  const { app, phone } = await launchAndStart(singleTimer(300));
  await pass(10_000);

  app.run.toggle();
  await pass(0);

  expect(phone.shownSnapshot?.run.progress).toMatchObject({ pausedRemainingMs: 290_000 });
});

test('the surfaces are shown a scheme chosen mid-run', async () => {
  const { app, phone } = await launchAndStart(POMODORO);

  changeSettings(app, { schemeId: 'amber' });
  await pass(0);

  expect(phone.shownSnapshot?.chosenSettings.schemeId).toBe('amber');
});

test('a timer started outside while the app was closed is running at launch', async () => {
  const phone = createPhone();
  phone.outsideRun.set({ run: start(POMODORO, at('08:50:00')), changedAt: at('08:50:00') });

  const { app } = await launch(phone);

  expect(getReading(app)).toMatchObject({ status: 'running', time: '15:00' });
});

test('a pause made outside reaches the open app', async () => {
  const { app, phone } = await launchAndStart(POMODORO);
  await pass(5000);

  phone.outsideRun.set({ run: pause(getRun(app), Date.now()), changedAt: Date.now() });

  expect(getReading(app)).toMatchObject({ status: 'paused', time: '24:55' });
});

test('an older change from outside does not replace a newer one', async () => {
  const { app, phone } = await launchAndStart(POMODORO);

  phone.outsideRun.set({ run: STOPWATCH, changedAt: at('08:59:59') });

  expect(getRun(app).mode).toBe('pomodoro');
});

test('a timer started outside does not inherit the link of a run that is over', async () => {
  const { app, phone } = await launchAndStart(singleTimer(60));
  markRunShared(app, getRun(app));
  await pass(120_000);

  phone.outsideRun.set({ run: start(POMODORO, Date.now()), changedAt: Date.now() });
  await pass(0);

  expect(readRows(phone.disk, 'state').sharedRun).toBe('null');
});

test('a phase change does not show the whole run again, so Android builds no plan', async () => {
  const { app } = await launchAndStart(POMODORO);
  const show = jest.spyOn(app.services.surfaces, 'show');

  await pass(1_510_000);

  expect(show).not.toHaveBeenCalled();
});
