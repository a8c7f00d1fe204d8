import { singleTimer } from '@/core/modes';

import { changeSettings } from './settings';
import { launchAndStart, pass } from '../../dev/testing/launch';
import { tabata } from '../../dev/testing/timers';
import { fakeTheClock } from '../../dev/testing/times';

beforeEach(fakeTheClock);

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
