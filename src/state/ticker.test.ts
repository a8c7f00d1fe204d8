import { singleTimer } from '@/core/modes';

import type { App } from './app';
import { getReading } from './ticker';
import { createPhone } from '../../dev/stand-ins/phone';
import { launchAndStart, leaveFor, pass } from '../../dev/testing/launch';
import { POMODORO, tabata } from '../../dev/testing/timers';
import { at, fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

function recordShownSeconds(app: App) {
  const shown: number[] = [];
  app.store.addRowListener('session', 'reading', () => shown.push(getReading(app).seconds));
  return shown;
}

test('with every wake-up 40 ms late, no second is skipped or shown twice', async () => {
  const { app } = await launchAndStart(singleTimer(1500), createPhone({ wakeUpLatenessMs: 40 }));
  const shown = recordShownSeconds(app);

  await pass(1_500_040);

  expect(shown).toEqual(Array.from({ length: 1500 }, (_, index) => 1499 - index));
});

test('a wake-up that comes early shows nothing new, and tries again', async () => {
  const { app, phone } = await launchAndStart(
    singleTimer(60),
    createPhone({ wakeUpLatenessMs: -2 }),
  );
  phone.wakeUpLatenessMs = 0;
  const shown = recordShownSeconds(app);

  await pass(2000);

  expect(shown).toEqual([59, 58]);
});

test('a running countdown wakes once a second', async () => {
  const { phone } = await launchAndStart(tabata());

  await pass(60_000);

  expect(phone.wakeUps).toBe(60);
});

test('a paused countdown never wakes', async () => {
  const { app, phone } = await launchAndStart(POMODORO);
  app.run.toggle();

  await pass(600_000);

  expect(phone.wakeUps).toBe(0);
});

test('a countdown in the background never wakes', async () => {
  const { phone } = await launchAndStart(POMODORO);

  await leaveFor(phone, 3_600_000);

  expect(phone.wakeUps).toBe(0);
});

test('counting goes on when a clock that was set back is put right', async () => {
  const { app } = await launchAndStart(singleTimer(300));
  jest.setSystemTime(at('08:00:00'));
  await pass(1000);

  jest.setSystemTime(at('09:00:01'));
  await pass(2000);

  expect(getReading(app).time).toBe('04:57');
});
