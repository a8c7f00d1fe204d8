import { singleTimer, STOPWATCH } from '@/core/modes';

import { createPhone } from '../../dev/stand-ins/phone';
import { launch, launchAndStart, pass } from '../../dev/testing/launch';
import { POMODORO } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

test('an app killed straight after Pause opens paused at the same time', async () => {
  const { app, phone, kill } = await launchAndStart(POMODORO);
  await pass(7000);
  app.run.toggle();
  kill();
  await pass(3_600_000);

  const reopened = await launch(phone);

  expect(reopened.app.state.$reading.get()).toMatchObject({ status: 'paused', time: '24:53' });
});

test('a finish that came while the app was closed is shown once', async () => {
  const { phone, kill } = await launchAndStart(singleTimer(300));
  kill();
  await pass(600_000);

  const second = await launch(phone);
  second.kill();
  const third = await launch(phone);

  expect(second.app.state.$reading.get().status).toBe('finished');
  expect(third.app.state.$reading.get()).toMatchObject({ status: 'idle', time: '05:00' });
});

test('the store is marked with its format', async () => {
  const { phone } = await launch();

  expect(JSON.parse(String(phone.disk.getItem('state'))).formatVersion).toEqual({ json: '1' });
});

test('data that failed to load is not saved over', async () => {
  const { phone, kill } = await launchAndStart(POMODORO);
  kill();
  const stored = phone.disk.getItem('state');
  phone.failing.add('load');

  const { app } = await launchAndStart(STOPWATCH, phone);

  expect(app.chores.$problems.get()).toEqual(['load']);
  expect(phone.disk.getItem('state')).toBe(stored);
});

test('data of a newer format is not saved over', async () => {
  const phone = createPhone();
  phone.disk.setItem('state', '{"formatVersion":{"json":"2"}}');

  const { app } = await launchAndStart(POMODORO, phone);

  expect(app.chores.$problems.get()).toEqual(['newerFormat']);
  expect(phone.disk.getItem('state')).toBe('{"formatVersion":{"json":"2"}}');
});

test('the next save that works also holds what a failed one missed', async () => {
  const { app, phone, kill } = await launch(createPhone({ failing: new Set(['save']) }));
  app.changeSettings({ schemeId: 'light' });
  await pass(0);
  phone.failing.clear();
  app.run.toggle();
  await pass(0);
  kill();

  const reopened = await launch(phone);

  expect(reopened.app.state.$settings.get().schemeId).toBe('light');
});
