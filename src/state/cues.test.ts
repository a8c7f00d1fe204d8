import { singleTimer, STOPWATCH } from '@/core/modes';

import { createPhone } from '../../dev/stand-ins/phone';
import { launch, launchAndStart, leaveFor, pass } from '../../dev/testing/launch';
import { tabata } from '../../dev/testing/timers';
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
  phone.$isInFront.set(false);
  await pass(0);
  phone.permission = 'granted';

  await leaveFor(phone, 100_000);

  expect(phone.sounds).toEqual(['chime']);
});

test('with haptics off, nothing vibrates', async () => {
  const { app, phone } = await launch();
  app.changeSettings({ haptics: false });

  app.run.toggle();
  await pass(1_500_000);

  expect(phone.haptics).toEqual([]);
});

test('the beeps count 3, 2, 1 before the chime', async () => {
  const { app, phone } = await launchAndStart(tabata());
  app.changeSettings({ countdownBeeps: true });

  await pass(25_000);

  expect(phone.sounds).toEqual(['beep', 'beep', 'beep', 'chime']);
});

test('a stopwatch’s first seconds do not beep', async () => {
  const { app, phone } = await launchAndStart(STOPWATCH);
  app.changeSettings({ countdownBeeps: true });

  await pass(5000);

  expect(phone.sounds).toEqual([]);
});

test('overtime chimes at zero and is silent from there on', async () => {
  const { app, phone } = await launchAndStart(singleTimer(60));
  app.changeSettings({ endBehaviour: 'overtime' });

  await pass(4_000_000);

  expect(phone.sounds).toEqual(['chime']);
});
