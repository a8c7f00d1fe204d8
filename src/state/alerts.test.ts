import { singleTimer } from '@/core/modes';

import { changeSettings } from './settings';
import { getReading } from './ticker';
import { createPhone } from '../../dev/stand-ins/phone';
import { launch, launchAndStart, leaveFor, pass } from '../../dev/testing/launch';
import { POMODORO, tabata } from '../../dev/testing/timers';
import { at, fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

test('permission is not asked for at launch', async () => {
  const { phone } = await launch();

  expect(phone.permission).toBe('askable');
});

test('a timer starts without waiting for the answer', async () => {
  const { app, phone } = await launch();

  app.run.toggle();

  expect([getReading(app).status, phone.permission]).toEqual(['running', 'askable']);
});

test('a preset has one alert, at its end', async () => {
  const { phone } = await launchAndStart(singleTimer(300));

  expect(phone.pendingAlerts).toMatchObject([
    { at: at('09:05:00'), title: 'Time is up', body: '5 minutes', soundFile: 'chime.wav' },
  ]);
});

test('the alert between two phases names the next', async () => {
  const { phone } = await launchAndStart(POMODORO);

  expect(phone.pendingAlerts[0]).toMatchObject({
    at: at('09:25:00'),
    title: 'Break 1/4',
    body: '5 minutes',
  });
});

test('of 198 boundaries 64 are pending, the finish among them', async () => {
  const { phone } = await launchAndStart(tabata({ rounds: 99 }));

  expect(phone.pendingAlerts).toHaveLength(64);
  expect(phone.pendingAlerts.at(-1)).toMatchObject({ at: at('09:49:30'), title: 'Time is up' });
});

test('only the last alert before the unscheduled ones says to open the app', async () => {
  const { phone } = await launchAndStart(tabata({ rounds: 99 }));

  const asking = phone.pendingAlerts.filter((alert) => alert.body.includes('Open the app'));

  expect(asking).toEqual([phone.pendingAlerts[62]]);
});

test('with exactly 64 boundaries, none says to open the app', async () => {
  const { phone } = await launchAndStart(tabata({ rounds: 32 }));

  expect(phone.pendingAlerts.filter((alert) => alert.body.includes('Open the app'))).toEqual([]);
});

test('opening the app tops the alerts up', async () => {
  const { phone } = await launchAndStart(tabata({ rounds: 99 }));

  await leaveFor(phone, 900_000);

  expect(phone.pendingAlerts[62]?.at).toBe(at('09:30:50'));
});

test('after ten fast taps with slow scheduling, the alerts are those of the last state', async () => {
  const { app, phone } = await launchAndStart(
    singleTimer(300),
    createPhone({ schedulingDelayMs: 350 }),
  );

  for (let tap = 0; tap < 10; tap += 1) {
    app.run.toggle();
    await pass(100);
  }
  await pass(1000);

  expect(phone.pendingAlerts).toMatchObject([{ at: at('09:05:00.500') }]);
});

test.each(['toggle', 'reset'] as const)('%s leaves no alert of a running timer', async (action) => {
  const { app, phone } = await launchAndStart(POMODORO);

  app.run[action]();
  await pass(0);

  expect(phone.pendingAlerts).toEqual([]);
});

test('another timer leaves no alert of the old one', async () => {
  const { app, phone } = await launchAndStart(POMODORO);

  app.run.load(singleTimer(600));
  app.run.toggle();
  await pass(0);

  expect(phone.pendingAlerts).toMatchObject([{ at: at('09:10:00') }]);
});

test.each([
  ['addMinute', '09:26:00'],
  ['skipPhase', '09:05:00'],
] as const)('%s moves the next alert to %s', async (action, time) => {
  const { app, phone } = await launchAndStart(POMODORO);

  app.run[action]();
  await pass(0);

  expect(phone.pendingAlerts[0]?.at).toBe(at(time));
});

test('a sound chosen mid-run reaches the pending alert', async () => {
  const { app, phone } = await launchAndStart(singleTimer(300));

  changeSettings(app, { soundId: 'sonar' });
  await pass(0);

  expect(phone.pendingAlerts).toMatchObject([{ soundFile: 'sonar.wav' }]);
});

test('alerts are in the phone’s language', async () => {
  const { phone } = await launchAndStart(
    singleTimer(300),
    createPhone({ languageTags: ['de-DE'] }),
  );

  expect(phone.pendingAlerts).toMatchObject([{ title: 'Die Zeit ist um', body: '5 Minuten' }]);
});

test.each([
  ['a Pomodoro', POMODORO, 1_500_000, 0],
  // The new 63rd alert, and the one before it, which no longer says to open the app.
  ['198 phases', tabata({ rounds: 99 }), 20_000, 2],
])('a phase change in %s schedules only what is new', async (_, timer, phaseMs, count) => {
  const { phone } = await launchAndStart(timer);
  phone.alertsScheduled = 0;

  await pass(phaseMs);

  expect(phone.alertsScheduled).toBe(count);
});

test('a late alert does not sound a finish that the app has already sounded', async () => {
  const { phone } = await launchAndStart(singleTimer(60));
  phone.pendingAlerts = phone.pendingAlerts.map((alert) => ({ ...alert, at: alert.at + 4000 }));
  await pass(61_000);

  await leaveFor(phone, 5000);

  expect([...phone.sounds, ...phone.alertsGiven]).toEqual(['chime']);
});

test('a finish that falls while a Reset is being carried out is not left ringing', async () => {
  const { app, phone } = await launchAndStart(singleTimer(60));
  phone.isInFront.set(false);
  await pass(59_950);
  const slowCancel = () => new Promise<void>((resolve) => setTimeout(resolve, 100));
  app.services.notifications.cancelAllExcept = slowCancel;

  app.run.command({ type: 'reset' });
  await pass(1000);

  expect(phone.deliveredAlerts).toEqual([]);
});

test('a refusal that leaves the permission askable, as on Android, is not asked again', async () => {
  const { app, phone } = await launch();
  const ask = jest.spyOn(app.services.notifications, 'askPermission').mockResolvedValue();

  app.run.toggle();
  await pass(0);
  await leaveFor(phone, 1000);

  expect(ask).toHaveBeenCalledTimes(1);
});

test('alerts that a Pause failed to cancel are cancelled when the phone is locked', async () => {
  const { app, phone } = await launchAndStart(POMODORO);
  phone.failing.add('schedule');
  app.run.toggle();
  await pass(0);
  phone.failing.clear();

  await leaveFor(phone, 3_600_000);

  expect(phone.alertsGiven).toEqual([]);
});

describe('with notifications denied', () => {
  test('none is scheduled', async () => {
    const { phone } = await launchAndStart(
      singleTimer(60),
      createPhone({ grantsPermission: false }),
    );

    expect(phone.pendingAlerts).toEqual([]);
  });

  test('an end in the background is heard once, on return', async () => {
    const { phone } = await launchAndStart(
      singleTimer(60),
      createPhone({ grantsPermission: false }),
    );

    await leaveFor(phone, 100_000);

    expect(phone.sounds).toEqual(['chime']);
  });
});
