import { DAY_MS, MINUTE_MS } from '@/core/time';

import { getIsPro } from './pro';
import { changeSettings, getSettings } from './settings';
import { getReading } from './ticker';
import { getTrialDaysLeft } from './trial';
import { createPhone } from '../../dev/stand-ins/phone';
import { launch, leaveFor, pass } from '../../dev/testing/launch';
import { at, fakeTheClock } from '../../dev/testing/times';

const INSTALLED_AT = at('09:00:00');
const IN_2020 = Date.parse('2020-01-01T09:00:00Z');
const YEAR_MS = 365 * DAY_MS;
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

  expect(getTrialDaysLeft(app)).toBe(14);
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
  phone.fakeStore.entitlement = { purchased: true };

  await app.purchase.buy(new AbortController().signal);

  expect(getSettings(app)).toMatchObject(PRO_CHOICES);
});

test.each([
  ['to the first launch', INSTALLED_AT],
  ['by a year', INSTALLED_AT - YEAR_MS],
  ['to 2020', IN_2020],
])('a clock set back %s does not reopen an ended trial', async (_, time) => {
  const { phone, kill } = await launch();
  await leaveFor(phone, TRIAL_MS);
  kill();
  jest.setSystemTime(time);

  const { app } = await launch(phone);

  expect(getIsPro(app)).toBe(false);
});

test('a reinstall counts the trial from the first install', async () => {
  const { phone, kill } = await launch();
  kill();
  jest.setSystemTime(INSTALLED_AT + 10 * DAY_MS);

  const { app } = await launch(createPhone({ firstLaunchAt: phone.firstLaunchAt }));

  expect(getTrialDaysLeft(app)).toBe(4);
});

test('a reinstall a year later has no trial', async () => {
  const { app } = await launch(createPhone({ firstLaunchAt: INSTALLED_AT - YEAR_MS }));

  expect(getIsPro(app)).toBe(false);
});

describe('a wrong clock', () => {
  const day = (days: number) => INSTALLED_AT + days * DAY_MS;

  /** Launches the app on one phone at each time, and returns the days left at each. */
  async function daysLeftAt(...times: number[]) {
    const phone = createPhone();
    const daysLeft = [];
    for (const time of times) {
      jest.setSystemTime(time);
      const { app, kill } = await launch(phone);
      daysLeft.push(getTrialDaysLeft(app));
      kill();
    }
    return daysLeft;
  }

  test('that is a year ahead suspends the trial only while it lasts', async () => {
    expect(await daysLeftAt(day(0), day(365), day(3))).toEqual([14, 0, 11]);
  });

  test('is believed when it is 90 days ahead', async () => {
    expect(await daysLeftAt(day(0), day(90), day(3))).toEqual([14, 0, 0]);
  });

  test('that is a year behind costs no days', async () => {
    expect(await daysLeftAt(day(0), day(-365), day(3))).toEqual([14, 14, 11]);
  });

  test('that shows 2020 at the first launch does not begin the trial', async () => {
    expect(await daysLeftAt(IN_2020, day(0), day(3))).toEqual([14, 14, 11]);
  });

  test('that is a year ahead at the first launch gives 14 days, once', async () => {
    expect(await daysLeftAt(day(365), day(0), day(3), day(14), day(366))).toEqual([
      14, 14, 11, 0, 0,
    ]);
  });

  test('that was a year ahead at the first launch leaves no days after a long absence', async () => {
    expect(await daysLeftAt(day(365), day(0), day(100))).toEqual([14, 14, 0]);
  });

  test('that is far behind on two occasions costs no days', async () => {
    expect(await daysLeftAt(day(0), day(-365), day(1), day(-330), day(3))).toEqual([
      14, 14, 13, 13, 11,
    ]);
  });

  test.each([30, 365])('that is %i days behind at a reinstall costs no days', async (days) => {
    jest.setSystemTime(day(-days));
    const { app, phone } = await launch(createPhone({ firstLaunchAt: day(0) }));

    jest.setSystemTime(day(3));
    await leaveFor(phone, 0);

    expect(getTrialDaysLeft(app)).toBe(11);
  });

  test('that shows 2020 is not recorded as the first launch', async () => {
    jest.setSystemTime(IN_2020);

    const { phone } = await launch();

    expect(phone.firstLaunchAt).toBeUndefined();
  });

  test('is recorded as the first launch once it is corrected', async () => {
    jest.setSystemTime(IN_2020);
    const { phone } = await launch();

    jest.setSystemTime(INSTALLED_AT);
    await leaveFor(phone, 0);

    expect(phone.firstLaunchAt).toBe(INSTALLED_AT);
  });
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
