import { singleTimer } from '@/core/modes';
import { changeSettings } from '@/state/settings';

import { createPhone } from '../../../dev/stand-ins/phone';
import { launchAndStart, leaveFor, pass } from '../../../dev/testing/launch';
import { fakeTheClock } from '../../../dev/testing/times';

const ONE_MINUTE = singleTimer(60);

beforeEach(fakeTheClock);

describe('with notifications denied', () => {
  test('none is scheduled', async () => {
    const { phone } = await launchAndStart(ONE_MINUTE, createPhone({ grantsPermission: false }));

    expect(phone.pendingAlerts).toEqual([]);
  });

  test('an end in the background is heard once, on return', async () => {
    const { phone } = await launchAndStart(ONE_MINUTE, createPhone({ grantsPermission: false }));

    await leaveFor(phone, 100_000);

    expect(phone.sounds).toEqual(['chime']);
  });
});

describe('the screen', () => {
  test('stays awake while the timer runs', async () => {
    const { phone } = await launchAndStart(ONE_MINUTE);

    expect(phone.isKeptAwake).toBe(true);
  });

  test('may dim while the timer is paused', async () => {
    const { app, phone } = await launchAndStart(ONE_MINUTE);

    app.run.toggle();
    await pass(0);

    expect(phone.isKeptAwake).toBe(false);
  });

  test.each([true, false])('set to “while charging” follows the plug (%s)', async (isPluggedIn) => {
    const { app, phone } = await launchAndStart(ONE_MINUTE);
    changeSettings(app, { keepAwake: 'charging' });
    phone.isPluggedIn.set(!isPluggedIn);
    await pass(0);

    phone.isPluggedIn.set(isPluggedIn);
    await pass(0);

    expect(phone.isKeptAwake).toBe(isPluggedIn);
  });
});
