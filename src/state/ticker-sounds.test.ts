import { singleTimer, STOPWATCH } from '@/core/modes';

import { launchApp } from './app';
import { dismissError } from './errors';
import { changeSettings } from './settings';
import { createPhone } from '../../dev/stand-ins/phone';
import { createStandIns } from '../../dev/stand-ins/services';
import { launch, launchAndStart, leaveFor, pass } from '../../dev/testing/launch';
import { tabata, TALK } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

test('each of a routine’s 198 boundaries sounds once', async () => {
  const { phone } = await launchAndStart(tabata({ rounds: 99 }));

  await pass(3_600_000);

  expect(phone.sounds).toEqual(Array(198).fill('chime'));
});

test('each block ends with its own sound, or else the completion sound', async () => {
  const blocks = [
    { name: 'A', durationSec: 5, soundId: 'coin' },
    { name: 'B', durationSec: 5, soundId: 'none' },
    { name: 'C', durationSec: 5 },
  ];
  const { phone } = await launchAndStart(tabata({ blocks, rounds: 1 }));

  await pass(15_000);

  expect(phone.sounds).toEqual(['coin', 'chime']);
});

test('a tap that beats a late wake-up to the boundary does not swallow the chime', async () => {
  const { app, phone } = await launchAndStart(tabata(), createPhone({ wakeUpLatenessMs: 40 }));
  await pass(20_010);

  app.run.toggle();
  await pass(1000);

  expect(phone.sounds).toEqual(['chime']);
});

test('coming back replays nothing that the system announced', async () => {
  const { phone } = await launchAndStart(tabata());

  await leaveFor(phone, 100_000);

  expect(phone.sounds).toEqual([]);
});

test('coming back chimes once when the alerts could not be scheduled', async () => {
  const { phone } = await launchAndStart(tabata(), createPhone({ failing: new Set(['schedule']) }));

  await leaveFor(phone, 100_000);

  expect(phone.sounds).toEqual(['chime']);
});

test('coming back chimes once when notifications were only allowed while away', async () => {
  const { phone } = await launchAndStart(tabata(), createPhone({ permission: 'denied' }));
  phone.isInFront.set(false);
  await pass(0);
  phone.permission = 'granted';

  await leaveFor(phone, 100_000);

  expect(phone.sounds).toEqual(['chime']);
});

test('coming back chimes for a failed schedule, though its banner was dismissed', async () => {
  const phone = createPhone({ failing: new Set(['schedule']) });
  const { app } = await launchAndStart(tabata(), phone);
  phone.isInFront.set(false);
  await pass(0);
  dismissError(app, 'alerts');

  await leaveFor(phone, 100_000);

  expect(phone.sounds).toEqual(['chime']);
});

test('a launch chimes for a schedule that failed before the app was killed', async () => {
  const phone = createPhone({ failing: new Set(['schedule']) });
  (await launchAndStart(singleTimer(60), phone)).kill();
  await pass(100_000);

  await launch(phone);

  expect(phone.sounds).toEqual(['chime']);
});

test('a launch chimes for an alert that the system never gave', async () => {
  const { phone, kill } = await launchAndStart(singleTimer(60));
  kill();
  clearTimeout(phone.nextAlertTimeout);
  await pass(100_000);

  await launch(phone);

  expect(phone.sounds).toEqual(['chime']);
});

test('a launch by a tap on the alert, which removes it, replays nothing', async () => {
  const { phone, kill } = await launchAndStart(singleTimer(60));
  kill();
  phone.isInFront.set(false);
  await pass(61_000);
  phone.deliveredAlerts = [];
  phone.isInFront.set(true);

  await launch(phone);

  expect(phone.sounds).toEqual([]);
});

test('a boundary that falls in a cold launch sounds once', async () => {
  const { phone, kill } = await launchAndStart(singleTimer(60));
  kill();
  await pass(59_000);
  const { services } = createStandIns(phone);
  await pass(2000);

  await launchApp(services);
  await pass(0);

  expect([...phone.alertsGiven, ...phone.sounds]).toEqual(['chime']);
});

test('a boundary that falls between Reset and Undo sounds once', async () => {
  const { app, phone } = await launchAndStart(singleTimer(60));
  await pass(58_000);
  app.run.reset();
  await pass(4000);

  app.run.undo();
  await pass(10_000);

  expect(phone.sounds).toEqual(['chime']);
});

test('each of a talk’s two warnings sounds once', async () => {
  const { phone } = await launchAndStart(TALK);

  await pass(1_200_000);

  expect(phone.sounds).toEqual(['warning', 'warning', 'chime']);
});

test('a warning that the system gave is not replayed', async () => {
  const { phone } = await launchAndStart(TALK);

  await leaveFor(phone, 910_000);
  await pass(2000);

  expect(phone.sounds).toEqual([]);
});

test('a minute that turns red back to amber makes no sound', async () => {
  const { app, phone } = await launchAndStart(TALK);
  await leaveFor(phone, 1_170_000);

  app.run.addMinute();
  await pass(2000);

  expect(phone.sounds).toEqual([]);
});

test('with haptics off, nothing vibrates', async () => {
  const { app, phone } = await launch();
  changeSettings(app, { haptics: false });

  app.run.toggle();
  await pass(1_500_000);

  expect(phone.haptics).toEqual([]);
});

test('the beeps count 3, 2, 1 before the chime', async () => {
  const { app, phone } = await launchAndStart(tabata());
  changeSettings(app, { countdownBeeps: true });

  await pass(25_000);

  expect(phone.sounds).toEqual(['beep', 'beep', 'beep', 'chime']);
});

test('a stopwatch’s first seconds do not beep', async () => {
  const { app, phone } = await launchAndStart(STOPWATCH);
  changeSettings(app, { countdownBeeps: true });

  await pass(5000);

  expect(phone.sounds).toEqual([]);
});

test('overtime chimes at zero and is silent from there on', async () => {
  const { app, phone } = await launchAndStart(singleTimer(60));
  changeSettings(app, { endBehaviour: 'overtime' });

  await pass(4_000_000);

  expect(phone.sounds).toEqual(['chime']);
});

test('Back and Undo do not repeat a warning', async () => {
  const { app, phone } = await launchAndStart(singleTimer(60, [50]));
  await pass(20_000);

  app.run.goBack();
  app.run.undo();
  await pass(2000);

  expect(phone.sounds).toEqual(['warning']);
});

test('leaving between zero and a late wake-up does not swallow the chime', async () => {
  const { phone } = await launchAndStart(singleTimer(60), createPhone({ wakeUpLatenessMs: 40 }));
  await pass(60_010);

  await leaveFor(phone, 5000);

  expect(phone.sounds).toEqual(['chime']);
});
