import { singleTimer } from '@/core/modes';
import type { Run } from '@/core/run-schema';

import { changeSettings } from './settings';
import { createPhone } from '../../dev/stand-ins/phone';
import { launch, launchAndStart, type LaunchedApp, leaveFor, pass } from '../../dev/testing/launch';
import { tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

async function startRinging(timer: Run = singleTimer(60)) {
  const launched = await launchAndStart(timer);
  changeSettings(launched.app, { ringUntilStopped: true });
  await pass(0);
  return launched;
}

test('the sound and the haptic repeat every 3 seconds, for two minutes', async () => {
  const { phone } = await startRinging();

  await pass(3_600_000);

  expect(phone).toMatchObject({ sounds: { length: 40 }, haptics: { length: 40 } });
});

test('a phase change still sounds once', async () => {
  const { phone } = await startRinging(tabata());

  await pass(29_000);

  expect(phone.sounds).toEqual(['chime']);
});

test.each<[string, (launched: LaunchedApp) => unknown]>([
  ['a tap', ({ app }) => app.stopRinging()],
  ['a reset', ({ app }) => app.run.reset()],
  ['one more minute', ({ app }) => app.run.addMinute()],
  ['another timer', ({ app }) => app.run.load(singleTimer(300))],
  ['leaving the app', ({ phone }) => phone.isInFront.set(false)],
  [
    'a reset by voice',
    ({ phone }) => phone.outsideRun.set({ run: singleTimer(60), changedAt: Date.now() }),
  ],
])('%s stops the ringing', async (_, stop) => {
  const launched = await startRinging();
  await pass(64_000);

  stop(launched);
  await pass(30_000);

  expect(launched.phone.sounds).toEqual(['chime', 'chime']);
});

test('in the background, only the finish rings until it is stopped', async () => {
  const { phone } = await startRinging(tabata({ rounds: 1 }));

  expect(phone.pendingAlerts.map((alert) => alert.ringsUntilStopped)).toEqual([false, true]);
});

test('opening the app stops the system’s ringing, and does not start its own', async () => {
  const { phone } = await startRinging();

  await leaveFor(phone, 70_000);

  expect(phone).toMatchObject({ alertsGiven: { length: 1 }, deliveredAlerts: [], sounds: [] });
});

test('a reset from outside the app stops the system’s ringing', async () => {
  const { app, phone } = await startRinging();
  phone.isInFront.set(false);
  await pass(70_000);

  app.run.command({ type: 'reset' });
  await pass(0);

  expect(phone.deliveredAlerts).toEqual([]);
});

test('a renewal leaves the system ringing', async () => {
  const { app, phone } = await startRinging();
  phone.isInFront.set(false);
  await pass(70_000);

  await app.alerts.renew();

  expect(phone.deliveredAlerts).toHaveLength(1);
});

test('the alarm is set while the question about notifications is still open', async () => {
  const { app, phone } = await launch(createPhone({ alarmPermission: 'granted' }));
  app.services.notifications.askPermission = () => new Promise(() => undefined);
  changeSettings(app, { ringUntilStopped: true });

  app.run.toggle();
  await pass(0);

  expect(phone.pendingAlerts).toMatchObject([{ ringsUntilStopped: true }]);
});

test('an alarm that rang with notifications off is not replayed', async () => {
  const phone = createPhone({ permission: 'denied', alarmPermission: 'granted' });
  const { app } = await launchAndStart(tabata({ rounds: 1 }), phone);
  changeSettings(app, { ringUntilStopped: true });

  await leaveFor(phone, 60_000);

  expect(phone.sounds).toEqual([]);
});

test('stopping the ringing cuts off the sound that is playing', async () => {
  const { app } = await startRinging();
  const stop = jest.spyOn(app.services.sound, 'stop');
  await pass(60_000);

  app.stopRinging();

  expect(stop).toHaveBeenCalled();
});
