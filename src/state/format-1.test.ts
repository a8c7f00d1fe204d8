import { DAY_MS } from '@/core/time';
import { createStorage } from '@/device/storage';

import { getPurchase } from './purchase';
import { getTimer } from './saved-timers';
import { getSettings } from './settings';
import { getReading } from './ticker';
import { getTrial, getTrialDaysLeft } from './trial';
import { createPhone } from '../../dev/stand-ins/phone';
import { replaceSqliteFile } from '../../dev/testing/expo-sqlite';
import { launch, leaveFor, pass } from '../../dev/testing/launch';
import { at, fakeTheClock } from '../../dev/testing/times';

jest.mock('expo-sqlite', () => jest.requireActual('../../dev/testing/expo-sqlite'));

// Rows as format 1 writes them. Every later release must open these, so never edit them.
const STATE = {
  formatVersion: '1',
  run: '{"run":{"mode":"preset","name":"","routine":{"blocks":[{"name":"","durationSec":600}],"rounds":1,"skipsLastBlock":false,"hasGaps":true},"progress":{"status":"running","phaseIndex":0,"startedAt":1803891480000,"endsAt":1803892080000}},"changedAt":1803891480000}',
  settings:
    '{"styleId":"flip","dotWeight":2,"dotShape":"round","schemeId":"amber","customText":"#112233","palette":"neon","colorByPhase":true,"endBehaviour":"overtime","soundId":"coin","haptics":false,"speakPhases":true,"countdownBeeps":true,"keepAwake":"charging","landscape":true,"showButton":true,"iconId":"vfdCyan"}',
  trial: '{"firstLaunchAt":1798761600000,"trialEndsAt":1799971200000,"latestSeenAt":1803891480000}',
  purchase: '{"token":"7K3M9QXA2B4CHJ5NPR6T","purchased":true,"lastVerifiedAt":1803891480000}',
};
const TIMER =
  '{"name":"Legs 💪","routine":{"warmUp":{"name":"Jog","durationSec":120},"blocks":[{"name":"Squat","durationSec":40,"colorHex":"#FF5A4E","soundId":"coin"},{"name":"Rest","durationSec":20}],"rounds":5,"skipsLastBlock":true,"hasGaps":false},"id":"legs","createdAt":"2027-01-02T10:00:00.000Z","updatedAt":"2027-01-03T10:00:00.000Z"}';
const PURCHASES = {
  untouched: '{"purchased":false}',
  ordered: '{"token":"7K3M9QXA2B4CHJ5NPR6T","purchased":false}',
  inCheckout: '{"token":"7K3M9QXA2B4CHJ5NPR6T","purchased":false,"checkoutOpenedAt":1803891480000}',
  justPaid:
    '{"token":"7K3M9QXA2B4CHJ5NPR6T","purchased":true,"lastVerifiedAt":1803891480000,"isCodeUnseen":true}',
  paidWithCheckout:
    '{"token":"7K3M9QXA2B4CHJ5NPR6T","purchased":true,"lastVerifiedAt":1803891480000,"isCodeUnseen":false,"checkoutOpenedAt":1803891480000}',
  refunded: '{"token":"7K3M9QXA2B4CHJ5NPR6T","purchased":false,"lastVerifiedAt":1803891480000}',
  inCheckoutAfterRefund:
    '{"token":"7K3M9QXA2B4CHJ5NPR6T","purchased":false,"lastVerifiedAt":1803891400000,"checkoutOpenedAt":1803891480000}',
};
const TRIALS = {
  threeDaysOld:
    '{"firstLaunchAt":1803632400000,"trialEndsAt":1804842000000,"latestSeenAt":1803891600000}',
  endedBeforeClockWasSetBack:
    '{"firstLaunchAt":1803632400000,"trialEndsAt":1804842000000,"latestSeenAt":1804928400000}',
  begunIn2020:
    '{"firstLaunchAt":1577836800000,"trialEndsAt":1579046400000,"latestSeenAt":1803891480000}',
};

beforeEach(fakeTheClock);

/** Launches the app on a real SQLite database with these rows, in tables as format 1 made them. */
async function launchOnFormat1(change: Partial<typeof STATE> = {}, phone = createPhone()) {
  const file = await replaceSqliteFile();
  const tables = { state: { ...STATE, ...change }, timers: { legs: TIMER } };
  for (const [table, rows] of Object.entries(tables)) {
    file.run(`CREATE TABLE "${table}" ("_id" PRIMARY KEY, "json")`);
    for (const row of Object.entries(rows)) file.run(`INSERT INTO "${table}" VALUES (?, ?)`, row);
  }
  return launch(phone, { storage: createStorage() });
}

test('the run goes on', async () => {
  const { app } = await launchOnFormat1();

  expect(getReading(app)).toMatchObject({ status: 'running', time: '08:00' });
});

test('every setting is kept', async () => {
  const { app } = await launchOnFormat1();

  expect(getSettings(app)).toMatchObject(JSON.parse(STATE.settings));
});

test('a buyer has Pro and their code', async () => {
  const { app } = await launchOnFormat1();

  expect(getPurchase(app)).toMatchObject({ status: 'paid', token: '7K3M9QXA2B4CHJ5NPR6T' });
});

test('a saved timer is whole', async () => {
  const { app } = await launchOnFormat1();

  await app.database.loadTimers();

  expect(getTimer(app, 'legs')).toMatchObject(JSON.parse(TIMER));
});

test('what is written back opens the same at the next launch', async () => {
  const first = await launchOnFormat1();
  first.app.purchase.markCodeSeen();
  first.app.run.toggle();
  await pass(0);
  first.kill();

  const { app } = await launch(first.phone, { storage: createStorage() });

  expect([getReading(app), getPurchase(app)]).toMatchObject([
    { status: 'paused', time: '08:00' },
    { status: 'paid', token: '7K3M9QXA2B4CHJ5NPR6T' },
  ]);
});

describe('a purchase', () => {
  const token = '7K3M9QXA2B4CHJ5NPR6T';

  test.each([
    ['untouched', { status: 'none' }],
    ['ordered', { status: 'awaitingPayment', order: { token } }],
    [
      'inCheckout',
      { status: 'awaitingPayment', order: { token, checkoutOpenedAt: 1803891480000 } },
    ],
    ['justPaid', { status: 'paid', token, lastVerifiedAt: 1803891480000, isCodeUnseen: true }],
    ['paidWithCheckout', { status: 'paid', token, isCodeUnseen: false }],
    ['refunded', { status: 'refunded' }],
  ] as const)('that is %s opens as %j', async (name, expected) => {
    const { app } = await launchOnFormat1({ purchase: PURCHASES[name] });

    expect(getPurchase(app)).toMatchObject(expected);
  });

  test('that was made with a refunded code still gets its payment', async () => {
    const phone = createPhone();
    phone.fakeStore.entitlement = { purchased: false, refunded: true };
    const { app } = await launchOnFormat1({ purchase: PURCHASES.inCheckoutAfterRefund }, phone);

    phone.fakeStore.paidTokens.add(token);
    await leaveFor(phone, DAY_MS);

    expect(getPurchase(app)).toMatchObject({ status: 'paid', token });
  });
});

describe('a trial', () => {
  function launchWith(trial: string) {
    const phone = createPhone({ firstLaunchAt: JSON.parse(trial).firstLaunchAt });
    return launchOnFormat1({ trial }, phone);
  }

  test('that is under way is kept whole', async () => {
    const { app } = await launchWith(TRIALS.threeDaysOld);

    expect(getTrial(app)).toEqual(JSON.parse(TRIALS.threeDaysOld));
  });

  test('that has ended stays ended, though the clock was set back', async () => {
    const { app } = await launchWith(TRIALS.endedBeforeClockWasSetBack);

    expect(getTrialDaysLeft(app)).toBe(0);
  });

  test('that was lost to a first launch in 2020 begins again', async () => {
    const { app } = await launchWith(TRIALS.begunIn2020);

    expect(getTrialDaysLeft(app)).toBe(14);
  });

  test('that begins again replaces the wrong date in the secure store', async () => {
    const { phone } = await launchWith(TRIALS.begunIn2020);

    expect(phone.firstLaunchAt).toBe(at('09:00:00'));
  });
});
