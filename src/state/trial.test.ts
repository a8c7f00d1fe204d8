import { DAY_MS, MINUTE_MS } from '@/core/time';
import { trialDaysLeft } from '@/core/trial';

import { getIsPro } from './pro';
import { changeSettings, getSettings } from './settings';
import { getReading } from './ticker';
import { getTrial } from './trial';
import { createPhone } from '../../dev/stand-ins/phone';
import { launch, leaveFor, pass } from '../../dev/testing/launch';
import { at, fakeTheClock } from '../../dev/testing/times';

const INSTALLED_AT = at('09:00:00');
const TRIAL_MS = 14 * DAY_MS;
const PRO_CHOICES = {
  styleId: 'flip',
  schemeId: 'amber',
  soundId: 'coin',
  iconId: 'terminal',
} as const;

beforeEach(fakeTheClock);

test('a fresh install has 14 days', async () => {
  const { app } = await launch();

  expect(trialDaysLeft(getTrial(app))).toBe(14);
});

test('Pro lasts to the trial’s last millisecond', async () => {
  const { app, phone } = await launch();

  await leaveFor(phone, TRIAL_MS - 1);

  expect(getIsPro(app)).toBe(true);
});

test('the trial ends on time while the app lies open', async () => {
  const { app } = await launch();

  await pass(TRIAL_MS);

  expect(getIsPro(app)).toBe(false);
});

test('at the trial’s end the Pro choices give way to the defaults', async () => {
  const { app, phone } = await launch();
  changeSettings(app, PRO_CHOICES);

  await leaveFor(phone, TRIAL_MS);

  expect(getSettings(app)).toMatchObject({
    styleId: 'dotMatrix',
    schemeId: 'dark',
    soundId: 'chime',
    iconId: 'default',
  });
});

test('at the trial’s end the free choices stay', async () => {
  const { app, phone } = await launch();
  changeSettings(app, { styleId: 'sevenSeg', schemeId: 'light' });

  await leaveFor(phone, TRIAL_MS);

  expect(getSettings(app)).toMatchObject({ styleId: 'sevenSeg', schemeId: 'light' });
});

test('a purchase brings the Pro choices back', async () => {
  const { app, phone } = await launch();
  changeSettings(app, PRO_CHOICES);
  await leaveFor(phone, TRIAL_MS);
  phone.seller.entitlement = { purchased: true };

  await app.purchase.buy(new AbortController().signal);

  expect(getSettings(app)).toMatchObject(PRO_CHOICES);
});

test('a clock set back does not reopen an ended trial', async () => {
  const { phone, kill } = await launch();
  await leaveFor(phone, TRIAL_MS);
  kill();
  jest.setSystemTime(INSTALLED_AT);

  const { app } = await launch(phone);

  expect(getIsPro(app)).toBe(false);
});

test('a reinstall counts the trial from the first install', async () => {
  const { phone, kill } = await launch();
  kill();
  jest.setSystemTime(INSTALLED_AT + 10 * DAY_MS);

  const { app } = await launch(createPhone({ firstLaunchAt: phone.firstLaunchAt }));

  expect(trialDaysLeft(getTrial(app))).toBe(4);
});

describe('a trial that ends mid-run', () => {
  async function runAcrossTheEnd() {
    const { app, phone } = await launch();
    changeSettings(app, PRO_CHOICES);
    await leaveFor(phone, TRIAL_MS - 5 * MINUTE_MS);
    app.run.toggle();
    await leaveFor(phone, 10 * MINUTE_MS);
    return { app, phone };
  }

  test('does not interrupt the run', async () => {
    const { app } = await runAcrossTheEnd();

    expect(getReading(app)).toMatchObject({ status: 'running', time: '15:00' });
  });

  test('leaves the icon while the timer is live', async () => {
    const { phone } = await runAcrossTheEnd();

    expect(phone.iconId).toBe('terminal');
  });

  test('takes the icon back once the timer has finished', async () => {
    const { phone } = await runAcrossTheEnd();

    await pass(15 * MINUTE_MS);

    expect(phone.iconId).toBe('default');
  });
});
