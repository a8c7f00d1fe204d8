import { singleTimer } from '@/core/modes';

import { changeSettings } from './settings';
import { launchAndStart, pass } from '../../dev/testing/launch';
import { tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

describe('the screen', () => {
  test('stays awake while the timer runs', async () => {
    const { phone } = await launchAndStart(singleTimer(60));

    expect(phone.isKeptAwake).toBe(true);
  });

  test('may dim while the timer is paused', async () => {
    const { app, phone } = await launchAndStart(singleTimer(60));

    app.run.toggle();
    await pass(0);

    expect(phone.isKeptAwake).toBe(false);
  });

  test.each([true, false])('set to “while charging” follows the plug (%s)', async (isPluggedIn) => {
    const { app, phone } = await launchAndStart(singleTimer(60));
    changeSettings(app, { keepAwake: 'charging' });
    phone.isPluggedIn.set(!isPluggedIn);
    await pass(0);

    phone.isPluggedIn.set(isPluggedIn);
    await pass(0);

    expect(phone.isKeptAwake).toBe(isPluggedIn);
  });
});

test.each([
  [59_999, {}, true],
  [60_000, {}, false],
  [1000, { keepAwake: 'off' }, false],
  [119_999, { ringUntilStopped: true }, true],
  [120_000, { ringUntilStopped: true }, false],
  [3_599_999, { endBehaviour: 'overtime' }, true],
  [3_600_000, { endBehaviour: 'overtime' }, false],
] as const)('%i ms after the finish, with %j, kept awake is %s', async (ms, settings, isAwake) => {
  const { app, phone } = await launchAndStart(singleTimer(60));
  changeSettings(app, settings);

  await pass(60_000 + ms);

  expect(phone.isKeptAwake).toBe(isAwake);
});

test.each([
  [59_999, true],
  [60_000, false],
])('%i ms into a wait for a tap, kept awake is %s', async (ms, isAwake) => {
  const { phone } = await launchAndStart(tabata({ waitsForTap: true }));

  await pass(20_000 + ms);

  expect(phone.isKeptAwake).toBe(isAwake);
});
